import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { editCompany } from '@intercity/core/contract/identity/company';
import type { Office, Organization } from '@intercity/core/contract/identity/organizations';
import type { Scope, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../audit/audit.service';
import { assertOwnPhotos } from '../photos/photos.service';
import { organizationJson } from './organization-sql';
import { findNamesake, lockOrganization, updateOrganization } from './organizations.service';

export async function readCompany({ db }: Scope, id: string): Promise<Organization> {
  const { company } = await db.one<{ company: Organization }>(
    `SELECT ${organizationJson('o')} AS company FROM organizations o WHERE id = $1`,
    [id],
  );
  return company;
}

const spelt = (offices: Office[]): string =>
  JSON.stringify(offices.map(({ city, address, addressAr = '' }) => [city, address, addressAr]));

export async function setLogo(tx: Tx, organizationId: string, logo: string | null): Promise<void> {
  await assertOwnPhotos(tx, { agencyId: organizationId }, logo ? [logo] : []);
  await tx.db.run(`UPDATE organizations SET logo = $2 WHERE id = $1`, [organizationId, logo]);
}

export async function changeCompany(
  tx: Tx,
  manager: Staff,
  { expectedOffices, ...changes }: ParsedRequestOf<typeof editCompany>['body'],
): Promise<Organization> {
  const stored = await lockOrganization(tx, manager.orgId);
  if (changes.logo !== undefined) await setLogo(tx, stored.id, changes.logo);
  const edited = { ...stored, ...changes };
  if (expectedOffices && ![expectedOffices, edited.offices].map(spelt).includes(spelt(stored.offices)))
    throw new Refusal('offices_changed', { offices: stored.offices });
  for (const field of ['name', 'nameAr'] as const) {
    const name = changes[field];
    if (name && (await findNamesake(tx, name, stored.id))) throw new Refusal('name_taken', { field });
  }
  await updateOrganization(tx, edited);
  await recordStaffAction(tx, manager.id, 'organization.edit', stored.id, { changed: Object.keys(changes) });
  return readCompany(tx, stored.id);
}
