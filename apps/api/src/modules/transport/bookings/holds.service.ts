import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { holdSeats } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { minutesBetween } from '@intercity/core/rules/time';
import { bookedParty } from '@intercity/core/rules/transport/changes';
import { pickupProblem } from '@intercity/core/rules/transport/home-pickup';
import { MAX_UNPAID_BOOKINGS } from '@intercity/core/rules/transport/seats';
import { isOnSale, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import {
  dropOrder,
  isOwnedBy,
  linkOrder,
  lockInventories,
  readOwnOrder,
  refuseIfOrdersStayUnpaid,
  reopenOrder,
  unpaidOrdersOf,
  type StoredOrder,
} from '../../sales';
import { holdEnds } from '../trips/order-times';
import { askedStretch, readTrip } from '../trips/trips.service';
import { openBooking, reviseBooking } from './bookings.service';
import { carriedOver, seatPassengers, type Selection } from './seating';
import { readBooking, SELECT_BOOKINGS, type StoredBooking } from './stored-booking';
import { partyOf } from './tickets.service';

export type HoldRequest = ParsedRequestOf<typeof holdSeats>['body'];

export interface Buyer {
  id: string;
  name: string;
}

/** Unticking the only seat and ticking another within this time is a swap, which keeps the booking and its countdown. */
const SWAP_MINUTES = 2;

async function resumeSwap(tx: Tx, leg: Trip, last: StoredOrder | undefined): Promise<StoredOrder | undefined> {
  if (!last?.isDropped || !last.endedAt || minutesBetween(last.endedAt, tx.now()) > SWAP_MINUTES) return undefined;
  const expiresAt = holdEnds(leg, last.createdAt);
  return expiresAt > tx.now() ? reopenOrder(tx, last, expiresAt) : undefined;
}

async function readReplaced(tx: Tx, userId: string, bookingId: string): Promise<StoredBooking> {
  const booking = await readBooking(tx, bookingId);
  return found(isOwnedBy(booking, userId) && booking);
}

/** The booking that a hold is made from, unless the hold asks for other children or infants than that one has. */
async function readCompanion(tx: Tx, userId: string, request: HoldRequest): Promise<StoredBooking | undefined> {
  if (!request.fromOrderId) return undefined;
  const booking = await tx.db.maybe<StoredBooking>(`${SELECT_BOOKINGS} WHERE o.id = $1 AND o.user_id = $2`, [
    request.fromOrderId,
    userId,
  ]);
  const { children, infants } = bookedParty({ passengers: partyOf(booking?.tickets ?? []) });
  return (request.children ?? children) === children && (request.infants ?? infants) === infants ? booking : undefined;
}

/** A new hold starts with the passengers and choices of `model`: the booking that it replaces, or one that it follows. */
function firstHold(
  tx: Tx,
  leg: Trip,
  selection: Selection,
  { userId, model, replaces }: { userId: string; model?: StoredBooking; replaces?: StoredBooking | null },
): Promise<StoredBooking> {
  const home = model?.pickupPoint;
  return openBooking(tx, leg, {
    userId,
    replaces,
    tickets: seatPassengers(carriedOver(model?.tickets ?? []), selection),
    pickupPoint: home && !pickupProblem(leg, home, tx.now()) ? home : null,
    usePoints: model?.usePoints === false ? false : null,
    expiresAt: holdEnds(leg, tx.now()),
  });
}

/** Makes the buyer's hold on a trip exactly these seats, or changes nothing. Call `lockForHolds` first. */
export async function setHeldSeats(tx: Tx, buyer: Buyer, request: HoldRequest): Promise<StoredBooking | null> {
  const { tripId, seats, children, infants } = request;
  const [trip, { open, ended }] = await Promise.all([readTrip(tx, tripId), unpaidOrdersOf(tx, buyer.id, 'booking')]);
  const [held, last] = [open, ended].map((orders) => orders.find(({ inventoryId }) => inventoryId === tripId));
  if (seats.length === 0) {
    if (held) await dropOrder(tx, held);
    return null;
  }
  const stretch = askedStretch(trip, request);
  const leg = tripBetween(trip, stretch);
  if (!isOnSale(leg, tx.now())) throw new Refusal('sales_closed');
  const selection = { ...stretch, seats, children, infants, buyerName: buyer.name };
  const replaces =
    typeof request.replaces === 'string' ? await readReplaced(tx, buyer.id, request.replaces) : request.replaces;

  const current = held ?? (await resumeSwap(tx, leg, last));
  let booking: StoredBooking;
  if (current) {
    const known = await readBooking(tx, current.id);
    const becomesChange = replaces && held && replaces.id !== held.replacesId;
    const passengers = becomesChange ? carriedOver(replaces.tickets, known.tickets) : known.tickets;
    const pickupPoint = stretch.fromStop === 0 ? known.pickupPoint : null;
    booking = await reviseBooking(tx, known, leg, {
      tickets: seatPassengers(passengers, selection),
      pickupPoint,
      replaces,
    });
  } else {
    if (open.length >= MAX_UNPAID_BOOKINGS)
      throw new Refusal('too_many_unpaid', { bookingIds: open.map(({ id }) => id) });
    await refuseIfOrdersStayUnpaid(tx, ended);
    const model =
      replaces ?? (await readCompanion(tx, buyer.id, request)) ?? (last && (await readBooking(tx, last.id)));
    booking = await firstHold(tx, leg, selection, { userId: buyer.id, model, replaces });
  }
  await linkOrder(tx, booking, request);
  return booking;
}

/** Locks the buyer, the trips of these holds, and the trips of the bookings that they replace. */
export async function lockForHolds(
  tx: Tx,
  userId: string,
  requests: Pick<HoldRequest, 'tripId' | 'replaces'>[],
): Promise<void> {
  const tripIds = requests.map(({ tripId }) => tripId);
  for (const { replaces } of requests)
    if (replaces) tripIds.push((await readOwnOrder(tx, userId, replaces)).inventoryId);
  await lockInventories(tx, tripIds, userId);
}
