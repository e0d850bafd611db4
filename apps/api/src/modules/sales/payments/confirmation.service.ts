import { excessOf } from '@intercity/core/rules/money';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { assertPayable, storeCheckout } from '../checkouts/checkouts.service';
import { holdingsOfOrder, recordMovements, type Movement } from '../ledger/ledger.service';
import { inventoryOf } from '../orders/inventory';
import { endOrder } from '../orders/lifecycle.service';
import { updateOrder } from '../orders/order-updates.service';
import { assertNoPaymentUnderWay, readOrder } from '../orders/orders.service';
import { amountDue, worthOf, type StoredOrder } from '../orders/stored-order';
import { drawOn, refundOrder } from './refunds.service';

/** Ends an order in favour of its change. Its points return, and its money moves over or, beyond the new total, goes back. */
async function carryCredit(tx: Tx, replaced: StoredOrder, change: StoredOrder): Promise<void> {
  const ended = await endOrder(tx, replaced, 'cancelled', 'traveller');
  const surplus = { amountMRU: excessOf(change.creditMRU, change.totalMRU), points: change.creditPoints };
  const rest = await refundOrder(tx, ended, { ...surplus, reason: 'cheaper_change' });
  const carriedMRU = worthOf(rest).amountMRU;
  // It goes back through its payment, so that a later refund knows which wallet it came from.
  const movements = drawOn(await holdingsOfOrder(tx, rest.id), carriedMRU).flatMap((held): Movement[] => [
    { ...held, kind: 'credit', from: 'seller', to: 'payment' },
    {
      ...held,
      kind: 'credit',
      from: 'payment',
      to: 'seller',
      orderId: change.id,
      organizationId: change.organizationId,
    },
  ]);
  await recordMovements(tx, movements);
  await updateOrder(tx, rest, { carriedMRU, replacedById: change.id });
}

/** Marks locked orders that hold their seats or dates as paid, and puts each change in the place of its old order. */
export async function confirmOrders(
  tx: Tx,
  orders: StoredOrder[],
  paidBy: Pick<StoredOrder, 'checkoutId' | 'paymentId'>,
): Promise<StoredOrder[]> {
  const confirmed: StoredOrder[] = [];
  for (const order of orders) {
    const replaced = order.replacesId ? await readOrder(tx, order.replacesId) : undefined;
    const paid = await updateOrder(tx, order, {
      status: 'confirmed',
      expiresAt: null,
      endedBy: null,
      endedAt: null,
      pointsHeld: order.pointsUsed,
      moneyState: 'paid',
      paidAt: tx.now(),
      paymentId: paidBy.paymentId ?? replaced?.paymentId ?? null,
      checkoutId: replaced?.checkoutId ?? paidBy.checkoutId,
    });
    if (replaced) await carryCredit(tx, replaced, paid);
    await inventoryOf(tx, paid).confirm(tx, paid);
    confirmed.push(paid);
  }
  return confirmed;
}

/** For locked orders that cost nothing, or no more than their credit. Repeating it changes nothing. */
export async function confirmWithoutPayment(tx: Tx, orders: StoredOrder[]): Promise<StoredOrder[]> {
  if (orders.every(({ paidAt }) => paidAt !== null)) return orders;
  await assertPayable(tx, orders);
  orders.forEach(assertNoPaymentUnderWay);
  const owing = orders.find((order) => amountDue(order) !== '0');
  if (owing) throw new Refusal(owing.replacesId ? 'payment_due' : 'not_changeable');
  return confirmOrders(tx, orders, { checkoutId: await storeCheckout(tx, orders), paymentId: null });
}
