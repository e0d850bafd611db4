import { distance } from 'fastest-levenshtein';
import cities from '../data/cities.json';
import districts from '../data/nouakchott-districts.json';
import pickupZone from '../data/nouakchott-pickup-zone.json';
import type { Point } from './geo';
import { foldSpelling } from './text';

export interface Place extends Point {
  id: string;
  fr: string;
  ar: string;
}

export interface Town extends Place {
  en: string;
  wilaya: string;
}

export const TOWNS: readonly Town[] = cities.map(({ id, fr, ar, en, wilaya, lat, lng }) => ({
  id,
  fr,
  ar,
  en,
  wilaya,
  lat,
  lng,
}));
export const NOUAKCHOTT_DISTRICTS: readonly Place[] = districts;
export const NOUAKCHOTT_PICKUP_ZONE: readonly Point[] = pickupZone;

const townsById = new Map(TOWNS.map((town) => [town.id, town]));
const spellings = cities.map((city) => ({
  id: city.id,
  keys: [city.id, city.fr, city.ar, city.en, ...city.aliases].map(foldSpelling),
}));
const idsBySpelling = new Map(
  spellings.flatMap(({ id, keys }) =>
    keys.flatMap((key) => [key, key.replace(/^ال/, '')]).map((key) => [key, id] as const),
  ),
);

/** The Arabic article as people write it, which they add to a name or leave off freely. */
const ARTICLE = /^(ال|[ae](l|n|z|t|ch|sh)|l)(?=..)/;

export function townById(id: string): Town {
  const town = townsById.get(id);
  if (!town) throw new RangeError(`Unknown town: ${id}`);
  return town;
}

/** The id of the town that has this spelling, in any language, or null. */
export function readTown(typed: string): string | null {
  if (townsById.has(typed)) return typed;
  const key = foldSpelling(typed);
  return idsBySpelling.get(key) ?? idsBySpelling.get(key.replace(ARTICLE, '')) ?? null;
}

const MIN_LENGTH_FOR_TYPO = 4;

function isOneTypoApart(typed: string, key: string): boolean {
  if (distance(typed, key) <= 1) return true;
  const at = [...typed].findIndex((letter, index) => letter !== key[index]);
  return typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === key;
}

const MATCHES: readonly ((typed: string, key: string) => boolean)[] = [
  (typed, key) => key === typed,
  (typed, key) => key.startsWith(typed),
  (typed, key) => key.includes(typed),
  (typed, key) => typed.length >= MIN_LENGTH_FOR_TYPO - 1 && isOneTypoApart(typed, key),
  (typed, key) => typed.length >= MIN_LENGTH_FOR_TYPO && isOneTypoApart(typed, key.slice(0, typed.length)),
];

function matching(typed: string): string[] {
  return MATCHES.flatMap((matches) =>
    spellings.filter(({ keys }) => keys.some((key) => matches(typed, key))).map(({ id }) => id),
  );
}

/** Towns that match what was typed so far, best first. */
export function findTowns(query: string): Town[] {
  const typed = foldSpelling(query);
  const named = readTown(query);
  const ids = [...(named ? [named] : []), ...matching(typed)];
  return [...new Set(ids.length > 0 ? ids : matching(typed.replace(ARTICLE, '')))].map(townById);
}
