import { subtractAmount, type Amount } from '@intercity/core/rules/money';
import type { Scope, Tx } from '../../../kernel/context';

/** The migration that makes the ledger says what each one holds. */
export type LedgerAccount =
  'payer' | 'payment' | 'seller' | 'till' | 'wallet_refunds' | 'cash_refunds' | 'operator' | 'paid_out';

export interface Movement {
  kind:
    'payment' | 'sale' | 'refund' | 'refund_paid' | 'refund_repeated' | 'credit' | 'discount' | 'commission' | 'payout';
  from: LedgerAccount;
  to: LedgerAccount;
  /** A negative amount moves the other way. */
  amountMRU: Amount;
  organizationId?: string;
  orderId?: string;
  paymentId?: string;
  refundId?: string;
  actorId?: string | null;
  reference?: string;
}

function forward(movement: Movement): Movement {
  const { from, to, amountMRU } = movement;
  return amountMRU.startsWith('-')
    ? { ...movement, from: to, to: from, amountMRU: subtractAmount('0', amountMRU) }
    : movement;
}

export async function recordMovements(
  tx: Pick<Tx, 'db' | 'now' | 'inTransaction'>,
  movements: Movement[],
): Promise<void> {
  const entries = movements.filter(({ amountMRU }) => amountMRU !== '0').map(forward);
  if (entries.length === 0) return;
  await tx.db.write(
    `INSERT INTO ledger_entries (kind, from_account, to_account, amount_mru, organization_id, order_id, payment_id, refund_id,
                                 actor_id, reference, created_at)
     SELECT *, $2 FROM json_to_recordset($1) AS entry (kind text, "from" text, "to" text, "amountMRU" numeric,
       "organizationId" uuid, "orderId" uuid, "paymentId" uuid, "refundId" uuid, "actorId" uuid, reference text)`,
    [JSON.stringify(entries), tx.now()],
  );
}

/** How much of one payment's money one order has at present. */
export interface Holding {
  orderId: string;
  organizationId: string;
  paymentId: string;
  amountMRU: Amount;
}

function holdings({ db }: Scope, column: 'order_id' | 'payment_id', id: string): Promise<Holding[]> {
  return db.many<Holding>(
    `SELECT held.* FROM (
       SELECT order_id, organization_id, payment_id,
              sum(CASE WHEN to_account IN ('seller', 'till') THEN amount_mru ELSE -amount_mru END) AS amount_mru
       FROM ledger_entries WHERE ${column} = $1 AND order_id IS NOT NULL AND kind IN ('sale', 'refund', 'credit')
       GROUP BY 1, 2, 3
     ) held JOIN payments p ON p.id = payment_id WHERE held.amount_mru > 0 ORDER BY p.number DESC, order_id`,
    [id],
  );
}

/** The newest payment first. */
export const holdingsOfOrder = (scope: Scope, orderId: string): Promise<Holding[]> =>
  holdings(scope, 'order_id', orderId);

export const holdingsOfPayment = (scope: Scope, paymentId: string): Promise<Holding[]> =>
  holdings(scope, 'payment_id', paymentId);
