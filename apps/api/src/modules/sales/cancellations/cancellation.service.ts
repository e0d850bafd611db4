import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import { compareAmounts, excessOf, sumAmounts, type Amount } from '@intercity/core/rules/money';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { endOrder } from '../orders/lifecycle.service';
import { updateOrder } from '../orders/order-updates.service';
import { CANCELLATION_REASONS, cancellationTerms, worthOf, type StoredOrder, type Worth } from '../orders/stored-order';
import { refundOrder } from '../payments/refunds.service';

export type Canceller = keyof typeof CANCELLATION_REASONS;

/**
 * Settles the money of a part of a locked, paid order that has been cancelled. Its points return only with all of its
 * money, and what does not go back is forfeited.
 */
export async function refundCancelledPart(
  tx: Tx,
  order: StoredOrder,
  by: Canceller,
  part: Worth & { subject: OrderSubject },
  refundMRU: Amount = part.amountMRU,
): Promise<StoredOrder> {
  const lostMRU = excessOf(part.amountMRU, refundMRU);
  const points = Math.min(part.points, worthOf(order).points);
  const lostPoints = lostMRU === '0' ? 0 : points;
  const kept = await updateOrder(tx, order, {
    forfeitedMRU: sumAmounts([order.forfeitedMRU, lostMRU]),
    forfeitedPoints: order.forfeitedPoints + lostPoints,
  });
  return refundOrder(tx, kept, {
    amountMRU: refundMRU,
    points: points - lostPoints,
    subject: part.subject,
    reason: CANCELLATION_REASONS[by],
  });
}

/**
 * Cancels a locked order and refunds this much, by default all that it is still worth. The orders that add to it end with
 * it, and are refunded only if it is refunded in full.
 */
export async function cancelOrder(tx: Tx, order: StoredOrder, by: Canceller, refundMRU?: Amount): Promise<StoredOrder> {
  const ended = await endOrder(tx, order, 'cancelled', by);
  if (!ended.paidAt) return ended;
  const worth = worthOf(ended);
  const isInFull = excessOf(worth.amountMRU, refundMRU ?? worth.amountMRU) === '0';
  const cancelled = await refundCancelledPart(tx, ended, by, { ...worth, subject: ended.subject }, refundMRU);
  const parts = await tx.db.many<StoredOrder>(`SELECT * FROM orders WHERE part_of = $1 AND ended_by IS NULL`, [
    order.id,
  ]);
  for (const part of parts) await cancelOrder(tx, part, by, isInFull ? undefined : '0');
  return cancelled;
}

/** With the refund that the traveller was shown, refuses a cancellation whose refund is now another. */
export function assertRefundAsShown(terms: { refundMRU: Amount }, expectedRefundMRU: Amount = terms.refundMRU): void {
  if (compareAmounts(expectedRefundMRU, terms.refundMRU) !== 0) throw new Refusal('refund_changed', terms);
}

/** A traveller's cancellation of their own, locked order. Repeating it changes nothing. */
export async function cancelOwnOrder(tx: Tx, order: StoredOrder, expectedRefundMRU?: Amount): Promise<void> {
  if (order.endedBy === 'traveller' && order.replacedById === null) return;
  // Its payment may still arrive, and must then be refunded instead of reviving it.
  if (order.endedBy === 'deadline' && order.paymentId)
    return void (await endOrder(tx, order, 'cancelled', 'traveller'));
  const terms = cancellationTerms(order, tx.now());
  if (!terms) throw new Refusal('not_cancellable');
  assertRefundAsShown(terms, expectedRefundMRU);
  await cancelOrder(tx, order, 'traveller', terms.refundMRU);
}
