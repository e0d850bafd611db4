/** Negative when the first is the better. */
export type Ranking<Item> = (first: Item, second: Item) => number;

export const byText: Ranking<string> = (first, second) => (first < second ? -1 : Number(first > second));

/** The items that none beats. When all are equal there is nothing to point out, and so no winner. */
export function winners<Item>(items: readonly Item[], ranking: Ranking<Item>): Item[] {
  const [best] = [...items].sort(ranking);
  const tied = items.filter((item) => best !== undefined && ranking(item, best) === 0);
  return tied.length < items.length ? tied : [];
}

/** Every average starts as if from this many middling reviews, so that a handful cannot outrank hundreds. */
const PRIOR = { reviews: 10, stars: 3.5 };

/** The figure that ratings are ranked by. What has no review comes last. */
export function trustedRating({ ratingAvg, ratingCount }: { ratingAvg: number; ratingCount: number }): number {
  if (ratingCount === 0) return 0;
  return (ratingAvg * ratingCount + PRIOR.stars * PRIOR.reviews) / (ratingCount + PRIOR.reviews);
}
