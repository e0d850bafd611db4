import type { Tx } from '../../../context';
import { tryBlock } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { lockInventory, type Inventory, type StoredOrder } from '../../sales';
import { periodOf } from './rental-views.service';
import { tellAgency, tellRenter } from './tell.service';

export async function freeDates({ db }: Tx, order: StoredOrder): Promise<void> {
  await db.run(`DELETE FROM vehicle_blocks WHERE order_id = $1`, [order.id]);
}

/** A block lapses with its order. */
export async function copyDeadlineToBlock({ db }: Tx, order: StoredOrder): Promise<void> {
  await db.run(`UPDATE vehicle_blocks SET expires_at = $2 WHERE order_id = $1`, [order.id, order.expiresAt]);
}

/** A vehicle that leaves early is no longer free in between. The block grows back until it meets another. */
export async function blockFromNow(tx: Tx, order: StoredOrder): Promise<void> {
  await lockInventory(tx, order.inventoryId);
  await tx.db.run(
    `UPDATE vehicle_blocks b SET starts_at = greatest(
       $2, (SELECT max(ends_at) FROM vehicle_blocks WHERE vehicle_id = b.vehicle_id AND ends_at <= b.starts_at))
     WHERE order_id = $1 AND starts_at > $2`,
    [order.id, tx.now()],
  );
}

function tellOfEnd(tx: Tx, order: StoredOrder): Promise<void> {
  const wasRequest = order.status === 'declined';
  if (order.endedBy === 'deadline') return tellRenter(tx, order, wasRequest ? 'unanswered' : 'unpaid');
  if (order.endedBy === 'provider') return tellRenter(tx, order, wasRequest ? 'declined' : 'cancelled');
  return tellAgency(tx, order, 'withdrawn');
}

export const dateInventory: Inventory = {
  kind: 'rental',
  async release(tx, order) {
    await freeDates(tx, order);
    await tellOfEnd(tx, order);
  },
  async retake(tx, order) {
    const { retired, city } = await readVehicle(tx, order.inventoryId);
    // The agency may have retired or moved the vehicle since the order let its dates go.
    const isStillOffered = !retired && order.subject.kind === 'rental' && order.subject.city === city;
    if (!isStillOffered || order.startsAt <= tx.now()) return false;
    const wanted = { ...periodOf(order), vehicleId: order.inventoryId, order };
    return (await tryBlock(tx, wanted)) !== undefined;
  },
  async confirm(tx, order) {
    await copyDeadlineToBlock(tx, order);
    await tellRenter(tx, order, 'confirmed');
    await tellAgency(tx, order, 'paid');
  },
};
