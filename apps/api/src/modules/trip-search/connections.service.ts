import type { Connection, TripLeg, TripQuery } from '@intercity/core/contract/trip-search';
import { bestConnections, changeTowns } from '@intercity/core/rules/connections';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { hasRoom } from '@intercity/core/rules/trip-ranking';
import type { Scope } from '../../context';
import { IS_ON_SALE, OFFER_COLUMNS, priced, shopper, TRIPS_WITH_CARRIERS, type OfferRow } from './offer-sql';

/** Late in the day nothing is left to start with, so the next day is searched too. */
const FIRST_LEG_DAYS = 2;
const SECOND_LEG_DAYS = FIRST_LEG_DAYS + 2;

export async function findConnections(
  scope: Scope,
  { origin, dest, date, pax }: TripQuery,
  userId?: string,
): Promise<Connection[]> {
  const today = dayOf(scope.now());
  const firstDay = date > today ? date : today;
  const legs = async (from: string[], to: string[], days: number): Promise<TripLeg[]> => {
    const rows = await scope.db.many<OfferRow<TripLeg>>(
      `SELECT ${OFFER_COLUMNS}, t.origin_city, t.dest_city FROM ${TRIPS_WITH_CARRIERS}
       WHERE t.origin_city = ANY($3) AND t.dest_city = ANY($4) AND t.depart_at >= $5 AND t.depart_at < $6 AND ${IS_ON_SALE}`,
      [...shopper(scope, userId), from, to, instantAt(firstDay), instantAt(plusDays(firstDay, days))],
    );
    return priced(rows, pax).filter((leg) => hasRoom(leg, pax));
  };
  const towns = changeTowns(origin, dest);
  return bestConnections(
    ...(await Promise.all([legs([origin], towns, FIRST_LEG_DAYS), legs(towns, [dest], SECOND_LEG_DAYS)])),
  );
}
