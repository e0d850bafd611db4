import { choiceInput, lineInput, reject, townInput } from '@intercity/core/contract/fields';
import { readOfficePhone } from '@intercity/core/rules/phone';
import { foldSpelling } from '@intercity/core/rules/text';
import { z } from 'zod';
import { StartupError } from '../config/settings';
import {
  createOrganization,
  listOrganizations,
  recordStaffAction,
  updateOrganization,
  type StoredOrganization,
} from '../modules/identity';
import type { OperatorTx } from './database';
import { readOptions } from './options';

/** "Nouadhibou: Boulevard Médian" */
const officeInput = z
  .string()
  .transform((text): { city: string; address: string } => {
    const [city = '', ...address] = text.split(':');
    return { city, address: address.join(':') };
  })
  .pipe(z.object({ city: townInput, address: lineInput(200) }));

const details = z.object({
  name: lineInput(80),
  city: townInput,
  phone: z.string().transform((text, context) => readOfficePhone(text) ?? reject(context, 'invalid_phone')),
  office: z.array(officeInput).optional(),
});

async function withName(tx: OperatorTx, idOrName: string): Promise<StoredOrganization | undefined> {
  const wanted = foldSpelling(idOrName);
  return (await listOrganizations(tx)).find(({ id, name }) => [id, name].map(foldSpelling).includes(wanted));
}

export async function findOrganization(tx: OperatorTx, idOrName: string): Promise<StoredOrganization> {
  const organization = await withName(tx, idOrName);
  if (organization) return organization;
  throw new StartupError(`No organisation has the name or id "${idOrName}". See \`intercity org list\`.`);
}

async function refuseTakenName(tx: OperatorTx, name: string, ownId?: string): Promise<void> {
  const namesake = await withName(tx, name);
  if (namesake && namesake.id !== ownId)
    throw new StartupError(`"${namesake.name}" already exists, as ${namesake.id}.`);
}

/** Returns its id. */
export async function addOrganization(tx: OperatorTx, options: unknown): Promise<string> {
  const { office = [], ...given } = readOptions(details.extend({ kind: choiceInput(['carrier', 'agency']) }), options);
  await refuseTakenName(tx, given.name);
  const id = await createOrganization(tx, { ...given, offices: office });
  await recordStaffAction(tx, null, 'organization.add', id);
  return id;
}

export async function editOrganization(tx: OperatorTx, idOrName: string, options: unknown): Promise<string> {
  const changes = readOptions(details.partial(), options);
  if (Object.keys(changes).length === 0) throw new StartupError('Give --name, --city, --phone or --office.');
  const stored = await findOrganization(tx, idOrName);
  const edited = { ...stored, ...changes, offices: changes.office ?? stored.offices };
  await refuseTakenName(tx, edited.name, stored.id);
  await updateOrganization(tx, edited);
  await recordStaffAction(tx, null, 'organization.edit', stored.id, { changed: Object.keys(changes) });
  return describe(edited);
}

function describe({ id, kind, name, city, phone, offices }: StoredOrganization): string {
  return [id, kind, name, city, phone, ...offices.map((office) => `${office.city}: ${office.address}`)].join('\t');
}

export async function describeOrganizations(tx: OperatorTx): Promise<string> {
  return (await listOrganizations(tx)).map(describe).join('\n');
}
