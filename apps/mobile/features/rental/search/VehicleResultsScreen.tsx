import { periodProblem } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { CompareBar, useComparePicks } from '@/components/ComparePicks';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { shortPeriod } from '../period/period';
import { PeriodSheet } from '../period/PeriodSheet';
import { wishParams } from '../vehicle/choice';
import { ShareLink } from '../vehicle/ShareLink';
import { FilterBar } from './FilterBar';
import { NoVehicles } from './NoVehicles';
import { OfferList } from './OfferList';
import { useVehicleSearch } from './queries';
import { filterParams, useRouteSearch } from './route-search';

export function VehicleResultsScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const search = useRouteSearch();
  const { city, period, sort, chosen, except, destination } = search;
  const problem = periodProblem(period, useNow());
  const params = { ...filterParams(chosen), ...period, city, sort };
  const query = useVehicleSearch({ ...params, except }, problem === null);
  const picks = useComparePicks(query.data?.items ?? []);
  const [isChanging, setChanging] = useState(false);

  const change = { label: t('rental.search.change'), onPress: () => setChanging(true) };
  const compare = (): void =>
    router.push({ pathname: '/traveller/vehicles/compare', params: { ...wishParams(search), ids: picks.ids.join() } });
  const [town, dates] = [format.town(city), shortPeriod(period, format)];
  const actions = (
    <Inline gap="xs">
      <ShareLink
        text={t('rental.search.shared', { town, dates })}
        path="/traveller/vehicles"
        params={{ ...params, destination }}
      />
      <IconButton icon={Pencil} {...change} />
    </Inline>
  );
  const footer = picks.ids.length > 0 && (
    <CompareBar picks={picks} label={t('rental.compare.open', { count: picks.ids.length })} onOpen={compare} />
  );
  return (
    <Screen compact scroll={false} title={town} subtitle={dates} action={actions} footer={footer}>
      {problem ? (
        <Empty icon={CalendarX} tone="warning" title={t(`errors.${problem}`)} action={change} />
      ) : (
        <Stack gap="none" grow>
          <FilterBar search={search} query={query} />
          <QueryView
            query={query}
            empty={query.data && <NoVehicles results={query.data} chosen={chosen} onChangeSearch={change.onPress} />}
          >
            {(results) => <OfferList query={query} results={results} search={search} picks={picks} />}
          </QueryView>
        </Stack>
      )}
      {isChanging && (
        <PeriodSheet
          initial={{ city, ...period }}
          onApply={(choice) => router.setParams({ ...choice })}
          onClose={() => setChanging(false)}
        />
      )}
    </Screen>
  );
}
