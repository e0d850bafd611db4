import type { Page } from '@intercity/core/contract/common/fields';
import type { LoyaltyEntry } from '@intercity/core/contract/sales/loyalty';
import { subtractAmount, type Amount } from '@intercity/core/rules/money';
import { pointsEarned } from '@intercity/core/rules/sales/loyalty';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';

export async function pointsBalance({ db, now }: Scope, userId: string): Promise<number> {
  return (await db.one<{ balance: number }>(`SELECT loyalty_balance($1, $2) AS balance`, [userId, now()])).balance;
}

/** A counter sale has no user, and so no points. */
export async function recordPoints(
  tx: Tx,
  entry: { userId: string | null; orderId: string | null; points: number; reason: LoyaltyEntry['reason'] },
): Promise<void> {
  if (entry.points === 0 || entry.userId === null) return;
  await tx.db.write(
    `INSERT INTO loyalty_entries (user_id, order_id, points, reason, created_at) VALUES ($1, $2, $3, $4, $5)`,
    [entry.userId, entry.orderId, entry.points, entry.reason, tx.now()],
  );
}

/** Points are earned on what a whole checkout keeps. Its row is the counter, since its orders have different locks. */
export async function earnOnMoneyKept(
  tx: Tx,
  { checkoutId, ...owner }: { userId: string | null; orderId: string; checkoutId: string | null },
  gainMRU: Amount,
): Promise<void> {
  if (gainMRU === '0' || owner.userId === null) return;
  const { keptMRU } = await tx.db.one<{ keptMRU: Amount }>(
    `UPDATE checkouts SET kept_mru = kept_mru + $2 WHERE id = $1 RETURNING kept_mru`,
    [checkoutId, gainMRU],
  );
  const points = pointsEarned(keptMRU) - pointsEarned(subtractAmount(keptMRU, gainMRU));
  await recordPoints(tx, { ...owner, points, reason: points > 0 ? 'earned' : 'taken_back' });
}

/** What an unpaid order reserves and gives back as it changes shows as one line, or as none once it all came back. */
export function pointsHistory({ db, now }: Scope, userId: string, page: PageRequest): Promise<Page<LoyaltyEntry>> {
  return pageByTime(page, (from) =>
    db.many<LoyaltyEntry>(
      `WITH entries AS (
         SELECT e.*, o.subject, e.reason = 'spent' AS is_reservation
         FROM loyalty_entries e LEFT JOIN orders o ON o.id = e.order_id WHERE e.user_id = $4
           AND (o.expires_at IS NULL OR o.expires_at > $5)
       ), lines AS (
         SELECT min(id::text)::uuid AS id, sum(points) AS points, 'spent' AS reason, order_id, subject, min(created_at) AS created_at
         FROM entries WHERE is_reservation GROUP BY order_id, subject HAVING sum(points) <> 0
         UNION ALL
         SELECT id, points, reason, order_id, subject, created_at FROM entries WHERE NOT is_reservation
       )
       SELECT * FROM lines WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, userId, now()],
    ),
  );
}
