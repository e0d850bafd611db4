import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { Page } from '@intercity/core/contract/fields';
import type { ListedTrip, listCarrierTrips, repeatTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { lastRepeatDay, repeatedDepartures } from '@intercity/core/rules/transport/timetable';
import type { Scope, Tx } from '../../../context';
import { pageByTime } from '../../../db/paging';
import { found, invalidField } from '../../../refusal';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { lockOwnTrip } from '../trips/own-trips.service';
import { insertTrips } from '../trips/trip-writes.service';
import { readTrip } from '../trips/trips.service';

const VIEWS = {
  open: { statuses: `'scheduled', 'boarding', 'en_route'`, past: '>', order: 'ASC', first: 'oldest' },
  closed: { statuses: `'arrived', 'cancelled'`, past: '<', order: 'DESC', first: 'newest' },
} as const;

export async function listOwnTrips(
  { db }: Scope,
  carrierId: string,
  { view, until, ...request }: ParsedRequestOf<typeof listCarrierTrips>['query'],
): Promise<Page<ListedTrip>> {
  const { statuses, past, order, first } = VIEWS[view];
  const page = await pageByTime(
    request,
    (from) =>
      db.many<ListedTrip & { createdAt: string }>(
        `SELECT id, origin_city, dest_city, depart_at, depart_at + make_interval(mins => duration_min) AS arrive_at, fare_mru,
                status, seat_count, depart_at AS created_at,
                (SELECT count(DISTINCT seat) FROM tickets WHERE trip_id = t.id AND state = 'sold') AS sold_count
         FROM trips t
         WHERE carrier_id = $4 AND status IN (${statuses}) AND (depart_at, id) ${past} ($1, $2) AND depart_at < $5
         ORDER BY depart_at ${order}, id ${order} LIMIT $3`,
        [...from, carrierId, `${until ? plusDays(until, 1) : '9999-01-01'}T00:00:00Z`],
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

export async function repeatOwnTrip(
  tx: Tx,
  staff: Staff,
  tripId: string,
  { weekdays, until }: ParsedRequestOf<typeof repeatTrip>['body'],
): Promise<{ created: number }> {
  const trip = await lockOwnTrip(tx, staff.orgId, tripId);
  const today = dayOf(tx.now());
  if (until < today) throw invalidField('until', 'in_the_past');
  if (until > lastRepeatDay(trip, today)) throw invalidField('until', 'invalid_date');
  // Two copies of one series may be repeated at once.
  await tx.db.run(`SELECT FROM routes WHERE id = $1 FOR NO KEY UPDATE`, [trip.routeId]);
  const running = await tx.db.many<{ departAt: string }>(
    `SELECT depart_at FROM trips WHERE carrier_id = $1 AND route_id = $2 AND depart_at > $3 AND status <> 'cancelled'`,
    [trip.carrierId, trip.routeId, tx.now()],
  );
  const departures = repeatedDepartures(trip.departAt, weekdays, until).filter(
    (departure) => departure > tx.now() && !running.some(({ departAt }) => departAt === departure),
  );
  const tripIds = await insertTrips(tx, trip.carrierId, trip, departures);
  await recordStaffAction(tx, staff.id, 'trip.repeat', trip.id, { tripIds });
  return { created: tripIds.length };
}
