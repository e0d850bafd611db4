import type { TripOffer, TripSort } from '../../contract/transport/search';
import { compareAmounts } from '../money';

/** Every average starts as if from this many middling reviews, so that a handful cannot outrank hundreds. */
const PRIOR = { reviews: 10, stars: 3.5 };

/** The figure that ratings are ranked by. What has no review comes last. */
export function trustedRating({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }): number {
  if (ratingCount === 0) return 0;
  return (ratingAvg * ratingCount + PRIOR.stars * PRIOR.reviews) / (ratingCount + PRIOR.reviews);
}

export function hasRoom({ seatsLeft }: Pick<TripOffer, 'seatsLeft'>, partySize: number): boolean {
  return seatsLeft >= partySize;
}

/** Negative when the first is the better. */
export type Ranking<Item> = (first: Item, second: Item) => number;

export const byText: Ranking<string> = (first, second) => (first < second ? -1 : Number(first > second));

export const TRIP_RANKINGS: Record<TripSort, Ranking<TripOffer>> = {
  departure: (first, second) => byText(first.departAt, second.departAt),
  price: (first, second) => compareAmounts(first.fareMRU, second.fareMRU),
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

/** The items that none beats. When all are equal there is nothing to point out, and so no winner. */
export function winners<Item>(items: readonly Item[], ranking: Ranking<Item>): Item[] {
  const [best] = [...items].sort(ranking);
  const tied = items.filter((item) => best !== undefined && ranking(item, best) === 0);
  return tied.length < items.length ? tied : [];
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
