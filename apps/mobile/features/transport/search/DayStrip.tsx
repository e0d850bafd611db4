import { STRIP_DAYS, type TripQuery } from '@intercity/core/contract/transport/search';
import { compareAmounts } from '@intercity/core/rules/money';
import { plusDays, type Day } from '@intercity/core/rules/time';
import { winners } from '@intercity/core/rules/ranking';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { fareFigure } from './Fare';
import { useDayFares } from './queries';

/** A narrower window has no room for a whole week between the two arrows. */
const WEEK_WIDTH = 410;
const NARROW_DAYS = 5;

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
  // The days share the screen's width, which leaves room to enlarge only their numbers.
  const small = { variant: 'caption', align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;
  return (
    <Touchable
      role="tab"
      aria-selected={isChosen}
      disabled={!isOnline}
      onPress={onPress}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <Text {...small} color={quiet} style={styles.small}>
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
        style={[styles.small, isCheapest && styles.cheapest]}
      >
        {fare ? fareFigure(fare, format) : fare === null ? '—' : '…'}
      </Text>
    </Touchable>
  );
}

/** The days stay where they are while the chosen one lies among them, and page without changing it. */
export function DayStrip({ query, onChoose }: { query: TripQuery; onChoose: (day: Day) => void }): ReactNode {
  const t = useT();
  const today = useToday();
  const count = useWindowDimensions().width < WEEK_WIDTH ? NARROW_DAYS : STRIP_DAYS;
  const around = { chosen: query.date, start: plusDays(query.date, -Math.floor(count / 2)) };
  const [shown, setShown] = useState(around);
  const wanted = shown.chosen === query.date ? shown.start : around.start;
  const start = wanted > today ? wanted : today;
  const days = Array.from({ length: count }, (_, index) => plusDays(start, index));

  const fares = useDayFares({ ...query, date: start }).data?.items.slice(0, count);
  const priced = (fares ?? []).flatMap(({ date, lowestFareMRU }) => (lowestFareMRU ? { date, lowestFareMRU } : []));
  const cheapest = winners(priced, (first, second) => compareAmounts(first.lowestFareMRU, second.lowestFareMRU));
  const page = (by: number): void => setShown({ chosen: query.date, start: plusDays(start, by * count) });

  return (
    <Inline gap="none" style={styles.strip}>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        mirror
        label={t('search.days.earlier')}
        disabled={start === today}
        onPress={() => page(-1)}
      />
      <Inline grow gap="none" role="tablist" aria-label={t('search.form.day')}>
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
      <IconButton icon={ChevronRight} variant="plain" mirror label={t('search.days.later')} onPress={() => page(1)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.sm },
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.control },
  chosen: { backgroundColor: colors.ink },
  small: { lineHeight: 16 },
  cheapest: { paddingHorizontal: 3, borderRadius: radius.small, backgroundColor: tones.success.background },
});
