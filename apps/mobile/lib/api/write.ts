import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import { useSession } from '../session/store';
import { uuid } from '../uuid';
import { ApiError } from './api-error';
import { markStale, reloadStale, type Effects } from './changes';
import { api } from './client';

export interface WriteEffects<C extends Call> extends Effects {
  /** Stores the answer with `cacheAnswer`, which spares those reads their reload. */
  updates?: (answer: ResponseOf<C>, request: RequestOf<C>) => void;
}

/** The writes that the server may or may not have made, by what the user meant. */
const unanswered = new Map<string, { idempotencyKey: string; request: unknown }>();

useSession.subscribe(({ user }, before) => {
  if (before.user && !user) unanswered.clear();
});

/** A field named `expected…` quotes the screen, and the write itself may since have changed what the screen shows. */
function intentOf({ method, path }: Call, request: unknown): string {
  return JSON.stringify([method, path, request], (name, value: unknown) =>
    name.startsWith('expected') ? undefined : value,
  );
}

/** A 401 or a 429 comes before the server has looked at the key, and so says nothing of an earlier try. */
function isClearRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500 && ![401, 429].includes(error.status);
}

async function sendOnce<C extends Call>(call: C, request: RequestOf<C>): Promise<ResponseOf<C>> {
  const intent = intentOf(call, request);
  const first = unanswered.get(intent) ?? { idempotencyKey: uuid(), request };
  unanswered.set(intent, first);
  const earlier = [...unanswered.keys()];
  try {
    const answer = await api(call, first.request as RequestOf<C>, { idempotencyKey: first.idempotencyKey });
    // This write may have undone an earlier one, which is a new write if it is made again.
    for (const settled of earlier) unanswered.delete(settled);
    return answer;
  } catch (error) {
    if (isClearRefusal(error)) unanswered.delete(intent);
    else unanswered.set(intent, first);
    throw error;
  }
}

/**
 * Makes a write that the user asked for. Asked again after a lost answer, it repeats the first request under the same
 * key, and so gets the first result. What it changes reloads after a failure too, which often means a stale screen.
 */
export async function write<C extends Call>(
  call: C,
  request: RequestOf<C>,
  { updates, ...effects }: WriteEffects<C> = {},
): Promise<ResponseOf<C>> {
  try {
    const answer = await sendOnce(call, request).finally(() => markStale(effects));
    updates?.(answer, request);
    return answer;
  } finally {
    void reloadStale(effects);
  }
}
