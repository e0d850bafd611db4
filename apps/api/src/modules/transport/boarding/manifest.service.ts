import type { Manifest, Passenger, Pickup } from '@intercity/core/contract/transport/boarding';
import { nearest } from '@intercity/core/rules/geo';
import { scanTimesOf, type SeatScan } from '@intercity/core/rules/transport/scans';
import { compareSeats } from '@intercity/core/rules/transport/seats';
import { NOUAKCHOTT_DISTRICTS } from '@intercity/core/rules/towns';
import type { Scope } from '../../../context';
import type { StoredBooking } from '../bookings/stored-booking';
import { partyOf, seatsOf, TICKETS_JSON } from '../bookings/tickets.service';
import { presentPassenger } from '../bookings/passengers.service';
import { readOwnTrip } from '../trips/own-trips.service';

type Ticket = Pick<StoredBooking, 'id' | 'tickets' | 'pickupPoint' | 'endedBy'> &
  Pick<Passenger, 'code' | 'bookedBy' | 'cashMRU'> & { phone: string | null };

function passengersOf(scope: Scope, ticket: Ticket, scans: SeatScan[]): Passenger[] {
  const { id: bookingId, code, bookedBy, cashMRU } = ticket;
  return partyOf(ticket.tickets).map((row) => {
    const { seat, name, idNumber } = presentPassenger(scope, row);
    const passenger = { seat, name, idNumber };
    const [boardedAt = null, ...duplicateScans] = scanTimesOf(passenger.seat, scans);
    return { ...passenger, bookingId, code, bookedBy, cashMRU, boardedAt, duplicateScans };
  });
}

/** A traveller's phone number is given to the carrier only for a pick-up. */
function pickupsOf({ id, tickets, pickupPoint, bookedBy, phone }: Ticket, originCity: string): Pickup[] {
  if (!pickupPoint) return [];
  const district = originCity === 'nouakchott' ? nearest(pickupPoint, NOUAKCHOTT_DISTRICTS) : undefined;
  return [
    { ...pickupPoint, bookingId: id, seats: seatsOf(tickets), name: bookedBy, phone, district: district?.id ?? null },
  ];
}

export async function readManifest(scope: Scope, carrierId: string, tripId: string): Promise<Manifest> {
  const generatedAt = scope.now();
  const trip = await readOwnTrip(scope, carrierId, tripId);
  const tickets = await scope.db.many<Ticket>(
    `SELECT b.id, ${TICKETS_JSON} AS tickets, b.pickup_point, b.code, o.ended_by, u.phone, coalesce(s.name, u.name, '') AS booked_by,
            CASE WHEN s.id IS NOT NULL THEN o.total_mru END AS cash_mru
     FROM bookings b JOIN orders o ON o.id = b.id LEFT JOIN users u ON u.id = o.user_id LEFT JOIN counter_sales s ON s.id = b.id
     WHERE b.trip_id = $1 AND b.code IS NOT NULL ORDER BY o.created_at, b.id`,
    [tripId],
  );
  const scans = await scope.db.many<SeatScan & { bookingId: string }>(
    `SELECT s.booking_id, s.seats, s.scanned_at FROM scans s JOIN bookings b ON b.id = s.booking_id WHERE b.trip_id = $1`,
    [tripId],
  );
  const valid = tickets.filter(({ endedBy }) => endedBy === null);
  const passengers = valid
    .flatMap((ticket) =>
      passengersOf(
        scope,
        ticket,
        scans.filter(({ bookingId }) => bookingId === ticket.id),
      ),
    )
    .sort((first, second) => compareSeats(first.seat, second.seat));
  return {
    trip,
    passengers,
    passengerCount: passengers.length,
    boardedCount: passengers.filter(({ boardedAt }) => boardedAt).length,
    pickups: valid.flatMap((ticket) => pickupsOf(ticket, trip.originCity)),
    cancelled: tickets.filter(({ endedBy }) => endedBy !== null).map(({ id, code }) => ({ bookingId: id, code })),
    ticketPublicKey: scope.keys.ticketPublicKey,
    generatedAt,
  };
}
