import type { DayFare, TripOffer } from '@intercity/core/contract/transport/search';
import type { SharedRoute } from '@intercity/core/contract/transport/shared-pages';
import { dayOf, plusDays, type Day } from '@intercity/core/rules/time';
import { TOWNS } from '@intercity/core/rules/towns';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../kernel/context';
import { findNearestDays, findWeekOfFares } from '../search/day-fares.service';
import { ON_SALE } from '../search/stretch-sql';
import { findTrips } from '../search/trip-search.service';

const DAYS_EACH_SIDE = 2;

export interface SharedDay extends Required<SharedRoute> {
  /** The link named a day that has gone by. */
  wasPast: boolean;
  trips: TripOffer[];
  daysAround: DayFare[];
  /** Empty unless the day has no seat to sell. */
  nearestDays: DayFare[];
}

/** A link with no day, or with a past one, shows the next day that has a seat. */
export async function readSharedDay(scope: Scope, { origin, dest, date: asked }: SharedRoute): Promise<SharedDay> {
  const today = dayOf(scope.now());
  const wasPast = asked !== undefined && asked < today;

  async function read(date: Day, mayMove: boolean): Promise<SharedDay> {
    const query = { origin, dest, date, pax: 1 };
    const start = plusDays(date, -DAYS_EACH_SIDE);
    const [trips, week] = await Promise.all([
      findTrips(scope, query),
      findWeekOfFares(scope, { ...query, date: start > today ? start : today }),
    ]);
    const nearestDays = trips.some((trip) => hasRoom(trip, 1)) ? [] : await findNearestDays(scope, query);
    if (mayMove && nearestDays[0]) return read(nearestDays[0].date, false);
    return { origin, dest, date, wasPast, trips, nearestDays, daysAround: week.slice(0, 2 * DAYS_EACH_SIDE + 1) };
  }
  return asked && !wasPast ? read(asked, false) : read(today, true);
}

/** It asks once for each pair of towns, which costs the same however many trips there are. */
export function listRoutesOnSale({ db, now }: Scope): Promise<SharedRoute[]> {
  return db.many(
    `SELECT origin, dest FROM unnest($2::text[]) origin, unnest($2::text[]) dest,
       LATERAL (SELECT FROM ${ON_SALE} WHERE s.origin_city = origin AND s.dest_city = dest ORDER BY s.depart_at DESC LIMIT 1) latest
     ORDER BY 1, 2`,
    [now(), TOWNS.map(({ id }) => id)],
  );
}
