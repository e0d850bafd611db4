import type { Order, OrderStatus } from '@intercity/core/contract/sales/orders';
import type { RefundReason } from '@intercity/core/contract/sales/payments';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import { subtractAmount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';

/** A row of `orders`. */
export interface StoredOrder extends Omit<Order, 'cancellation'> {
  userId: string | null;
  organizationId: string;
  inventoryId: string;
  pointsHeld: number;
  revision: number;
  movedByCarrier: boolean;
  paidAt: Instant | null;
}

export const CANCELLATION_REASONS = {
  traveller: 'traveller_cancelled',
  provider: 'provider_cancelled',
  support: 'support',
} satisfies Record<string, RefundReason>;

export function isOverdue(order: Pick<StoredOrder, 'expiresAt'>, now: Instant): boolean {
  return order.expiresAt !== null && order.expiresAt <= now;
}

export function statusPastDeadline({ kind, status }: StoredOrder): OrderStatus {
  if (status === 'requested') return 'declined';
  return kind === 'booking' ? 'expired' : 'cancelled';
}

export function cancellationTerms(order: StoredOrder, now: Instant): Order['cancellation'] {
  if (order.expiresAt !== null) return { refundMRU: '0', freeUntil: order.expiresAt };
  if (order.status !== 'confirmed' || order.startsAt <= now) return null;
  const freeUntil = freeCancellationEnds(order.startsAt, order.movedByCarrier);
  return { refundMRU: now < freeUntil ? subtractAmount(order.totalMRU, order.refundedMRU) : '0', freeUntil };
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
    paymentId: order.paymentId,
    paymentUnderWay: order.paymentUnderWay,
    refundedMRU: order.refundedMRU,
    cancellation: cancellationTerms(order, now),
    createdAt: order.createdAt,
  };
}
