import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { CounterSale, sellAtCounter } from '@intercity/core/contract/transport/counter';
import type { Page } from '@intercity/core/contract/fields';
import { compareAmounts } from '@intercity/core/rules/money';
import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { plusMinutes } from '@intercity/core/rules/time';
import { isYetToLeave } from '@intercity/core/rules/transport/timetable';
import type { Scope, Tx } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found, Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { oncePerKey, recordStaffAction } from '../../identity';
import { openBooking } from '../bookings/holds.service';
import { storePassengers } from '../bookings/passengers.service';
import { cancelOrder, confirmOrder, lockOrder } from '../../sales';
import { lockOwnTrip } from '../trips/own-trips.service';

const SELECT_SALES = `
  SELECT id, b.trip_id, o.subject->>'originCity' AS origin_city, o.subject->>'destCity' AS dest_city, o.starts_at AS depart_at,
         b.seats, s.name, s.phone, b.code, o.total_mru, o.created_at,
         CASE WHEN s.refunded_at IS NOT NULL THEN 'refunded' WHEN o.ended_by IS NOT NULL THEN 'refund_due' ELSE 'sold' END AS status
  FROM counter_sales s JOIN orders o USING (id) JOIN bookings b USING (id)`;

async function readOwnSale({ db }: Scope, carrierId: string, saleId: string): Promise<CounterSale> {
  return found(await db.maybe<CounterSale>(`${SELECT_SALES} WHERE id = $1 AND s.carrier_id = $2`, [saleId, carrierId]));
}

export async function sellForCash(
  tx: Tx,
  staff: Staff,
  tripId: string,
  sale: ParsedRequestOf<typeof sellAtCounter>['body'],
  key?: string,
): Promise<CounterSale> {
  const trip = await lockOwnTrip(tx, staff.orgId, tripId);
  const saleId = await oncePerKey(tx, { userId: staff.id, key, request: [tripId, sale] }, async () => {
    if (!isYetToLeave(trip)) throw new Refusal('sales_closed');
    const expiresAt = plusMinutes(tx.now(), HOLD_MINUTES);
    const order = await openBooking(tx, trip, { userId: null, seats: sale.seats, expiresAt });
    const { totalMRU } = order;
    if (compareAmounts(sale.expectedTotalMRU ?? totalMRU, totalMRU) !== 0)
      throw new Refusal('price_changed', { totalMRU });
    await storePassengers(
      tx,
      order,
      sale.seats.slice(0, 1).map((seat) => ({ seat, name: sale.name })),
    );
    await confirmOrder(tx, order, null);
    await tx.db.run(`INSERT INTO counter_sales (id, carrier_id, name, phone, language) VALUES ($1, $2, $3, $4, $5)`, [
      order.id,
      staff.orgId,
      sale.name,
      sale.phone,
      staff.language,
    ]);
    await recordStaffAction(tx, staff.id, 'counter_sale.create', order.id, { tripId, seats: sale.seats, totalMRU });
    return order.id;
  });
  return readOwnSale(tx, staff.orgId, saleId);
}

/** Repeating it is refused, so that two clerks never both hand the cash over. */
async function giveCashBack(tx: Tx, staff: Staff, saleId: string, action: string): Promise<CounterSale> {
  const sale = await readOwnSale(tx, staff.orgId, saleId);
  if (sale.status !== 'refund_due') throw new Refusal('wrong_status');
  await tx.db.run(`UPDATE counter_sales SET refunded_at = $2 WHERE id = $1`, [saleId, tx.now()]);
  await recordStaffAction(tx, staff.id, action, saleId, { totalMRU: sale.totalMRU });
  return { ...sale, status: 'refunded' };
}

export async function voidSale(tx: Tx, staff: Staff, saleId: string): Promise<CounterSale> {
  await readOwnSale(tx, staff.orgId, saleId);
  const order = await lockOrder(tx, saleId);
  if (order.status !== 'confirmed') throw new Refusal('not_cancellable');
  await cancelOrder(tx, order, 'provider');
  return giveCashBack(tx, staff, saleId, 'counter_sale.void');
}

export async function recordCashRefund(tx: Tx, staff: Staff, saleId: string): Promise<CounterSale> {
  await lockOrder(tx, saleId);
  return giveCashBack(tx, staff, saleId, 'counter_sale.refund');
}

export function cashRefundsDue({ db }: Scope, carrierId: string, request: PageRequest): Promise<Page<CounterSale>> {
  return pageByTime(
    request,
    (from) =>
      db.many<CounterSale>(
        `${SELECT_SALES} WHERE s.carrier_id = $4 AND s.refunded_at IS NULL AND o.ended_by IS NOT NULL
           AND (o.created_at, id) > ($1, $2) ORDER BY o.created_at, id LIMIT $3`,
        [...from, carrierId],
      ),
    'oldest',
  );
}

/** A counter sale is tied to an account only by its phone number. */
export async function eraseCounterBuyer({ db }: Tx, _userId: string, phone: string): Promise<void> {
  await db.run(
    `WITH sales AS (UPDATE counter_sales SET name = '', phone = NULL WHERE phone = $1 RETURNING id)
     UPDATE bookings SET passengers = '{}' WHERE id IN (SELECT id FROM sales)`,
    [phone],
  );
}
