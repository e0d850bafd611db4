import type { FieldIssue } from '../../contract/common/field-problems';
import type { TripFields } from '../../contract/transport/trips';
import { compareAmounts } from '../money';
import { allStretches, fareBetween, findStretch } from './stops';

type Fields = Pick<TripFields, 'originCity' | 'destCity' | 'durationMin' | 'fareMRU' | 'stops' | 'fares'>;

/** The first field that is at fault: each town comes once, and between any two there is some time and some fare. */
export function itineraryProblem({ stops = [], fares = [], ...ends }: Fields): FieldIssue | null {
  const trip = { ...ends, stops, fares };
  if (trip.originCity === trip.destCity) return { path: 'destCity', code: 'same_town' };
  for (const { from, to, fromStop, toStop } of allStretches(trip)) {
    // Where the later one is the destination, the stop before it is what was added.
    const path = `stops.${(toStop > stops.length ? fromStop : toStop) - 1}`;
    if (from.city === to.city) return { path: `${path}.city`, code: 'repeated' };
    if (from.afterMin >= to.afterMin) return { path: `${path}.afterMin`, code: 'out_of_order' };
    if (compareAmounts(fareBetween(trip, from, to), '1') < 0) return { path: `${path}.fareMRU`, code: 'out_of_order' };
  }
  for (const [index, { origin, dest }] of fares.entries()) {
    const path = `fares.${index}`;
    if (!findStretch(trip, origin, dest)) return { path, code: 'out_of_order' };
    if (fares.findIndex((fare) => fare.origin === origin && fare.dest === dest) < index)
      return { path, code: 'repeated' };
  }
  return null;
}
