import type { AnyOrder, Journey } from '@intercity/core/contract/journeys/journeys';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { endTown, isBooking, isLive, startTown } from '@intercity/core/rules/journeys/journey';
import type { Instant } from '@intercity/core/rules/time';
import { isOnSale } from '@intercity/core/rules/transport/stops';
import type { Scope } from '../../../context';
import { found } from '../../../refusal';
import { isShownTo, presentBookings, readTrips, SELECT_BOOKINGS, type StoredBooking } from '../../transport';
import { presentRentals, SELECT_RENTALS, type StoredRental } from '../../rental';

/** SQL for orders `o` with their links `l`. An extension shows within its rental. */
export const LINKED_ORDERS = `(SELECT * FROM orders WHERE part_of IS NULL) o LEFT JOIN journey_links l ON l.order_id = o.id`;
export const JOURNEY_ID = `coalesce(l.journey_id, o.id)`;

interface Step {
  id: string;
  journeyId: string;
  nextTripId: string | null;
}

/** In the order of their ids. */
export async function readOrders(scope: Scope, ids: string[]): Promise<AnyOrder[]> {
  if (ids.length === 0) return [];
  const bookings = await scope.db.many<StoredBooking>(`${SELECT_BOOKINGS} WHERE o.id = ANY($1)`, [ids]);
  const rentals = await scope.db.many<StoredRental>(`${SELECT_RENTALS} WHERE o.id = ANY($1)`, [ids]);
  const orders = [...(await presentBookings(scope, bookings)), ...(await presentRentals(scope, rentals))];
  return ids.flatMap((id) => orders.filter((order) => order.id === id));
}

/** A second leg is due once the first is paid, until any booking on its route has joined the journey. */
function nextLegAfter(first: AnyOrder, trip: Trip | undefined, orders: AnyOrder[], now: Instant): Journey['nextLeg'] {
  if (!trip || !isBooking(first) || !isLive(first) || first.code === null || trip.departAt <= now) return null;
  const { id, originCity, destCity, departAt, arriveAt, fareMRU } = trip;
  if (orders.some((order) => startTown(order) === originCity && endTown(order) === destCity)) return null;
  return {
    ...{ id, originCity, destCity, departAt, arriveAt, fareMRU },
    carrierName: trip.carrier.name,
    isOnSale: isOnSale(trip, now),
    afterOrderId: first.id,
    pax: first.seats.length,
  };
}

/** A fixed number of queries, however many journeys are read. */
export async function readJourneys(scope: Scope, userId: string, journeyIds: string[]): Promise<Journey[]> {
  if (journeyIds.length === 0) return [];
  const now = scope.now();
  const steps = await scope.db.many<Step>(
    `SELECT o.id, ${JOURNEY_ID} AS journey_id, l.next_trip_id FROM ${LINKED_ORDERS}
     WHERE ${isShownTo('$1')} AND ${JOURNEY_ID} = ANY($2) AND (o.paid_at IS NOT NULL OR o.expires_at > $3)
     ORDER BY o.starts_at, o.id`,
    [userId, journeyIds, now],
  );
  const all = await readOrders(
    scope,
    steps.map(({ id }) => id),
  );
  const nextTripIds = steps.flatMap(({ nextTripId }) => nextTripId ?? []);
  const nextTrips = nextTripIds.length > 0 ? await readTrips(scope, nextTripIds) : [];
  const stepOf = new Map(steps.map((step) => [step.id, step]));
  return [...new Set(journeyIds)].map((id) => {
    const orders = all.filter((order) => stepOf.get(order.id)?.journeyId === id);
    const nextLegs = orders.flatMap((order) => {
      const trip = nextTrips.find((next) => next.id === stepOf.get(order.id)?.nextTripId);
      return nextLegAfter(order, trip, orders, now) ?? [];
    });
    return { id, orders, nextLeg: nextLegs[0] ?? null };
  });
}

/** An order that was linked to none is a journey of one. */
export async function readJourney(scope: Scope, userId: string, journeyOrOrderId: string): Promise<Journey> {
  const { journeyId } = found(
    await scope.db.maybe<Pick<Step, 'journeyId'>>(
      `SELECT ${JOURNEY_ID} AS journey_id FROM ${LINKED_ORDERS} WHERE ${isShownTo('$1')} AND $2 IN (o.id, l.journey_id)
       ORDER BY o.id = $2 DESC LIMIT 1`,
      [userId, journeyOrOrderId],
    ),
  );
  return found((await readJourneys(scope, userId, [journeyId]))[0]);
}
