import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import type { Href } from 'expo-router';
import type { ComponentType } from 'react';

/** What a higher area adds to the checkout, which itself knows only orders. */
export interface CheckoutSlots {
  /** Under an order's heading: what can still be chosen for it. */
  Options: ComponentType<{ order: Order; checkout: Checkout }>;
  /** Under the orders: something to add before paying, through `gatherCheckout` and `showCheckout`. */
  Offer?: ComponentType<{ checkout: Checkout }>;
  /** The way on, once the time to pay has run out for the `lapsed` bookings. The `rest` are still held. */
  Retake: ComponentType<{ lapsed: Order[]; rest: Order[] }>;
  /** Lets go of an unpaid order's seats or dates. */
  dropOrder: (order: Order) => Promise<unknown>;
  /** Stores a paid order's ticket or reservation on the phone. */
  keepOrder: (order: Order) => Promise<unknown>;
  /** Where a paid checkout leads. */
  paidHref: (first: Order, checkout: Checkout) => Href;
}
