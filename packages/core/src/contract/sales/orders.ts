import * as z from 'zod';
import { defineCall } from '../call';
import { amount, amountInput, byId, id, instant } from '../fields';

// What bookings and rentals have in common: a price, a deadline, payments and refunds.

export const ORDER_KINDS = ['booking', 'rental'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_STATUSES = [
  'requested',
  'pending_payment',
  'confirmed',
  'used',
  'active',
  'returned',
  'expired',
  'declined',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const priceLine = z.object({
  kind: z.enum(['seats', 'pickup', 'days', 'driver', 'discount']),
  quantity: z.int(),
  unitMRU: amount,
  /** Whole ouguiya; negative for the discount. */
  amountMRU: amount,
});
export type PriceLine = z.output<typeof priceLine>;

/** What was ordered, in the few words that a checkout, a receipt or a notification needs. */
export const orderSubject = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('booking'),
    provider: z.string(),
    originCity: z.string(),
    destCity: z.string(),
    seats: z.array(z.string()),
  }),
  z.object({ kind: z.literal('rental'), provider: z.string(), city: z.string(), vehicle: z.string() }),
]);
export type OrderSubject = z.output<typeof orderSubject>;

export const order = z.object({
  id,
  kind: z.enum(ORDER_KINDS),
  status: z.enum(ORDER_STATUSES),
  subject: orderSubject,
  startsAt: instant,
  endsAt: instant,
  lines: z.array(priceLine),
  totalMRU: amount,
  discountMRU: amount,
  /** Null while seats are only being picked, so that browsing reserves no points. */
  usePoints: z.boolean().nullable(),
  pointsUsed: z.int(),
  /** The deadline of an order that is `requested` or `pending_payment`. */
  expiresAt: instant.nullable(),
  /** Who or what ended it. `provider` is the carrier or the agency. */
  endedBy: z.enum(['deadline', 'traveller', 'provider', 'support']).nullable(),
  /** The payment that confirmed it, or else the latest attempt. */
  paymentId: id.nullable(),
  paymentUnderWay: z.boolean(),
  /** Owed or paid back so far, out of the payment that confirmed it. */
  refundedMRU: amount,
  /** What cancelling now would refund, and until when that holds. Null when it cannot be cancelled. */
  cancellation: z.object({ refundMRU: amount, freeUntil: instant }).nullable(),
  createdAt: instant,
});
export type Order = z.output<typeof order>;

/** With the refund that the traveller was shown, a cancellation is refused if the refund is now another. */
export const cancellationBody = z.object({ expectedRefundMRU: amountInput(0, 1e10).optional() });

export const getOrder = defineCall({
  summary: 'The price and payment state of a booking or a rental',
  method: 'GET',
  path: '/orders/:id',
  access: 'signed_in',
  params: byId,
  response: order,
});

export const setOrderPoints = defineCall({
  summary: 'Turn the loyalty discount of an unpaid order on or off',
  method: 'PATCH',
  path: '/orders/:id',
  access: 'signed_in',
  params: byId,
  body: z.object({ usePoints: z.boolean() }),
  response: order,
});
