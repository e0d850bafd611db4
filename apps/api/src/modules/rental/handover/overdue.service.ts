import type { Context, Tx } from '../../../kernel/context';
import { attendToOrders } from '../../sales';
import { isOverdueAt } from '../fleet/blocks.service';
import { lockRental } from '../rentals/stored-rental';
import { tellAgency, tellRenter } from '../rentals/tell.service';

const UNTOLD = `${isOverdueAt('$1')} AND NOT overdue_told`;

async function tellOnce(tx: Tx, rentalId: string): Promise<void> {
  const rental = await lockRental(tx, rentalId);
  const marked = await tx.db.run(`UPDATE vehicle_blocks SET overdue_told = true WHERE ${UNTOLD} AND order_id = $2`, [
    tx.now(),
    rentalId,
  ]);
  if (marked === 0) return;
  await tellRenter(tx, rental, 'overdue');
  await tellAgency(tx, rental, 'overdue');
}

/** Only the telling waits for the timer: searches and requests see for themselves that a vehicle is overdue. */
export async function tellOfOverdueVehicles(context: Context): Promise<void> {
  const overdue = await context.db.many<{ id: string; inventoryId: string }>(
    `SELECT order_id AS id, vehicle_id AS inventory_id FROM vehicle_blocks WHERE ${UNTOLD}`,
    [context.now()],
  );
  await attendToOrders(context, overdue, tellOnce);
}
