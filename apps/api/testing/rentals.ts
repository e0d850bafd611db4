import type { RequestOf } from '@intercity/core/contract/common/call';
import { acceptRental, getRental, requestRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { getHealth } from '@intercity/core/contract/system';
import { getVehicle } from '@intercity/core/contract/rental/search';
import type { Period } from '@intercity/core/rules/rental/rental';
import { MINUTES_PER_HOUR, plusMinutes } from '@intercity/core/rules/time';
import type { Client } from './client';
import { payOrder } from './purchases';

interface Timing {
  inHours?: number;
  hours?: number;
}
type RentalChanges = Partial<RequestOf<typeof requestRental>['body']> & Timing;

/** By default two days, three days from the server's now. */
export async function periodIn(client: Client, { inHours = 72, hours = 48 }: Timing = {}): Promise<Period> {
  const start = plusMinutes((await client.call(getHealth)).now, inHours * MINUTES_PER_HOUR);
  return { start, end: plusMinutes(start, hours * MINUTES_PER_HOUR) };
}

/** A request, by default without a driver. */
export async function askForVehicle(
  traveller: Client,
  vehicleId: string,
  { inHours, hours, ...changes }: RentalChanges = {},
): Promise<Rental> {
  const period = await periodIn(traveller, { inHours, hours });
  return traveller.call(requestRental, { body: { vehicleId, withDriver: false, ...period, ...changes } });
}

/** A confirmed rental, where the wallet answers at once. */
export async function rentVehicle(
  traveller: Client,
  agency: Client,
  vehicleId: string,
  changes: RentalChanges = {},
): Promise<Rental> {
  const { id } = await askForVehicle(traveller, vehicleId, changes);
  await payOrder(traveller, await agency.call(acceptRental, { params: { id } }));
  return rentalNow(traveller, { id });
}

export function rentalNow(reader: Client, { id }: { id: string }): Promise<Rental> {
  return reader.call(getRental, { params: { id } });
}

/** The periods that a vehicle's calendar shows as taken. */
export async function takenPeriods(reader: Client, vehicleId: string): Promise<Period[]> {
  return (await reader.call(getVehicle, { params: { id: vehicleId } })).unavailable;
}
