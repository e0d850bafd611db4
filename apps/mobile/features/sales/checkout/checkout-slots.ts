import type { Order } from '@intercity/core/contract/sales/orders';
import type { ComponentType } from 'react';

/** What a higher area adds to the checkout, which itself knows only orders. */
export interface CheckoutSlots {
  /** Under an order's heading: what can still be chosen for it. */
  Options: ComponentType<{ order: Order }>;
  /** The way on, once the time to pay has run out. */
  Retake: ComponentType<{ order: Order }>;
  /** Stores a paid order's ticket on the phone. */
  keepOrder: (order: Pick<Order, 'id' | 'kind'>) => Promise<void>;
}
