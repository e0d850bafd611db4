import type { VehicleBlock } from '@intercity/core/contract/rental/vehicles';
import { fitBetween } from '@intercity/core/rules/rental/calendar';
import { overlaps, type Period } from '@intercity/core/rules/rental/rental';
import type { Tx } from '../../../kernel/context';
import { found, invalidField, Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { BLOCK_COLUMNS, takeBlock } from './blocks.service';
import { lockOwnVehicle } from './fleet.service';

/** Makes one block of the wanted period and those that it overlaps. It keeps the first one's id. */
async function join({ db }: Tx, wanted: Period, first: VehicleBlock, others: VehicleBlock[]): Promise<VehicleBlock> {
  await db.run(`DELETE FROM vehicle_blocks WHERE id = ANY($1)`, [others.map(({ id }) => id)]);
  return db.one<VehicleBlock>(
    `UPDATE vehicle_blocks SET starts_at = least(starts_at, $2), ends_at = greatest(ends_at, $3, $4) WHERE id = $1
     RETURNING ${BLOCK_COLUMNS}`,
    [first.id, wanted.start, wanted.end, others.at(-1)?.end ?? null],
  );
}

/** Only a rental can be in the way, and the refusal names it. */
export async function blockForMaintenance(
  tx: Tx,
  staff: Staff,
  vehicleId: string,
  asked: Period,
): Promise<VehicleBlock> {
  await lockOwnVehicle(tx, staff, vehicleId);
  if (asked.end <= tx.now()) throw invalidField('end', 'in_the_past');
  const touched = await tx.db.many<VehicleBlock>(
    `SELECT ${BLOCK_COLUMNS} FROM vehicle_blocks WHERE vehicle_id = $1 AND ends_at > $2 AND starts_at < $3 ORDER BY starts_at`,
    [vehicleId, asked.start, asked.end],
  );
  const rentals = touched.filter(({ rentalId }) => rentalId !== null);
  const wanted = fitBetween(asked, rentals);
  const conflict = rentals.find((rental) => overlaps(rental, wanted));
  if (conflict) throw new Refusal('vehicle_unavailable', { conflict });
  const [first, ...others] = touched.filter((block) => overlaps(block, wanted));
  const block = first ? await join(tx, wanted, first, others) : await takeBlock(tx, { vehicleId, ...wanted });
  await recordStaffAction(tx, staff.id, 'vehicle.block', vehicleId, wanted);
  return block;
}

/** A rental's block goes only with the rental. */
export async function endMaintenance(tx: Tx, staff: Staff, vehicleId: string, blockId: string): Promise<void> {
  await lockOwnVehicle(tx, staff, vehicleId);
  const { start, end } = found(
    await tx.db.maybe<VehicleBlock>(
      `DELETE FROM vehicle_blocks WHERE id = $1 AND vehicle_id = $2 AND order_id IS NULL RETURNING ${BLOCK_COLUMNS}`,
      [blockId, vehicleId],
    ),
  );
  await recordStaffAction(tx, staff.id, 'vehicle.unblock', vehicleId, { start, end });
}
