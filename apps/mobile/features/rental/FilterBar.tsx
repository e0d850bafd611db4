import { FILTER_NAMES, VEHICLE_SORTS, type VehicleResults } from '@intercity/core/contract/vehicle-search';
import { VEHICLE_TYPES } from '@intercity/core/contract/vehicles';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Chip } from '@/components/Chip';
import { Inline, Stack, Strip } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { FilterSheet } from './FilterSheet';
import { activeLabel } from './option-label';
import { clearFilters, toggleFilter, type RouteSearch } from './route-search';
import { TYPE_ICONS } from './vehicle-icons';

interface Props {
  search: RouteSearch;
  results: VehicleResults | undefined;
  isCounting: boolean;
}

/** The active filters, each removable, and then the types that are still a tap away. */
function FilterChips({ search: { chosen }, results }: Omit<Props, 'isCounting'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const active = FILTER_NAMES.flatMap((name) => chosen[name].map((value) => ({ name, value })));
  return (
    <>
      {active.map(({ name, value }) => (
        <Chip
          removable
          key={name + value}
          label={activeLabel(name, results?.facets[name].find((each) => each.value === value) ?? { value }, t, format)}
          onPress={() => toggleFilter(chosen, name, value, results?.facets.model ?? [])}
        />
      ))}
      {active.length > 0 && <Button small variant="link" label={t('rental.filters.clear')} onPress={clearFilters} />}
      {VEHICLE_TYPES.filter((type) => !chosen.type.includes(type)).map((type) => {
        const count = results?.facets.type.find(({ value }) => value === type)?.count;
        return (
          count !== 0 && (
            <Chip
              key={type}
              icon={TYPE_ICONS[type]}
              label={t(`rental.type.${type}`)}
              count={count}
              onPress={() => toggleFilter(chosen, 'type', type, [])}
            />
          )
        );
      })}
    </>
  );
}

export function FilterBar({ search, results, isCounting }: Props): ReactNode {
  const t = useT();
  const [sheet, setSheet] = useState<'filters' | 'sort' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Stack gap="none">
      <Strip>
        <Chip
          icon={SlidersHorizontal}
          label={t('rental.filters.title')}
          count={Object.values(search.chosen).flat().length || undefined}
          disabled={!results}
          onPress={() => setSheet('filters')}
        />
        <FilterChips search={search} results={results} />
      </Strip>
      <Inline>
        <Text aria-live="polite" variant="strong" color={isCounting ? 'muted' : 'ink'} grow>
          {results && t('rental.vehicles', { count: results.total })}
        </Text>
        <Button
          small
          variant="link"
          icon={ArrowUpDown}
          label={t(`rental.sort.${search.sort}`)}
          onPress={() => setSheet('sort')}
        />
      </Inline>
      {sheet === 'filters' && results && (
        <FilterSheet chosen={search.chosen} results={results} isCounting={isCounting} onClose={close} />
      )}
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
