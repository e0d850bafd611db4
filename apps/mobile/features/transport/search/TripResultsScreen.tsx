import type { ResponseOf } from '@intercity/core/contract/call';
import { MOST_COMPARED, searchTrips, tripQuery, type TripQuery } from '@intercity/core/contract/transport/search';
import { NO_TRIP_FILTERS } from '@intercity/core/rules/transport/trip-filters';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import { router, useLocalSearchParams } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { reloadScreen } from '@/lib/api/cache';
import { useApiQuery } from '@/lib/api/hooks';
import { useNow, useToday } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { Alternatives } from './Alternatives';
import { DayStrip } from './DayStrip';
import { EditSearchSheet } from './EditSearchSheet';
import { openComparison } from './links';
import { useRememberedRoute } from './searched-routes';
import { TripList, type ListView } from './TripList';
import { TripSearchForm } from './TripSearchForm';

const POLL_MS = 60_000;

interface Slots {
  /** Another way to make the searched trip, which a higher area offers beside the coaches. */
  OtherWay: ComponentType<{
    search: TripQuery;
    trips: ResponseOf<typeof searchTrips>['items'];
    from: string | undefined;
  }>;
}

function changeSearch(change: Partial<TripQuery>): void {
  router.setParams(change);
}

function TripResults({ query, from, OtherWay }: Slots & { query: TripQuery; from?: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const [view, setView] = useState<ListView>({ sort: 'departure', filters: NO_TRIP_FILTERS });
  const [ticked, setTicked] = useState<string[]>([]);
  const [isEditing, setEditing] = useState(false);
  useRememberedRoute(query.origin, query.dest);

  const search = useApiQuery(searchTrips, { query }, { poll: POLL_MS });
  const trips = search.data?.items.filter(({ departAt }) => departAt > now) ?? [];
  const hasSeats = trips.some((trip) => hasRoom(trip, query.pax));
  const vehicle = <OtherWay search={query} trips={trips} from={from} />;
  const party = { pax: query.pax, from };
  const picked = ticked.filter((id) => trips.some((trip) => trip.id === id));

  const pick = (id: string): void => {
    if (picked.includes(id)) setTicked(picked.filter((other) => other !== id));
    else if (picked.length < MOST_COMPARED) setTicked([...picked, id]);
    else toast(t('common.compare.most'), 'warning');
  };
  const chooseDay = (date: string): void => changeSearch({ date });

  const footer = picked.length > 0 && (
    <Inline>
      <IconButton icon={X} variant="tint" label={t('common.compare.clear')} onPress={() => setTicked([])} />
      <Button
        grow
        icon={Columns3}
        label={picked.length > 1 ? t('search.compare.open', { count: picked.length }) : t('common.compare.oneMore')}
        disabled={picked.length < 2}
        onPress={() => openComparison(picked, party)}
      />
    </Inline>
  );

  return (
    <Screen
      title={format.route(query.origin, query.dest)}
      subtitle={`${format.day(query.date)} · ${t('common.passengers', { count: query.pax })}`}
      action={<IconButton icon={Pencil} label={t('search.edit')} onPress={() => setEditing(true)} />}
      footer={footer}
      onRefresh={reloadScreen}
    >
      <DayStrip query={query} onChoose={chooseDay} />
      <QueryView query={search}>
        {() => (
          <>
            {!hasSeats && (
              <Alternatives
                query={query}
                party={party}
                isFull={trips.length > 0}
                onChooseDay={chooseDay}
                onEdit={() => setEditing(true)}
              />
            )}
            {!hasSeats && vehicle}
            {trips.length > 0 && (
              <TripList trips={trips} party={party} view={view} onViewChange={setView} picked={picked} onPick={pick} />
            )}
            {hasSeats && vehicle}
          </>
        )}
      </QueryView>
      {isEditing && <EditSearchSheet query={query} onSearch={changeSearch} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

/** A link without a date, or with a past one, searches today. One that names no route shows the form. */
export function TripResultsScreen(slots: Slots): ReactNode {
  const today = useToday();
  const { from, ...params } = useLocalSearchParams<{ from?: string }>();
  const { data: query } = tripQuery.safeParse({ date: today, ...params });
  if (!query || query.origin === query.dest)
    return (
      <Screen>
        <TripSearchForm />
      </Screen>
    );
  const date = query.date > today ? query.date : today;
  return <TripResults key={query.origin + query.dest} query={{ ...query, date }} from={from} {...slots} />;
}
