import type { Relaxation, VehicleFilters, VehicleResults } from '@intercity/core/contract/rental/search';
import { periodProblem, shiftPeriod } from '@intercity/core/rules/rental/rental';
import { roadBetween } from '@intercity/core/rules/roads';
import type { Scope } from '../../../kernel/context';
import { IS_ON_OFFER } from '../fleet/fleet.service';
import { readAvailability, readFreeTimes, type Availability, type Place } from './availability.service';
import { sievesOf, sift, type Sieves } from './filters';
import { sizeOf, type Subset } from './subset';

export type Search = VehicleFilters & Place;
export type Advice = Pick<VehicleResults, 'relaxation' | 'nearbyTowns'>;

const MAX_SHIFT_DAYS = 7;
/** Nearest first, and later before earlier. */
const SHIFTS = Array.from({ length: MAX_SHIFT_DAYS }, (_, index) => [index + 1, -index - 1]).flat();
const NEARBY_TOWNS = 3;

async function dateShifts(scope: Scope, search: Search, town: Availability, suitable: Subset): Promise<Relaxation[]> {
  const shifts = SHIFTS.map((shiftDays) => ({ shiftDays, ...shiftPeriod(search, shiftDays) }));
  const freeIn = await readFreeTimes(scope, town, {
    city: search.city,
    start: shiftPeriod(search, -MAX_SHIFT_DAYS).start,
    end: shiftPeriod(search, MAX_SHIFT_DAYS).end,
  });
  return shifts
    .filter((period) => !periodProblem(period, scope.now()))
    .map((shift) => ({ kind: 'dates', ...shift, count: sizeOf(suitable, freeIn(shift)) }));
}

/** On a tie, dropping a filter beats moving the dates, and the nearest dates beat the others. */
async function bestRelaxation(
  scope: Scope,
  search: Search,
  town: Availability,
  sieves: Sieves,
): Promise<Relaxation | null> {
  const { offered, free } = town;
  // The other filters are applied anew, since a price depends on the driver.
  const drops = sieves.map(({ name }): Relaxation => ({
    kind: 'filter',
    filter: name,
    count: sizeOf(sift(free, sievesOf(town, { ...search, [name]: undefined }))),
  }));
  const suitable = sift(offered, sieves);
  const mayShiftWin = sizeOf(suitable) > Math.max(0, ...drops.map(({ count }) => count));
  const shifts = mayShiftWin ? await dateShifts(scope, search, town, suitable) : [];
  const [best] = [...drops, ...shifts].sort((first, second) => second.count - first.count);
  return best && best.count > 0 ? best : null;
}

async function nearbyTowns(scope: Scope, search: Search): Promise<Advice['nearbyTowns']> {
  const stocked = await scope.db.many<{ city: string }>(
    `SELECT city FROM catalogue_revisions t WHERE city <> $1 AND EXISTS (SELECT FROM vehicles WHERE city = t.city AND ${IS_ON_OFFER})`,
    [search.city],
  );
  const nearest = stocked
    .map(({ city }) => ({ city, km: roadBetween(search.city, city).km }))
    .sort((first, second) => first.km - second.km)
    .slice(0, NEARBY_TOWNS);
  const towns: Advice['nearbyTowns'] = [];
  for (const { city, km } of nearest) {
    const town = await readAvailability(scope, { ...search, city });
    const suitable = sizeOf(sift(town.free, sievesOf(town, search)));
    towns.push({ city, km, count: suitable || sizeOf(town.free), passFilters: suitable > 0 });
  }
  return towns.filter(({ count }) => count > 0);
}

/** The ways out of a search that finds nothing. */
export async function advise(scope: Scope, search: Search, town: Availability, sieves: Sieves): Promise<Advice> {
  const relaxation = await bestRelaxation(scope, search, town, sieves);
  return { relaxation, nearbyTowns: relaxation ? [] : await nearbyTowns(scope, search) };
}
