import * as z from 'zod';
import { readMake, readModel, type VehicleName } from '../../rules/vehicle-names';
import { defineCall } from '../common/call';
import {
  amount,
  amountInput,
  byId,
  choiceInput,
  commaListInput,
  flagInput,
  id,
  idInput,
  instant,
  instantInput,
  lineInput,
  pageOf,
  pageQuery,
  townInput,
  wholeNumberInput,
} from '../common/fields';
import { organizationBadge } from '../identity';
import { FUEL_POLICIES, INSURANCES } from './terms';
import { FUELS, TRANSMISSIONS, vehicle, VEHICLE_TYPES } from './vehicles';

export const VEHICLE_SORTS = ['total', 'rating', 'year', 'seats'] as const;
export type VehicleSort = (typeof VEHICLE_SORTS)[number];

/** The comma of "Patrol 4,2 D" is part of the name, and that of "208,308" is not, so a list is read both ways. */
const namesInput = (read: (typed: string) => VehicleName): z.ZodType<string[], string> =>
  z
    .string()
    .transform((text) => [...new Set(`${text},${text.replace(/(\d),(?=\d)/g, '$1.')}`.split(','))].join())
    .pipe(commaListInput(lineInput(1000).transform((typed) => read(typed).key)));

/** A vehicle passes a list if it has any of its values, and must pass every filter. Makes and models become their keys. */
export const vehicleFilters = z
  .object({
    type: commaListInput(choiceInput(VEHICLE_TYPES)),
    make: namesInput(readMake),
    model: namesInput(readModel),
    transmission: commaListInput(choiceInput(TRANSMISSIONS)),
    fuel: commaListInput(choiceInput(FUELS)),
    agency: commaListInput(z.string().trim().pipe(idInput)),
    withDriver: flagInput,
    instantBooking: flagInput,
    /** A vehicle that does not state a term passes none of that term's filters. */
    outOfTown: flagInput,
    offRoad: flagInput,
    unlimitedKm: flagInput,
    insurance: commaListInput(choiceInput(INSURANCES)),
    fuelPolicy: commaListInput(choiceInput(FUEL_POLICIES)),
    minKmPerDay: wholeNumberInput(1, 5000),
    /** Keeps the vehicles that someone of this age may rent. */
    renterAge: wholeNumberInput(16, 99),
    minSeats: wholeNumberInput(1, 100),
    minYear: wholeNumberInput(1950, 2100),
    minRating: amountInput(0, 5).transform(Number),
    /** Per day, after the length discount, and with the driver where one is taken. */
    minPrice: amountInput(0).transform(Number),
    maxPrice: amountInput(0).transform(Number),
    maxDeposit: amountInput(0).transform(Number),
  })
  .partial();
export type VehicleFilters = z.output<typeof vehicleFilters>;
const filterName = vehicleFilters.keyof();
export type FilterName = z.output<typeof filterName>;
export const FILTER_NAMES = filterName.options;

const vehicleOffer = vehicle.omit({ agency: true, description: true, retired: true, createdAt: true }).extend({
  agency: organizationBadge,
  /** Whether the total includes a driver. */
  withDriver: z.boolean(),
  /** For the whole period, after the length discount and before any points. */
  totalMRU: amount,
});
export type VehicleOffer = z.output<typeof vehicleOffer>;

const facetOption = z.object({
  /** As the filter takes it. */
  value: z.string(),
  /** The free vehicles that this value alone would give, with the other filters kept. */
  count: z.int(),
  /** An agency's name, or a name whose comma the value cannot hold. */
  label: z.string().optional(),
  labelAr: z.string().optional(),
  /** A model's make. */
  make: z.string().optional(),
});
export type FacetOption = z.output<typeof facetOption>;

const relaxation = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('filter'), filter: filterName, count: z.int() }),
  z.object({ kind: z.literal('dates'), shiftDays: z.int(), start: instant, end: instant, count: z.int() }),
]);
export type Relaxation = z.output<typeof relaxation>;

const vehicleResults = pageOf(vehicleOffer).extend({
  total: z.int(),
  days: z.int(),
  facets: z.record(filterName, z.array(facetOption)),
  /** When nothing is found: the one filter to drop, or shift of dates, that brings the most back. */
  relaxation: relaxation.nullable(),
  /** When that brings nothing back either: the nearest towns with free vehicles, which pass the filters if any do. */
  nearbyTowns: z.array(z.object({ city: z.string(), km: z.int(), count: z.int(), passFilters: z.boolean() })),
});
export type VehicleResults = z.output<typeof vehicleResults>;

export const searchVehicles = defineCall({
  summary: 'The vehicles of a town that are free for a whole period, with a count for each value of each filter',
  method: 'GET',
  path: '/vehicles',
  access: 'public',
  query: vehicleFilters.extend({
    city: townInput,
    start: instantInput,
    end: instantInput,
    sort: choiceInput([...VEHICLE_SORTS, 'price'])
      .transform((sort) => (sort === 'price' ? 'total' : sort))
      .default('total'),
    /** A vehicle to leave out, such as one whose agency has just declined. */
    except: idInput.optional(),
    cursor: pageQuery.cursor,
    limit: wholeNumberInput(1, 100).default(20),
  }),
  response: vehicleResults,
});

const vehicleDetail = vehicle.extend({
  /** The periods that are taken and have not ended, earliest first. */
  unavailable: z.array(z.object({ start: instant, end: instant })),
});
export type VehicleDetail = z.output<typeof vehicleDetail>;

export const getVehicle = defineCall({
  summary: 'A vehicle, with its agency and the periods when it is not free',
  method: 'GET',
  path: '/vehicles/:id',
  access: 'public',
  params: byId,
  response: vehicleDetail,
});

export const listVehicleReviews = defineCall({
  summary: 'A vehicle’s reviews that have a comment, newest first',
  method: 'GET',
  path: '/vehicles/:id/reviews',
  access: 'public',
  params: byId,
  query: z.object(pageQuery),
  response: pageOf(z.object({ id, stars: z.int(), text: z.string(), createdAt: instant })),
});
