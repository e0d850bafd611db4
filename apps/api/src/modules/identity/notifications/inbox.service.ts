import type { ParsedRequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import type { listNotifications, Notification } from '@intercity/core/contract/identity/notifications';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime } from '../../../db/paging';
import type { Caller } from '../../../kernel/route';
import { wordNotification } from './notify.service';

type StoredNotification = Omit<Notification, 'title' | 'body' | 'sentAt'> & { facts: unknown; createdAt: string };

async function countUnread({ db }: Scope, userId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL`,
    [userId],
  );
  return count;
}

export async function readInbox(
  scope: Scope,
  reader: Caller,
  { lang = reader.language, ...request }: ParsedRequestOf<typeof listNotifications>['query'],
): Promise<ResponseOf<typeof listNotifications>> {
  const { items, nextCursor } = await pageByTime(request, (from) =>
    scope.db.many<StoredNotification>(
      `SELECT id, kind, key, facts, link, created_at, read_at FROM notifications
       WHERE user_id = $4 AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, reader.id],
    ),
  );
  return {
    items: items.map(({ facts, createdAt, ...notification }) => ({
      ...notification,
      ...wordNotification(scope, { key: notification.key, facts }, lang),
      sentAt: createdAt,
    })),
    nextCursor,
    unreadCount: await countUnread(scope, reader.id),
  };
}

/** Returns how many are still unread. */
export async function markRead(
  scope: Scope,
  userId: string,
  { ids, about }: { ids?: string[]; about?: string },
): Promise<number> {
  await scope.db.run(
    `UPDATE notifications SET read_at = $3 WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid[] IS NULL OR id = ANY($2))
       AND ($4::text IS NULL OR link ->> 'id' = $4)`,
    [userId, ids ?? null, scope.now(), about ?? null],
  );
  return countUnread(scope, userId);
}

export async function eraseNotifications({ db }: Tx, userId: string): Promise<void> {
  await db.run(`DELETE FROM notifications WHERE user_id = $1`, [userId]);
}
