import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import { transact, type Context, type Tx } from '../../../context';
import { found } from '../../../refusal';
import { lockAccount } from '../../identity';
import { pointsBalance } from '../loyalty/ledger.service';
import { inventoryOf } from './inventory';
import { reservePoints } from './orders.service';
import { isOverdue, statusPastDeadline, type StoredOrder } from './stored-order';

// A transaction takes at most one user's lock and then one trip's or vehicle's, through `lockInventory` or `lockOrder`.

export type Ender = NonNullable<StoredOrder['endedBy']>;

/** Locks a trip or a vehicle, after the user who may spend points on it, and ends its overdue orders. */
export async function lockInventory(tx: Tx, inventoryId: string, userId: string | null = null): Promise<void> {
  const earliest = await tx.db.one<Pick<StoredOrder, 'expiresAt'>>(`SELECT lock_inventory($1, $2) AS expires_at`, [
    userId,
    inventoryId,
  ]);
  if (!isOverdue(earliest, tx.now())) return;
  const overdue = await tx.db.many<StoredOrder>(`SELECT * FROM orders WHERE inventory_id = $1 AND expires_at <= $2`, [
    inventoryId,
    tx.now(),
  ]);
  for (const order of overdue) await endOrder(tx, order, statusPastDeadline(order), 'deadline');
}

async function lockOrderIfAny(tx: Tx, orderId: string): Promise<StoredOrder | undefined> {
  const order = await tx.db.maybe<StoredOrder>(`SELECT * FROM lock_order($1)`, [orderId]);
  return order && isOverdue(order, tx.now()) ? endOrder(tx, order, statusPastDeadline(order), 'deadline') : order;
}

/** Locks an order's user and inventory, and ends the order if it is overdue. */
export async function lockOrder(tx: Tx, orderId: string): Promise<StoredOrder> {
  return found(await lockOrderIfAny(tx, orderId));
}

export async function lockOwnOrder(
  tx: Tx,
  userId: string,
  orderId: string,
  kind?: StoredOrder['kind'],
): Promise<StoredOrder> {
  const order = await lockOrder(tx, orderId);
  return found(order.userId === userId && order.kind === (kind ?? order.kind) && order);
}

/** Frees what a locked order holds. The points of a paid one come back only with its money, which is the caller's affair. */
export async function endOrder(tx: Tx, order: StoredOrder, status: OrderStatus, endedBy: Ender): Promise<StoredOrder> {
  const ended = { ...order, status, endedBy, expiresAt: null, pointsHeld: order.paidAt ? order.pointsHeld : 0 };
  await tx.db.run(
    `UPDATE orders SET status = $2, ended_by = $3, ended_at = least(expires_at, $5), expires_at = NULL, points_held = $4
     WHERE id = $1`,
    [order.id, status, endedBy, ended.pointsHeld, tx.now()],
  );
  await reservePoints(tx, order, ended.pointsHeld);
  await inventoryOf(tx, order).release(tx, ended);
  return ended;
}

/** For money that comes after the deadline: takes back both the order's points and its seats or dates, or neither. */
export async function reviveOrder(tx: Tx, order: StoredOrder): Promise<boolean> {
  // A deleted account could never open its ticket.
  if (order.endedBy !== 'deadline' || order.userId === null || !(await lockAccount(tx, order.userId))) return false;
  if (order.pointsUsed > 0 && (await pointsBalance(tx, order.userId)) < order.pointsUsed) return false;
  await lockInventory(tx, order.inventoryId);
  if (!(await inventoryOf(tx, order).retake(tx, order))) return false;
  await reservePoints(tx, order, order.pointsUsed);
  return true;
}

/** Marks a locked order that holds its inventory as paid: by a payment, or in cash at a counter. */
export async function confirmOrder(tx: Tx, order: StoredOrder, paymentId: string | null): Promise<StoredOrder> {
  const paidAt = tx.now();
  await tx.db.run(
    `UPDATE orders SET status = 'confirmed', expires_at = NULL, ended_by = NULL, ended_at = NULL, points_held = points_used,
                       payment_id = $2, payment_under_way = false, paid_at = $3 WHERE id = $1`,
    [order.id, paymentId, paidAt],
  );
  const confirmed: StoredOrder = {
    ...order,
    status: 'confirmed',
    expiresAt: null,
    endedBy: null,
    pointsHeld: order.pointsUsed,
    paymentId,
    paymentUnderWay: false,
    paidAt,
  };
  await inventoryOf(tx, order).confirm(tx, confirmed);
  return confirmed;
}

/** Ends everyone's overdue orders, or one user's. */
export async function endOverdueOrders(context: Context, userId?: string): Promise<void> {
  const overdue = await context.db.many<{ id: string }>(
    `SELECT id FROM orders WHERE expires_at <= $1 AND ($2::uuid IS NULL OR user_id = $2) ORDER BY expires_at`,
    [context.now(), userId ?? null],
  );
  for (const { id } of overdue) await context.inBackground(transact(context, (tx) => lockOrderIfAny(tx, id)));
}
