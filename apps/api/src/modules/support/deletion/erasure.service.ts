import { DELETION_MINUTES, deletionDueAt } from '@intercity/core/rules/support/deletion';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { transact, type Context, type Scope, type Tx } from '../../../context';
import { found, Refusal } from '../../../refusal';
import { lockAccount, recordStaffAction } from '../../identity';
import { cancellationTerms, cancelOrder, lockOrder, type StoredOrder } from '../../sales';
import { AWAITS_DELETION, unsettledOrderIds } from './requests.service';

/** Locks the account, and gives its due date if it still waits to be deleted. */
async function lockRequest(tx: Tx, userId: string): Promise<Instant | undefined> {
  await lockAccount(tx, userId);
  const user = await tx.db.maybe<{ deletionRequestedAt: Instant }>(
    `SELECT deletion_requested_at FROM users WHERE id = $1 AND ${AWAITS_DELETION}`,
    [userId],
  );
  return user && deletionDueAt(user.deletionRequestedAt);
}

async function lockDueRequest(tx: Tx, userId: string): Promise<boolean> {
  const dueAt = await lockRequest(tx, userId);
  return dueAt !== undefined && dueAt <= tx.now();
}

/** The areas are listed with accounts first: the others tell a deleted user by the missing phone. */
async function erase(tx: Tx, userId: string, agentId: string | null): Promise<void> {
  const { phone } = await tx.db.one<{ phone: string }>(`SELECT phone FROM users WHERE id = $1`, [userId]);
  for (const { eraseUser } of tx.modules) await eraseUser?.(tx, userId, phone);
  await recordStaffAction(tx, agentId, 'account.delete', userId);
}

export async function eraseSettledAccount(tx: Tx, agentId: string, userId: string): Promise<void> {
  found(await lockRequest(tx, userId));
  const orderIds = await unsettledOrderIds(tx, userId);
  if (orderIds.length > 0) throw new Refusal('orders_unsettled', { orderIds });
  await erase(tx, userId, agentId);
}

/** A trip or a rental that has begun is not among them: its seat or vehicle is in use, and it ends in the usual way. */
async function cancellableOrders(scope: Scope, userId: string): Promise<StoredOrder[]> {
  const live = await scope.db.many<StoredOrder>(`SELECT * FROM orders WHERE user_id = $1 AND ended_by IS NULL`, [
    userId,
  ]);
  return live.filter((order) => cancellationTerms(order, scope.now()) !== null);
}

async function eraseRegardless(context: Context, userId: string): Promise<void> {
  // One transaction for each order, since a transaction may lock only one trip or vehicle.
  for (const { id } of await cancellableOrders(context, userId)) {
    await transact(context, async (tx) => {
      if (!(await lockDueRequest(tx, userId))) return;
      const order = await lockOrder(tx, id);
      if (cancellationTerms(order, tx.now()) === null) return;
      await cancelOrder(tx, order, 'support');
      await recordStaffAction(tx, null, 'order.close', id);
    });
  }
  await transact(context, async (tx) => {
    // An order made in the meantime is cancelled on the next turn.
    if ((await lockDueRequest(tx, userId)) && (await cancellableOrders(tx, userId)).length === 0)
      await erase(tx, userId, null);
  });
}

export async function eraseDueAccounts(context: Context): Promise<void> {
  const due = await context.db.many<{ id: string }>(
    `SELECT id FROM users WHERE ${AWAITS_DELETION} AND deletion_requested_at <= $1`,
    [plusMinutes(context.now(), -DELETION_MINUTES)],
  );
  for (const { id } of due) await context.inBackground(eraseRegardless(context, id));
}
