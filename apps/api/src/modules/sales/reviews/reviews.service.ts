import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { createReview, OwnReview } from '@intercity/core/contract/sales/reviews';
import { isReviewable } from '@intercity/core/rules/sales/reviews';
import type { Scope, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { lockLiveAccount } from '../../identity';
import { lockOwnOrder } from '../orders/locks.service';

const REVIEW = `id, order_id, target_type, target_id, stars, text, created_at`;

/** The ratings follow by the triggers on `reviews`. */
export async function writeReview(
  tx: Tx,
  userId: string,
  { orderId, stars, text }: ParsedRequestOf<typeof createReview>['body'],
): Promise<OwnReview> {
  await lockLiveAccount(tx, userId);
  const order = await lockOwnOrder(tx, userId, orderId);
  if (!isReviewable(order) || order.partOf !== null) throw new Refusal('not_reviewable');
  const target = order.kind === 'booking' ? ['carrier', order.organizationId] : ['vehicle', order.inventoryId];
  const review = await tx.db.maybe<OwnReview>(
    `INSERT INTO reviews (order_id, user_id, target_type, target_id, organization_id, stars, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (order_id) DO NOTHING RETURNING ${REVIEW}`,
    [orderId, userId, ...target, order.organizationId, stars, text, tx.now()],
  );
  if (!review) throw new Refusal('already_reviewed');
  return review;
}

export function reviewsBy({ db }: Scope, userId: string): Promise<OwnReview[]> {
  return db.many<OwnReview>(
    `SELECT ${REVIEW} FROM reviews WHERE user_id = $1 AND order_id IS NOT NULL ORDER BY created_at DESC`,
    [userId],
  );
}

/** The stars stay, so that ratings do not move; the words and the author go. */
export async function anonymiseReviews({ db }: Tx, userId: string): Promise<void> {
  await db.run(`UPDATE reviews SET text = '', user_id = NULL, order_id = NULL WHERE user_id = $1`, [userId]);
}
