import {
  listNotifications,
  markNotificationsRead,
  type Notification,
} from '@intercity/core/contract/identity/notifications';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import CheckCheck from 'lucide-react-native/icons/check-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useApiMutation, useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { AlertSettingsNotice } from './AlertSettingsNotice';
import { linkHref } from './links';

const ICONS = { trip: Bus, rental: CarFront, promo: Tag, support: LifeBuoy };

function NotificationCard({ notification, onRead }: { notification: Notification; onRead: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { kind, title, body, link, sentAt } = notification;
  const isUnread = notification.readAt === null;
  const open = (): void => {
    if (isUnread) onRead();
    if (link) router.push(linkHref(link));
  };
  return (
    <Card onPress={link || isUnread ? open : undefined}>
      <Inline gap="md" align="flex-start">
        <IconTile of={link?.screen === 'payment' ? Wallet : ICONS[kind]} tone={isUnread ? 'success' : undefined} />
        <Stack gap="xs" grow>
          <Text variant="strong">{title}</Text>
          <Text color="mutedOnTint" userText={notification.link?.screen === 'thread'}>
            {body}
          </Text>
          <Inline justify="space-between">
            <Text variant="caption" color="muted">
              {format.dayTime(sentAt)}
            </Text>
            {isUnread && <Pill tone="success" label={t('profile.inbox.unread')} />}
          </Inline>
        </Stack>
      </Inline>
    </Card>
  );
}

export function NotificationsScreen(): ReactNode {
  const t = useT();
  const notifications = useApiPages(listNotifications, { query: { lang: useLanguage() } }, { keep: true });
  const markRead = useApiMutation(markNotificationsRead, { invalidates: [listNotifications] });
  const readAll = Boolean(notifications.data?.unreadCount) && (
    <IconButton icon={CheckCheck} label={t('profile.inbox.readAll')} onPress={() => markRead.mutate({ body: {} })} />
  );
  return (
    <Screen title={t('home.notifications')} action={readAll} onRefresh={reloadScreen}>
      <AlertSettingsNotice />
      <ErrorBanner error={markRead.error} />
      <PagedList
        query={notifications}
        empty={<Empty icon={Bell} title={t('profile.inbox.none')} message={t('profile.inbox.noneHint')} />}
      >
        {(notification) => (
          <NotificationCard
            notification={notification}
            onRead={() => markRead.mutate({ body: { ids: [notification.id] } })}
          />
        )}
      </PagedList>
    </Screen>
  );
}
