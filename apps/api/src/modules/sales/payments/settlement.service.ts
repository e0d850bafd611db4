import type { FailureReason, RefundReason } from '@intercity/core/contract/sales/payments';
import { pointsEarned } from '@intercity/core/rules/sales/loyalty';
import type { Tx } from '../../../context';
import { found } from '../../../refusal';
import { recordPoints } from '../loyalty/ledger.service';
import { confirmOrder, lockOrder, reviveOrder } from '../orders/lifecycle.service';
import { CANCELLATION_REASONS, type StoredOrder } from '../orders/stored-order';
import { eraseWalletNumbers } from './history.service';
import { refundPayment } from './refunds.service';
import type { StoredPayment } from './stored-payment';

// A wallet's answer, its notification and an agent's decision all end here. Each may come late, or more than once.

type PaymentKey = Pick<StoredPayment, 'id' | 'orderId'>;
type Paid = Pick<StoredPayment, 'amountMRU' | 'orderRevision'>;

/** Lets the order be changed, or paid another way, unless a later attempt has taken this one's place. */
async function unfreezeOrder(tx: Tx, { id, orderId }: PaymentKey): Promise<void> {
  await tx.db.run(`UPDATE orders SET payment_under_way = false WHERE id = $1 AND payment_id = $2`, [orderId, id]);
}

/** Stops waiting for a hosted page, so that the order can be paid another way. A later success still counts. */
export async function leavePage(tx: Tx, key: PaymentKey, { forReview }: { forReview: boolean }): Promise<void> {
  await lockOrder(tx, key.orderId);
  const left = await tx.db.run(
    `UPDATE payments SET abandoned = true, needs_review = needs_review OR $2 WHERE id = $1 AND status = 'initiated'`,
    [key.id, forReview],
  );
  if (left > 0) await unfreezeOrder(tx, key);
}

/** Null when the order now holds what this payment paid for. */
async function reasonToRefund(tx: Tx, order: StoredOrder, payment: Paid): Promise<RefundReason | null> {
  if (order.paidAt) return 'paid_twice';
  if (order.endedBy && order.endedBy !== 'deadline') return CANCELLATION_REASONS[order.endedBy];
  if (order.revision !== payment.orderRevision) return 'order_changed';
  return order.status === 'pending_payment' || (await reviveOrder(tx, order)) ? null : 'paid_too_late';
}

/** The money has arrived: it confirms the order, or is owed back in full. This holds even for a payment given up as failed. */
export async function settleAsPaid(tx: Tx, key: PaymentKey, reference: string): Promise<void> {
  const order = await lockOrder(tx, key.orderId);
  const payment = await tx.db.maybe<Paid>(
    `UPDATE payments SET status = 'succeeded', provider_ref = $2, succeeded_at = $3, next_check_at = NULL, failure_reason = NULL, needs_review = false
     WHERE id = $1 AND succeeded_at IS NULL RETURNING amount_mru, order_revision`,
    [key.id, reference, tx.now()],
  );
  if (!payment) return;
  const reason = await reasonToRefund(tx, order, payment);
  if (reason) {
    await unfreezeOrder(tx, key);
    await refundPayment(tx, order, { paymentId: key.id, amountMRU: payment.amountMRU, reason });
  } else {
    await confirmOrder(tx, order, key.id);
    await recordPoints(tx, {
      userId: order.userId,
      orderId: order.id,
      points: pointsEarned(payment.amountMRU),
      reason: 'earned',
    });
  }
}

/** No money came. With `no_answer` that is not certain, so the payment goes to support. */
export async function settleAsFailed(tx: Tx, key: PaymentKey, reason: FailureReason): Promise<void> {
  const order = await lockOrder(tx, key.orderId);
  const changed = await tx.db.run(
    `UPDATE payments SET status = 'failed', failure_reason = $2, needs_review = $3, next_check_at = NULL
     WHERE id = $1 AND (status = 'initiated' OR (status = 'failed' AND needs_review))`,
    [key.id, reason, reason === 'no_answer'],
  );
  if (changed === 0) return;
  await unfreezeOrder(tx, key);
  await eraseWalletNumbers(tx, found(order.userId));
}
