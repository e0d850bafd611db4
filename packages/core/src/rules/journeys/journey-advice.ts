import type { Journey } from '../../contract/journeys/journeys';
import type { Rental } from '../../contract/rental';
import type { Booking } from '../../contract/transport';
import type { Instant } from '../time';
import { clashes, type Effect } from './clashes';
import {
  expectedStart,
  hasStandIn,
  isBooking,
  isCancelledByCarrier,
  isLive,
  isSameLeg,
  isUpcoming,
  standingOrders,
  startTown,
  stepsOf,
} from './journey';

export interface Advice {
  /** `replaced`: the booking took the place of another, and does not fit the rest. */
  cause: 'cancelled' | 'moved' | 'delayed' | 'replaced';
  booking: Booking;
  effects: Effect[];
}

/** What follows a lost trip, until the journey passes again through the town that the traveller never left. */
function strandedBy(journey: Journey, lost: Booking, now: Instant): Effect[] {
  const steps = stepsOf(journey);
  const following = steps.slice(steps.indexOf(lost) + 1).filter(isLive);
  const resumed = following.findIndex((order) => startTown(order) === startTown(lost));
  return following
    .slice(0, resumed < 0 ? undefined : resumed)
    .filter((order) => expectedStart(order) > now)
    .map((order) => ({ order, kind: 'stranded' }));
}

function adviceOnCancelled(journey: Journey, booking: Booking, now: Instant): Advice[] {
  if (hasStandIn(journey, booking)) return [];
  const effects = strandedBy(journey, booking, now);
  // A traveller who has begun a later step got there some other way.
  const hasMovedOn = journey.orders.some(
    ({ status, startsAt }) => ['used', 'active', 'returned'].includes(status) && startsAt > booking.startsAt,
  );
  return hasMovedOn || (effects.length === 0 && booking.endsAt <= now)
    ? []
    : [{ cause: 'cancelled', booking, effects }];
}

function adviceOn(journey: Journey, booking: Booking, now: Instant): Advice[] {
  if (isCancelledByCarrier(booking)) return adviceOnCancelled(journey, booking, now);
  if (!isUpcoming(booking, now)) return [];
  const effects = hasStandIn(journey, booking) ? [] : clashes(journey, booking, booking.trip, now);
  if (booking.trip.delayMin > 0 && effects.some(({ kind }) => kind === 'missed'))
    return [{ cause: 'delayed', booking, effects }];
  const isAhead = booking.status !== 'used' && expectedStart(booking) > now;
  if (booking.soldDepartAt !== null && (isAhead || effects.length > 0)) return [{ cause: 'moved', booking, effects }];
  const isStandIn =
    booking.replacesId !== null ||
    journey.orders.some((other) => other.createdAt < booking.createdAt && isSameLeg(journey.orders, other, booking));
  return isStandIn && effects.length > 0 ? [{ cause: 'replaced', booking, effects }] : [];
}

/** One piece for each trip that was cancelled, moved, delayed or changed and still matters. */
export function journeyAdvice(journey: Journey, now: Instant): Advice[] {
  return standingOrders(journey)
    .filter(isBooking)
    .flatMap((booking) => adviceOn(journey, booking, now));
}

/** Those that their agency cancelled or did not accept, while the journey goes on and has no other in that town. */
export function lostRentals(journey: Journey, now: Instant): Rental[] {
  if (!journey.orders.some((order) => isUpcoming(order, now))) return [];
  return stepsOf(journey)
    .filter((order) => order.kind === 'rental')
    .filter(({ endedBy, status, endsAt }) => (endedBy === 'provider' || status === 'declined') && now < endsAt);
}
