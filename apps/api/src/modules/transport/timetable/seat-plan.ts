import type { TripEdit } from '@intercity/core/contract/transport/timetable';
import { overcrowding, reseat, type SeatedPassenger } from '@intercity/core/rules/transport/reseating';
import { seatCodes, type Layout } from '@intercity/core/rules/transport/seats';
import type { StoredBooking } from '../bookings/stored-booking';
import { partyOf, withParty, type Ticket } from '../bookings/tickets.service';

interface Passenger extends SeatedPassenger {
  booking: StoredBooking;
  ticket: Ticket;
}

export interface SeatPlan {
  /** Those who have paid and ride where the vehicle is too small, the latest buyers first. */
  refundable: Passenger[];
  /** Those of them whom staff chose, and those who only hold a seat for which there is no room. */
  leaving: Passenger[];
  missingSeats: number;
  /** Each booking's, by its id. While seats are missing, no one is moved. */
  tickets: Map<string, Ticket[]>;
}

function passengersOf(booking: StoredBooking): Passenger[] {
  return partyOf(booking.tickets).map((ticket) => {
    const { seat, fromStop, toStop } = ticket;
    return { booking, ticket, party: booking.id, seat, fromStop, toStop };
  });
}

/** Where the passengers of a trip's live bookings sit in this layout. Paid tickets come before holds. */
export function planSeats(bookings: readonly StoredBooking[], layout: Layout, refund: TripEdit['refund']): SeatPlan {
  const seats = seatCodes(layout);
  const byAge = [...bookings].sort((one, other) => (one.createdAt + one.id).localeCompare(other.createdAt + other.id));
  const everyone = byAge.flatMap(passengersOf);
  const paid = everyone.filter(({ booking }) => booking.paidAt);
  const refundable = overcrowding(paid, seats.length).crowded.reverse();
  const refunded = refundable.filter(({ party, seat }) =>
    refund.some((one) => one.bookingId === party && one.seat === seat),
  );

  const staying = paid.filter((passenger) => !refunded.includes(passenger));
  const { missingSeats } = overcrowding(staying, seats.length);
  for (const hold of byAge.filter(({ paidAt }) => !paidAt)) {
    const party = everyone.filter(({ booking }) => booking === hold);
    if (overcrowding([...staying, ...party], seats.length).missingSeats === 0) staying.push(...party);
  }

  const newSeats = reseat(staying, seats);
  const seatOf = new Map(staying.map(({ ticket }, index) => [ticket, newSeats?.[index] ?? ticket.seat]));
  const reseated = ({ tickets }: StoredBooking): Ticket[] =>
    withParty(tickets, (ticket) => (seatOf.has(ticket) ? { seat: seatOf.get(ticket) } : { state: 'cancelled' }));
  return {
    refundable,
    leaving: everyone.filter(({ ticket }) => !seatOf.has(ticket)),
    missingSeats,
    tickets: new Map(bookings.map((booking) => [booking.id, reseated(booking)])),
  };
}
