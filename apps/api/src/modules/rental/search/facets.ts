import type { FacetOption, FilterName, VehicleFilters, VehicleResults } from '@intercity/core/contract/rental/search';
import { FUELS, TRANSMISSIONS, VEHICLE_TYPES } from '@intercity/core/contract/rental/vehicles';
import type { Availability } from './availability.service';
import type { Listing } from './catalogue.service';
import { activeFilters, matching, passing, without } from './filters';
import { sizeOf } from './subset';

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

/** Each facet is counted with its own filter left out. */
export function countFacets(
  { catalogue, free }: Availability,
  filters: VehicleFilters,
  thisYear: number,
): VehicleResults['facets'] {
  const active = activeFilters(filters);
  const found = matching(catalogue, free, filters);

  function counter<Name extends FilterName>(name: Name): (wanted: Required<VehicleFilters>[Name]) => number {
    const others = active.includes(name) ? matching(catalogue, free, without(filters, name)) : found;
    return (wanted) => sizeOf(others, passing(catalogue, name, wanted, filters.withDriver));
  }
  function fixed(name: 'type' | 'transmission' | 'fuel', values: readonly string[]): FacetOption[] {
    const count = counter(name);
    return values.map((value) => ({ value, count: count([value] as Required<VehicleFilters>[typeof name]) }));
  }
  function named(name: NamedFilter): FacetOption[] {
    const count = counter(name);
    const makes = name === 'model' && active.includes('make') ? filters.make : undefined;
    const offered = choicesOf(catalogue.listings)[name].filter(({ makeKey }) => makes?.includes(makeKey) ?? true);
    // Two makes may have a model of one name, which is one value of the filter.
    const once = new Map(offered.map(({ key, choice }) => [key, choice]));
    return [...once].map(([key, choice]) => ({ count: count([key]), ...choice }));
  }
  function bounds(name: Extract<FilterName, `m${'in' | 'ax'}${string}`>, steps: number[]): FacetOption[] {
    const count = counter(name);
    return [...new Set(steps.concat(filters[name] ?? []))]
      .sort((a, b) => a - b)
      .map((step) => ({ value: String(step), count: count(step) }));
  }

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
      count: sizeOf(matching(catalogue, free, { ...filters, withDriver })),
    })),
    instantBooking: [{ value: 'true', count: counter('instantBooking')(true) }],
    minSeats: bounds('minSeats', SEAT_STEPS),
    minYear: bounds(
      'minYear',
      AGE_STEPS.map((age) => thisYear - age),
    ),
    minRating: bounds('minRating', RATING_STEPS),
    minPrice: bounds('minPrice', MIN_PRICE_STEPS),
    maxPrice: bounds('maxPrice', MAX_PRICE_STEPS),
  };
}
