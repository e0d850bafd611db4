import type { FilterName, VehicleFilters } from '@intercity/core/contract/vehicle-search';
import { allowsDriverChoice, takesDriver } from '@intercity/core/rules/rental';
import type { Listing } from './catalogue.service';

export const HUNDREDTHS = 100;

/** In ouguiya, with the driver where one is taken. */
export function pricePerDay({ card, dayRate, driverDayRate }: Listing, withDriver: boolean | undefined): number {
  return (dayRate + (takesDriver(card, withDriver) ? driverDayRate : 0)) / HUNDREDTHS;
}

type Tests = {
  [Name in FilterName]: (listing: Listing, wanted: Required<VehicleFilters>[Name], all: VehicleFilters) => boolean;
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
  minPrice: (listing, price, { withDriver }) => pricePerDay(listing, withDriver) >= price,
  maxPrice: (listing, price, { withDriver }) => pricePerDay(listing, withDriver) <= price,
};
const NAMES = Object.keys(TESTS) as FilterName[];

/** An empty list is no filter. */
export function activeFilters(filters: VehicleFilters): FilterName[] {
  return NAMES.filter((name) => {
    const wanted = filters[name];
    return Array.isArray(wanted) ? wanted.length > 0 : wanted !== undefined;
  });
}

function testOf<Name extends FilterName>(
  name: Name,
  wanted: Required<VehicleFilters>[Name],
  all: VehicleFilters,
): (listing: Listing) => boolean {
  const test = TESTS[name];
  return (listing) => test(listing, wanted, all);
}

export function matching(listings: Listing[], filters: VehicleFilters): Listing[] {
  const wanted = filters as Required<VehicleFilters>;
  return activeFilters(filters).reduce((kept, name) => kept.filter(testOf(name, wanted[name], filters)), listings);
}

export function without(filters: VehicleFilters, name: FilterName): VehicleFilters {
  return { ...filters, [name]: undefined };
}
