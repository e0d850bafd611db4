import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/call';
import { cacheAnswer, keyOf, queryClient } from '@/lib/api/cache';

/** Stores a list's items as the answers of their own call. One that came while the list was on its way is newer, and stays. */
export function keepEach<C extends Call>(call: C, items: (ResponseOf<C> & { id: string })[], askedAt: number): void {
  for (const item of items) {
    const request = { params: { id: item.id } } as RequestOf<C>;
    if ((queryClient.getQueryState(keyOf(call, request))?.dataUpdatedAt ?? 0) < askedAt)
      cacheAnswer(call, request, item, { keep: true });
  }
}
