import type { PassengerKind } from '@intercity/core/contract/transport/bookings';
import { spreadAmount, type Amount } from '@intercity/core/rules/money';
import { compareSeats, seatCodes, type Layout } from '@intercity/core/rules/transport/seats';
import type { Stretch } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { StoredOrder } from '../../sales';

/** A row of `tickets`, without what it repeats of its order. */
export interface Ticket extends Stretch {
  number: number;
  seat: string;
  state: 'held' | 'sold' | 'unseated' | 'cancelled' | 'released';
  kind: PassengerKind;
  name: string;
  idSealed: string | null;
  infantName: string | null;
  fareMRU: Amount;
  discountMRU: Amount;
}

/** SQL for the `Ticket`s of a booking `b`, by number. */
export const TICKETS_JSON = `(
  SELECT json_agg(json_build_object('number', number, 'seat', seat, 'fromStop', from_stop, 'toStop', to_stop, 'state', state,
    'kind', kind, 'name', name, 'idSealed', id_sealed, 'infantName', infant_name, 'fareMRU', trim_scale(fare_mru)::text,
    'discountMRU', trim_scale(discount_mru)::text) ORDER BY number)
  FROM tickets WHERE booking_id = b.id)`;

/** SQL condition: a row of `tickets` has its seat at the given time, somewhere between its stops. */
export const occupiesSeat = (now: string): string =>
  `tickets.state IN ('held', 'sold') AND (tickets.expires_at IS NULL OR tickets.expires_at > ${now})`;

/** SQL for all that keeps a seat from an online buyer at the given time: a ticket or, where there is none, the counter's claim. */
export const seatUses = (now: string): string => `(
  SELECT trip_id, seat, from_stop, to_stop, booking_id, user_id, expires_at FROM tickets WHERE ${occupiesSeat(now)}
  UNION ALL
  SELECT trip_id, seat, from_stop, to_stop, NULL, NULL, expires_at FROM counter_claims claim WHERE expires_at > ${now}
    AND NOT EXISTS (SELECT FROM tickets WHERE trip_id = claim.trip_id AND seat = claim.seat AND ${occupiesSeat(now)}
                      AND from_stop < claim.to_stop AND claim.from_stop < to_stop OFFSET 0)) uses`;

export const isInParty = ({ state }: Ticket): boolean => state !== 'unseated' && state !== 'cancelled';

/** A booking's passengers, or those that it had when it ended, by seat. */
export function partyOf(tickets: readonly Ticket[]): Ticket[] {
  return tickets.filter(isInParty).sort((one, other) => compareSeats(one.seat, other.seat));
}

export const seatsOf = (tickets: readonly Ticket[]): string[] => partyOf(tickets).map(({ seat }) => seat);

/** Changes the party's tickets, and leaves those that have left it. */
export function withParty(tickets: readonly Ticket[], change: (ticket: Ticket) => Partial<Ticket>): Ticket[] {
  return tickets.map((ticket) => (isInParty(ticket) ? { ...ticket, ...change(ticket) } : ticket));
}

export function withDiscount(tickets: readonly Ticket[], discountMRU: Amount): Ticket[] {
  const party = partyOf(tickets);
  const shares = spreadAmount(
    discountMRU,
    party.map(({ fareMRU }) => fareMRU),
  );
  return withParty(tickets, (ticket) => ({ discountMRU: shares[party.indexOf(ticket)] }));
}

export function assertSeatsExist(layout: Layout, seats: readonly string[]): void {
  assertAmong(seatCodes(layout), seats);
}

export function assertAmong(known: readonly string[], seats: readonly string[]): void {
  const unknown = seats.filter((seat) => !known.includes(seat));
  if (unknown.length > 0) throw new Refusal('unknown_seat', { seats: unknown });
}

/**
 * Stores a booking's tickets on a locked trip. If other bookings have any of the seats, or the counter has claimed one
 * that is newly held, it stores none and returns those.
 */
export async function tryStoreTickets(
  { db, now }: Tx,
  order: StoredOrder,
  tickets: readonly Ticket[],
): Promise<string[]> {
  const taken = await db.many<{ seat: string }>(
    `WITH wanted AS (
       SELECT * FROM json_to_recordset($5) AS ticket (number int, seat text, "fromStop" int, "toStop" int, state text, kind text,
         name text, "idSealed" text, "infantName" text, "fareMRU" numeric, "discountMRU" numeric)
     ), taken AS (
       SELECT DISTINCT seat FROM tickets JOIN wanted USING (seat)
       WHERE trip_id = $2 AND booking_id <> $1 AND tickets.state IN ('held', 'sold') AND wanted.state IN ('held', 'sold')
         AND from_stop < "toStop" AND "fromStop" < to_stop
       UNION
       SELECT seat FROM counter_claims claim JOIN wanted USING (seat)
       WHERE trip_id = $2 AND expires_at > $6 AND state = 'held' AND from_stop < "toStop" AND "fromStop" < to_stop
         AND NOT EXISTS (SELECT FROM tickets WHERE booking_id = $1 AND seat = claim.seat AND state = 'held')
     ), stored AS (
       INSERT INTO tickets (booking_id, trip_id, user_id, expires_at, number, seat, from_stop, to_stop, state, kind, name,
                            id_sealed, infant_name, fare_mru, discount_mru)
       SELECT $1, $2, $3, $4, * FROM wanted WHERE NOT EXISTS (SELECT FROM taken)
       ON CONFLICT (booking_id, number) DO UPDATE
       SET (expires_at, seat, from_stop, to_stop, state, kind, name, id_sealed, infant_name, fare_mru, discount_mru) = (
         excluded.expires_at, excluded.seat, excluded.from_stop, excluded.to_stop, excluded.state, excluded.kind, excluded.name,
         excluded.id_sealed, excluded.infant_name, excluded.fare_mru, excluded.discount_mru)
     )
     SELECT seat FROM taken`,
    [order.id, order.inventoryId, order.userId, order.expiresAt, JSON.stringify(tickets), now()],
  );
  return taken.map(({ seat }) => seat).sort(compareSeats);
}

export async function storeTickets(tx: Tx, order: StoredOrder, tickets: readonly Ticket[]): Promise<void> {
  const taken = await tryStoreTickets(tx, order, tickets);
  if (taken.length > 0) throw new Refusal('seat_taken', { seats: taken });
}
