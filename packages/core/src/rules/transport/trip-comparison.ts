import type { ComparedTrip } from '../../contract/transport/search';
import { compareAmounts } from '../money';
import { byText, winners, type Ranking } from '../ranking';
import { faresOf } from './fares';
import { expectedTimes, includesLuggage } from './offers';
import { hasRoom, TRIP_RANKINGS } from './trip-ranking';

const more =
  (measure: (trip: ComparedTrip) => number): Ranking<ComparedTrip> =>
  (first, second) =>
    measure(second) - measure(first);

const byPickup: Ranking<ComparedTrip> = ({ pickupFeeMRU: first }, { pickupFeeMRU: second }) =>
  first === null || second === null ? Number(first === null) - Number(second === null) : compareAmounts(first, second);

const RANKINGS = {
  total: TRIP_RANKINGS.price,
  departure: TRIP_RANKINGS.departure,
  arrival: (first, second) => byText(expectedTimes(first)[1], expectedTimes(second)[1]),
  duration: TRIP_RANKINGS.duration,
  stops: more(({ stopCount }) => -stopCount),
  rating: TRIP_RANKINGS.rating,
  punctuality: more(({ record }) => record.onTimePercent ?? 0),
  cancellations: more(({ record }) => -(record.cancelledPercent ?? 0)),
  amenities: more(({ amenities }) => amenities.filter((amenity) => amenity !== 'luggage').length),
  // Luggage of no stated weight beats only none.
  luggage: more((trip) => trip.luggageKg ?? Number(includesLuggage(trip))),
  childFare: (first, second) => compareAmounts(faresOf(first).childFareMRU, faresOf(second).childFareMRU),
  pickup: byPickup,
  seatsLeft: more(({ seatsLeft }) => seatsLeft),
} satisfies Record<string, Ranking<ComparedTrip>>;
export type Criterion = keyof typeof RANKINGS;

/** A withheld figure neither wins nor loses. */
function isKnown({ record }: ComparedTrip, criterion: Criterion): boolean {
  if (criterion === 'punctuality') return record.onTimePercent !== null;
  return criterion !== 'cancellations' || record.cancelledPercent !== null;
}

/** The ids of the trips that are best on one criterion, among those that the party can take. */
export function bestOn(criterion: Criterion, trips: readonly ComparedTrip[], partySize: number): string[] {
  const contenders = trips.filter(
    (trip) => isKnown(trip, criterion) && (criterion === 'seatsLeft' || hasRoom(trip, partySize)),
  );
  return winners(contenders, RANKINGS[criterion]).map(({ id }) => id);
}
