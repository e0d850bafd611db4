import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { DayField } from '@/components/DayField';
import { useOnInk } from '@/components/Hero';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { PickerField } from '@/components/PickerField';
import { colors, radius, space } from '@/components/tokens';
import { TownField } from '@/components/TownField';
import type { Plan } from '@/features/sales';
import { useToday } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { NearestTownRow } from './NearestTownRow';
import { PartyFields } from './PartyFields';
import { rememberRoute } from './searched-routes';
import { plannedParty, plannedReturn, type TripSearch } from './trip-search';

export type TripDraft = Pick<
  Plan,
  'origin' | 'destination' | 'day' | 'returnDay' | 'isRoundTrip' | 'partySize' | 'children' | 'infants'
>;

interface Props {
  draft: TripDraft;
  onChange: (change: Partial<TripDraft>) => void;
  onSearch: (search: TripSearch) => void;
  /** For a change, or a leg of a journey that has begun. */
  isOneWayOnly?: boolean;
}

/** The return takes no line of its own until it is asked for. */
function DayFields({ draft, onChange, isOneWayOnly }: Omit<Props, 'onSearch'>): ReactNode {
  const t = useT();
  const today = useToday();
  const isOnInk = useOnInk();
  const label = t('search.form.return');
  const returnDay = plannedReturn(draft, draft.day);
  return (
    <>
      <Inline align="stretch">
        <DayField
          grow
          label={t('search.form.day')}
          value={draft.day}
          min={today}
          onChange={(day) => onChange({ day })}
        />
        {!returnDay && !isOneWayOnly && (
          <PickerField
            grow
            label={label}
            placeholder={t('search.form.addReturn')}
            onPress={() => onChange({ isRoundTrip: true })}
          />
        )}
      </Inline>
      {returnDay && (
        <Inline>
          <DayField
            grow
            label={label}
            value={returnDay}
            min={draft.day}
            onChange={(day) => onChange({ returnDay: day })}
          />
          <IconButton
            icon={X}
            variant={isOnInk ? 'surface' : 'tint'}
            label={t('search.form.oneWay')}
            onPress={() => onChange({ isRoundTrip: false })}
          />
        </Inline>
      )}
    </>
  );
}

export function TripQueryFields({ draft, onChange, onSearch, isOneWayOnly }: Props): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const isOnInk = useOnInk();
  const [wasTried, setTried] = useState(false);
  const { origin, destination, day } = draft;
  const party = plannedParty(draft);
  const missing = (town: string | null): string | undefined =>
    wasTried && !town ? t('search.form.townNeeded') : undefined;
  const isSameTown = origin !== null && origin === destination;

  const search = (): void => {
    setTried(true);
    if (!origin || !destination || isSameTown) return;
    rememberRoute(origin, destination);
    onSearch({ origin, dest: destination, date: day, ...party, returnDate: plannedReturn(draft, day) });
  };

  return (
    <Stack gap="sm">
      <TownField
        icon={CircleDot}
        label={t('search.form.from')}
        value={origin}
        error={missing(origin)}
        onChange={(town) => onChange({ origin: town })}
        extraRows={(choose) => <NearestTownRow onFound={choose} />}
      />
      <View>
        <TownField
          label={t('search.form.to')}
          value={destination}
          error={isSameTown ? t('problems.same_town') : missing(destination)}
          onChange={(town) => onChange({ destination: town })}
        />
        <View style={[styles.swap, isOnInk && styles.swapOnInk]}>
          <IconButton
            icon={ArrowUpDown}
            variant={isOnInk ? 'surface' : 'tint'}
            label={t('search.form.swap')}
            onPress={() => onChange({ origin: destination, destination: origin })}
          />
        </View>
      </View>
      <DayFields draft={draft} onChange={onChange} isOneWayOnly={isOneWayOnly} />
      <PartyFields party={party} onChange={({ pax, ...young }) => onChange({ partySize: pax, ...young })} />
      <Button
        variant={isOnInk ? 'onInk' : 'primary'}
        icon={Search}
        label={t('search.form.submit')}
        disabled={!isOnline}
        onPress={search}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  swap: {
    position: 'absolute',
    top: -30,
    end: space.md,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  swapOnInk: { backgroundColor: colors.ink },
});
