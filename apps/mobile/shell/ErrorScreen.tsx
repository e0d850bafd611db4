import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Direction } from '@/components/Direction';
import { Empty } from '@/components/Empty';
import { Stack } from '@/components/Layout';
import { colors, sizes, space } from '@/components/tokens';
import { reportCrash } from '@/lib/account/crash-reports';
import { useT } from '@/lib/i18n/language';
import { restartAtHome } from '@/lib/restart';

/** Stands in for the whole app, so it can use no provider and no navigator. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  useEffect(() => reportCrash(error), [error]);
  return (
    <Direction style={styles.page}>
      <Stack style={styles.column}>
        <Empty icon={TriangleAlert} tone="danger" title={t('common.crash.title')} message={t('common.crash.message')} />
        <Button label={t('common.goHome')} onPress={restartAtHome} />
        <Button variant="secondary" label={t('common.retry')} onPress={() => void retry()} />
      </Stack>
    </Direction>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', padding: space.xl },
});
