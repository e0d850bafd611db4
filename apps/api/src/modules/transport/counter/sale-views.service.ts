import type { Page } from '@intercity/core/contract/common/fields';
import type { CashRefund, CounterSale } from '@intercity/core/contract/transport/counter';
import type { Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import { presentPassenger } from '../bookings/passengers.service';
import { partyOf, seatsOf, TICKETS_JSON, type Ticket } from '../bookings/tickets.service';
import { readOwnTrip } from '../trips/own-trips.service';

type SaleRow = Omit<CounterSale, 'seats' | 'passengers' | 'refunds' | 'status'> & {
  tickets: Ticket[];
  hasEnded: boolean;
};
type Listed = Pick<CounterSale, 'id' | 'createdAt'>;

/** In the order of their ids. Each list finds its ids first, in an index that the carrier's other sales do not swell. */
async function readOwnSales(scope: Scope, carrierId: string, saleIds: string[]): Promise<CounterSale[]> {
  if (saleIds.length === 0) return [];
  const sales = await scope.db.many<SaleRow>(
    `SELECT id, b.trip_id, o.subject->>'originCity' AS origin_city, o.subject->>'destCity' AS dest_city, o.starts_at AS depart_at,
            ${TICKETS_JSON} AS tickets, s.name, s.phone, b.code, b.qr_token, o.total_mru, o.created_at,
            o.status = 'used' AS is_used, o.ended_by IS NOT NULL AS has_ended,
            (SELECT u.name FROM payments p JOIN users u ON u.id = taken_by WHERE p.id = o.payment_id) AS sold_by
     FROM counter_sales s JOIN orders o USING (id) JOIN bookings b USING (id)
     WHERE id = ANY($1) AND o.organization_id = $2 ORDER BY array_position($1, id)`,
    [saleIds, carrierId],
  );
  const allRefunds = await scope.db.many<CashRefund & { saleId: string }>(
    `SELECT o.id AS sale_id, r.id, r.subject->'seats' AS seats, r.amount_mru, r.paid_at,
            (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = r.paid_by) AS paid_by
     FROM orders o JOIN refunds r USING (payment_id) WHERE o.id = ANY($1) ORDER BY r.paid_at, r.created_at, r.id`,
    [saleIds],
  );
  return sales.map(({ tickets, hasEnded, ...sale }) => {
    const refunds = allRefunds.flatMap(({ saleId, ...refund }) => (saleId === sale.id ? refund : []));
    const settled = hasEnded ? 'refunded' : 'sold';
    return {
      ...sale,
      seats: seatsOf(tickets),
      passengers: partyOf(tickets).map((ticket) => presentPassenger(scope, ticket)),
      status: refunds.some(({ paidAt }) => paidAt === null) ? 'refund_due' : settled,
      refunds,
    };
  });
}

export async function readOwnSale(scope: Scope, carrierId: string, saleId: string): Promise<CounterSale> {
  return found((await readOwnSales(scope, carrierId, [saleId]))[0]);
}

async function pageOfSales(scope: Scope, carrierId: string, page: Page<Listed>): Promise<Page<CounterSale>> {
  const saleIds = page.items.map(({ id }) => id);
  return { ...page, items: await readOwnSales(scope, carrierId, saleIds) };
}

export async function salesOn(
  scope: Scope,
  carrierId: string,
  tripId: string,
  request: PageRequest,
): Promise<Page<CounterSale>> {
  await readOwnTrip(scope, carrierId, tripId);
  const page = await pageByTime(request, (from) =>
    scope.db.many<Listed>(
      `WITH on_trip AS MATERIALIZED (SELECT id, created_at, user_id FROM orders WHERE inventory_id = $4)
       SELECT id, created_at FROM on_trip WHERE user_id IS NULL AND (created_at, id) < ($1, $2)
       ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, tripId],
    ),
  );
  return pageOfSales(scope, carrierId, page);
}

export async function cashRefundsDue(
  scope: Scope,
  carrierId: string,
  request: PageRequest,
): Promise<Page<CounterSale>> {
  const due = (from: unknown[]): Promise<Listed[]> =>
    scope.db.many<Listed>(
      `SELECT * FROM (
         SELECT (SELECT checkout_id FROM payments WHERE id = payment_id) AS id, min(created_at) AS created_at
         FROM refunds WHERE counter_id = $4 AND status = 'owed' GROUP BY payment_id
       ) due WHERE (created_at, id) > ($1, $2) ORDER BY created_at, id LIMIT $3`,
      [...from, carrierId],
    );
  return pageOfSales(scope, carrierId, await pageByTime(request, due, 'oldest'));
}
