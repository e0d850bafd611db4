import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import type { Tx } from '../../../context';
import type { StoredOrder } from '../../sales';

/**
 * Joins a locked, unpaid order to the journey of the user's order that it is made from. Made from an order on the same
 * trip, as a retaken hold is, it inherits that one's second leg.
 */
export async function joinJourney(
  { db }: Tx,
  order: StoredOrder,
  { fromOrderId, thenTripId }: JourneyLink,
): Promise<void> {
  if (!fromOrderId && !thenTripId) return;
  await db.run(
    `WITH origin AS (
       SELECT coalesce(l.journey_id, o.id) AS journey_id, CASE WHEN o.inventory_id = $3 THEN l.next_trip_id END AS next_trip_id
       FROM orders o LEFT JOIN journey_links l ON l.order_id = o.id WHERE o.id = $4 AND o.user_id = $2
     ), onward AS (
       SELECT second.id FROM trips first JOIN trips second ON second.origin_city = first.dest_city
       WHERE first.id = $3 AND second.id = $5 AND second.depart_at > first.depart_at
     )
     INSERT INTO journey_links AS known
     SELECT $1, coalesce((SELECT journey_id FROM origin), (SELECT journey_id FROM journey_links WHERE order_id = $1), $1),
            coalesce((SELECT id FROM onward), (SELECT next_trip_id FROM origin))
     ON CONFLICT (order_id) DO UPDATE
       SET journey_id = excluded.journey_id, next_trip_id = coalesce(excluded.next_trip_id, known.next_trip_id)`,
    [order.id, order.userId, order.inventoryId, fromOrderId ?? null, thenTripId ?? null],
  );
}
