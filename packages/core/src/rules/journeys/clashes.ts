import type { Agenda, AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Booking, Trip } from '../../contract/transport';
import { plusMinutes, type Instant } from '../time';
import { expectedTimes } from '../transport';
import { endTown, expectedStart, isBooking, isSameLeg, isUpcoming, startTown, stepsOf } from './journey';

/** The least time in which to get off one coach and on to another. */
export const CHANGE_MINUTES = 30;

export interface Effect {
  order: AnyOrder;
  /** `stranded`: no trip leads to it any more. `missed`: it starts before the arrival. `overrun`: it ends after the departure. */
  kind: 'stranded' | 'missed' | 'overrun';
}

export type Timed = Pick<Trip, 'departAt' | 'arriveAt' | 'delayMin'>;
export type WantedLeg = Timed & Pick<Trip, 'originCity' | 'destCity'>;

const marginFor = (order: AnyOrder): number => (isBooking(order) ? CHANGE_MINUTES : 0);

export function arrivesTooLateFor(trip: Timed, order: AnyOrder): boolean {
  return expectedStart(order) < plusMinutes(expectedTimes(trip)[1], marginFor(order));
}

export function leavesTooSoonAfter(trip: Timed, order: AnyOrder): boolean {
  return plusMinutes(order.endsAt, marginFor(order)) > expectedTimes(trip)[0];
}

/** What would go wrong with the journey's other orders, were this booking's leg travelled on this trip. */
export function clashes(journey: Journey, leg: Booking, trip: Timed, now: Instant): Effect[] {
  const steps = stepsOf(journey);
  const own = steps.findIndex(({ id }) => id === leg.id);
  const place = own < 0 ? steps.findIndex((step) => isSameLeg(journey.orders, step, leg)) : own;
  return steps.flatMap((order, index): Effect[] => {
    if (place < 0 || index === place || !isUpcoming(order, now)) return [];
    if (index > place) return arrivesTooLateFor(trip, order) ? [{ order, kind: 'missed' }] : [];
    return endTown(order) === startTown(leg) && leavesTooSoonAfter(trip, order) ? [{ order, kind: 'overrun' }] : [];
  });
}

/**
 * What a trip that is about to be booked would upset. `from` is the order that it continues or takes the place of. Any
 * other ticket counts only while its coach is still on the road, since it may belong to other plans.
 */
export function clashesOfNewLeg(
  { upcoming, journeys }: Agenda,
  leg: WantedLeg,
  from: string | undefined,
  now: Instant,
): Effect[] {
  for (const journey of journeys) {
    const source = journey.orders.filter(isBooking).find(({ id }) => id === from);
    if (source && startTown(source) === leg.originCity) return clashes(journey, source, leg, now);
  }
  return upcoming.flatMap((order): Effect[] => {
    if (!isUpcoming(order, now)) return [];
    const [isLate, isEarly] = [arrivesTooLateFor(leg, order), leavesTooSoonAfter(leg, order)];
    if (order.id !== from && !(isBooking(order) && isLate && isEarly)) return [];
    if (endTown(order) === leg.originCity) return isEarly ? [{ order, kind: 'overrun' }] : [];
    return startTown(order) === leg.destCity && isLate ? [{ order, kind: 'missed' }] : [];
  });
}
