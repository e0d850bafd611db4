import type { AnyOrder, Journey } from '@intercity/core/contract/journeys/journeys';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { findStretch, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { lockInventories, type StoredOrder } from '../../sales';
import { isShownTo, readTrips } from '../../transport';
import { JOURNEY_ID, LINKED_ORDERS, readJourney } from './journeys.service';

/** The second trip between the town where the order ends and the final one, if it calls at both afterwards. */
async function secondLeg(
  tx: Tx,
  { subject, startsAt }: StoredOrder,
  { thenTripId, thenDest }: JourneyLink,
): Promise<Trip | null> {
  if (!thenTripId || subject.kind !== 'booking') return null;
  const [trip] = await readTrips(tx, [thenTripId]);
  const stretch = trip && findStretch(trip, subject.destCity, thenDest);
  const leg = stretch && tripBetween(trip, stretch);
  return leg && leg.departAt > startsAt ? leg : null;
}

/**
 * Joins a locked, unpaid order to the journey of the user's order that it replaces or is made from. Made from an order on
 * the same trip, as a retaken hold is, it inherits that one's second leg.
 */
export async function joinJourney(tx: Tx, order: StoredOrder, link: JourneyLink): Promise<void> {
  const fromOrderId = order.replacesId ?? link.fromOrderId;
  if (fromOrderId)
    await tx.db.run(
      `INSERT INTO journey_links (order_id, journey_id, next_trip_id, next_dest, next_depart_at)
       SELECT $1, ${JOURNEY_ID}, same.next_trip_id, same.next_dest, same.next_depart_at
       FROM ${LINKED_ORDERS} LEFT JOIN journey_links same ON same.order_id = o.id AND o.inventory_id = $3
       WHERE o.id = $4 AND ${isShownTo('$2')}
       ON CONFLICT (order_id) DO UPDATE SET journey_id = excluded.journey_id`,
      [order.id, order.userId, order.inventoryId, fromOrderId],
    );
  const next = await secondLeg(tx, order, link);
  if (next)
    await tx.db.run(
      `INSERT INTO journey_links (order_id, journey_id, next_trip_id, next_dest, next_depart_at) VALUES ($1, $1, $2, $3, $4)
       ON CONFLICT (order_id) DO UPDATE SET next_trip_id = $2, next_dest = $3, next_depart_at = $4, next_check_at = DEFAULT`,
      [order.id, next.id, next.destCity, next.departAt],
    );
}

/** Holds are linked under the user's lock too, so none is left behind in a journey that has been renamed. */
async function lockJourney(tx: Tx, userId: string, id: string): Promise<Journey> {
  await lockInventories(tx, [], userId);
  return readJourney(tx, userId, id);
}

/** Moves all of a journey's orders but those that stay, with the lapsed holds that could yet be retaken or paid late. */
async function moveOrders({ db }: Tx, userId: string, from: string, to: string, staying: string[] = []): Promise<void> {
  await db.run(
    `INSERT INTO journey_links (order_id, journey_id)
     SELECT o.id, $3 FROM ${LINKED_ORDERS} WHERE ${isShownTo('$1')} AND ${JOURNEY_ID} = $2 AND o.id <> ALL($4)
     ON CONFLICT (order_id) DO UPDATE SET journey_id = excluded.journey_id`,
    [userId, from, to, staying],
  );
}

export async function joinJourneys(tx: Tx, userId: string, journeyId: string, orderId: string): Promise<Journey> {
  const { id } = await lockJourney(tx, userId, journeyId);
  await moveOrders(tx, userId, (await readJourney(tx, userId, orderId)).id, id);
  return readJourney(tx, userId, orderId);
}

/** The ticket that a series of changes began with. */
function firstVersion(orders: AnyOrder[], order: AnyOrder): string {
  const replaced = orders.find(({ id }) => id === order.replacesId);
  return replaced ? firstVersion(orders, replaced) : order.id;
}

/** A booking leaves with its earlier and later versions. A journey is named by one of its orders, so the rest may be renamed. */
export async function leaveJourney(tx: Tx, userId: string, orderId: string): Promise<Journey> {
  const { id, orders, nextLeg } = await lockJourney(tx, userId, orderId);
  const first = firstVersion(orders, found(orders.find((order) => order.id === orderId)));
  const leaving = orders.flatMap((order) => (firstVersion(orders, order) === first ? order.id : []));
  const heir = orders.find((order) => !leaving.includes(order.id));
  if (heir && leaving.includes(id)) await moveOrders(tx, userId, id, heir.id, leaving);
  else if (heir) await tx.db.run(`UPDATE journey_links SET journey_id = $1 WHERE order_id = ANY($2)`, [first, leaving]);
  // A second leg that is bought must not be asked for again once it stands apart.
  if (!nextLeg) await clearNextLegs(tx, orders);
  return readJourney(tx, userId, orderId);
}

async function clearNextLegs({ db }: Tx, orders: AnyOrder[]): Promise<void> {
  await db.run(`UPDATE journey_links SET next_trip_id = NULL WHERE order_id = ANY($1)`, [orders.map(({ id }) => id)]);
}

export async function dropNextLeg(tx: Tx, userId: string, journeyId: string): Promise<Journey> {
  const journey = await lockJourney(tx, userId, journeyId);
  await clearNextLegs(tx, journey.orders);
  return { ...journey, nextLeg: null };
}
