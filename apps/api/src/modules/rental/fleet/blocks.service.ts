import type { VehicleBlock } from '@intercity/core/contract/rental/vehicles';
import { overdueUntil, type Period } from '@intercity/core/rules/rental/rental';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';

export const BLOCK_COLUMNS = `id, vehicle_id, starts_at AS start, ends_at AS "end", order_id AS rental_id,
  CASE WHEN order_id IS NULL THEN 'maintenance' ELSE 'reservation' END AS reason`;

/** SQL for a block whose vehicle should be back by this time, and is not. */
export const isOverdueAt = (now: string): string => `(is_out AND ends_at <= ${now})`;

export interface NewBlock extends Period {
  vehicleId: string;
  /** Left out for maintenance. */
  order?: { id: string; expiresAt: Instant | null };
}

/** Takes a period if it is free. Call `lockInventory` first: it removes the blocks of orders past their deadline. */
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

/** The blocks that touch a period, by default all that have not ended, earliest first. An overdue one runs on. */
export async function blocksOf(
  { db, now }: Scope,
  vehicleIds: readonly string[],
  { start = now(), end }: Partial<Period> = {},
): Promise<VehicleBlock[]> {
  const blocks = await db.many<VehicleBlock & { isOverdue: boolean }>(
    `SELECT ${BLOCK_COLUMNS}, ${isOverdueAt('$2')} AS is_overdue FROM vehicle_blocks
     WHERE vehicle_id = ANY($1) AND (ends_at > $3 OR is_out) AND starts_at < coalesce($4::timestamptz, 'infinity')
       AND (expires_at IS NULL OR expires_at > $2) ORDER BY starts_at`,
    [vehicleIds, now(), start, end ?? null],
  );
  return blocks
    .map(({ isOverdue, ...block }) => (isOverdue ? { ...block, end: overdueUntil(now()), overdue: isOverdue } : block))
    .filter((block) => block.end > start);
}

export async function isVehicleOverdue({ db, now }: Scope, vehicleId: string): Promise<boolean> {
  const block = await db.maybe(`SELECT id FROM vehicle_blocks WHERE vehicle_id = $1 AND ${isOverdueAt('$2')}`, [
    vehicleId,
    now(),
  ]);
  return block !== undefined;
}
