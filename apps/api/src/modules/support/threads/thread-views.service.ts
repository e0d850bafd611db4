import type { Page } from '@intercity/core/contract/common/fields';
import type { PhotoSize } from '@intercity/core/contract/identity/photos';
import type { Message, Thread, ThreadStatus, ThreadSummary } from '@intercity/core/contract/support/threads';
import type { Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { readPhoto } from '../../identity';

export const PREVIEW_LENGTH = 140;
/** SQL for the contract's `customer`, from `users u`. */
export const CUSTOMER_JSON = `json_build_object('id', u.id, 'name', u.name, 'phone', u.phone)`;

const SELECT_THREADS = `
  SELECT t.id, ${CUSTOMER_JSON} AS customer, t.status, t.status_since, t.order_id, t.payment_id, o.subject, t.created_at,
         (SELECT left(text, ${PREVIEW_LENGTH}) || CASE WHEN length(text) > ${PREVIEW_LENGTH} THEN '…' ELSE '' END
          FROM support_messages WHERE thread_id = t.id ORDER BY position LIMIT 1) AS preview
  FROM support_threads t JOIN users u ON u.id = t.user_id LEFT JOIN orders o ON o.id = t.order_id`;

/** With an author, anyone else's thread is missing. */
export async function readThread({ db }: Scope, threadId: string, authorId?: string): Promise<Thread> {
  const thread = found(
    await db.maybe<ThreadSummary>(`${SELECT_THREADS} WHERE t.id = $1 AND ($2::uuid IS NULL OR t.user_id = $2)`, [
      threadId,
      authorId ?? null,
    ]),
  );
  const messages = await db.many<Message>(
    `SELECT id, from_support, text, photo_id, sent_at FROM support_messages WHERE thread_id = $1 ORDER BY position`,
    [threadId],
  );
  return { ...thread, messages };
}

export async function readThreadPhoto(scope: Scope, reader: Caller, photoId: string, size: PhotoSize): Promise<Buffer> {
  found(
    await scope.db.maybe<{ id: string }>(
      `SELECT id FROM photos WHERE id = $1 AND (user_id = $2 OR ($3 AND EXISTS (SELECT FROM support_messages WHERE photo_id = $1)))`,
      [photoId, reader.id, reader.roles.includes('support')],
    ),
  );
  return readPhoto(scope, photoId, size);
}

async function pageOfThreads(
  { db }: Scope,
  request: PageRequest,
  [column, value]: ['user_id' | 'status', string],
  first: 'newest' | 'oldest',
): Promise<Page<ThreadSummary>> {
  const [beyond, direction] = first === 'oldest' ? ['>', 'ASC'] : ['<', 'DESC'];
  const page = await pageByTime(
    request,
    async (from) => {
      const threads = await db.many<ThreadSummary>(
        `${SELECT_THREADS} WHERE t.${column} = $4 AND (t.status_since, t.id) ${beyond} ($1, $2)
         ORDER BY t.status_since ${direction}, t.id ${direction} LIMIT $3`,
        [...from, value],
      );
      return threads.map((thread) => ({ id: thread.id, createdAt: thread.statusSince, thread }));
    },
    first,
  );
  return { ...page, items: page.items.map(({ thread }) => thread) };
}

export function threadsOf(scope: Scope, userId: string, request: PageRequest): Promise<Page<ThreadSummary>> {
  return pageOfThreads(scope, request, ['user_id', userId], 'newest');
}

export function queuedThreads(
  scope: Scope,
  request: PageRequest & { status: ThreadStatus },
): Promise<Page<ThreadSummary>> {
  return pageOfThreads(scope, request, ['status', request.status], request.status === 'open' ? 'oldest' : 'newest');
}

export function threadsAbout({ db }: Scope, orderId: string): Promise<ThreadSummary[]> {
  return db.many<ThreadSummary>(`${SELECT_THREADS} WHERE t.order_id = $1 ORDER BY t.created_at`, [orderId]);
}
