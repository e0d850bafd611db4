import type { FailureReason, RefundReason } from '@intercity/core/contract/sales/payments';
import { moneyStateOf } from '@intercity/core/rules/sales/money-state';
import type { Tx } from '../../../kernel/context';
import { areSelling, lockAccount } from '../../identity';
import { found } from '../../../lib/refusal';
import { recordMovements, type Holding, type Movement } from '../ledger/ledger.service';
import { pointsBalance } from '../loyalty/points.service';
import { changesStand } from '../checkouts/checkouts.service';
import { inventoryOf } from '../orders/inventory';
import { lockInventories } from '../orders/locks.service';
import { updateOrder } from '../orders/order-updates.service';
import { pointsToReserve } from '../orders/orders.service';
import { CANCELLATION_REASONS, type StoredOrder } from '../orders/stored-order';
import { confirmOrders } from './confirmation.service';
import { oweRefund } from './refunds.service';
import { accountsOf, attemptOf, lockOrdersOf, type StoredPayment } from './stored-payment';

// A wallet's answer, its notification, an agent's decision and cash all end here. Each may come late, or more than once.

type PaymentKey = Pick<StoredPayment, 'id' | 'parts' | 'userId'>;

/** Call it whenever an attempt at paying these locked orders has changed without confirming them. */
export async function reviewAttempts(tx: Tx, orders: StoredOrder[]): Promise<void> {
  for (const order of orders.filter(({ paidAt }) => paidAt === null)) {
    const attempts = await tx.db.many<StoredPayment>(
      `SELECT p.* FROM checkout_items JOIN payments p USING (checkout_id) WHERE order_id = $1`,
      [order.id],
    );
    await updateOrder(tx, order, { moneyState: moneyStateOf(attempts.map(attemptOf)) });
  }
}

/** Stops waiting for a hosted page, so that its orders can be paid another way. A later success still counts. */
export async function leavePage(tx: Tx, key: PaymentKey, { forReview }: { forReview: boolean }): Promise<void> {
  const orders = await lockOrdersOf(tx, key);
  await tx.db.run(
    `UPDATE payments SET abandoned = true, needs_review = needs_review OR $2 WHERE id = $1 AND status = 'initiated'`,
    [key.id, forReview],
  );
  await reviewAttempts(tx, orders);
}

/** For money that comes after a deadline: takes back the points, seats and dates of all of these orders, or of none. */
async function retakeAll(tx: Tx, userId: string | null, lapsed: StoredOrder[]): Promise<boolean> {
  // A deleted account could never open its ticket.
  if (userId === null || !(await lockAccount(tx, userId))) return false;
  const sellerIds = lapsed.map(({ organizationId }) => organizationId);
  if (!(await areSelling(tx, sellerIds))) return false;
  const points = lapsed.reduce((sum, order) => sum + pointsToReserve(order), 0);
  if (points > 0 && (await pointsBalance(tx, userId)) < points) return false;
  await lockInventories(
    tx,
    lapsed.map(({ inventoryId }) => inventoryId),
  );
  await tx.db.run(`SAVEPOINT retake`);
  for (const order of lapsed) {
    if (await inventoryOf(tx, order).retake(tx, order)) continue;
    await tx.db.run(`ROLLBACK TO retake`);
    return false;
  }
  return true;
}

/** Null when every order now holds what this payment paid for. */
async function reasonToRefund(
  tx: Tx,
  orders: StoredOrder[],
  { parts, userId }: StoredPayment,
): Promise<RefundReason | null> {
  for (const { id, paidAt, endedBy, revision } of orders) {
    if (paidAt) return 'paid_twice';
    if (endedBy && endedBy !== 'deadline') return CANCELLATION_REASONS[endedBy];
    if (!parts.some((part) => part.orderId === id && part.revision === revision)) return 'order_changed';
  }
  const lapsed = orders.filter(({ endedBy }) => endedBy !== null);
  const isInTime = (await changesStand(tx, orders)) && (lapsed.length === 0 || (await retakeAll(tx, userId, lapsed)));
  return isInTime ? null : 'paid_too_late';
}

/** The money has arrived: it confirms all of its orders, or is owed back in full. This holds even for a payment given up as failed. */
export async function settleAsPaid(tx: Tx, key: PaymentKey, reference: string | null): Promise<void> {
  const orders = await lockOrdersOf(tx, key);
  const payment = await tx.db.maybe<StoredPayment>(
    `UPDATE payments SET status = 'succeeded', provider_ref = $2, succeeded_at = $3, number = nextval('receipt_numbers'),
                         next_check_at = NULL, failure_reason = NULL, needs_review = false
     WHERE id = $1 AND succeeded_at IS NULL RETURNING *`,
    [key.id, reference, tx.now()],
  );
  if (!payment) return;
  const { id: paymentId, checkoutId, takenBy: actorId } = payment;
  const shares = payment.parts.map(({ orderId, amountMRU }): Holding => {
    const { organizationId } = found(orders.find(({ id }) => id === orderId));
    return { orderId, organizationId, paymentId, amountMRU };
  });
  await recordMovements(tx, [
    { kind: 'payment', from: 'payer', to: 'payment', amountMRU: payment.amountMRU, paymentId, actorId },
    ...shares.map((share): Movement => ({
      ...share,
      kind: 'sale',
      from: 'payment',
      to: accountsOf(payment).takings,
      actorId,
    })),
  ]);
  const reason = await reasonToRefund(tx, orders, payment);
  if (!reason) return void (await confirmOrders(tx, orders, { checkoutId, paymentId }));
  await oweRefund(tx, paymentId, shares, { reason, subject: payment.parts[0].subject });
  await reviewAttempts(tx, orders);
}

/**
 * No money came. With `no_answer` that is not certain, so the payment goes to support. A refusal that the wallet does not
 * confirm frees the orders too, but stays among the payments to check.
 */
export async function settleAsFailed(
  tx: Tx,
  key: PaymentKey,
  reason: FailureReason,
  isUnconfirmed = false,
): Promise<void> {
  const orders = await lockOrdersOf(tx, key);
  const changed = await tx.db.run(
    `UPDATE payments SET status = 'failed', failure_reason = $2, needs_review = $3, next_check_at = CASE WHEN $4 THEN next_check_at END
     WHERE id = $1 AND succeeded_at IS NULL AND (next_check_at IS NOT NULL OR needs_review)`,
    [key.id, reason, reason === 'no_answer', isUnconfirmed],
  );
  if (changed === 0) return;
  await reviewAttempts(tx, orders);
}
