import { DELETION_MINUTES, deletionDueAt } from '@intercity/core/rules/support/deletion';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { transact, type Context, type Scope, type Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { lockAccount, recordStaffAction } from '../../identity';
import { cancellationTerms, cancelOrder, lockOrder, type StoredOrder } from '../../sales';
import { AWAITS_DELETION, isUnsettled, ordersOf, unsettledOrderIds } from './requests.service';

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

async function eraseWhatIsSettled(tx: Tx, userId: string): Promise<void> {
  await lockAccount(tx, userId);
  const orders = await tx.db.many<{ id: string; isOpen: boolean }>(
    `SELECT o.id, ${isUnsettled('$2')} AS is_open FROM unfinished_erasures e JOIN orders o ON o.id = e.order_id WHERE e.user_id = $1`,
    [userId, tx.now()],
  );
  const settledIds = orders.flatMap(({ id, isOpen }) => (isOpen ? [] : id));
  const openIds = orders.flatMap(({ id, isOpen }) => (isOpen ? id : []));
  for (const { eraseRepayment } of tx.modules) await eraseRepayment?.(tx, { userId, settledIds, openIds });
  await tx.db.run(`DELETE FROM unfinished_erasures WHERE user_id = $1 AND order_id = ANY($2)`, [userId, settledIds]);
}

export async function finishErasures(context: Context): Promise<void> {
  const due = await context.db.many<{ userId: string }>(
    `SELECT DISTINCT user_id FROM unfinished_erasures e WHERE NOT (SELECT ${isUnsettled('$1')} FROM orders o WHERE o.id = e.order_id)`,
    [context.now()],
  );
  for (const { userId } of due) await context.inBackground(transact(context, (tx) => eraseWhatIsSettled(tx, userId)));
}

/** The areas are listed with accounts first: the others tell a deleted user by the missing phone. */
async function erase(tx: Tx, userId: string, agentId: string | null): Promise<void> {
  const { phone } = await tx.db.one<{ phone: string }>(`SELECT phone FROM users WHERE id = $1`, [userId]);
  await tx.db.run(`INSERT INTO unfinished_erasures SELECT $1, id FROM (${ordersOf('$1', '$2')}) own`, [userId, phone]);
  for (const { eraseUser } of tx.modules) await eraseUser?.(tx, userId, phone);
  await eraseWhatIsSettled(tx, userId);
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
  // One transaction for each order, so that one stuck trip holds up no other.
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
