import type { RequestOf } from '@intercity/core/contract/common/call';
import { createVehicle, type Vehicle } from '@intercity/core/contract/rental/vehicles';
import type { Client } from './client';

type VehicleBody = RequestOf<typeof createVehicle>['body'];

export const USUAL_VEHICLE = {
  city: 'nouakchott',
  type: '4x4',
  make: 'Toyota',
  model: 'Hilux',
  year: 2022,
  transmission: 'manual',
  fuel: 'diesel',
  seats: 5,
  dayRateMRU: 3000,
  driverDayRateMRU: 1000,
  driverOption: 'both',
  depositMRU: 10_000,
} satisfies VehicleBody;

/** By default a Hilux in Nouakchott at 3,000 MRU a day, with a driver at 1,000, and no instant booking. */
export function publishVehicle(agency: Client, changes: Partial<VehicleBody> = {}): Promise<Vehicle> {
  return agency.call(createVehicle, { body: { ...USUAL_VEHICLE, ...changes } });
}
