import { isDeepStrictEqual } from 'node:util';
import type { TripEdit } from '@intercity/core/contract/transport/timetable';
import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { dayOf, daysApart, instantAt, plusDays, plusMinutes, timeOf, type Instant } from '@intercity/core/rules/time';
import { pickupTime } from '@intercity/core/rules/transport/home-pickup';
import { itineraryProblem } from '@intercity/core/rules/transport/itinerary';
import { findStretch, tripBetween } from '@intercity/core/rules/transport/stops';
import { isYetToLeave } from '@intercity/core/rules/transport/timetable';
import { invalidField, Refusal } from '../../../lib/refusal';
import { legOf, stretchOf, type StoredBooking } from '../bookings/stored-booking';
import { partyOf, type Ticket } from '../bookings/tickets.service';
import type { TicketNews } from '../bookings/trip-news.notices';
import { isFarApart } from '../trips/order-times';
import { completeService } from '../trips/trip-writes.service';
import { planSeats, type SeatPlan } from './seat-plan';
import type { ChosenTrips } from './series.service';

// What an edit would do, worked out with no write, so that its preview and the edit itself cannot disagree.

type Editable = Pick<Trip, keyof TripFields>;

export interface BookingPlan {
  booking: StoredBooking;
  /** As they will be. */
  tickets: Ticket[];
  /** The edited trip between the booking's stops. */
  leg: Trip;
  /** Null when its ticket reads as before. */
  news: TicketNews | null;
  isRetimed: boolean;
  becomesFree: boolean;
  /** Whether or not the server knows of one: a phone may hold a scan that it has yet to send. */
  losesBoarding: boolean;
}

export interface TripPlan {
  before: Trip;
  after: Trip;
  changes: Partial<Editable>;
  seats: SeatPlan;
  /** Those that keep a passenger. */
  bookings: BookingPlan[];
}

/** Only an edit of these looks at the carrier's offices, so that no other edit moves a place. */
const PLACE_FIELDS: readonly (keyof TripFields)[] = ['originCity', 'departurePoint', 'departurePointAr', 'stops'];

function differences(before: Trip, fields: Partial<TripFields>): (keyof TripFields)[] {
  return (Object.keys(fields) as (keyof TripFields)[]).filter((name) => !isDeepStrictEqual(fields[name], before[name]));
}

/** What belonged to the old origin, the old vehicle or a removed stop goes with it, unless the edit says otherwise. */
function changesTo(before: Trip, fields: Partial<TripFields>, now: Instant): Partial<Editable> {
  const asked = differences(before, fields);
  const { departAt, ...wanted } = {
    ...before,
    ...(asked.includes('departurePoint') && { departurePointAr: '' }),
    ...(asked.includes('originCity') && { departurePoint: '', departurePointAr: '', pickupZone: null }),
    ...(asked.includes('layout') && { vehicleKind: undefined }),
    ...fields,
  };
  const offices = asked.some((name) => PLACE_FIELDS.includes(name)) ? before.carrier.offices : [];
  const service = completeService(wanted, offices);
  const fares = fields.fares ?? before.fares.filter(({ origin, dest }) => findStretch(service, origin, dest));
  const edited = { ...service, fares, departAt };
  const problem = itineraryProblem(edited);
  if (problem) throw invalidField(problem.path, problem.code);
  if (asked.includes('departAt') && departAt <= now) throw invalidField('departAt', 'in_the_past');
  return Object.fromEntries(differences(before, edited).map((name) => [name, edited[name]]));
}

const leavesAtAnotherTime = (was: Trip, leg: Trip): boolean =>
  leg.departAt !== was.departAt || leg.delayMin !== was.delayMin;

function ticketNews(booking: StoredBooking, tickets: Ticket[], was: Trip, leg: Trip): TicketNews | null {
  const moves = partyOf(tickets).flatMap(({ number, seat: to }) => {
    const from = booking.tickets.find((ticket) => ticket.number === number)?.seat ?? to;
    return from === to ? [] : { from, to };
  });
  const { departurePoint: place, departurePointAr: placeAr, luggageKg, arriveAt } = leg;
  const isRetimed = leavesAtAnotherTime(was, leg);
  // Giving a place its first Arabic name does not move it.
  const isElsewhere =
    place !== was.departurePoint || (placeAr !== was.departurePointAr && (!place || !!was.departurePointAr));
  const news = {
    ...(arriveAt !== was.arriveAt && { arriveAt }),
    ...(isRetimed && booking.pickupPoint && { readyAt: pickupTime(leg) }),
    ...(isElsewhere && { departurePoint: { place, placeAr } }),
    ...(luggageKg !== was.luggageKg && luggageKg !== null && { luggageKg }),
    ...(moves.length > 0 && { moves }),
  };
  return isRetimed || Object.keys(news).length > 0 ? news : null;
}

/** Tickets follow their towns, whatever the numbers of those stops become. */
function onNewStops(booking: StoredBooking, before: Trip, after: Trip): StoredBooking {
  const { originCity, destCity, departAt } = legOf(booking, before);
  const stretch = findStretch(after, originCity, destCity);
  if (!stretch) throw new Refusal('towns_locked', { originCity, destCity, departAt });
  return { ...booking, tickets: booking.tickets.map((ticket) => ({ ...ticket, ...stretch })) };
}

export function planTrip(
  before: Trip,
  changes: Partial<Editable>,
  live: StoredBooking[],
  refund: TripEdit['refund'],
): TripPlan {
  // A new time takes the place of any delay on the old one.
  const edited = { ...before, ...changes, ...(changes.departAt && { delayMin: 0, delayReason: '' }) };
  const after = { ...edited, arriveAt: plusMinutes(edited.departAt, edited.durationMin) };
  const own = live.filter(({ tripId }) => tripId === before.id);
  const seats = planSeats(
    own.map((booking) => onNewStops(booking, before, after)),
    after.layout,
    refund,
  );
  const bookings = own.flatMap((booking) => {
    const tickets = seats.tickets.get(booking.id) ?? [];
    if (partyOf(tickets).length === 0) return [];
    const [was, leg] = [legOf(booking, before), tripBetween(after, stretchOf({ tickets }))];
    const becomesFree = !booking.isFreeToCancel && isFarApart(booking.soldDepartAt ?? was.departAt, leg.departAt);
    const losesBoarding = becomesFree || isFarApart(was.departAt, leg.departAt);
    const news = ticketNews(booking, tickets, was, leg);
    return { booking, tickets, leg, news, isRetimed: leavesAtAnotherTime(was, leg), becomesFree, losesBoarding };
  });
  return { before, after, changes, seats, bookings };
}

/** A field that someone else has changed since it was shown is refused, unless they made the very same change. */
function assertAsShown(trip: Trip, fields: Partial<TripFields>, expected: TripEdit['expected']): void {
  const stale = differences(trip, expected).filter((name) => !isDeepStrictEqual(fields[name], trip[name]));
  if (stale.length > 0) throw new Refusal('trip_changed', Object.fromEntries(stale.map((name) => [name, trip[name]])));
}

export function daysMoved(trip: Trip, { departAt = trip.departAt }: Partial<TripFields>): number {
  return daysApart(dayOf(trip.departAt), dayOf(departAt));
}

/** The trips that follow take the same fields: for the departure, the same time of day and the same shift in days. */
export function planEdit(
  [first, ...later]: ChosenTrips,
  live: StoredBooking[],
  edit: TripEdit,
  now: Instant,
): TripPlan[] {
  const { following, refund, expected, ...fields } = edit;
  if (!isYetToLeave(first)) throw new Refusal('wrong_status');
  assertAsShown(first, fields, expected);
  const fieldsFor = (trip: Trip): Partial<TripFields> =>
    trip === first || !fields.departAt
      ? fields
      : {
          ...fields,
          departAt: instantAt(plusDays(dayOf(trip.departAt), daysMoved(first, fields)), timeOf(fields.departAt)),
        };
  return [first, ...later].flatMap((trip) => {
    const changes = changesTo(trip, fieldsFor(trip), now);
    return Object.keys(changes).length > 0 ? planTrip(trip, changes, live, refund) : [];
  });
}
