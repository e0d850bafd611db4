import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Booking } from '../../contract/transport';
import { sumAmounts, type Amount } from '../money';
import { isOverdue } from '../sales';
import type { Instant } from '../time';
import { expectedDeparture, isTripOver } from '../transport';

export const isLive = ({ endedBy }: AnyOrder): boolean => endedBy === null;
export const isBooking = (order: AnyOrder): order is Booking => order.kind === 'booking';
export const startTown = (order: AnyOrder): string => (isBooking(order) ? order.trip.originCity : order.city);
export const endTown = (order: AnyOrder): string => (isBooking(order) ? order.trip.destCity : order.city);
export const isCancelledByCarrier = ({ endedBy, code }: Booking): boolean => endedBy === 'provider' && code !== null;

/** An order's `endsAt` already includes any delay. */
export const expectedStart = (order: AnyOrder): Instant =>
  isBooking(order) ? expectedDeparture(order.trip) : order.startsAt;

/** A booking stays upcoming until arrival, however late its coach runs, and a rental until its vehicle is back. */
export function isUpcoming(order: AnyOrder, now: Instant): boolean {
  if (!isLive(order) || isOverdue(order, now)) return false;
  if (isBooking(order)) return !isTripOver(order.trip, now);
  return order.status === 'active' || (order.status !== 'returned' && now < order.endsAt);
}

/** A changed booking counts once: as the old ticket until the change is confirmed, and then as the new one. */
export function standingOrders({ orders }: Pick<Journey, 'orders'>): AnyOrder[] {
  return orders.filter(({ replacedById, replacesId, expiresAt }) => !replacedById && !(replacesId && expiresAt));
}

export function hasSeveralSteps(journey: Journey): boolean {
  return standingOrders(journey).length > 1 || journey.nextLeg !== null;
}

/** When an order was meant to start, before any move. */
export function plannedStart(order: AnyOrder): Instant {
  return (isBooking(order) && order.soldDepartAt) || order.startsAt;
}

const byPlannedStart = (one: AnyOrder, other: AnyOrder): number =>
  Date.parse(plannedStart(one)) - Date.parse(plannedStart(other));

/**
 * Two ways to travel one leg: they share a route, and no trip between them leads back to its start. A way back that was
 * cancelled still parts two valid tickets.
 */
export function isSameLeg(orders: AnyOrder[], one: AnyOrder, other: AnyOrder): boolean {
  if (one.kind !== other.kind || startTown(one) !== startTown(other) || endTown(one) !== endTown(other)) return false;
  const follows = (order: AnyOrder, earlier: AnyOrder): boolean => plannedStart(order) > plannedStart(earlier);
  return !standingOrders({ orders })
    .filter((order) => isBooking(order) && (isLive(order) || (isLive(one) && isLive(other))))
    .some((order) => endTown(order) === startTown(one) && follows(order, one) !== follows(order, other));
}

/** Of the orders for one leg, a valid one counts before one that its seller cancelled, and then the newest. */
const standingOf = (order: AnyOrder): string =>
  `${isLive(order) ? 2 : Number(order.endedBy === 'provider')} ${order.createdAt} ${order.id}`;

/** Whether another order counts for this one's leg. Several vehicles can be rented at once. */
export function hasStandIn(journey: Pick<Journey, 'orders'>, order: AnyOrder): boolean {
  if (isLive(order) && !isBooking(order)) return false;
  return standingOrders(journey).some(
    (other) => standingOf(other) > standingOf(order) && isSameLeg(journey.orders, order, other),
  );
}

/**
 * One order for each step, as they are meant to be travelled. Times cannot tell that once a trip is moved or changed, so
 * it follows the towns from where the journey first began.
 */
export function stepsOf(journey: Pick<Journey, 'orders'>): AnyOrder[] {
  const left = standingOrders(journey)
    .filter((order) => !hasStandIn(journey, order))
    .sort(byPlannedStart);
  const steps: AnyOrder[] = [];
  let [town] = [...journey.orders].sort(byPlannedStart).map(startTown);
  while (left.length > 0) {
    const comesBack = left.some((order) => isBooking(order) && endTown(order) === town);
    const here = left.filter((order) => startTown(order) === town);
    const chosen = here.find((order) => comesBack || !isBooking(order)) ?? here[0];
    steps.push(...left.splice(chosen ? left.indexOf(chosen) : 0, 1));
    town = steps.map(endTown).at(-1);
  }
  return steps;
}

/** Its towns in order: Nouakchott, Atar, Nouakchott. */
export function journeyTowns(journey: Journey): string[] {
  const towns = stepsOf(journey).flatMap((order) => [startTown(order), endTown(order)]);
  if (journey.nextLeg) towns.push(journey.nextLeg.originCity, journey.nextLeg.destCity);
  return towns.filter((town, index) => town !== towns[index - 1]);
}

interface JourneyTotals {
  /** What the journey costs, once refunds and changes are counted. */
  totalMRU: Amount;
  toPayMRU: Amount;
  refundedMRU: Amount;
}

export function journeyTotals({ orders }: Journey): JourneyTotals {
  const toPayMRU = sumAmounts(orders.filter((order) => order.expiresAt !== null).map((order) => order.dueMRU));
  return {
    totalMRU: sumAmounts([toPayMRU, ...orders.map((order) => order.keptMRU)]),
    toPayMRU,
    refundedMRU: sumAmounts(orders.map((order) => order.refundedMRU)),
  };
}
