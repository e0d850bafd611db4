import { listNotifications, markNotificationsRead } from '@intercity/core/contract/identity/notifications';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { announceNews } from '@/lib/api/changes';
import { useApiMutation } from '@/lib/api/hooks';
import { useUser } from '@/lib/session/user';
import { linkHref, useTap } from './links';
import { pushGateway } from './push-gateway';

export function NotificationRunner(): ReactNode {
  const { id: userId } = useUser();
  const { tap } = useTap();
  const { mutate: markRead } = useApiMutation(markNotificationsRead, { invalidates: [listNotifications] });

  useEffect(() => {
    pushGateway.onMessage(({ sentAt }) => void announceNews(sentAt));
    void pushGateway.register(userId);
    return () => void pushGateway.unregister();
  }, [userId]);

  useEffect(() => {
    if (!tap) return;
    useTap.setState({ tap: null });
    if (tap.notificationId) markRead({ body: { ids: [tap.notificationId] } });
    router.push(tap.link ? linkHref(tap.link) : (tap.href ?? '/notifications'));
  }, [markRead, tap]);

  return null;
}
