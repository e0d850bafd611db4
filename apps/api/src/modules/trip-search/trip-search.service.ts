import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { searchTrips, TripOffer } from '@intercity/core/contract/trip-search';
import { lineAmount } from '@intercity/core/rules/money';
import { instantAt, plusDays } from '@intercity/core/rules/time';
import type { Scope } from '../../context';

/** The caller's own held seats count as available to them. */
export async function findTrips(
  { db, now }: Scope,
  query: ParsedRequestOf<typeof searchTrips>['query'],
  userId?: string,
): Promise<TripOffer[]> {
  const rows = await db.many<Omit<TripOffer, 'totalMRU'>>(
    `SELECT t.id, t.depart_at, t.depart_at + make_interval(mins => t.duration_min) AS arrive_at, t.duration_min, t.fare_mru,
            t.vehicle_kind, t.amenities, CASE WHEN t.pickup_zone IS NOT NULL THEN t.pickup_fee_mru END AS pickup_fee_mru,
            json_build_object('id', c.id, 'name', c.name, 'ratingAvg', c.rating_avg, 'ratingCount', c.rating_count) AS carrier,
            t.seat_count - (SELECT count(*) FROM seat_claims s WHERE s.trip_id = t.id
                              AND (s.expires_at IS NULL OR (s.expires_at > $5 AND s.user_id IS DISTINCT FROM $6))) AS seats_left
     FROM trips t JOIN organizations c ON c.id = t.carrier_id
     WHERE t.origin_city = $1 AND t.dest_city = $2 AND t.depart_at >= $3 AND t.depart_at < $4 AND t.depart_at > $5
       AND t.status IN ('scheduled', 'boarding')
     ORDER BY t.depart_at, t.id`,
    [query.origin, query.dest, instantAt(query.date), instantAt(plusDays(query.date, 1)), now(), userId ?? null],
  );
  return rows.map((row) => ({ ...row, totalMRU: lineAmount(row.fareMRU, query.pax) }));
}
