import type { Booking } from '../../contract/transport';
import type { Agenda, AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Rental } from '../../contract/rental';
import { isBooking, isUpcoming } from './journey';
import { journeyAdvice, type Advice } from './journey-advice';
import { REMINDER_MINUTES } from '../transport';
import { MINUTES_PER_HOUR, minutesBetween, type Instant } from '../time';

const VEHICLE_NOTICE_MINUTES = 6 * MINUTES_PER_HOUR;

export type Pressing =
  | { need: 'pay'; order: AnyOrder; until: Instant }
  | { need: 'board' | 'track'; order: Booking }
  | { need: 'collect' | 'return'; order: Rental }
  | { need: 'rearrange'; journey: Journey; advice: Advice }
  | { need: 'next_leg'; journey: Journey; leg: NonNullable<Journey['nextLeg']> };

/** By what waiting would cost: a coach leaves for good, a hold lapses in minutes, and tracking only informs. */
const URGENCY = ['board', 'pay', 'rearrange', 'next_leg', 'return', 'collect', 'track'] satisfies Pressing['need'][];

function needOfOrder(order: AnyOrder, now: Instant): Pressing[] {
  const isWithin = (minutes: number, instant: Instant): boolean => minutesBetween(now, instant) <= minutes;
  if (order.status === 'requested') return [];
  if (order.expiresAt !== null) return [{ need: 'pay', order, until: order.expiresAt }];
  if (isBooking(order)) {
    if (order.status === 'used' || order.trip.status === 'en_route') return [{ need: 'track', order }];
    return isWithin(REMINDER_MINUTES, order.startsAt) ? [{ need: 'board', order }] : [];
  }
  if (order.status === 'active')
    return isWithin(VEHICLE_NOTICE_MINUTES, order.endsAt) ? [{ need: 'return', order }] : [];
  return isWithin(VEHICLE_NOTICE_MINUTES, order.startsAt) ? [{ need: 'collect', order }] : [];
}

/** Changes when the carrier changes the trip again. */
export function adviceKey({ cause, booking }: Advice): string {
  return `${cause} ${booking.id} ${booking.startsAt}`;
}

/** Advice that has been read presses only while it upsets another order and the trip's time has not passed. */
function needsOfJourney(journey: Journey, now: Instant, readAdvice: readonly string[]): Pressing[] {
  const needs = journeyAdvice(journey, now)
    .filter(
      (advice) => !readAdvice.includes(adviceKey(advice)) || (advice.effects.length > 0 && now < advice.booking.endsAt),
    )
    .map((advice): Pressing => ({ need: 'rearrange', journey, advice }));
  const leg = journey.nextLeg;
  return leg && leg.departAt > now ? [...needs, { need: 'next_leg', journey, leg }] : needs;
}

/** The one thing that needs the traveller now. */
export function mostPressing(agenda: Agenda, now: Instant, readAdvice: readonly string[]): Pressing | null {
  const needs = [
    ...agenda.upcoming.filter((order) => isUpcoming(order, now)).flatMap((order) => needOfOrder(order, now)),
    ...agenda.journeys.flatMap((journey) => needsOfJourney(journey, now, readAdvice)),
  ];
  const deadline = (pressing: Pressing): number => (pressing.need === 'pay' ? Date.parse(pressing.until) : 0);
  const rank = ({ need }: Pressing): number => URGENCY.indexOf(need);
  return needs.sort((one, other) => rank(one) - rank(other) || deadline(one) - deadline(other))[0] ?? null;
}
