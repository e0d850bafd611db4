import type { Booking, Party as Travellers } from '../../contract/transport';
import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Rental } from '../../contract/rental';
import { bookedParty } from '../transport';
import { CHANGE_MINUTES } from './clashes';
import { endTown, isBooking, isLive, isUpcoming, journeyTowns, standingOrders, startTown, stepsOf } from './journey';
import { earliestRentalStart, MAX_RENTAL_DAYS, rentalDays, type Period } from '../rental';
import { dayOf, instantAt, MINUTES_PER_DAY, minutesBetween, plusDays, plusMinutes, type Instant } from '../time';

/** The time to get between an agency and a departure point. */
const TRANSFER_MINUTES = 30;
const ROUNDING_MS = 30 * 60_000;
/** A shorter stay is not worth a rental day. */
const LEAST_RENTAL_MINUTES = 4 * 60;
const DRIVING_MINUTES_PER_DAY = 12 * 60;

export interface TripGap extends Travellers {
  origin: string;
  dest: string;
  /** The latest arrival of a trip there, or the earliest departure of a trip onward or back. */
  limit: Instant;
}

export type VehicleGap = Period & { city: string; minSeats: number };

/** What an order's journey still lacks. */
interface Gaps {
  /** For the whole stay, and then for less. */
  vehicles: VehicleGap[];
  there: TripGap | null;
  onward: TripGap | null;
  back: TripGap | null;
}

const NO_GAPS: Gaps = { vehicles: [], there: null, onward: null, back: null };

const later = (one: Instant, other: Instant): Instant => (one > other ? one : other);
const toHalfHour = (instant: Instant, round: (value: number) => number): Instant =>
  new Date(round(Date.parse(instant) / ROUNDING_MS) * ROUNDING_MS).toISOString();

/** The first half hour from this time on at which a rental can start, with time left to choose the vehicle. */
export function rentalStartFrom(wished: Instant, now: Instant): Instant {
  return toHalfHour(later(wished, plusMinutes(earliestRentalStart(now), TRANSFER_MINUTES)), Math.ceil);
}

/**
 * From the arrival until the trip onward where one is booked, and otherwise for a day. A part day is charged in full, so
 * the stay's whole days alone follow.
 */
export function stayPeriods(arrival: Instant, departure: Instant | undefined, now: Instant): Period[] {
  const start = rentalStartFrom(arrival, now);
  const lasting = (days: number): Period => ({ start, end: plusMinutes(start, days * MINUTES_PER_DAY) });
  if (!departure) return [lasting(1)];
  const stay = { start, end: toHalfHour(plusMinutes(departure, -TRANSFER_MINUTES), Math.floor) };
  const minutes = minutesBetween(stay.start, stay.end);
  if (minutes < LEAST_RENTAL_MINUTES) return [];
  if (rentalDays(stay) > MAX_RENTAL_DAYS) return [lasting(1)];
  const wholeDays = Math.floor(minutes / MINUTES_PER_DAY);
  return wholeDays > 0 && wholeDays < rentalDays(stay) ? [stay, lasting(wholeDays)] : [stay];
}

/** How many days a vehicle needs to drive somewhere and back, leaving there no sooner than `daysAway` days on. */
export function outingDays(roadMinutes: number, daysAway: number): number {
  const drivingDays = (minutes: number): number => Math.ceil(minutes / DRIVING_MINUTES_PER_DAY);
  return Math.max(1, drivingDays(2 * roadMinutes), daysAway + drivingDays(roadMinutes));
}

/** Where the first trip leaves from, unless that trip is the way back from a rental. */
function homeOf(journey: Journey): string | undefined {
  const steps = stepsOf(journey);
  const firstTrip = steps.find(isBooking);
  if (!firstTrip) return undefined;
  const isWayBack = steps.slice(0, steps.indexOf(firstTrip)).some((order) => endTown(order) === startTown(firstTrip));
  return isWayBack ? journeyTowns(journey).at(-1) : startTown(firstTrip);
}

function gapsAfterBooking(journey: Journey, live: AnyOrder[], booking: Booking, now: Instant): Gaps {
  const city = endTown(booking);
  const home = homeOf(journey) ?? startTown(booking);
  const party = bookedParty(booking);
  const { nextLeg } = journey;
  if (nextLeg?.afterOrderId === booking.id) {
    const limit = plusMinutes(booking.endsAt, CHANGE_MINUTES);
    return { ...NO_GAPS, onward: nextLeg.problem && { origin: city, dest: nextLeg.destCity, ...party, limit } };
  }
  const after = live.filter((order) => order.endsAt > booking.endsAt && startTown(order) === city);
  const onward = after.find(isBooking);
  const rental = after.filter((order) => !isBooking(order)).pop();
  const isChange =
    onward &&
    endTown(onward) !== startTown(booking) &&
    minutesBetween(booking.endsAt, onward.startsAt) <= MINUTES_PER_DAY;
  if (city === home || isChange) return NO_GAPS;
  const periods = rental ? [] : stayPeriods(booking.endsAt, onward?.startsAt, now);
  const limit = rental ? plusMinutes(rental.endsAt, TRANSFER_MINUTES) : instantAt(plusDays(dayOf(booking.endsAt), 1));
  return {
    ...NO_GAPS,
    vehicles: periods.map((period) => ({ ...period, city, minSeats: party.pax })),
    back: onward ? null : { origin: city, dest: home, ...party, limit },
  };
}

function gapsAroundRental(journey: Journey, live: AnyOrder[], rental: Rental, party: Party, now: Instant): Gaps {
  const { city } = rental;
  const home = homeOf(journey) ?? party.home;
  const travellers = stepsOf(journey).filter(isBooking).map(bookedParty)[0] ?? { pax: party.pax };
  if (home === city) return NO_GAPS;
  const trips = live.filter(isBooking);
  const hasWayThere = rental.start <= now || journey.nextLeg !== null || trips.some((trip) => endTown(trip) === city);
  const hasWayBack = trips.some((trip) => startTown(trip) === city && trip.startsAt > rental.start);
  return {
    ...NO_GAPS,
    there: hasWayThere ? null : { origin: home, dest: city, ...travellers, limit: rental.start },
    back: hasWayBack
      ? null
      : { origin: city, dest: home, ...travellers, limit: plusMinutes(rental.end, TRANSFER_MINUTES) },
  };
}

/** Who travels and from where, for a rental whose journey has no booking to tell it. */
export interface Party {
  home: string;
  pax: number;
}

export function journeyGaps(journey: Journey, orderId: string, party: Party, now: Instant): Gaps {
  const live = standingOrders(journey).filter(isLive);
  const order = live.find(({ id }) => id === orderId);
  // A traveller who has arrived may still want a vehicle or the way back.
  const isRecent = order && (isUpcoming(order, now) || minutesBetween(order.endsAt, now) < MINUTES_PER_DAY);
  if (!order || !isRecent) return NO_GAPS;
  return isBooking(order)
    ? gapsAfterBooking(journey, live, order, now)
    : gapsAroundRental(journey, live, order, party, now);
}

/** The last order that ends away from home, where a vehicle or a way back may still be missing. */
export function orderToComplete(journey: Journey): AnyOrder | undefined {
  return stepsOf(journey)
    .filter((order) => isLive(order) && endTown(order) !== homeOf(journey))
    .pop();
}
