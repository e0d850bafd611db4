import { FILTER_NAMES, type FilterName, type VehicleFilters } from '@intercity/core/contract/rental/search';
import { UNLIMITED_KM } from '@intercity/core/rules/rental/terms';
import { lengthBand, pricePerDay } from '@intercity/core/rules/rental/price';
import { allowsDriverChoice, takesDriver } from '@intercity/core/rules/rental/rental';
import type { Availability } from './availability.service';
import type { Listing } from './catalogue.service';
import { difference, intersection, subsetWhere, type Subset } from './subset';

/** What a price depends on. */
export interface Pricing {
  days: number;
  withDriver?: boolean;
}

export type Wanted = Required<VehicleFilters>;
/** All but instant booking, which also depends on where the vehicle is. */
export type ListedFilter = Exclude<FilterName, 'instantBooking'>;

function priceOf({ card, rates }: Listing, { days, withDriver }: Pricing): number {
  return pricePerDay(rates, days, takesDriver(card, withDriver));
}

const TESTS: { [Name in ListedFilter]: (listing: Listing, wanted: Wanted[Name], pricing: Pricing) => boolean } = {
  type: ({ card }, types) => types.includes(card.type),
  make: ({ makeKey }, makes) => makes.includes(makeKey),
  model: ({ modelKey }, models) => models.includes(modelKey),
  transmission: ({ card }, transmissions) => transmissions.includes(card.transmission),
  fuel: ({ card }, fuels) => fuels.includes(card.fuel),
  agency: ({ card }, agencies) => agencies.includes(card.agencyId),
  withDriver: ({ card }, withDriver) => allowsDriverChoice(card, withDriver),
  outOfTown: ({ card }, isAllowed) => card.terms.outOfTown === isAllowed,
  offRoad: ({ card }, isAllowed) => card.terms.offRoad === isAllowed,
  unlimitedKm: ({ card: { terms } }, isUnlimited) =>
    terms.kmPerDay !== undefined && (terms.kmPerDay === UNLIMITED_KM) === isUnlimited,
  insurance: ({ card }, insurances) => insurances.some((insurance) => insurance === card.terms.insurance),
  fuelPolicy: ({ card }, policies) => policies.some((policy) => policy === card.terms.fuelPolicy),
  minKmPerDay: ({ card: { terms } }, km) => terms.kmPerDay === UNLIMITED_KM || (terms.kmPerDay ?? 0) >= km,
  renterAge: ({ card: { terms } }, age) => terms.minAge !== undefined && terms.minAge <= age,
  maxDeposit: ({ card }, deposit) => Number(card.depositMRU) <= deposit,
  minSeats: ({ card }, seats) => card.seats >= seats,
  minYear: ({ card }, year) => card.year >= year,
  minRating: ({ card }, rating) => card.ratingAvg >= rating,
  minPrice: (listing, price, pricing) => priceOf(listing, pricing) >= price,
  maxPrice: (listing, price, pricing) => priceOf(listing, pricing) <= price,
};

const MOST_REMEMBERED = 1000;
const remembered = new WeakMap<Listing[], Map<string, Subset>>();

/** What a filter's value lets through holds for as long as the town's vehicles do. */
export function passing<Name extends ListedFilter>(
  listings: Listing[],
  name: Name,
  wanted: Wanted[Name],
  pricing: Pricing,
): Subset {
  const known = remembered.get(listings) ?? new Map<string, Subset>();
  const prices = name.endsWith('Price') ? `${lengthBand(pricing.days)} ${pricing.withDriver ?? false}` : '';
  const key = `${name} ${prices} ${String(wanted)}`;
  const subset = known.get(key) ?? subsetWhere(listings, (listing) => TESTS[name](listing, wanted, pricing));
  if (known.size === MOST_REMEMBERED) known.clear();
  remembered.set(listings, known.set(key, subset));
  return subset;
}

/** The filters in use, each with the vehicles that it lets through. */
export type Sieves = { name: FilterName; subset: Subset }[];

/** An empty list is no filter. */
export function sievesOf({ catalogue, days, instant }: Availability, filters: VehicleFilters): Sieves {
  const wanted = filters as Wanted;
  const pricing = { days, withDriver: filters.withDriver };
  const isUsed = (value: unknown): boolean => (Array.isArray(value) ? value.length > 0 : value !== undefined);
  return FILTER_NAMES.filter((name) => isUsed(filters[name])).map((name) => {
    if (name !== 'instantBooking') return { name, subset: passing(catalogue.listings, name, wanted[name], pricing) };
    return { name, subset: wanted.instantBooking ? instant : difference(catalogue.all, instant) };
  });
}

/** Those that pass all the filters, or all but one. */
export function sift(among: Subset, sieves: Sieves, leftOut?: FilterName): Subset {
  return sieves.reduce((kept, { name, subset }) => (name === leftOut ? kept : intersection(kept, subset)), among);
}
