import type { Page } from '@intercity/core/contract/common/fields';
import type { Handover } from '@intercity/core/contract/rental/handover';
import type { Extension, Rental, RentalEnding } from '@intercity/core/contract/rental/rentals';
import { sumAmounts, type Amount } from '@intercity/core/rules/money';
import { extrasTotal } from '@intercity/core/rules/rental/extras';
import { rentalDays } from '@intercity/core/rules/rental/rental';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { cancelsFree, moneyKept, presentOrder, worthOf, type StoredOrder } from '../../sales';
import { extensionsOf, SELECT_RENTALS, type StoredRental } from './stored-rental';

export function keptOf(orders: readonly StoredOrder[]): Amount {
  return sumAmounts(orders.map(moneyKept));
}

export function endingOf(order: StoredOrder & { noShow?: boolean }): RentalEnding | null {
  const wasRequest = order.status === 'declined';
  switch (order.endedBy) {
    case null:
      return null;
    case 'deadline':
      return wasRequest ? 'unanswered' : 'lapsed';
    case 'provider':
      return wasRequest ? 'declined' : order.noShow ? 'no_show' : 'agency_cancelled';
    case 'traveller':
      if (!order.paidAt) return 'withdrawn';
      return (order.endedAt ?? order.paidAt) < freeCancellationEnds(order.startsAt) ? 'cancelled' : 'cancelled_late';
    default:
      return 'closed';
  }
}

function presentWithEnding(stored: StoredOrder, now: Instant): Extension {
  const order = presentOrder(stored, now);
  return { ...order, ending: endingOf({ ...stored, ...order }) };
}

export function handoverOf({ pickedUp, returned, extras }: StoredRental): Handover {
  return { pickedUp, returned, extras, extrasMRU: returned && extrasTotal(extras) };
}

function presentRental(stored: StoredRental, extensions: StoredOrder[], now: Instant): Rental {
  const { userId, renter, start, end, withDriver, driverName, driverPhone, destination, note, subject } = stored;
  const order = presentWithEnding(stored, now);
  const keptMRU = keptOf([stored, ...extensions]);
  const worths = [stored, ...extensions].filter(({ paidAt }) => paidAt !== null).map(worthOf);
  return {
    ...order,
    ...handoverOf(stored),
    ...{ userId, renter, start, end, withDriver, driverName, driverPhone, destination, note, keptMRU },
    kind: 'rental',
    cancellation: order.cancellation && {
      ...order.cancellation,
      refundMRU: cancelsFree(stored, now) ? sumAmounts(worths.map(({ amountMRU }) => amountMRU)) : '0',
      points: worths.reduce((sum, { points }) => sum + points, 0),
    },
    vehicleId: stored.inventoryId,
    vehicle: { ...stored.vehicle, id: stored.inventoryId, agency: stored.agency },
    city: found(subject.kind === 'rental' && subject.city),
    days: rentalDays(stored),
    depositMRU: stored.depositMRU,
    cashBackMRU: stored.cashBackMRU,
    extensions: extensions
      .filter((extension) => extension.paidAt !== null || extension === extensions.at(-1))
      .map((extension) => presentWithEnding(extension, now)),
  };
}

export async function presentRentals(scope: Scope, rentals: StoredRental[]): Promise<Rental[]> {
  const paidIds = rentals.filter(({ paidAt }) => paidAt !== null).map(({ id }) => id);
  const extensions = paidIds.length > 0 ? await extensionsOf(scope, paidIds) : [];
  return rentals.map((rental) =>
    presentRental(
      rental,
      extensions.filter(({ partOf }) => partOf === rental.id),
      scope.now(),
    ),
  );
}

/** Only its renter and its agency's staff find it. */
export async function readRental(scope: Scope, caller: Pick<Caller, 'id' | 'orgId'>, id: string): Promise<Rental> {
  const stored = await scope.db.many<StoredRental>(
    `${SELECT_RENTALS} WHERE o.id = $1 AND (o.user_id = $2 OR o.organization_id = $3)`,
    [id, caller.id, caller.orgId],
  );
  return found((await presentRentals(scope, stored))[0]);
}

/** Each holds its extensions, which are not listed apart. */
export async function listOwnRentals(scope: Scope, userId: string, request: PageRequest): Promise<Page<Rental>> {
  const page = await pageByTime(request, (from) =>
    scope.db.many<StoredRental>(
      `${SELECT_RENTALS} WHERE o.user_id = $4 AND o.part_of IS NULL AND (o.created_at, o.id) < ($1, $2)
       ORDER BY o.created_at DESC, o.id DESC LIMIT $3`,
      [...from, userId],
    ),
  );
  return { ...page, items: await presentRentals(scope, page.items) };
}
