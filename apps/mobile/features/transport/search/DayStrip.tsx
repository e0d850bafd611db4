import { listDayFares, STRIP_DAYS, type TripQuery } from '@intercity/core/contract/transport/search';
import { compareAmounts } from '@intercity/core/rules/money';
import { plusDays, type Day } from '@intercity/core/rules/time';
import { winners } from '@intercity/core/rules/ranking';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useApiQuery } from '@/lib/api/hooks';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { fareFigure } from './Fare';

const DAYS_BEFORE_CHOSEN = 3;

interface DayProps {
  day: Day;
  /** Undefined until it is known. */
  fare: string | null | undefined;
  isChosen: boolean;
  isCheapest: boolean;
  onPress: () => void;
}

function DayCell({ day, fare, isChosen, isCheapest, onPress }: DayProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const spoken = [fare ? t('search.fromFare', { fare: format.money(fare) }) : t('search.days.none')];
  if (isCheapest) spoken.push(t('search.badges.cheapest'));
  const quiet = isChosen ? 'mutedOnInk' : 'muted';
  // Seven days share the screen's width, which leaves room to enlarge only their numbers.
  const small = { variant: 'caption', align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;
  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      disabled={!isOnline}
      onPress={onPress}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <Text {...small} color={quiet}>
        {format.weekday(day)}
      </Text>
      <Text variant="control" weight="bold" align="center" color={isChosen ? 'surface' : 'ink'}>
        {Number(day.slice(-2))}
      </Text>
      <Text
        {...small}
        {...(fare !== undefined && { role: 'img', 'aria-label': format.list(spoken) })}
        color={quiet}
        tone={isCheapest ? 'success' : undefined}
        weight={isCheapest ? 'bold' : 'regular'}
        style={isCheapest && styles.cheapest}
      >
        {fare ? fareFigure(fare, format) : fare === null ? '—' : '…'}
      </Text>
    </Touchable>
  );
}

/** The week stays where it is while the chosen day lies in it, and pages without changing that day. */
export function DayStrip({ query, onChoose }: { query: TripQuery; onChoose: (day: Day) => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const around = { chosen: query.date, start: plusDays(query.date, -DAYS_BEFORE_CHOSEN) };
  const [shown, setShown] = useState(around);
  const wanted = shown.chosen === query.date ? shown.start : around.start;
  const start = wanted > today ? wanted : today;
  const end = plusDays(start, STRIP_DAYS - 1);
  const days = Array.from({ length: STRIP_DAYS }, (_, index) => plusDays(start, index));

  const fares = useApiQuery(listDayFares, { query: { ...query, date: start } }).data?.items;
  const priced = (fares ?? []).flatMap(({ date, lowestFareMRU }) => (lowestFareMRU ? { date, lowestFareMRU } : []));
  const cheapest = winners(priced, (first, second) => compareAmounts(first.lowestFareMRU, second.lowestFareMRU));
  const page = (by: number): void => setShown({ chosen: query.date, start: plusDays(start, by * STRIP_DAYS) });

  return (
    <Stack gap="none" style={styles.strip}>
      <Inline gap="none">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          mirror
          label={t('search.days.earlier')}
          disabled={start === today}
          onPress={() => page(-1)}
        />
        <Text variant="label" color="muted" align="center" grow>
          <Text variant="label" weight="semibold">
            {format.month(start) === format.month(end)
              ? format.month(start)
              : [start, end].map(format.dayMonth).join(' – ')}
          </Text>
          {` · ${t('search.days.caption')}`}
        </Text>
        <IconButton icon={ChevronRight} variant="plain" mirror label={t('search.days.later')} onPress={() => page(1)} />
      </Inline>
      <Inline gap="none" role="tablist" aria-label={t('search.form.day')} style={styles.days}>
        {days.map((day, index) => (
          <DayCell
            key={day}
            day={day}
            fare={fares?.[index]?.lowestFareMRU}
            isChosen={day === query.date}
            isCheapest={cheapest.some(({ date }) => date === day)}
            onPress={() => {
              setShown({ chosen: day, start });
              onChoose(day);
            }}
          />
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radius.card, backgroundColor: colors.surface },
  days: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.control },
  chosen: { backgroundColor: colors.ink },
  cheapest: { paddingHorizontal: 3, borderRadius: radius.small, backgroundColor: tones.success.background },
});
