/** Some of a list's items, as one bit for each place, so that a count over a whole town takes a few machine words. */
export type Subset = number[];

// Thirty bits make a small integer, which an array holds without boxing it.
const WORD_BITS = 30;
const wordOf = (place: number): number => Math.floor(place / WORD_BITS);
const bitOf = (place: number): number => 1 << (place % WORD_BITS);

export function emptySubset(length: number): Subset {
  return new Array<number>(Math.ceil(length / WORD_BITS)).fill(0);
}

export function addTo(subset: Subset, place: number): void {
  subset[wordOf(place)] = (subset[wordOf(place)] ?? 0) | bitOf(place);
}

export function isIn(subset: Subset, place: number): boolean {
  return ((subset[wordOf(place)] ?? 0) & bitOf(place)) !== 0;
}

export function subsetWhere<Item>(items: readonly Item[], test: (item: Item) => boolean): Subset {
  const subset = emptySubset(items.length);
  items.forEach((item, place) => test(item) && addTo(subset, place));
  return subset;
}

export function intersection(first: Subset, second: Subset): Subset {
  return first.map((word, index) => word & (second[index] ?? 0));
}

export function difference(first: Subset, second: Subset): Subset {
  return first.map((word, index) => word & ~(second[index] ?? 0));
}

/** Adds the bits up in pairs, then in fours, then in bytes. */
function bitsIn(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many of its items there are, or how many of them are also in another. */
export function sizeOf(subset: Subset, within = subset): number {
  let size = 0;
  for (let index = 0; index < subset.length; index++) size += bitsIn((subset[index] ?? 0) & (within[index] ?? 0));
  return size;
}
