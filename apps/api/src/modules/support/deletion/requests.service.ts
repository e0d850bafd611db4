import type { DeletionRequest, QueuedDeletion } from '@intercity/core/contract/support/deletion';
import type { Page } from '@intercity/core/contract/common/fields';
import type { Customer } from '@intercity/core/contract/support/threads';
import { deletionDueAt } from '@intercity/core/rules/support/deletion';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { forgetDeletionRequest, lockLiveAccount, noteDeletionRequest } from '../../identity';
import { paymentsFor } from '../../sales';

/** SQL condition on `users`. */
export const AWAITS_DELETION = `deletion_requested_at IS NOT NULL AND phone IS NOT NULL`;

export async function recordDeletionRequest(tx: Tx, userId: string): Promise<DeletionRequest> {
  await lockLiveAccount(tx, userId);
  const requestedAt = await noteDeletionRequest(tx, userId);
  return { id: userId, requestedAt, dueAt: deletionDueAt(requestedAt) };
}

export async function dropDeletionRequest(tx: Tx, userId: string): Promise<void> {
  await lockLiveAccount(tx, userId);
  await forgetDeletionRequest(tx, userId);
}

/** SQL for the ids of a person's orders: their account's, and those bought for cash under their number. */
export const ordersOf = (userId: string, phone: string): string => `
  SELECT id FROM orders WHERE user_id = ${userId}
  UNION SELECT id FROM counter_sales WHERE phone = ${phone}
  UNION SELECT id FROM rentals WHERE walk_in_phone = ${phone}`;

/** SQL condition on `orders o`: it is not over, however late it runs, or its money is still in doubt or owed. */
export const isUnsettled = (now: string): string => `(
  coalesce(o.expires_at > ${now}, false)
  OR EXISTS (
    SELECT FROM orders whole WHERE id = coalesce(o.part_of, o.id) AND status IN ('confirmed', 'used', 'active')
      AND NOT EXISTS (SELECT FROM trips WHERE id = whole.inventory_id AND status IN ('arrived', 'cancelled')))
  OR EXISTS (
    SELECT FROM payments p LEFT JOIN refunds r ON r.payment_id = p.id
    WHERE p.id IN (${paymentsFor('o.id')}) AND (p.next_check_at IS NOT NULL OR p.needs_review OR r.status = 'owed')))`;

export async function unsettledOrderIds({ db, now }: Scope, userId: string): Promise<string[]> {
  const orders = await db.many<{ id: string }>(
    `SELECT id FROM orders o WHERE id IN (${ordersOf('$1', '(SELECT phone FROM users WHERE id = $1)')}) AND ${isUnsettled('$2')}
     ORDER BY created_at`,
    [userId, now()],
  );
  return orders.map(({ id }) => id);
}

export async function queuedDeletions(scope: Scope, request: PageRequest): Promise<Page<QueuedDeletion>> {
  const page = await pageByTime(
    request,
    (from) =>
      scope.db.many<Customer & { createdAt: Instant }>(
        `SELECT id, name, phone, deletion_requested_at AS created_at FROM users
         WHERE ${AWAITS_DELETION} AND (deletion_requested_at, id) > ($1, $2) ORDER BY deletion_requested_at, id LIMIT $3`,
        from,
      ),
    'oldest',
  );
  const items: QueuedDeletion[] = [];
  for (const { createdAt, ...customer } of page.items) {
    items.push({
      id: customer.id,
      requestedAt: createdAt,
      dueAt: deletionDueAt(createdAt),
      customer,
      unsettledOrderIds: await unsettledOrderIds(scope, customer.id),
    });
  }
  return { ...page, items };
}
