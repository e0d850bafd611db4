import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import { isOverdue } from '@intercity/core/rules/sales/deadlines';
import { chargesOf, priceOrder } from '@intercity/core/rules/sales/pricing';
import type { Instant } from '@intercity/core/rules/time';
import type { Tx } from '../../../kernel/context';
import { inventoryOf } from './inventory';
import { updateOrder } from './order-updates.service';
import { assertNoPaymentUnderWay, reviseOrder } from './orders.service';
import type { StoredOrder } from './stored-order';

export type Ender = NonNullable<StoredOrder['endedBy']>;

/** Frees what a locked order holds. The points of a paid one come back only with its money, which is the caller's affair. */
export async function endOrder(tx: Tx, order: StoredOrder, status: OrderStatus, endedBy: Ender): Promise<StoredOrder> {
  const ended = await updateOrder(tx, order, {
    status,
    endedBy,
    // For a missed deadline, the deadline itself, however late the timer came.
    endedAt: order.endedAt ?? (isOverdue(order, tx.now()) ? order.expiresAt : tx.now()),
    expiresAt: null,
    pointsHeld: order.paidAt ? order.pointsHeld : 0,
  });
  await inventoryOf(tx, order).release(tx, ended);
  return ended;
}

/** The traveller has let go of all that an unpaid order held. One that ever had a payment stays in view, as its record. */
export async function dropOrder(tx: Tx, order: StoredOrder): Promise<void> {
  assertNoPaymentUnderWay(order);
  await updateOrder(tx, await endOrder(tx, order, 'cancelled', 'traveller'), { isDropped: order.paymentId === null });
}

/** Takes a dropped order up again, with its choice about points. The caller then gives it what it is to hold. */
export async function reopenOrder(tx: Tx, order: StoredOrder, expiresAt: Instant): Promise<StoredOrder> {
  const open = { status: 'pending_payment', endedBy: null, endedAt: null, isDropped: false, expiresAt } as const;
  const reopened = await updateOrder(tx, order, { ...open, ...priceOrder(chargesOf(order), 0), usePoints: null });
  return reviseOrder(tx, reopened, { usePoints: order.usePoints ?? undefined, replaces: null });
}
