import { listNotifications, type Notification } from '@intercity/core/contract/identity/notifications';
import { QueryObserver, queryOptions } from '@tanstack/react-query';
import * as z from 'zod';
import { keyOf, queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { currentLanguage } from '@/lib/i18n/language';
import { createStored, whenRestored } from '@/lib/stored';
import type { PushGateway } from './push-gateway.types';

export const LATEST = { query: { limit: 20 } };
const POLL_MS = 15_000;

const seen = z.object({ userId: z.string().nullable(), ids: z.array(z.string()) });
/** Null until this phone has seen the user's list once: what came before signing in is not news. */
const useSeen = createStored('seen-notifications', seen, { userId: null, ids: [] });

const INBOX = queryOptions({
  queryKey: keyOf(listNotifications, LATEST),
  queryFn: ({ signal }) =>
    api(listNotifications, { query: { ...LATEST.query, lang: currentLanguage() } }, { signal, conditional: true }),
});

/** Gives each notification once, oldest first, also across restarts. */
function takeNews(userId: string, latest: Notification[]): Notification[] {
  const before = useSeen.getState();
  const isKnownUser = before.userId === userId;
  const known = isKnownUser ? before.ids : [];
  const news = latest.filter(({ id }) => !known.includes(id));
  useSeen.setState({ userId, ids: [...news.map(({ id }) => id), ...known].slice(0, 2 * LATEST.query.limit) });
  return isKnownUser ? news.reverse() : [];
}

/** The gateway's common part, which polls while the app is in view. `alert` is what a platform does beyond listing. */
export function pollingGateway(alert: (notification: Notification) => Promise<void>): PushGateway {
  let listener: ((notification: Notification) => void) | undefined;
  let stop: (() => void) | undefined;

  async function deliver(userId: string, latest: Notification[]): Promise<void> {
    await whenRestored(useSeen);
    for (const notification of takeNews(userId, latest)) {
      listener?.(notification);
      await alert(notification);
    }
  }

  return {
    register(userId) {
      stop?.();
      const observer = new QueryObserver(queryClient, {
        ...INBOX,
        refetchInterval: POLL_MS,
        notifyOnChangeProps: ['data'],
      });
      stop = observer.subscribe(({ data }) => void (data && deliver(userId, data.items)));
      return Promise.resolve();
    },
    onMessage(next) {
      listener = next;
    },
    fetchNow: async (userId) => deliver(userId, (await queryClient.query({ ...INBOX, staleTime: 0 })).items),
    unregister: () => Promise.resolve(stop?.()),
  };
}
