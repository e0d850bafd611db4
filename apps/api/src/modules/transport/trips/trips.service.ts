import type { StretchInput, Trip } from '@intercity/core/contract/transport/trips';
import { findStretch, type Stretch } from '@intercity/core/rules/transport/stops';
import type { Scope } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { organizationJson } from '../../identity';

/** SQL for the contract's `trip`; add a WHERE on `t`. */
export const SELECT_TRIPS = `
  SELECT t.id, t.route_id, t.carrier_id, ${organizationJson('c')} AS carrier, t.origin_city, t.dest_city, t.depart_at,
         t.depart_at + make_interval(mins => t.duration_min) AS arrive_at, t.duration_min, t.fare_mru, t.layout,
         t.pickup_zone, t.pickup_fee_mru, t.status, t.vehicle_kind, t.amenities, t.departure_point, t.departure_point_ar,
         t.stops, t.fares, t.child_percent, t.luggage_kg, t.delay_min, t.delay_reason, t.stops_passed
  FROM trips t JOIN organizations c ON c.id = t.carrier_id`;

export async function readTrip({ db }: Scope, tripId: string): Promise<Trip> {
  return found(await db.maybe<Trip>(`${SELECT_TRIPS} WHERE t.id = $1`, [tripId]));
}

export function readTrips({ db }: Scope, tripIds: string[]): Promise<Trip[]> {
  return db.many<Trip>(`${SELECT_TRIPS} WHERE t.id = ANY($1)`, [tripIds]);
}

export function askedStretch(trip: Parameters<typeof findStretch>[0], { origin, dest }: StretchInput): Stretch {
  const stretch = findStretch(trip, origin, dest);
  if (!stretch) throw new Refusal('unknown_stop');
  return stretch;
}
