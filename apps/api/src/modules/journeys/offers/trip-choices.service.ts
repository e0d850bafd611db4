import type { TripChoices } from '@intercity/core/contract/journeys/offers';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import { isBooking, plannedStart } from '@intercity/core/rules/journeys/journey';
import { clashes } from '@intercity/core/rules/journeys/journey-advice';
import type { TripGap } from '@intercity/core/rules/journeys/journey-gaps';
import { dayOf, MINUTES_PER_DAY, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../context';
import { found } from '../../../refusal';
import { findTripsBetween } from '../../transport';
import { readJourney } from '../plans/journeys.service';

const MOST_CHOICES = 3;
const REACH_MINUTES = 3 * MINUTES_PER_DAY;

/** The trips with room that leave within reach of a time and have a rank, the lowest ranks first. */
async function choicesNear(
  scope: Scope,
  userId: string,
  { limit, ...route }: TripGap,
  rankOf: (trip: TripOffer) => number | null,
): Promise<TripChoices> {
  const span = { from: plusMinutes(limit, -REACH_MINUTES), until: plusMinutes(limit, REACH_MINUTES) };
  const trips = (await findTripsBetween(scope, { ...route, ...span }, userId))
    .filter((trip) => hasRoom(trip, route.pax) && rankOf(trip) !== null)
    .sort((one, other) => Number(rankOf(one)) - Number(rankOf(other)) || one.id.localeCompare(other.id))
    .slice(0, MOST_CHOICES);
  const now = scope.now();
  return { ...route, date: dayOf(trips[0]?.departAt ?? (limit > now ? limit : now)), trips };
}

const waitBetween = (from: Instant, until: Instant): number | null =>
  from <= until ? minutesBetween(from, until) : null;

export function tripsThere(scope: Scope, userId: string, gap: TripGap): Promise<TripChoices> {
  return choicesNear(scope, userId, gap, ({ arriveAt }) => waitBetween(arriveAt, gap.limit));
}

export function tripsBack(scope: Scope, userId: string, gap: TripGap): Promise<TripChoices> {
  return choicesNear(scope, userId, gap, ({ departAt }) => waitBetween(gap.limit, departAt));
}

/** Those that upset the fewest other orders come first, and then the nearest to the time that was bought. */
export async function findReplacements(scope: Scope, userId: string, bookingId: string): Promise<TripChoices> {
  const journey = await readJourney(scope, userId, bookingId);
  const booking = found(journey.orders.filter(isBooking).find(({ id }) => id === bookingId));
  const { originCity: origin, destCity: dest } = booking.trip;
  const limit = plannedStart(booking);
  const now = scope.now();
  return choicesNear(scope, userId, { origin, dest, pax: booking.seats.length, limit }, (trip) =>
    trip.id === booking.tripId
      ? null
      : clashes(journey, booking, trip, now).length * REACH_MINUTES + Math.abs(minutesBetween(limit, trip.departAt)),
  );
}
