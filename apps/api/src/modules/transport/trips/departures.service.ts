import type { Trip } from '@intercity/core/contract/transport/trips';
import { minutesBetween } from '@intercity/core/rules/time';
import { allStops, findStretch, isYetToBoard, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { endOrder, liveOrdersOn, rescheduleOrder } from '../../sales';
import { cancellableAfterLeaving } from './order-times';
import { updateTrip } from './trip-writes.service';

/** Records that a locked trip has left so many of its stops, or has arrived. That ends their sales, holds and cancellations. */
export async function recordProgress(
  tx: Tx,
  before: Trip,
  progress: { status: 'en_route' | 'arrived'; stopsPassed: number },
): Promise<Trip> {
  const now = tx.now();
  const isSettingOff = before.stopsPassed === 0 && progress.stopsPassed === 1;
  const times = progress.status === 'arrived' ? { arrivedAt: now } : { ...(isSettingOff && { departedAt: now }) };
  const trip = await updateTrip(tx, before, progress, times);
  const lastLeft = found(allStops(trip)[trip.stopsPassed - 1]);
  for (const order of await liveOrdersOn(tx, trip.id)) {
    const { subject } = order;
    const stretch = subject.kind === 'booking' && findStretch(trip, subject.originCity, subject.destCity);
    const leg = tripBetween(trip, found(stretch));
    if (order.expiresAt !== null && !isYetToBoard(leg)) {
      await endOrder(tx, order, 'expired', 'deadline');
      continue;
    }
    const minutesAway = minutesBetween(trip.departAt, leg.departAt) - lastLeft.afterMin;
    const cancellableUntil = cancellableAfterLeaving(order, leg, now, minutesAway);
    if ((cancellableUntil ?? order.startsAt) !== (order.cancellableUntil ?? order.startsAt))
      await rescheduleOrder(tx, order, { cancellableUntil });
  }
  return trip;
}
