import type { OrderKind, PriceLine } from '@intercity/core/contract/sales/orders';
import { isOverdue } from '@intercity/core/rules/sales/deadlines';
import { MINUTES_PER_DAY, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { StoredOrder } from './stored-order';

/**
 * How much an account may keep from others in a day without paying, in seats or days times minutes. Time is counted and
 * not orders, so dropping one just before it lapses gains nothing, and a change of mind costs little.
 */
const ALLOWANCES: Record<OrderKind, { neverPaid: number; hasPaid: number }> = {
  booking: { neverPaid: 200, hasPaid: 600 },
  rental: { neverPaid: 6000, hasPaid: 15_000 },
};

const UNIT_LINES: readonly PriceLine['kind'][] = ['seats', 'child_seats', 'days'];

export function unitsOf(charges: readonly PriceLine[]): number {
  return charges.reduce((units, { kind, quantity }) => units + (UNIT_LINES.includes(kind) ? quantity : 0), 0);
}

const dayAgo = ({ now }: Scope): Instant => plusMinutes(now(), -MINUTES_PER_DAY);

/** A user's unpaid orders of the last day, newest first: those that still wait, and those that are over. */
export async function unpaidOrdersOf(
  scope: Scope,
  userId: string,
  kind: OrderKind,
): Promise<Record<'open' | 'ended', StoredOrder[]>> {
  const orders = await scope.db.many<StoredOrder>(
    `SELECT * FROM orders WHERE user_id = $1 AND created_at > $3 AND kind = $2 AND paid_at IS NULL ORDER BY created_at DESC`,
    [userId, kind, dayAgo(scope)],
  );
  const open = orders.filter((order) => order.endedBy === null && !isOverdue(order, scope.now()));
  return { open, ended: orders.filter((order) => !open.includes(order)) };
}

/** Counting back from the newest, the order at which the allowance is used up. */
function usedUpAt(ended: StoredOrder[], standing: 'neverPaid' | 'hasPaid'): StoredOrder | undefined {
  let used = 0;
  return ended
    .filter(({ endedBy }) => endedBy !== 'provider' && endedBy !== 'support')
    .find(({ kind, units, createdAt, endedAt, expiresAt }) => {
      used += units * minutesBetween(createdAt, endedAt ?? expiresAt ?? createdAt);
      return used >= ALLOWANCES[kind][standing];
    });
}

/** Keeps one account from blocking seats or vehicles with order after order. Give it the ended ones of `unpaidOrdersOf`. */
export async function refuseIfOrdersStayUnpaid(scope: Scope, ended: StoredOrder[]): Promise<void> {
  const asNewcomer = usedUpAt(ended, 'neverPaid');
  if (!asNewcomer) return;
  const hasPaid = await scope.db.maybe(
    `SELECT id FROM orders WHERE user_id = $1 AND paid_at IS NOT NULL AND refunded_mru + carried_mru < total_mru LIMIT 1`,
    [asNewcomer.userId],
  );
  const oldestCounted = hasPaid ? usedUpAt(ended, 'hasPaid') : asNewcomer;
  if (!oldestCounted) return;
  const retryAfterSeconds = Math.ceil(minutesBetween(dayAgo(scope), oldestCounted.createdAt) * 60);
  throw new Refusal('rate_limited', { retryAfterSeconds });
}
