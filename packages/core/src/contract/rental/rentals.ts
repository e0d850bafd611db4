import * as z from 'zod';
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
  paragraphInput,
  phoneInput,
  townInput,
} from '../common/fields';
import { cancellationBody, journeyLink, order } from '../sales';
import { handover, readingFields } from './handover';
import { fleetVehicle } from './vehicles';

const RENTAL_STATUSES = [
  'requested',
  'pending_payment',
  'confirmed',
  'active',
  'returned',
  'declined',
  'cancelled',
] as const;
export type RentalStatus = (typeof RENTAL_STATUSES)[number];

export const MAX_NOTE_LENGTH = 500;

/** Why it was declined or cancelled. `withdrawn` and `lapsed` were never paid, and `closed` is support's doing. */
const ending = z.enum([
  'unanswered',
  'declined',
  'withdrawn',
  'lapsed',
  'cancelled',
  'cancelled_late',
  'agency_cancelled',
  'no_show',
  'closed',
]);
export type RentalEnding = z.output<typeof ending>;

const extension = order.extend({ ending: ending.nullable() });
export type Extension = z.output<typeof extension>;

/** As it stood at the request, apart from its agency. */
const rentedVehicle = fleetVehicle.pick({
  id: true,
  agency: true,
  type: true,
  make: true,
  model: true,
  year: true,
  transmission: true,
  fuel: true,
  seats: true,
  photos: true,
  description: true,
  plate: true,
  dayRateMRU: true,
  driverDayRateMRU: true,
  weekPercent: true,
  monthPercent: true,
  terms: true,
});
export type RentedVehicle = z.output<typeof rentedVehicle>;
export const vehicleAsRented = rentedVehicle.omit({ id: true, agency: true });

/** Its `end`, `keptMRU` and `cancellation` cover its paid extensions. Its lines and total are those of the first period. */
export const rental = extension.extend({
  ...handover.shape,
  kind: z.literal('rental'),
  /** Null for a walk-in. */
  userId: id.nullable(),
  /** The phone is null once the account is deleted. */
  renter: z.object({ name: z.string(), phone: z.string().nullable() }),
  vehicleId: id,
  vehicle: rentedVehicle,
  /** Where it is collected and returned. */
  city: z.string(),
  start: instant,
  end: instant,
  days: z.int(),
  withDriver: z.boolean(),
  driverName: z.string().nullable(),
  driverPhone: z.string().nullable(),
  /** Paid at the agency, and no part of the total. */
  depositMRU: amount,
  destination: z.string().nullable(),
  note: z.string(),
  /** What the agency has yet to give back to a walk-in. */
  cashBackMRU: amount,
  /** The paid ones and the latest, oldest first. */
  extensions: z.array(extension),
});
export type Rental = z.output<typeof rental>;

export const requestRental = defineCall({
  summary: 'Ask for a vehicle, which blocks its dates; with instant booking, the request is accepted at once',
  method: 'POST',
  path: '/rentals',
  access: 'signed_in',
  body: z.object({
    fromOrderId: journeyLink.shape.fromOrderId,
    vehicleId: idInput,
    start: instantInput,
    end: instantInput,
    withDriver: flagInput,
    destination: townInput.optional(),
    note: paragraphInput(MAX_NOTE_LENGTH).optional(),
    usePoints: flagInput.default(true),
    /** With the total that the traveller was shown, the request is refused if the total is now another. */
    expectedTotalMRU: amountInput(0, 1e10).optional(),
  }),
  response: rental,
  status: 201,
});

export const extendRental = defineCall({
  summary: 'Ask for more time, as a rental of its own to accept and pay; an agency extends a walk-in’s rental for cash',
  method: 'POST',
  path: '/rentals/:id/extensions',
  access: 'signed_in',
  level: 'clerk',
  params: byId,
  body: requestRental.body.pick({ end: true, usePoints: true, expectedTotalMRU: true }),
  response: rental,
  status: 201,
});

export const listRentals = defineCall({
  summary: 'The traveller’s rentals, newest first',
  method: 'GET',
  path: '/rentals',
  access: 'signed_in',
  query: z.object(pageQuery),
  response: pageOf(rental),
});

export const getRental = defineCall({
  summary: 'A rental, for its renter or its agency',
  method: 'GET',
  path: '/rentals/:id',
  access: 'signed_in',
  level: 'clerk',
  params: byId,
  response: rental,
});

export const cancelRental = defineCall({
  summary: 'Cancel a rental, as its renter or its agency; an agency’s cancellation refunds in full',
  method: 'POST',
  path: '/rentals/:id/cancel',
  access: 'signed_in',
  level: 'clerk',
  params: byId,
  body: cancellationBody,
  response: rental,
});

export const listAgencyRentals = defineCall({
  summary: 'The agency’s rentals: the newest request first, or with sort=start the earliest start first',
  method: 'GET',
  path: '/agency/rentals',
  access: ['agency_staff'],
  level: 'clerk',
  query: z.object({
    ...pageQuery,
    status: commaListInput(choiceInput(RENTAL_STATUSES)).optional(),
    sort: choiceInput(['newest', 'start']).default('newest'),
  }),
  response: pageOf(rental),
});

const agencyStep = {
  method: 'POST',
  access: ['agency_staff'],
  level: 'clerk',
  params: byId,
  response: rental,
} as const;

export const acceptRental = defineCall({
  ...agencyStep,
  summary: 'Accept a request; the renter then has 2 hours to pay',
  path: '/rentals/:id/accept',
});

export const declineRental = defineCall({
  ...agencyStep,
  summary: 'Decline a request, which frees its dates',
  path: '/rentals/:id/decline',
});

export const assignDriver = defineCall({
  ...agencyStep,
  summary: 'Name the driver of a rental that was taken with one',
  path: '/rentals/:id/driver',
  body: z.object({ driverName: lineInput(80), driverPhone: phoneInput.optional() }),
});

export const pickUpRental = defineCall({
  ...agencyStep,
  summary: 'Mark a paid rental’s vehicle as collected, from 24 hours before its start until its end',
  path: '/rentals/:id/pickup',
  body: readingFields,
});

export const undoPickUp = defineCall({
  ...agencyStep,
  summary: 'Undo a pick-up that was marked by mistake',
  path: '/rentals/:id/undo-pickup',
});

export const returnRental = defineCall({
  ...agencyStep,
  summary: 'Mark the vehicle as returned, which frees any dates that are left and works out the extras',
  path: '/rentals/:id/return',
  /** `at` is for a vehicle that came back before it was marked. */
  body: readingFields.extend({ at: instantInput.optional() }),
});

export const markNoShow = defineCall({
  ...agencyStep,
  summary: 'End a paid rental whose vehicle was not collected, with no refund',
  path: '/rentals/:id/no-show',
});

export const recordCashBack = defineCall({
  ...agencyStep,
  summary: 'Record that a walk-in has had the refund that support granted',
  path: '/rentals/:id/cash-back',
});
