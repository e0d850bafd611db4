import type { SeatMove } from '@intercity/core/contract/transport/changes';
import type { Amount } from '@intercity/core/rules/money';
import { paidFor } from '@intercity/core/rules/transport/fares';
import { isYetToBoard } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import {
  assertRefundAsShown,
  cancellationTerms,
  cancelOrder,
  cancelOwnOrder,
  lockInventory,
  lockOwnOrder,
  refundCancelledPart,
  worthOf,
  type Canceller,
} from '../../sales';
import { reissueTickets } from '../bookings/seat-inventory.service';
import { legOf, readBooking, withBookingAndTrip, type StoredBooking } from '../bookings/stored-booking';
import { assertAmong, assertSeatsExist, partyOf, seatsOf, withParty, type Ticket } from '../bookings/tickets.service';

/** Those of the party who sit in these seats. A seat that was already cancelled is passed over, so a repeat changes nothing. */
function passengersIn({ tickets }: StoredBooking, seats: string[]): Ticket[] {
  assertAmong(
    tickets.flatMap(({ state, seat }) => (state === 'unseated' ? [] : seat)),
    seats,
  );
  return partyOf(tickets).filter(({ seat }) => seats.includes(seat));
}

const isWholeParty = ({ tickets }: StoredBooking, leaving: Ticket[]): boolean =>
  leaving.length === partyOf(tickets).length;

/** Cancels the passengers in these seats of a locked, paid booking, and refunds this much, by default what they paid. */
export async function cancelPassengers(
  tx: Tx,
  booking: StoredBooking,
  seats: string[],
  by: Canceller,
  refundMRU?: Amount,
): Promise<void> {
  const leaving = passengersIn(booking, seats);
  if (leaving.length === 0) return;
  if (booking.endedBy !== null || booking.paidAt === null) throw new Refusal('not_cancellable');
  if (isWholeParty(booking, leaving)) return void (await cancelOrder(tx, booking, by, refundMRU));
  const tickets = withParty(booking.tickets, (ticket) => (leaving.includes(ticket) ? { state: 'cancelled' } : {}));
  const part = {
    ...paidFor(leaving, worthOf(booking).amountMRU),
    subject: { ...booking.subject, seats: seatsOf(leaving) },
  };
  await refundCancelledPart(tx, await reissueTickets(tx, booking, tickets), by, part, refundMRU);
}

export async function cancelOwnPassengers(
  tx: Tx,
  userId: string,
  bookingId: string,
  { seats, expectedRefundMRU }: { seats?: string[]; expectedRefundMRU?: Amount },
): Promise<void> {
  await lockOwnOrder(tx, userId, bookingId, 'booking');
  const booking = await readBooking(tx, bookingId);
  const leaving = seats ? passengersIn(booking, seats) : partyOf(booking.tickets);
  if (leaving.length === 0) return;
  if (isWholeParty(booking, leaving)) return cancelOwnOrder(tx, booking, expectedRefundMRU);
  const terms = cancellationTerms(booking, tx.now());
  if (!terms) throw new Refusal('not_cancellable');
  const staying = partyOf(booking.tickets).filter((ticket) => !leaving.includes(ticket));
  if (staying.every(({ fareMRU }) => fareMRU === '0')) throw new Refusal('adult_required');
  const { amountMRU: refundMRU, points } = paidFor(leaving, terms.refundMRU);
  const shown = { ...terms, refundMRU, points };
  assertRefundAsShown(shown, expectedRefundMRU);
  await cancelPassengers(tx, booking, seatsOf(leaving), 'traveller', refundMRU);
}

/** All of the moves or none. Moves that have all been made already change nothing. */
export async function moveOwnPassengers(tx: Tx, userId: string, bookingId: string, moves: SeatMove[]): Promise<void> {
  const order = await lockOwnOrder(tx, userId, bookingId, 'booking');
  // Frees the seats of holds that have lapsed.
  await lockInventory(tx, order.inventoryId);
  const { booking, trip } = await withBookingAndTrip(tx, order);
  const seats = seatsOf(booking.tickets);
  if (moves.every(({ from, to }) => seats.includes(to) && (from === to || !seats.includes(from)))) return;
  if (booking.status !== 'confirmed' || !isYetToBoard(legOf(booking, trip))) throw new Refusal('not_changeable');
  assertAmong(
    seats,
    moves.map(({ from }) => from),
  );
  assertSeatsExist(
    trip.layout,
    moves.map(({ to }) => to),
  );
  const staying = seats.filter((seat) => !moves.some(({ from }) => from === seat));
  const taken = moves.flatMap(({ to }) => (staying.includes(to) ? to : []));
  if (taken.length > 0) throw new Refusal('seat_taken', { seats: taken });
  const tickets = withParty(booking.tickets, ({ seat }) => ({
    seat: moves.find(({ from }) => from === seat)?.to ?? seat,
  }));
  await reissueTickets(tx, booking, tickets);
}
