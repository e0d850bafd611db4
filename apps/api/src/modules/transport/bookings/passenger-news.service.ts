import type { Language } from '@intercity/core/contract/fields';
import type { Context, Tx } from '../../../context';
import { asSms, notify, type Notice } from '../../identity';
import { orderClosed, type StoredOrder } from '../../sales';
import { tripCancelled, tripMoved, type TripNews } from './trip-news.notices';

export const COUNTER_SMS_JOB = 'counter-sale-sms';

function newsOf({ subject, startsAt, isFreeToCancel, paidAt, userId }: StoredOrder): TripNews {
  const paidWith = userId === null ? 'cash' : 'wallet';
  return { subject, startsAt, isFreeToCancel, paidWith: paidAt ? paidWith : null };
}

/** Someone who bought at the counter has no account, and gets only the SMS. */
export function tellCounterBuyer(tx: Tx, saleId: string): Promise<void> {
  return tx.jobs.send(tx.db, COUNTER_SMS_JOB, saleId);
}

export function tellPassenger(tx: Tx, order: StoredOrder, notice: Notice<TripNews>): Promise<void> {
  if (order.userId === null) return tellCounterBuyer(tx, order.id);
  return notify(tx, order.userId, notice, newsOf(order), { screen: 'booking', id: order.id });
}

/** A job holds only the sale's id, so it tells how things stand when it runs. */
export async function sendCounterSms({ db, sms }: Context, saleId: string): Promise<void> {
  const sale = await db.maybe<StoredOrder & { phone: string; language: Language }>(
    `SELECT o.*, s.phone, s.language FROM counter_sales s JOIN orders o USING (id)
     WHERE id = $1 AND s.phone IS NOT NULL AND NOT EXISTS (SELECT FROM payments WHERE id = o.payment_id AND status = 'refunded')`,
    [saleId],
  );
  if (!sale) return;
  const ending = sale.endedBy === 'support' ? orderClosed : tripCancelled;
  const notice = sale.endedBy ? ending : tripMoved;
  await sms.send(sale.phone, asSms(notice.text[sale.language](newsOf(sale))));
}
