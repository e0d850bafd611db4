import type { Rental, RentedVehicle } from '@intercity/core/contract/rental/rentals';
import type { Scope, Tx } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { organizationJson } from '../../identity';
import { lockOrder, type StoredOrder } from '../../sales';

/** An order with its row of `rentals`. */
export interface StoredRental
  extends
    StoredOrder,
    Pick<Rental, 'start' | 'end' | 'renter' | 'withDriver' | 'driverName' | 'driverPhone' | 'depositMRU'>,
    Pick<Rental, 'destination' | 'note' | 'pickedUp' | 'returned' | 'extras' | 'cashBackMRU'> {
  vehicle: Omit<RentedVehicle, 'id' | 'agency'>;
  agency: RentedVehicle['agency'];
  noShow: boolean;
}

/** SQL for the refunds `owed` in cash on a rental and its extensions. */
export const cashRefundsOf = (rentalId: string): string => `
  orders paid JOIN refunds owed ON owed.payment_id = paid.payment_id
  WHERE (paid.id = ${rentalId} OR paid.part_of = ${rentalId}) AND paid.user_id IS NULL AND owed.status = 'owed'`;

/** SQL for a `StoredRental`; add a WHERE on `o` or `r`. */
export const SELECT_RENTALS = `
  SELECT o.*, o.starts_at AS start, o.ends_at AS "end", r.vehicle, ${organizationJson('a')} AS agency,
         r.with_driver, r.driver_name, r.driver_phone, r.deposit_mru, r.destination, r.note, r.picked_up, r.returned, r.extras, r.no_show,
         json_build_object('name', coalesce(u.name, r.walk_in_name, ''), 'phone', coalesce(u.phone, r.walk_in_phone)) AS renter,
         coalesce(CASE WHEN o.user_id IS NULL THEN (SELECT sum(owed.amount_mru) FROM ${cashRefundsOf('o.id')}) END, 0) AS cash_back_mru
  FROM orders o JOIN rentals r USING (id) JOIN organizations a ON a.id = o.organization_id LEFT JOIN users u ON u.id = o.user_id`;

export async function storedRental({ db }: Scope, id: string): Promise<StoredRental> {
  return found(await db.maybe<StoredRental>(`${SELECT_RENTALS} WHERE o.id = $1`, [id]));
}

/** A rental and its extensions have one renter and one vehicle, so this locks them all. */
export async function lockRental(tx: Tx, id: string): Promise<StoredRental> {
  await lockOrder(tx, id);
  return storedRental(tx, id);
}

/** Oldest first. */
export function extensionsOf({ db }: Scope, rentalIds: readonly string[]): Promise<StoredOrder[]> {
  return db.many<StoredOrder>(`SELECT * FROM orders WHERE part_of = ANY($1) ORDER BY created_at, starts_at`, [
    rentalIds,
  ]);
}

export async function liveExtensionsOf(scope: Scope, rentalId: string): Promise<StoredOrder[]> {
  return (await extensionsOf(scope, [rentalId])).filter(({ endedBy }) => endedBy === null);
}
