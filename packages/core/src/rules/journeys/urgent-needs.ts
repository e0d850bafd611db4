import type { Booking } from '../../contract/transport';
import type { Agenda, AnyOrder, Journey, NextLeg } from '../../contract/journeys/journeys';
import type { Rental } from '../../contract/rental';
import { expectedStart, isBooking, isLive, isUpcoming } from './journey';
import { journeyAdvice, lostRentals, type Advice } from './journey-advice';
import { REMINDER_MINUTES } from '../transport';
import { MINUTES_PER_HOUR, minutesBetween, type Instant } from '../time';

const VEHICLE_NOTICE_MINUTES = 6 * MINUTES_PER_HOUR;

export type UrgentNeed =
  | { need: 'pay'; order: AnyOrder; until: Instant }
  | { need: 'board' | 'track'; order: Booking }
  | { need: 'collect' | 'return'; order: Rental }
  | { need: 'rearrange'; journey: Journey; advice: Advice }
  | { need: 'lost_rental'; journey: Journey; rental: Rental }
  | { need: 'next_leg'; journey: Journey; leg: NextLeg };

function needOfOrder(order: AnyOrder, now: Instant): UrgentNeed[] {
  const isWithin = (minutes: number, instant: Instant): boolean => minutesBetween(now, instant) <= minutes;
  if (order.status === 'requested') return [];
  if (order.expiresAt !== null) return [{ need: 'pay', order, until: order.expiresAt }];
  if (isBooking(order)) {
    if (order.status === 'used' || order.trip.stopsPassed > 0) return [{ need: 'track', order }];
    return isWithin(REMINDER_MINUTES, expectedStart(order)) ? [{ need: 'board', order }] : [];
  }
  if (order.status === 'active')
    return isWithin(VEHICLE_NOTICE_MINUTES, order.endsAt) ? [{ need: 'return', order }] : [];
  return isWithin(VEHICLE_NOTICE_MINUTES, order.startsAt) ? [{ need: 'collect', order }] : [];
}

/** Changes when the carrier changes the trip again. */
export function adviceKey({ cause, booking }: Advice): string {
  return `${cause} ${booking.id} ${expectedStart(booking)}`;
}

/** Advice that has been read presses only while it upsets another order and the trip's time has not passed. */
function needsOfJourney(journey: Journey, now: Instant, readAdvice: readonly string[]): UrgentNeed[] {
  const needs = journeyAdvice(journey, now)
    .filter(
      (advice) => !readAdvice.includes(adviceKey(advice)) || (advice.effects.length > 0 && now < advice.booking.endsAt),
    )
    .map((advice): UrgentNeed => ({ need: 'rearrange', journey, advice }));
  for (const rental of lostRentals(journey, now))
    if (!readAdvice.includes(rental.id)) needs.push({ need: 'lost_rental', journey, rental });
  const leg = journey.nextLeg;
  const first = journey.orders.find((order) => order.id === leg?.afterOrderId && isLive(order));
  return leg && first && (leg.departAt > now || isUpcoming(first, now))
    ? [...needs, { need: 'next_leg', journey, leg }]
    : needs;
}

/** When it is too late to act. Tracking only informs, and loses nothing. */
function lostAt(urgent: UrgentNeed): number {
  switch (urgent.need) {
    case 'pay':
      return Date.parse(urgent.until);
    case 'board':
    case 'collect':
      return Date.parse(expectedStart(urgent.order));
    case 'return':
      return Date.parse(urgent.order.endsAt);
    case 'rearrange':
      return Date.parse(expectedStart(urgent.advice.booking));
    case 'lost_rental':
      return Date.parse(urgent.rental.startsAt);
    case 'next_leg':
      return Date.parse(urgent.leg.departAt);
    case 'track':
      return Number.MAX_SAFE_INTEGER;
  }
}

/** A coach leaves for good and a hold lapses. Whatever else is due, or overdue, can wait this long behind them. */
const GRACE_MS = 30 * 60_000;

/** All that needs the traveller now, by what will be lost first. Orders that are paid together count once. */
export function urgentNeeds(agenda: Agenda, now: Instant, readAdvice: readonly string[]): UrgentNeed[] {
  const rank = (urgent: UrgentNeed): number =>
    ['pay', 'board'].includes(urgent.need) ? lostAt(urgent) : Math.max(lostAt(urgent), Date.parse(now) + GRACE_MS);
  const needs = [
    ...agenda.upcoming.filter((order) => isUpcoming(order, now)).flatMap((order) => needOfOrder(order, now)),
    ...agenda.journeys.flatMap((journey) => needsOfJourney(journey, now, readAdvice)),
  ].sort((one, other) => rank(one) - rank(other));
  const checkouts = needs.map((urgent) => urgent.need === 'pay' && urgent.order.checkoutId);
  return needs.filter((urgent, index) => urgent.need !== 'pay' || checkouts.indexOf(urgent.order.checkoutId) === index);
}
