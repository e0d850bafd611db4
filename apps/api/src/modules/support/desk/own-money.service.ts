import type { Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { readUser } from '../../identity';
import { findPayment, lockOrdersWithMoneyOf, paymentsOfOrder, type StoredOrder, type StoredPayment } from '../../sales';
import { ordersOf } from '../deletion/requests.service';

/** No agent decides on an order that they bought, online or for cash, or that their wallet paid for. */
export async function refuseOwnMoney(tx: Tx, agentId: string, orderId: string): Promise<void> {
  const { phone } = await readUser(tx, agentId);
  const bought = await tx.db.maybe(`SELECT WHERE $3 IN (${ordersOf('$1', '$2')})`, [agentId, phone, orderId]);
  if (bought || (await paymentsOfOrder(tx, orderId)).some(({ walletPhone }) => walletPhone === phone))
    throw new Refusal('own_money');
}

/** Locks a payment for an agent's decision. `order` is the first that it was made for. */
export async function lockPayment(
  tx: Tx,
  agentId: string,
  paymentId: string,
): Promise<{ order: StoredOrder; payment: StoredPayment }> {
  const order = found((await lockOrdersWithMoneyOf(tx, found(await findPayment(tx, paymentId))))[0]);
  await refuseOwnMoney(tx, agentId, order.id);
  return { order, payment: found(await findPayment(tx, paymentId)) };
}
