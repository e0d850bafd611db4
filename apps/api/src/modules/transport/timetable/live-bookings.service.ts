import type { Trip } from '@intercity/core/contract/transport/trips';
import { tripBetween } from '@intercity/core/rules/transport/stops';
import type { Scope, Tx } from '../../../kernel/context';
import { updateRow } from '../../../db/rows';
import { found } from '../../../lib/refusal';
import { rescheduleOrder } from '../../sales';
import { SELECT_BOOKINGS, stretchOf, type StoredBooking } from '../bookings/stored-booking';
import { partyOf, storeTickets } from '../bookings/tickets.service';
import { timesOn } from '../trips/order-times';

/**
 * The bookings that still count on these trips: not ended, not overdue, and not already set down. They come in the order
 * in which their checkouts' rows are to be locked.
 */
export async function liveBookingsOn({ db, now }: Scope, trips: readonly Trip[]): Promise<StoredBooking[]> {
  const byId = new Map(trips.map((trip) => [trip.id, trip]));
  const bookings = await db.many<StoredBooking>(
    `${SELECT_BOOKINGS} WHERE o.inventory_id = ANY($1) AND o.ended_by IS NULL AND (o.expires_at IS NULL OR o.expires_at > $2)
     ORDER BY o.checkout_id, o.created_at, o.id`,
    [[...byId.keys()], now()],
  );
  return bookings.filter((booking) => stretchOf(booking).toStop >= found(byId.get(booking.tripId)).stopsPassed);
}

/** Those who have paid. */
export function countPassengers(bookings: readonly StoredBooking[]): number {
  return bookings.reduce((count, { paidAt, tickets }) => count + (paidAt ? partyOf(tickets).length : 0), 0);
}

/** Gives a live booking the times of its own stops on its locked trip, as that now runs. */
export async function retimeBooking(tx: Tx, booking: StoredBooking, trip: Trip): Promise<StoredBooking> {
  const soldDepartAt = booking.soldDepartAt ?? booking.startsAt;
  const times = timesOn(trip, tripBetween(trip, stretchOf(booking)), booking, soldDepartAt);
  const retimed = { ...booking, ...(await rescheduleOrder(tx, booking, times)) };
  if (times.startsAt !== booking.startsAt) await updateRow(tx.db, 'bookings', booking.id, { soldDepartAt });
  if (times.expiresAt !== booking.expiresAt) await storeTickets(tx, retimed, retimed.tickets);
  return retimed;
}
