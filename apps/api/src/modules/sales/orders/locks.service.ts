import { isOverdue } from '@intercity/core/rules/sales/deadlines';
import { transact, type Context, type Tx } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { Unavailable } from '../../../lib/unavailable';
import { endOrder } from './lifecycle.service';
import { isOwnedBy } from './orders.service';
import { statusPastDeadline, type StoredOrder } from './stored-order';

// A transaction locks one user at most, and then all of its trips and vehicles at once, through one of these.

const endAtDeadline = (tx: Tx, order: StoredOrder): Promise<StoredOrder> =>
  endOrder(tx, order, statusPastDeadline(order), 'deadline');

/** Locks trips or vehicles, after the user who may spend points on them, and ends their overdue orders. */
export async function lockInventories(tx: Tx, inventoryIds: string[], userId: string | null = null): Promise<void> {
  const earliest = await tx.db.one<Pick<StoredOrder, 'expiresAt'>>(`SELECT lock_inventories($1, $2) AS expires_at`, [
    userId,
    inventoryIds,
  ]);
  if (!isOverdue(earliest, tx.now())) return;
  const overdue = await tx.db.many<StoredOrder>(
    `SELECT * FROM orders WHERE inventory_id = ANY($1) AND expires_at <= $2`,
    [inventoryIds, tx.now()],
  );
  for (const order of overdue) await endAtDeadline(tx, order);
}

export function lockInventory(tx: Tx, inventoryId: string, userId: string | null = null): Promise<void> {
  return lockInventories(tx, [inventoryId], userId);
}

/** Locks one user's orders, with that user and their inventories, and ends those that are overdue. Earliest first. */
export async function lockOrders(tx: Tx, orderIds: string[]): Promise<StoredOrder[]> {
  const orders: StoredOrder[] = [];
  for (const order of await tx.db.many<StoredOrder>(`SELECT * FROM lock_orders($1)`, [orderIds]))
    orders.push(isOverdue(order, tx.now()) ? await endAtDeadline(tx, order) : order);
  return orders;
}

export async function lockOrder(tx: Tx, orderId: string): Promise<StoredOrder> {
  return found((await lockOrders(tx, [orderId]))[0]);
}

export async function lockOwnOrder(
  tx: Tx,
  userId: string,
  orderId: string,
  kind?: StoredOrder['kind'],
): Promise<StoredOrder> {
  const order = await lockOrder(tx, orderId);
  return found(isOwnedBy(order, userId, kind) && order);
}

/** Due work, in a transaction for each order. A trip or vehicle whose lock is stuck is left until the next turn. */
export async function attendToOrders(
  context: Context,
  orders: Pick<StoredOrder, 'id' | 'inventoryId'>[],
  work: (tx: Tx, orderId: string) => Promise<unknown>,
): Promise<void> {
  const stuck = new Set<string>();
  for (const { id, inventoryId } of orders) {
    if (stuck.has(inventoryId) || context.stopping.aborted) continue;
    const done = transact(context, (tx) => work(tx, id), inventoryId).catch((error: unknown) => {
      if (error instanceof Unavailable) stuck.add(inventoryId);
      throw error;
    });
    await context.inBackground(done);
  }
}

export async function endOverdueOrders(context: Context): Promise<void> {
  const overdue = await context.db.many<Pick<StoredOrder, 'id' | 'inventoryId'>>(
    `SELECT id, inventory_id FROM orders WHERE expires_at <= $1 ORDER BY expires_at`,
    [context.now()],
  );
  await attendToOrders(context, overdue, lockOrder);
}
