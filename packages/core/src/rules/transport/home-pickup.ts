import type { Trip } from '../../contract/transport/trips';
import { isInsideZone, type Point } from '../geo';
import { plusMinutes, type Instant } from '../time';
import { expectedDeparture } from './stops';

export const READY_MINUTES_BEFORE_DEPARTURE = 45;

type Timed = Pick<Trip, 'departAt' | 'delayMin'>;

/** When the passenger must be ready. A pick-up is on offer until then. */
export function pickupTime(trip: Timed): Instant {
  return plusMinutes(expectedDeparture(trip), -READY_MINUTES_BEFORE_DEPARTURE);
}

/** Why a pick-up cannot be added, as its error code. */
export function pickupProblem(
  trip: Timed & Pick<Trip, 'pickupZone'>,
  home: Point,
  now: Instant,
): 'outside_pickup_area' | 'pickup_closed' | null {
  if (!isInsideZone(home, trip.pickupZone ?? [])) return 'outside_pickup_area';
  return now < pickupTime(trip) ? null : 'pickup_closed';
}
