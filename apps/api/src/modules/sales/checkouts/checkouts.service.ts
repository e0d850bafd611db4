import { hash } from 'node:crypto';
import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { OrderKind } from '@intercity/core/contract/sales/orders';
import { spreadAmount, sumAmounts } from '@intercity/core/rules/money';
import { checkoutOf } from '@intercity/core/rules/sales/checkout';
import { loyaltyDiscount } from '@intercity/core/rules/sales/loyalty';
import { chargesOf, sumLines } from '@intercity/core/rules/sales/pricing';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import { assertSelling } from '../../identity';
import { found, Refusal } from '../../../lib/refusal';
import { pointsBalance } from '../loyalty/points.service';
import { lockOrders } from '../orders/locks.service';
import { assertUnpaid, isOwnedBy, readOrder, reviseOrder } from '../orders/orders.service';
import { cancelsFree, presentOrder, type StoredOrder } from '../orders/stored-order';

export interface CheckoutItem {
  targetType: OrderKind;
  targetId: string;
}

/** The same orders always make the same checkout, so that a repeat finds its payment. */
export function checkoutIdOf(orders: readonly Pick<StoredOrder, 'id'>[]): string {
  const ids = orders.map(({ id }) => id).sort();
  if (ids.length === 1) return ids.join();
  return hash('sha256', ids.join()).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Records that these locked orders are to be paid together, and returns the checkout's id. */
export async function storeCheckout({ db }: Tx, orders: StoredOrder[]): Promise<string> {
  const checkoutId = checkoutIdOf(orders);
  if (orders.every((order) => order.checkoutId === checkoutId)) return checkoutId;
  await db.write(
    `WITH made AS (INSERT INTO checkouts (id) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id),
          items AS (INSERT INTO checkout_items SELECT id, unnest($2::uuid[]) FROM made)
     UPDATE orders SET checkout_id = $1 WHERE id = ANY($2)`,
    [checkoutId, orders.map(({ id }) => id)],
  );
  return checkoutId;
}

async function orderIdsIn({ db }: Scope, checkoutId: string): Promise<string[]> {
  const items = await db.many<{ orderId: string }>(`SELECT order_id FROM checkout_items WHERE checkout_id = $1`, [
    checkoutId,
  ]);
  return items.length > 0 ? items.map(({ orderId }) => orderId) : [checkoutId];
}

const ownOnly = (orders: StoredOrder[], userId: string): StoredOrder[] =>
  found(orders.length > 0 && orders.every((order) => order.userId === userId) && orders);

export async function readOwnCheckout(scope: Scope, userId: string, checkoutId: string): Promise<StoredOrder[]> {
  const orders = await scope.db.many<StoredOrder>(`SELECT * FROM orders WHERE id = ANY($1) ORDER BY starts_at, id`, [
    await orderIdsIn(scope, checkoutId),
  ]);
  return ownOnly(orders, userId);
}

export async function lockOwnCheckout(tx: Tx, userId: string, checkoutId: string): Promise<StoredOrder[]> {
  return ownOnly(await lockOrders(tx, await orderIdsIn(tx, checkoutId)), userId);
}

export async function lockOwnItems(tx: Tx, userId: string, items: CheckoutItem[]): Promise<StoredOrder[]> {
  const orders = await lockOrders(
    tx,
    items.map(({ targetId }) => targetId),
  );
  const isOwn = ({ targetId, targetType }: CheckoutItem): boolean =>
    orders.some((order) => order.id === targetId && isOwnedBy(order, userId, targetType));
  return found(items.every(isOwn) && orders);
}

/** Whether each change among these locked orders may still take the place of an order, and no two of the same one. */
export async function changesStand(tx: Tx, orders: StoredOrder[]): Promise<boolean> {
  const replacedIds = orders.flatMap(({ replacesId }) => replacesId ?? []);
  for (const id of replacedIds) if (!cancelsFree(await readOrder(tx, id), tx.now())) return false;
  return new Set(replacedIds).size === replacedIds.length;
}

export async function assertPayable(tx: Tx, orders: StoredOrder[]): Promise<void> {
  orders.forEach(assertUnpaid);
  if (orders.some(({ status }) => status !== 'pending_payment')) throw new Refusal('not_payable');
  if (!(await changesStand(tx, orders))) throw new Refusal('not_changeable');
  const sellerIds = orders.map(({ organizationId }) => organizationId);
  await assertSelling(tx, sellerIds);
}

/** Caps the discount on the whole, and spreads it in proportion. A change keeps to the points that it carries. */
export async function priceCheckout(
  tx: Tx,
  userId: string,
  orders: StoredOrder[],
  usePoints: boolean = orders.every((order) => order.usePoints !== false),
): Promise<StoredOrder[]> {
  await assertPayable(tx, orders);
  const purchases = orders.filter(({ replacesId }) => replacesId === null);
  const subtotals = purchases.map((order) => sumLines(chargesOf(order)));
  const held = purchases.reduce((sum, { pointsHeld }) => sum + pointsHeld, 0);
  const points = usePoints ? (await pointsBalance(tx, userId)) + held : 0;
  const shares = spreadAmount(loyaltyDiscount(points, sumAmounts(subtotals)), subtotals);
  const checkoutId = await storeCheckout(tx, orders);
  const priced: StoredOrder[] = [];
  for (const order of orders)
    priced.push(
      await reviseOrder(tx, { ...order, checkoutId }, { usePoints, discountMRU: shares[purchases.indexOf(order)] }),
    );
  return priced;
}

/** Locks unpaid orders and prices them as one checkout. An order cannot leave a checkout while that is being paid. */
export async function gatherCheckout(
  tx: Tx,
  userId: string,
  items: CheckoutItem[],
  usePoints?: boolean,
): Promise<StoredOrder[]> {
  const orders = await lockOwnItems(tx, userId, items);
  const busy = orders.find(
    ({ moneyState, checkoutId }) => moneyState === 'under_way' && checkoutId !== checkoutIdOf(orders),
  );
  if (busy) throw new Refusal('payment_in_progress', { paymentId: busy.paymentId });
  return priceCheckout(tx, userId, orders, usePoints);
}

export function presentCheckout(stored: StoredOrder[], now: Instant): Checkout {
  return checkoutOf(
    checkoutIdOf(stored),
    stored.map((order) => presentOrder(order, now)),
  );
}
