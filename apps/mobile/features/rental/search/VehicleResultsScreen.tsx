import { searchVehicles } from '@intercity/core/contract/rental/search';
import { periodProblem } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useApiPages } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { FilterBar } from './FilterBar';
import { NoVehicles } from './NoVehicles';
import { OfferList } from './OfferList';
import { shortPeriod } from './period';
import { PeriodSheet } from './PeriodSheet';
import { filterParams, useRouteSearch, type RouteSearch } from './route-search';

function Results({ search, onChangeSearch }: { search: RouteSearch; onChangeSearch: () => void }): ReactNode {
  const { city, period, sort, chosen } = search;
  const query = useApiPages(
    searchVehicles,
    { query: { ...filterParams(chosen), ...period, city, sort } },
    { keepPrevious: true },
  );
  return (
    <Stack gap="none" grow>
      <FilterBar search={search} query={query} />
      <QueryView
        query={query}
        empty={query.data && <NoVehicles results={query.data} chosen={chosen} onChangeSearch={onChangeSearch} />}
      >
        {(results) => <OfferList query={query} results={results} search={search} />}
      </QueryView>
    </Stack>
  );
}

export function VehicleResultsScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const search = useRouteSearch();
  const problem = periodProblem(search.period, useNow());
  const [isChanging, setChanging] = useState(false);
  const change = { label: t('rental.search.change'), onPress: () => setChanging(true) };
  return (
    <Screen
      scroll={false}
      title={format.town(search.city)}
      subtitle={shortPeriod(search.period, format)}
      action={<IconButton icon={Pencil} {...change} />}
    >
      {problem ? (
        <Empty icon={CalendarX} tone="warning" title={t(`errors.${problem}`)} action={change} />
      ) : (
        <Results search={search} onChangeSearch={change.onPress} />
      )}
      {isChanging && (
        <PeriodSheet
          initial={{ city: search.city, ...search.period }}
          onApply={(choice) => router.setParams({ ...choice })}
          onClose={() => setChanging(false)}
        />
      )}
    </Screen>
  );
}
