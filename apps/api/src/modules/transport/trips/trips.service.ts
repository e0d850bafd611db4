import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import type { Instant } from '@intercity/core/rules/time';
import { isYetToLeave } from '@intercity/core/rules/transport/timetable';
import type { Scope, Tx } from '../../../context';
import { found } from '../../../refusal';
import { organizationJson } from '../../identity';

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
  return isYetToLeave(trip) && trip.departAt > now;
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

type SharedFields = Omit<TripFields, 'departAt'>;

const COLUMNS = `route_id, carrier_id, origin_city, dest_city, duration_min, fare_mru, layout, seat_count, pickup_zone,
                 pickup_fee_mru, vehicle_kind, amenities, departure_point`;
const VALUES = `$1::uuid, $2::uuid, $3::text, $4::text, $5::int, $6::numeric, $7::jsonb, $8::int, $9::jsonb, $10::numeric, $11::text, $12::text[],
  coalesce(nullif($13, ''), (SELECT office->>'address' FROM organizations c, jsonb_array_elements(c.offices) office
                             WHERE c.id = $2 AND office->>'city' = $3 LIMIT 1), '')`;

async function valuesOf(tx: Tx, carrierId: string, fields: SharedFields): Promise<unknown[]> {
  const seatCount = seatCodes(fields.layout).length;
  return [
    await ensureRoute(tx, carrierId, fields.originCity, fields.destCity),
    carrierId,
    fields.originCity,
    fields.destCity,
    fields.durationMin,
    fields.fareMRU,
    JSON.stringify(fields.layout),
    seatCount,
    fields.pickupZone ? JSON.stringify(fields.pickupZone) : null,
    fields.pickupFeeMRU ?? '0',
    fields.vehicleKind ?? (seatCount >= MIN_COACH_SEATS ? 'coach' : 'minibus'),
    [...new Set(fields.amenities)],
    fields.departurePoint ?? '',
  ];
}

/** Stores one trip for each departure, alike in all else, and returns their ids. */
export async function insertTrips(
  tx: Tx,
  carrierId: string,
  fields: SharedFields,
  departures: Instant[],
): Promise<string[]> {
  const rows = await tx.db.many<{ id: string }>(
    `INSERT INTO trips (${COLUMNS}, depart_at) SELECT ${VALUES}, departure::timestamptz FROM unnest($14::text[]) departure RETURNING id`,
    [...(await valuesOf(tx, carrierId, fields)), departures],
  );
  return rows.map(({ id }) => id);
}

export async function rewriteTrip(tx: Tx, { id, carrierId }: Trip, fields: TripFields): Promise<void> {
  await tx.db.run(`UPDATE trips SET (${COLUMNS}, depart_at) = (${VALUES}, $14) WHERE id = $15`, [
    ...(await valuesOf(tx, carrierId, fields)),
    fields.departAt,
    id,
  ]);
}
