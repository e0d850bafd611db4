import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { useT } from '@/lib/i18n/language';

export function NotificationsScreen(): ReactNode {
  const t = useT();
  return <Screen title={t('home.notifications')} />;
}
