import type { Transfer } from '@intercity/core/contract/sales/transfers';
import type { Amount } from '@intercity/core/rules/money';
import type { Scope, Tx } from '../../../kernel/context';
import { recordMovements } from '../ledger/ledger.service';

/** The refund that a wallet's transfer was recorded for, whatever the case of its reference. */
export function findTransfer({ db }: Scope, wallet: string, reference: string): Promise<Transfer | undefined> {
  return db.maybe<Transfer>(
    `SELECT r.id AS refund_id, r.subject, r.amount_mru, r.paid_at FROM refunds r JOIN payments p ON p.id = r.payment_id
     WHERE p.wallet = $1 AND r.id IN (
       SELECT id FROM refunds WHERE upper(reference) = upper($2)
       UNION SELECT refund_id FROM ledger_entries WHERE kind = 'refund_repeated' AND upper(reference) = upper($2))`,
    [wallet, reference],
  );
}

/** A refund that was sent a second time is the operator's loss. */
export async function recordRepeatedTransfer(
  tx: Tx,
  refundId: string,
  { reference, paidBy }: { reference: string; paidBy: string },
): Promise<void> {
  const { amountMRU } = await tx.db.one<{ amountMRU: Amount }>(`SELECT amount_mru FROM refunds WHERE id = $1`, [
    refundId,
  ]);
  await recordMovements(tx, [
    { kind: 'refund_repeated', from: 'operator', to: 'payer', amountMRU, refundId, reference, actorId: paidBy },
  ]);
}
