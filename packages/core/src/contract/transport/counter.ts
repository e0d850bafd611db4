import * as z from 'zod';
import { isMauritanian } from '../../rules/phone';
import { booking, passengersInput, seatsInput } from './bookings';
import { seatCodeInput, stretchInput } from './trips';
import { defineCall } from '../common/call';
import {
  amount,
  amountInput,
  byId,
  done,
  id,
  instant,
  languageInput,
  lineInput,
  pageOf,
  pageQuery,
  phoneInput,
} from '../common/fields';
import { cancellationBody } from '../sales';

const FOR_CLERKS = { access: ['carrier_staff'], level: 'clerk' } as const;

const cashRefund = z.object({
  id,
  seats: z.array(z.string()),
  amountMRU: amount,
  /** Null while the cash is still due. */
  paidAt: instant.nullable(),
  paidBy: z.object({ id, name: z.string() }).nullable(),
});
export type CashRefund = z.output<typeof cashRefund>;

const counterSale = z.object({
  /** Also the booking's id. */
  id,
  tripId: id,
  /** The passengers' own stops, and the time at the first. */
  originCity: z.string(),
  destCity: z.string(),
  departAt: instant,
  seats: z.array(z.string()),
  passengers: booking.shape.passengers,
  name: z.string(),
  phone: z.string().nullable(),
  code: z.string(),
  qrToken: z.string(),
  totalMRU: amount,
  status: z.enum(['sold', 'refund_due', 'refunded']),
  /** Whether anyone has boarded, which rules out a void. */
  isUsed: z.boolean(),
  refunds: z.array(cashRefund),
  soldBy: z.string().nullable(),
  createdAt: instant,
});
export type CounterSale = z.output<typeof counterSale>;

export const counterBuyer = z.object({
  name: lineInput(80),
  /** It gets the ticket by SMS, and its account shows it. */
  phone: z
    .string()
    .nullish()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(phoneInput.nullable()),
  /** Of the SMS. By default the clerk's. */
  language: languageInput.optional(),
  /** The first seat has the buyer's name, unless it is given another. */
  passengers: passengersInput.optional(),
});

const someSeats = seatsInput.min(1, 'no_seats');

export const sellAtCounter = defineCall({
  summary: 'Sell seats for cash, between any two stops',
  method: 'POST',
  path: '/trips/:id/counter-sales',
  ...FOR_CLERKS,
  params: byId,
  body: counterBuyer.extend({
    ...stretchInput.shape,
    seats: someSeats,
    /** With the total that the buyer was told, the sale is refused if it is now another. */
    expectedTotalMRU: amountInput(0, 1e10).optional(),
  }),
  response: counterSale,
  status: 201,
});

export const listTripSales = defineCall({
  summary: 'A trip’s counter sales, newest first, with who sold and who voided each',
  method: 'GET',
  path: '/trips/:id/counter-sales',
  ...FOR_CLERKS,
  params: byId,
  query: z.object(pageQuery),
  response: pageOf(counterSale),
});

export const getCounterSale = defineCall({
  summary: 'A counter sale, with its ticket and its refunds',
  method: 'GET',
  path: '/counter-sales/:id',
  ...FOR_CLERKS,
  params: byId,
  response: counterSale,
});

/** The same clerk gets this answer again. Anyone else gets `cash_already_given`. */
const cashToGive = counterSale.extend({ giveBackMRU: amount });
export type CashToGive = z.output<typeof cashToGive>;

export const voidCounterSale = defineCall({
  summary: 'Cancel a counter sale, or the passengers in these seats, and record that their cash was given back',
  method: 'POST',
  path: '/counter-sales/:id/void',
  ...FOR_CLERKS,
  params: byId,
  body: cancellationBody.extend({ seats: someSeats.optional() }),
  response: cashToGive,
});

export const listCashRefunds = defineCall({
  summary: 'Counter sales whose cash is still due, the longest due first',
  method: 'GET',
  path: '/carrier/cash-refunds',
  ...FOR_CLERKS,
  query: z.object(pageQuery),
  response: pageOf(counterSale),
});

export const payCashRefund = defineCall({
  summary: 'Record that the cash due on a counter sale was given back',
  method: 'POST',
  path: '/counter-sales/:id/refund',
  ...FOR_CLERKS,
  params: byId,
  body: cancellationBody,
  response: cashToGive,
});

const seatClaim = z.object({
  seat: z.string(),
  /** When the hold ends. Null once it has, and the counter can sell the seat. */
  heldUntil: instant.nullable(),
  /** When the seat goes back on sale online. */
  expiresAt: instant,
});
export type SeatClaim = z.output<typeof seatClaim>;

export const listSeatClaims = defineCall({
  summary: 'The seats that the counter has claimed between two stops, and that their holders have not bought',
  method: 'GET',
  path: '/trips/:id/seat-claims',
  ...FOR_CLERKS,
  params: byId,
  query: stretchInput,
  response: pageOf(seatClaim),
});

export const claimSeat = defineCall({
  summary: 'Keep a held seat for the counter, should its hold end unpaid',
  method: 'POST',
  path: '/trips/:id/seat-claims',
  ...FOR_CLERKS,
  params: byId,
  body: stretchInput.extend({ seat: seatCodeInput }),
  response: seatClaim,
  status: 201,
});

export const releaseSeatClaim = defineCall({
  summary: 'Give up the counter’s claim on a seat',
  method: 'DELETE',
  path: '/trips/:id/seat-claims/:seat',
  ...FOR_CLERKS,
  params: byId.extend({ seat: seatCodeInput }),
  response: done,
});

export const textTicket = defineCall({
  summary: 'Send one passenger’s ticket by SMS to a Mauritanian number',
  method: 'POST',
  path: '/bookings/:id/sms',
  access: 'signed_in',
  params: byId,
  body: z.object({
    seat: seatCodeInput,
    phone: phoneInput.refine(isMauritanian, 'phone_not_mauritanian'),
    /** By default the traveller's. */
    language: languageInput.optional(),
  }),
  response: done,
});
