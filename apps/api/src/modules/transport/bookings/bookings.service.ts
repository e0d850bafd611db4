import { isDeepStrictEqual } from 'node:util';
import type { Booking, PassengerInput, priceBooking } from '@intercity/core/contract/transport/bookings';
import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { isInsideZone } from '@intercity/core/rules/geo';
import { transact, type Context, type Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import { lockLiveAccount } from '../../identity';
import {
  assertNoPaymentUnderWay,
  assertUnpaid,
  linkOrder,
  lockOwnOrder,
  reviseOrder,
  type StoredOrder,
} from '../../sales';
import { bookedCharges } from './booked-charges';
import { presentBooking, readOwnBooking, readRowAndTrip, type BookingRow } from './booking-views.service';
import { storePassengers } from './passengers.service';

type BookingDetails = ParsedRequestOf<typeof priceBooking>['body'];

async function setPickup(tx: Tx, order: StoredOrder, trip: Trip, point: BookingRow['pickupPoint']): Promise<void> {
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
    if (passengers) await storePassengers(tx, order, passengers);
    const { row, trip } = await readRowAndTrip(tx, bookingId);
    if (pickupPoint !== undefined && !isDeepStrictEqual(row.pickupPoint, pickupPoint)) {
      await setPickup(tx, order, trip, pickupPoint);
      row.pickupPoint = pickupPoint;
    }
    await linkOrder(tx, order, link);
    const revised = await reviseOrder(tx, order, {
      charges: bookedCharges(order, trip, { hasPickup: pickupPoint === undefined ? undefined : pickupPoint !== null }),
      usePoints: usePoints ?? order.usePoints ?? true,
    });
    return presentBooking(tx, { ...row, ...revised }, trip);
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
