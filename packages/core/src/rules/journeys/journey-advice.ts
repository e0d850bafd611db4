import type { Booking } from '../../contract/transport';
import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import { endTown, isBooking, isLive, isSameLeg, isUpcoming, plannedStart, startTown } from './journey';
import { plusMinutes, type Instant } from '../time';

/** The least time in which to get off one coach and on to another. */
const CHANGE_MINUTES = 30;

export interface Effect {
  order: AnyOrder;
  /** `stranded`: no trip leads to it any more. `missed`: it starts before the arrival. `overrun`: it ends after the departure. */
  kind: 'stranded' | 'missed' | 'overrun';
}

export interface Advice {
  /** `replaced`: the booking stands in for one that its carrier moved or cancelled, and does not fit the rest. */
  cause: 'cancelled' | 'moved' | 'replaced';
  booking: Booking;
  effects: Effect[];
}

const isCancelledByCarrier = ({ endedBy, code }: Booking): boolean => endedBy === 'provider' && code !== null;
const isDisrupted = (booking: Booking): boolean => isCancelledByCarrier(booking) || booking.soldDepartAt !== null;

function standsInFor(orders: AnyOrder[], later: Booking, earlier: Booking): boolean {
  return later.createdAt > earlier.createdAt && isSameLeg(orders, later, earlier) && isDisrupted(earlier);
}

/** What would go wrong with the journey's other orders, were this booking's leg travelled at these times. */
export function clashes(
  { orders }: Journey,
  leg: Booking,
  { departAt, arriveAt }: { departAt: Instant; arriveAt: Instant },
  now: Instant,
): Effect[] {
  const planned = plannedStart(orders.filter(isBooking).find((other) => standsInFor(orders, leg, other)) ?? leg);
  return orders.flatMap((order): Effect[] => {
    if (!isUpcoming(order, now) || isSameLeg(orders, order, leg)) return [];
    const margin = isBooking(order) ? CHANGE_MINUTES : 0;
    if (plannedStart(order) > planned)
      return order.startsAt < plusMinutes(arriveAt, margin) ? [{ order, kind: 'missed' }] : [];
    const leadsToIt = endTown(order) === startTown(leg);
    return leadsToIt && plusMinutes(order.endsAt, margin) > departAt ? [{ order, kind: 'overrun' }] : [];
  });
}

/** What follows a lost trip, until the journey passes again through the town that the traveller never left. */
function strandedBy({ orders }: Journey, lost: Booking, now: Instant): Effect[] {
  const following = orders.filter((order) => isLive(order) && plannedStart(order) > plannedStart(lost));
  const resumed = following.findIndex((order) => startTown(order) === startTown(lost));
  return following
    .slice(0, resumed < 0 ? undefined : resumed)
    .filter(({ startsAt }) => startsAt > now)
    .map((order) => ({ order, kind: 'stranded' }));
}

function adviceOn(journey: Journey, booking: Booking, now: Instant): Advice[] {
  const bookings = journey.orders.filter(isBooking);
  if (isCancelledByCarrier(booking)) {
    const isReplaced = bookings.some(
      (other) => standsInFor(bookings, other, booking) && (isLive(other) || isCancelledByCarrier(other)),
    );
    const effects = strandedBy(journey, booking, now);
    // A traveller who has begun a later step got there some other way.
    const hasMovedOn = journey.orders.some(
      ({ status, startsAt }) => ['used', 'active', 'returned'].includes(status) && startsAt > booking.startsAt,
    );
    const isOver = isReplaced || hasMovedOn || (effects.length === 0 && booking.endsAt <= now);
    return isOver ? [] : [{ cause: 'cancelled', booking, effects }];
  }
  if (!isLive(booking) || booking.status === 'used' || booking.startsAt <= now) return [];
  const effects = clashes(journey, booking, booking.trip, now);
  if (booking.soldDepartAt !== null) return [{ cause: 'moved', booking, effects }];
  const isStandIn = bookings.some((other) => standsInFor(bookings, booking, other));
  return isStandIn && effects.length > 0 ? [{ cause: 'replaced', booking, effects }] : [];
}

/** One piece for each trip that was cancelled or moved and still matters. */
export function journeyAdvice(journey: Journey, now: Instant): Advice[] {
  return journey.orders.filter(isBooking).flatMap((booking) => adviceOn(journey, booking, now));
}
