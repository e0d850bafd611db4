import type { VehicleResults } from '@intercity/core/contract/rental/search';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { activeLabel } from './option-label';
import { activeFilters, clearFilters, setFilters, type Chosen } from './route-search';

interface Props {
  results: VehicleResults;
  chosen: Chosen;
  onChangeSearch: () => void;
}

/** Names the one change that brings the most back, and makes it in one tap. */
export function NoVehicles({ results: { relaxation, facets }, chosen, onChangeSearch }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const look = { icon: SearchX, title: t('rental.empty.title') };
  const vehicles = t('rental.vehicles', { count: relaxation?.count ?? 0 });
  if (relaxation?.kind === 'filter') {
    const name = relaxation.filter;
    const filter = format.list(chosen[name].map((value) => activeLabel({ name, value }, facets, t, format)));
    return (
      <Empty
        {...look}
        message={t('rental.empty.drop', { filter, vehicles })}
        action={{
          label: t('rental.empty.dropAction', { vehicles }),
          onPress: () => setFilters({ [name]: [] }),
        }}
      />
    );
  }
  if (relaxation?.kind === 'dates') {
    const { start, end } = relaxation;
    return (
      <Empty
        {...look}
        icon={CalendarRange}
        message={t('rental.empty.shift', { start: format.day(start), end: format.day(end), vehicles })}
        action={{ label: t('rental.empty.shiftAction', { vehicles }), onPress: () => router.setParams({ start, end }) }}
      />
    );
  }
  return activeFilters(chosen).length > 0 ? (
    <Empty
      {...look}
      message={t('rental.empty.filtered')}
      action={{ label: t('rental.filters.clear'), onPress: clearFilters }}
    />
  ) : (
    <Empty
      {...look}
      message={t('rental.empty.town')}
      action={{ label: t('rental.search.change'), onPress: onChangeSearch }}
    />
  );
}
