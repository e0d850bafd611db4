import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { useT } from '@/lib/i18n/language';

export function NotFoundScreen(): ReactNode {
  const t = useT();
  return (
    <Screen>
      <Empty
        icon={Compass}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
