import type { FacetOption, VehicleFilters, VehicleResults } from '@intercity/core/contract/rental/search';
import { FUEL_POLICIES, INSURANCES } from '@intercity/core/contract/rental/terms';
import { FUELS, TRANSMISSIONS, VEHICLE_TYPES } from '@intercity/core/contract/rental/vehicles';
import { lengthBand } from '@intercity/core/rules/rental/price';
import { asFilterValue } from '@intercity/core/rules/vehicle-names';
import type { Availability } from './availability.service';
import type { Listing } from './catalogue.service';
import { passing, sievesOf, sift, type ListedFilter, type Sieves, type Wanted } from './filters';
import { sizeOf, type Subset } from './subset';

const SEAT_STEPS = [4, 5, 7, 9, 15, 25];
const AGE_STEPS = [10, 5, 3, 1];
const KM_STEPS = [100, 200, 300];
const RENTER_AGE_STEPS = [18, 21, 23, 25];
const DEPOSIT_STEPS = [0, 10_000, 20_000];
const RATING_STEPS = [3, 4, 4.5];
const MIN_PRICE_STEPS = [1500, 2000, 3000, 4000, 6000];
const MAX_PRICE_STEPS = [...MIN_PRICE_STEPS, 10_000];

type Bound = Extract<ListedFilter, `m${'in' | 'ax'}${string}` | 'renterAge'>;

interface Choice<Value> extends Omit<FacetOption, 'count'> {
  wanted: Value;
  /** A model's makes, by their keys. Two makes may have a model of one name, which is one value of the filter. */
  makes?: Map<string, string>;
}
type Option = Choice<unknown> & { subset: Subset };

const each = <Value>(values: readonly Value[]): Choice<Value>[] =>
  values.map((wanted) => ({ value: String(wanted), wanted }));
const oneOf = <Value extends string>(values: readonly Value[]): Choice<Value[]>[] =>
  values.map((value) => ({ value, wanted: [value] }));

function named(name: string, key: string): Choice<string[]> {
  const value = asFilterValue(name);
  return { value, label: value === name ? undefined : name, wanted: [key] };
}

/** In alphabetical order, so that options stay put as counts change. */
function distinct(choices: Choice<string[]>[]): Choice<string[]>[] {
  return [...new Map(choices.map((choice) => [choice.wanted[0], choice])).values()].sort((first, second) =>
    (first.label ?? first.value).localeCompare(second.label ?? second.value, 'fr'),
  );
}

function modelsOf(listings: Listing[]): Choice<string[]>[] {
  return distinct(listings.map(({ card, modelKey }) => named(card.model, modelKey))).map((model) => {
    const ofModel = listings.filter(({ modelKey }) => model.wanted.includes(modelKey));
    const makes = new Map(ofModel.map(({ makeKey, card }) => [makeKey, asFilterValue(card.make)]));
    return { ...model, makes, make: [...makes.values()][0] };
  });
}

/** What each option lets through holds for as long as the town's vehicles do. */
const knownOptions = new WeakMap<Listing[], Map<string, Option[]>>();

/** Each facet is counted with its own filter left out. */
export function countFacets(
  town: Availability,
  filters: VehicleFilters,
  sieves: Sieves,
  thisYear: number,
): VehicleResults['facets'] {
  const { listings } = town.catalogue;
  const known = knownOptions.get(listings) ?? new Map<string, Option[]>();
  knownOptions.set(listings, known);
  const pricing = { days: lengthBand(town.days), withDriver: filters.withDriver ?? false };
  const found = sift(town.free, sieves);
  const without = (name: keyof VehicleFilters): Subset =>
    filters[name] === undefined ? found : sift(town.free, sieves, name);

  function optionsOf<Name extends ListedFilter>(
    name: Name,
    choices: () => Choice<Wanted[Name]>[],
    key: string = name,
  ): Option[] {
    let options = known.get(key);
    if (!options) {
      options = choices().map((choice) => ({ ...choice, subset: passing(listings, name, choice.wanted, pricing) }));
      known.set(key, options);
    }
    return options;
  }
  function counted(options: Option[], among: Subset): FacetOption[] {
    return options.map(({ value, label, labelAr, make, subset }) => {
      const count = sizeOf(among, subset);
      return (label ?? make) === undefined ? { value, count } : { value, count, label, labelAr, make };
    });
  }
  const facet = <Name extends ListedFilter>(name: Name, choices: () => Choice<Wanted[Name]>[], key?: string) =>
    counted(optionsOf(name, choices, key), without(name));

  /** A bound that was typed stands among the usual ones. */
  function bounds(name: Bound, steps: number[], key?: string): FacetOption[] {
    const usual = facet(name, () => each(steps), key);
    const typed = filters[name];
    if (typed === undefined || steps.includes(typed)) return usual;
    return [...usual, { value: String(typed), count: sizeOf(found) }].sort((a, b) => Number(a.value) - Number(b.value));
  }
  function models(): FacetOption[] {
    const all = optionsOf('model', () => modelsOf(listings));
    const { make: chosen = [] } = filters;
    const ofMakes = (model: Option): Option[] => {
      const makeKey = chosen.find((key) => model.makes?.has(key));
      return makeKey === undefined ? [] : [{ ...model, make: model.makes?.get(makeKey) }];
    };
    return counted(chosen.length > 0 ? all.flatMap(ofMakes) : all, without('model'));
  }
  /** The driver changes the price, so the price filters are applied anew. */
  function drivers(): FacetOption[] {
    if ((filters.minPrice ?? filters.maxPrice) === undefined) return facet('withDriver', () => each([true, false]));
    return [true, false].map((withDriver) => ({
      value: String(withDriver),
      count: sizeOf(sift(town.free, sievesOf(town, { ...filters, withDriver }))),
    }));
  }

  const prices = `${pricing.days} ${pricing.withDriver}`;
  const years = AGE_STEPS.map((age) => thisYear - age);
  return {
    type: facet('type', () => oneOf(VEHICLE_TYPES)),
    make: facet('make', () => distinct(listings.map(({ card, makeKey }) => named(card.make, makeKey)))),
    model: models(),
    transmission: facet('transmission', () => oneOf(TRANSMISSIONS)),
    fuel: facet('fuel', () => oneOf(FUELS)),
    agency: facet('agency', () =>
      distinct(
        listings.map(({ card: { agency } }) => ({
          value: agency.id,
          label: agency.name,
          labelAr: agency.nameAr ?? undefined,
          wanted: [agency.id],
        })),
      ),
    ),
    withDriver: drivers(),
    instantBooking: [{ value: 'true', count: sizeOf(without('instantBooking'), town.instant) }],
    outOfTown: facet('outOfTown', () => each([true])),
    offRoad: facet('offRoad', () => each([true])),
    unlimitedKm: facet('unlimitedKm', () => each([true])),
    insurance: facet('insurance', () => oneOf(INSURANCES)),
    fuelPolicy: facet('fuelPolicy', () => oneOf(FUEL_POLICIES)),
    minKmPerDay: bounds('minKmPerDay', KM_STEPS),
    renterAge: bounds('renterAge', RENTER_AGE_STEPS),
    maxDeposit: bounds('maxDeposit', DEPOSIT_STEPS),
    minSeats: bounds('minSeats', SEAT_STEPS),
    minYear: bounds('minYear', years, `minYear ${thisYear}`),
    minRating: bounds('minRating', RATING_STEPS),
    minPrice: bounds('minPrice', MIN_PRICE_STEPS, `minPrice ${prices}`),
    maxPrice: bounds('maxPrice', MAX_PRICE_STEPS, `maxPrice ${prices}`),
  };
}
