import type { Booking } from '@intercity/core/contract/transport/bookings';
import type { Page } from '@intercity/core/contract/fields';
import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Point } from '@intercity/core/rules/geo';
import { plusMinutes } from '@intercity/core/rules/time';
import type { Scope } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../refusal';
import { presentOrder, type StoredOrder } from '../../sales';
import { readTrip, readTrips, SELECT_TRIPS } from '../trips/trips.service';
import { presentPassengers, type StoredPassengers } from './passengers.service';

const READY_MINUTES_BEFORE_DEPARTURE = 45;

/** A row of `bookings`. */
export interface BookingRow {
  tripId: string;
  soldDepartAt: string | null;
  seats: string[];
  passengers: StoredPassengers;
  pickupPoint: (Point & { note: string }) | null;
  code: string | null;
  qrToken: string | null;
}

export type StoredBooking = StoredOrder & BookingRow;

/** SQL for a `StoredBooking`; add a WHERE on `o` or `b`. */
export const SELECT_BOOKINGS = `SELECT * FROM orders o JOIN bookings b USING (id)`;

export function presentBooking(scope: Scope, booking: StoredBooking, { layout, pickupZone, ...trip }: Trip): Booking {
  const { userId, tripId, seats, pickupPoint, code, qrToken } = booking;
  return {
    ...presentOrder(booking, scope.now()),
    kind: 'booking',
    userId,
    tripId,
    trip,
    soldDepartAt: booking.soldDepartAt === trip.departAt ? null : booking.soldDepartAt,
    seats,
    passengers: presentPassengers(scope, seats, booking.passengers),
    pickupPoint: pickupPoint && {
      ...pickupPoint,
      readyAt: plusMinutes(trip.departAt, -READY_MINUTES_BEFORE_DEPARTURE),
    },
    code,
    qrToken,
  };
}

export async function presentBookings(scope: Scope, bookings: StoredBooking[]): Promise<Booking[]> {
  const trips = await readTrips(
    scope,
    bookings.map(({ tripId }) => tripId),
  );
  return bookings.map((booking) =>
    presentBooking(scope, booking, found(trips.find(({ id }) => id === booking.tripId))),
  );
}

/** What a booking has besides its order, in one query. */
export async function readRowAndTrip({ db }: Scope, bookingId: string): Promise<{ row: BookingRow; trip: Trip }> {
  const { soldDepartAt, seats, passengers, pickupPoint, code, qrToken, ...trip } = found(
    await db.maybe<Omit<BookingRow, 'tripId'> & Trip>(
      `SELECT b.sold_depart_at, b.seats, b.passengers, b.pickup_point, b.code, b.qr_token, trip.*
       FROM bookings b JOIN (${SELECT_TRIPS}) trip ON trip.id = b.trip_id WHERE b.id = $1`,
      [bookingId],
    ),
  );
  return { row: { tripId: trip.id, soldDepartAt, seats, passengers, pickupPoint, code, qrToken }, trip };
}

export async function ownStoredBooking({ db }: Scope, userId: string, bookingId: string): Promise<StoredBooking> {
  return found(
    await db.maybe<StoredBooking>(`${SELECT_BOOKINGS} WHERE o.id = $1 AND o.user_id = $2`, [bookingId, userId]),
  );
}

export async function readOwnBooking(scope: Scope, userId: string, bookingId: string): Promise<Booking> {
  const booking = await ownStoredBooking(scope, userId, bookingId);
  return presentBooking(scope, booking, await readTrip(scope, booking.tripId));
}

export async function listOwnBookings(scope: Scope, userId: string, request: PageRequest): Promise<Page<Booking>> {
  const page = await pageByTime(request, (from) =>
    scope.db.many<StoredBooking>(
      `${SELECT_BOOKINGS} WHERE o.user_id = $4 AND (o.created_at, o.id) < ($1, $2) ORDER BY o.created_at DESC, o.id DESC LIMIT $3`,
      [...from, userId],
    ),
  );
  return { ...page, items: await presentBookings(scope, page.items) };
}
