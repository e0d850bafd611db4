import { randomInt } from 'node:crypto';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { findStretch, isOnSale } from '@intercity/core/rules/transport/stops';
import { TICKET_CODE_ALPHABET, TICKET_CODE_LENGTH } from '@intercity/core/rules/transport/ticket-code';
import { writeTicketToken } from '@intercity/core/rules/transport/ticket-token';
import type { Tx } from '../../../kernel/context';
import { insertRows } from '../../../db/rows';
import { found } from '../../../lib/refusal';
import { notify } from '../../identity';
import { rescheduleOrder, type Inventory } from '../../sales';
import { timesOn } from '../trips/order-times';
import { isShownTo } from './booking-views.service';
import { bookingConfirmed } from './bookings.notices';
import { legOf, readBooking, withBookingAndTrip, type StoredBooking } from './stored-booking';
import {
  partyOf,
  seatsOf,
  storeTickets,
  tryStoreTickets,
  withDiscount,
  withParty,
  type Ticket,
} from './tickets.service';
import { describeTrips, seatsByDay } from './trip-figures.service';

function newTicketCode(): string {
  return Array.from(
    { length: TICKET_CODE_LENGTH },
    () => TICKET_CODE_ALPHABET[randomInt(TICKET_CODE_ALPHABET.length)],
  ).join('');
}

/** Signs a QR for the booking's seats as they are now. Its short code is drawn once, and stays. */
async function issueQr(tx: Tx, booking: StoredBooking): Promise<StoredBooking & { code: string }> {
  const { id: bookingId, tripId, tickets } = booking;
  const version = booking.version + 1;
  const { originCity: origin, destCity: dest } = found(booking.subject.kind === 'booking' && booking.subject);
  const issued = {
    version,
    code: booking.code ?? newTicketCode(),
    qrToken: writeTicketToken(
      { bookingId, tripId, version, origin, dest, party: partyOf(tickets) },
      tx.keys.signTicket,
    ),
  };
  const isStored = await tx.db.run(
    `UPDATE bookings SET code = $2, qr_token = $3, version = $4
     WHERE id = $1 AND NOT EXISTS (SELECT FROM bookings WHERE code = $2 AND id <> $1)`,
    [bookingId, issued.code, issued.qrToken, issued.version],
  );
  return isStored ? { ...booking, ...issued } : issueQr(tx, booking);
}

/** Changes who sits where in a live, locked booking, at no cost. A paid one gets a new QR. */
export async function reissueTickets(tx: Tx, booking: StoredBooking, tickets: Ticket[]): Promise<StoredBooking> {
  await storeTickets(tx, booking, tickets);
  const subject = { ...booking.subject, seats: seatsOf(tickets) };
  const changed = { ...booking, ...(await rescheduleOrder(tx, booking, { subject })), tickets };
  if (!booking.paidAt) return changed;
  const party = partyOf(booking.tickets).map(({ number, seat }) => ({ number, seat }));
  await insertRows(tx.db, 'former_seatings', [
    { bookingId: booking.id, version: booking.version, party, endedAt: tx.now() },
  ]);
  return issueQr(tx, changed);
}

export const seatInventory: Inventory = {
  kind: 'booking',
  describe: describeTrips,
  seatsByDay,

  async showsTo({ db }, order, userId) {
    return Boolean(await db.maybe(`SELECT FROM orders o WHERE o.id = $1 AND ${isShownTo('$2')}`, [order.id, userId]));
  },

  async release({ db }, order) {
    await db.write(
      `UPDATE tickets SET state = 'released', expires_at = NULL WHERE booking_id = $1 AND state IN ('held', 'sold')`,
      [order.id],
    );
  },

  async retake(tx, order) {
    const { booking, trip } = await withBookingAndTrip(tx, order);
    const leg = legOf(booking, trip);
    // The carrier may have edited the trip since the order let its seats go.
    const stretch = findStretch(trip, leg.originCity, leg.destCity);
    const hasSeats = seatsOf(booking.tickets).every((seat) => seatCodes(trip.layout).includes(seat));
    if (!stretch || !hasSeats || leg.departAt !== order.startsAt || !isOnSale(leg, tx.now())) return false;
    const tickets = withParty(booking.tickets, () => ({ ...stretch, state: 'held' }));
    if ((await tryStoreTickets(tx, order, tickets)).length > 0) return false;
    const { expiresAt, ...times } = timesOn(trip, leg, order, booking.soldDepartAt ?? order.startsAt);
    await rescheduleOrder(tx, order, times);
    return true;
  },

  async confirm(tx, order) {
    const booking = await readBooking(tx, order.id);
    const tickets = withParty(withDiscount(booking.tickets, order.discountMRU), () => ({ state: 'sold' }));
    const [, { code, subject, startsAt }] = await Promise.all([storeTickets(tx, order, tickets), issueQr(tx, booking)]);
    await notify(tx, order.userId, bookingConfirmed, { subject, startsAt, code }, { screen: 'booking', id: order.id });
  },
};
