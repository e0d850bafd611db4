import { amountInput, lineInput } from '@intercity/core/contract/common/fields';
import { compareAmounts, subtractAmount } from '@intercity/core/rules/money';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import { recordStaffAction } from '../modules/identity';
import { lockOrganization, setCommission } from '../modules/identity/organizations/organizations.service';
import { balanceOf, listBalances, paidUnder, recordPayout } from '../modules/sales/money/payouts.service';
import type { OperatorTx } from './database';
import { readOptions } from './options';
import { findOrganization } from './organizations';

const MAX_PAYOUT = 1_000_000_000;
const transfer = z.object({ org: z.string(), reference: lineInput(80) });

export async function changeCommission(tx: OperatorTx, idOrName: string, options: unknown): Promise<string> {
  const percentOption = z
    .string()
    .transform((text): string | number => text.replace(/[%٪]\s*$/, ''))
    .pipe(amountInput(0, 100));
  const { percent } = readOptions(z.object({ percent: percentOption }), options);
  const { id, name } = await findOrganization(tx, idOrName);
  await setCommission(tx, id, percent);
  await recordStaffAction(tx, null, 'organization.commission', id, { percent });
  return `${name} pays ${percent}% on wallet sales from now on.`;
}

/** The lock makes two commands about one company take turns. */
async function lockPayee(tx: OperatorTx, idOrName: string): Promise<{ id: string; name: string }> {
  return lockOrganization(tx, (await findOrganization(tx, idOrName)).id);
}

/** Run again with the same reference, it records nothing more. */
export async function addPayout(tx: OperatorTx, options: unknown): Promise<string> {
  const { org, reference, amount, advance } = readOptions(
    transfer.extend({ amount: amountInput(1, MAX_PAYOUT), advance: z.boolean().optional() }),
    options,
  );
  const { id, name } = await lockPayee(tx, org);
  const { dueMRU } = await balanceOf(tx, id);
  const recorded = await paidUnder(tx, id, reference);
  if (recorded === amount) return `That pay-out is already recorded. ${dueMRU} MRU is due to ${name}.`;
  if (recorded !== '0') throw new StartupError(`--reference: is already recorded, for ${recorded} MRU`);
  if (!advance && compareAmounts(amount, dueMRU) > 0)
    throw new StartupError(`Only ${dueMRU} MRU is due to ${name}. If ${amount} MRU was really sent, add --advance.`);
  await recordPayout(tx, id, amount, reference);
  return `Recorded ${amount} MRU. ${subtractAmount(dueMRU, amount)} MRU is due to ${name}.`;
}

export async function undoPayout(tx: OperatorTx, options: unknown): Promise<string> {
  const { org, reference } = readOptions(transfer, options);
  const { id, name } = await lockPayee(tx, org);
  const recorded = await paidUnder(tx, id, reference);
  if (recorded === '0') throw new StartupError(`--reference: no pay-out to ${name} stands under it`);
  await recordPayout(tx, id, subtractAmount('0', recorded), reference);
  return `Took back ${recorded} MRU. ${(await balanceOf(tx, id)).dueMRU} MRU is due to ${name}.`;
}

export async function describeBalances(tx: OperatorTx): Promise<string> {
  const rows = (await listBalances(tx)).map(({ id, name, dueMRU, commissionPercent, isSuspended }) => [
    id,
    name,
    dueMRU,
    commissionPercent,
    isSuspended ? 'suspended' : 'selling',
  ]);
  return [['id', 'name', 'due_mru', 'commission_percent', 'state'], ...rows].map((row) => row.join('\t')).join('\n');
}
