import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { CounterSale, sellAtCounter } from '@intercity/core/contract/transport/counter';
import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { plusMinutes } from '@intercity/core/rules/time';
import { isYetToBoard, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { insertRows } from '../../../db/rows';
import { Refusal } from '../../../lib/refusal';
import type { OrdersToErase } from '../../../kernel/module';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { openBooking } from '../bookings/bookings.service';
import { erasePassengersOf, withPassengers } from '../bookings/passengers.service';
import { seatPassengers } from '../bookings/seating';
import { askedStretch } from '../trips/trips.service';
import { payInCash } from '../../sales';
import { lockOwnTrip } from '../trips/own-trips.service';
import { readOwnSale } from './sale-views.service';
import { queueTicketSms } from './ticket-messages.service';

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
  const { seats, name, phone, language = staff.language, passengers = [] } = sale;
  await tx.db.run(
    `DELETE FROM counter_claims WHERE trip_id = $1 AND seat = ANY($2) AND from_stop < $4 AND $3 < to_stop`,
    [tripId, seats, stretch.fromStop, stretch.toStop],
  );
  const order = await openBooking(tx, leg, {
    tickets: withPassengers(tx, seatPassengers([], { ...stretch, seats, buyerName: name }), passengers),
    expiresAt: plusMinutes(tx.now(), HOLD_MINUTES),
    ...{ userId: null, usePoints: null, pickupPoint: null },
  });
  const { totalMRU } = order;
  await payInCash(tx, order, staff.id, sale.expectedTotalMRU);
  await insertRows(tx.db, 'counter_sales', [{ id: order.id, name, phone, language }]);
  if (phone) await queueTicketSms(tx, phone, { bookingId: order.id, ticket: null, language, userId: null });
  await recordStaffAction(tx, staff.id, 'counter_sale.create', order.id, { tripId, seats, totalMRU });
  return readOwnSale(tx, staff.orgId, order.id);
}

/** The buyer's own name and number stay for as long as they may have to be told of a refund. */
export async function eraseCounterPassengers(tx: Tx, userId: string, phone: string): Promise<void> {
  const sales = await tx.db.many<{ id: string }>(`SELECT id FROM counter_sales WHERE phone = $1`, [phone]);
  const saleIds = sales.map(({ id }) => id);
  await erasePassengersOf(tx, saleIds);
  await tx.db.run(`DELETE FROM ticket_messages WHERE user_id = $1 OR booking_id = ANY($2)`, [userId, saleIds]);
}

export async function eraseCounterBuyer({ db }: Tx, { settledIds }: OrdersToErase): Promise<void> {
  await db.run(`UPDATE counter_sales SET name = '', phone = NULL WHERE id = ANY($1)`, [settledIds]);
}
