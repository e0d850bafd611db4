import type { CarrierPage, TrackRecord } from '@intercity/core/contract/transport/carriers';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Stars } from '@/components/Rating';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

function Share({ label, percent, count }: { label: string; percent: number | null; count: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Stack role="group" aria-label={label} gap="none" style={styles.share}>
      <Text variant="label" weight="semibold" color="mutedOnInk">
        {label}
      </Text>
      <Text variant={percent === null ? 'strong' : 'hero'} color="surface">
        {percent === null ? t('search.record.tooFew') : format.code(t('search.record.percent', { percent }))}
      </Text>
      <Text variant="caption" color="mutedOnInk">
        {t('search.record.basis', { count })}
      </Text>
    </Stack>
  );
}

/** For a hero. */
export function RecordFigures({ record }: { record: TrackRecord }): ReactNode {
  const t = useT();
  return (
    <>
      <Inline align="stretch" wrap>
        <Share label={t('search.compare.rows.punctuality')} percent={record.onTimePercent} count={record.departures} />
        <Share label={t('search.compare.rows.cancellations')} percent={record.cancelledPercent} count={record.trips} />
      </Inline>
      <Text variant="caption" color="mutedOnInk">
        {t('search.record.method')}
      </Text>
    </>
  );
}

export function RatingBreakdown({
  carrier: { ratingAvg, ratingCount, starCounts },
}: {
  carrier: CarrierPage;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const bars = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <Card>
      <Inline gap="xl">
        <Stack gap="none" align="center">
          <Text variant="amount">{format.number(ratingAvg, 1)}</Text>
          <Stars value={Math.floor(ratingAvg + 0.25)} />
          <Text variant="label" color="muted">
            {t('common.reviews', { count: ratingCount })}
          </Text>
        </Stack>
        <Stack gap="xs" grow>
          {bars.map(({ stars, count }) => (
            <Inline
              key={stars}
              gap="xs"
              accessible
              role="img"
              aria-label={format.list([t('common.outOfFive', { score: stars }), t('common.reviews', { count })])}
            >
              <Text variant="caption" color="mutedOnTint">
                {stars}
              </Text>
              <Icon of={Star} size={10} color="muted" filled />
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
              </View>
              <Text variant="caption" color="muted" align="end" style={styles.count}>
                {format.number(count)}
              </Text>
            </Inline>
          ))}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  share: {
    flexGrow: 1,
    minWidth: '44%',
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inkRaised,
  },
  track: { flex: 1, flexDirection: 'row', height: 8, borderRadius: radius.pill, backgroundColor: colors.divider },
  bar: { borderRadius: radius.pill, backgroundColor: colors.star },
  count: { minWidth: 26 },
});
