import * as z from 'zod';
import { compact } from '../../rules/text';
import { defineCall } from '../common/call';
import { amount, amountInput, byId, done, id, idInput, instant, lineInput, pageOf, pageQuery } from '../common/fields';
import { order, payment, refund } from '../sales';
import { booking, seatsInput } from '../transport';
import { customer, threadSummary } from './threads';

export const getQueueCounts = defineCall({
  summary: 'How much waits in each of support’s queues',
  method: 'GET',
  path: '/support/queue',
  access: ['support'],
  response: z.object({ threads: z.int(), refunds: z.int(), payments: z.int(), deletions: z.int() }),
});

/** A sale for cash has a buyer in place of a customer, and only a confirmed booking has a code. */
const foundOrder = order.extend({
  customer: customer.nullable(),
  cashBuyer: customer.omit({ id: true }).nullable(),
  code: z.string().nullable(),
});
export type FoundOrder = z.output<typeof foundOrder>;

export const lookUpOrders = defineCall({
  // A POST, so that phone numbers stay out of addresses, and so out of a proxy's logs.
  summary: 'Find orders by their buyer’s phone, a ticket code or a wallet reference, newest first',
  method: 'POST',
  path: '/support/lookup',
  access: ['support'],
  body: z.object({ ...pageQuery, q: lineInput(100) }),
  response: pageOf(foundOrder),
});

const orderEvent = z.object({
  at: instant,
  /** An action of the audit log, or `ordered`, `payment_*`, `refund_*` or `notified`. */
  action: z.string(),
  /** The member of staff who did it. */
  actorName: z.string().nullable(),
  amountMRU: amount.nullable(),
  /** An agent's reason, a reference, or what the traveller was told. */
  note: z.string().nullable(),
});
export type OrderEvent = z.output<typeof orderEvent>;

/** The agent who is sending a refund, and the one from whom they took it over. */
const refundClaim = z.object({
  refundId: id,
  agentId: id,
  agentName: z.string().nullable(),
  takenAt: instant,
  takenFrom: id.nullable(),
});
export type RefundClaim = z.output<typeof refundClaim>;

const orderFile = foundOrder.extend({
  closable: z.boolean(),
  /** Those who can be cancelled one by one. */
  passengers: z.array(
    booking.shape.passengers.element.pick({ seat: true, name: true, fareMRU: true, discountMRU: true }),
  ),
  claims: z.array(refundClaim),
  /** `refundableMRU` is what this order still has of the payment. */
  payments: z.array(payment.extend({ refundableMRU: amount })),
  threads: z.array(threadSummary),
  /** Oldest first. */
  history: z.array(orderEvent),
});
export type OrderFile = z.output<typeof orderFile>;

export const getOrderFile = defineCall({
  summary: 'Anyone’s order, with its payments, refunds, threads and history',
  method: 'GET',
  path: '/support/orders/:id',
  access: ['support'],
  params: byId,
  response: orderFile,
});

const wholeAmountInput = (min: number) => amountInput(min, 1e10).refine((value) => !value.includes('.'), 'not_whole');
const reasonInput = lineInput(300);
const referenceBody = z.object({ reference: lineInput(100).transform(compact) });

export const closeOrder = defineCall({
  summary: 'Cancel an order that is not over, or the passengers in these seats, and refund this much, by default all',
  method: 'POST',
  path: '/support/orders/:id/close',
  access: ['support'],
  params: byId,
  body: z.object({
    amountMRU: wholeAmountInput(0).optional(),
    reason: reasonInput,
    seats: seatsInput.min(1, 'no_seats').optional(),
  }),
  response: orderFile,
});

export const grantRefund = defineCall({
  summary: 'Refund part of a payment, or by default all that is left; the order stays as it is',
  method: 'POST',
  path: '/support/payments/:id/refunds',
  access: ['support'],
  params: byId,
  body: z.object({
    amountMRU: wholeAmountInput(1).optional(),
    reason: reasonInput,
    /** Where it paid for several orders, the one whose seller bears the refund. */
    orderId: idInput.optional(),
  }),
  response: orderFile,
  status: 201,
});

const owedRefund = refund.extend({ payment, claim: refundClaim.nullable() });
export type OwedRefund = z.output<typeof owedRefund>;

export const listOwedRefunds = defineCall({
  summary: 'Refunds to pay out, oldest first',
  method: 'GET',
  path: '/support/refunds',
  access: ['support'],
  query: z.object(pageQuery),
  response: pageOf(owedRefund),
});

export const claimRefund = defineCall({
  summary: 'Take an owed refund before sending it, so that no other agent sends it too',
  method: 'POST',
  path: '/support/refunds/:id/claim',
  access: ['support'],
  params: byId,
  /** The agent who has it, once the statement shows that they have not sent it. */
  body: z.object({ takeOverFrom: idInput.optional() }),
  response: done,
});

export const releaseRefund = defineCall({
  summary: 'Give up a refund that the caller has taken and not sent',
  method: 'DELETE',
  path: '/support/refunds/:id/claim',
  access: ['support'],
  params: byId,
  response: done,
});

export const payOutRefund = defineCall({
  summary: 'Record a refund’s transfer, with the wallet’s reference; a second transfer is recorded too',
  method: 'POST',
  path: '/support/refunds/:id/paid',
  access: ['support'],
  params: byId,
  body: referenceBody,
  response: orderFile,
});

export const listUnsettledPayments = defineCall({
  summary: 'Payments that their wallet left unsettled, oldest first',
  method: 'GET',
  path: '/support/payments',
  access: ['support'],
  query: z.object(pageQuery),
  response: pageOf(payment),
});

export const confirmPayment = defineCall({
  summary: 'Settle a payment as paid, with its reference on the merchant statement',
  method: 'POST',
  path: '/support/payments/:id/confirm',
  access: ['support'],
  params: byId,
  body: referenceBody,
  response: orderFile,
});

export const rejectPayment = defineCall({
  summary: 'Settle a payment as failed: no money came',
  method: 'POST',
  path: '/support/payments/:id/reject',
  access: ['support'],
  params: byId,
  response: orderFile,
});
