import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { CarrierTrip, repeatTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { dayOf, type Day } from '@intercity/core/rules/time';
import {
  isYetToLeave,
  lastRepeatDay,
  MAX_SERIES_TRIPS,
  repeatedDepartures,
} from '@intercity/core/rules/transport/timetable';
import type { Scope, Tx } from '../../../kernel/context';
import { invalidField, Refusal } from '../../../lib/refusal';
import { recordStaffAction } from '../../identity';
import type { Staff } from '../../../kernel/route';
import { lockOwnTrip, lockTrips, readOwnTrip } from '../trips/own-trips.service';
import { insertTrips } from '../trips/trip-writes.service';
import { readTrips } from '../trips/trips.service';

/** A trip, and then those that follow it, if they were asked for. */
export type ChosenTrips = [Trip, ...Trip[]];

/** SQL for the trips of the series of trip $1 that come after it and have yet to leave. */
const FOLLOWING = `
  SELECT later.id, later.depart_at FROM trips first
  JOIN trips later ON later.series_id = first.series_id AND later.series_day > first.series_day
  WHERE first.id = $1 AND first.carrier_id = $2 AND later.status IN ('scheduled', 'boarding')`;

async function followingIds({ db }: Scope, carrierId: string, tripId: string): Promise<string[]> {
  return (await db.many<{ id: string }>(FOLLOWING, [tripId, carrierId])).map(({ id }) => id);
}

async function readInOrder(scope: Scope, carrierId: string, tripId: string, laterIds: string[]): Promise<ChosenTrips> {
  const later = (await readTrips(scope, laterIds)).filter(isYetToLeave);
  later.sort((one, other) => (one.departAt + one.id).localeCompare(other.departAt + other.id));
  return [await readOwnTrip(scope, carrierId, tripId), ...later];
}

export async function readChosenTrips(
  scope: Scope,
  carrierId: string,
  tripId: string,
  following: boolean,
): Promise<ChosenTrips> {
  return readInOrder(scope, carrierId, tripId, following ? await followingIds(scope, carrierId, tripId) : []);
}

export async function lockChosenTrips(
  tx: Tx,
  carrierId: string,
  tripId: string,
  following: boolean,
): Promise<ChosenTrips> {
  const laterIds = following ? await followingIds(tx, carrierId, tripId) : [];
  await lockTrips(tx, [tripId, ...laterIds]);
  return readInOrder(tx, carrierId, tripId, laterIds);
}

export async function readCarrierTrip(scope: Scope, carrierId: string, tripId: string): Promise<CarrierTrip> {
  const trip = await readOwnTrip(scope, carrierId, tripId);
  const counts = await scope.db.one<Omit<CarrierTrip, keyof Trip>>(
    `WITH following AS (${FOLLOWING})
     SELECT sold.*,
            json_build_object('tripCount', (SELECT count(*) FROM following),
              'passengerCount', (SELECT count(*) FROM following f JOIN tickets ON trip_id = f.id AND state = 'sold'),
              'lastDay', (SELECT (max(depart_at) AT TIME ZONE 'UTC')::date FROM following)) AS following,
            to_json(ARRAY(SELECT DISTINCT extract(isodow FROM series_day)::int FROM trips WHERE series_id = t.series_id ORDER BY 1)) AS weekdays
     FROM trips t, LATERAL (
       SELECT coalesce(array_agg(DISTINCT seat), '{}') AS sold_seats,
              count(*) FILTER (WHERE to_stop >= t.stops_passed) AS passenger_count
       FROM tickets WHERE trip_id = t.id AND state = 'sold') sold
     WHERE t.id = $1`,
    [tripId, carrierId],
  );
  return { ...trip, ...counts };
}

/** A day that the series already has is left alone, even if its trip was moved or cancelled. */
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
  const { seriesId } = await tx.db.one<{ seriesId: string }>(
    `UPDATE trips SET series_id = coalesce(series_id, id), series_day = coalesce(series_day, $2) WHERE id = $1 RETURNING series_id`,
    [tripId, dayOf(trip.departAt)],
  );
  const members = await tx.db.many<Pick<Trip, 'status'> & { seriesDay: Day }>(
    `SELECT series_day, status FROM trips WHERE series_id = $1 AND series_day >= $2`,
    [seriesId, today],
  );
  const running = await tx.db.many<Pick<Trip, 'departAt'>>(
    `SELECT depart_at FROM trips WHERE route_id = $1 AND depart_at > $2 AND status <> 'cancelled'`,
    [trip.routeId, tx.now()],
  );
  const filled = new Set([...members.map(({ seriesDay }) => seriesDay), ...running.map(({ departAt }) => departAt)]);
  const departures = repeatedDepartures(trip.departAt, weekdays, until).filter(
    (departure) => departure > tx.now() && !filled.has(departure) && !filled.has(dayOf(departure)),
  );
  if (members.filter(isYetToLeave).length + departures.length > MAX_SERIES_TRIPS) throw new Refusal('series_too_long');
  const tripIds = await insertTrips(tx, trip.carrierId, trip, departures, seriesId);
  await recordStaffAction(tx, staff.id, 'trip.repeat', trip.id, { tripIds });
  return { created: tripIds.length };
}

/** When a trip and those that follow move to other days together, those are the series' days from then on. */
export async function shiftSeriesDays({ db }: Tx, trips: readonly Trip[], days: number): Promise<void> {
  await db.run(`UPDATE trips SET series_day = series_day + $2::int WHERE id = ANY($1)`, [
    trips.map(({ id }) => id),
    days,
  ]);
}
