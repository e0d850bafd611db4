import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { TOLERATED_MINUTES } from '@intercity/core/rules/transport/delays';
import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { expectedArrival, expectedDeparture, isYetToBoard } from '@intercity/core/rules/transport/stops';
import type { StoredOrder } from '../../sales';

// In this file a leg is the trip between an order's own stops.

type OrderTimes = Pick<
  StoredOrder,
  'subject' | 'startsAt' | 'endsAt' | 'expiresAt' | 'cancellableUntil' | 'isFreeToCancel'
>;

const earlier = (one: Instant, other: Instant): Instant => (one < other ? one : other);
const later = (one: Instant, other: Instant): Instant => (one > other ? one : other);

export function holdEnds(leg: Trip, since: Instant): Instant {
  return earlier(plusMinutes(since, HOLD_MINUTES), expectedDeparture(leg));
}

export function isFarApart(one: Instant, other: Instant): boolean {
  return Math.abs(minutesBetween(one, other)) > TOLERATED_MINUTES;
}

/** Whether a delay has let the order be cancelled free until the coach leaves, whenever that is. */
const waitsForCoach = (order: StoredOrder): boolean => order.isFreeToCancel && order.cancellableUntil !== null;

const isLongDelayed = (leg: Trip): boolean => leg.delayMin > TOLERATED_MINUTES && isYetToBoard(leg);

/**
 * Leaving is what ends a wait for the coach. The time that stands meanwhile is for when nobody records it: the trip's
 * arrival at first, and once it is on its way, the latest time that it was expected at the stop.
 */
function cancellableUntil(order: StoredOrder, leg: Trip, trip: Trip): Instant | null {
  if (!isYetToBoard(leg)) return order.cancellableUntil;
  if (!isLongDelayed(leg) && !waitsForCoach(order)) return leg.delayMin > 0 ? expectedDeparture(leg) : null;
  return isYetToBoard(trip)
    ? expectedArrival(trip)
    : later(order.cancellableUntil ?? leg.departAt, expectedDeparture(leg));
}

export function withDelay(subject: OrderSubject, delayMin: number): OrderSubject {
  if (subject.kind !== 'booking') return subject;
  const { delayMin: _, ...onTime } = subject;
  return delayMin > 0 ? { ...onTime, delayMin } : onTime;
}

/** A live order's times on its trip as that now runs. A cancellation that has become free stays free. */
export function timesOn(trip: Trip, leg: Trip, order: StoredOrder, soldDepartAt: Instant): OrderTimes {
  return {
    subject: withDelay(order.subject, leg.delayMin),
    startsAt: leg.departAt,
    endsAt: expectedArrival(leg),
    expiresAt: order.expiresAt && holdEnds(leg, order.createdAt),
    cancellableUntil: cancellableUntil(order, leg, trip),
    isFreeToCancel: order.isFreeToCancel || isLongDelayed(leg) || isFarApart(soldDepartAt, leg.departAt),
  };
}

/**
 * Until when a paid order can be cancelled, now that the coach has left a stop `minutesAway` before the order's own. One
 * whose coach left early without it keeps its usual terms.
 */
export function cancellableAfterLeaving(
  order: StoredOrder,
  leg: Trip,
  now: Instant,
  minutesAway: number,
): Instant | null {
  if (isYetToBoard(leg))
    return waitsForCoach(order) ? later(expectedDeparture(leg), plusMinutes(now, minutesAway)) : order.cancellableUntil;
  const hasUsualTerms = order.status === 'confirmed' && !order.isFreeToCancel && order.cancellableUntil === null;
  return hasUsualTerms ? null : earlier(now, order.cancellableUntil ?? order.startsAt);
}
