import type { FacetOption, FilterName, VehicleFilters, VehicleResults } from '@intercity/core/contract/vehicle-search';
import { FUELS, TRANSMISSIONS, VEHICLE_TYPES } from '@intercity/core/contract/vehicles';
import type { Listing } from './catalogue.service';
import { activeFilters, matching, pricePerDay, without } from './filters';

const SEAT_STEPS = [4, 5, 7, 9, 15, 25];
const AGE_STEPS = [1, 3, 5, 10];
const RATING_STEPS = [3, 4, 4.5];
const MIN_PRICE_STEPS = [1500, 2000, 3000, 4000, 6000];
const MAX_PRICE_STEPS = [...MIN_PRICE_STEPS, 10_000];

type NamedFilter = 'make' | 'model' | 'agency';
type Choice = Omit<FacetOption, 'count'>;
type Choices = Record<NamedFilter, { key: string; makeKey: string; choice: Choice }[]>;

const KEY_OF: Record<NamedFilter, (listing: Listing) => string> = {
  make: ({ makeKey }) => makeKey,
  model: ({ modelKey }) => modelKey,
  agency: ({ card }) => card.agencyId,
};

const choicesByCatalogue = new WeakMap<Listing[], Choices>();

/** The makes, models and agencies of a town, in alphabetical order, so that options stay put as counts change. */
function choicesOf(all: Listing[]): Choices {
  const known = choicesByCatalogue.get(all);
  if (known) return known;
  const distinct = (name: NamedFilter, describe: (listing: Listing) => Choice): Choices[NamedFilter] => {
    const identity = (listing: Listing): string =>
      `${name === 'model' ? listing.makeKey : ''} ${KEY_OF[name](listing)}`;
    return [...new Map(all.map((listing) => [identity(listing), listing])).values()]
      .map((listing) => ({ key: KEY_OF[name](listing), makeKey: listing.makeKey, choice: describe(listing) }))
      .sort((a, b) => (a.choice.label ?? a.choice.value).localeCompare(b.choice.label ?? b.choice.value, 'fr'));
  };
  const choices = {
    make: distinct('make', ({ card }) => ({ value: card.make })),
    model: distinct('model', ({ card }) => ({ value: card.model, make: card.make })),
    agency: distinct('agency', ({ card }) => ({ value: card.agencyId, label: card.agency.name })),
  };
  choicesByCatalogue.set(all, choices);
  return choices;
}

function tally(listings: Listing[], keyOf: (listing: Listing) => string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of listings.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** `found` is what `free` gives with every filter; each facet is counted with its own filter left out. */
export function countFacets(
  { all, free, found }: Record<'all' | 'free' | 'found', Listing[]>,
  filters: VehicleFilters,
  thisYear: number,
): VehicleResults['facets'] {
  const active = activeFilters(filters);
  const others = (name: FilterName): Listing[] =>
    active.includes(name) ? matching(free, without(filters, name)) : found;

  const fixed = (name: 'type' | 'transmission' | 'fuel', values: readonly string[]): FacetOption[] => {
    const counts = tally(others(name), ({ card }) => card[name]);
    return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
  };
  const named = (name: NamedFilter): FacetOption[] => {
    const counts = tally(others(name), KEY_OF[name]);
    const makes = name === 'model' && active.includes('make') ? filters.make : undefined;
    const offered = choicesOf(all)[name].filter(({ makeKey }) => makes?.includes(makeKey) ?? true);
    // Two makes may have a model of one name, which is one value of the filter.
    const once = new Map(offered.map(({ key, choice }) => [key, choice]));
    return [...once].map(([key, choice]) => ({ ...choice, count: counts.get(key) ?? 0 }));
  };
  const bounds = (
    name: Extract<FilterName, `m${'in' | 'ax'}${string}`>,
    steps: number[],
    measure: (listing: Listing) => number,
  ): FacetOption[] => {
    const measures = others(name).map(measure);
    const sign = name === 'maxPrice' ? -1 : 1;
    return [...new Set(steps.concat(filters[name] ?? []))]
      .sort((a, b) => a - b)
      .map((step) => ({
        value: String(step),
        count: measures.reduce((count, value) => count + Number(sign * value >= sign * step), 0),
      }));
  };
  const price = (listing: Listing): number => pricePerDay(listing, filters.withDriver);

  return {
    type: fixed('type', VEHICLE_TYPES),
    make: named('make'),
    model: named('model'),
    transmission: fixed('transmission', TRANSMISSIONS),
    fuel: fixed('fuel', FUELS),
    agency: named('agency'),
    // The driver changes the price, so the price filters are applied anew.
    withDriver: [true, false].map((withDriver) => ({
      value: String(withDriver),
      count: matching(free, { ...filters, withDriver }).length,
    })),
    instantBooking: [{ value: 'true', count: matching(others('instantBooking'), { instantBooking: true }).length }],
    minSeats: bounds('minSeats', SEAT_STEPS, ({ card }) => card.seats),
    minYear: bounds(
      'minYear',
      AGE_STEPS.map((age) => thisYear - age),
      ({ card }) => card.year,
    ),
    minRating: bounds('minRating', RATING_STEPS, ({ card }) => card.ratingAvg),
    minPrice: bounds('minPrice', MIN_PRICE_STEPS, price),
    maxPrice: bounds('maxPrice', MAX_PRICE_STEPS, price),
  };
}
