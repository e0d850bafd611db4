import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { useT } from '@/lib/i18n/language';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Empty
      tone="danger"
      title={t('errors.internal')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
    />
  );
}
