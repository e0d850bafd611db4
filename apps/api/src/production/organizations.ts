import { choiceInput } from '@intercity/core/contract/common/fields';
import { companyDetails, officeInput } from '@intercity/core/contract/identity/company';
import type { Office } from '@intercity/core/contract/identity/organizations';
import { foldSpelling } from '@intercity/core/rules/text';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import {
  createOrganization,
  findNamesake,
  listOrganizations,
  recordStaffAction,
  setSuspended,
  updateOrganization,
  type StoredOrganization,
} from '../modules/identity';
import type { OperatorTx } from './database';
import { readOptions } from './options';

/** "Nouadhibou: Boulevard Médian", or "Nouadhibou: Boulevard Médian | الشارع الأوسط" */
const officeOption = z
  .string()
  .transform((text): z.input<typeof officeInput> => {
    const [city = '', ...rest] = text.split(':');
    const [address = '', addressAr] = rest.join(':').split(/\|(?=[^|]*\p{Script=Arabic}[^|]*$)/u);
    return { city, address, addressAr };
  })
  .pipe(officeInput);

const details = companyDetails.extend({ office: z.array(officeOption) }).partial({ nameAr: true, office: true });

export async function findOrganization(tx: OperatorTx, idOrName: string): Promise<StoredOrganization> {
  const organization =
    (await listOrganizations(tx)).find(({ id }) => foldSpelling(id) === foldSpelling(idOrName)) ??
    (await findNamesake(tx, idOrName));
  if (organization) return organization;
  throw new StartupError(`No organisation has the name or id "${idOrName}". See \`intercity org list\`.`);
}

async function refuseTakenNames(tx: OperatorTx, names: (string | undefined)[], ownId?: string): Promise<void> {
  for (const name of names) {
    const namesake = name && (await findNamesake(tx, name, ownId));
    if (namesake) throw new StartupError(`"${namesake.name}" already exists, as ${namesake.id}.`);
  }
}

/** An office that is given again without its Arabic address keeps the one that the company wrote. */
function keepingArabic(given: Office, stored: Office[]): Office {
  const same = stored.find(({ city, address }) => city === given.city && address === given.address);
  return { ...given, addressAr: given.addressAr ?? same?.addressAr };
}

/** Returns its id. */
export async function addOrganization(tx: OperatorTx, options: unknown): Promise<string> {
  const { office = [], ...given } = readOptions(details.extend({ kind: choiceInput(['carrier', 'agency']) }), options);
  await refuseTakenNames(tx, [given.name, given.nameAr]);
  const id = await createOrganization(tx, { ...given, offices: office });
  await recordStaffAction(tx, null, 'organization.add', id);
  return id;
}

export async function editOrganization(tx: OperatorTx, idOrName: string, options: unknown): Promise<string> {
  const changes = readOptions(details.partial(), options);
  if (Object.keys(changes).length === 0) throw new StartupError('Give --name, --name-ar, --city, --phone or --office.');
  const stored = await findOrganization(tx, idOrName);
  const edited = {
    ...stored,
    ...changes,
    offices: changes.office?.map((office) => keepingArabic(office, stored.offices)) ?? stored.offices,
  };
  await refuseTakenNames(tx, [changes.name, changes.nameAr], stored.id);
  await updateOrganization(tx, edited);
  await recordStaffAction(tx, null, 'organization.edit', stored.id, { changed: Object.keys(changes) });
  return describe(edited);
}

export function suspension(isSuspended: boolean): (tx: OperatorTx, idOrName: string) => Promise<string> {
  return async (tx, idOrName) => {
    const { id, name } = await findOrganization(tx, idOrName);
    await setSuspended(tx, id, isSuspended);
    await recordStaffAction(tx, null, isSuspended ? 'organization.suspend' : 'organization.resume', id);
    return isSuspended ? `${name} is suspended. What it has sold stays valid.` : `${name} is selling again.`;
  };
}

function describe({ id, kind, name, city, phone, offices }: StoredOrganization): string {
  return [id, kind, name, city, phone, ...offices.map((office) => `${office.city}: ${office.address}`)].join('\t');
}

export async function describeOrganizations(tx: OperatorTx): Promise<string> {
  return (await listOrganizations(tx)).map(describe).join('\n');
}
