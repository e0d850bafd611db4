import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { openThread, ThreadStatus } from '@intercity/core/contract/support/threads';
import { tidyLine } from '@intercity/core/rules/text';
import { transact, type Context, type Tx } from '../../../kernel/context';
import { found, invalidField, Refusal } from '../../../lib/refusal';
import {
  assertOwnPhotos,
  eraseUserPhotos,
  lockAccount,
  lockLiveAccount,
  notify,
  recordStaffAction,
  storePhoto,
} from '../../identity';
import { findPayment, readShownOrder } from '../../sales';
import { supportReplied, threadClosed } from './threads.notices';
import { PREVIEW_LENGTH, readThread } from './thread-views.service';

// A thread is written under its author's lock.

type NewThread = ParsedRequestOf<typeof openThread>['body'];
type Draft = Pick<NewThread, 'text' | 'photoId'>;

async function setStatus(tx: Tx, threadId: string, status: ThreadStatus): Promise<boolean> {
  const changed = await tx.db.run(
    `UPDATE support_threads SET status = $2, status_since = $3 WHERE id = $1 AND status <> $2`,
    [threadId, status, tx.now()],
  );
  return changed > 0;
}

async function addMessage(
  tx: Tx,
  threadId: string,
  sender: { id: string; isSupport: boolean },
  { text, photoId }: Draft,
): Promise<void> {
  if (photoId) await assertOwnPhotos(tx, { userId: sender.id }, [photoId]);
  await setStatus(tx, threadId, sender.isSupport ? 'answered' : 'open');
  await tx.db.run(
    `INSERT INTO support_messages (thread_id, sender_id, from_support, text, photo_id, sent_at) VALUES ($1, $2, $3, $4, $5, $6)`,
    [threadId, sender.id, sender.isSupport, text, photoId ?? null, tx.now()],
  );
}

/** Locks a thread, and returns its author's id. */
async function lockThread(tx: Tx, threadId: string): Promise<string> {
  const { userId } = found(
    await tx.db.maybe<{ userId: string }>(`SELECT user_id FROM support_threads WHERE id = $1`, [threadId]),
  );
  return found((await lockAccount(tx, userId)) && userId);
}

/** A thread about a payment is also about the order that it paid for. */
async function orderInQuestion(tx: Tx, userId: string, { orderId, paymentId }: NewThread): Promise<string | null> {
  if (!paymentId) return orderId ? (await readShownOrder(tx, userId, orderId)).id : null;
  const payment = await findPayment(tx, paymentId);
  const { parts } = found(payment?.userId === userId && payment);
  if (orderId && !parts.some((part) => part.orderId === orderId)) throw invalidField('orderId', 'invalid');
  return orderId ?? parts[0].orderId;
}

export async function storeThreadPhoto(context: Context, userId: string, file: Buffer): Promise<string> {
  const photoId = await storePhoto(context, { userId }, file);
  // An upload is slow, and the account may have been erased meanwhile.
  await transact(context, async (tx) => {
    if (!(await lockAccount(tx, userId))) await eraseUserPhotos(tx, userId);
  });
  return photoId;
}

export async function startThread(tx: Tx, userId: string, draft: NewThread): Promise<string> {
  await lockLiveAccount(tx, userId);
  const { id } = await tx.db.one<{ id: string }>(
    `INSERT INTO support_threads (user_id, order_id, payment_id, status_since, created_at) VALUES ($1, $2, $3, $4, $4) RETURNING id`,
    [userId, await orderInQuestion(tx, userId, draft), draft.paymentId ?? null, tx.now()],
  );
  await addMessage(tx, id, { id: userId, isSupport: false }, draft);
  return id;
}

export async function followUp(tx: Tx, userId: string, threadId: string, draft: Draft): Promise<void> {
  found((await lockThread(tx, threadId)) === userId);
  await addMessage(tx, threadId, { id: userId, isSupport: false }, draft);
}

export async function reply(tx: Tx, agentId: string, threadId: string, text: string): Promise<void> {
  const authorId = await lockThread(tx, threadId);
  const letters = [...tidyLine(text)];
  const preview = letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
  await notify(tx, authorId, supportReplied, { preview }, { screen: 'thread', id: threadId });
  await recordStaffAction(tx, agentId, 'thread.answer', threadId);
  await addMessage(tx, threadId, { id: agentId, isSupport: true }, { text });
}

export async function endThread(tx: Tx, agentId: string, threadId: string, expectedMessages = Infinity): Promise<void> {
  const authorId = await lockThread(tx, threadId);
  if ((await readThread(tx, threadId)).messages.length > expectedMessages) throw new Refusal('unread_message');
  if (!(await setStatus(tx, threadId, 'closed'))) return;
  await notify(tx, authorId, threadClosed, {}, { screen: 'thread', id: threadId });
  await recordStaffAction(tx, agentId, 'thread.close', threadId);
}

export async function eraseThreads({ db }: Tx, userId: string): Promise<void> {
  await db.run(`DELETE FROM support_threads WHERE user_id = $1`, [userId]);
}
