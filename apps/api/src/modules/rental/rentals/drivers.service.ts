import type { Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import { recordStaffAction } from '../../identity';
import { lockAgencyRental, type Clerk } from './agency-steps.service';
import { tellRenter } from './tell.service';

export async function nameDriver(tx: Tx, staff: Clerk, rentalId: string, driverName: string): Promise<void> {
  const order = await lockAgencyRental(tx, staff, rentalId);
  if (order.endedBy !== null || order.status === 'returned')
    throw new Refusal('wrong_status', { status: order.status });
  if (!order.lines.some(({ kind }) => kind === 'driver')) throw new Refusal('rental_without_driver');
  const changed = await tx.db.run(
    `UPDATE rentals SET driver_name = $2 WHERE id = $1 AND driver_name IS DISTINCT FROM $2`,
    [rentalId, driverName],
  );
  if (changed === 0) return;
  await recordStaffAction(tx, staff.id, 'rental.driver', rentalId);
  await tellRenter(tx, order, 'driverNamed');
}

/** The renter's name and phone are read from the account. A driver's name is what could still lead back to them. */
export async function eraseDriverNames({ db }: Tx, userId: string): Promise<void> {
  await db.run(`UPDATE rentals SET driver_name = NULL WHERE id IN (SELECT id FROM orders WHERE user_id = $1)`, [
    userId,
  ]);
}
