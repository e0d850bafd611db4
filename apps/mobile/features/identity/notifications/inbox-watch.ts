import { listNotifications, type Notification } from '@intercity/core/contract/identity/notifications';
import { QueryObserver } from '@tanstack/react-query';
import * as z from 'zod';
import { keyOf, queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { currentLanguage } from '@/lib/i18n/language';
import { createStored } from '@/lib/stored';
import type { PushGateway } from './push-gateway.types';

export const LATEST = { query: { limit: 20 } };
const POLL_MS = 15_000;

const seen = z.object({ userId: z.string().nullable(), ids: z.array(z.string()) });
/** Null until this phone has seen the user's list once: what came before signing in is not news. */
const useSeen = createStored('seen-notifications', seen, { userId: null, ids: [] });

function takeNews(userId: string, latest: Notification[]): Notification[] {
  const before = useSeen.getState();
  useSeen.setState({ userId, ids: latest.map(({ id }) => id) });
  return before.userId === userId ? latest.filter(({ id }) => !before.ids.includes(id)).reverse() : [];
}

/** Polls while the app is in view, and reports each notification once, also across restarts. Returns its stop. */
function watchInbox(userId: string, onNews: (notification: Notification) => void): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: keyOf(listNotifications, LATEST),
    queryFn: ({ signal }) =>
      api(listNotifications, { query: { ...LATEST.query, lang: currentLanguage() } }, { signal, conditional: true }),
    refetchInterval: POLL_MS,
    notifyOnChangeProps: ['data'],
  });
  const restored = Promise.resolve(useSeen.persist.rehydrate());
  return observer.subscribe(({ data }) => {
    if (data) void restored.then(() => takeNews(userId, data.items).forEach(onNews));
  });
}

/** The gateway's common part: `alert` is what a platform does about a notification, beyond listing it. */
export function pollingGateway(alert: (notification: Notification) => void): PushGateway {
  let listener: ((notification: Notification) => void) | undefined;
  let stop: (() => void) | undefined;
  return {
    register(userId) {
      stop?.();
      stop = watchInbox(userId, (notification) => {
        alert(notification);
        listener?.(notification);
      });
      return Promise.resolve();
    },
    onMessage(next) {
      listener = next;
    },
    unregister: () => Promise.resolve(stop?.()),
  };
}
