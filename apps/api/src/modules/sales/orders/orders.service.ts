import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { OrderSubject, PriceLine } from '@intercity/core/contract/sales/orders';
import type { Amount } from '@intercity/core/rules/money';
import { chargesOf, discountedPrice, priceOrder } from '@intercity/core/rules/sales/pricing';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import { assertSelling } from '../../identity';
import { found, Refusal } from '../../../lib/refusal';
import { pointsBalance, recordPoints } from '../loyalty/points.service';
import { updateOrder } from './order-updates.service';
import { cancelsFree, worthOf, type StoredOrder } from './stored-order';
import { unitsOf } from './unpaid-orders.service';

export interface NewOrder extends Pick<
  StoredOrder,
  'userId' | 'organizationId' | 'inventoryId' | 'subject' | 'startsAt' | 'endsAt' | 'usePoints'
> {
  status: 'requested' | 'pending_payment';
  expiresAt: Instant;
  charges: PriceLine[];
  cancellableUntil?: Instant | null;
  /** The order that this one adds to. Once paid, it is cancelled only with that one. */
  partOf?: string;
  /** The locked order that this one is a change for. */
  replaces?: StoredOrder | null;
}

type Credit = Pick<StoredOrder, 'replacesId' | 'creditMRU' | 'creditPoints'>;

function creditFrom(tx: Tx, replaced: StoredOrder | null): Credit {
  if (!replaced) return { replacesId: null, creditMRU: '0', creditPoints: 0 };
  if (!cancelsFree(replaced, tx.now())) throw new Refusal('not_changeable');
  const { amountMRU, points } = worthOf(replaced);
  return { replacesId: replaced.id, creditMRU: amountMRU, creditPoints: points };
}

/** A change spends only the points that it carries. Any more would come back to the traveller as money. */
async function pointsOnOffer(
  tx: Tx,
  order: Credit & Pick<StoredOrder, 'userId' | 'usePoints' | 'pointsHeld'>,
): Promise<number> {
  if (order.replacesId) return order.creditPoints;
  return order.usePoints && order.userId ? (await pointsBalance(tx, order.userId)) + order.pointsHeld : 0;
}

/** Until a change is confirmed, its points stay with the order that it replaces. */
export function pointsToReserve({ replacesId, pointsUsed }: Pick<StoredOrder, 'replacesId' | 'pointsUsed'>): number {
  return replacesId ? 0 : pointsUsed;
}

/** Prices an order and reserves its points. Take the user's and the inventory's locks first. */
export async function createOrder(tx: Tx, draft: NewOrder): Promise<StoredOrder> {
  await assertSelling(tx, [draft.organizationId]);
  const credit = creditFrom(tx, draft.replaces ?? null);
  const price = priceOrder(draft.charges, await pointsOnOffer(tx, { ...draft, ...credit, pointsHeld: 0 }));
  const order = await tx.db.one<StoredOrder>(
    `INSERT INTO orders (id, kind, user_id, organization_id, inventory_id, status, subject, starts_at, ends_at, lines, total_mru,
                         discount_mru, use_points, points_used, points_held, expires_at, cancellable_until, part_of, units,
                         replaces_id, credit_mru, credit_points, created_at, commission_percent)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23,
             (SELECT commission_percent FROM organizations WHERE id = $4 AND $3::uuid IS NOT NULL))
     RETURNING *`,
    [
      ...[randomUUID(), draft.subject.kind, draft.userId, draft.organizationId, draft.inventoryId, draft.status],
      ...[JSON.stringify(draft.subject), draft.startsAt, draft.endsAt, JSON.stringify(price.lines), price.totalMRU],
      ...[price.discountMRU, draft.usePoints, price.pointsUsed, pointsToReserve({ ...credit, ...price })],
      ...[draft.expiresAt, draft.cancellableUntil ?? null, draft.partOf ?? null, unitsOf(draft.charges)],
      ...[credit.replacesId, credit.creditMRU, credit.creditPoints, tx.now()],
    ],
  );
  await recordPoints(tx, { userId: order.userId, orderId: order.id, points: -order.pointsHeld, reason: 'spent' });
  return order;
}

/** Refuses an order that is no longer waiting for its money, and says why. */
export function assertUnpaid(order: StoredOrder): void {
  if (order.expiresAt !== null) return;
  if (order.endedBy === null) throw new Refusal('already_paid');
  throw new Refusal(order.endedBy === 'deadline' && order.status !== 'declined' ? 'hold_expired' : 'not_payable');
}

export function assertNoPaymentUnderWay({ moneyState, paymentId }: StoredOrder): void {
  if (moneyState === 'under_way') throw new Refusal('payment_in_progress', { paymentId });
}

export interface Revision extends Partial<
  Pick<NewOrder, 'charges' | 'startsAt' | 'endsAt' | 'cancellableUntil' | 'replaces'>
> {
  subject?: OrderSubject;
  usePoints?: boolean;
  /** Its share of a checkout's discount, in place of what it would get alone. */
  discountMRU?: Amount;
}

/** Changes what an unpaid, locked order buys or costs. A repeat that changes nothing passes even during a payment. */
export async function reviseOrder(tx: Tx, order: StoredOrder, revision: Revision): Promise<StoredOrder> {
  assertUnpaid(order);
  const { charges = chargesOf(order), usePoints = order.usePoints, replaces, discountMRU, ...goods } = revision;
  const bought = { ...goods, ...(replaces !== undefined && creditFrom(tx, replaces)) };
  const buysTheSame = isDeepStrictEqual([charges, { ...order, ...bought }], [chargesOf(order), order]);
  if (buysTheSame && usePoints === order.usePoints && (discountMRU ?? order.discountMRU) === order.discountMRU)
    return order;

  const wanted = { ...order, ...bought, usePoints };
  const price = discountMRU
    ? discountedPrice(charges, discountMRU)
    : priceOrder(charges, await pointsOnOffer(tx, wanted));
  const isChanged = !buysTheSame || price.totalMRU !== order.totalMRU;
  if (isChanged) assertNoPaymentUnderWay(order);
  return updateOrder(tx, order, {
    ...bought,
    ...price,
    usePoints,
    pointsHeld: pointsToReserve({ ...wanted, ...price }),
    units: Math.max(order.units, unitsOf(charges)),
    revision: order.revision + Number(isChanged),
  });
}

/** Moves a locked order on, or back, without ending it: accepted, boarded, picked up or returned. */
export function advanceOrder(
  tx: Tx,
  order: StoredOrder,
  status: 'pending_payment' | 'confirmed' | 'used' | 'active' | 'returned',
  expiresAt: Instant | null = null,
): Promise<StoredOrder> {
  return updateOrder(tx, order, { status, expiresAt });
}

export type Rescheduling = Partial<
  Pick<StoredOrder, 'subject' | 'startsAt' | 'endsAt' | 'expiresAt' | 'cancellableUntil' | 'isFreeToCancel'>
>;

/** Changes a locked order's times or seats, at the same price. A payment under way still confirms it. */
export function rescheduleOrder(tx: Tx, order: StoredOrder, changes: Rescheduling): Promise<StoredOrder> {
  return updateOrder(tx, order, changes);
}

export async function readOrder({ db }: Scope, orderId: string): Promise<StoredOrder> {
  return found(await db.maybe<StoredOrder>(`SELECT * FROM orders WHERE id = $1`, [orderId]));
}

export function isOwnedBy(order: StoredOrder, userId: string, kind: StoredOrder['kind'] = order.kind): boolean {
  return order.userId === userId && order.kind === kind && !order.isDropped;
}

export async function readOwnOrder(scope: Scope, userId: string, orderId: string): Promise<StoredOrder> {
  const order = await readOrder(scope, orderId);
  return found(isOwnedBy(order, userId) && order);
}

/** A trip's or a vehicle's orders that have not ended, in the order in which their checkouts' rows are to be locked. */
export function liveOrdersOn({ db }: Scope, inventoryId: string): Promise<StoredOrder[]> {
  return db.many<StoredOrder>(
    `SELECT * FROM orders WHERE inventory_id = $1 AND ended_by IS NULL ORDER BY checkout_id, created_at`,
    [inventoryId],
  );
}
