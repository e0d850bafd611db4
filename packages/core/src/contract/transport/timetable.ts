import * as z from 'zod';
import { TRIP_STEPS } from '../../rules/transport/timetable';
import { defineCall } from '../call';
import { byId, choiceInput, dayInput, pageOf, pageQuery, wholeNumberInput } from '../fields';
import { trip, tripFields } from './trips';

const listedTrip = trip
  .pick({ id: true, originCity: true, destCity: true, departAt: true, arriveAt: true, fareMRU: true, status: true })
  .extend({ seatCount: z.int(), soldCount: z.int() });
export type ListedTrip = z.output<typeof listedTrip>;

export const listCarrierTrips = defineCall({
  summary: 'The carrier’s open trips, soonest first, or its arrived and cancelled ones, latest first',
  method: 'GET',
  path: '/carrier/trips',
  access: ['carrier_staff'],
  query: z.object({
    ...pageQuery,
    view: choiceInput(['open', 'closed']).default('open'),
    /** The last day of departure to list. */
    until: dayInput.optional(),
  }),
  response: pageOf(listedTrip),
});

export const editTrip = defineCall({
  summary: 'Change a trip that has not left; what is left out stays as it is',
  method: 'PATCH',
  path: '/trips/:id',
  access: ['carrier_staff'],
  params: byId,
  body: tripFields.partial(),
  response: trip,
});

export const repeatTrip = defineCall({
  summary: 'Copy a trip to chosen weekdays (1 is Monday) up to a date, except where it already runs',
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
  params: byId,
  body: z.object({ status: choiceInput(TRIP_STEPS) }),
  response: trip,
});

export const cancelTrip = defineCall({
  summary: 'Cancel a trip, and refund and notify its travellers',
  method: 'POST',
  path: '/trips/:id/cancel',
  access: ['carrier_staff'],
  params: byId,
  response: trip,
});
