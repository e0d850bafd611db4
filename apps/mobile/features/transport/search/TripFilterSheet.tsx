import type { TripOffer } from '@intercity/core/contract/transport/search';
import { VEHICLE_KINDS } from '@intercity/core/contract/transport/trips';
import { compareAmounts } from '@intercity/core/rules/money';
import { FEATURES } from '@intercity/core/rules/transport/offers';
import {
  chosenFilters,
  countWith,
  DAY_PARTS,
  fareCeilings,
  filterTrips,
  isChosen,
  NO_TRIP_FILTERS,
  toggleFilter,
  type DayPart,
  type FilterOption,
  type TripFilters,
} from '@intercity/core/rules/transport/trip-filters';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import type { Glyph } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { FEATURE_GLYPHS, VEHICLE_GLYPHS } from './glyphs';

const DAY_PART_GLYPHS = { early: Sunrise, morning: Sun, afternoon: Sunset, evening: Moon };
const GROUPS = ['dayPart', 'maxFare', 'feature', 'vehicleKind', 'carrier'] as const;

export type NamedFilter = FilterOption & { label: string; icon?: Glyph };

/** Every option on offer for these trips, in words. */
export function useFilterOptions(trips: readonly TripOffer[], filters: TripFilters): NamedFilter[] {
  const t = useT();
  const format = useFormat();
  const carriers = new Map(trips.map(({ carrier }) => [carrier.id, format.company(carrier)]));
  const ceilings = [...new Set([...fareCeilings(trips), ...filters.maxFare])].sort(compareAmounts);
  return [
    ...(Object.keys(DAY_PARTS) as DayPart[]).map((value): NamedFilter => {
      const label = format.hours(DAY_PARTS[value][0], DAY_PARTS[value][1]);
      return { group: 'dayPart', value, label, icon: DAY_PART_GLYPHS[value] };
    }),
    ...ceilings.map((value): NamedFilter => {
      return { group: 'maxFare', value, label: t('search.filters.upTo', { fare: format.money(value) }) };
    }),
    { group: 'feature', value: 'nonStop', label: t('search.trip.direct'), icon: Zap },
    ...FEATURES.map((value): NamedFilter => {
      return { group: 'feature', value, label: t(`search.features.${value}`), icon: FEATURE_GLYPHS[value] };
    }),
    ...VEHICLE_KINDS.map((value): NamedFilter => {
      return { group: 'vehicleKind', value, label: t(`search.vehicles.${value}`), icon: VEHICLE_GLYPHS[value] };
    }),
    ...[...carriers].map(([value, label]): NamedFilter => ({ group: 'carrier', value, label })),
  ];
}

interface Props {
  trips: readonly TripOffer[];
  filters: TripFilters;
  onChange: (filters: TripFilters) => void;
  onClose: () => void;
}

export function TripFilterSheet({ trips, filters, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const options = useFilterOptions(trips, filters);
  const footer = (
    <Inline>
      <Button
        variant="secondary"
        label={t('search.filters.reset')}
        disabled={chosenFilters(filters).length === 0}
        onPress={() => onChange(NO_TRIP_FILTERS)}
      />
      <Button grow label={t('search.filters.show', { count: filterTrips(trips, filters).length })} onPress={onClose} />
    </Inline>
  );
  const chipOf = (option: NamedFilter): ReactNode => {
    const count = countWith(trips, filters, option);
    const selected = isChosen(filters, option);
    return (
      <Chip
        key={option.value}
        label={option.label}
        icon={option.icon}
        count={count}
        selected={selected}
        disabled={count === 0 && !selected}
        onPress={() => onChange(toggleFilter(filters, option))}
      />
    );
  };
  return (
    <Sheet visible title={t('search.filters.title')} footer={footer} onClose={onClose}>
      {GROUPS.filter((group) => options.some((option) => option.group === group)).map((group) => (
        <Section key={group} title={t(`search.filters.groups.${group}`)}>
          <Inline wrap style={{ rowGap: 0 }}>
            {options.filter((option) => option.group === group).map(chipOf)}
          </Inline>
        </Section>
      ))}
    </Sheet>
  );
}
