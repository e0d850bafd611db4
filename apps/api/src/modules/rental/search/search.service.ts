import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type {
  searchVehicles,
  VehicleDetail,
  VehicleOffer,
  VehicleResults,
} from '@intercity/core/contract/rental/search';
import { periodProblem } from '@intercity/core/rules/rental/rental';
import type { Scope } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { areSelling } from '../../identity';
import { blocksOf } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { advise, type Advice, type Search } from './advice.service';
import { readAvailability } from './availability.service';
import { countFacets } from './facets';
import { sievesOf, sift } from './filters';
import { pageOfOffers } from './ranking';
import { sizeOf } from './subset';

const NO_ADVICE: Advice = { relaxation: null, nearbyTowns: [] };

export async function findVehicles(
  scope: Scope,
  search: ParsedRequestOf<typeof searchVehicles>['query'],
): Promise<VehicleResults> {
  const now = scope.now();
  const problem = periodProblem(search, now);
  if (problem) throw new Refusal(problem);
  const town = await readAvailability(scope, search);
  const sieves = sievesOf(town, search);
  const found = sift(town.free, sieves);
  const total = sizeOf(found);
  const { items, nextCursor } = pageOfOffers(town, found, search);
  const facets = countFacets(town, search, sieves, Number(now.slice(0, 4)));
  const { relaxation, nearbyTowns } = total > 0 ? NO_ADVICE : await advise(scope, search, town, sieves);
  return { items, nextCursor, total, days: town.days, facets, relaxation, nearbyTowns };
}

/** Every vehicle that is free and passes the filters, cheapest first. A period that cannot be rented has none. */
export async function freeOffers(scope: Scope, search: Search): Promise<VehicleOffer[]> {
  if (periodProblem(search, scope.now())) return [];
  const town = await readAvailability(scope, search);
  const found = sift(town.free, sievesOf(town, search));
  return pageOfOffers(town, found, { sort: 'total', withDriver: search.withDriver, limit: Infinity }).items;
}

export async function vehicleDetail(scope: Scope, vehicleId: string): Promise<VehicleDetail> {
  const [{ plate: _, ...vehicle }, blocks] = await Promise.all([
    readVehicle(scope, vehicleId),
    blocksOf(scope, [vehicleId]),
  ]);
  return {
    ...vehicle,
    retired: vehicle.retired || !(await areSelling(scope, [vehicle.agencyId])),
    instantBooking: vehicle.instantBooking && !blocks.some(({ overdue }) => overdue),
    unavailable: blocks.map(({ start, end }) => ({ start, end })),
  };
}
