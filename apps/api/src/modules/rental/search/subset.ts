/** Some of a list's items, as one bit for each place, so that a count over a whole town takes a few machine words. */
export type Subset = Int32Array;

const WORD_BITS = 32;
const wordOf = (place: number): number => Math.floor(place / WORD_BITS);
const bitOf = (place: number): number => 1 << (place % WORD_BITS);

export function subsetWhere<Item>(items: Item[], test: (item: Item, place: number) => boolean): Subset {
  const subset = new Int32Array(Math.ceil(items.length / WORD_BITS));
  items.forEach((item, place) => {
    if (test(item, place)) subset[wordOf(place)] = (subset[wordOf(place)] ?? 0) | bitOf(place);
  });
  return subset;
}

export function itemsIn<Item>(subset: Subset, items: Item[]): Item[] {
  return items.filter((_, place) => (subset[wordOf(place)] ?? 0) & bitOf(place));
}

export function intersection(first: Subset, second: Subset): Subset {
  return first.map((word, index) => word & (second[index] ?? 0));
}

/** How many of its items there are, or how many of them are also in another. */
export function sizeOf(subset: Subset, within = subset): number {
  let size = 0;
  for (let index = 0; index < subset.length; index++)
    // Each turn clears the lowest bit.
    for (let word = (subset[index] ?? 0) & (within[index] ?? 0); word !== 0; word &= word - 1) size++;
  return size;
}
