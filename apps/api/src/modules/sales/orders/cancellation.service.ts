import { compareAmounts, subtractAmount, type Amount } from '@intercity/core/rules/money';
import { transact, type Context, type Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import { refundPayment } from '../payments/refunds.service';
import { endOrder, lockOwnOrder } from './lifecycle.service';
import { CANCELLATION_REASONS, cancellationTerms, type StoredOrder } from './stored-order';

/** Cancels a locked order and refunds this much, by default all that is left. Cash is refunded at the counter, not here. */
export async function cancelOrder(
  tx: Tx,
  order: StoredOrder,
  by: keyof typeof CANCELLATION_REASONS,
  refundMRU: Amount = subtractAmount(order.totalMRU, order.refundedMRU),
): Promise<void> {
  const cancelled = await endOrder(tx, order, 'cancelled', by);
  if (order.paidAt && order.paymentId && compareAmounts(refundMRU, '0') > 0) {
    await refundPayment(tx, cancelled, {
      paymentId: order.paymentId,
      amountMRU: refundMRU,
      reason: CANCELLATION_REASONS[by],
    });
  }
}

/** A traveller's own cancellation. Repeating it changes nothing. */
export function cancelOwnOrder(
  context: Context,
  request: { userId: string; orderId: string; kind: StoredOrder['kind']; expectedRefundMRU?: Amount },
): Promise<void> {
  return transact(context, async (tx) => {
    const order = await lockOwnOrder(tx, request.userId, request.orderId, request.kind);
    if (order.endedBy === 'traveller') return;
    // Its payment may still arrive, and must then be refunded instead of reviving it.
    if (order.endedBy === 'deadline' && order.paymentId)
      return void (await endOrder(tx, order, 'cancelled', 'traveller'));
    const terms = cancellationTerms(order, tx.now());
    if (!terms) throw new Refusal('not_cancellable');
    if (compareAmounts(request.expectedRefundMRU ?? terms.refundMRU, terms.refundMRU) !== 0)
      throw new Refusal('refund_changed', terms);
    await cancelOrder(tx, order, 'traveller', terms.refundMRU);
  });
}
