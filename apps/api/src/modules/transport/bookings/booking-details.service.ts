import { isDeepStrictEqual } from 'node:util';
import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Booking, PassengerInput, priceBooking } from '@intercity/core/contract/transport/bookings';
import { pickupProblem } from '@intercity/core/rules/transport/home-pickup';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { lockLiveAccount } from '../../identity';
import { assertNoPaymentUnderWay, assertUnpaid, linkOrder, lockOwnOrder } from '../../sales';
import { presentBooking } from './booking-views.service';
import { reviseBooking } from './bookings.service';
import { withPassengers } from './passengers.service';
import { legOf, withBookingAndTrip } from './stored-booking';
import { storeTickets } from './tickets.service';

export async function detailBooking(
  tx: Tx,
  userId: string,
  { bookingId, passengers = [], pickupPoint: home, usePoints, ...link }: ParsedRequestOf<typeof priceBooking>['body'],
): Promise<Booking> {
  const { booking, trip } = await withBookingAndTrip(tx, await lockOwnOrder(tx, userId, bookingId, 'booking'));
  assertUnpaid(booking);
  const leg = legOf(booking, trip);
  if (home && !isDeepStrictEqual(home, booking.pickupPoint)) {
    assertNoPaymentUnderWay(booking);
    const problem = pickupProblem(leg, home, tx.now());
    if (problem) throw new Refusal(problem);
  }
  await linkOrder(tx, booking, link);
  const revised = await reviseBooking(tx, booking, leg, {
    tickets: withPassengers(tx, booking.tickets, passengers),
    pickupPoint: home === undefined ? booking.pickupPoint : home,
    usePoints: usePoints ?? booking.usePoints ?? true,
  });
  return presentBooking(tx, revised, trip);
}

export async function renamePassengers(
  tx: Tx,
  userId: string,
  bookingId: string,
  passengers: PassengerInput[],
): Promise<Booking> {
  const { booking, trip } = await withBookingAndTrip(tx, await lockOwnOrder(tx, userId, bookingId, 'booking'));
  await lockLiveAccount(tx, userId);
  const leg = legOf(booking, trip);
  if (booking.endedBy !== null || expectedDeparture(leg) <= tx.now()) throw new Refusal('wrong_status');
  const tickets = withPassengers(tx, booking.tickets, passengers);
  if (!booking.paidAt)
    return presentBooking(
      tx,
      await reviseBooking(tx, booking, leg, { tickets, pickupPoint: booking.pickupPoint }),
      trip,
    );
  // Adult or child is what was paid for.
  if (tickets.some(({ kind }, index) => kind !== booking.tickets[index]?.kind)) throw new Refusal('already_paid');
  await storeTickets(tx, booking, tickets);
  return presentBooking(tx, { ...booking, tickets }, trip);
}
