import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Point } from '@intercity/core/rules/geo';
import { sellerOf } from '@intercity/core/rules/sales/seller';
import { minutesBetween, type Instant } from '@intercity/core/rules/time';
import type { Fares } from '@intercity/core/rules/transport/fares';
import { findStretch, tripBetween, type Stretch } from '@intercity/core/rules/transport/stops';
import type { Scope } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import type { StoredOrder } from '../../sales';
import { withDelay } from '../trips/order-times';
import { SELECT_TRIPS } from '../trips/trips.service';
import { partyOf, seatsOf, TICKETS_JSON, type Ticket } from './tickets.service';

/** A row of `bookings`, with its tickets. */
export interface BookingRow extends Fares {
  tripId: string;
  soldDepartAt: Instant | null;
  pickupPoint: (Point & { note: string }) | null;
  code: string | null;
  qrToken: string | null;
  version: number;
  tickets: Ticket[];
}
export type StoredBooking = StoredOrder & BookingRow;

/** SQL for a `StoredBooking`; add a WHERE on `o` or `b`. */
export const SELECT_BOOKINGS = `SELECT *, ${TICKETS_JSON} AS tickets FROM orders o JOIN bookings b USING (id)`;

export async function readBooking({ db }: Scope, bookingId: string): Promise<StoredBooking> {
  return found(await db.maybe<StoredBooking>(`${SELECT_BOOKINGS} WHERE o.id = $1`, [bookingId]));
}

/** An order's booking and its whole trip, in one query. */
export async function withBookingAndTrip(
  { db }: Scope,
  order: StoredOrder,
): Promise<{ booking: StoredBooking; trip: Trip }> {
  const { soldDepartAt, pickupPoint, code, qrToken, version, adultFareMRU, childFareMRU, tickets, ...trip } =
    await db.one<Omit<BookingRow, 'tripId'> & Trip>(
      `SELECT b.sold_depart_at, b.pickup_point, b.code, b.qr_token, b.version, b.adult_fare_mru, b.child_fare_mru,
            ${TICKETS_JSON} AS tickets, trip.*
     FROM bookings b JOIN (${SELECT_TRIPS}) trip ON trip.id = b.trip_id WHERE b.id = $1`,
      [order.id],
    );
  const row = {
    tripId: trip.id,
    soldDepartAt,
    pickupPoint,
    code,
    qrToken,
    version,
    adultFareMRU,
    childFareMRU,
    tickets,
  };
  return { booking: { ...order, ...row }, trip };
}

export function stretchOf({ tickets }: Pick<BookingRow, 'tickets'>): Stretch {
  const { fromStop, toStop } = found(partyOf(tickets)[0]);
  return { fromStop, toStop };
}

/** The trip between a booking's own stops. */
export function legOf(booking: StoredBooking, trip: Trip): Trip {
  const { subject, startsAt, endsAt } = booking;
  if (booking.endedBy === null || subject.kind !== 'booking') return tripBetween(trip, stretchOf(booking));
  // Only live bookings follow an edit of the stops, so one that has ended may name towns that the trip no longer has.
  const { originCity, destCity } = subject;
  const stretch = findStretch(trip, originCity, destCity);
  if (stretch) return tripBetween(trip, stretch);
  const times = { departAt: startsAt, arriveAt: endsAt, durationMin: minutesBetween(startsAt, endsAt) };
  return { ...trip, ...times, originCity, destCity, stops: [], departurePoint: '', departurePointAr: '' };
}

/** What lists, receipts and notifications say of these tickets. */
export function subjectOf({ carrier, originCity, destCity, delayMin }: Trip, tickets: readonly Ticket[]): OrderSubject {
  return withDelay({ kind: 'booking', ...sellerOf(carrier), originCity, destCity, seats: seatsOf(tickets) }, delayMin);
}
