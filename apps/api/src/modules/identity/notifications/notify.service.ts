import type { Language } from '@intercity/core/contract/common/fields';
import type { NotificationLink } from '@intercity/core/contract/identity/notifications';
import type { Context, Scope, Tx } from '../../../kernel/context';
import { sendNews } from '../sms/sending.service';
import type { Notice, NoticeText } from './notice';
import { asSms } from './wording';

export const SMS_JOB = 'notification-sms';

/**
 * Records a notification and queues its SMS, in the transaction that causes it. A counter sale and a deleted account
 * have no one to tell. A kind that the user turned off is stored as read, so that it is in the list but alerts no one.
 */
export async function notify<Facts>(
  tx: Tx,
  userId: string | null,
  notice: Notice<Facts>,
  facts: Facts,
  link: NotificationLink | null,
): Promise<void> {
  if (userId === null) return;
  // No toggle may leave a traveller waiting for a coach that was cancelled or moved.
  const isCompulsory = notice.kind === 'trip' && notice.bySms === true;
  const insert = `INSERT INTO notifications (user_id, kind, key, facts, link, created_at, read_at)
     SELECT id, $2::text, $3, $4, $5, $6::timestamptz, CASE WHEN notif_prefs ->> $2::text = 'false' AND NOT $7 THEN $6::timestamptz END
     FROM users WHERE id = $1 AND phone IS NOT NULL RETURNING id, read_at`;
  const values = [
    userId,
    notice.kind,
    notice.key,
    JSON.stringify(facts),
    link && JSON.stringify(link),
    tx.now(),
    isCompulsory,
  ];
  if (!notice.bySms) return tx.db.write(insert, values);
  const stored = await tx.db.maybe<{ id: string; readAt: string | null }>(insert, values);
  if (stored?.readAt === null) await tx.jobs.send(tx.db, SMS_JOB, stored.id);
}

export function wordNotification(
  { modules }: Scope,
  { key, facts }: { key: string; facts: unknown },
  language: Language,
): NoticeText {
  const notice = modules.flatMap((module) => module.notices ?? []).find((known) => known.key === key);
  if (!notice) throw new Error(`No module lists the notice ${key}`);
  return notice.text[language](facts as never);
}

export async function sendNotificationSms(context: Context, notificationId: string): Promise<void> {
  const row = await context.db.maybe<{ key: string; facts: unknown; phone: string; language: Language }>(
    `SELECT n.key, n.facts, u.phone, u.language FROM notifications n JOIN users u ON u.id = n.user_id WHERE n.id = $1 AND u.phone IS NOT NULL`,
    [notificationId],
  );
  if (row) await sendNews(context, row.phone, asSms(wordNotification(context, row, row.language)));
}
