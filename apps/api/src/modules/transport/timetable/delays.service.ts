import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { delayTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { pickupTime } from '@intercity/core/rules/transport/home-pickup';
import { expectedArrival, expectedDeparture, isYetToBoard } from '@intercity/core/rules/transport/stops';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { recordStaffAction } from '../../identity';
import type { Staff } from '../../../kernel/route';
import { cancellationTerms } from '../../sales';
import { newsOf, tellBuyer } from '../bookings/passenger-news.service';
import { legOf, type StoredBooking } from '../bookings/stored-booking';
import { tripDelayed } from '../bookings/trip-news.notices';
import { lockOwnTrip } from '../trips/own-trips.service';
import { updateTrip } from '../trips/trip-writes.service';
import { liveBookingsOn, retimeBooking } from './live-bookings.service';

/** Those who wait hear when the coach will leave, and those on board when it will arrive. */
function tellOfDelay(tx: Tx, booking: StoredBooking, leg: Trip): Promise<void> {
  const isWaiting = isYetToBoard(leg);
  return tellBuyer(tx, booking, tripDelayed, {
    ...newsOf(booking),
    isFreeToCancel: booking.isFreeToCancel && cancellationTerms(booking, tx.now()) !== null,
    minutes: leg.delayMin,
    reason: leg.delayReason,
    expectedAt: isWaiting ? expectedDeparture(leg) : null,
    ...(!isWaiting && { arriveAt: expectedArrival(leg) }),
    ...(isWaiting && booking.pickupPoint && pickupTime(leg) > tx.now() && { readyAt: pickupTime(leg) }),
  });
}

/** Repeating it changes nothing. */
export async function delayOwnTrip(
  tx: Tx,
  staff: Staff,
  tripId: string,
  { minutes, reason, expectedMinutes }: ParsedRequestOf<typeof delayTrip>['body'],
): Promise<Trip> {
  const before = await lockOwnTrip(tx, staff.orgId, tripId);
  if (isClosed(before)) throw new Refusal('wrong_status');
  const delay = { delayMin: minutes, delayReason: minutes > 0 ? (reason ?? '') : '' };
  if (minutes === before.delayMin && delay.delayReason === before.delayReason) return before;
  if ((expectedMinutes ?? before.delayMin) !== before.delayMin)
    throw new Refusal('trip_changed', { delayMin: before.delayMin });

  const trip = await updateTrip(tx, before, delay);
  for (const booking of await liveBookingsOn(tx, [trip])) {
    const retimed = await retimeBooking(tx, booking, trip);
    if (retimed.endsAt > tx.now()) await tellOfDelay(tx, retimed, legOf(retimed, trip));
  }
  await recordStaffAction(tx, staff.id, 'trip.delay', tripId, { from: before.delayMin, to: minutes });
  return trip;
}
