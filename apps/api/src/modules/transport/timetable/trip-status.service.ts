import type { Trip } from '@intercity/core/contract/transport/trips';
import { plusMinutes } from '@intercity/core/rules/time';
import { FORGOTTEN_AFTER_MINUTES, isClosed, isYetToLeave, TRIP_STEPS } from '@intercity/core/rules/transport/timetable';
import type { Context, Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { cancelOrder, endOrder, liveOrdersOn } from '../../sales';
import { forgetPositions } from '../tracking/tracking.service';
import { takeOffSale, updateTrip } from '../trips/trip-writes.service';
import { lockOwnTrip } from '../trips/own-trips.service';
import { tellPassenger } from '../bookings/passenger-news.service';
import { tripCancelled } from '../bookings/trip-news.notices';

async function recordStatus(tx: Tx, staff: Staff, trip: Trip, status: Trip['status']): Promise<Trip> {
  const stopsPassed = Math.max(trip.stopsPassed, Number(status === 'en_route' || status === 'arrived'));
  const times = {
    ...(status === 'en_route' && { departedAt: tx.now() }),
    ...(status === 'arrived' && { arrivedAt: tx.now() }),
  };
  const moved = await updateTrip(tx, trip, { status, stopsPassed }, times);
  if (isClosed({ status })) await forgetPositions(tx, [trip.id]);
  await recordStaffAction(tx, staff.id, status === 'cancelled' ? 'trip.cancel' : 'trip.status', trip.id, {
    from: trip.status,
    to: status,
  });
  return moved;
}

/** Repeating a step changes nothing. */
export async function advanceTrip(
  tx: Tx,
  staff: Staff,
  tripId: string,
  status: (typeof TRIP_STEPS)[number],
): Promise<Trip> {
  const trip = await lockOwnTrip(tx, staff.orgId, tripId);
  if (trip.status === status) return trip;
  if (trip.status === 'cancelled' || TRIP_STEPS.indexOf(status) < TRIP_STEPS.indexOf(trip.status))
    throw new Refusal('wrong_status');
  if (!isYetToLeave({ status })) {
    const unpaid = (await liveOrdersOn(tx, tripId)).filter(
      ({ expiresAt, startsAt }) => expiresAt !== null && (status === 'arrived' || startsAt === trip.departAt),
    );
    for (const order of unpaid) await endOrder(tx, order, 'expired', 'deadline');
  }
  return recordStatus(tx, staff, trip, status);
}

/** A trip can be cancelled until it arrives, as after a breakdown; those on board are refunded too. */
export async function cancelOwnTrip(tx: Tx, staff: Staff, tripId: string): Promise<Trip> {
  const trip = await lockOwnTrip(tx, staff.orgId, tripId);
  if (trip.status === 'cancelled') return trip;
  if (trip.status === 'arrived') throw new Refusal('wrong_status');
  for (const order of await liveOrdersOn(tx, tripId)) {
    await tellPassenger(tx, order, tripCancelled);
    await cancelOrder(tx, order, 'provider');
  }
  return recordStatus(tx, staff, trip, 'cancelled');
}

/** Records no departure or arrival time, since none is known. Every hold ran out at the departure time. */
export async function closeForgottenTrips(context: Context): Promise<void> {
  const closed = await context.db.many<{ id: string }>(
    `UPDATE trips SET status = 'arrived' WHERE id IN (
       SELECT id FROM trips WHERE status IN ('scheduled', 'boarding', 'en_route') AND depart_at <= $1
         AND greatest(depart_at, departed_at) + make_interval(mins => duration_min) <= $1 FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id`,
    [plusMinutes(context.now(), -FORGOTTEN_AFTER_MINUTES)],
  );
  const tripIds = closed.map(({ id }) => id);
  if (tripIds.length === 0) return;
  await takeOffSale(context, tripIds);
  await forgetPositions(context, tripIds);
}
