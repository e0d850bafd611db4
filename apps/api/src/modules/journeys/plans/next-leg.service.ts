import type { AnyOrder, NextLeg } from '@intercity/core/contract/journeys/journeys';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { leavesTooSoonAfter } from '@intercity/core/rules/journeys/clashes';
import {
  endTown,
  isBooking,
  isCancelledByCarrier,
  isLive,
  isUpcoming,
  startTown,
  stepsOf,
} from '@intercity/core/rules/journeys/journey';
import type { Instant } from '@intercity/core/rules/time';
import { suggestedSeats } from '@intercity/core/rules/transport/best-seats';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { findStretch, isOnSale, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Scope } from '../../../kernel/context';
import { readSeatMap, readTrip } from '../../transport';

/** The second leg that was chosen with an order. */
export interface Onward {
  id: string;
  nextTripId: string | null;
  nextDest: string | null;
  nextDepartAt: Instant | null;
}

/** The paid ticket that now leads to the change: the one that was chosen, or any that took its place. */
function legToChange(orders: AnyOrder[], chosen: AnyOrder): Booking | undefined {
  const town = endTown(chosen);
  const bookings = stepsOf({ orders }).filter(isBooking);
  if (
    bookings.some(
      (leg) => startTown(leg) === town && endTown(leg) !== startTown(chosen) && leg.createdAt >= chosen.createdAt,
    )
  )
    return undefined;
  return bookings.find(
    (leg) =>
      startTown(leg) === startTown(chosen) &&
      endTown(leg) === town &&
      leg.code !== null &&
      (isLive(leg) || isCancelledByCarrier(leg)),
  );
}

async function problemWith(
  scope: Scope,
  leg: Trip,
  first: Booking,
  chosenAt: Instant | null,
): Promise<NextLeg['problem']> {
  if (leg.status === 'cancelled') return 'cancelled';
  if (!isOnSale(leg, scope.now()) || leavesTooSoonAfter(leg, first)) return 'missed';
  const map = await readSeatMap(scope, leg.id, { origin: leg.originCity, dest: leg.destCity });
  if (suggestedSeats(map, first.seats.length).length === 0) return 'full';
  return leg.departAt === chosenAt ? null : 'moved';
}

/** A second leg is due once the first is paid, until a booking that goes on from there has joined the journey. */
export async function readNextLeg(
  scope: Scope,
  orders: AnyOrder[],
  { id, nextTripId, nextDest, nextDepartAt }: Onward,
): Promise<NextLeg | null> {
  const chosen = orders.find((order) => order.id === id);
  const first = nextTripId && chosen && legToChange(orders, chosen);
  if (!first) return null;
  const now = scope.now();
  const trip = await readTrip(scope, nextTripId);
  const [originCity, destCity] = [endTown(first), nextDest ?? trip.destCity];
  // The carrier may since have removed either stop.
  const stretch = findStretch(trip, originCity, destCity);
  const leg = stretch ? tripBetween(trip, stretch) : trip;
  const [departAt, arriveAt] = expectedTimes(leg);
  if (departAt <= now && !isUpcoming(first, now)) return null;
  return {
    ...{ id: trip.id, originCity, destCity, departAt, arriveAt, fareMRU: leg.fareMRU },
    carrierName: trip.carrier.name,
    carrierNameAr: trip.carrier.nameAr,
    isOnSale: stretch !== null && isOnSale(leg, now),
    problem: stretch ? await problemWith(scope, leg, first, nextDepartAt) : 'cancelled',
    afterOrderId: first.id,
    pax: first.seats.length,
  };
}
