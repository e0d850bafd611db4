import type { Connection, TripLeg } from '../../contract/transport/search';
import { compareAmounts, sumAmounts } from '../money';
import { byText, winners, type Ranking } from '../ranking';
import { roadBetween } from '../roads';
import { dayOf, MINUTES_PER_HOUR, minutesBetween } from '../time';
import { TOWNS } from '../towns';
import type { TripBadge } from './trip-ranking';

const MIN_GAP_MINUTES = 90;
/** A longer first leg can run later, so it needs a longer gap. */
const GAP_SHARE_OF_FIRST_LEG = 0.25;
const MAX_GAP_MINUTES = 24 * MINUTES_PER_HOUR;
const MAX_DETOUR = 2;
const MOST_CONNECTIONS = 5;

/** Towns where changing does not more than double the distance. */
export function changeTowns(origin: string, dest: string): string[] {
  const longestKm = roadBetween(origin, dest).km * MAX_DETOUR;
  return TOWNS.map(({ id }) => id).filter(
    (via) => via !== origin && via !== dest && roadBetween(origin, via).km + roadBetween(via, dest).km <= longestKm,
  );
}

function join(first: TripLeg, second: TripLeg): Connection[] {
  if (first.destCity !== second.originCity) return [];
  const gapMin = minutesBetween(first.arriveAt, second.departAt);
  if (gapMin < Math.max(MIN_GAP_MINUTES, first.durationMin * GAP_SHARE_OF_FIRST_LEG) || gapMin > MAX_GAP_MINUTES)
    return [];
  const durationMin = Math.round(minutesBetween(first.departAt, second.arriveAt));
  const totalMRU = sumAmounts([first.totalMRU, second.totalMRU]);
  return [{ first, second, gapMin: Math.round(gapMin), durationMin, totalMRU }];
}

function isAsGood(one: Connection, other: Connection): boolean {
  return (
    one.first.departAt >= other.first.departAt &&
    one.second.arriveAt <= other.second.arriveAt &&
    compareAmounts(one.totalMRU, other.totalMRU) <= 0
  );
}

/**
 * One-change journeys on the first day that has any, quickest first. A journey is left out when another leaves no
 * earlier, arrives no later and costs no more.
 */
export function bestConnections(firstLegs: readonly TripLeg[], secondLegs: readonly TripLeg[]): Connection[] {
  const all = firstLegs.flatMap((first) => secondLegs.flatMap((second) => join(first, second)));
  const [firstDay] = all.map(({ first }) => dayOf(first.departAt)).sort();
  const ranked = all
    .filter(({ first }) => dayOf(first.departAt) === firstDay)
    .sort(
      (one, other) =>
        one.durationMin - other.durationMin ||
        compareAmounts(one.totalMRU, other.totalMRU) ||
        byText(
          one.first.departAt + one.first.id + one.second.id,
          other.first.departAt + other.first.id + other.second.id,
        ),
    );
  const kept: Connection[] = [];
  for (const connection of ranked)
    if (kept.length < MOST_CONNECTIONS && !kept.some((better) => isAsGood(better, connection))) kept.push(connection);
  return kept;
}

const BADGE_RANKINGS: [TripBadge, Ranking<Connection>][] = [
  ['cheapest', (one, other) => compareAmounts(one.totalMRU, other.totalMRU)],
  ['fastest', (one, other) => one.durationMin - other.durationMin],
];

export function connectionBadges(connection: Connection, among: readonly Connection[]): TripBadge[] {
  return BADGE_RANKINGS.filter(([, ranking]) => winners(among, ranking).includes(connection)).map(([badge]) => badge);
}
