import type { Period } from '@intercity/core/rules/rental/rental';
import { dayAvailability, firstOfMonth, returnOn, weeksOfMonth } from '@intercity/core/rules/rental/calendar';
import { dayOf, instantAt, plusDays, timeOf, type Day } from '@intercity/core/rules/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { firstUsableStart } from './period';

interface Props {
  period: Period;
  unavailable: Period[];
  onChange: (period: Period) => void;
}

interface DayProps extends Omit<Props, 'onChange'> {
  day: Day;
  isPast: boolean;
  onPress: () => void;
}

function CalendarDay({ day, period, unavailable, isPast, onPress }: DayProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const state = isPast ? 'free' : dayAvailability(day, unavailable);
  const [first, last] = [dayOf(period.start), dayOf(period.end)];
  const isChosen = first <= day && day <= last;
  const isEdge = (day === first || day === last) && state !== 'taken';
  const notes = [...(isChosen ? ['chosen' as const] : []), ...(state === 'free' ? [] : [state])];
  return (
    <View style={[styles.cell, isChosen && styles.chosen, day === first && styles.first, day === last && styles.last]}>
      <Touchable
        aria-label={format.list([format.day(day), ...notes.map((note) => t(`rental.calendar.${note}`))])}
        disabled={isPast || state === 'taken'}
        onPress={onPress}
        style={[styles.day, isEdge && styles.edge, state === 'taken' && styles.taken]}
      >
        <Text
          align="center"
          weight={isChosen ? 'bold' : 'regular'}
          color={isEdge ? 'surface' : 'ink'}
          tone={state === 'taken' ? 'danger' : undefined}
          maxFontSizeMultiplier={1.3}
          style={state === 'taken' && styles.struck}
        >
          {Number(day.slice(8))}
        </Text>
        {state === 'partly' && <View style={[styles.dot, styles.under]} />}
      </Touchable>
    </View>
  );
}

function Legend(): ReactNode {
  const t = useT();
  const marks = { chosen: [styles.swatch, styles.edge], taken: [styles.swatch, styles.takenMark], partly: styles.dot };
  return (
    <Inline aria-hidden wrap gap="md" justify="center" style={{ paddingTop: space.sm, rowGap: 0 }}>
      {(['chosen', 'taken', 'partly'] as const).map((name) => (
        <Inline key={name} gap="xs">
          <View style={marks[name]} />
          <Text variant="caption" color="muted">
            {t(`rental.calendar.${name}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

/** Shows the days that are taken. One tap chooses the pick-up day, and the next the return day, which may be the same. The times stay. */
export function AvailabilityCalendar({ period, unavailable, onChange }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const soonest = firstUsableStart(useNow());
  // The calendar goes back to the pick-up's month whenever the pick-up changes.
  const [browsed, setBrowsed] = useState<{ month: Day; start: string }>();
  const month = browsed?.start === period.start ? browsed.month : firstOfMonth(dayOf(period.start));
  const setMonth = (next: Day): void => setBrowsed({ month: next, start: period.start });
  const [awaitsReturn, setAwaitsReturn] = useState(false);
  const weeks = weeksOfMonth(month);

  const choose = (day: Day): void => {
    const isReturn = awaitsReturn && day >= dayOf(period.start);
    setAwaitsReturn(!isReturn);
    if (isReturn) return onChange({ start: period.start, end: returnOn(day, timeOf(period.end), period.start) });
    const wanted = instantAt(day, timeOf(period.start));
    const start = wanted > soonest ? wanted : soonest;
    onChange({ start, end: instantAt(plusDays(dayOf(start), 1), timeOf(period.end)) });
  };

  return (
    <Card gap="xs" style={styles.card}>
      <Inline>
        <IconButton
          mirror
          variant="plain"
          icon={ChevronLeft}
          label={t('rental.calendar.previous')}
          disabled={month <= dayOf(soonest)}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <Text aria-live="polite" variant="strong" align="center" grow>
          {format.month(month)}
        </Text>
        <IconButton
          mirror
          variant="plain"
          icon={ChevronRight}
          label={t('rental.calendar.next')}
          onPress={() => setMonth(firstOfMonth(month, 1))}
        />
      </Inline>
      <Inline aria-hidden gap="none">
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            grow
          >
            {format.weekday(day)}
          </Text>
        ))}
      </Inline>
      <Stack gap="none">
        {weeks.map((week) => (
          <Inline key={week[0]} gap="none">
            {week.map((day) =>
              firstOfMonth(day) === month ? (
                <CalendarDay
                  key={day}
                  day={day}
                  period={period}
                  unavailable={unavailable}
                  isPast={day < dayOf(soonest)}
                  onPress={() => choose(day)}
                />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </Inline>
        ))}
      </Stack>
      <Legend />
      <Text variant="caption" color="muted" align="center">
        {t('rental.calendar.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xs, paddingTop: space.xs },
  cell: { flex: 1, marginVertical: 1 },
  chosen: { backgroundColor: colors.track },
  first: { borderTopStartRadius: radius.control, borderBottomStartRadius: radius.control },
  last: { borderTopEndRadius: radius.control, borderBottomEndRadius: radius.control },
  day: { minWidth: 0, alignItems: 'center', borderRadius: radius.control },
  edge: { backgroundColor: colors.ink },
  taken: { backgroundColor: tones.danger.background, opacity: 1, marginHorizontal: 1 },
  struck: { textDecorationLine: 'line-through' },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.star },
  under: { position: 'absolute', bottom: space.xs },
  swatch: { width: 12, height: 12, borderRadius: space.xs },
  takenMark: { backgroundColor: tones.danger.background, borderWidth: 1, borderColor: tones.danger.text },
});
