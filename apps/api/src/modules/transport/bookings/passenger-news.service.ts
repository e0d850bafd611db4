import type { Language } from '@intercity/core/contract/fields';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import type { Context, Tx } from '../../../context';
import { pruning } from '../../../pruning';
import { asSms, notify, sendNews, wordNotification, type Notice } from '../../identity';
import type { StoredOrder } from '../../sales';
import type { TripNews } from './trip-news.notices';

export const COUNTER_SMS_JOB = 'counter-sale-sms';

export function newsOf({ subject, startsAt, isFreeToCancel, status, paidAt, userId }: StoredOrder): TripNews {
  const paidWith = userId === null ? 'cash' : 'wallet';
  return { subject, startsAt, isFreeToCancel: isFreeToCancel && status !== 'used', paidWith: paidAt ? paidWith : null };
}

/** Someone who bought at the counter has no account, and gets only the SMS, if they left a number. */
export async function tellBuyer<Facts>(tx: Tx, order: StoredOrder, notice: Notice<Facts>, facts: Facts): Promise<void> {
  if (order.userId !== null) return notify(tx, order.userId, notice, facts, { screen: order.kind, id: order.id });
  const news = await tx.db.maybe<{ id: string }>(
    `INSERT INTO counter_news (sale_id, key, facts, created_at)
     SELECT id, $2, $3, $4 FROM counter_sales WHERE id = $1 AND phone IS NOT NULL RETURNING id`,
    [order.id, notice.key, JSON.stringify(facts), tx.now()],
  );
  if (news) await tx.jobs.send(tx.db, COUNTER_SMS_JOB, news.id);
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
