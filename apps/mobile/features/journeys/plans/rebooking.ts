import type { Booking } from '@intercity/core/contract/transport/bookings';
import { isLive } from '@intercity/core/rules/journeys/journey';
import { dayOf, type Instant } from '@intercity/core/rules/time';
import { bookedParty, changeObstacle, fareCredit } from '@intercity/core/rules/transport/changes';
import type { TripSearch } from '@/features/transport';

/** The search for another trip on a booking's leg. It takes that ticket's place wherever the ticket can be changed. */
export function searchInPlaceOf(booking: Booking, now: Instant): TripSearch {
  const { id, trip, startsAt } = booking;
  const isChangeable = isLive(booking) && booking.code !== null && changeObstacle(booking, 'trip', now) === null;
  return {
    origin: trip.originCity,
    dest: trip.destCity,
    date: dayOf(startsAt > now ? startsAt : now),
    ...bookedParty(booking),
    ...(isChangeable ? { replaces: id, credit: fareCredit(booking) } : { from: id }),
  };
}
