import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { Card } from './Card';
import { Stack } from './Layout';
import { colors, radius } from './tokens';

export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactNode {
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const t = useT();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="45%" height={20} />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ block: { borderRadius: radius.small, backgroundColor: colors.track } });
