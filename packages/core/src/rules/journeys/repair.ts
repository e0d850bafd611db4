import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Repair, RepairStep } from '../../contract/journeys/offers';
import type { Booking, TripOffer } from '../../contract/transport';
import { changeObstacle, expectedTimes, fareCredit, MAX_UNPAID_BOOKINGS } from '../transport';
import { excessOf, subtractAmount, sumAmounts } from '../money';
import { minutesBetween, type Instant } from '../time';
import { arrivesTooLateFor, CHANGE_MINUTES, leavesTooSoonAfter, type Timed } from './clashes';
import { endTown, isBooking, isLive, isUpcoming, plannedStart, startTown, stepsOf } from './journey';
import { journeyAdvice } from './journey-advice';

/** A way to travel the journey as far as one of its legs. */
interface Way {
  last?: { booking: Booking; trip: Timed };
  steps: RepairStep[];
  /** Valid tickets that would be given up with no refund. */
  lostTickets: number;
  shortenedIds: string[];
  /** Minutes away from the plan, plus ouguiya to pay. */
  bother: number;
}

const byLeastHarm = (one: Way, other: Way): number =>
  one.lostTickets - other.lostTickets ||
  one.shortenedIds.length - other.shortenedIds.length ||
  one.steps.length - other.steps.length ||
  one.bother - other.bother;

const best = (ways: Way[]): Way[] => ways.sort(byLeastHarm).slice(0, 1);

function stepsAhead(journey: Journey, now: Instant): AnyOrder[] {
  const advised = journeyAdvice(journey, now).map(({ booking }) => booking.id);
  return stepsOf(journey).filter((order) => isUpcoming(order, now) || advised.includes(order.id));
}

/** The legs for which another trip could be taken: not one that was boarded, nor the first once its coach has left. */
export function openLegs(journey: Journey, now: Instant): Booking[] {
  return stepsAhead(journey, now)
    .filter(isBooking)
    .filter(
      (leg, index) => !isLive(leg) || (leg.status === 'confirmed' && (index > 0 || expectedTimes(leg.trip)[0] > now)),
    );
}

function stepTo(booking: Booking, trip: TripOffer, now: Instant): RepairStep {
  const isChange = isLive(booking) && changeObstacle(booking, 'trip', now) === null;
  return {
    bookingId: booking.id,
    trip,
    isChange,
    differenceMRU: subtractAmount(trip.totalMRU, isChange ? fareCredit(booking) : '0'),
  };
}

const lateness = (booking: Booking, trip: Timed): number =>
  minutesBetween(plannedStart(booking), expectedTimes(trip)[0]);

/** Counts the rentals that lie between a way's last leg and the next trip, if there is one. */
function past(way: Way, rentals: AnyOrder[], next?: Timed): Way {
  const isShortened = (rental: AnyOrder): boolean =>
    (way.last !== undefined && arrivesTooLateFor(way.last.trip, rental)) ||
    (next !== undefined && leavesTooSoonAfter(next, rental));
  return { ...way, shortenedIds: [...way.shortenedIds, ...rentals.filter(isShortened).map(({ id }) => id)] };
}

/** Goes on by the booking's own trip, or by the one in `step`. There is no way if it cannot be caught. */
function onBy(way: Way, booking: Booking, step?: RepairStep): Way[] {
  const { last } = way;
  const trip = step?.trip ?? booking.trip;
  if (last && minutesBetween(expectedTimes(last.trip)[1], expectedTimes(trip)[0]) < CHANGE_MINUTES) return [];
  if (!step) return [{ ...way, last: { booking, trip } }];
  if (way.steps.length === MAX_UNPAID_BOOKINGS) return [];
  // A way back that has to move keeps the length of the stay.
  const wished =
    last && endTown(booking) === startTown(last.booking) ? Math.max(0, lateness(last.booking, last.trip)) : 0;
  return [
    {
      ...way,
      last: { booking, trip },
      steps: [...way.steps, step],
      lostTickets: way.lostTickets + Number(isLive(booking) && !step.isChange),
      bother: way.bother + Math.abs(lateness(booking, trip) - wished) + Number(step.differenceMRU),
    },
  ];
}

/**
 * The new tickets after which every leg can be caught. It gives up a paid ticket only where nothing else will do, then
 * keeps rentals whole, then changes as little as it can. Null if no change helps.
 */
export function planRepair(journey: Journey, tripsFor: ReadonlyMap<string, TripOffer[]>, now: Instant): Repair | null {
  let ways: Way[] = [{ steps: [], lostTickets: 0, shortenedIds: [], bother: 0 }];
  let rentals: AnyOrder[] = [];
  for (const order of stepsAhead(journey, now)) {
    if (!isBooking(order)) {
      rentals.push(order);
      continue;
    }
    const others = (tripsFor.get(order.id) ?? []).map((trip) => stepTo(order, trip, now));
    ways = (isLive(order) ? [undefined, ...others] : others).flatMap((step) =>
      best(ways.flatMap((way) => onBy(past(way, rentals, step?.trip ?? order.trip), order, step))),
    );
    rentals = [];
  }
  const [way] = best(ways.map((whole) => past(whole, rentals)));
  if (!way?.steps.length) return null;
  const { steps, shortenedIds } = way;
  return {
    steps,
    shortenedIds,
    dueMRU: sumAmounts(steps.map(({ differenceMRU }) => excessOf(differenceMRU, '0'))),
    refundMRU: sumAmounts(steps.map(({ differenceMRU }) => excessOf('0', differenceMRU))),
  };
}
