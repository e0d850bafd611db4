import { VEHICLE_SORTS, type VehicleResults } from '@intercity/core/contract/rental/search';
import { VEHICLE_TYPES } from '@intercity/core/contract/rental/vehicles';
import { outingTo } from '@intercity/core/rules/rental/destination';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Flag from 'lucide-react-native/icons/flag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Chip } from '@/components/Chip';
import { Inline, Stack, Strip } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { roundTrip } from '../terms/Destination';
import { FilterSheet } from './FilterSheet';
import { activeLabel } from './option-label';
import { activeFilters, clearFilters, toggleFilter, type RouteSearch } from './route-search';
import { TERM_FILTERS } from './TermFilters';
import { TYPE_ICONS } from '../vehicle/vehicle-icons';

interface Props {
  search: RouteSearch;
  query: UseInfiniteQueryResult<VehicleResults>;
}

const SHORTCUTS = [
  ...VEHICLE_TYPES.map((type) => ({ name: 'type' as const, value: type, icon: TYPE_ICONS[type] })),
  { name: 'withDriver' as const, value: 'true', icon: UserRound },
  ...TERM_FILTERS,
];

/** The active filters, each removable, and then the usual ones that are still a tap away. */
function FilterChips({ search: { chosen }, query }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const facets = query.data?.facets;
  const shortcuts = SHORTCUTS.filter(({ name, value }) => !chosen[name].includes(value))
    .map((each) => ({ ...each, count: facets?.[each.name].find(({ value }) => value === each.value)?.count }))
    .filter(({ count }) => count !== 0);
  const active = activeFilters(chosen).map((each) => ({ ...each, removable: true }));
  return [...active, ...shortcuts].map(({ name, value, ...look }) => (
    <Chip
      {...look}
      key={name + value}
      label={activeLabel({ name, value }, facets, t, format)}
      onPress={() => toggleFilter(chosen, name, value, facets?.model ?? [])}
    />
  ));
}

function DestinationChip({ city, destination }: RouteSearch): ReactNode {
  const t = useT();
  const format = useFormat();
  const outing = outingTo(destination, { city, terms: {} }, 1);
  if (!outing) return null;
  return (
    <Chip
      removable
      icon={Flag}
      label={roundTrip(outing, t, format)}
      onPress={() => router.setParams({ destination: undefined })}
    />
  );
}

export function FilterBar({ search, query }: Props): ReactNode {
  const t = useT();
  const [sheet, setSheet] = useState<'filters' | 'sort' | null>(null);
  const close = (): void => setSheet(null);
  const activeCount = activeFilters(search.chosen).length;
  return (
    <Stack gap="none">
      <Strip>
        <Chip
          icon={SlidersHorizontal}
          label={t('rental.filters.title')}
          count={activeCount || undefined}
          onPress={() => setSheet('filters')}
        />
        <DestinationChip {...search} />
        <FilterChips search={search} query={query} />
      </Strip>
      <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text aria-live="polite" variant="strong" color={query.isPlaceholderData ? 'muted' : 'ink'}>
          {query.data && t('rental.vehicles', { count: query.data.total })}
        </Text>
        {activeCount > 0 && <Button small variant="link" label={t('rental.filters.clear')} onPress={clearFilters} />}
        <Button
          small
          variant="link"
          icon={ArrowUpDown}
          label={t(`rental.sort.${search.sort}`)}
          onPress={() => setSheet('sort')}
        />
      </Inline>
      {sheet === 'filters' && <FilterSheet search={search} query={query} onClose={close} />}
      <Sheet visible={sheet === 'sort'} title={t('rental.sort.title')} onClose={close}>
        <Stack gap="xs" role="radiogroup" aria-label={t('rental.sort.title')}>
          {VEHICLE_SORTS.map((sort) => (
            <Checkbox
              radio
              key={sort}
              label={t(`rental.sort.${sort}`)}
              value={sort === search.sort}
              onChange={() => {
                close();
                router.setParams({ sort });
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </Stack>
  );
}
