import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { ListedTrip, listCarrierTrips } from '@intercity/core/contract/transport/timetable';
import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { instantAt, plusDays } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime } from '../../../db/paging';
import { found, invalidField } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { insertTrips } from '../trips/trip-writes.service';
import { readTrip } from '../trips/trips.service';

const SOONEST_FIRST = { past: '>', order: 'ASC', first: 'oldest' } as const;
const VIEWS = {
  open: { ...SOONEST_FIRST, isListed: `status IN ('scheduled', 'boarding', 'en_route')` },
  closed: { past: '<', order: 'DESC', first: 'newest', isListed: `status IN ('arrived', 'cancelled')` },
  all: { ...SOONEST_FIRST, isListed: 'true' },
} as const;

const TOWNS = `origin_city || ARRAY(SELECT stop ->> 'city' FROM jsonb_array_elements(stops) stop) || dest_city`;

export async function listOwnTrips(
  { db }: Scope,
  carrierId: string,
  { view, from: firstDay, until, origin, dest, ...request }: ParsedRequestOf<typeof listCarrierTrips>['query'],
): Promise<Page<ListedTrip>> {
  const period = [instantAt(firstDay ?? '1970-01-01'), instantAt(until ? plusDays(until, 1) : '9999-01-01')];
  const { isListed, past, order, first } = VIEWS[view];
  const page = await pageByTime(
    request,
    (from) =>
      db.many<ListedTrip & { createdAt: string }>(
        `SELECT id, origin_city, dest_city, depart_at, depart_at + make_interval(mins => duration_min) AS arrive_at, fare_mru,
                status, delay_min, seat_count, depart_at AS created_at,
                (SELECT count(DISTINCT seat) FROM tickets WHERE trip_id = t.id AND state = 'sold') AS sold_count
         FROM trips t
         WHERE carrier_id = $4 AND ${isListed} AND (depart_at, id) ${past} ($1, $2) AND depart_at >= $5 AND depart_at < $6
           AND (coalesce($7::text, $8::text) IS NULL
                OR array_position(${TOWNS}, coalesce($7, origin_city)) < array_position(${TOWNS}, coalesce($8, dest_city)))
         ORDER BY depart_at ${order}, id ${order} LIMIT $3`,
        [...from, carrierId, ...period, origin ?? null, dest ?? null],
      ),
    first,
  );
  return { ...page, items: page.items.map(({ createdAt, ...trip }) => trip) };
}

export async function publishOwnTrip(tx: Tx, staff: Staff, fields: TripFields): Promise<Trip> {
  if (fields.departAt <= tx.now()) throw invalidField('departAt', 'in_the_past');
  const id = found((await insertTrips(tx, staff.orgId, fields, [fields.departAt]))[0]);
  await recordStaffAction(tx, staff.id, 'trip.create', id);
  return readTrip(tx, id);
}
