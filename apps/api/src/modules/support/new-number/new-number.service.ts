import type { ResponseOf, Role } from '@intercity/core/contract/common/call';
import type { moveAccount } from '@intercity/core/contract/support/new-number';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { changePhone, endAllSessions, lockAccount, notify, recordStaffAction, type Notice } from '../../identity';
import { moveCounterSales } from '../../transport';
import { eraseSettledAccount } from '../deletion/erasure.service';
import { recordDeletionRequest } from '../deletion/requests.service';

export const accountMoved: Notice<object> = {
  key: 'account_moved',
  kind: 'support',
  bySms: true,
  text: {
    fr: () => ({
      title: 'Nouveau numéro',
      body: 'Votre compte est maintenant à ce numéro. Connectez-vous avec celui-ci.',
    }),
    ar: () => ({ title: 'رقم جديد', body: 'أصبح حسابك على هذا الرقم. سجّل الدخول به.' }),
    en: () => ({ title: 'New number', body: 'Your account is now on this number. Sign in with it.' }),
  },
};

interface Holder {
  id: string;
  name: string;
  phone: string;
  roles: Role[];
  hasOrders: boolean;
}

async function lockHolders(tx: Tx, phones: string[]): Promise<(Holder | undefined)[]> {
  const ids = await tx.db.many<{ id: string }>(`SELECT id FROM users WHERE phone = ANY($1) ORDER BY id`, [phones]);
  for (const { id } of ids) await lockAccount(tx, id);
  const holders = await tx.db.many<Holder>(
    `SELECT id, name, phone, roles, EXISTS (SELECT FROM orders WHERE user_id = u.id) AS has_orders FROM users u WHERE id = ANY($1)`,
    [ids.map(({ id }) => id)],
  );
  return phones.map((phone) => holders.find((holder) => holder.phone === phone));
}

/** Its owner has usually signed in with the new number to ask for this. That account gives way, unless it has bought something. */
export async function moveToNumber(
  tx: Tx,
  agentId: string,
  phone: string,
  newPhone: string,
): Promise<ResponseOf<typeof moveAccount>> {
  const [account, occupant] = await lockHolders(tx, [phone, newPhone]);
  if (!account) throw new Refusal('no_such_account');
  // Only the operator makes a number an agent's.
  if (account.roles.includes('support')) throw new Refusal('forbidden');
  if (occupant) {
    if (occupant.hasOrders || occupant.roles.length > 1) throw new Refusal('number_in_use');
    // Erasing the occupant would erase the counter sales to its number.
    await moveCounterSales(tx, newPhone, phone);
    await recordDeletionRequest(tx, occupant.id);
    await eraseSettledAccount(tx, agentId, occupant.id);
  }
  await changePhone(tx, account.id, newPhone);
  await moveCounterSales(tx, phone, newPhone);
  await endAllSessions(tx, account.id);
  await notify(tx, account.id, accountMoved, {}, null);
  await recordStaffAction(tx, agentId, 'account.move', account.id);
  return { id: account.id, name: account.name, phone: newPhone };
}
