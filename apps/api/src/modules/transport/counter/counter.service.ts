import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { CounterSale, sellAtCounter } from '@intercity/core/contract/transport/counter';
import type { Page } from '@intercity/core/contract/fields';
import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { plusMinutes } from '@intercity/core/rules/time';
import { isYetToBoard, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Scope, Tx } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found, Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { openBooking } from '../bookings/bookings.service';
import { erasePassengersOf } from '../bookings/passengers.service';
import { seatPassengers } from '../bookings/seating';
import { askedStretch } from '../trips/trips.service';
import { cancelOrder, lockOrder, markRefundPaid, payInCash } from '../../sales';
import { lockOwnTrip } from '../trips/own-trips.service';

const SELECT_SALES = `
  SELECT id, b.trip_id, o.subject->>'originCity' AS origin_city, o.subject->>'destCity' AS dest_city, o.starts_at AS depart_at,
         o.subject->'seats' AS seats, s.name, s.phone, b.code, o.total_mru, o.created_at,
         CASE WHEN EXISTS (SELECT FROM refunds WHERE payment_id = o.payment_id AND status = 'owed') THEN 'refund_due'
              WHEN o.ended_by IS NULL THEN 'sold' ELSE 'refunded' END AS status
  FROM counter_sales s JOIN orders o USING (id) JOIN bookings b USING (id)`;

export async function readOwnSale({ db }: Scope, carrierId: string, saleId: string): Promise<CounterSale> {
  return found(
    await db.maybe<CounterSale>(`${SELECT_SALES} WHERE id = $1 AND o.organization_id = $2`, [saleId, carrierId]),
  );
}

export async function sellForCash(
  tx: Tx,
  staff: Staff,
  tripId: string,
  sale: ParsedRequestOf<typeof sellAtCounter>['body'],
): Promise<CounterSale> {
  const trip = await lockOwnTrip(tx, staff.orgId, tripId);
  const stretch = askedStretch(trip, sale);
  const leg = tripBetween(trip, stretch);
  if (!isYetToBoard(leg)) throw new Refusal('sales_closed');
  const order = await openBooking(tx, leg, {
    tickets: seatPassengers([], { ...stretch, seats: sale.seats, buyerName: sale.name }),
    expiresAt: plusMinutes(tx.now(), HOLD_MINUTES),
    ...{ userId: null, usePoints: null, pickupPoint: null },
  });
  const { totalMRU } = order;
  await payInCash(tx, order, staff.id, sale.expectedTotalMRU);
  await tx.db.run(`INSERT INTO counter_sales (id, name, phone, language) VALUES ($1, $2, $3, $4)`, [
    order.id,
    sale.name,
    sale.phone,
    staff.language,
  ]);
  await recordStaffAction(tx, staff.id, 'counter_sale.create', order.id, { tripId, seats: sale.seats, totalMRU });
  return readOwnSale(tx, staff.orgId, order.id);
}

/** Repeating it is refused, so that two clerks never both hand the cash over. */
async function giveCashBack(tx: Tx, staff: Staff, saleId: string, action: string): Promise<CounterSale> {
  const sale = await readOwnSale(tx, staff.orgId, saleId);
  if (sale.status !== 'refund_due') throw new Refusal('wrong_status');
  const owed = await tx.db.many<{ id: string }>(
    `SELECT r.id FROM orders o JOIN refunds r USING (payment_id) WHERE o.id = $1 AND r.status = 'owed'`,
    [saleId],
  );
  for (const { id } of owed) await markRefundPaid(tx, id, { paidBy: staff.id });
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
        `${SELECT_SALES} WHERE id IN (SELECT checkout_id FROM refunds r JOIN payments p ON p.id = payment_id WHERE counter_id = $4 AND r.status = 'owed')
        
           AND (o.created_at, id) > ($1, $2) ORDER BY o.created_at, id LIMIT $3`,
        [...from, carrierId],
      ),
    'oldest',
  );
}

/** A counter sale is tied to an account only by its phone number. */
export async function eraseCounterBuyer(tx: Tx, _userId: string, phone: string): Promise<void> {
  const sales = await tx.db.many<{ id: string }>(
    `UPDATE counter_sales SET name = '', phone = NULL WHERE phone = $1 RETURNING id`,
    [phone],
  );
  await erasePassengersOf(
    tx,
    sales.map(({ id }) => id),
  );
}
