import type { StaffLevel } from '@intercity/core/contract/common/call';
import type { Language, Page } from '@intercity/core/contract/common/fields';
import { INVITATION_DAYS, type Invitation } from '@intercity/core/contract/identity/staff';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import type { Context, Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found, Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { lockLiveAccount } from '../accounts/account-lock.service';
import { setStaffRole } from '../accounts/users.service';
import { recordStaffAction } from '../audit/audit.service';
import { notify } from '../notifications/notify.service';
import { asSms } from '../notifications/wording';
import { lockOrganization } from '../organizations/organizations.service';
import { sendWithinBudget } from '../sms/sending.service';
import { invited, type InvitationFacts } from './staff.notices';

export const INVITATION_SMS_JOB = 'invitation-sms';
/** Within the days that an invitation lasts. Each is an SMS to any number, in words that the company partly chose. */
export const MAX_INVITATIONS = 100;
const INVITATION = 'id, phone, level, created_at, expires_at';

/** The answer is the same whether or not the number has an account, or works elsewhere. */
export async function invite(tx: Tx, manager: Staff, phone: string, level: StaffLevel): Promise<Invitation> {
  const { id, name, nameAr = null } = await lockOrganization(tx, manager.orgId);
  const account = await tx.db.maybe<{ id: string; orgId: string | null }>(
    `SELECT id, org_id FROM users WHERE phone = $1`,
    [phone],
  );
  if (account?.orgId === id) throw new Refusal('already_staff');
  const values = [id, phone, level, manager.id, plusMinutes(tx.now(), INVITATION_DAYS * MINUTES_PER_DAY)];
  const renewed = await tx.db.maybe<Invitation>(
    `UPDATE invitations SET level = $3, invited_by = $4, expires_at = $5
     WHERE organization_id = $1 AND phone = $2 AND status = 'open' RETURNING ${INVITATION}`,
    values,
  );
  if (renewed) return renewed;
  const invitation = await tx.db.maybe<Invitation>(
    `INSERT INTO invitations (organization_id, phone, level, invited_by, expires_at, created_at)
     SELECT $1, $2, $3, $4, $5, $6 WHERE (SELECT count(*) FROM invitations WHERE organization_id = $1 AND expires_at > $6) < $7
     RETURNING ${INVITATION}`,
    [...values, tx.now(), MAX_INVITATIONS],
  );
  if (!invitation) throw new Refusal('too_many_invitations');
  await notify(tx, account?.id ?? null, invited, { name, nameAr, level }, null);
  await tx.jobs.send(tx.db, INVITATION_SMS_JOB, invitation.id);
  await recordStaffAction(tx, manager.id, 'staff.invite', invitation.id, { level });
  return invitation;
}

export async function sendInvitationSms(context: Context, invitationId: string): Promise<void> {
  const row = await context.db.maybe<InvitationFacts & { phone: string; language: Language }>(
    `SELECT i.phone, i.level, o.name, o.name_ar, coalesce(guest.language, host.language) AS language
     FROM invitations i JOIN organizations o ON o.id = i.organization_id JOIN users host ON host.id = i.invited_by
     LEFT JOIN users guest ON guest.phone = i.phone WHERE i.id = $1 AND i.status = 'open'`,
    [invitationId],
  );
  if (row) await sendWithinBudget(context, row.phone, asSms(invited.text[row.language](row)));
}

export function openInvitations(scope: Scope, organizationId: string, request: PageRequest): Promise<Page<Invitation>> {
  return pageByTime(request, (from) =>
    scope.db.many<Invitation>(
      `SELECT ${INVITATION} FROM invitations WHERE organization_id = $4 AND status = 'open' AND expires_at > $5
       AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, organizationId, scope.now()],
    ),
  );
}

export async function withdraw({ db }: Scope, manager: Staff, invitationId: string): Promise<void> {
  const invitation = await db.maybe<{ status: string }>(
    `UPDATE invitations SET status = CASE status WHEN 'open' THEN 'withdrawn' ELSE status END
     WHERE id = $1 AND organization_id = $2 RETURNING status`,
    [invitationId, manager.orgId],
  );
  if (found(invitation).status === 'accepted') throw new Refusal('already_staff');
}

interface Received {
  status: string;
  level: StaffLevel;
  organizationId: string;
  kind: 'carrier' | 'agency';
  isStaff: boolean;
}

export async function answerInvitation(
  tx: Tx,
  userId: string,
  id: string,
  answer: 'accepted' | 'declined',
): Promise<void> {
  await lockLiveAccount(tx, userId);
  const { status, level, organizationId, kind, isStaff } = found(
    await tx.db.maybe<Received>(
      `SELECT i.status, i.level, i.organization_id, o.kind, cardinality(u.roles) > 1 AS is_staff
       FROM invitations i JOIN users u USING (phone) JOIN organizations o ON o.id = i.organization_id
       WHERE i.id = $1 AND u.id = $2 AND i.expires_at > $3 AND i.status IN ('open', $4) FOR UPDATE OF i`,
      [id, userId, tx.now(), answer],
    ),
  );
  if (status === answer) return;
  await tx.db.run(`UPDATE invitations SET status = $2 WHERE id = $1`, [id, answer]);
  if (answer === 'declined') return;
  if (isStaff) throw new Refusal('works_elsewhere');
  await setStaffRole(tx, userId, `${kind}_staff`, organizationId, level);
  await recordStaffAction(tx, userId, 'staff.join', userId, { level });
}

export async function eraseInvitations({ db }: Tx, _userId: string, phone: string): Promise<void> {
  await db.run(`DELETE FROM invitations WHERE phone = $1`, [phone]);
}
