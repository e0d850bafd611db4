import * as z from 'zod';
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
} from '../fields';
import { cancellationBody, journeyLink, order } from '../sales';
import { vehicle } from './vehicles';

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

export const rental = order.extend({
  kind: z.literal('rental'),
  userId: id,
  /** The phone is null once the account is deleted. */
  renter: z.object({ name: z.string(), phone: z.string().nullable() }),
  vehicleId: id,
  vehicle: vehicle.pick({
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
  }),
  /** Where it is collected and returned. */
  city: z.string(),
  start: instant,
  end: instant,
  days: z.int(),
  withDriver: z.boolean(),
  driverName: z.string().nullable(),
  /** Paid at the agency, and no part of the total. */
  depositMRU: amount,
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
    usePoints: flagInput.default(true),
    /** With the total that the traveller was shown, the request is refused if the total is now another. */
    expectedTotalMRU: amountInput(0, 1e10).optional(),
  }),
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
  params: byId,
  response: rental,
});

export const cancelRental = defineCall({
  summary: 'Cancel a rental, as its renter or its agency; an agency’s cancellation refunds in full',
  method: 'POST',
  path: '/rentals/:id/cancel',
  access: 'signed_in',
  params: byId,
  body: cancellationBody,
  response: rental,
});

export const listAgencyRentals = defineCall({
  summary: 'The agency’s rentals: the newest request first, or with sort=start the earliest start first',
  method: 'GET',
  path: '/agency/rentals',
  access: ['agency_staff'],
  query: z.object({
    ...pageQuery,
    status: commaListInput(choiceInput(RENTAL_STATUSES)).optional(),
    sort: choiceInput(['newest', 'start']).default('newest'),
  }),
  response: pageOf(rental),
});

const agencyStep = { method: 'POST', access: ['agency_staff'], params: byId, response: rental } as const;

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
  body: z.object({ driverName: lineInput(80) }),
});

export const pickUpRental = defineCall({
  ...agencyStep,
  summary: 'Mark a paid rental’s vehicle as collected',
  path: '/rentals/:id/pickup',
});

export const returnRental = defineCall({
  ...agencyStep,
  summary: 'Mark the vehicle as returned, which frees any dates that are left',
  path: '/rentals/:id/return',
});
