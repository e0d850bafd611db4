import { listNotifications, markNotificationsRead } from '@intercity/core/contract/identity/notifications';
import {
  getThread,
  listThreads,
  openThread,
  writeToSupport,
  type Thread,
} from '@intercity/core/contract/support/threads';
import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';
import { write } from '@/lib/api/write';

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

/** What support said last has been read once its thread shows it, so the bell need not say it again. */
export function useMarkSeen(thread: Thread | undefined): void {
  const about = thread?.status === 'open' ? undefined : thread?.id;
  const latest = `${thread?.status} ${thread?.messages.length}`;
  useEffect(() => {
    if (about) write(markNotificationsRead, { body: { about } }, { invalidates: [listNotifications] }).catch(noop);
  }, [about, latest]);
}
