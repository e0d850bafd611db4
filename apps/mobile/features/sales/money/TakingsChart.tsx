import type { DayRange, Money } from '@intercity/core/contract/sales/money';
import { barsOf, type Bar } from '@intercity/core/rules/sales/takings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

const MOST_BARS = 31;
const DOT = 10;
const percent = (share: number): DimensionValue => `${Math.max(share, 0) * 100}%`;

function Figures({ bars }: { bars: Bar[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  return [...bars]
    .reverse()
    .map(({ from, to, takingsMRU, filled, offered }) => (
      <Row
        key={from}
        flat
        title={from === to ? format.day(from) : `${format.dayMonth(from)} – ${format.dayMonth(to)}`}
        subtitle={
          offered > 0
            ? t('company.money.seatsOf', { filled: format.number(filled), offered: format.number(offered) })
            : undefined
        }
        trailing={<Text weight="semibold">{format.money(takingsMRU)}</Text>}
      />
    ));
}

/** A bar for each day's takings, and a dot for the share of its seats that were filled. */
export function TakingsChart({ money, period }: { money: Money; period: DayRange }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [showsFigures, setShowsFigures] = useState(false);
  const bars = barsOf(money, period, MOST_BARS);
  const [whole] = barsOf(money, period, 1);
  if (!whole) return null;
  const highest = Math.max(0, ...bars.map(({ takingsMRU }) => Number(takingsMRU)));
  const share = (value: number): string => format.code(`${Math.round(value * 100)}%`);
  return (
    <Card>
      <Inline wrap justify="space-between" align="flex-start">
        <Stack gap="none">
          <Inline>
            <View style={styles.swatch} />
            <Text variant="label" color="muted">
              {t('company.money.takings')}
            </Text>
          </Inline>
          <Text variant="title">{format.money(whole.takingsMRU)}</Text>
        </Stack>
        {whole.offered > 0 && (
          <Stack gap="none">
            <Inline>
              <View style={styles.dot} />
              <Text variant="label" color="muted">
                {t('company.money.seatsFilled')}
              </Text>
            </Inline>
            <Text variant="title">{share(whole.filled / whole.offered)}</Text>
          </Stack>
        )}
      </Inline>
      {bars.length > 1 && (
        <>
          <Stack gap="xs" accessible role="img" aria-label={t('company.money.chart')}>
            <Inline justify="space-between">
              <Text variant="caption" color="muted">
                {format.money(highest)}
              </Text>
              {whole.offered > 0 && (
                <Text variant="caption" color="muted">
                  {share(1)}
                </Text>
              )}
            </Inline>
            <View style={styles.plot}>
              {bars.map(({ from, takingsMRU, filled, offered }) => (
                <View key={from} style={styles.slot}>
                  <View style={[styles.bar, { height: percent(Number(takingsMRU) / (highest || 1)) }]} />
                  {offered > 0 && <View style={[styles.dot, styles.mark, { bottom: percent(filled / offered) }]} />}
                </View>
              ))}
            </View>
            <Inline justify="space-between">
              {[period.from, period.to].map((day) => (
                <Text key={day} variant="caption" color="muted">
                  {format.date(day)}
                </Text>
              ))}
            </Inline>
          </Stack>
          <Button small variant="secondary" label={t('company.money.figures')} onPress={() => setShowsFigures(true)} />
          <Sheet visible={showsFigures} title={t('company.money.takings')} onClose={() => setShowsFigures(false)}>
            <Figures bars={bars} />
          </Sheet>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', height: 140, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.track },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '70%',
    maxWidth: 48,
    backgroundColor: colors.accent,
    borderTopStartRadius: space.xs,
    borderTopEndRadius: space.xs,
  },
  swatch: { width: DOT, height: DOT, backgroundColor: colors.accent },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
  mark: { position: 'absolute', marginBottom: -DOT / 2 },
});
