import * as z from 'zod';
import { foldSpelling, latinDigits } from '../../rules/text';
import { defineCall } from '../common/call';
import {
  amount,
  amountInput,
  byId,
  choiceInput,
  dayInput,
  done,
  flagInput,
  id,
  idInput,
  instant,
  instantInput,
  lineInput,
  optionalLineInput,
  pageOf,
  pageQuery,
  paragraphInput,
  townInput,
  wholeNumberInput,
} from '../common/fields';
import { organization } from '../identity';
import { termChanges, terms } from './terms';

export const VEHICLE_TYPES = ['car', '4x4', 'van', 'bus'] as const;
export const TRANSMISSIONS = ['manual', 'automatic'] as const;
export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export const DRIVER_OPTIONS = ['self', 'driver', 'both'] as const;
export const MAX_VEHICLE_PHOTOS = 12;

export const vehicle = z.object({
  id,
  agencyId: id,
  agency: organization,
  city: z.string(),
  type: z.enum(VEHICLE_TYPES),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  transmission: z.enum(TRANSMISSIONS),
  fuel: z.enum(FUELS),
  seats: z.int(),
  /** Ids for `GET /photos/:id`, the cover first. */
  photos: z.array(id),
  description: z.string(),
  dayRateMRU: amount,
  driverDayRateMRU: amount,
  driverOption: z.enum(DRIVER_OPTIONS),
  depositMRU: amount,
  /** Taken off all the vehicle's days once a rental lasts 7, or 30. */
  weekPercent: z.int(),
  monthPercent: z.int(),
  terms,
  instantBooking: z.boolean(),
  /** Takes no new request. */
  retired: z.boolean(),
  /** 0 while there is no review. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
  createdAt: instant,
});
export type Vehicle = z.output<typeof vehicle>;

/** Only the agency and those who rent the vehicle see its plate. */
export const fleetVehicle = vehicle.extend({ plate: z.string().nullable() });
export type FleetVehicle = z.output<typeof fleetVehicle>;

const MAX_LENGTH_PERCENT = 90;
const nameInput = lineInput(40).refine((name) => name === '' || foldSpelling(name) !== '', 'invalid');

// Without defaults, which in an edit would overwrite what it leaves out.
const givenFields = z.object({
  city: townInput,
  type: choiceInput(VEHICLE_TYPES),
  make: nameInput,
  model: nameInput,
  year: wholeNumberInput(1950, 2100),
  transmission: choiceInput(TRANSMISSIONS),
  fuel: choiceInput(FUELS),
  seats: wholeNumberInput(1, 100),
  photos: z
    .array(idInput)
    .max(MAX_VEHICLE_PHOTOS)
    .transform((ids) => [...new Set(ids)]),
  description: paragraphInput(2000),
  dayRateMRU: amountInput(1),
  driverDayRateMRU: amountInput(0),
  driverOption: choiceInput(DRIVER_OPTIONS),
  depositMRU: amountInput(0),
  instantBooking: flagInput,
  plate: optionalLineInput(20)
    .transform((typed) => latinDigits(typed).toUpperCase() || null)
    .nullable(),
  weekPercent: wholeNumberInput(0, MAX_LENGTH_PERCENT),
  monthPercent: wholeNumberInput(0, MAX_LENGTH_PERCENT),
  terms: termChanges,
});

export const vehicleFields = givenFields.extend({
  photos: givenFields.shape.photos.default([]),
  description: givenFields.shape.description.default(''),
  driverDayRateMRU: givenFields.shape.driverDayRateMRU.default('0'),
  depositMRU: givenFields.shape.depositMRU.default('0'),
  instantBooking: flagInput.default(false),
  plate: givenFields.shape.plate.default(null),
  weekPercent: givenFields.shape.weekPercent.default(0),
  monthPercent: givenFields.shape.monthPercent.default(0),
  terms: termChanges.default({}),
});
export type VehicleFields = z.output<typeof vehicleFields>;

/** The API takes a vehicle with no photo, but travellers would pass it over, so the form insists. */
export const vehicleFormFields = vehicleFields.extend({
  photos: z.array(z.string()).min(1, 'required').max(MAX_VEHICLE_PHOTOS),
});

const vehicleChanges = givenFields.extend({ retired: flagInput }).partial();
export type VehicleChanges = z.output<typeof vehicleChanges>;

export const vehicleBlock = z.object({
  id,
  vehicleId: id,
  start: instant,
  end: instant,
  reason: z.enum(['reservation', 'maintenance']),
  rentalId: id.nullable(),
  /** The rental's vehicle is not back, so `end` is 24 hours from now. */
  overdue: z.literal(true).optional(),
});
export type VehicleBlock = z.output<typeof vehicleBlock>;

export const createVehicle = defineCall({
  summary: 'List a vehicle for rent',
  method: 'POST',
  path: '/vehicles',
  access: ['agency_staff'],
  body: vehicleFields,
  response: fleetVehicle,
  status: 201,
});

export const editVehicle = defineCall({
  summary: 'Change, retire or restore a vehicle; its rentals keep what they were made with',
  method: 'PATCH',
  path: '/vehicles/:id',
  access: ['agency_staff'],
  params: byId,
  body: vehicleChanges,
  response: fleetVehicle,
});

export const listFleet = defineCall({
  summary: "The agency's own vehicles, newest first",
  method: 'GET',
  path: '/fleet',
  access: ['agency_staff'],
  level: 'clerk',
  query: z.object({ ...pageQuery, retired: flagInput.default(false) }),
  response: pageOf(fleetVehicle),
});

export const getFleetVehicle = defineCall({
  summary: "One of the agency's vehicles, with its blocks that have not ended",
  method: 'GET',
  path: '/fleet/:id',
  access: ['agency_staff'],
  level: 'clerk',
  params: byId,
  response: fleetVehicle.extend({ blocks: z.array(vehicleBlock) }),
});

export const blockVehicle = defineCall({
  summary:
    'Block a half-open period. It joins the blocks that it overlaps, and whole days leave out a rental’s first or last hours',
  method: 'POST',
  path: '/vehicles/:id/blocks',
  access: ['agency_staff'],
  params: byId,
  body: z.object({ start: instantInput, end: instantInput }).refine(({ start, end }) => start < end, {
    error: 'ends_before_start',
    path: ['end'],
    when: ({ issues }) => issues.length === 0,
  }),
  response: vehicleBlock,
  status: 201,
});

export const unblockVehicle = defineCall({
  summary: 'Free a period that was blocked for maintenance',
  method: 'DELETE',
  path: '/vehicles/:id/blocks/:blockId',
  access: ['agency_staff'],
  params: byId.extend({ blockId: idInput }),
  response: done,
});

const calendarVehicle = fleetVehicle
  .pick({ id: true, city: true, make: true, model: true, year: true, plate: true })
  .extend({ blocks: z.array(vehicleBlock) });
export type CalendarVehicle = z.output<typeof calendarVehicle>;

export const getFleetCalendar = defineCall({
  summary: 'The agency’s vehicles on offer, each with its blocks over some days',
  method: 'GET',
  path: '/agency/calendar',
  access: ['agency_staff'],
  level: 'clerk',
  query: z.object({ ...pageQuery, from: dayInput, days: wholeNumberInput(1, 31).default(7) }),
  response: pageOf(calendarVehicle),
});

export const getUsualTerms = defineCall({
  summary: 'The terms that the agency’s form offers for a new vehicle',
  method: 'GET',
  path: '/agency/terms',
  access: ['agency_staff'],
  response: z.object({ terms }),
});

export const editUsualTerms = defineCall({
  summary: 'Change the agency’s usual terms',
  method: 'PATCH',
  path: '/agency/terms',
  access: ['agency_staff'],
  body: z.object({
    terms: termChanges,
    /** Its vehicles take them too, except where one has a different term of its own. */
    applyToFleet: flagInput.default(false),
  }),
  response: getUsualTerms.response,
});
