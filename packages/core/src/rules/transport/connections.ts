import type { Connection, TripLeg } from '../../contract/transport/search';
import { compareAmounts, sumAmounts } from '../money';
import { byText, winners, type Ranking } from '../ranking';
import { roadBetween } from '../roads';
import { dayOf, MINUTES_PER_HOUR, minutesBetween, type Instant } from '../time';
import { TOWNS } from '../towns';
import { expectedTimes } from './offers';
import type { TripBadge } from './trip-ranking';

const MIN_GAP_MINUTES = 90;
/** A longer first leg can run later, so it needs a longer gap. */
const GAP_SHARE_OF_FIRST_LEG = 0.25;
const MAX_GAP_MINUTES = 24 * MINUTES_PER_HOUR;
const MAX_DETOUR = 2;
const MOST_CONNECTIONS = 5;

/** Towns where changing does not more than double the distance. Where a coach drives through, only those on its road. */
export function changeTowns(origin: string, dest: string, hasThroughCoach: boolean): string[] {
  const { km, towns } = roadBetween(origin, dest);
  if (hasThroughCoach) return towns.slice(1, -1);
  return TOWNS.map(({ id }) => id).filter(
    (via) =>
      via !== origin && via !== dest && roadBetween(origin, via).km + roadBetween(via, dest).km <= km * MAX_DETOUR,
  );
}

const leavesAt = (leg: TripLeg): Instant => expectedTimes(leg)[0];
const arrivesAt = (leg: TripLeg): Instant => expectedTimes(leg)[1];

/** The second coach comes back through a town of the first leg, where it could be boarded. */
function doublesBack(first: TripLeg, second: TripLeg): boolean {
  return [first.originCity, ...first.via].some((town) => town === second.destCity || second.via.includes(town));
}

function join(first: TripLeg, second: TripLeg): Connection[] {
  if (first.destCity !== second.originCity || doublesBack(first, second)) return [];
  const gapMin = minutesBetween(arrivesAt(first), leavesAt(second));
  if (gapMin < Math.max(MIN_GAP_MINUTES, first.durationMin * GAP_SHARE_OF_FIRST_LEG) || gapMin > MAX_GAP_MINUTES)
    return [];
  const durationMin = Math.round(minutesBetween(leavesAt(first), arrivesAt(second)));
  const totalMRU = sumAmounts([first.totalMRU, second.totalMRU]);
  return [{ first, second, gapMin: Math.round(gapMin), durationMin, totalMRU }];
}

function isAsGood(one: Connection, other: Connection): boolean {
  // Two coaches that share a road meet in each of its towns.
  if (one.first.id === other.first.id && one.second.id === other.second.id) return true;
  return (
    leavesAt(one.first) >= leavesAt(other.first) &&
    arrivesAt(one.second) <= arrivesAt(other.second) &&
    compareAmounts(one.totalMRU, other.totalMRU) <= 0
  );
}

/**
 * One-change journeys on the first day that has any, quickest first. A journey is left out when another leaves no
 * earlier, arrives no later and costs no more.
 */
export function bestConnections(firstLegs: readonly TripLeg[], secondLegs: readonly TripLeg[]): Connection[] {
  const all = firstLegs.flatMap((first) => secondLegs.flatMap((second) => join(first, second)));
  const [firstDay] = all.map(({ first }) => dayOf(leavesAt(first))).sort();
  const ranked = all
    .filter(({ first }) => dayOf(leavesAt(first)) === firstDay)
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
