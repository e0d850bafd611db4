import { nameInput } from '@intercity/core/contract/identity/accounts';
import { phoneInput } from '@intercity/core/contract/common/fields';
import { levelInput } from '@intercity/core/contract/identity/staff';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import { ensureUser, readUser, staffIdsOf, recordStaffAction, setStaffRole, updateUser } from '../modules/identity';
import type { OperatorTx } from './database';
import { readOptions } from './options';
import { findOrganization } from './organizations';

const member = z.object({ phone: phoneInput });
const newMember = member
  .extend({ org: z.string(), support: z.boolean(), name: nameInput, level: levelInput })
  .partial()
  .required({ phone: true });

const SELECT_STAFF = `
  SELECT u.id, u.phone, u.name, u.org_id, u.level, coalesce(o.name, 'support') AS employer
  FROM users u LEFT JOIN organizations o ON o.id = u.org_id WHERE cardinality(u.roles) > 1`;
type Member = Record<'id' | 'phone' | 'name' | 'employer', string> & Record<'orgId' | 'level', string | null>;

/** The operator may take a company's last manager away, as when their phone is stolen, and is told so. */
async function managerWarning(tx: OperatorTx, orgId?: string | null): Promise<string> {
  const hasNone = orgId && (await staffIdsOf(tx, orgId, 'manager')).length === 0;
  return hasNone ? '\nIt has no manager. Add one with `intercity staff add`.' : '';
}

export async function addStaff(tx: OperatorTx, options: unknown): Promise<string> {
  const { phone, org, support = false, name, level: givenLevel } = readOptions(newMember, options);
  if (support === (org !== undefined)) throw new StartupError('Give either --org or --support.');
  if (support && givenLevel) throw new StartupError('--level: support agents have none.');
  const organization = org === undefined ? undefined : await findOrganization(tx, org);
  const role = organization ? (`${organization.kind}_staff` as const) : 'support';
  const user = await readUser(tx, await ensureUser(tx, phone));
  // A mistyped number must not quietly take someone from another company.
  if (user.roles.length > 1 && user.orgId !== (organization?.id ?? null))
    throw new StartupError(
      `${phone} already works for ${user.orgName ?? 'support'}. Run \`intercity staff remove\` first.`,
    );
  const level = givenLevel ?? user.level ?? 'manager';
  await setStaffRole(tx, user.id, role, organization?.id ?? null, level);
  await updateUser(tx, user.id, { name });
  await recordStaffAction(tx, null, 'staff.add', user.id, {
    role,
    ...(organization && { organizationId: organization.id, level }),
  });
  return `${phone} now works for ${organization ? `${organization.name}, as a ${level}` : 'support'}.${await managerWarning(tx, organization?.id)}`;
}

export async function removeStaff(tx: OperatorTx, options: unknown): Promise<string> {
  const { phone } = readOptions(member, options);
  const user = await tx.db.maybe<Member>(`${SELECT_STAFF} AND u.phone = $1`, [phone]);
  if (!user) throw new StartupError(`${phone} is not a member of staff. See \`intercity staff list\`.`);
  await setStaffRole(tx, user.id, null, null);
  await recordStaffAction(tx, null, 'staff.remove', user.id);
  return `${phone} no longer works for ${user.employer}.${await managerWarning(tx, user.orgId)}`;
}

export async function describeStaff({ db }: OperatorTx): Promise<string> {
  const staff = await db.many<Member>(`${SELECT_STAFF} ORDER BY employer, u.phone`);
  return staff.map(({ phone, employer, name, level }) => [phone, employer, name, level].join('\t')).join('\n');
}
