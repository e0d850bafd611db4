import type { updateMe, User } from '@intercity/core/contract/identity/accounts';
import type { ParsedRequestOf, Role } from '@intercity/core/contract/call';
import type { Language } from '@intercity/core/contract/fields';
import type { Scope, Tx } from '../../../context';

type Store = Pick<Scope, 'db' | 'now'>;

export function readUser({ db, now }: Store, userId: string): Promise<User> {
  return db.one<User>(
    `SELECT u.id, u.phone, u.name, u.language, u.roles, u.org_id, o.name AS org_name, u.notif_prefs,
            u.deletion_requested_at, u.created_at, loyalty_balance(u.id, $2) AS loyalty_points
     FROM users u LEFT JOIN organizations o ON o.id = u.org_id WHERE u.id = $1`,
    [userId, now()],
  );
}

/** The id of the account with this phone, which is made if it is new. */
export async function ensureUser({ db, now }: Store, phone: string, language?: Language): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO users (phone, language, created_at) VALUES ($1, coalesce($2, 'fr'), $3)
     ON CONFLICT (phone) DO UPDATE SET language = coalesce($2, users.language) RETURNING id`,
    [phone, language ?? null, now()],
  );
  return id;
}

export async function updateUser(
  { db }: Store,
  userId: string,
  changes: ParsedRequestOf<typeof updateMe>['body'],
): Promise<void> {
  await db.run(
    `UPDATE users SET name = coalesce($2, name), language = coalesce($3, language), notif_prefs = notif_prefs || $4 WHERE id = $1`,
    [userId, changes.name ?? null, changes.language ?? null, JSON.stringify(changes.notifPrefs ?? {})],
  );
}

/** Everyone is a traveller, and has one staff role at most. A null role takes it away. */
export async function setStaffRole(
  { db }: Store,
  userId: string,
  role: Exclude<Role, 'traveller'> | null,
  orgId: string | null,
): Promise<void> {
  await db.run(`UPDATE users SET roles = $2, org_id = $3 WHERE id = $1`, [
    userId,
    role ? ['traveller', role] : ['traveller'],
    orgId,
  ]);
}

export async function eraseAccount({ db }: Tx, userId: string): Promise<void> {
  await db.run(`DELETE FROM sign_in_attempts WHERE phone = (SELECT phone FROM users WHERE id = $1)`, [userId]);
  await db.run(`DELETE FROM sessions WHERE user_id = $1`, [userId]);
  await db.run(`DELETE FROM idempotency_keys WHERE user_id = $1`, [userId]);
  await db.run(`UPDATE users SET phone = NULL, name = '', roles = '{}', org_id = NULL WHERE id = $1`, [userId]);
}
