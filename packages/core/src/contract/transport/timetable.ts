import * as z from 'zod';
import { MAX_DELAY_MINUTES, TRIP_STEPS } from '../../rules/transport/timetable';
import { defineCall } from '../common/call';
import {
  amount,
  byId,
  choiceInput,
  dayInput,
  flagInput,
  id,
  idInput,
  optionalLineInput,
  pageOf,
  pageQuery,
  townInput,
  wholeNumberInput,
} from '../common/fields';
import { seatCodeInput, stretchInput, trip, tripFields } from './trips';

const listedTrip = trip
  .pick({ id: true, originCity: true, destCity: true, departAt: true, arriveAt: true, fareMRU: true, status: true })
  .extend({ seatCount: z.int(), soldCount: z.int(), delayMin: trip.shape.delayMin });
export type ListedTrip = z.output<typeof listedTrip>;

export const listCarrierTrips = defineCall({
  summary: 'The carrier’s open trips, soonest first, or its arrived and cancelled ones, latest first',
  method: 'GET',
  path: '/carrier/trips',
  access: ['carrier_staff'],
  level: 'driver',
  query: z.object({
    ...pageQuery,
    /** Towns at which the trip calls, in this order. */
    ...stretchInput.shape,
    /** `all` is soonest first. */
    view: choiceInput(['open', 'closed', 'all']).default('open'),
    /** The first and the last day of departure to list. */
    from: dayInput.optional(),
    until: dayInput.optional(),
  }),
  response: pageOf(listedTrip),
});

const reach = z.object({ tripCount: z.int(), passengerCount: z.int() });

const carrierTrip = trip.extend({
  soldSeats: z.array(z.string()),
  /** Those who have paid. With stops, several can use one seat. */
  passengerCount: z.int(),
  /** The later trips of its series that have yet to leave. */
  following: reach.extend({ lastDay: z.string().nullable() }),
  /** On which its series runs. 1 is Monday. */
  weekdays: z.array(z.int()),
});
export type CarrierTrip = z.output<typeof carrierTrip>;

export const getCarrierTrip = defineCall({
  summary: 'One of the carrier’s trips, with its passengers counted and the rest of its series',
  method: 'GET',
  path: '/carrier/trips/:id',
  access: ['carrier_staff'],
  level: 'driver',
  params: byId,
  response: carrierTrip,
});

/** Also the later trips of its series that have yet to leave. */
const followingInput = flagInput.default(false);

const tripEdit = tripFields.partial().extend({
  following: followingInput,
  /** Whom to cancel and refund in full, where the new vehicle is too small. */
  refund: z
    .array(z.object({ bookingId: idInput, seat: seatCodeInput }))
    .max(1000)
    .default([]),
  /** The fields as they were shown. One that someone else has changed since refuses the edit. */
  expected: tripFields.partial().default({}),
});
export type TripEdit = z.output<typeof tripEdit>;

const touchedPassenger = trip
  .pick({ originCity: true, destCity: true, departAt: true })
  .extend({ bookingId: id, seat: z.string(), name: z.string() });
export type TouchedPassenger = z.output<typeof touchedPassenger>;

/** Each count and list is of passengers who have paid. */
const editEffects = reach.extend({
  /** Those whose ticket changes. */
  toldCount: z.int(),
  /** Those whom the edit lets cancel free. */
  freedCount: z.int(),
  /** Bookings whose boarding is undone. */
  unboardedCount: z.int(),
  moves: z.array(touchedPassenger.extend({ to: z.string() })),
  /** Home pick-ups that are paid for, and that the trip would no longer offer. */
  pickupsOwed: z.array(touchedPassenger),
  /** Those who ride where the new vehicle is too small, the latest buyers first. */
  refundable: z.array(touchedPassenger.extend({ refundMRU: amount })),
  /** After `refund`. The edit is refused unless it is 0. */
  missingSeats: z.int(),
  fingerprint: z.string(),
});
export type EditEffects = z.output<typeof editEffects>;

export const previewTripEdit = defineCall({
  summary: 'What an edit would do to trips and passengers; it changes nothing',
  method: 'POST',
  path: '/trips/:id/preview',
  access: ['carrier_staff'],
  params: byId,
  body: tripEdit,
  response: editEffects,
});

export const editTrip = defineCall({
  summary: 'Change a trip that has not left, and tell its passengers; what is left out stays as it is',
  method: 'PATCH',
  path: '/trips/:id',
  access: ['carrier_staff'],
  params: byId,
  /** With a preview's fingerprint, an edit that would now do anything else is refused. */
  body: tripEdit.extend({ expectedFingerprint: z.string().max(64).optional() }),
  response: trip,
});

export const repeatTrip = defineCall({
  summary: 'Copy a trip to chosen weekdays (1 is Monday) up to a date, except days that its series already has',
  method: 'POST',
  path: '/trips/:id/repeat',
  access: ['carrier_staff'],
  params: byId,
  body: z.object({ weekdays: z.array(wholeNumberInput(1, 7)).min(1, 'required').max(7), until: dayInput }),
  response: z.object({ created: z.int() }),
  status: 201,
});

export const setTripStatus = defineCall({
  summary: 'Move a trip forward; steps may be skipped',
  method: 'POST',
  path: '/trips/:id/status',
  access: ['carrier_staff'],
  level: 'driver',
  params: byId,
  body: z.object({
    status: choiceInput(TRIP_STEPS),
    /** With `en_route`: the last stop that the coach has left, if it is past the origin. */
    leftCity: townInput.optional(),
  }),
  response: trip,
});

const delayInput = wholeNumberInput(0, MAX_DELAY_MINUTES);

export const delayTrip = defineCall({
  summary: 'Announce a trip’s whole delay, in place of any earlier one, and tell its passengers; 0 is on time',
  method: 'POST',
  path: '/trips/:id/delay',
  access: ['carrier_staff'],
  level: 'clerk',
  params: byId,
  body: z.object({
    minutes: delayInput,
    /** `late_vehicle`, `breakdown`, `road`, `weather` and `checkpoint` are translated. Other words are passed on. */
    reason: optionalLineInput(120).nullish(),
    /** The delay as it was shown. */
    expectedMinutes: delayInput.optional(),
  }),
  response: trip,
});

export const cancelTrip = defineCall({
  summary: 'Cancel a trip, and refund and notify its travellers',
  method: 'POST',
  path: '/trips/:id/cancel',
  access: ['carrier_staff'],
  params: byId,
  body: z.object({
    following: followingInput,
    /** The counts as they were shown. */
    expectedTrips: wholeNumberInput(0, 1e6).optional(),
    expectedPassengers: wholeNumberInput(0, 1e6).optional(),
  }),
  response: trip,
});
