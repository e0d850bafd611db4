import {
  getThread,
  listThreads,
  openThread,
  writeToSupport,
  type Thread,
} from '@intercity/core/contract/support/threads';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';

export const THREAD_POLL_MS = 5000;

function cacheThread(thread: Thread): void {
  cacheAnswer(getThread, { params: { id: thread.id } }, thread, { keep: true });
}

export function useThreads(): Paged<typeof listThreads> {
  return useApiPages(listThreads, { query: {} }, { keep: true });
}

export function useThread(id: string): Read<typeof getThread> {
  return useApiQuery(getThread, { params: { id } }, { keep: true, poll: THREAD_POLL_MS });
}

export function useOpenThread(): Write<typeof openThread> {
  return useApiMutation(openThread, { updates: cacheThread, invalidates: [listThreads] });
}

export function useWriteToSupport(): Write<typeof writeToSupport> {
  return useApiMutation(writeToSupport, { updates: cacheThread, invalidates: [listThreads] });
}
