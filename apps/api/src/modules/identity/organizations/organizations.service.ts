import type { Organization } from '@intercity/core/contract/identity/organizations';
import type { Scope } from '../../../context';

/** SQL for the contract's `organization`, given the alias of an `organizations` row. */
export function organizationJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'name', ${alias}.name, 'ratingAvg', ${alias}.rating_avg,
    'ratingCount', ${alias}.rating_count, 'city', ${alias}.city, 'phone', ${alias}.phone, 'offices', ${alias}.offices)`;
}

export interface NewOrganization extends Pick<Organization, 'name' | 'city' | 'phone' | 'offices'> {
  kind: 'carrier' | 'agency';
}

export async function createOrganization(
  { db }: Pick<Scope, 'db'>,
  { kind, name, city, phone, offices }: NewOrganization,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO organizations (kind, name, city, phone, offices) VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [kind, name, city, phone, JSON.stringify(offices)],
  );
  return id;
}

export type StoredOrganization = NewOrganization & { id: string };

export function listOrganizations({ db }: Pick<Scope, 'db'>): Promise<StoredOrganization[]> {
  return db.many(`SELECT id, kind, name, city, phone, offices FROM organizations ORDER BY name`);
}

export async function updateOrganization(
  { db }: Pick<Scope, 'db'>,
  { id, name, city, phone, offices }: StoredOrganization,
): Promise<void> {
  await db.run(`UPDATE organizations SET name = $2, city = $3, phone = $4, offices = $5 WHERE id = $1`, [
    id,
    name,
    city,
    phone,
    JSON.stringify(offices),
  ]);
}

export async function staffIdsOf({ db }: Scope, organizationId: string): Promise<string[]> {
  return (await db.many<{ id: string }>(`SELECT id FROM users WHERE org_id = $1`, [organizationId])).map(
    ({ id }) => id,
  );
}
