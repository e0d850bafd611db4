import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { useApiQuery } from '@/lib/api/hooks';
import { useLanguage, useT } from '@/lib/i18n/language';
import { LATEST } from './inbox-watch';

export function NotificationBell(): ReactNode {
  const t = useT();
  // Asked exactly as the inbox's poll asks, so that an unchanged list is not sent again.
  const query = { ...LATEST.query, lang: useLanguage() };
  const unread = useApiQuery(listNotifications, { query }, { poll: false }).data?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      badge={unread}
      label={unread > 0 ? t('profile.inbox.bell', { unread }) : t('home.notifications')}
      onPress={() => router.push('/notifications')}
    />
  );
}
