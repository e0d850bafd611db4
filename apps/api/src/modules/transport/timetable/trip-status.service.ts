import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { cancelTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { plusMinutes } from '@intercity/core/rules/time';
import { FORGOTTEN_AFTER_MINUTES, TRIP_STEPS } from '@intercity/core/rules/transport/timetable';
import type { Context, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { cancelOrder } from '../../sales';
import { newsOf, tellBuyer } from '../bookings/passenger-news.service';
import { readBooking } from '../bookings/stored-booking';
import { tripCancelled } from '../bookings/trip-news.notices';
import { DUE_AT, forgetPositions } from '../tracking/positions.service';
import { recordProgress } from '../trips/departures.service';
import { lockOwnTrip } from '../trips/own-trips.service';
import { takeOffSale, updateTrip } from '../trips/trip-writes.service';
import { askedStretch, readTrip } from '../trips/trips.service';
import { countPassengers, liveBookingsOn } from './live-bookings.service';
import { lockChosenTrips } from './series.service';

/** Repeating a step changes nothing. */
export async function advanceTrip(
  tx: Tx,
  staff: Staff,
  tripId: string,
  { status, leftCity }: ParsedRequestOf<typeof setTripStatus>['body'],
): Promise<Trip> {
  const trip = await lockOwnTrip(tx, staff.orgId, tripId);
  const hasLeft = status === 'en_route' || status === 'arrived';
  const stopsPassed = Math.max(trip.stopsPassed, askedStretch(trip, { origin: leftCity }).fromStop + 1);
  if (trip.status === status && (status !== 'en_route' || stopsPassed === trip.stopsPassed)) return trip;
  if (trip.status === 'cancelled' || TRIP_STEPS.indexOf(status) < TRIP_STEPS.indexOf(trip.status))
    throw new Refusal('wrong_status');
  if (status === 'arrived') await forgetPositions(tx, [tripId]);
  await recordStaffAction(tx, staff.id, 'trip.status', tripId, { from: trip.status, to: status, leftCity });
  return hasLeft ? recordProgress(tx, trip, { status, stopsPassed }) : updateTrip(tx, trip, { status });
}

/** A trip can be cancelled until it arrives, as after a breakdown. Those on board are refunded too, but not those set down. */
export async function cancelOwnTrips(
  tx: Tx,
  staff: Staff,
  tripId: string,
  { following, expectedTrips, expectedPassengers }: ParsedRequestOf<typeof cancelTrip>['body'],
): Promise<Trip> {
  const chosen = await lockChosenTrips(tx, staff.orgId, tripId, following);
  if (chosen[0].status === 'arrived') throw new Refusal('wrong_status');
  const trips = chosen.filter(({ status }) => status !== 'cancelled');
  if (trips.length === 0) return chosen[0];
  const bookings = await liveBookingsOn(tx, trips);
  const [tripCount, passengerCount] = [trips.length, countPassengers(bookings)];
  if ((expectedTrips ?? tripCount) !== tripCount || (expectedPassengers ?? passengerCount) !== passengerCount)
    throw new Refusal('trip_changed', { tripCount, passengerCount });

  for (const { id } of bookings) {
    // Cancelling one booking reprices any change that counts on it.
    const booking = await readBooking(tx, id);
    await tellBuyer(tx, booking, tripCancelled, newsOf(booking));
    await cancelOrder(tx, booking, 'provider');
  }
  for (const trip of trips) {
    await updateTrip(tx, trip, { status: 'cancelled' });
    await recordStaffAction(tx, staff.id, 'trip.cancel', trip.id, { from: trip.status, to: 'cancelled' });
  }
  await forgetPositions(
    tx,
    trips.map(({ id }) => id),
  );
  return readTrip(tx, tripId);
}

/** Records no departure or arrival time, since none is known. Every hold ran out at the departure time. */
export async function closeForgottenTrips(context: Context): Promise<void> {
  const closed = await context.db.many<{ id: string }>(
    `UPDATE trips SET status = 'arrived' WHERE id IN (
       SELECT id FROM trips t WHERE status IN ('scheduled', 'boarding', 'en_route') AND depart_at <= $1 AND ${DUE_AT} <= $1
       FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id`,
    [plusMinutes(context.now(), -FORGOTTEN_AFTER_MINUTES)],
  );
  const tripIds = closed.map(({ id }) => id);
  if (tripIds.length === 0) return;
  await takeOffSale(context, tripIds);
  await forgetPositions(context, tripIds);
}
