import type { Source } from '@intercity/core/contract/sales/money';
import { overdueUntil } from '@intercity/core/rules/rental/rental';
import { isExtendable, isOpen, isOut } from '@intercity/core/rules/rental/steps';
import type { Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { rescheduleOrder, type Inventory, type StoredOrder } from '../../sales';
import { isVehicleOverdue, tryBlock } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { endingOf, keptOf } from './rental-views.service';
import { liveExtensionsOf, storedRental, type StoredRental } from './stored-rental';
import { tellAgency, tellOfEnding, tellRenter } from './tell.service';

/** The block of a vehicle that is out goes only with its return. */
export async function freeDates({ db }: Tx, orderId: string): Promise<void> {
  await db.run(`DELETE FROM vehicle_blocks WHERE order_id = $1 AND NOT is_out`, [orderId]);
}

/** A block lapses with its order. */
export async function copyDeadlineToBlock({ db }: Tx, order: StoredOrder): Promise<void> {
  await db.run(`UPDATE vehicle_blocks SET expires_at = $2 WHERE order_id = $1`, [order.id, order.expiresAt]);
}

async function endRental(tx: Tx, rental: StoredRental): Promise<void> {
  if (isOut(rental)) return tellAgency(tx, rental, 'closedWhileOut');
  const extensions = rental.paidAt ? await liveExtensionsOf(tx, rental.id) : [];
  await tellOfEnding(tx, rental, found(endingOf(rental)), keptOf([rental, ...extensions]));
}

async function endExtension(tx: Tx, extension: StoredOrder, rental: StoredRental): Promise<void> {
  if (rental.endedBy !== null || !isOpen(rental)) return;
  if (extension.paidAt) throw new Refusal('not_cancellable');
  await tellOfEnding(tx, extension, found(endingOf(extension)));
}

/** The agency may have retired or moved the vehicle since the order let its dates go. */
async function isStillOffered(
  tx: Tx,
  { inventoryId, subject, startsAt, endsAt, partOf }: StoredOrder,
): Promise<boolean> {
  if (partOf) {
    const rental = await storedRental(tx, partOf);
    return isExtendable(rental, tx.now()) && rental.end === startsAt && tx.now() < endsAt;
  }
  const { retired, city } = await readVehicle(tx, inventoryId);
  const soonest = (await isVehicleOverdue(tx, inventoryId)) ? overdueUntil(tx.now()) : tx.now();
  return !retired && subject.kind === 'rental' && subject.city === city && startsAt > soonest;
}

/** The rental takes over its extension's time. */
async function lengthenRental(tx: Tx, extension: StoredOrder, rental: StoredRental): Promise<void> {
  await freeDates(tx, extension.id);
  await tx.db.run(`UPDATE vehicle_blocks SET ends_at = $2, overdue_told = false WHERE order_id = $1`, [
    rental.id,
    extension.endsAt,
  ]);
  const period = { startsAt: rental.startsAt, endsAt: extension.endsAt };
  await rescheduleOrder(tx, rental, period);
  await tellRenter(tx, { ...rental, ...period }, 'extended');
  if (rental.userId) await tellAgency(tx, { ...rental, ...period }, 'extended');
}

export const dateInventory: Inventory = {
  kind: 'rental',
  async release(tx, order) {
    await freeDates(tx, order.id);
    const rental = await storedRental(tx, order.partOf ?? order.id);
    await (order.partOf ? endExtension(tx, order, rental) : endRental(tx, rental));
  },
  async retake(tx, order) {
    if (!(await isStillOffered(tx, order))) return false;
    const wanted = { vehicleId: order.inventoryId, start: order.startsAt, end: order.endsAt, order };
    return (await tryBlock(tx, wanted)) !== undefined;
  },
  async confirm(tx, order) {
    if (order.partOf) return lengthenRental(tx, order, await storedRental(tx, order.partOf));
    await copyDeadlineToBlock(tx, order);
    await tellRenter(tx, order, 'confirmed');
    if (order.userId) await tellAgency(tx, order, 'paid');
  },
  describe: ({ db }, agencyId, ids) =>
    db.many<Source>(
      `SELECT 'vehicle' AS kind, id, concat_ws(' ', make, model, year) AS name, plate FROM vehicles WHERE id = ANY($1) AND agency_id = $2`,
      [ids, agencyId],
    ),
};
