import { randomInt } from 'node:crypto';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { TICKET_CODE_ALPHABET, TICKET_CODE_LENGTH } from '@intercity/core/rules/transport/ticket-code';
import { writeTicketToken } from '@intercity/core/rules/transport/ticket-token';
import type { Tx } from '../../../context';
import { notify } from '../../identity';
import type { Inventory, StoredOrder } from '../../sales';
import { isOnSale, readTrip } from '../trips/trips.service';
import { bookingConfirmed } from './bookings.notices';
import { forgiveUnpaidHold, recordUnpaidHold } from './unpaid-holds.service';

export function seatsOf({ subject }: StoredOrder): string[] {
  return subject.kind === 'booking' ? subject.seats : [];
}

export async function releaseSeats({ db }: Tx, order: StoredOrder): Promise<void> {
  await db.run(`DELETE FROM seat_claims WHERE booking_id = $1`, [order.id]);
}

/** Writes the order's seats on its booking, claims those that are free, and returns the others. */
export async function claimSeats({ db }: Tx, order: StoredOrder): Promise<string[]> {
  const claimed = await db.many<{ seat: string }>(
    `WITH booking AS (
       INSERT INTO bookings AS b (id, trip_id, seats) VALUES ($3, $1, $2) ON CONFLICT (id) DO UPDATE SET seats = $2,
         passengers = (SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(b.passengers) WHERE key = ANY($2))
     )
     INSERT INTO seat_claims (trip_id, seat, booking_id, user_id, expires_at)
     SELECT $1, unnest($2::text[]), $3, $4, $5 ON CONFLICT DO NOTHING RETURNING seat`,
    [order.inventoryId, seatsOf(order), order.id, order.userId, order.expiresAt],
  );
  return seatsOf(order).filter((seat) => !claimed.some((row) => row.seat === seat));
}

async function issueTicket(tx: Tx, order: StoredOrder): Promise<string> {
  const token = writeTicketToken(
    { bookingId: order.id, tripId: order.inventoryId, seats: seatsOf(order) },
    tx.keys.signTicket,
  );
  const code = Array.from(
    { length: TICKET_CODE_LENGTH },
    () => TICKET_CODE_ALPHABET[randomInt(TICKET_CODE_ALPHABET.length)],
  ).join('');
  const { isCodeTaken } = await tx.db.one<{ isCodeTaken: boolean }>(
    `WITH clash AS (SELECT EXISTS (SELECT FROM bookings WHERE code = $2) AS is_code_taken),
          sold AS (UPDATE seat_claims SET expires_at = NULL WHERE booking_id = $1),
          issued AS (UPDATE bookings SET code = $2, qr_token = $3 FROM clash WHERE id = $1 AND NOT is_code_taken)
     SELECT is_code_taken FROM clash`,
    [order.id, code, token],
  );
  return isCodeTaken ? issueTicket(tx, order) : code;
}

export const seatInventory: Inventory = {
  kind: 'booking',
  async release(tx, order) {
    await releaseSeats(tx, order);
    await recordUnpaidHold(tx, order);
  },
  async retake(tx, order) {
    const trip = await readTrip(tx, order.inventoryId);
    const seats = seatCodes(trip.layout);
    // The carrier may have edited the trip since the order let its seats go.
    const isSameTrip = trip.departAt === order.startsAt && seatsOf(order).every((seat) => seats.includes(seat));
    if (!isSameTrip || !isOnSale(trip, tx.now())) return false;
    const isWhole = (await claimSeats(tx, order)).length === 0;
    await (isWhole ? forgiveUnpaidHold(tx, order) : releaseSeats(tx, order));
    return isWhole;
  },
  async confirm(tx, order) {
    const code = await issueTicket(tx, order);
    await notify(
      tx,
      order.userId,
      bookingConfirmed,
      { subject: order.subject, startsAt: order.startsAt, code },
      { screen: 'booking', id: order.id },
    );
  },
};
