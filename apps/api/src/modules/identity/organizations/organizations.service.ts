import type { StaffLevel } from '@intercity/core/contract/common/call';
import type { Organization } from '@intercity/core/contract/identity/organizations';
import { levelsFrom } from '@intercity/core/rules/identity/access';
import { foldSpelling } from '@intercity/core/rules/text';
import type { Scope, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';

type Store = Pick<Scope, 'db'>;

export interface NewOrganization extends Pick<Organization, 'name' | 'city' | 'phone' | 'offices'> {
  kind: 'carrier' | 'agency';
  nameAr?: string | null;
}

export async function createOrganization(
  { db }: Store,
  { kind, name, nameAr, city, phone, offices }: NewOrganization,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO organizations (kind, name, name_ar, city, phone, offices) VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [kind, name, nameAr || null, city, phone, JSON.stringify(offices)],
  );
  return id;
}

export type StoredOrganization = NewOrganization & { id: string; isSuspended: boolean };
const ORGANIZATIONS = `SELECT id, kind, name, name_ar, city, phone, offices, suspended_at IS NOT NULL AS is_suspended FROM organizations`;

export function listOrganizations({ db }: Store): Promise<StoredOrganization[]> {
  return db.many(`${ORGANIZATIONS} ORDER BY name`);
}

/** Covers its details, its staff and its invitations. Sales do not wait for it. */
export function lockOrganization({ db }: Pick<Tx, 'db' | 'inTransaction'>, id: string): Promise<StoredOrganization> {
  return db.one(`${ORGANIZATIONS} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
}

export async function updateOrganization(
  { db }: Store,
  { id, name, nameAr, city, phone, offices }: StoredOrganization,
): Promise<void> {
  await db.run(`UPDATE organizations SET name = $2, name_ar = $3, city = $4, phone = $5, offices = $6 WHERE id = $1`, [
    id,
    name,
    nameAr || null,
    city,
    phone,
    JSON.stringify(offices),
  ]);
}

/** Those who hear of the company's orders: clerks and managers, unless another least level is given. */
export async function staffIdsOf(
  { db }: Store,
  organizationId: string,
  least: StaffLevel = 'clerk',
): Promise<string[]> {
  const staff = await db.many<{ id: string }>(`SELECT id FROM users WHERE org_id = $1 AND level = ANY($2)`, [
    organizationId,
    levelsFrom(least),
  ]);
  return staff.map(({ id }) => id);
}

/** Another company that goes by this name in either script, however it is spelt. */
export async function findNamesake(
  store: Store,
  name: string,
  ownId?: string,
): Promise<StoredOrganization | undefined> {
  const wanted = foldSpelling(name);
  return (await listOrganizations(store)).find(
    (other) => other.id !== ownId && [other.name, other.nameAr].some((each) => each && foldSpelling(each) === wanted),
  );
}

export async function setSuspended(
  { db, now }: Pick<Scope, 'db' | 'now'>,
  id: string,
  isSuspended: boolean,
): Promise<void> {
  await db.run(
    `UPDATE organizations SET suspended_at = CASE WHEN $2 THEN coalesce(suspended_at, $3) END WHERE id = $1`,
    [id, isSuspended, now()],
  );
}

export async function areSelling({ db }: Store, ids: string[]): Promise<boolean> {
  return !(await db.maybe(`SELECT 1 FROM organizations WHERE id = ANY($1) AND suspended_at IS NOT NULL LIMIT 1`, [
    ids,
  ]));
}

export async function assertSelling(store: Store, ids: string[]): Promise<void> {
  if (!(await areSelling(store, ids))) throw new Refusal('company_suspended');
}

export async function setCommission({ db }: Store, id: string, percent: string): Promise<void> {
  await db.run(`UPDATE organizations SET commission_percent = $2 WHERE id = $1`, [id, percent]);
}
