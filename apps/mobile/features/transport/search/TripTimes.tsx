import { dayOf, instantAt, MINUTES_PER_DAY, minutesBetween, type Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Direction } from '@/components/Direction';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius } from '@/components/tokens';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

interface Span {
  departAt: Instant;
  arriveAt: Instant;
}

/** The arrival time, with "+1" when it falls on the next day. Mirrored, the two would read as one number. */
export function Arrival({ departAt, arriveAt, variant }: Span & { variant: 'title' | 'strong' }): ReactNode {
  const t = useT();
  const format = useFormat();
  const days = minutesBetween(instantAt(dayOf(departAt)), instantAt(dayOf(arriveAt))) / MINUTES_PER_DAY;
  return (
    <Direction value="ltr" style={styles.arrival}>
      <Text variant={variant}>{format.time(arriveAt)}</Text>
      {days > 0 && (
        <Text
          role="img"
          aria-label={t('search.trip.daysLater', { count: days })}
          variant="caption"
          weight="bold"
          tone="warning"
        >
          {format.code(`+${days}`)}
        </Text>
      )}
    </Direction>
  );
}

export function TripTimes({ departAt, arriveAt }: Span): ReactNode {
  const format = useFormat();
  return (
    <Inline gap="xs" wrap style={styles.times}>
      <Text variant="title">{format.time(departAt)}</Text>
      <Stack gap="none" style={styles.between}>
        <Text variant="caption" color="muted" align="center">
          {format.duration(minutesBetween(departAt, arriveAt))}
        </Text>
        <Inline gap="none" style={styles.road}>
          <View style={styles.stop} />
          <View style={styles.line} />
          <View style={[styles.stop, styles.end]} />
        </Inline>
      </Stack>
      <Arrival variant="title" departAt={departAt} arriveAt={arriveAt} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  times: { flexShrink: 1 },
  arrival: { flexDirection: 'row', alignItems: 'flex-start', gap: 1 },
  between: { minWidth: 52 },
  road: { paddingBottom: 6 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  stop: { width: 6, height: 6, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.muted },
  end: { backgroundColor: colors.muted },
});
