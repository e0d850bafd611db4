import * as z from 'zod';
import { readMake, readModel } from '../../rules/rental/vehicle-names';
import { defineCall } from '../call';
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
} from '../fields';
import { FUELS, TRANSMISSIONS, vehicle, VEHICLE_TYPES } from './vehicles';

export const VEHICLE_SORTS = ['total', 'rating', 'year', 'seats'] as const;
export type VehicleSort = (typeof VEHICLE_SORTS)[number];

/** A vehicle passes a list if it has any of its values, and must pass every filter. Makes and models become their keys. */
export const vehicleFilters = z
  .object({
    type: commaListInput(choiceInput(VEHICLE_TYPES)),
    make: commaListInput(lineInput(40).transform((typed) => readMake(typed).key)),
    model: commaListInput(lineInput(40).transform((typed) => readModel(typed).key)),
    transmission: commaListInput(choiceInput(TRANSMISSIONS)),
    fuel: commaListInput(choiceInput(FUELS)),
    agency: commaListInput(z.string().trim().pipe(idInput)),
    withDriver: flagInput,
    instantBooking: flagInput,
    minSeats: wholeNumberInput(1, 100),
    minYear: wholeNumberInput(1950, 2100),
    minRating: amountInput(0, 5).transform(Number),
    /** Per day, with the driver where one is taken. */
    minPrice: amountInput(0).transform(Number),
    maxPrice: amountInput(0).transform(Number),
  })
  .partial();
export type VehicleFilters = z.output<typeof vehicleFilters>;
const filterName = vehicleFilters.keyof();
export type FilterName = z.output<typeof filterName>;
export const FILTER_NAMES = filterName.options;

const vehicleOffer = vehicle.omit({ agency: true, description: true, retired: true, createdAt: true }).extend({
  agency: z.object({ id, name: z.string() }),
  /** Whether the total includes a driver. */
  withDriver: z.boolean(),
  /** For the whole period, before any loyalty discount. */
  totalMRU: amount,
});
export type VehicleOffer = z.output<typeof vehicleOffer>;

const facetOption = z.object({
  /** As the filter takes it. */
  value: z.string(),
  /** The free vehicles that this value alone would give, with the other filters kept. */
  count: z.int(),
  /** An agency's name. */
  label: z.string().optional(),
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
