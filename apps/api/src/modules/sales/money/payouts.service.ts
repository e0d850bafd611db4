import type { Amount } from '@intercity/core/rules/money';
import type { Scope, Tx } from '../../../kernel/context';
import { recordMovements } from '../ledger/ledger.service';
import { sumsOf } from './entries-sql';

type Store = Pick<Scope, 'db'>;

interface Balance {
  id: string;
  name: string;
  commissionPercent: Amount;
  isSuspended: boolean;
  dueMRU: Amount;
}

const BALANCES = `
  SELECT id, name, commission_percent, suspended_at IS NOT NULL AS is_suspended,
         (SELECT ${sumsOf('due')} FROM company_entries WHERE organization_id = o.id)
  FROM organizations o`;

export function balanceOf({ db }: Store, organizationId: string): Promise<Balance> {
  return db.one(`${BALANCES} WHERE id = $1`, [organizationId]);
}

export function listBalances({ db }: Store): Promise<Balance[]> {
  return db.many(`${BALANCES} ORDER BY name`);
}

/** What stands recorded as paid to a company under one transfer's reference, in any case. */
export async function paidUnder({ db }: Store, organizationId: string, reference: string): Promise<Amount> {
  const { payoutsMRU } = await db.one<{ payoutsMRU: Amount }>(
    `SELECT ${sumsOf('payouts')} FROM company_entries WHERE organization_id = $1 AND kind = 'payout' AND lower(reference) = lower($2)`,
    [organizationId, reference],
  );
  return payoutsMRU;
}

/** A negative amount takes back one that was recorded by mistake. */
export function recordPayout(
  tx: Pick<Tx, 'db' | 'now' | 'inTransaction'>,
  organizationId: string,
  amountMRU: Amount,
  reference: string,
): Promise<void> {
  return recordMovements(tx, [
    { kind: 'payout', from: 'seller', to: 'paid_out', organizationId, amountMRU, reference },
  ]);
}
