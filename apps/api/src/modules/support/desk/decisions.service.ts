import { isDeepStrictEqual } from 'node:util';
import { compareAmounts, subtractAmount, type Amount } from '@intercity/core/rules/money';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { OrdersToErase } from '../../../kernel/module';
import { lockAccount, notify, recordStaffAction } from '../../identity';
import {
  cancelOrder,
  findPayment,
  lockOrder,
  lockReference,
  moneyKept,
  orderClosed,
  readOrder,
  refundPayment,
  settleAsFailed,
  settleAsPaid,
  type StoredOrder,
  type StoredPayment,
} from '../../sales';
import { cancelPassengers, readBooking, tellBuyer } from '../../transport';
import { CLOSABLE } from './order-files.service';
import { passengersClosed, paymentRejected } from './desk.notices';
import { lockPayment, refuseOwnMoney } from './own-money.service';

// What an agent decides about an order's money. Each function audits its decision and returns the order's id.

interface Decision {
  amountMRU?: Amount;
  reason: string;
}

export async function refundByAgent(
  tx: Tx,
  agentId: string,
  paymentId: string,
  { reason, ...share }: Decision & { orderId?: string },
): Promise<string> {
  const { order, payment } = await lockPayment(tx, agentId, paymentId);
  // The wallet number went with the account, so there is nowhere to send the money.
  if (payment.walletPhoneSealed === null) throw new Refusal('wrong_status');
  const amountMRU = await refundPayment(tx, paymentId, { ...share, reason: 'support', note: reason });
  await recordStaffAction(tx, agentId, 'refund.grant', paymentId, { amountMRU });
  return share.orderId ?? order.id;
}

async function lockUnsettledPayment(tx: Tx, agentId: string, paymentId: string): Promise<StoredPayment> {
  const { payment } = await lockPayment(tx, agentId, paymentId);
  if (!payment.needsReview) throw new Refusal('wrong_status');
  return payment;
}

export async function confirmByAgent(tx: Tx, agentId: string, paymentId: string, reference: string): Promise<string> {
  const payment = await lockUnsettledPayment(tx, agentId, paymentId);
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
  const payment = await lockUnsettledPayment(tx, agentId, paymentId);
  await settleAsFailed(tx, payment, 'refused');
  const facts = { subject: payment.parts[0].subject, amountMRU: payment.amountMRU };
  await notify(tx, payment.userId, paymentRejected, facts, { screen: 'payment', id: paymentId });
  await recordStaffAction(tx, agentId, 'payment.reject', paymentId);
  return payment.parts[0].orderId;
}

async function refundableOn(tx: Tx, order: StoredOrder): Promise<Amount> {
  const payment = order.paidAt && order.paymentId ? await findPayment(tx, order.paymentId) : undefined;
  return payment?.wallet === 'cash' || payment?.walletPhoneSealed ? moneyKept(order) : '0';
}

export async function closeByAgent(
  tx: Tx,
  agentId: string,
  orderId: string,
  { amountMRU, reason, seats }: Decision & { seats?: string[] },
): Promise<string> {
  const order = await lockOrder(tx, orderId);
  await refuseOwnMoney(tx, agentId, orderId);
  if (!CLOSABLE.includes(order.status)) throw new Refusal('wrong_status');
  const refundable = await refundableOn(tx, order);
  if (compareAmounts(amountMRU ?? '0', refundable) > 0) throw new Refusal('refund_exceeds_payment');
  if (seats) await cancelPassengers(tx, await readBooking(tx, orderId), seats, 'support', amountMRU);
  else await cancelOrder(tx, order, 'support', amountMRU ?? refundable);

  const [{ subject, startsAt }, left] = [order, await readOrder(tx, orderId)];
  if (left.endedBy) await tellBuyer(tx, order, orderClosed, { subject, startsAt });
  else if (isDeepStrictEqual(left.subject, subject)) return orderId;
  else await tellBuyer(tx, order, passengersClosed, { subject, startsAt, seats: String(seats?.join(' ')) });
  if (order.userId === null || (await lockAccount(tx, order.userId)))
    await tx.db.run(`INSERT INTO order_closures VALUES ($1, $2, $3)`, [orderId, reason, tx.now()]);
  const refundMRU = subtractAmount(left.refundedMRU, order.refundedMRU);
  await recordStaffAction(tx, agentId, 'order.close', orderId, { refundMRU, seats });
  return orderId;
}

/** An agent's reasons are free text, and may name the buyer. */
export async function eraseClosures({ db }: Tx, { settledIds, openIds }: OrdersToErase): Promise<void> {
  await db.run(`DELETE FROM order_closures WHERE order_id = ANY($1)`, [[...settledIds, ...openIds]]);
}
