import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';

/** Takes a user's lock, and says whether the account still exists. Erasure takes it too, so nothing is written behind it. */
export async function lockAccount({ db }: Tx, userId: string): Promise<boolean> {
  await db.run(`SELECT take_locks($1, NULL)`, [userId]);
  return (await db.maybe(`SELECT id FROM users WHERE id = $1 AND phone IS NOT NULL`, [userId])) !== undefined;
}

/** For a caller who was admitted just before their account was erased. */
export async function lockLiveAccount(tx: Tx, userId: string): Promise<void> {
  if (!(await lockAccount(tx, userId))) throw new Refusal('unauthenticated');
}
