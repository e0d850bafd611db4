import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { CashRefund, CashToGive, CounterSale, voidCounterSale } from '@intercity/core/contract/transport/counter';
import type { Amount } from '@intercity/core/rules/money';
import { refundsDue, sumOfRefunds } from '@intercity/core/rules/transport/counter';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { assertRefundAsShown, lockOrder, markRefundPaid } from '../../sales';
import { legOf, withBookingAndTrip } from '../bookings/stored-booking';
import { cancelPassengers } from '../changes/changes.service';
import { readOwnSale } from './sale-views.service';

type VoidRequest = ParsedRequestOf<typeof voidCounterSale>['body'];

async function handOver(
  tx: Tx,
  staff: Staff,
  saleId: string,
  { due, action, expectedRefundMRU }: { due: CashRefund[]; action: string; expectedRefundMRU?: Amount },
): Promise<CashToGive> {
  const giveBackMRU = sumOfRefunds(due);
  assertRefundAsShown({ refundMRU: giveBackMRU }, expectedRefundMRU);
  for (const { id } of due) await markRefundPaid(tx, id, { paidBy: staff.id });
  const seats = [...new Set(due.flatMap((refund) => refund.seats))];
  await recordStaffAction(tx, staff.id, action, saleId, { seats, totalMRU: giveBackMRU });
  return { ...(await readOwnSale(tx, staff.orgId, saleId)), giveBackMRU };
}

/** The clerk who lost an answer gets it again. Anyone else is stopped, so that two clerks never both hand the cash over. */
function repeatHandOver(sale: CounterSale, staff: Staff, { paidAt, paidBy }: CashRefund): CashToGive {
  const giveBackMRU = sumOfRefunds(sale.refunds.filter((refund) => refund.paidAt === paidAt));
  if (paidBy?.id === staff.id) return { ...sale, giveBackMRU };
  throw new Refusal('cash_already_given', { by: paidBy?.name ?? '', at: paidAt, amountMRU: giveBackMRU });
}

/** Possible until someone boards, or the coach reaches their stop. */
export async function voidSale(
  tx: Tx,
  staff: Staff,
  saleId: string,
  { seats: asked, expectedRefundMRU }: VoidRequest,
): Promise<CashToGive> {
  const order = await lockOrder(tx, saleId);
  const sale = await readOwnSale(tx, staff.orgId, saleId);
  const seats = asked ?? sale.seats;
  const isAnyLive = order.endedBy === null && seats.some((seat) => sale.seats.includes(seat));
  const earlier = sale.refunds.findLast((refund) => refund.seats.some((seat) => seats.includes(seat)));
  if (!isAnyLive && earlier?.paidAt) return repeatHandOver(sale, staff, earlier);

  const { booking, trip } = await withBookingAndTrip(tx, order);
  if (order.status !== 'confirmed' || isClosed(legOf(booking, trip))) throw new Refusal('not_cancellable');
  await cancelPassengers(tx, booking, seats, 'provider');
  const { refunds } = await readOwnSale(tx, staff.orgId, saleId);
  const due = refunds.filter(({ id }) => !sale.refunds.some((known) => known.id === id));
  return handOver(tx, staff, saleId, { due, action: 'counter_sale.void', expectedRefundMRU });
}

export async function recordCashRefund(
  tx: Tx,
  staff: Staff,
  saleId: string,
  expectedRefundMRU?: Amount,
): Promise<CashToGive> {
  await lockOrder(tx, saleId);
  const sale = await readOwnSale(tx, staff.orgId, saleId);
  const [due, last] = [refundsDue(sale), sale.refunds.at(-1)];
  if (!last) throw new Refusal('wrong_status');
  if (due.length === 0) return repeatHandOver(sale, staff, last);
  return handOver(tx, staff, saleId, { due, action: 'counter_sale.refund', expectedRefundMRU });
}
