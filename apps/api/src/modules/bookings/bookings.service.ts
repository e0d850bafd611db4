import { isDeepStrictEqual } from 'node:util';
import type { Booking, PassengerInput, priceBooking } from '@intercity/core/contract/bookings';
import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { Trip } from '@intercity/core/contract/trips';
import { isInsideZone } from '@intercity/core/rules/geo';
import { transact, type Context, type Tx } from '../../context';
import { Refusal } from '../../middleware/refusal';
import { lockLiveAccount } from '../deletion/account-lock.service';
import { linkOrder } from '../journeys/links.service';
import { lockOwnOrder } from '../orders/lifecycle.service';
import { assertNoPaymentUnderWay, assertUnpaid, reviseOrder } from '../orders/orders.service';
import type { StoredOrder } from '../orders/stored-order';
import { readTrip } from '../trips/trips.service';
import { bookedCharges } from './booked-charges';
import { ownStoredBooking, presentBooking, readOwnBooking, type StoredBooking } from './booking-views.service';
import { storePassengers } from './passengers.service';

type BookingDetails = ParsedRequestOf<typeof priceBooking>['body'];

async function setPickup(tx: Tx, order: StoredOrder, trip: Trip, point: StoredBooking['pickupPoint']): Promise<void> {
  const stored = await tx.db.one<Pick<StoredBooking, 'pickupPoint'>>(
    `SELECT pickup_point FROM bookings WHERE id = $1`,
    [order.id],
  );
  if (isDeepStrictEqual(stored.pickupPoint, point)) return;
  assertNoPaymentUnderWay(order);
  if (point && !isInsideZone(point, trip.pickupZone ?? [])) throw new Refusal('outside_pickup_area');
  await tx.db.run(`UPDATE bookings SET pickup_point = $2 WHERE id = $1`, [order.id, point && JSON.stringify(point)]);
}

export function detailBooking(
  context: Context,
  userId: string,
  { bookingId, passengers, pickupPoint, usePoints, ...link }: BookingDetails,
): Promise<Booking> {
  return transact(context, async (tx) => {
    const order = await lockOwnOrder(tx, userId, bookingId, 'booking');
    assertUnpaid(order);
    const trip = await readTrip(tx, order.inventoryId);
    if (pickupPoint !== undefined) await setPickup(tx, order, trip, pickupPoint);
    if (passengers) await storePassengers(tx, order, passengers);
    await linkOrder(tx, order, link);
    await reviseOrder(tx, order, {
      charges: bookedCharges(order, trip, { hasPickup: pickupPoint === undefined ? undefined : pickupPoint !== null }),
      usePoints: usePoints ?? order.usePoints ?? true,
    });
    return presentBooking(tx, await ownStoredBooking(tx, userId, bookingId), trip);
  });
}

export function renamePassengers(
  context: Context,
  userId: string,
  bookingId: string,
  passengers: PassengerInput[],
): Promise<Booking> {
  return transact(context, async (tx) => {
    const order = await lockOwnOrder(tx, userId, bookingId, 'booking');
    await lockLiveAccount(tx, userId);
    if (order.endedBy !== null || order.startsAt <= tx.now()) throw new Refusal('wrong_status');
    await storePassengers(tx, order, passengers);
    return readOwnBooking(tx, userId, bookingId);
  });
}
