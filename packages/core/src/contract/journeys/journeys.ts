import * as z from 'zod';
import { booking, trip } from '../transport';
import { defineCall } from '../common/call';
import { byId, choiceInput, id, idInput, pageOf, pageQuery } from '../common/fields';
import { ORDER_KINDS } from '../sales';
import { rental } from '../rental';

const anyOrder = z.discriminatedUnion('kind', [booking, rental]);
export type AnyOrder = z.output<typeof anyOrder>;

/** Null for an order that stands alone. */
const inJourney = { journeyId: id.nullable() };
const listedOrder = z.discriminatedUnion('kind', [booking.extend(inJourney), rental.extend(inJourney)]);
export type ListedOrder = z.output<typeof listedOrder>;

const nextLeg = trip
  .pick({ id: true, originCity: true, destCity: true, departAt: true, arriveAt: true, fareMRU: true })
  .extend({
    carrierName: z.string(),
    carrierNameAr: z.string().nullable(),
    isOnSale: z.boolean(),
    /** What has become of it since it was chosen. `missed`: the first leg no longer arrives in time for it. */
    problem: z.enum(['cancelled', 'missed', 'full', 'moved']).nullable(),
    afterOrderId: id,
    pax: z.int(),
  });
export type NextLeg = z.output<typeof nextLeg>;

const journey = z.object({
  id,
  /** Earliest first. Of those that ended unpaid, only a declined rental is kept. */
  orders: z.array(anyOrder),
  /** The second leg of a trip with a change, at its expected times, until it is booked. */
  nextLeg: nextLeg.nullable(),
});
export type Journey = z.output<typeof journey>;

export const listOrders = defineCall({
  summary: 'The traveller’s bookings and rentals together: upcoming ones earliest first, or past ones latest first',
  method: 'GET',
  path: '/orders',
  access: 'signed_in',
  query: z.object({
    ...pageQuery,
    when: choiceInput(['upcoming', 'past']).default('upcoming'),
    kind: choiceInput(ORDER_KINDS).optional(),
  }),
  response: pageOf(listedOrder),
});

const agenda = z.object({
  upcoming: z.array(listedOrder),
  /** Those with something ahead, and any single booking that its carrier moved or cancelled. */
  journeys: z.array(journey),
});
export type Agenda = z.output<typeof agenda>;

export const getAgenda = defineCall({
  summary: 'All that lies ahead of the traveller; answers 304 to a matching If-None-Match',
  method: 'GET',
  path: '/me/agenda',
  access: 'signed_in',
  response: agenda,
});

export const getJourney = defineCall({
  summary: 'A journey, by its id or by that of any of its orders',
  method: 'GET',
  path: '/journeys/:id',
  access: 'signed_in',
  params: byId,
  response: journey,
});

export const joinOrders = defineCall({
  summary: 'Bring an order that was bought apart, with the rest of its own journey, into this one',
  method: 'POST',
  path: '/journeys/:id/orders',
  access: 'signed_in',
  params: byId,
  body: z.object({ orderId: idInput }),
  response: journey,
});

export const separateOrder = defineCall({
  summary: 'Take an order out of its journey, which cancels nothing; answers its own journey of one',
  method: 'DELETE',
  path: '/orders/:id/journey',
  access: 'signed_in',
  params: byId,
  response: journey,
});

export const forgetNextLeg = defineCall({
  summary: 'Give up a journey’s second leg that is not booked',
  method: 'DELETE',
  path: '/journeys/:id/next-leg',
  access: 'signed_in',
  params: byId,
  response: journey,
});
