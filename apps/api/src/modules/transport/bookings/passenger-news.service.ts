import { randomUUID } from 'node:crypto';
import type { Language } from '@intercity/core/contract/common/fields';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import type { Context, Tx } from '../../../kernel/context';
import { insertRows } from '../../../db/rows';
import { pruning } from '../../../kernel/pruning';
import { asSms, notify, sendNews, wordNotification, type Notice } from '../../identity';
import type { StoredOrder } from '../../sales';
import type { TripNews } from './trip-news.notices';

export const COUNTER_SMS_JOB = 'counter-sale-sms';

export function newsOf({ subject, startsAt, isFreeToCancel, status, paidAt, userId }: StoredOrder): TripNews {
  const paidWith = userId === null ? 'cash' : 'wallet';
  return { subject, startsAt, isFreeToCancel: isFreeToCancel && status !== 'used', paidWith: paidAt ? paidWith : null };
}

/** Someone who bought at the counter gets the SMS if they left a number, and the notification if it has an account. */
export async function tellBuyer<Facts>(tx: Tx, order: StoredOrder, notice: Notice<Facts>, facts: Facts): Promise<void> {
  const link = { screen: order.kind, id: order.id };
  if (order.userId !== null) return notify(tx, order.userId, notice, facts, link);
  const buyer = await tx.db.maybe<{ userId: string | null }>(
    `SELECT u.id AS user_id FROM counter_sales s LEFT JOIN users u USING (phone) WHERE s.id = $1 AND s.phone IS NOT NULL`,
    [order.id],
  );
  if (!buyer) return;
  await notify(tx, buyer.userId, { ...notice, bySms: undefined }, facts, link);
  const news = { id: randomUUID(), saleId: order.id, key: notice.key, facts, createdAt: tx.now() };
  await insertRows(tx.db, 'counter_news', [news]);
  await tx.jobs.send(tx.db, COUNTER_SMS_JOB, news.id);
}

/** A buyer who has had all their cash back meanwhile has heard it at the counter. */
export async function sendCounterSms(context: Context, newsId: string): Promise<void> {
  const news = await context.db.maybe<{ key: string; facts: unknown; phone: string; language: Language }>(
    `SELECT n.key, n.facts, s.phone, s.language
     FROM counter_news n JOIN counter_sales s ON s.id = n.sale_id JOIN orders o ON o.id = s.id
     WHERE n.id = $1 AND s.phone IS NOT NULL AND NOT EXISTS (SELECT FROM payments WHERE id = o.payment_id AND status = 'refunded')`,
    [newsId],
  );
  if (news) await sendNews(context, news.phone, asSms(wordNotification(context, news, news.language)));
}

/** A job is tried for about a day. */
export const pruneCounterNews = pruning('counter_news', 'created_at < $1', 7 * MINUTES_PER_DAY);
