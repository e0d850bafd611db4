import type { DeletionRequest, QueuedDeletion } from '@intercity/core/contract/support/deletion';
import type { Page } from '@intercity/core/contract/fields';
import type { Customer } from '@intercity/core/contract/support/threads';
import { deletionDueAt } from '@intercity/core/rules/support/deletion';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { lockLiveAccount } from '../../identity';

/** SQL condition on `users`. */
export const AWAITS_DELETION = `deletion_requested_at IS NOT NULL AND phone IS NOT NULL`;

export async function recordDeletionRequest(tx: Tx, userId: string): Promise<DeletionRequest> {
  await lockLiveAccount(tx, userId);
  const { requestedAt } = await tx.db.one<{ requestedAt: Instant }>(
    `UPDATE users SET deletion_requested_at = coalesce(deletion_requested_at, $2) WHERE id = $1
     RETURNING deletion_requested_at AS requested_at`,
    [userId, tx.now()],
  );
  return { id: userId, requestedAt, dueAt: deletionDueAt(requestedAt) };
}

export async function dropDeletionRequest(tx: Tx, userId: string): Promise<void> {
  await lockLiveAccount(tx, userId);
  await tx.db.run(`UPDATE users SET deletion_requested_at = NULL WHERE id = $1`, [userId]);
}

/** The user's orders that are not over, or whose money is still in doubt or owed. */
export async function unsettledOrderIds({ db, now }: Scope, userId: string): Promise<string[]> {
  const orders = await db.many<{ id: string }>(
    `SELECT id FROM orders o WHERE user_id = $1 AND (
       expires_at > $2 OR status = 'active' OR (status IN ('confirmed', 'used') AND ends_at > $2)
       OR EXISTS (
         SELECT FROM checkout_items i JOIN payments p USING (checkout_id) LEFT JOIN refunds r ON r.payment_id = p.id
         WHERE i.order_id = o.id AND (p.next_check_at IS NOT NULL OR p.needs_review OR r.status = 'owed')
       )
     ) ORDER BY created_at`,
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
