import type { Trip } from '@intercity/core/contract/transport/trips';
import { dayOf, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { allStops, expectedDeparture } from '@intercity/core/rules/transport/stops';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';

/** Each stop with its expected time and its place. The first one after midnight names its day. */
export function StopTimeline({ trip }: { trip: Trip }): ReactNode {
  const format = useFormat();
  const stops = allStops(trip);
  const timeAt = (index: number): Instant => plusMinutes(expectedDeparture(trip), stops[index]?.afterMin ?? 0);
  return (
    <View role="list">
      {stops.map(({ city, place, placeAr }, index) => {
        const isLast = index === stops.length - 1;
        const isEnd = index === 0 || isLast;
        const startsDay = dayOf(timeAt(index)) !== dayOf(timeAt(index - 1));
        const where = format.stopPlace(format.place(trip.carrier, place), placeAr) || format.office(trip.carrier, city);
        const note = [startsDay && format.day(timeAt(index)), where].filter(Boolean).join(' · ');
        return (
          <Inline key={city} role="listitem" gap="md" align="stretch">
            <Text weight={isEnd ? 'bold' : 'regular'} style={styles.time}>
              {format.time(timeAt(index))}
            </Text>
            <View style={styles.rail}>
              <View style={[styles.dot, isEnd && styles.end]} />
              {!isLast && <View style={styles.road} />}
            </View>
            <Stack gap="none" grow style={!isLast && styles.between}>
              <Text weight={isEnd ? 'bold' : 'regular'}>{format.town(city)}</Text>
              {note !== '' && (
                <Text variant="caption" color="muted">
                  {note}
                </Text>
              )}
            </Stack>
          </Inline>
        );
      })}
    </View>
  );
}

const DOT = 12;
const ABOVE_DOT = 5;
const styles = StyleSheet.create({
  time: { minWidth: '18%', flexShrink: 0 },
  rail: { alignItems: 'center', paddingTop: ABOVE_DOT },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.action },
  end: { backgroundColor: colors.action },
  road: { flex: 1, width: 2, marginBottom: -ABOVE_DOT, backgroundColor: colors.border },
  between: { paddingBottom: space.sm },
});
