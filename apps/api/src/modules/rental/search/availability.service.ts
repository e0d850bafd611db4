import { overdueUntil, rentalDays, type Period } from '@intercity/core/rules/rental/rental';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { isOverdueAt } from '../fleet/blocks.service';
import { catalogueAt, type Catalogue } from './catalogue.service';
import { addTo, difference, emptySubset, subsetWhere, type Subset } from './subset';

/** A town's vehicles, for one period. */
export interface Availability {
  catalogue: Catalogue;
  days: number;
  /** All but the one that the search leaves out. */
  offered: Subset;
  /** The numbers of those that should be back, and are not. */
  overdue: number[];
  free: Subset;
  /** Those that need no answer from their agency, which an overdue vehicle always does. */
  instant: Subset;
}

export interface Place extends Period {
  city: string;
  except?: string;
}

function subsetOf({ listings, placeByNumber }: Catalogue, vehicleNumbers: readonly number[]): Subset {
  const subset = emptySubset(listings.length);
  for (const number of vehicleNumbers) {
    const place = placeByNumber.get(number);
    if (place !== undefined) addTo(subset, place);
  }
  return subset;
}

const BLOCKS_IN_PERIOD = `vehicle_blocks
  WHERE city = $1 AND tstzrange(starts_at, ends_at) && tstzrange($2, $3) AND (expires_at IS NULL OR expires_at > $4)`;

const TOWN_NOW = `
  SELECT (SELECT revision FROM catalogue_revisions WHERE city = $1),
         to_json(ARRAY(SELECT vehicle_number FROM vehicle_blocks WHERE city = $1 AND ${isOverdueAt('$4')})) AS overdue,
         to_json(ARRAY(SELECT vehicle_number FROM ${BLOCKS_IN_PERIOD})) AS taken`;

function freeOf(
  town: Pick<Availability, 'catalogue' | 'offered' | 'overdue'>,
  taken: number[],
  start: Instant,
  now: Instant,
): Subset {
  const mayStillBeOut = town.overdue.length > 0 && start < overdueUntil(now);
  return difference(town.offered, subsetOf(town.catalogue, mayStillBeOut ? [...taken, ...town.overdue] : taken));
}

/** One query, unless one of the town's vehicles has changed. */
export async function readAvailability(scope: Scope, place: Place): Promise<Availability> {
  const { city, start, end, except } = place;
  const now = scope.now();
  const { revision, overdue, taken } = await scope.db.one<{
    revision: string | null;
    overdue: number[];
    taken: number[];
  }>(TOWN_NOW, [city, start, end, now]);
  const catalogue = await catalogueAt(scope, city, revision);
  const offered = except ? subsetWhere(catalogue.listings, ({ card }) => card.id !== except) : catalogue.all;
  return {
    catalogue,
    days: rentalDays(place),
    offered,
    overdue,
    free: freeOf({ catalogue, offered, overdue }, taken, start, now),
    instant: difference(catalogue.instant, subsetOf(catalogue, overdue)),
  };
}

/** Reads a wide period's blocks once, to say which vehicles are free in any period within it. */
export async function readFreeTimes(
  { db, now }: Scope,
  town: Availability,
  wide: Place,
): Promise<(period: Period) => Subset> {
  const { blocks } = await db.one<{ blocks: [vehicleNumber: number, startMs: number, endMs: number][] }>(
    `SELECT to_json(ARRAY(
       SELECT ARRAY[vehicle_number, date_part('epoch', starts_at) * 1000, date_part('epoch', ends_at) * 1000]::bigint[]
       FROM ${BLOCKS_IN_PERIOD})) AS blocks`,
    [wide.city, wide.start, wide.end, now()],
  );
  return ({ start, end }) => {
    const [from, to] = [Date.parse(start), Date.parse(end)];
    const taken = blocks.filter((block) => block[1] < to && from < block[2]).map((block) => block[0]);
    return freeOf(town, taken, start, now());
  };
}
