import type { Extra } from '../../contract/rental/handover';
import type { Vehicle } from '../../contract/rental/vehicles';
import { roadBetween } from '../roads';
import { extraKm } from './extras';

type Based = Pick<Vehicle, 'city' | 'terms'>;

export interface Outing {
  destination: string;
  /** By road, there and back. */
  km: number;
  /** Undefined where the terms do not say. */
  isAllowed: boolean | undefined;
  likelyExtra: Extra | null;
}

/** Null for a renter who stays in town. */
export function outingTo(destination: string | null | undefined, { city, terms }: Based, days: number): Outing | null {
  if (!destination || destination === city) return null;
  const km = 2 * roadBetween(city, destination).km;
  return { destination, km, isAllowed: terms.outOfTown, likelyExtra: extraKm(terms, days, km) };
}

/** Only the agency can agree to a destination that its terms forbid. */
export function isAcceptedAtOnce(vehicle: Based & Pick<Vehicle, 'instantBooking'>, destination?: string): boolean {
  return vehicle.instantBooking && outingTo(destination, vehicle, 1)?.isAllowed !== false;
}
