import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { listAgencyRentals, Rental, RentalStatus } from '@intercity/core/contract/rental/rentals';
import type { Scope } from '../../../kernel/context';
import { pageByTime } from '../../../db/paging';
import { presentRentals } from '../rentals/rental-views.service';
import { SELECT_RENTALS, type StoredRental } from '../rentals/stored-rental';

const STATUS_NOW = `CASE WHEN o.expires_at IS NULL OR o.expires_at > $6 THEN o.status
  WHEN o.status = 'requested' THEN 'declined' ELSE 'cancelled' END`;
const OPEN_STATUSES: readonly RentalStatus[] = ['requested', 'pending_payment', 'confirmed', 'active'];
// Spelt out, so that the index of open rentals serves the inbox however long the agency's history is.
const IS_OPEN = `o.status IN ('${OPEN_STATUSES.join("', '")}')`;
/** An extension stands apart only while it waits for an answer or a payment. */
const IS_LISTED = `(o.part_of IS NULL OR o.expires_at > $6)`;
const INBOX_ORDERS = {
  newest: `(o.created_at, o.id) < ($1, $2) ORDER BY o.created_at DESC, o.id DESC`,
  start: `(o.starts_at, o.id) > ($1, $2) ORDER BY o.starts_at, o.id`,
};

export async function agencyInbox(
  scope: Scope,
  agencyId: string,
  { status = [], sort, ...request }: ParsedRequestOf<typeof listAgencyRentals>['query'],
): Promise<Page<Rental>> {
  const wantsOpenOnly = status.length > 0 && status.every((wanted) => OPEN_STATUSES.includes(wanted));
  const page = await pageByTime(
    request,
    async (from) => {
      const rentals = await scope.db.many<StoredRental>(
        `${SELECT_RENTALS} WHERE o.organization_id = $4 AND o.kind = 'rental' AND ${wantsOpenOnly ? IS_OPEN : 'true'}
           AND ${IS_LISTED} AND (cardinality($5::text[]) = 0 OR ${STATUS_NOW} = ANY($5)) AND ${INBOX_ORDERS[sort]} LIMIT $3`,
        [...from, agencyId, status, scope.now()],
      );
      return rentals.map((rental) => ({
        rental,
        id: rental.id,
        createdAt: sort === 'start' ? rental.startsAt : rental.createdAt,
      }));
    },
    sort === 'start' ? 'oldest' : 'newest',
  );
  const rentals = page.items.map(({ rental }) => rental);
  return { ...page, items: await presentRentals(scope, rentals) };
}
