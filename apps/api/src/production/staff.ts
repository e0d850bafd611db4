import { nameInput } from '@intercity/core/contract/identity/accounts';
import { phoneInput } from '@intercity/core/contract/fields';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import { ensureUser, readUser, recordStaffAction, setStaffRole, updateUser } from '../modules/identity';
import type { OperatorTx } from './database';
import { readOptions } from './options';
import { findOrganization } from './organizations';

const member = z.object({ phone: phoneInput });
const newMember = member
  .extend({ org: z.string(), support: z.boolean(), name: nameInput })
  .partial()
  .required({ phone: true });

const SELECT_STAFF = `
  SELECT u.id, u.phone, u.name, coalesce(o.name, 'support') AS employer
  FROM users u LEFT JOIN organizations o ON o.id = u.org_id WHERE cardinality(u.roles) > 1`;
type Member = Record<'id' | 'phone' | 'name' | 'employer', string>;

export async function addStaff(tx: OperatorTx, options: unknown): Promise<string> {
  const { phone, org, support = false, name } = readOptions(newMember, options);
  if (support === (org !== undefined)) throw new StartupError('Give either --org or --support.');
  const organization = org === undefined ? undefined : await findOrganization(tx, org);
  const role = organization ? (`${organization.kind}_staff` as const) : 'support';
  const user = await readUser(tx, await ensureUser(tx, phone));
  // A mistyped number must not quietly take someone from another company.
  if (user.roles.length > 1 && user.orgId !== (organization?.id ?? null))
    throw new StartupError(
      `${phone} already works for ${user.orgName ?? 'support'}. Run \`intercity staff remove\` first.`,
    );
  await setStaffRole(tx, user.id, role, organization?.id ?? null);
  await updateUser(tx, user.id, { name });
  await recordStaffAction(tx, null, 'staff.add', user.id, { role, organizationId: organization?.id });
  return `${phone} now works for ${organization?.name ?? 'support'}.`;
}

export async function removeStaff(tx: OperatorTx, options: unknown): Promise<string> {
  const { phone } = readOptions(member, options);
  const user = await tx.db.maybe<Member>(`${SELECT_STAFF} AND u.phone = $1`, [phone]);
  if (!user) throw new StartupError(`${phone} is not a member of staff. See \`intercity staff list\`.`);
  await setStaffRole(tx, user.id, null, null);
  await recordStaffAction(tx, null, 'staff.remove', user.id);
  return `${phone} no longer works for ${user.employer}.`;
}

export async function describeStaff({ db }: OperatorTx): Promise<string> {
  const staff = await db.many<Member>(`${SELECT_STAFF} ORDER BY employer, u.phone`);
  return staff.map(({ phone, employer, name }) => [phone, employer, name].join('\t')).join('\n');
}
