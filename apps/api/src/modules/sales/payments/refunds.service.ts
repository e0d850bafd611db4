import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { RefundReason } from '@intercity/core/contract/sales/payments';
import { compareAmounts, leastAmount, subtractAmount, sumAmounts, type Amount } from '@intercity/core/rules/money';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { lockAccount, notify } from '../../identity';
import { holdingsOfOrder, holdingsOfPayment, recordMovements, type Holding } from '../ledger/ledger.service';
import { lockOrders } from '../orders/locks.service';
import { readOrder } from '../orders/orders.service';
import { updateOrder } from '../orders/order-updates.service';
import { moneyKept, type StoredOrder } from '../orders/stored-order';
import { refundOwed, refundPaid } from './payments.notices';
import { accountsOf, gatewayOf, type StoredPayment } from './stored-payment';

interface Grounds {
  reason: RefundReason;
  subject: OrderSubject;
  /** An agent's own words. */
  note?: string;
}

/** Takes an amount out of some holdings, the first ones first. */
export function drawOn(holdings: Holding[], amountMRU: Amount): Holding[] {
  let left = amountMRU;
  const drawn = holdings.map((holding) => {
    const taken = leastAmount(holding.amountMRU, left);
    left = subtractAmount(left, taken);
    return { ...holding, amountMRU: taken };
  });
  if (left !== '0') throw new Refusal('refund_exceeds_payment');
  return drawn.filter((holding) => holding.amountMRU !== '0');
}

/** Records that an owed refund's money has gone. Lock the orders of its payment first. */
export async function markRefundPaid(
  tx: Tx,
  refundId: string,
  { reference = null, paidBy = null }: { reference?: string | null; paidBy?: string | null },
): Promise<void> {
  const refund = await tx.db.maybe<Omit<Grounds, 'note'> & { paymentId: string; amountMRU: Amount }>(
    `UPDATE refunds SET status = 'paid', reference = $2, paid_by = $3, paid_at = $4 WHERE id = $1 AND status = 'owed'
     RETURNING payment_id, amount_mru, reason, subject`,
    [refundId, reference, paidBy, tx.now()],
  );
  if (!refund) throw new Refusal('wrong_status');
  const { paymentId, ...facts } = refund;
  // Two orders of one payment can be refunded under different locks, so its row is locked before its refunds are summed.
  const payment = await tx.db.one<StoredPayment>(`SELECT * FROM payments WHERE id = $1 FOR NO KEY UPDATE`, [paymentId]);
  await tx.db.run(
    `UPDATE payments SET status = 'refunded'
     WHERE id = $1 AND amount_mru = (SELECT sum(amount_mru) FROM refunds WHERE payment_id = $1 AND status = 'paid')`,
    [paymentId],
  );
  const shares = await tx.db.many<Holding>(
    `SELECT order_id, organization_id, payment_id, amount_mru FROM ledger_entries
     WHERE payment_id = $1 AND order_id IS NOT NULL AND refund_id = $2`,
    [paymentId, refundId],
  );
  const paid = {
    kind: 'refund_paid',
    from: accountsOf(payment).refunds,
    to: 'payer',
    refundId,
    actorId: paidBy,
  } as const;
  await recordMovements(
    tx,
    shares.map((share) => ({ ...share, ...paid })),
  );
  await notify(tx, payment.userId, refundPaid, facts, { screen: 'payment', id: paymentId });
}

/** Owes these shares of one payment back to its payer, as one refund, and tells them. */
export async function oweRefund(
  tx: Tx,
  paymentId: string,
  shares: Holding[],
  { reason, subject, note }: Grounds,
): Promise<void> {
  const amountMRU = sumAmounts(shares.map((share) => share.amountMRU));
  const payment = await tx.db.one<StoredPayment>(
    `UPDATE payments SET refunded_mru = refunded_mru + $2 WHERE id = $1 RETURNING *`,
    [paymentId, amountMRU],
  );
  const counterId = payment.wallet === 'cash' ? shares[0]?.organizationId : null;
  const { refundId } = await tx.db.one<{ refundId: string }>(
    `INSERT INTO refunds (payment_id, amount_mru, reason, subject, note, counter_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id AS refund_id`,
    [paymentId, amountMRU, reason, JSON.stringify(subject), note ?? null, counterId, tx.now()],
  );
  const { takings: from, refunds: to } = accountsOf(payment);
  await recordMovements(
    tx,
    shares.map((share) => ({ ...share, kind: 'refund', from, to, refundId })),
  );
  if (gatewayOf(tx, payment.wallet)?.refundsAtOnce)
    await markRefundPaid(tx, refundId, { reference: `${payment.providerRef ?? paymentId}-R` });
  else
    await notify(tx, payment.userId, refundOwed, { subject, amountMRU, reason }, { screen: 'payment', id: paymentId });
}

export interface OrderRefund extends Omit<Grounds, 'subject'> {
  amountMRU: Amount;
  /** The spent points that return with it. All of them do once the order keeps no money. */
  points?: number;
  /** By default the whole order's. */
  subject?: OrderSubject;
  /** Refunds this payment alone. By default the newest goes back first. */
  paymentId?: string;
}

/** Gives back part or all of a locked, paid order's money, each payment's to where it came from. */
export async function refundOrder(tx: Tx, order: StoredOrder, refund: OrderRefund): Promise<StoredOrder> {
  const { amountMRU, points = 0, subject = order.subject, paymentId, ...grounds } = refund;
  const holdings = (await holdingsOfOrder(tx, order.id)).filter(
    (held) => held.paymentId === (paymentId ?? held.paymentId),
  );
  const drawn = drawOn(holdings, amountMRU);
  const keepsNothing = compareAmounts(amountMRU, moneyKept(order)) === 0;
  // The order first: its checkout's row is locked before any payment's.
  const refunded = await updateOrder(tx, order, {
    refundedMRU: sumAmounts([order.refundedMRU, amountMRU]),
    ...(keepsNothing ? { pointsHeld: 0, forfeitedPoints: 0 } : { pointsHeld: order.pointsHeld - points }),
  });
  for (const held of drawn) await oweRefund(tx, held.paymentId, [held], { ...grounds, subject });
  return refunded;
}

/** Locks the orders that a payment was made for, and those to which changes have since carried its money. */
export async function lockOrdersWithMoneyOf(tx: Tx, { id, userId, parts }: StoredPayment): Promise<StoredOrder[]> {
  // Only the payer can carry money further, so with their lock the list cannot grow.
  if (userId) await lockAccount(tx, userId);
  return lockOrders(
    tx,
    [...parts, ...(await holdingsOfPayment(tx, id))].map(({ orderId }) => orderId),
  );
}

/**
 * Gives back this much of one payment, or all that is left, from one order or from whichever have its money. Returns the
 * amount. Lock them with `lockOrdersWithMoneyOf`.
 */
export async function refundPayment(
  tx: Tx,
  paymentId: string,
  { orderId, amountMRU, ...grounds }: Omit<Grounds, 'subject'> & { orderId?: string; amountMRU?: Amount },
): Promise<Amount> {
  const holdings = (await holdingsOfPayment(tx, paymentId)).filter(
    (held) => held.orderId === (orderId ?? held.orderId),
  );
  if (holdings.length === 0) throw new Refusal('refund_exceeds_payment');
  const drawn = amountMRU ? drawOn(holdings, amountMRU) : holdings;
  for (const held of drawn)
    await refundOrder(tx, await readOrder(tx, held.orderId), { ...grounds, amountMRU: held.amountMRU, paymentId });
  return sumAmounts(drawn.map((held) => held.amountMRU));
}
