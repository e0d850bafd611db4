import type { VehicleBlock } from '@intercity/core/contract/rental/vehicles';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../context';
import { found, invalidField, Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { lockOwnVehicle } from './fleet.service';

const BLOCK_COLUMNS = `id, vehicle_id, starts_at AS start, ends_at AS "end", order_id AS rental_id,
  CASE WHEN order_id IS NULL THEN 'maintenance' ELSE 'reservation' END AS reason`;

export interface NewBlock {
  vehicleId: string;
  start: Instant;
  end: Instant;
  /** Left out for maintenance. */
  order?: { id: string; expiresAt: Instant | null };
}

/** Takes a period if it is free. Call `lockInventory` first: it removes the blocks of overdue orders. */
export function tryBlock({ db }: Tx, { vehicleId, start, end, order }: NewBlock): Promise<VehicleBlock | undefined> {
  return db.maybe<VehicleBlock>(
    `INSERT INTO vehicle_blocks (vehicle_id, city, starts_at, ends_at, order_id, expires_at)
     SELECT id, city, $2, $3, $4, $5 FROM vehicles WHERE id = $1
     ON CONFLICT ON CONSTRAINT one_use_at_a_time DO NOTHING RETURNING ${BLOCK_COLUMNS}`,
    [vehicleId, start, end, order?.id ?? null, order?.expiresAt ?? null],
  );
}

export async function takeBlock(tx: Tx, wanted: NewBlock): Promise<VehicleBlock> {
  const block = await tryBlock(tx, wanted);
  if (!block) throw new Refusal('vehicle_unavailable');
  return block;
}

/** The blocks that have not ended, earliest first. */
export function comingBlocks({ db, now }: Scope, vehicleId: string): Promise<VehicleBlock[]> {
  return db.many<VehicleBlock>(
    `SELECT ${BLOCK_COLUMNS} FROM vehicle_blocks
     WHERE vehicle_id = $1 AND ends_at > $2 AND (expires_at IS NULL OR expires_at > $2) ORDER BY starts_at`,
    [vehicleId, now()],
  );
}

export async function blockForMaintenance(tx: Tx, staff: Staff, wanted: NewBlock): Promise<VehicleBlock> {
  await lockOwnVehicle(tx, staff, wanted.vehicleId);
  if (wanted.end <= tx.now()) throw invalidField('end', 'in_the_past');
  const block = await takeBlock(tx, wanted);
  await recordStaffAction(tx, staff.id, 'vehicle.block', block.vehicleId, { start: block.start, end: block.end });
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
