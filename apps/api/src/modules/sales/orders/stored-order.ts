import type { Order, OrderStatus } from '@intercity/core/contract/sales/orders';
import type { RefundReason } from '@intercity/core/contract/sales/payments';
import { excessOf, subtractAmount, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import { isOverdue } from '@intercity/core/rules/sales/deadlines';
import type { Instant } from '@intercity/core/rules/time';

/** A row of `orders`, whose migrations explain each column. */
export interface StoredOrder extends Omit<
  Order,
  'cancellation' | 'paymentUnderWay' | 'keptMRU' | 'dueMRU' | 'checkoutId'
> {
  userId: string | null;
  organizationId: string;
  inventoryId: string;
  checkoutId: string | null;
  units: number;
  pointsHeld: number;
  revision: number;
  commissionPercent: Amount | null;
  carriedMRU: Amount;
  forfeitedMRU: Amount;
  forfeitedPoints: number;
  isFreeToCancel: boolean;
  cancellableUntil: Instant | null;
  isDropped: boolean;
  paidAt: Instant | null;
  endedAt: Instant | null;
}

export const CANCELLATION_REASONS = {
  traveller: 'traveller_cancelled',
  provider: 'provider_cancelled',
  support: 'support',
} satisfies Record<string, RefundReason>;

export function statusPastDeadline({ kind, status }: StoredOrder): OrderStatus {
  if (status === 'requested') return 'declined';
  return kind === 'booking' ? 'expired' : 'cancelled';
}

export const amountDue = ({ totalMRU, creditMRU }: StoredOrder): Amount => excessOf(totalMRU, creditMRU);

export function moneyKept({ paidAt, totalMRU, refundedMRU, carriedMRU }: StoredOrder): Amount {
  return paidAt ? subtractAmount(totalMRU, sumAmounts([refundedMRU, carriedMRU])) : '0';
}

export interface Worth {
  amountMRU: Amount;
  points: number;
}

/** What is still valid of a paid order cost this. A free cancellation gives it back, and a change carries it over. */
export function worthOf(order: StoredOrder): Worth {
  return {
    amountMRU: excessOf(moneyKept(order), order.forfeitedMRU),
    points: order.pointsHeld - order.forfeitedPoints,
  };
}

export function cancellationTerms(order: StoredOrder, now: Instant): Order['cancellation'] {
  if (order.expiresAt !== null) return { refundMRU: '0', points: 0, freeUntil: order.expiresAt };
  const until = order.cancellableUntil ?? order.startsAt;
  if (order.status !== 'confirmed' || order.partOf !== null || until <= now) return null;
  const freeUntil = order.isFreeToCancel ? until : freeCancellationEnds(order.startsAt);
  const { amountMRU, points } = worthOf(order);
  return { refundMRU: now < freeUntil ? amountMRU : '0', points, freeUntil };
}

export function cancelsFree(order: StoredOrder, now: Instant): boolean {
  return order.paidAt !== null && now < (cancellationTerms(order, now)?.freeUntil ?? now);
}

/** The order as its owner sees it. An overdue one reads as ended, whether or not the timer has got to it. */
export function presentOrder(stored: StoredOrder, now: Instant): Order {
  const order: StoredOrder = isOverdue(stored, now)
    ? { ...stored, status: statusPastDeadline(stored), endedBy: 'deadline', expiresAt: null }
    : stored;
  return {
    id: order.id,
    kind: order.kind,
    status: order.status,
    subject: order.subject,
    startsAt: order.startsAt,
    endsAt: order.endsAt,
    lines: order.lines,
    totalMRU: order.totalMRU,
    discountMRU: order.discountMRU,
    usePoints: order.usePoints,
    pointsUsed: order.pointsUsed,
    expiresAt: order.expiresAt,
    endedBy: order.endedBy,
    checkoutId: order.checkoutId ?? order.id,
    paymentId: order.paymentId,
    paymentUnderWay: order.moneyState === 'under_way',
    moneyState: order.moneyState,
    refundedMRU: order.refundedMRU,
    keptMRU: moneyKept(order),
    replacesId: order.replacesId,
    creditMRU: order.creditMRU,
    creditPoints: order.creditPoints,
    dueMRU: amountDue(order),
    replacedById: order.replacedById,
    partOf: order.partOf,
    cancellation: cancellationTerms(order, now),
    createdAt: order.createdAt,
  };
}
