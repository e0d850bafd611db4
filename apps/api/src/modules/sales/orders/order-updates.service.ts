import { isDeepStrictEqual } from 'node:util';
import { percentOf, subtractAmount, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { pointsWorth } from '@intercity/core/rules/sales/loyalty';
import { chargesOf, priceOrder } from '@intercity/core/rules/sales/pricing';
import type { Tx } from '../../../kernel/context';
import { updateRow } from '../../../db/rows';
import { recordMovements, type Movement } from '../ledger/ledger.service';
import { earnOnMoneyKept, recordPoints } from '../loyalty/points.service';
import { moneyKept, worthOf, type StoredOrder } from './stored-order';

/** The operator pays the seller the loyalty discount, and takes its commission on the sale with that discount. */
function operatorShare(order: StoredOrder): Record<'discount' | 'commission', Amount> {
  if (!order.paidAt || order.commissionPercent === null) return { discount: '0', commission: '0' };
  const discount = pointsWorth(order.pointsHeld);
  return { discount, commission: percentOf(sumAmounts([moneyKept(order), discount]), order.commissionPercent) };
}

function operatorMovements(before: StoredOrder, after: StoredOrder): Movement[] {
  const [was, is] = [operatorShare(before), operatorShare(after)];
  const about = { orderId: after.id, organizationId: after.organizationId };
  return [
    {
      ...about,
      kind: 'discount',
      from: 'operator',
      to: 'seller',
      amountMRU: subtractAmount(is.discount, was.discount),
    },
    {
      ...about,
      kind: 'commission',
      from: 'seller',
      to: 'operator',
      amountMRU: subtractAmount(is.commission, was.commission),
    },
  ];
}

/** An unpaid change counts on what the order that it replaces is worth, and so follows it. */
async function repriceChangesOf(tx: Tx, order: StoredOrder): Promise<void> {
  const isChangeable = order.status === 'confirmed';
  const { amountMRU: creditMRU, points: creditPoints } = isChangeable ? worthOf(order) : { amountMRU: '0', points: 0 };
  const changes = await tx.db.many<StoredOrder>(
    `SELECT * FROM orders WHERE user_id = $1 AND replaces_id = $2 AND paid_at IS NULL`,
    [order.userId, order.id],
  );
  for (const change of changes) {
    await updateOrder(tx, change, {
      ...priceOrder(chargesOf(change), creditPoints),
      creditMRU,
      creditPoints,
      ...(!isChangeable && { replacesId: null, usePoints: null }),
      revision: change.revision + 1,
    });
  }
}

/**
 * The one way to change a locked order. Its points, the operator's share and the credit of any change for it follow from
 * the difference, so no caller can forget them.
 */
export async function updateOrder(tx: Tx, before: StoredOrder, changes: Partial<StoredOrder>): Promise<StoredOrder> {
  const after = { ...before, ...changes };
  await updateRow(tx.db, 'orders', before.id, changes);
  const owner = { userId: after.userId, orderId: after.id };
  const points = before.pointsHeld - after.pointsHeld;
  // What an unpaid order reserves and lets go is all `spent`, and nets out.
  await recordPoints(tx, { ...owner, points, reason: before.paidAt ? 'returned' : 'spent' });
  const gainMRU = subtractAmount(moneyKept(after), moneyKept(before));
  await earnOnMoneyKept(tx, { ...owner, checkoutId: after.checkoutId }, gainMRU);
  await recordMovements(tx, operatorMovements(before, after));
  const hasLostWorth = after.status !== before.status || !isDeepStrictEqual(worthOf(after), worthOf(before));
  if (before.status === 'confirmed' && hasLostWorth) await repriceChangesOf(tx, after);
  return after;
}
