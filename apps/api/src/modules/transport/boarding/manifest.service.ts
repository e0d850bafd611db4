import type { Manifest, Passenger, Pickup } from '@intercity/core/contract/transport/boarding';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { nearest } from '@intercity/core/rules/geo';
import { boardingOf, type DoorRecord } from '@intercity/core/rules/transport/scans';
import { compareSeats } from '@intercity/core/rules/transport/seats';
import { NOUAKCHOTT_DISTRICTS } from '@intercity/core/rules/towns';
import type { Scope } from '../../../kernel/context';
import type { StoredBooking } from '../bookings/stored-booking';
import { partyOf, seatsOf, TICKETS_JSON } from '../bookings/tickets.service';
import { presentPassenger } from '../bookings/passengers.service';
import { readOwnTrip } from '../trips/own-trips.service';

type Sold = Pick<StoredBooking, 'id' | 'tickets' | 'pickupPoint' | 'endedBy' | 'endedAt'> &
  Pick<Passenger, 'code' | 'version' | 'origin' | 'dest' | 'bookedBy' | 'cashMRU' | 'soldBy'> & {
    phone: string | null;
    isVoided: boolean;
  };

function passengersOf(scope: Scope, booking: Sold, records: DoorRecord[]): Passenger[] {
  const { id: bookingId, code, version, origin, dest, bookedBy, cashMRU, soldBy } = booking;
  return partyOf(booking.tickets).map((ticket) => {
    const { seat, name, idNumber, kind, infantName } = presentPassenger(scope, ticket);
    return {
      ...{ seat, number: ticket.number, name, idNumber, kind, infantName },
      ...{ bookingId, code, version, origin, dest, bookedBy, cashMRU, soldBy },
      ...boardingOf(ticket.number, records),
    };
  });
}

/** A traveller's phone number is given to the carrier only for a pick-up. */
function pickupsOf({ id, tickets, pickupPoint, bookedBy, phone }: Sold, originCity: string): Pickup[] {
  if (!pickupPoint) return [];
  const district = originCity === 'nouakchott' ? nearest(pickupPoint, NOUAKCHOTT_DISTRICTS) : undefined;
  return [
    { ...pickupPoint, bookingId: id, seats: seatsOf(tickets), name: bookedBy, phone, district: district?.id ?? null },
  ];
}

/** The live bookings and, of a cancelled trip, those that ended with it: the last that its carrier ended, voids aside. */
function listedOn({ status }: Trip, bookings: Sold[]): Sold[] {
  const live = bookings.filter(({ endedBy }) => endedBy === null);
  if (status !== 'cancelled') return live;
  const calledOff = bookings.filter(({ endedBy, isVoided }) => endedBy === 'provider' && !isVoided);
  const endings = calledOff.map(({ endedAt }) => endedAt).sort();
  return [...live, ...calledOff.filter(({ endedAt }) => endedAt === endings.at(-1))];
}

export async function readManifest(scope: Scope, carrierId: string, tripId: string): Promise<Manifest> {
  const generatedAt = scope.now();
  const trip = await readOwnTrip(scope, carrierId, tripId);
  const bookings = await scope.db.many<Sold>(
    `SELECT b.id, ${TICKETS_JSON} AS tickets, b.pickup_point, b.code, b.version, o.ended_by, o.ended_at, u.phone,
            o.subject->>'originCity' AS origin, o.subject->>'destCity' AS dest, coalesce(s.name, u.name, '') AS booked_by,
            CASE WHEN s.id IS NOT NULL THEN o.total_mru END AS cash_mru,
            (SELECT name FROM payments p JOIN users ON users.id = taken_by WHERE p.id = o.payment_id AND s.id IS NOT NULL) AS sold_by,
            EXISTS (SELECT FROM refunds WHERE payment_id = o.payment_id AND counter_id IS NOT NULL AND paid_at = o.ended_at) AS is_voided
     FROM bookings b JOIN orders o ON o.id = b.id LEFT JOIN users u ON u.id = o.user_id LEFT JOIN counter_sales s ON s.id = b.id
     WHERE b.trip_id = $1 AND b.code IS NOT NULL ORDER BY o.starts_at, o.created_at, b.id`,
    [tripId],
  );
  const records = await scope.db.many<DoorRecord & { bookingId: string }>(
    `SELECT s.booking_id, s.tickets, s.scanned_at, s.is_undo FROM scans s JOIN bookings b ON b.id = s.booking_id WHERE b.trip_id = $1`,
    [tripId],
  );
  const recordsOf = ({ id }: Sold): DoorRecord[] => records.filter(({ bookingId }) => bookingId === id);
  const passengers = listedOn(trip, bookings)
    .flatMap((booking) => passengersOf(scope, booking, recordsOf(booking)))
    .sort((first, second) => compareSeats(first.seat, second.seat));
  return {
    trip,
    passengers,
    passengerCount: passengers.length,
    boardedCount: passengers.filter(({ boardedAt }) => boardedAt).length,
    pickups: bookings.flatMap((booking) => (booking.endedBy === null ? pickupsOf(booking, trip.originCity) : [])),
    cancelled: bookings.flatMap(({ id, code, endedBy }) => (endedBy === null ? [] : { bookingId: id, code })),
    ticketPublicKey: scope.keys.ticketPublicKey,
    generatedAt,
  };
}
