import type { RefundReason } from '@intercity/core/contract/sales/payments';
import { pointsKept } from '@intercity/core/rules/sales/loyalty';
import { compareAmounts, type Amount } from '@intercity/core/rules/money';
import type { Tx } from '../../../context';
import { found, Refusal } from '../../../refusal';
import { recordPoints } from '../loyalty/ledger.service';
import { notify } from '../../identity';
import type { StoredOrder } from '../orders/stored-order';
import { eraseWalletNumbers } from './history.service';
import { refundOwed, refundPaid } from './payments.notices';
import { gatewayOf, type StoredPayment } from './stored-payment';

export interface RefundRequest {
  paymentId: string;
  amountMRU: Amount;
  reason: RefundReason;
  note?: string;
}

/** Takes back the earned points in proportion, and gives back the spent ones once all the money is refunded. */
async function unwindPoints(tx: Tx, order: StoredOrder, { amountMRU, refundedMRU }: StoredPayment): Promise<void> {
  const owner = { userId: order.userId, orderId: order.id };
  const returned = compareAmounts(refundedMRU, amountMRU) === 0 ? order.pointsHeld : 0;
  await recordPoints(tx, {
    ...owner,
    reason: 'taken_back',
    points: pointsKept(amountMRU, refundedMRU) - pointsKept(amountMRU, order.refundedMRU),
  });
  await recordPoints(tx, { ...owner, reason: 'returned', points: returned });
  await tx.db.run(`UPDATE orders SET refunded_mru = $2, points_held = points_held - $3 WHERE id = $1`, [
    order.id,
    refundedMRU,
    returned,
  ]);
}

/** Owes part or all of one of a locked order's payments back to its payer, tells them, and returns the refund's id. */
export async function refundPayment(
  tx: Tx,
  order: StoredOrder,
  { paymentId, amountMRU, reason, note }: RefundRequest,
): Promise<string> {
  const payment = await tx.db.maybe<StoredPayment>(
    `UPDATE payments SET refunded_mru = refunded_mru + $3
     WHERE id = $1 AND order_id = $2 AND status = 'succeeded' AND refunded_mru + $3 <= amount_mru RETURNING *`,
    [paymentId, order.id, amountMRU],
  );
  if (!payment) throw new Refusal('refund_exceeds_payment');
  const { id } = await tx.db.one<{ id: string }>(
    `INSERT INTO refunds (payment_id, amount_mru, reason, note, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [paymentId, amountMRU, reason, note ?? null, tx.now()],
  );
  // A late or second payment never confirmed the order, so it earned and spent nothing.
  if (order.paidAt && order.paymentId === paymentId) await unwindPoints(tx, order, payment);
  if (gatewayOf(tx, payment.wallet)?.refundsAtOnce)
    await markRefundPaid(tx, id, `${payment.providerRef ?? paymentId}-R`);
  else
    await notify(
      tx,
      payment.userId,
      refundOwed,
      { subject: payment.receipt.subject, amountMRU, reason },
      { screen: 'payment', id: paymentId },
    );
  return id;
}

/** Records that an owed refund's money has gone. Lock its order first. */
export async function markRefundPaid(tx: Tx, refundId: string, reference: string): Promise<void> {
  const refund = await tx.db.maybe<RefundRequest>(
    `UPDATE refunds SET status = 'paid', reference = $2, paid_at = $3 WHERE id = $1 AND status = 'owed' RETURNING payment_id, amount_mru, reason`,
    [refundId, reference, tx.now()],
  );
  if (!refund) throw new Refusal('wrong_status');
  const { userId, receipt } = found(
    await tx.db.maybe<StoredPayment>(
      `UPDATE payments SET status = CASE
         WHEN amount_mru = (SELECT sum(amount_mru) FROM refunds WHERE payment_id = $1 AND status = 'paid') THEN 'refunded' ELSE status END
       WHERE id = $1 RETURNING user_id, receipt`,
      [refund.paymentId],
    ),
  );
  const { amountMRU, reason, paymentId } = refund;
  await notify(
    tx,
    userId,
    refundPaid,
    { subject: receipt.subject, amountMRU, reason },
    { screen: 'payment', id: paymentId },
  );
  await eraseWalletNumbers(tx, userId);
}
