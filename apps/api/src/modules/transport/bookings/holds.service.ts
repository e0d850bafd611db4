import type { holdSeats } from '@intercity/core/contract/transport/bookings';
import type { ParsedRequestOf, ResponseOf } from '@intercity/core/contract/call';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { bookingCharges } from '@intercity/core/rules/sales/pricing';
import { compareSeats, HOLD_MINUTES, seatCodes } from '@intercity/core/rules/transport/seats';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { transact, type Context, type Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import {
  assertNoPaymentUnderWay,
  createOrder,
  endOrder,
  linkOrder,
  lockInventory,
  reviseOrder,
  unpaidOrdersOf,
  type StoredOrder,
} from '../../sales';
import { isOnSale, readTrip } from '../trips/trips.service';
import { bookedCharges } from './booked-charges';
import { claimSeats, releaseSeats } from './seat-inventory.service';
import { refuseIfHoldsStayUnpaid } from './unpaid-holds.service';

const MAX_UNPAID_BOOKINGS = 3;

function subjectOf({ carrier, originCity, destCity, layout }: Trip, seats: string[]): OrderSubject {
  const known = seatCodes(layout);
  const unknown = seats.filter((seat) => !known.includes(seat));
  if (unknown.length > 0) throw new Refusal('unknown_seat', { seats: unknown });
  return { kind: 'booking', provider: carrier.name, originCity, destCity, seats: seats.toSorted(compareSeats) };
}

async function claimOrRefuse(tx: Tx, order: StoredOrder): Promise<StoredOrder> {
  const taken = await claimSeats(tx, order);
  if (taken.length > 0) throw new Refusal('seat_taken', { seats: taken });
  return order;
}

/** Writes an unpaid booking and its hold together, on a locked trip. */
export async function openBooking(
  tx: Tx,
  trip: Trip,
  { userId, seats, expiresAt }: { userId: string | null; seats: string[]; expiresAt: Instant },
): Promise<StoredOrder> {
  const order = await createOrder(tx, {
    userId,
    organizationId: trip.carrierId,
    inventoryId: trip.id,
    status: 'pending_payment',
    subject: subjectOf(trip, seats),
    startsAt: trip.departAt,
    endsAt: trip.arriveAt,
    charges: bookingCharges(trip.fareMRU, seats.length, null),
    usePoints: null,
    expiresAt,
  });
  return claimOrRefuse(tx, order);
}

async function changeSeats(tx: Tx, trip: Trip, order: StoredOrder, seats: string[]): Promise<StoredOrder> {
  const revised = await reviseOrder(tx, order, {
    subject: subjectOf(trip, seats),
    charges: bookedCharges(order, trip, { seatCount: seats.length }),
  });
  await releaseSeats(tx, order);
  return claimOrRefuse(tx, revised);
}

/** A booking that ever had a payment stays, as that payment's record. */
async function dropHold(tx: Tx, order: StoredOrder): Promise<void> {
  assertNoPaymentUnderWay(order);
  await endOrder(tx, order, 'cancelled', 'traveller');
  if (order.paymentId === null) await tx.db.run(`DELETE FROM orders WHERE id = $1`, [order.id]);
}

async function firstHold(
  tx: Tx,
  trip: Trip,
  userId: string,
  seats: string[],
  unpaid: StoredOrder[],
): Promise<StoredOrder> {
  if (unpaid.length >= MAX_UNPAID_BOOKINGS)
    throw new Refusal('too_many_unpaid', { bookingIds: unpaid.map(({ id }) => id) });
  if (tx.rateLimits) await refuseIfHoldsStayUnpaid(tx, userId);
  const deadline = plusMinutes(tx.now(), HOLD_MINUTES);
  return openBooking(tx, trip, { userId, seats, expiresAt: deadline < trip.departAt ? deadline : trip.departAt });
}

/** Makes the traveller's hold on a trip exactly these seats, or changes nothing. */
export function setHeldSeats(
  context: Context,
  userId: string,
  { tripId, seats, ...link }: ParsedRequestOf<typeof holdSeats>['body'],
): Promise<ResponseOf<typeof holdSeats>> {
  return transact(context, async (tx) => {
    await lockInventory(tx, tripId, userId);
    const trip = await readTrip(tx, tripId);
    const unpaid = await unpaidOrdersOf(tx, userId, 'booking');
    const held = unpaid.find(({ inventoryId }) => inventoryId === tripId);
    if (seats.length === 0) {
      if (held) await dropHold(tx, held);
      return { bookingId: null, seats, expiresAt: null };
    }
    if (!isOnSale(trip, tx.now())) throw new Refusal('sales_closed');
    const order = held ? await changeSeats(tx, trip, held, seats) : await firstHold(tx, trip, userId, seats, unpaid);
    await linkOrder(tx, order, link);
    return { bookingId: order.id, seats: seats.toSorted(compareSeats), expiresAt: order.expiresAt };
  });
}
