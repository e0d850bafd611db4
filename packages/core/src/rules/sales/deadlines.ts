import type { Order } from '../../contract/sales/orders';
import type { Instant } from '../time';

interface Deadlined {
  expiresAt: Instant | null;
}

/** An order that waits for an answer or a payment is over at its deadline, whether or not anything has ended it yet. */
export function isOverdue({ expiresAt }: Deadlined, now: Instant): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** Null once any of them no longer waits. */
export function earliestDeadline(orders: readonly Deadlined[]): Instant | null {
  return orders.map(({ expiresAt }) => expiresAt ?? '').sort()[0] || null;
}

/** Its deadline ended it, or is about to be found to have. */
export function hasRunOut(order: Pick<Order, 'expiresAt' | 'endedBy'>, now: Instant): boolean {
  return order.endedBy === 'deadline' || isOverdue(order, now);
}

export function isPayable(order: Pick<Order, 'expiresAt' | 'status'>, now: Instant): boolean {
  return order.status === 'pending_payment' && !isOverdue(order, now);
}
