import type { RentalEnding } from '@intercity/core/contract/rental/rentals';
import type { Amount } from '@intercity/core/rules/money';
import type { Tx } from '../../../kernel/context';
import { notify, staffIdsOf } from '../../identity';
import type { StoredOrder } from '../../sales';
import { toAgency } from './agency.notices';
import type { RentalFacts } from './rental-notice';
import { toRenter } from './renter.notices';

function factsOf({ subject, startsAt, endsAt, expiresAt }: StoredOrder, amountMRU?: Amount): RentalFacts {
  return { subject, startsAt, endsAt, expiresAt, amountMRU };
}

/** News of an extension leads to its rental, where the renter deals with it. */
export function tellRenter(tx: Tx, order: StoredOrder, news: keyof typeof toRenter, amountMRU?: Amount): Promise<void> {
  const link = { screen: 'rental', id: order.partOf ?? order.id } as const;
  return notify(tx, order.userId, toRenter[news], factsOf(order, amountMRU), link);
}

export async function tellAgency(
  tx: Tx,
  order: StoredOrder,
  news: keyof typeof toAgency,
  amountMRU?: Amount,
): Promise<void> {
  for (const staffId of await staffIdsOf(tx, order.organizationId))
    await notify(tx, staffId, toAgency[news], factsOf(order, amountMRU), { screen: 'agency_rental', id: order.id });
}

type News = { renter?: keyof typeof toRenter; agency?: keyof typeof toAgency };

const NEWS_OF_RENTAL: Record<RentalEnding, News> = {
  unanswered: { renter: 'unanswered' },
  declined: { renter: 'declined' },
  withdrawn: { agency: 'withdrawnUnpaid' },
  lapsed: { renter: 'unpaid', agency: 'lapsed' },
  cancelled: { agency: 'withdrawn' },
  cancelled_late: { agency: 'cancelledLate' },
  agency_cancelled: { renter: 'cancelled' },
  no_show: { renter: 'noShow' },
  closed: { agency: 'withdrawn' },
};

function newsOfExtension({ endedBy }: StoredOrder): News {
  return {
    renter: endedBy === 'traveller' ? undefined : 'notExtended',
    agency: endedBy === 'provider' ? undefined : 'notExtended',
  };
}

/** Tells each side that did not end the order itself. */
export async function tellOfEnding(tx: Tx, order: StoredOrder, ending: RentalEnding, keptMRU?: Amount): Promise<void> {
  const { renter, agency } = order.partOf ? newsOfExtension(order) : NEWS_OF_RENTAL[ending];
  if (renter) await tellRenter(tx, order, renter, keptMRU);
  if (agency) await tellAgency(tx, order, agency, keptMRU);
}
