import * as z from 'zod';
import { MAX_CHECKOUT_ORDERS } from '../../rules/sales/checkout';
import { defineCall } from '../common/call';
import { amount, byId, choiceInput, flagInput, id, idInput, instant } from '../common/fields';
import { order, ORDER_KINDS } from './orders';

export const checkout = z.object({
  /** Any order's id also names the checkout of that order alone. */
  id,
  /** Earliest first. */
  orders: z.array(order),
  totalMRU: amount,
  discountMRU: amount,
  pointsUsed: z.int(),
  usePoints: z.boolean(),
  /** What its payment takes: the total, less the credit of any change. */
  dueMRU: amount,
  /** The earliest of its orders' deadlines. Null once any of them is paid or has ended. */
  expiresAt: instant.nullable(),
  moneyState: order.shape.moneyState,
  paymentId: order.shape.paymentId,
});
export type Checkout = z.output<typeof checkout>;

export const openCheckout = defineCall({
  summary: 'Put unpaid orders together for one payment, and spread the points over them',
  method: 'POST',
  path: '/checkouts',
  access: 'signed_in',
  body: z.object({
    items: z
      .array(z.object({ targetType: choiceInput(ORDER_KINDS), targetId: idInput }))
      .min(1, 'required')
      .max(MAX_CHECKOUT_ORDERS)
      .refine((items) => new Set(items.map(({ targetId }) => targetId)).size === items.length, 'repeated'),
    /** On, unless it was turned off for one of the orders. */
    usePoints: flagInput.optional(),
  }),
  response: checkout,
  status: 201,
});

export const getCheckout = defineCall({
  summary: 'A checkout, with its orders and the state of its money',
  method: 'GET',
  path: '/checkouts/:id',
  access: 'signed_in',
  params: byId,
  response: checkout,
});

export const setCheckoutPoints = defineCall({
  summary: 'Turn the loyalty discount of an unpaid checkout on or off',
  method: 'PATCH',
  path: '/checkouts/:id',
  access: 'signed_in',
  params: byId,
  body: z.object({ usePoints: flagInput }),
  response: checkout,
});

export const confirmCheckout = defineCall({
  summary: 'Confirm a checkout of changes whose dueMRU is 0',
  method: 'POST',
  path: '/checkouts/:id/confirm',
  access: 'signed_in',
  params: byId,
  response: checkout,
});
