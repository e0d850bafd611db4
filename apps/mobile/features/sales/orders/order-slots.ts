import type { ComponentType } from 'react';

/** The places of a ticket's or a reservation's screen that a higher area fills. */
export interface OrderSlots<Order> {
  /** At the top: a change that concerns this order. */
  Notice: ComponentType<{ orderId: string }>;
  /** Under the order's details: its journey, and what would complete it. */
  Related: ComponentType<{ order: Order }>;
}
