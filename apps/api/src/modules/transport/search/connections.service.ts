import type { Connection, TripLeg, TripQuery } from '@intercity/core/contract/transport/search';
import { bestConnections, changeTowns } from '@intercity/core/rules/transport/connections';
import { dayOf, instantAt, MINUTES_PER_DAY, plusDays, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../kernel/context';
import {
  leavesBetween,
  LEG_COLUMNS,
  nowAndCaller,
  ON_SALE,
  selectOffers,
  toOffers,
  type OfferRow,
} from './stretch-sql';

/** More than anyone is asked to wait for a second leg. */
const LOOK_AHEAD_MINUTES = MINUTES_PER_DAY + 1;
/** A direct coach within this many days is worth waiting for, rather than going a long way round. */
const THROUGH_COACH_DAYS = 3;

export async function findConnections(
  scope: Scope,
  { origin, dest, date, ...party }: TripQuery,
  userId?: string,
): Promise<Connection[]> {
  async function legs(origins: string[], dests: string[], from: Instant, until: Instant): Promise<TripLeg[]> {
    const rows = await scope.db.many<OfferRow<TripLeg>>(
      `${selectOffers(LEG_COLUMNS)} WHERE s.origin_city = ANY($3) AND s.dest_city = ANY($4) AND ${leavesBetween('$5', '$6')}`,
      [...nowAndCaller(scope, userId), origins, dests, from, until],
    );
    return toOffers(rows, party, scope.now()).filter((leg) => hasRoom(leg, party.pax));
  }
  async function legsAfter(firstLegs: TripLeg[]): Promise<TripLeg[]> {
    const arrivals = firstLegs.map((leg) => expectedTimes(leg)[1]).sort();
    const [earliest, latest] = [arrivals[0], arrivals.at(-1)];
    const reached = [...new Set(firstLegs.map(({ destCity }) => destCity))];
    return earliest && latest ? legs(reached, [dest], earliest, plusMinutes(latest, LOOK_AHEAD_MINUTES)) : [];
  }

  const today = dayOf(scope.now());
  const firstDay = date > today ? date : today;
  const throughCoach = await scope.db.maybe(
    `SELECT t.id FROM ${ON_SALE} WHERE s.origin_city = $2 AND s.dest_city = $3 AND ${leavesBetween('$4', '$5')} LIMIT 1`,
    [scope.now(), origin, dest, instantAt(firstDay), instantAt(plusDays(firstDay, THROUGH_COACH_DAYS))],
  );
  const towns = changeTowns(origin, dest, throughCoach !== undefined);
  // Late in the day nothing is left to start with, so the next day is searched too.
  for (const day of [firstDay, plusDays(firstDay, 1)]) {
    const firstLegs = await legs([origin], towns, instantAt(day), instantAt(plusDays(day, 1)));
    const connections = bestConnections(firstLegs, await legsAfter(firstLegs));
    if (connections.length > 0) return connections;
  }
  return [];
}
