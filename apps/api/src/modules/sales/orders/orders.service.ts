import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { OrderSubject, PriceLine } from '@intercity/core/contract/sales/orders';
import { priceOrder } from '@intercity/core/rules/sales/pricing';
import type { Scope, Tx } from '../../../context';
import { found, Refusal } from '../../../refusal';
import { pointsBalance, recordPoints } from '../loyalty/ledger.service';
import type { StoredOrder } from './stored-order';

export type NewOrder = Pick<
  StoredOrder,
  'userId' | 'organizationId' | 'inventoryId' | 'subject' | 'startsAt' | 'endsAt' | 'usePoints'
> & {
  status: 'requested' | 'pending_payment';
  expiresAt: string;
  charges: PriceLine[];
};

async function pointsOnOffer(
  tx: Tx,
  { userId, usePoints }: Pick<StoredOrder, 'userId' | 'usePoints'>,
  held: number,
): Promise<number> {
  return usePoints && userId ? (await pointsBalance(tx, userId)) + held : 0;
}

/** Moves the ledger so that an unpaid order holds this many points. Reserving and releasing are both `spent`, and net out. */
export function reservePoints(tx: Tx, order: StoredOrder, points: number): Promise<void> {
  return recordPoints(tx, {
    userId: order.userId,
    orderId: order.id,
    points: order.pointsHeld - points,
    reason: 'spent',
  });
}

/** Prices an order and reserves its points. Take the user's and the inventory's locks first. */
export async function createOrder(tx: Tx, { charges, ...draft }: NewOrder): Promise<StoredOrder> {
  const order: StoredOrder = {
    ...draft,
    ...priceOrder(charges, await pointsOnOffer(tx, draft, 0)),
    id: randomUUID(),
    kind: draft.subject.kind,
    pointsHeld: 0,
    revision: 1,
    endedBy: null,
    movedByCarrier: false,
    paymentId: null,
    paymentUnderWay: false,
    paidAt: null,
    refundedMRU: '0',
    createdAt: tx.now(),
  };
  await tx.db.run(
    `INSERT INTO orders (id, kind, user_id, organization_id, inventory_id, status, subject, starts_at, ends_at, lines,
                         total_mru, discount_mru, use_points, points_used, points_held, expires_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $14, $15, $16)`,
    [
      order.id,
      order.kind,
      order.userId,
      order.organizationId,
      order.inventoryId,
      order.status,
      JSON.stringify(order.subject),
      order.startsAt,
      order.endsAt,
      JSON.stringify(order.lines),
      order.totalMRU,
      order.discountMRU,
      order.usePoints,
      order.pointsUsed,
      order.expiresAt,
      order.createdAt,
    ],
  );
  await reservePoints(tx, order, order.pointsUsed);
  return { ...order, pointsHeld: order.pointsUsed };
}

/** Refuses an order that is no longer waiting for its money, and says why. */
export function assertUnpaid(order: StoredOrder): void {
  if (order.expiresAt !== null) return;
  if (order.endedBy === null) throw new Refusal('already_paid');
  throw new Refusal(order.endedBy === 'deadline' && order.status !== 'declined' ? 'hold_expired' : 'not_payable');
}

export function assertNoPaymentUnderWay(order: StoredOrder): void {
  if (order.paymentUnderWay) throw new Refusal('payment_in_progress', { paymentId: order.paymentId });
}

export interface Revision {
  charges?: PriceLine[];
  subject?: OrderSubject;
  usePoints?: boolean;
}

/** Changes what an unpaid, locked order buys or costs. A repeat that changes nothing passes even during a payment. */
export async function reviseOrder(tx: Tx, order: StoredOrder, revision: Revision): Promise<StoredOrder> {
  assertUnpaid(order);
  const chargesOf = ({ lines }: StoredOrder): PriceLine[] => lines.filter((line) => line.kind !== 'discount');
  const { charges = chargesOf(order), subject = order.subject, usePoints = order.usePoints } = revision;
  const buysTheSame = isDeepStrictEqual([charges, subject], [chargesOf(order), order.subject]);
  if (order.paymentUnderWay && buysTheSame && usePoints === order.usePoints) return order;

  const price = priceOrder(charges, await pointsOnOffer(tx, { userId: order.userId, usePoints }, order.pointsHeld));
  const changed = !buysTheSame || price.totalMRU !== order.totalMRU;
  if (changed) assertNoPaymentUnderWay(order);
  const revised = {
    ...order,
    ...price,
    subject,
    usePoints,
    pointsHeld: price.pointsUsed,
    revision: order.revision + Number(changed),
  };
  await tx.db.run(
    `UPDATE orders SET subject = $2, lines = $3, total_mru = $4, discount_mru = $5, use_points = $6, points_used = $7,
                       points_held = $7, revision = $8 WHERE id = $1`,
    [
      order.id,
      JSON.stringify(subject),
      JSON.stringify(price.lines),
      price.totalMRU,
      price.discountMRU,
      usePoints,
      price.pointsUsed,
      revised.revision,
    ],
  );
  await reservePoints(tx, order, price.pointsUsed);
  return revised;
}

/** Moves a locked order on without ending it: accepted, boarded, picked up or returned. */
export async function advanceOrder(
  tx: Tx,
  order: StoredOrder,
  status: 'pending_payment' | 'used' | 'active' | 'returned',
  expiresAt: string | null = null,
): Promise<StoredOrder> {
  await tx.db.run(`UPDATE orders SET status = $2, expires_at = $3 WHERE id = $1`, [order.id, status, expiresAt]);
  return { ...order, status, expiresAt };
}

export async function readOwnOrder({ db }: Scope, userId: string, orderId: string): Promise<StoredOrder> {
  return found(await db.maybe<StoredOrder>(`SELECT * FROM orders WHERE id = $1 AND user_id = $2`, [orderId, userId]));
}

/** The user's orders of one kind that still wait for an answer or a payment. */
export function unpaidOrdersOf({ db, now }: Scope, userId: string, kind: StoredOrder['kind']): Promise<StoredOrder[]> {
  return db.many<StoredOrder>(`SELECT * FROM orders WHERE user_id = $1 AND kind = $2 AND expires_at > $3`, [
    userId,
    kind,
    now(),
  ]);
}

/** A trip's or a vehicle's orders that have not ended. */
export function liveOrdersOn({ db }: Scope, inventoryId: string): Promise<StoredOrder[]> {
  return db.many<StoredOrder>(`SELECT * FROM orders WHERE inventory_id = $1 AND ended_by IS NULL ORDER BY created_at`, [
    inventoryId,
  ]);
}
