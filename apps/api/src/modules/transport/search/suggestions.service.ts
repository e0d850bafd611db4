import type { ParsedRequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import { MOST_RECENT_ROUTES, type SuggestedRoute, type suggestRoutes } from '@intercity/core/contract/transport/search';
import { instantAt, MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { bookable, lowestFare } from './day-fares.service';
import { nowAndCaller, ON_SALE } from './stretch-sql';

const MOST_POPULAR_ROUTES = 4;
const POPULARITY_DAYS = 7;
const LATEST_BOOKINGS = 20;

type Towns = Pick<SuggestedRoute, 'originCity' | 'destCity'>;

function bookedRoutes({ db }: Scope, userId: string | undefined): Promise<Towns[]> {
  return db.many<Towns>(
    `SELECT subject->>'originCity' AS origin_city, subject->>'destCity' AS dest_city FROM orders
     WHERE user_id = $1 AND kind = 'booking' AND paid_at IS NOT NULL ORDER BY created_at DESC LIMIT ${LATEST_BOOKINGS}`,
    [userId ?? null],
  );
}

/** Every coach passes the first village on its road, so the towns where coaches end come first. */
function busiestRoutes({ db, now }: Scope, origin: string): Promise<Towns[]> {
  return db.many<Towns>(
    `SELECT s.origin_city, s.dest_city FROM ${ON_SALE} WHERE s.origin_city = $3 AND s.depart_at < $2
     GROUP BY 1, 2 ORDER BY count(*) FILTER (WHERE s.dest_city = t.dest_city) DESC, count(*) DESC, s.dest_city
     LIMIT ${MOST_POPULAR_ROUTES + MOST_RECENT_ROUTES}`,
    [now(), plusMinutes(now(), POPULARITY_DAYS * MINUTES_PER_DAY), origin],
  );
}

function distinct(routes: Towns[]): Towns[] {
  return [...new Map(routes.map((towns) => [`${towns.originCity}:${towns.destCity}`, towns])).values()];
}

export async function findSuggestedRoutes(
  scope: Scope,
  { origin, date, pax, searched }: ParsedRequestOf<typeof suggestRoutes>['query'],
  userId?: string,
): Promise<ResponseOf<typeof suggestRoutes>> {
  const [booked, busiest] = await Promise.all([bookedRoutes(scope, userId), busiestRoutes(scope, origin)]);
  const recent = distinct([...searched.map(([originCity, destCity]) => ({ originCity, destCity })), ...booked]).slice(
    0,
    MOST_RECENT_ROUTES,
  );
  const routes = distinct([...recent, ...busiest]).slice(0, recent.length + MOST_POPULAR_ROUTES);
  const suggested = await scope.db.many<SuggestedRoute>(
    `SELECT r.origin AS origin_city, r.dest AS dest_city, next.date, ${lowestFare('r.origin', 'r.dest', 'next.date')} AS lowest_fare_mru
     FROM unnest($4::text[], $5::text[]) WITH ORDINALITY r (origin, dest, place)
     LEFT JOIN LATERAL (SELECT s.depart_at::date AS date FROM ${bookable('r.origin', 'r.dest')} AND s.depart_at >= $6
                        ORDER BY s.depart_at LIMIT 1) next ON true
     ORDER BY r.place`,
    [
      ...nowAndCaller(scope, userId),
      pax,
      routes.map(({ originCity }) => originCity),
      routes.map(({ destCity }) => destCity),
      instantAt(date),
    ],
  );
  return {
    recent: suggested.slice(0, recent.length),
    popular: suggested.slice(recent.length).filter((route) => route.date !== null),
  };
}
