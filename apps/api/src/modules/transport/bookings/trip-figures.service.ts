import type { SeatsOfDay, Source } from '@intercity/core/contract/sales/money';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';

export function describeTrips({ db }: Scope, carrierId: string, ids: string[]): Promise<Source[]> {
  return db.many(
    `SELECT 'trip' AS kind, id, origin_city, dest_city, depart_at FROM trips WHERE id = ANY($1) AND carrier_id = $2`,
    [ids, carrierId],
  );
}

export function seatsByDay({ db }: Scope, carrierId: string, start: Instant, end: Instant): Promise<SeatsOfDay[]> {
  // A sold ticket is told by its having no deadline, which the seat map's index answers alone.
  return db.many(
    `SELECT (depart_at AT TIME ZONE 'UTC')::date AS day, sum(seat_count)::int AS offered,
            sum((SELECT count(DISTINCT seat) FROM tickets WHERE trip_id = t.id AND state IN ('held', 'sold') AND expires_at IS NULL))::int AS filled
     FROM trips t WHERE carrier_id = $1 AND depart_at >= $2 AND depart_at < $3 AND status <> 'cancelled' GROUP BY 1 ORDER BY 1`,
    [carrierId, start, end],
  );
}
