import type { updateMe, User } from '@intercity/core/contract/identity/accounts';
import type { ParsedRequestOf, Role, StaffLevel } from '@intercity/core/contract/common/call';
import type { Language } from '@intercity/core/contract/common/fields';
import type { Scope, Tx } from '../../../kernel/context';
import { organizationBadgeJson } from '../organizations/organization-sql';

type Store = Pick<Scope, 'db' | 'now'>;

export function readUser({ db, now }: Store, userId: string): Promise<User> {
  return db.one<User>(
    `SELECT u.id, u.phone, u.name, u.language, u.roles, u.org_id, o.name AS org_name, u.level, u.notif_prefs,
            u.deletion_requested_at, u.created_at, loyalty_balance(u.id, $2) AS loyalty_points,
            CASE WHEN o.id IS NOT NULL THEN
              ${organizationBadgeJson('o')}::jsonb || jsonb_build_object('isSuspended', o.suspended_at IS NOT NULL) END AS employer,
            (SELECT coalesce(json_agg(json_build_object('id', i.id, 'level', i.level, 'company', ${organizationBadgeJson('c')})
                                      ORDER BY i.created_at), '[]')
             FROM invitations i JOIN organizations c ON c.id = i.organization_id
             WHERE i.phone = u.phone AND i.status = 'open' AND i.expires_at > $2 AND c.id IS DISTINCT FROM u.org_id) AS invitations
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
  level: StaffLevel = 'manager',
): Promise<void> {
  await db.run(`UPDATE users SET roles = $2, org_id = $3, level = $4 WHERE id = $1`, [
    userId,
    role ? ['traveller', role] : ['traveller'],
    orgId,
    orgId && level,
  ]);
  // One who no longer manages must not come back through an invitation to another of their numbers.
  if (orgId === null || level !== 'manager')
    await db.run(`UPDATE invitations SET status = 'withdrawn' WHERE invited_by = $1 AND status = 'open'`, [userId]);
}

/** Both numbers' owners must be locked, and the new number free. */
export async function changePhone({ db }: Tx, userId: string, phone: string): Promise<void> {
  await db.run(`UPDATE users SET phone = $2 WHERE id = $1`, [userId, phone]);
}

export async function eraseAccount({ db }: Tx, userId: string): Promise<void> {
  await db.run(`DELETE FROM sign_in_attempts WHERE phone = (SELECT phone FROM users WHERE id = $1)`, [userId]);
  await db.run(`DELETE FROM sessions WHERE user_id = $1`, [userId]);
  await db.run(`UPDATE users SET phone = NULL, name = '', roles = '{}', org_id = NULL, level = NULL WHERE id = $1`, [
    userId,
  ]);
}

/** Asking again keeps the first time, which it returns. */
export async function noteDeletionRequest({ db, now }: Tx, userId: string): Promise<string> {
  const { requestedAt } = await db.one<{ requestedAt: string }>(
    `UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, $2) WHERE id = $1
     RETURNING deletion_requested_at AS requested_at`,
    [userId, now()],
  );
  return requestedAt;
}

export async function forgetDeletionRequest({ db }: Tx, userId: string): Promise<void> {
  await db.run(`UPDATE users SET deletion_requested_at = NULL WHERE id = $1`, [userId]);
}
