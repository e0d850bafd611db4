import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { DestinationField } from '../terms/Destination';
import { TERM_ICONS } from '../terms/term-words';
import type { Filtering } from './FilterGroup';
import { toggleFilter, type RouteSearch } from './route-search';

export const TERM_FILTERS = [
  { name: 'outOfTown', value: 'true', icon: TERM_ICONS.outOfTown },
  { name: 'offRoad', value: 'true', icon: TERM_ICONS.offRoad },
  { name: 'unlimitedKm', value: 'true', icon: TERM_ICONS.kmPerDay },
] as const;

/** Where the vehicle may go, and how far. */
export function TermFilters({ search, chosen, facets }: Filtering & { search: RouteSearch }): ReactNode {
  const t = useT();
  return (
    <Stack gap="xs" role="group" aria-label={t('rental.terms.title')}>
      <Text role="heading" aria-level={2} variant="strong">
        {t('rental.terms.title')}
      </Text>
      <Inline wrap style={{ rowGap: 0 }}>
        {TERM_FILTERS.map(({ name, value, icon }) => {
          const count = facets[name][0]?.count;
          const selected = chosen[name].includes(value);
          return (
            <Chip
              key={name}
              {...{ icon, count, selected }}
              label={t(`rental.filters.${name}.${value}`)}
              disabled={count === 0 && !selected}
              onPress={() => toggleFilter(chosen, name, value, facets.model)}
            />
          );
        })}
      </Inline>
      <DestinationField
        city={search.city}
        value={search.destination}
        onChange={(destination) => router.setParams({ destination })}
      />
    </Stack>
  );
}
