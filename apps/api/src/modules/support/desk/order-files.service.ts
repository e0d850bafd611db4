import { idInput, type Page } from '@intercity/core/contract/fields';
import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { FoundOrder, OrderFile } from '@intercity/core/contract/support/desk';
import { subtractAmount, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { readPhone } from '@intercity/core/rules/phone';
import { compact } from '@intercity/core/rules/text';
import { readTicketCode } from '@intercity/core/rules/transport/ticket-code';
import type { Scope, Tx } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../refusal';
import type { Caller } from '../../route';
import { recordStaffAction } from '../../identity';
import { paymentsOfOrder, presentOrder, type StoredOrder } from '../../sales';
import { ORDER_VIEWED, orderHistory } from './order-history.service';
import { CUSTOMER_JSON, threadsAbout } from '../threads/thread-views.service';

type OrderRow = StoredOrder & Pick<FoundOrder, 'customer' | 'code'>;

/** A used booking and a returned rental are over: they can be refunded, but there is nothing left to close. */
export const CLOSABLE: readonly OrderStatus[] = ['requested', 'pending_payment', 'confirmed', 'active'];

const SELECT_ORDERS = `
  SELECT o.*, b.code, (SELECT ${CUSTOMER_JSON} FROM users u WHERE u.id = o.user_id) AS customer
  FROM orders o LEFT JOIN bookings b ON b.id = o.id`;

function present(scope: Scope, row: OrderRow): FoundOrder {
  return { ...presentOrder(row, scope.now()), customer: row.customer, code: row.code };
}

function refundable({ status, amountMRU, refunds }: Payment): Amount {
  return status === 'succeeded'
    ? subtractAmount(amountMRU, sumAmounts(refunds.map((refund) => refund.amountMRU)))
    : '0';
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
         SELECT owned.id FROM orders owned JOIN users u ON u.id = owned.user_id WHERE u.phone = $4
         UNION SELECT id FROM counter_sales WHERE phone = $4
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
  return {
    ...order,
    closable: CLOSABLE.includes(order.status),
    payments: payments.map((payment) => ({ ...payment, refundableMRU: refundable(payment) })),
    threads: await threadsAbout(scope, orderId),
    history: await orderHistory(scope, row, agent.language),
  };
}

export async function viewOrderFile(tx: Tx, agent: Caller, orderId: string): Promise<OrderFile> {
  const file = await readOrderFile(tx, agent, orderId);
  await recordStaffAction(tx, agent.id, ORDER_VIEWED, orderId);
  return file;
}
