import type { AnyOrder, Journey } from '@intercity/core/contract/journeys/journeys';
import { endTown, expectedStart, isLive, isUpcoming, startTown } from '@intercity/core/rules/journeys/journey';
import type { Effect } from '@intercity/core/rules/journeys/clashes';
import { MINUTES_PER_DAY, minutesBetween } from '@intercity/core/rules/time';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space, tones, type Tone } from '@/components/tokens';
import { ORDER_ICONS } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { NextLegCard, StepCard } from './StepCard';

const NODE = 32;
/** A shorter wait is not worth a line. */
const LEAST_WAIT_MINUTES = 30;

interface StopProps {
  icon: Glyph;
  tone: Tone;
  startsAt: string;
  isLast: boolean;
  children: ReactNode;
}

function Stop({ icon, tone, startsAt, isLast, children }: StopProps): ReactNode {
  const format = useFormat();
  return (
    <Inline role="listitem" align="stretch">
      <Stack gap="xs" align="center">
        <View style={[styles.node, { backgroundColor: tones[tone].text }]}>
          <Icon of={icon} color="surface" size={16} />
        </View>
        {!isLast && <View style={styles.rail} />}
      </Stack>
      <Stack gap="xs" grow style={!isLast && styles.spaced}>
        <View style={styles.day}>
          <Text variant="strong">{format.day(startsAt)}</Text>
        </View>
        {children}
      </Stack>
    </Inline>
  );
}

/** The time between two steps in one town. */
function Wait({ town, from, until }: { town: string; from: string; until: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const minutes = minutesBetween(from, until);
  if (minutes < LEAST_WAIT_MINUTES) return null;
  const duration =
    minutes < MINUTES_PER_DAY
      ? format.duration(minutes)
      : t('common.days', { count: Math.round(minutes / MINUTES_PER_DAY) });
  return (
    <Text variant="label" color="muted" style={styles.wait}>
      {t('journey.wait', { duration, town: format.town(town) })}
    </Text>
  );
}

export function Timeline({ journey, effects }: { journey: Journey; effects: Effect[] }): ReactNode {
  const now = useNow();
  const { nextLeg } = journey;
  const orders = journey.orders.filter(({ replacedById }) => replacedById === null);
  const toneOf = (order: AnyOrder, effect: Effect | undefined): Tone => {
    if (order.endedBy === 'provider') return 'danger';
    if (!isUpcoming(order, now)) return 'neutral';
    return effect || order.expiresAt ? 'warning' : 'success';
  };
  return (
    <View role="list">
      {orders.map((order, index) => {
        const effect = effects.find((affected) => affected.order.id === order.id);
        const next = orders.slice(index + 1).find(isLive);
        const onward = next ? startTown(next) === endTown(order) && expectedStart(next) : nextLeg?.departAt;
        return (
          <Stop
            key={order.id}
            icon={ORDER_ICONS[order.kind]}
            tone={toneOf(order, effect)}
            startsAt={order.startsAt}
            isLast={index === orders.length - 1 && !nextLeg}
          >
            <StepCard order={order} effect={effect} />
            {isLive(order) && onward && <Wait town={endTown(order)} from={order.endsAt} until={onward} />}
          </Stop>
        );
      })}
      {nextLeg && (
        <Stop icon={Route} tone="warning" startsAt={nextLeg.departAt} isLast>
          <NextLegCard leg={nextLeg} />
        </Stop>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  node: { width: NODE, height: NODE, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  rail: { flex: 1, width: 2, marginBottom: space.xs, borderRadius: radius.pill, backgroundColor: colors.border },
  day: { minHeight: NODE, justifyContent: 'center' },
  spaced: { paddingBottom: space.md },
  wait: { paddingTop: space.xs },
});
