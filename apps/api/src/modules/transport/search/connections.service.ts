import type { Connection, TripLeg, TripQuery } from '@intercity/core/contract/transport/search';
import { bestConnections, changeTowns } from '@intercity/core/rules/transport/connections';
import { dayOf, instantAt, MINUTES_PER_DAY, plusDays, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../context';
import { IS_ON_SALE, OFFER_COLUMNS, priced, nowAndCaller, TRIPS_WITH_CARRIERS, type OfferRow } from './offer-sql';

/** More than anyone is asked to wait for a second leg. */
const LOOK_AHEAD_MINUTES = MINUTES_PER_DAY + 1;

export async function findConnections(
  scope: Scope,
  { origin, dest, date, pax }: TripQuery,
  userId?: string,
): Promise<Connection[]> {
  async function legs(origins: string[], dests: string[], from: Instant, until: Instant): Promise<TripLeg[]> {
    const rows = await scope.db.many<OfferRow<TripLeg>>(
      `SELECT ${OFFER_COLUMNS}, t.origin_city, t.dest_city FROM ${TRIPS_WITH_CARRIERS}
       WHERE t.origin_city = ANY($3) AND t.dest_city = ANY($4) AND t.depart_at >= $5 AND t.depart_at < $6 AND ${IS_ON_SALE}`,
      [...nowAndCaller(scope, userId), origins, dests, from, until],
    );
    return priced(rows, pax).filter((leg) => hasRoom(leg, pax));
  }
  async function legsAfter(firstLegs: TripLeg[]): Promise<TripLeg[]> {
    const arrivals = firstLegs.map(({ arriveAt }) => arriveAt).sort();
    const [earliest, latest] = [arrivals[0], arrivals.at(-1)];
    const reached = [...new Set(firstLegs.map(({ destCity }) => destCity))];
    return earliest && latest ? legs(reached, [dest], earliest, plusMinutes(latest, LOOK_AHEAD_MINUTES)) : [];
  }

  const today = dayOf(scope.now());
  const firstDay = date > today ? date : today;
  const towns = changeTowns(origin, dest);
  // Late in the day nothing is left to start with, so the next day is searched too.
  for (const day of [firstDay, plusDays(firstDay, 1)]) {
    const firstLegs = await legs([origin], towns, instantAt(day), instantAt(plusDays(day, 1)));
    const connections = bestConnections(firstLegs, await legsAfter(firstLegs));
    if (connections.length > 0) return connections;
  }
  return [];
}
