import type { Repair, TripChoices } from '@intercity/core/contract/journeys/offers';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import { isBooking, plannedStart } from '@intercity/core/rules/journeys/journey';
import { clashes } from '@intercity/core/rules/journeys/clashes';
import { openLegs, planRepair } from '@intercity/core/rules/journeys/repair';
import type { TripGap } from '@intercity/core/rules/journeys/journey-gaps';
import { dayOf, MINUTES_PER_DAY, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { bookedParty } from '@intercity/core/rules/transport/changes';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { findTripsBetween } from '../../transport';
import { readJourney } from '../plans/journeys.service';

const MOST_CHOICES = 3;
const REACH_MINUTES = 3 * MINUTES_PER_DAY;

/** Those with room that leave within reach of a time, in a fixed order. */
async function tripsNear(scope: Scope, userId: string, { limit, ...route }: TripGap): Promise<TripOffer[]> {
  const span = { from: plusMinutes(limit, -REACH_MINUTES), until: plusMinutes(limit, REACH_MINUTES) };
  return (await findTripsBetween(scope, { ...route, ...span }, userId))
    .filter((trip) => hasRoom(trip, route.pax))
    .sort((one, other) => one.id.localeCompare(other.id));
}

/** Those of them that have a rank, the lowest ranks first. */
async function choicesNear(
  scope: Scope,
  userId: string,
  gap: TripGap,
  rankOf: (trip: TripOffer) => number | null,
): Promise<TripChoices> {
  const { limit, ...route } = gap;
  const trips = (await tripsNear(scope, userId, gap))
    .filter((trip) => rankOf(trip) !== null)
    .sort((one, other) => Number(rankOf(one)) - Number(rankOf(other)))
    .slice(0, MOST_CHOICES);
  const now = scope.now();
  return { ...route, date: dayOf(trips[0]?.departAt ?? (limit > now ? limit : now)), trips };
}

const waitBetween = (from: Instant, until: Instant): number | null =>
  from <= until ? minutesBetween(from, until) : null;

export function tripsThere(scope: Scope, userId: string, gap: TripGap): Promise<TripChoices> {
  return choicesNear(scope, userId, gap, (trip) => waitBetween(expectedTimes(trip)[1], gap.limit));
}

export function tripsAfter(scope: Scope, userId: string, gap: TripGap): Promise<TripChoices> {
  return choicesNear(scope, userId, gap, (trip) => waitBetween(gap.limit, expectedTimes(trip)[0]));
}

function gapLeftBy(booking: Booking): TripGap {
  const { originCity: origin, destCity: dest } = booking.trip;
  return { origin, dest, ...bookedParty(booking), limit: plannedStart(booking) };
}

/** Those that upset the fewest other orders come first, and then the nearest to the time that was bought. */
export async function findReplacements(scope: Scope, userId: string, bookingId: string): Promise<TripChoices> {
  const journey = await readJourney(scope, userId, bookingId);
  const booking = found(journey.orders.filter(isBooking).find(({ id }) => id === bookingId));
  const gap = gapLeftBy(booking);
  const now = scope.now();
  return choicesNear(scope, userId, gap, (trip) =>
    trip.id === booking.tripId
      ? null
      : clashes(journey, booking, trip, now).length * REACH_MINUTES +
        Math.abs(minutesBetween(gap.limit, expectedTimes(trip)[0])),
  );
}

export async function findRepair(scope: Scope, userId: string, journeyId: string): Promise<Repair | null> {
  const journey = await readJourney(scope, userId, journeyId);
  const now = scope.now();
  const tripsFor = new Map<string, TripOffer[]>();
  for (const leg of openLegs(journey, now)) {
    const trips = await tripsNear(scope, userId, gapLeftBy(leg));
    tripsFor.set(
      leg.id,
      trips.filter(({ id }) => id !== leg.tripId),
    );
  }
  return planRepair(journey, tripsFor, now);
}
