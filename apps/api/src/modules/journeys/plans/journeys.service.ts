import type { AnyOrder, Journey } from '@intercity/core/contract/journeys/journeys';
import type { Scope } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { isShownTo, presentBookings, SELECT_BOOKINGS, type StoredBooking } from '../../transport';
import { presentRentals, SELECT_RENTALS, type StoredRental } from '../../rental';
import { readNextLeg, type Onward } from './next-leg.service';

/** SQL for orders `o` with their links `l`. An extension shows within its rental. */
export const LINKED_ORDERS = `(SELECT * FROM orders WHERE part_of IS NULL) o LEFT JOIN journey_links l ON l.order_id = o.id`;
export const JOURNEY_ID = `coalesce(l.journey_id, o.id)`;

interface Step extends Onward {
  journeyId: string;
}

/** In the order of their ids. */
export async function readOrders(scope: Scope, ids: string[]): Promise<AnyOrder[]> {
  if (ids.length === 0) return [];
  const bookings = await scope.db.many<StoredBooking>(`${SELECT_BOOKINGS} WHERE o.id = ANY($1)`, [ids]);
  const rentals = await scope.db.many<StoredRental>(`${SELECT_RENTALS} WHERE o.id = ANY($1)`, [ids]);
  const orders = [...(await presentBookings(scope, bookings)), ...(await presentRentals(scope, rentals))];
  return ids.flatMap((id) => orders.filter((order) => order.id === id));
}

/** A fixed number of queries, however many journeys are read, and two for each second leg that is still to book. */
export async function readJourneys(scope: Scope, userId: string, journeyIds: string[]): Promise<Journey[]> {
  if (journeyIds.length === 0) return [];
  const now = scope.now();
  const steps = await scope.db.many<Step>(
    `SELECT o.id, ${JOURNEY_ID} AS journey_id, l.next_trip_id, l.next_dest, l.next_depart_at FROM ${LINKED_ORDERS}
     WHERE ${isShownTo('$1')} AND ${JOURNEY_ID} = ANY($2)
       AND (o.paid_at IS NOT NULL OR o.expires_at > $3 OR (o.status IN ('requested', 'declined') AND l.order_id IS NOT NULL))
     ORDER BY o.starts_at, o.id`,
    [userId, journeyIds, now],
  );
  const all = await readOrders(
    scope,
    steps.map(({ id }) => id),
  );
  const journeys: Journey[] = [];
  for (const id of new Set(journeyIds)) {
    const own = steps.filter(({ journeyId }) => journeyId === id);
    const orders = all.filter((order) => own.some((step) => step.id === order.id));
    let nextLeg: Journey['nextLeg'] = null;
    for (const step of own) nextLeg ??= await readNextLeg(scope, orders, step);
    journeys.push({ id, orders, nextLeg });
  }
  return journeys;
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
