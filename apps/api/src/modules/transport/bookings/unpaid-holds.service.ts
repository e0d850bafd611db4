import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import type { StoredOrder } from '../../sales';

// Time is counted, not holds: dropping a hold just before it lapses gains nothing, and a change of mind costs little.
const UNPAID = { mostMinutes: 6 * HOLD_MINUTES, withinMinutes: 120 };

const countedSince = ({ now }: Scope): Instant => plusMinutes(now(), -UNPAID.withinMinutes);

/** For a booking that has just ended. */
export async function recordUnpaidHold(tx: Tx, { id, userId, paidAt, endedBy, createdAt }: StoredOrder): Promise<void> {
  if (paidAt || !userId || (endedBy !== 'deadline' && endedBy !== 'traveller')) return;
  await tx.db.run(`INSERT INTO unpaid_holds VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`, [
    id,
    userId,
    Math.min(minutesBetween(createdAt, tx.now()), HOLD_MINUTES),
    createdAt,
  ]);
}

export async function forgiveUnpaidHold({ db }: Tx, order: StoredOrder): Promise<void> {
  await db.run(`DELETE FROM unpaid_holds WHERE order_id = $1`, [order.id]);
}

export async function forgetOldUnpaidHolds(scope: Scope): Promise<void> {
  await scope.db.run(`DELETE FROM unpaid_holds WHERE created_at <= $1`, [countedSince(scope)]);
}

/** Keeps one traveller from blocking seats with hold after hold. */
export async function refuseIfHoldsStayUnpaid(tx: Tx, userId: string): Promise<void> {
  const since = countedSince(tx);
  const lastStraw = await tx.db.maybe<{ createdAt: Instant }>(
    `WITH holds AS (
       SELECT created_at, minutes FROM unpaid_holds WHERE user_id = $1
       UNION ALL
       SELECT created_at, $4::float8 FROM orders WHERE user_id = $1 AND kind = 'booking' AND expires_at <= $3
     )
     SELECT created_at FROM (SELECT created_at, sum(minutes) OVER (ORDER BY created_at DESC) AS total FROM holds) totals
     WHERE created_at > $2 AND total >= $5 ORDER BY created_at DESC LIMIT 1`,
    [userId, since, tx.now(), HOLD_MINUTES, UNPAID.mostMinutes],
  );
  if (lastStraw)
    throw new Refusal('rate_limited', {
      retryAfterSeconds: Math.ceil(minutesBetween(since, lastStraw.createdAt) * 60),
    });
}
