import type { Booking } from '../../contract/transport';
import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import { subtractAmount, sumAmounts, type Amount } from '../money';
import type { Instant } from '../time';
import { whyUntracked } from '../transport';

export const isLive = ({ endedBy }: AnyOrder): boolean => endedBy === null;
export const isBooking = (order: AnyOrder): order is Booking => order.kind === 'booking';
export const startTown = (order: AnyOrder): string => (isBooking(order) ? order.trip.originCity : order.city);
export const endTown = (order: AnyOrder): string => (isBooking(order) ? order.trip.destCity : order.city);

/** A booking stays upcoming until arrival, however late its coach runs, and a rental until its vehicle is back. */
export function isUpcoming(order: AnyOrder, now: Instant): boolean {
  if (!isLive(order) || (order.expiresAt !== null && order.expiresAt <= now)) return false;
  if (!isBooking(order)) return order.status === 'active' || (order.status !== 'returned' && now < order.endsAt);
  const { trip } = order;
  if (trip.status === 'arrived') return false;
  return now < order.endsAt || (trip.status !== 'scheduled' && whyUntracked(trip, now) === null);
}

export function hasSeveralSteps({ orders, nextLeg }: Journey): boolean {
  return orders.length > 1 || nextLeg !== null;
}

/** Its towns in order: Nouakchott, Atar, Nouakchott. */
export function journeyTowns({ orders, nextLeg }: Journey): string[] {
  const isUnreplaced = (order: AnyOrder): boolean =>
    isLive(order) || !orders.some((other) => isLive(other) && isSameLeg(orders, other, order));
  const towns = orders.filter(isUnreplaced).flatMap((order) => [startTown(order), endTown(order)]);
  if (nextLeg) towns.push(nextLeg.originCity, nextLeg.destCity);
  return towns.filter((town, index) => town !== towns[index - 1]);
}

/** When an order was meant to start, before any move. It tells which orders come before and after it. */
export function plannedStart(order: AnyOrder): Instant {
  return (isBooking(order) && order.soldDepartAt) || order.startsAt;
}

/** Two ways to travel one leg: they share a route, and no trip between them leads back to its start. */
export function isSameLeg(orders: AnyOrder[], one: AnyOrder, other: AnyOrder): boolean {
  if (one.kind !== other.kind || startTown(one) !== startTown(other) || endTown(one) !== endTown(other)) return false;
  const follows = (order: AnyOrder, earlier: AnyOrder): boolean => plannedStart(order) > plannedStart(earlier);
  return !orders.some(
    (order) => isBooking(order) && endTown(order) === startTown(one) && follows(order, one) !== follows(order, other),
  );
}

interface JourneyTotals {
  /** What the journey costs, once refunds are counted. */
  totalMRU: Amount;
  toPayMRU: Amount;
  refundedMRU: Amount;
}

export function journeyTotals({ orders }: Journey): JourneyTotals {
  const refundedMRU = sumAmounts(orders.map((order) => order.refundedMRU));
  return {
    totalMRU: subtractAmount(sumAmounts(orders.map((order) => order.totalMRU)), refundedMRU),
    toPayMRU: sumAmounts(orders.filter((order) => order.expiresAt !== null).map((order) => order.totalMRU)),
    refundedMRU,
  };
}
