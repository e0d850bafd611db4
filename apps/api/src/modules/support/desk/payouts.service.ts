import type { RefundClaim } from '@intercity/core/contract/support/desk';
import type { Scope, Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { recordStaffAction, staffName } from '../../identity';
import { findTransfer, lockReference, markRefundPaid, recordRepeatedTransfer } from '../../sales';
import { lockPayment } from './own-money.service';

// An agent takes an owed refund, sends it by hand, and records the transfer.

export function claimsOn({ db }: Scope, refundIds: string[]): Promise<RefundClaim[]> {
  return db.many<RefundClaim>(
    `SELECT refund_id, agent_id, ${staffName('agent_id')} AS agent_name, taken_at, taken_from
     FROM refund_claims WHERE refund_id = ANY($1)`,
    [refundIds],
  );
}

async function lockRefund(
  tx: Tx,
  agentId: string,
  refundId: string,
): Promise<{ orderId: string; wallet: string; isOwed: boolean }> {
  const read = async (): Promise<{ paymentId: string; isOwed: boolean }> =>
    found(
      await tx.db.maybe<{ paymentId: string; isOwed: boolean }>(
        `SELECT payment_id, status = 'owed' AS is_owed FROM refunds WHERE id = $1 AND counter_id IS NULL`,
        [refundId],
      ),
    );
  const { order, payment } = await lockPayment(tx, agentId, (await read()).paymentId);
  return { orderId: order.id, wallet: payment.wallet, isOwed: (await read()).isOwed };
}

/** Time never frees a refund, since its agent may have sent it. `takeOverFrom` names that agent. */
export async function claimPayout(tx: Tx, agentId: string, refundId: string, takeOverFrom?: string): Promise<void> {
  if (!(await lockRefund(tx, agentId, refundId)).isOwed) throw new Refusal('wrong_status');
  const [claim] = await claimsOn(tx, [refundId]);
  if (claim?.agentId === agentId) return;
  if (claim && claim.agentId !== takeOverFrom) throw new Refusal('refund_claimed', claim);
  await tx.db.run(
    `INSERT INTO refund_claims AS c VALUES ($1, $2, $3)
     ON CONFLICT (refund_id) DO UPDATE SET agent_id = $2, taken_at = $3, taken_from = c.agent_id`,
    [refundId, agentId, tx.now()],
  );
  await recordStaffAction(tx, agentId, claim ? 'refund.take_over' : 'refund.claim', refundId);
}

export async function releasePayout(tx: Tx, agentId: string, refundId: string): Promise<void> {
  if (!(await lockRefund(tx, agentId, refundId)).isOwed) throw new Refusal('wrong_status');
  if (await tx.db.run(`DELETE FROM refund_claims WHERE refund_id = $1 AND agent_id = $2`, [refundId, agentId]))
    await recordStaffAction(tx, agentId, 'refund.release', refundId);
}

/** Records money that has gone, whoever has the refund, and even if it was sent before. Returns its order's id. */
export async function payOut(tx: Tx, agentId: string, refundId: string, reference: string): Promise<string> {
  const { orderId, wallet, isOwed } = await lockRefund(tx, agentId, refundId);
  await lockReference(tx, reference);
  const earlier = await findTransfer(tx, wallet, reference);
  if (earlier?.refundId === refundId) return orderId;
  if (earlier) throw new Refusal('reference_used', { ...earlier });
  await (isOwed ? markRefundPaid : recordRepeatedTransfer)(tx, refundId, { reference, paidBy: agentId });
  await recordStaffAction(tx, agentId, 'refund.pay', refundId);
  return orderId;
}
