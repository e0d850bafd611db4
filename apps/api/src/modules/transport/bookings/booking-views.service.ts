import type { Page } from '@intercity/core/contract/common/fields';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { pickupTime } from '@intercity/core/rules/transport/home-pickup';
import type { Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import { presentOrder } from '../../sales';
import { readTrip, readTrips } from '../trips/trips.service';
import { presentPassenger } from './passengers.service';
import { legOf, SELECT_BOOKINGS, type StoredBooking } from './stored-booking';
import { partyOf, seatsOf, withDiscount } from './tickets.service';

/** SQL condition: the user's account shows the order `o`. It is theirs, or was sold at a counter to their number. */
export const isShownTo = (userId: string): string => `(o.user_id = ${userId} OR o.id = ANY(ARRAY(
  SELECT id FROM counter_sales WHERE phone = (SELECT phone FROM users WHERE id = ${userId}))))`;

/** A counter ticket is read-only, and has no ID number: a clerk may have mistyped the phone number that leads to it. */
export function presentBooking(scope: Scope, booking: StoredBooking, wholeTrip: Trip): Booking {
  const { userId, tripId, pickupPoint, code, qrToken } = booking;
  const { layout, pickupZone, fares, ...trip } = legOf(booking, wholeTrip);
  const priced = booking.paidAt ? booking.tickets : withDiscount(booking.tickets, booking.discountMRU);
  const tickets = userId === null ? priced.map((ticket) => ({ ...ticket, idSealed: null })) : priced;
  return {
    ...presentOrder(booking, scope.now()),
    ...(userId === null && { cancellation: null, paymentId: null }),
    kind: 'booking',
    userId,
    tripId,
    trip,
    soldDepartAt: booking.soldDepartAt === trip.departAt ? null : booking.soldDepartAt,
    seats: seatsOf(tickets),
    passengers: partyOf(tickets).map((ticket) => presentPassenger(scope, ticket)),
    cancelledPassengers: tickets.flatMap((ticket) =>
      ticket.state === 'cancelled' ? presentPassenger(scope, ticket) : [],
    ),
    pickupPoint: pickupPoint && { ...pickupPoint, readyAt: pickupTime(trip) },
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

export async function readOwnBooking(scope: Scope, userId: string, bookingId: string): Promise<Booking> {
  const booking = found(
    await scope.db.maybe<StoredBooking>(
      `${SELECT_BOOKINGS} WHERE o.id = $1 AND ${isShownTo('$2')} AND NOT o.is_dropped`,
      [bookingId, userId],
    ),
  );
  return presentBooking(scope, booking, await readTrip(scope, booking.tripId));
}

export async function listOwnBookings(scope: Scope, userId: string, request: PageRequest): Promise<Page<Booking>> {
  const page = await pageByTime(request, (from) =>
    scope.db.many<StoredBooking>(
      `${SELECT_BOOKINGS} WHERE ${isShownTo('$4')} AND NOT o.is_dropped AND (o.created_at, o.id) < ($1, $2)
       ORDER BY o.created_at DESC, o.id DESC LIMIT $3`,
      [...from, userId],
    ),
  );
  return { ...page, items: await presentBookings(scope, page.items) };
}
