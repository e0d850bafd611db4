import type { StaffLevel } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { Member } from '@intercity/core/contract/identity/staff';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found, Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { setStaffRole } from '../accounts/users.service';
import { recordStaffAction } from '../audit/audit.service';
import { lockOrganization } from '../organizations/organizations.service';

const MEMBERS = `SELECT id, name, phone, level, created_at FROM users`;

export function membersOf({ db }: Scope, organizationId: string, request: PageRequest): Promise<Page<Member>> {
  return pageByTime(
    request,
    (from) =>
      db.many<Member>(`${MEMBERS} WHERE org_id = $4 AND (created_at, id) > ($1, $2) ORDER BY created_at, id LIMIT $3`, [
        ...from,
        organizationId,
      ]),
    'oldest',
  );
}

export async function hasOtherManager(
  { db }: Pick<Scope, 'db'>,
  organizationId: string,
  userId: string,
): Promise<boolean> {
  const other = await db.maybe(`SELECT id FROM users WHERE org_id = $1 AND level = 'manager' AND id <> $2 LIMIT 1`, [
    organizationId,
    userId,
  ]);
  return other !== undefined;
}

/** A null level removes the member. The company's lock keeps two managers from each removing the other. */
export async function changeLevel(
  tx: Tx,
  staff: Pick<Staff, 'id' | 'orgId'>,
  memberId: string,
  level: StaffLevel | null,
): Promise<Member> {
  const { id, kind } = await lockOrganization(tx, staff.orgId);
  const member = found(
    await tx.db.maybe<Member>(`${MEMBERS} WHERE id = $1 AND org_id = $2 FOR NO KEY UPDATE`, [memberId, id]),
  );
  if (member.level === level) return member;
  if (member.level === 'manager' && !(await hasOtherManager(tx, id, memberId))) throw new Refusal('last_manager');
  // First, while one who is leaving still belongs to the company.
  await recordStaffAction(tx, staff.id, level ? 'staff.level' : 'staff.remove', memberId, { level });
  await setStaffRole(tx, memberId, level && `${kind}_staff`, level && id, level ?? undefined);
  return { ...member, level: level ?? member.level };
}
