import type { FilterName, VehicleFilters } from '@intercity/core/contract/rental/search';
import { allowsDriverChoice, takesDriver } from '@intercity/core/rules/rental/rental';
import type { Catalogue, Listing } from './catalogue.service';
import { intersection, subsetWhere, type Subset } from './subset';

export const HUNDREDTHS = 100;

/** In ouguiya, with the driver where one is taken. */
function pricePerDay({ card, dayRate, driverDayRate }: Listing, withDriver: boolean): number {
  return (dayRate + (takesDriver(card, withDriver) ? driverDayRate : 0)) / HUNDREDTHS;
}

type Tests = {
  [Name in FilterName]: (listing: Listing, wanted: Required<VehicleFilters>[Name], withDriver: boolean) => boolean;
};

const TESTS: Tests = {
  type: ({ card }, types) => types.includes(card.type),
  make: ({ makeKey }, makes) => makes.includes(makeKey),
  model: ({ modelKey }, models) => models.includes(modelKey),
  transmission: ({ card }, transmissions) => transmissions.includes(card.transmission),
  fuel: ({ card }, fuels) => fuels.includes(card.fuel),
  agency: ({ card }, agencies) => agencies.includes(card.agencyId),
  withDriver: ({ card }, withDriver) => allowsDriverChoice(card, withDriver),
  instantBooking: ({ card }, isInstant) => card.instantBooking === isInstant,
  minSeats: ({ card }, seats) => card.seats >= seats,
  minYear: ({ card }, year) => card.year >= year,
  minRating: ({ card }, rating) => card.ratingAvg >= rating,
  minPrice: (listing, price, withDriver) => pricePerDay(listing, withDriver) >= price,
  maxPrice: (listing, price, withDriver) => pricePerDay(listing, withDriver) <= price,
};
const NAMES = Object.keys(TESTS) as FilterName[];

/** An empty list is no filter. */
export function activeFilters(filters: VehicleFilters): FilterName[] {
  return NAMES.filter((name) => {
    const wanted = filters[name];
    return Array.isArray(wanted) ? wanted.length > 0 : wanted !== undefined;
  });
}

/** The vehicles that one filter lets through. A price depends on the wish for a driver. */
export function passing<Name extends FilterName>(
  { listings, subsets }: Catalogue,
  name: Name,
  wanted: Required<VehicleFilters>[Name],
  withDriver = false,
): Subset {
  const key = `${name} ${String(wanted)} ${withDriver && name.endsWith('Price')}`;
  const known = subsets.get(key);
  if (known) return known;
  const test = TESTS[name];
  const subset = subsetWhere(listings, (listing) => test(listing, wanted, withDriver));
  subsets.set(key, subset);
  return subset;
}

export function matching(catalogue: Catalogue, among: Subset, filters: VehicleFilters): Subset {
  const wanted = filters as Required<VehicleFilters>;
  return activeFilters(filters)
    .map((name) => passing(catalogue, name, wanted[name], filters.withDriver))
    .reduce(intersection, among);
}

export function without(filters: VehicleFilters, name: FilterName): VehicleFilters {
  return { ...filters, [name]: undefined };
}
