import type { Trip, TripFields } from '@intercity/core/contract/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import { seatCodes } from '@intercity/core/rules/seats';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../context';
import { found } from '../../middleware/refusal';
import { organizationJson } from '../organizations/organizations.service';

const MIN_COACH_SEATS = 25;

/** SQL for the contract's `trip`; add a WHERE on `t`. */
export const SELECT_TRIPS = `
  SELECT t.id, t.route_id, t.carrier_id, ${organizationJson('c')} AS carrier, t.origin_city, t.dest_city, t.depart_at,
         t.depart_at + make_interval(mins => t.duration_min) AS arrive_at, t.duration_min, t.fare_mru, t.layout,
         t.pickup_zone, t.pickup_fee_mru, t.status, t.vehicle_kind, t.amenities, t.departure_point
  FROM trips t JOIN organizations c ON c.id = t.carrier_id`;

export async function readTrip({ db }: Scope, tripId: string): Promise<Trip> {
  return found(await db.maybe<Trip>(`${SELECT_TRIPS} WHERE t.id = $1`, [tripId]));
}

export function readTrips({ db }: Scope, tripIds: string[]): Promise<Trip[]> {
  return db.many<Trip>(`${SELECT_TRIPS} WHERE t.id = ANY($1)`, [tripIds]);
}

/** Online sales close at departure time, or earlier once the trip is en route. */
export function isOnSale(trip: Pick<Trip, 'status' | 'departAt'>, now: Instant): boolean {
  return (trip.status === 'scheduled' || trip.status === 'boarding') && trip.departAt > now;
}

export async function ensureRoute(
  { db }: Tx,
  carrierId: string,
  originCity: string,
  destCity: string,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO routes (carrier_id, origin_city, dest_city, distance_km) VALUES ($1, $2, $3, $4)
     ON CONFLICT (carrier_id, origin_city, dest_city) DO UPDATE SET distance_km = routes.distance_km RETURNING id`,
    [carrierId, originCity, destCity, roadBetween(originCity, destCity).km],
  );
  return id;
}

/** Stores one trip for each departure, alike in all else, and returns their ids. */
export async function insertTrips(
  tx: Tx,
  carrierId: string,
  fields: Omit<TripFields, 'departAt'>,
  departures: Instant[],
): Promise<string[]> {
  const routeId = await ensureRoute(tx, carrierId, fields.originCity, fields.destCity);
  const seatCount = seatCodes(fields.layout).length;
  const rows = await tx.db.many<{ id: string }>(
    `INSERT INTO trips (route_id, carrier_id, origin_city, dest_city, depart_at, duration_min, fare_mru, layout, seat_count,
                        pickup_zone, pickup_fee_mru, vehicle_kind, amenities, departure_point)
     SELECT $1, c.id, $3, $4, departure::timestamptz, $6, $7, $8, $9, $10, $11, $12, $13,
            coalesce(nullif($14, ''), (SELECT office->>'address' FROM jsonb_array_elements(c.offices) office WHERE office->>'city' = $3 LIMIT 1), '')
     FROM organizations c, unnest($5::text[]) departure WHERE c.id = $2 RETURNING id`,
    [
      routeId,
      carrierId,
      fields.originCity,
      fields.destCity,
      departures,
      fields.durationMin,
      fields.fareMRU,
      JSON.stringify(fields.layout),
      seatCount,
      fields.pickupZone ? JSON.stringify(fields.pickupZone) : null,
      fields.pickupFeeMRU ?? '0',
      fields.vehicleKind ?? (seatCount >= MIN_COACH_SEATS ? 'coach' : 'minibus'),
      [...new Set(fields.amenities)],
      fields.departurePoint ?? '',
    ],
  );
  return rows.map(({ id }) => id);
}
