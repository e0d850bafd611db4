import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport/seats';
import { compact } from '../../rules/text';
import { defineCall } from '../common/call';
import {
  amount,
  byId,
  choiceInput,
  wholeNumberInput,
  id,
  idInput,
  instant,
  optionalLineInput,
  pageOf,
  pageQuery,
  point,
} from '../common/fields';
import { cancellationBody, journeyLink, order } from '../sales';
import { layout, seatCodeInput, stretchInput, trip } from './trips';

const seatMap = z.object({
  layout,
  seats: z.array(z.object({ code: z.string(), state: z.enum(['free', 'held', 'taken']), mine: z.boolean() })),
  /** Seats that someone has on another part of the way. Taking one of them leaves more seats free from end to end. */
  usedElsewhere: z.array(z.string()),
  /** The caller's unpaid booking on this trip. */
  hold: z.object({ bookingId: id, expiresAt: instant }).nullable(),
});
export type SeatMap = z.output<typeof seatMap>;

export const getSeatMap = defineCall({
  summary: 'The state of each seat between two stops; answers 304 to a matching If-None-Match',
  method: 'GET',
  path: '/trips/:id/seats',
  access: 'optional',
  params: byId,
  query: stretchInput,
  response: seatMap,
});

export const isDistinct = (values: string[]): boolean => new Set(values).size === values.length;

export const seatsInput = z.array(seatCodeInput).max(MAX_SEATS_PER_BOOKING).refine(isDistinct, 'repeated');

export const holdSeats = defineCall({
  summary: 'Hold exactly these seats; an empty list drops the hold',
  method: 'POST',
  path: '/holds',
  access: 'signed_in',
  body: journeyLink.extend({
    ...stretchInput.shape,
    tripId: idInput,
    seats: seatsInput,
    /** The party that was searched for: new seats after the first go to its children, and adults take its infants. */
    children: wholeNumberInput(0, MAX_SEATS_PER_BOOKING).optional(),
    infants: wholeNumberInput(0, MAX_SEATS_PER_BOOKING).optional(),
    /** The confirmed booking that this one is a change for. Left out, a hold stays what it is; null makes it a new purchase. */
    replaces: idInput.nullish(),
  }),
  response: z.object({ bookingId: id.nullable(), seats: z.array(z.string()), expiresAt: instant.nullable() }),
  status: 201,
});

const PASSENGER_KINDS = ['adult', 'child'] as const;
export type PassengerKind = (typeof PASSENGER_KINDS)[number];

/** What is left out stays as it is. */
export const passengerInput = z.object({
  seat: seatCodeInput,
  name: optionalLineInput(80).optional(),
  kind: choiceInput(PASSENGER_KINDS).optional(),
  infantName: optionalLineInput(80).nullish(),
  idNumber: optionalLineInput(30)
    .transform((typed) => compact(typed).toUpperCase())
    .nullish(),
});
export type PassengerInput = z.output<typeof passengerInput>;

export const passengersInput = z
  .array(passengerInput)
  .max(MAX_SEATS_PER_BOOKING)
  .refine((passengers) => isDistinct(passengers.map(({ seat }) => seat)), 'repeated');

const companion = z.object({ name: z.string(), idNumber: z.string().nullable() });

const passenger = companion.extend({
  seat: z.string(),
  kind: z.enum(PASSENGER_KINDS),
  /** Null without an infant on the lap, and empty for one with no name given. */
  infantName: z.string().nullable(),
  fareMRU: amount,
  /** Their share of the loyalty discount. */
  discountMRU: amount,
});
export type BookedPassenger = z.output<typeof passenger>;

export const booking = order.extend({
  kind: z.literal('booking'),
  /** Null for a counter sale. */
  userId: id.nullable(),
  tripId: id,
  /** Between the passengers' own stops. */
  trip: trip.omit({ layout: true, pickupZone: true, fares: true }),
  /** The departure that was bought, once the carrier has moved it; otherwise null. */
  soldDepartAt: instant.nullable(),
  seats: z.array(z.string()),
  passengers: z.array(passenger),
  /** Those who were cancelled while the others stayed. */
  cancelledPassengers: z.array(passenger),
  pickupPoint: point.extend({ note: z.string(), readyAt: instant }).nullable(),
  /** Null until it is confirmed. */
  qrToken: z.string().nullable(),
  code: z.string().nullable(),
});
export type Booking = z.output<typeof booking>;

export const priceBooking = defineCall({
  summary: 'Give an unpaid booking its details and price; what is left out stays as it is',
  method: 'POST',
  path: '/bookings',
  access: 'signed_in',
  body: journeyLink.extend({
    bookingId: idInput,
    passengers: passengersInput.optional(),
    pickupPoint: point.extend({ note: optionalLineInput(200).default('') }).nullish(),
    usePoints: z.boolean().optional(),
  }),
  response: booking,
});

export const listBookings = defineCall({
  summary: 'The traveller’s bookings, newest first',
  method: 'GET',
  path: '/bookings',
  access: 'signed_in',
  query: z.object(pageQuery),
  response: pageOf(booking),
});

export const getBooking = defineCall({
  summary: 'A booking, with its ticket once confirmed',
  method: 'GET',
  path: '/bookings/:id',
  access: 'signed_in',
  params: byId,
  response: booking,
});

export const namePassengers = defineCall({
  summary: 'Change passengers’ names and ID numbers, until departure',
  method: 'PATCH',
  path: '/bookings/:id',
  access: 'signed_in',
  params: byId,
  body: z.object({ passengers: passengersInput }),
  response: booking,
});

export const cancelBooking = defineCall({
  summary: 'Cancel a booking, or only the passengers in these seats',
  method: 'POST',
  path: '/bookings/:id/cancel',
  access: 'signed_in',
  params: byId,
  body: cancellationBody.extend({ seats: seatsInput.min(1, 'no_seats').optional() }),
  response: booking,
});

export const listCompanions = defineCall({
  summary: 'People named on the traveller’s earlier bookings',
  method: 'GET',
  path: '/me/companions',
  access: 'signed_in',
  response: pageOf(companion),
});
