import type { TripOffer, TripSort } from '../../contract/transport/search';
import { compareAmounts } from '../money';
import { byText, trustedRating, winners, type Ranking } from '../ranking';
import { expectedTimes } from './offers';

export function hasRoom({ seatsLeft }: Pick<TripOffer, 'seatsLeft'>, partySize: number): boolean {
  return seatsLeft >= partySize;
}

export const TRIP_RANKINGS: Record<TripSort, Ranking<TripOffer>> = {
  departure: (first, second) => byText(expectedTimes(first)[0], expectedTimes(second)[0]),
  price: (first, second) => compareAmounts(first.totalMRU, second.totalMRU),
  duration: (first, second) => first.durationMin - second.durationMin,
  rating: (first, second) => trustedRating(second.carrier) - trustedRating(first.carrier),
};

/** Trips without room for the party come last. Ties go by departure, then by id, so the order never shifts. */
export function sortTrips<Offer extends TripOffer>(
  trips: readonly Offer[],
  sort: TripSort,
  partySize: number,
): Offer[] {
  return [...trips].sort(
    (first, second) =>
      Number(hasRoom(second, partySize)) - Number(hasRoom(first, partySize)) ||
      TRIP_RANKINGS[sort](first, second) ||
      TRIP_RANKINGS.departure(first, second) ||
      byText(first.id, second.id),
  );
}

const BADGE_RANKINGS = {
  cheapest: TRIP_RANKINGS.price,
  fastest: TRIP_RANKINGS.duration,
  bestRated: TRIP_RANKINGS.rating,
};
export type TripBadge = keyof typeof BADGE_RANKINGS;

/** By trip id. Only trips that the party can take compete. */
export function tripBadges(trips: readonly TripOffer[], partySize: number): Map<string, TripBadge[]> {
  const bookable = trips.filter((trip) => hasRoom(trip, partySize));
  const badges = new Map<string, TripBadge[]>();
  for (const badge of Object.keys(BADGE_RANKINGS) as TripBadge[])
    for (const { id } of winners(bookable, BADGE_RANKINGS[badge])) badges.set(id, [...(badges.get(id) ?? []), badge]);
  return badges;
}
