import * as z from 'zod';
import { seatsInput } from './bookings';
import { stretchInput } from './trips';
import { defineCall } from '../call';
import { amount, amountInput, byId, id, instant, lineInput, pageOf, pageQuery, phoneInput } from '../fields';

const counterSale = z.object({
  /** Also the booking's id. */
  id,
  tripId: id,
  originCity: z.string(),
  destCity: z.string(),
  departAt: instant,
  seats: z.array(z.string()),
  name: z.string(),
  phone: z.string().nullable(),
  code: z.string(),
  totalMRU: amount,
  status: z.enum(['sold', 'refund_due', 'refunded']),
  createdAt: instant,
});
export type CounterSale = z.output<typeof counterSale>;

export const counterBuyer = z.object({
  name: lineInput(80),
  phone: z
    .string()
    .nullish()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(phoneInput.nullable()),
});

export const sellAtCounter = defineCall({
  summary: 'Sell seats for cash',
  method: 'POST',
  path: '/trips/:id/counter-sales',
  access: ['carrier_staff'],
  params: byId,
  body: counterBuyer.extend({
    ...stretchInput.shape,
    seats: seatsInput.min(1, 'no_seats'),
    /** With the total that the buyer was told, the sale is refused if it is now another. */
    expectedTotalMRU: amountInput(0, 1e10).optional(),
  }),
  response: counterSale,
  status: 201,
});

export const voidCounterSale = defineCall({
  summary: 'Undo a counter sale that has not boarded, and record that its cash was given back',
  method: 'POST',
  path: '/counter-sales/:id/void',
  access: ['carrier_staff'],
  params: byId,
  response: counterSale,
});

export const listCashRefunds = defineCall({
  summary: 'Cancelled counter sales whose cash is still due, oldest first',
  method: 'GET',
  path: '/carrier/cash-refunds',
  access: ['carrier_staff'],
  query: z.object(pageQuery),
  response: pageOf(counterSale),
});

export const payCashRefund = defineCall({
  summary: 'Record that a cancelled counter sale’s cash was given back',
  method: 'POST',
  path: '/counter-sales/:id/refund',
  access: ['carrier_staff'],
  params: byId,
  response: counterSale,
});
