import type { Booking } from '../contract/bookings';
import type { AnyOrder, Journey } from '../contract/journeys';
import { subtractAmount, sumAmounts, type Amount } from './money';
import type { Instant } from './time';
import { whyUntracked } from './tracking';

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
  const lastOnItsRoute = (order: AnyOrder): boolean =>
    isLive(order) || !orders.some((other) => isLive(other) && isSameRoute(other, order));
  const towns = orders.filter(lastOnItsRoute).flatMap((order) => [startTown(order), endTown(order)]);
  if (nextLeg) towns.push(nextLeg.originCity, nextLeg.destCity);
  return towns.filter((town, index) => town !== towns[index - 1]);
}

export function isSameRoute(one: AnyOrder, other: AnyOrder): boolean {
  return one.kind === other.kind && startTown(one) === startTown(other) && endTown(one) === endTown(other);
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
