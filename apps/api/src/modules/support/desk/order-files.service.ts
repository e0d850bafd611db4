import { idInput, type Page } from '@intercity/core/contract/common/fields';
import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import type { FoundOrder, OrderFile } from '@intercity/core/contract/support/desk';
import { readPhone } from '@intercity/core/rules/phone';
import { compact } from '@intercity/core/rules/text';
import { readTicketCode } from '@intercity/core/rules/transport/ticket-code';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { holdingsOfOrder, paymentsOfOrder, presentOrder, type StoredOrder } from '../../sales';
import { partyOf, readBooking } from '../../transport';
import { ordersOf } from '../deletion/requests.service';
import { claimsOn } from './payouts.service';
import { ORDER_VIEWED, orderHistory } from './order-history.service';
import { CUSTOMER_JSON, threadsAbout } from '../threads/thread-views.service';

type OrderRow = StoredOrder & Pick<FoundOrder, 'customer' | 'cashBuyer' | 'code'>;

/** A used booking and a returned rental are over: they can be refunded, but there is nothing left to close. */
export const CLOSABLE: readonly OrderStatus[] = ['requested', 'pending_payment', 'confirmed', 'active'];

const SELECT_ORDERS = `
  SELECT o.*, b.code, (SELECT ${CUSTOMER_JSON} FROM users u WHERE u.id = o.user_id) AS customer,
         (SELECT json_build_object('name', name, 'phone', phone) FROM counter_sales WHERE id = o.id
          UNION ALL
          SELECT json_build_object('name', coalesce(walk_in_name, ''), 'phone', walk_in_phone) FROM rentals
          WHERE id = o.id AND o.user_id IS NULL) AS cash_buyer
  FROM orders o LEFT JOIN bookings b ON b.id = o.id`;

function present(scope: Scope, row: OrderRow): FoundOrder {
  return { ...presentOrder(row, scope.now()), customer: row.customer, cashBuyer: row.cashBuyer, code: row.code };
}

async function passengersOf(scope: Scope, { id, kind, status }: StoredOrder): Promise<OrderFile['passengers']> {
  const tickets = kind === 'booking' && status === 'confirmed' ? partyOf((await readBooking(scope, id)).tickets) : [];
  return tickets.map(({ seat, name, fareMRU, discountMRU }) => ({ seat, name, fareMRU, discountMRU }));
}

/** The text is tried as all three at once, since eight digits may be a phone, a code or a reference. A statement may quote a payment's id. */
export async function findOrders(
  tx: Tx,
  agentId: string,
  request: PageRequest & { q: string },
): Promise<Page<FoundOrder>> {
  const { q } = request;
  const page = await pageByTime(request, (from) =>
    tx.db.many<OrderRow>(
      `${SELECT_ORDERS} WHERE (o.created_at, o.id) < ($1, $2) AND o.id IN (
         ${ordersOf('(SELECT id FROM users WHERE phone = $4)', '$4')}
         UNION SELECT id FROM bookings WHERE code = $5
         UNION SELECT order_id FROM payments JOIN checkout_items USING (checkout_id) WHERE upper(provider_ref) = upper($6) OR id = $7
         UNION SELECT order_id FROM refunds r JOIN ledger_entries USING (payment_id)
           WHERE refund_id = r.id AND order_id IS NOT NULL AND upper(r.reference) = upper($6)
       ) ORDER BY o.created_at DESC, o.id DESC LIMIT $3`,
      [...from, readPhone(q), readTicketCode(q), compact(q), idInput.safeParse(compact(q)).data ?? null],
    ),
  );
  await recordStaffAction(tx, agentId, 'order.lookup', agentId, { orderIds: page.items.map(({ id }) => id) });
  return { ...page, items: page.items.map((row) => present(tx, row)) };
}

export async function readOrderFile(scope: Scope, agent: Caller, orderId: string): Promise<OrderFile> {
  const row = found(await scope.db.maybe<OrderRow>(`${SELECT_ORDERS} WHERE o.id = $1`, [orderId]));
  const order = present(scope, row);
  const payments = await paymentsOfOrder(scope, orderId);
  const holdings = await holdingsOfOrder(scope, orderId);
  return {
    ...order,
    passengers: await passengersOf(scope, row),
    claims: await claimsOn(
      scope,
      payments.flatMap(({ refunds }) => refunds.map(({ id }) => id)),
    ),
    closable: CLOSABLE.includes(order.status),
    payments: payments.map((payment) => ({
      ...payment,
      refundableMRU: holdings.find(({ paymentId }) => paymentId === payment.id)?.amountMRU ?? '0',
    })),
    threads: await threadsAbout(scope, orderId),
    history: await orderHistory(scope, row, agent.language),
  };
}

export async function viewOrderFile(tx: Tx, agent: Caller, orderId: string): Promise<OrderFile> {
  const file = await readOrderFile(tx, agent, orderId);
  await recordStaffAction(tx, agent.id, ORDER_VIEWED, orderId);
  return file;
}
