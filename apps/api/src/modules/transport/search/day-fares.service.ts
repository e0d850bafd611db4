import { STRIP_DAYS, type DayFare, type TripQuery } from '@intercity/core/contract/transport/search';
import { instantAt, minutesBetween, plusDays, type Day } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { leavesBetween, nowAndCaller, ON_SALE, SEATS_LEFT } from './stretch-sql';

const NEAREST_DAYS = 3;
/** How many departures are read on each side of a day, to find its neighbours however far they lie. */
const NEAREST_TRIPS = 40;

function onRoute(origin: string, dest: string): string {
  return `${ON_SALE} WHERE s.origin_city = ${origin} AND s.dest_city = ${dest}`;
}

/** SQL, after FROM, for the stretches between two towns that a party of $3 can book. */
export function bookable(origin: string, dest: string): string {
  return `${onRoute(origin, dest)} AND ${SEATS_LEFT} >= $3`;
}

/** SQL for a day's lowest fare for a party of $3. Seats are counted cheapest trip first, until one has room. */
export function lowestFare(origin: string, dest: string, day: string): string {
  return `(SELECT s.fare_mru
           FROM (SELECT s.*, t.seat_count FROM ${onRoute(origin, dest)} AND ${leavesBetween(day, `${day} + 1`)}
                 ORDER BY s.fare_mru OFFSET 0) s, LATERAL (SELECT s.seat_count) t
           WHERE ${SEATS_LEFT} >= $3 ORDER BY s.fare_mru LIMIT 1)`;
}

function faresOn(scope: Scope, { origin, dest, pax }: TripQuery, days: Day[], userId?: string): Promise<DayFare[]> {
  return scope.db.many<DayFare>(
    `SELECT day::date AS date, ${lowestFare('$4', '$5', 'day::date')} AS lowest_fare_mru FROM unnest($6::text[]) day ORDER BY 1`,
    [...nowAndCaller(scope, userId), pax, origin, dest, days],
  );
}

export function findWeekOfFares(scope: Scope, query: TripQuery, userId?: string): Promise<DayFare[]> {
  const days = Array.from({ length: STRIP_DAYS }, (_, index) => plusDays(query.date, index));
  return faresOn(scope, query, days, userId);
}

/** Of two days equally near, the later is preferred. */
export async function findNearestDays(scope: Scope, query: TripQuery, userId?: string): Promise<DayFare[]> {
  const { origin, dest, date, pax } = query;
  const side = (where: string, order: string): string =>
    `(SELECT s.depart_at::date AS day FROM ${bookable('$4', '$5')} AND ${where}
      ORDER BY s.depart_at ${order} LIMIT ${NEAREST_TRIPS})`;
  const rows = await scope.db.many<{ day: Day }>(
    `${side('s.depart_at < $6', 'DESC')} UNION ${side('s.depart_at >= $7', 'ASC')} ORDER BY day DESC`,
    [...nowAndCaller(scope, userId), pax, origin, dest, instantAt(date), instantAt(plusDays(date, 1))],
  );
  const distance = (day: Day): number => Math.abs(minutesBetween(instantAt(date), instantAt(day)));
  const nearest = rows.map(({ day }) => day).sort((first, second) => distance(first) - distance(second));
  return faresOn(scope, query, nearest.slice(0, NEAREST_DAYS), userId);
}
