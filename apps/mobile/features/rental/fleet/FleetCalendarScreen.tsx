import type { CalendarVehicle } from '@intercity/core/contract/rental/vehicles';
import { WEEK_DAYS } from '@intercity/core/rules/rental/price';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import {
  instantAt,
  MINUTES_PER_DAY,
  minutesBetween,
  plusDays,
  type Day,
  type Instant,
} from '@intercity/core/rules/time';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { useIsDesk } from '@/components/desk';
import { Empty } from '@/components/Empty';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/components/tokens';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { blockPeriod } from './block-words';
import { useFleetCalendar } from './queries';

const KINDS = {
  reservation: { icon: KeyRound, tone: 'success', words: 'fleet.blocks.reservation' },
  maintenance: { icon: Wrench, tone: 'warning', words: 'fleet.blocks.maintenance' },
  overdue: { icon: TriangleAlert, tone: 'danger', words: 'fleet.rental.late' },
} as const;

/** A vehicle's days: a bar for each block, as long as the hours that it takes. */
function VehicleDays({ vehicle, first, length }: { vehicle: CalendarVehicle; first: Day; length: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const percentAt = (instant: Instant): number =>
    100 * Math.min(1, Math.max(0, minutesBetween(instantAt(first), instant) / (length * MINUTES_PER_DAY)));
  const bars = vehicle.blocks.map((block) => ({ ...block, ...KINDS[block.overdue ? 'overdue' : block.reason] }));
  const title = format.code(titleWithYear(vehicle));
  const where = [format.town(vehicle.city), ...(vehicle.plate ? [format.code(vehicle.plate)] : [])].join(' · ');
  const spoken = bars.map((bar) => `${t(bar.words)}: ${blockPeriod(bar, t, format)}`);
  return (
    <Card
      gap="sm"
      label={format.list([title, where, ...(bars.length > 0 ? spoken : [t('fleet.calendar.free')])])}
      style={styles.week}
      onPress={() => router.push(`/agency/vehicles/${vehicle.id}`)}
    >
      <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="muted">
          {where}
        </Text>
      </Inline>
      <Inline gap="none">
        {Array.from({ length }, (_, day) => (
          <View key={day} style={styles.day} />
        ))}
        {bars.map(({ id, start, end, icon, tone }) => (
          <View
            key={id}
            style={[
              styles.bar,
              {
                start: `${percentAt(start)}%`,
                end: `${100 - percentAt(end)}%`,
                backgroundColor: tones[tone].background,
                borderColor: tones[tone].text,
              },
            ]}
          >
            <Icon of={icon} tone={tone} size={14} />
          </View>
        ))}
      </Inline>
    </Card>
  );
}

export function FleetCalendarScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const first = plusDays(today, weeksAhead * WEEK_DAYS);
  const length = (useIsDesk() ? 2 : 1) * WEEK_DAYS;
  const days = Array.from({ length }, (_, index) => plusDays(first, index));
  const vehicles = useFleetCalendar(first, length);
  const arrows = (
    <Inline gap="xs">
      <IconButton
        mirror
        icon={ChevronLeft}
        label={t('fleet.calendar.previous')}
        disabled={weeksAhead === 0}
        onPress={() => setWeeksAhead(weeksAhead - 1)}
      />
      <IconButton
        mirror
        icon={ChevronRight}
        label={t('fleet.calendar.next')}
        onPress={() => setWeeksAhead(weeksAhead + 1)}
      />
    </Inline>
  );
  return (
    <Screen
      wide
      scroll={false}
      title={t('fleet.calendar.title')}
      subtitle={`${format.dayMonth(first)} – ${format.dayMonth(plusDays(first, length - 1))}`}
      action={arrows}
    >
      <Stack gap="sm" grow>
        <Inline aria-hidden wrap gap="xs">
          {Object.values(KINDS).map(({ words, ...look }) => (
            <Pill key={words} {...look} label={t(words)} />
          ))}
        </Inline>
        <Inline aria-hidden gap="none" style={styles.heads}>
          {days.map((day) => (
            <Stack key={day} gap="none" align="center" grow>
              <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
                {format.weekday(day)}
              </Text>
              <Text weight="bold" color={day === today ? 'action' : 'ink'}>
                {Number(day.slice(8))}
              </Text>
            </Stack>
          ))}
        </Inline>
        <ScrollView contentContainerStyle={styles.list}>
          <PagedList query={vehicles} empty={<Empty icon={CarFront} title={t('fleet.listed.none')} />}>
            {(vehicle) => <VehicleDays vehicle={vehicle} first={first} length={length} />}
          </PagedList>
        </ScrollView>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heads: { paddingHorizontal: space.md },
  list: { paddingBottom: space.xxl },
  week: { padding: space.md },
  day: { flex: 1, height: 28, marginHorizontal: 1, borderRadius: space.xs, backgroundColor: colors.divider },
  bar: {
    position: 'absolute',
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.small,
  },
});
