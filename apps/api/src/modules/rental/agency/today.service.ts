import type { ResponseOf } from '@intercity/core/contract/common/call';
import type { getAgencyDay } from '@intercity/core/contract/rental/agency';
import { isOut, isReturnOverdue } from '@intercity/core/rules/rental/steps';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { presentRentals } from '../rentals/rental-views.service';
import { SELECT_RENTALS, type StoredRental } from '../rentals/stored-rental';

const MOST = 200;

/** A rental that was never collected stays among the pick-ups until the agency closes it. */
export async function agencyDay(scope: Scope, agencyId: string): Promise<ResponseOf<typeof getAgencyDay>> {
  const now = scope.now();
  const stored = await scope.db.many<StoredRental>(
    `(${SELECT_RENTALS} WHERE o.organization_id = $1 AND o.kind = 'rental' AND o.status = 'confirmed' AND o.part_of IS NULL
        AND o.starts_at < $2 ORDER BY o.starts_at LIMIT ${MOST})
     UNION ALL
     (${SELECT_RENTALS} JOIN vehicle_blocks b ON b.order_id = o.id WHERE o.organization_id = $1 AND b.is_out
        AND b.ends_at < $2 ORDER BY b.ends_at LIMIT ${MOST})
     UNION ALL
     (${SELECT_RENTALS} WHERE o.part_of IS NULL AND (r.picked_up IS NULL OR r.returned IS NOT NULL) AND o.id IN (
        SELECT p.checkout_id FROM refunds f JOIN payments p ON p.id = f.payment_id WHERE f.counter_id = $1 AND f.status = 'owed'
      ) ORDER BY o.ended_at LIMIT ${MOST})`,
    [agencyId, instantAt(plusDays(dayOf(now), 1))],
  );
  const rentals = await presentRentals(scope, stored);
  return {
    overdue: rentals.filter((rental) => isReturnOverdue(rental, now)),
    returns: rentals.filter((rental) => isOut(rental) && !isReturnOverdue(rental, now)),
    pickups: rentals.filter(({ status }) => status === 'confirmed'),
    cashBack: rentals.filter((rental) => !isOut(rental) && rental.cashBackMRU !== '0'),
  };
}
