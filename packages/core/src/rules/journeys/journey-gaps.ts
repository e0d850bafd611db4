import type { Booking } from '../../contract/transport';
import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import type { Rental } from '../../contract/rental';
import { endTown, isBooking, isLive, isUpcoming, journeyTowns, startTown } from './journey';
import { earliestRentalStart, MAX_RENTAL_DAYS, rentalDays, type Period } from '../rental';
import { dayOf, instantAt, MINUTES_PER_DAY, minutesBetween, plusDays, plusMinutes, type Instant } from '../time';

/** The time to get between an agency and a departure point. */
const TRANSFER_MINUTES = 30;
const ROUNDING_MS = 30 * 60_000;
/** A shorter stay is not worth a rental day. */
const LEAST_RENTAL_MINUTES = 4 * 60;

export interface TripGap {
  origin: string;
  dest: string;
  pax: number;
  /** The latest arrival of a trip there, or the earliest departure of a trip back. */
  limit: Instant;
}

/** What an order's journey still lacks. */
export interface Gaps {
  vehicle: (Period & { city: string; minSeats: number }) | null;
  there: TripGap | null;
  back: TripGap | null;
}

const NO_GAPS: Gaps = { vehicle: null, there: null, back: null };

const later = (one: Instant, other: Instant): Instant => (one > other ? one : other);
const toHalfHour = (instant: Instant, round: (value: number) => number): Instant =>
  new Date(round(Date.parse(instant) / ROUNDING_MS) * ROUNDING_MS).toISOString();

/** The first half hour from this time on at which a rental can start, with time left to choose the vehicle. */
export function rentalStartFrom(wished: Instant, now: Instant): Instant {
  return toHalfHour(later(wished, plusMinutes(earliestRentalStart(now), TRANSFER_MINUTES)), Math.ceil);
}

/** From the arrival until the trip onward where one is booked, and otherwise for a day. */
function stayPeriod(arrival: Instant, onward: AnyOrder | undefined, now: Instant): Period | null {
  const start = rentalStartFrom(arrival, now);
  const oneDay = { start, end: plusMinutes(start, MINUTES_PER_DAY) };
  if (!onward) return oneDay;
  const stay = { start, end: toHalfHour(plusMinutes(onward.startsAt, -TRANSFER_MINUTES), Math.floor) };
  if (minutesBetween(stay.start, stay.end) < LEAST_RENTAL_MINUTES) return null;
  return rentalDays(stay) > MAX_RENTAL_DAYS ? oneDay : stay;
}

/** Where the first trip leaves from, unless that trip is the way back from a rental. */
function homeOf(journey: Journey): string | undefined {
  const firstTrip = journey.orders.find(isBooking);
  if (!firstTrip) return undefined;
  const isWayBack = journey.orders.some(
    (order) => order.startsAt < firstTrip.startsAt && endTown(order) === startTown(firstTrip),
  );
  return isWayBack ? journeyTowns(journey).at(-1) : startTown(firstTrip);
}

function gapsAfterBooking(journey: Journey, live: AnyOrder[], booking: Booking, now: Instant): Gaps {
  const city = endTown(booking);
  const home = homeOf(journey) ?? startTown(booking);
  const pax = booking.seats.length;
  const after = live.filter((order) => order.endsAt > booking.endsAt && startTown(order) === city);
  const onward = after.find(isBooking);
  const rental = after.filter((order) => !isBooking(order)).pop();
  const isChange =
    journey.nextLeg?.afterOrderId === booking.id ||
    (onward &&
      endTown(onward) !== startTown(booking) &&
      minutesBetween(booking.endsAt, onward.startsAt) <= MINUTES_PER_DAY);
  if (city === home || isChange) return NO_GAPS;
  const stay = rental ? null : stayPeriod(booking.endsAt, onward, now);
  const limit = rental ? plusMinutes(rental.endsAt, TRANSFER_MINUTES) : instantAt(plusDays(dayOf(booking.endsAt), 1));
  return {
    vehicle: stay && { ...stay, city, minSeats: pax },
    there: null,
    back: onward ? null : { origin: city, dest: home, pax, limit },
  };
}

function gapsAroundRental(journey: Journey, live: AnyOrder[], rental: Rental, party: Party, now: Instant): Gaps {
  const { city } = rental;
  const home = homeOf(journey) ?? party.home;
  const pax = journey.orders.find(isBooking)?.seats.length ?? party.pax;
  if (home === city) return NO_GAPS;
  const trips = live.filter(isBooking);
  const hasWayThere = rental.start <= now || journey.nextLeg !== null || trips.some((trip) => endTown(trip) === city);
  const hasWayBack = trips.some((trip) => startTown(trip) === city && trip.startsAt > rental.start);
  return {
    vehicle: null,
    there: hasWayThere ? null : { origin: home, dest: city, pax, limit: rental.start },
    back: hasWayBack ? null : { origin: city, dest: home, pax, limit: plusMinutes(rental.end, TRANSFER_MINUTES) },
  };
}

/** Who travels and from where, for a rental whose journey has no booking to tell it. */
export interface Party {
  home: string;
  pax: number;
}

export function journeyGaps(journey: Journey, orderId: string, party: Party, now: Instant): Gaps {
  const live = journey.orders.filter(isLive);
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
  return journey.orders.filter((order) => isLive(order) && endTown(order) !== homeOf(journey)).pop();
}
