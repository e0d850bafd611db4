import type { Tx } from '../../../context';
import { notify, staffIdsOf } from '../../identity';
import type { StoredOrder } from '../../sales';
import { toAgency, toRenter, type RentalFacts } from './rentals.notices';

function factsOf({ subject, startsAt, expiresAt }: StoredOrder): RentalFacts {
  return { subject, startsAt, expiresAt };
}

export function tellRenter(tx: Tx, order: StoredOrder, news: keyof typeof toRenter): Promise<void> {
  return notify(tx, order.userId, toRenter[news], factsOf(order), { screen: 'rental', id: order.id });
}

export async function tellAgency(tx: Tx, order: StoredOrder, news: keyof typeof toAgency): Promise<void> {
  for (const staffId of await staffIdsOf(tx, order.organizationId))
    await notify(tx, staffId, toAgency[news], factsOf(order), { screen: 'agency_rental', id: order.id });
}
