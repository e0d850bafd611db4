import * as z from 'zod';
import { defineCall } from '../common/call';
import { amount, amountInput, byId, id, instant } from '../common/fields';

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

/**
 * What became of an order's money, over all of its attempts. Only `unpaid` says that nothing was charged. `unconfirmed`: an
 * attempt was left with no answer. `refusal_unconfirmed`: refused, though the bank may have debited. `refunded`: money
 * came that could not confirm the order, and goes back.
 */
const moneyState = z.enum(['unpaid', 'under_way', 'unconfirmed', 'refusal_unconfirmed', 'paid', 'refunded']);
export type MoneyState = z.output<typeof moneyState>;

export const priceLine = z.object({
  kind: z.enum(['seats', 'child_seats', 'pickup', 'days', 'driver', 'length_discount', 'discount']),
  quantity: z.int(),
  unitMRU: amount,
  /** Whole ouguiya; negative for the discount. */
  amountMRU: amount,
});
export type PriceLine = z.output<typeof priceLine>;

const seller = z.object({ provider: z.string(), providerAr: z.string().optional() });

/** What was ordered, in the few words that a checkout, a receipt or a notification needs. */
export const orderSubject = z.discriminatedUnion('kind', [
  seller.extend({
    kind: z.literal('booking'),
    originCity: z.string(),
    destCity: z.string(),
    seats: z.array(z.string()),
    /** Only for a delayed trip. The order's end includes it, and its start does not. */
    delayMin: z.int().optional(),
  }),
  seller.extend({ kind: z.literal('rental'), city: z.string(), vehicle: z.string() }),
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
  /** While it is unpaid, the checkout to open for it. */
  checkoutId: id,
  /** The payment that confirmed it, or else the latest attempt. */
  paymentId: id.nullable(),
  paymentUnderWay: z.boolean(),
  moneyState,
  /** Owed or paid back so far, out of the money that confirmed it. */
  refundedMRU: amount,
  /** What it paid, less its refunds and what was carried to a change. */
  keptMRU: amount,
  /** For a change: the order whose place it takes, and what that one brings. Credit beyond the total is refunded. */
  replacesId: id.nullable(),
  creditMRU: amount,
  creditPoints: z.int(),
  /** The total, less any credit. */
  dueMRU: amount,
  /** The order that it was changed for. */
  replacedById: id.nullable(),
  /** The order that this one adds to. Once paid, it is cancelled only with that one. */
  partOf: id.nullable(),
  /** What cancelling now would refund, and until when that holds. `points` return with the money, or are lost. */
  cancellation: z.object({ refundMRU: amount, points: z.int(), freeUntil: instant }).nullable(),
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
