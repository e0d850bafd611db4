import type { Call } from '@intercity/core/contract/common/call';
import type { Instant } from '@intercity/core/rules/time';
import type { Query } from '@tanstack/react-query';
import { lastServerTime } from '../clock';
import { queryClient } from './cache';

/**
 * How one area tells the others what has changed, without knowing their reads.
 * - `orders`: an order was made, changed or ended.
 * - `payments`: money has moved, so there is a ticket or a receipt to keep on the phone.
 * - `points`: the loyalty balance has changed.
 */
export type Topic = (typeof TOPICS)[number];
const TOPICS = ['orders', 'payments', 'points'] as const;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { follows?: Topic[] };
  }
}

export interface Effects {
  /** The reads, of this area or a lower one, whose answers change. */
  invalidates?: Call[];
  /** Reaches every read that `follows` one of these. */
  changes?: Topic[];
}

function isTouched({ queryKey, meta }: Query, { invalidates = [], changes = [] }: Effects): boolean {
  return (
    invalidates.some(({ path }) => path === queryKey[0]) || changes.some((topic) => meta?.follows?.includes(topic))
  );
}

const markedAt = new Map<Topic, Instant>();

/** `knownSince` is when the phone learnt of the change, by its own clock. Answers that came later stay fresh. */
export function markStale(effects: Effects, knownSince = Infinity): void {
  for (const topic of effects.changes ?? []) markedAt.set(topic, lastServerTime());
  void queryClient.invalidateQueries({
    predicate: (query) => query.state.dataUpdatedAt <= knownSince && isTouched(query, effects),
    refetchType: 'none',
  });
}

/** Reloads what is in view, unless it got a new answer since `markStale`. The rest reloads when it is next shown. */
export function reloadStale(effects: Effects): Promise<void> {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.isInvalidated && isTouched(query, effects),
  });
}

/** For a change that the app learns of without making it, such as a wallet's confirmation. */
export function announce(...changes: Topic[]): Promise<void> {
  markStale({ changes });
  return reloadStale({ changes });
}

/** A notification may mean any change, but one that the app has acted on since needs no second reload. */
export function announceNews(sentAt: Instant): Promise<void> {
  return announce(...TOPICS.filter((topic) => sentAt >= (markedAt.get(topic) ?? '')));
}
