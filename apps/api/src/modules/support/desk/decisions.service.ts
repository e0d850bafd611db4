import { compareAmounts, subtractAmount, type Amount } from '@intercity/core/rules/money';
import { plusMinutes } from '@intercity/core/rules/time';
import type { Tx } from '../../../context';
import { found, Refusal } from '../../../refusal';
import { lockAccount, notify, recordStaffAction } from '../../identity';
import {
  cancelOrder,
  findPayment,
  lockOrder,
  lockOrdersWithMoneyOf,
  lockReference,
  markRefundPaid,
  moneyKept,
  orderClosed,
  refundPayment,
  settleAsFailed,
  settleAsPaid,
  type StoredOrder,
  type StoredPayment,
} from '../../sales';
import { tellBuyer } from '../../transport';
import { CLOSABLE } from './order-files.service';
import { paymentRejected } from '../support.notices';

// What an agent decides about an order's money. Each function audits its decision and returns the order's id.

const CLAIM_MINUTES = 30;

interface Decision {
  amountMRU?: Amount;
  reason: string;
}

/** `order` is the first that the payment was made for. */
export async function lockPayment(tx: Tx, paymentId: string): Promise<{ order: StoredOrder; payment: StoredPayment }> {
  const order = found((await lockOrdersWithMoneyOf(tx, found(await findPayment(tx, paymentId))))[0]);
  return { order, payment: found(await findPayment(tx, paymentId)) };
}

export async function refundByAgent(tx: Tx, agentId: string, paymentId: string, decision: Decision): Promise<string> {
  const { order, payment } = await lockPayment(tx, paymentId);
  const { amountMRU = subtractAmount(payment.amountMRU, payment.refundedMRU) } = decision;
  if (compareAmounts(amountMRU, '0') === 0) throw new Refusal('refund_exceeds_payment');
  // The wallet number went with the account, so there is nowhere to send the money.
  if (payment.walletPhoneSealed === null) throw new Refusal('wrong_status');
  await recordStaffAction(tx, agentId, 'refund.grant', paymentId, { amountMRU });
  const note = (await lockAccount(tx, found(payment.userId))) ? decision.reason : undefined;
  await refundPayment(tx, paymentId, { amountMRU, reason: 'support', note });
  return order.id;
}

async function lockRefund(tx: Tx, refundId: string): Promise<StoredOrder> {
  const { paymentId } = found(
    await tx.db.maybe<{ paymentId: string }>(`SELECT payment_id FROM refunds WHERE id = $1`, [refundId]),
  );
  return (await lockPayment(tx, paymentId)).order;
}

export async function claimPayout(tx: Tx, agentId: string, refundId: string): Promise<string> {
  const order = await lockRefund(tx, refundId);
  const owed = await tx.db.maybe(`SELECT id FROM refunds WHERE id = $1 AND status = 'owed'`, [refundId]);
  if (!owed) throw new Refusal('wrong_status');
  const claimed = await tx.db.run(
    `INSERT INTO refund_claims AS c VALUES ($1, $2, $3)
     ON CONFLICT (refund_id) DO UPDATE SET agent_id = $2, expires_at = $3 WHERE c.agent_id = $2 OR c.expires_at <= $4`,
    [refundId, agentId, plusMinutes(tx.now(), CLAIM_MINUTES), tx.now()],
  );
  if (claimed === 0) throw new Refusal('refund_claimed');
  await recordStaffAction(tx, agentId, 'refund.claim', refundId);
  return order.id;
}

/** Needs no claim: it records money that has already gone. */
export async function payOut(tx: Tx, agentId: string, refundId: string, reference: string): Promise<string> {
  const order = await lockRefund(tx, refundId);
  await markRefundPaid(tx, refundId, { reference, paidBy: agentId });
  await recordStaffAction(tx, agentId, 'refund.pay', refundId);
  return order.id;
}

async function lockUnsettledPayment(tx: Tx, paymentId: string): Promise<StoredPayment> {
  const { payment } = await lockPayment(tx, paymentId);
  if (!payment.needsReview) throw new Refusal('wrong_status');
  return payment;
}

export async function confirmByAgent(tx: Tx, agentId: string, paymentId: string, reference: string): Promise<string> {
  const payment = await lockUnsettledPayment(tx, paymentId);
  // One line of a statement must not pay for two orders. Its lock comes after the order's, and is the last.
  await lockReference(tx, reference);
  const earlier = await tx.db.maybe(
    `SELECT id FROM payments WHERE upper(provider_ref) = upper($1) AND wallet = $2 AND succeeded_at IS NOT NULL`,
    [reference, payment.wallet],
  );
  if (earlier) throw new Refusal('reference_used');
  await settleAsPaid(tx, payment, reference);
  await recordStaffAction(tx, agentId, 'payment.confirm', paymentId);
  return payment.parts[0].orderId;
}

export async function rejectByAgent(tx: Tx, agentId: string, paymentId: string): Promise<string> {
  const payment = await lockUnsettledPayment(tx, paymentId);
  await settleAsFailed(tx, payment, 'refused');
  const facts = { subject: payment.parts[0].subject, amountMRU: payment.amountMRU };
  await notify(tx, payment.userId, paymentRejected, facts, { screen: 'payment', id: paymentId });
  await recordStaffAction(tx, agentId, 'payment.reject', paymentId);
  return payment.parts[0].orderId;
}

export async function closeByAgent(
  tx: Tx,
  agentId: string,
  orderId: string,
  { amountMRU, reason }: Decision,
): Promise<string> {
  const order = await lockOrder(tx, orderId);
  if (!CLOSABLE.includes(order.status)) throw new Refusal('wrong_status');
  const payment = order.paidAt && order.paymentId ? await findPayment(tx, order.paymentId) : undefined;
  const refundable = payment?.wallet === 'cash' || payment?.walletPhoneSealed ? moneyKept(order) : '0';
  const refundMRU = amountMRU ?? refundable;
  if (compareAmounts(refundMRU, refundable) > 0) throw new Refusal('refund_exceeds_payment');
  await cancelOrder(tx, order, 'support', refundMRU);
  if (order.userId === null || (await lockAccount(tx, order.userId)))
    await tx.db.run(`INSERT INTO order_closures VALUES ($1, $2)`, [orderId, reason]);
  const { subject, startsAt } = order;
  await tellBuyer(tx, order, orderClosed, { subject, startsAt });
  await recordStaffAction(tx, agentId, 'order.close', orderId, { refundMRU });
  return orderId;
}
