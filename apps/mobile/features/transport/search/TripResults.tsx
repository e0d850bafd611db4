import type { TripOffer, TripQuery } from '@intercity/core/contract/transport/search';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { NO_TRIP_FILTERS } from '@intercity/core/rules/transport/trip-filters';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { CompareBar, useComparePicks } from '@/components/ComparePicks';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { space } from '@/components/tokens';
import { reloadScreen } from '@/lib/api/cache';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { Alternatives, type ConnectionSlot } from './Alternatives';
import { DayStrip } from './DayStrip';
import { EditSearchSheet } from './EditSearchSheet';
import { openComparison, openSeats } from './links';
import { usePartyName } from './party-name';
import { useTrips } from './queries';
import { shareTrips } from './share-trips';
import type { TripSearch } from './trip-search';
import { TripList, type ListView } from './TripList';

/** What another flow may put into the results. */
export interface ResultsSlots extends ConnectionSlot {
  /** Above the days, such as the outbound trip while the return is chosen. */
  Header: ComponentType<{ search: TripSearch }>;
  /** Another way to make the searched trip, offered beside the coaches. */
  OtherWay: ComponentType<{ search: TripSearch; trips: readonly TripOffer[] }>;
}

interface Props extends ResultsSlots {
  search: TripSearch;
  onChange: (change: Partial<TripQuery>) => void;
}

/** The whole results screen. It reads no route parameter, so any flow can show it. */
export function TripResults({ search, onChange, Header, OtherWay, BookConnection }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const partyName = usePartyName(search);
  const [view, setView] = useState<ListView>({ sort: 'departure', filters: NO_TRIP_FILTERS });
  const [isEditing, setEditing] = useState(false);

  const results = useTrips(search);
  const trips = results.data?.items.filter((trip) => expectedDeparture(trip) > now) ?? [];
  const picks = useComparePicks(trips);
  const hasSeats = trips.some((trip) => hasRoom(trip, search.pax));
  const otherWay = !search.replaces && <OtherWay search={search} trips={trips} />;
  const chooseDay = (date: string): void => onChange({ date });
  const edit = (): void => setEditing(true);

  return (
    <Screen
      compact
      title={format.route(search.origin, search.dest)}
      subtitle={`${format.day(search.date)} · ${partyName}`}
      action={
        <>
          <IconButton icon={Pencil} variant="plain" label={t('search.edit')} onPress={edit} />
          <IconButton
            icon={Share2}
            variant="plain"
            label={t('search.share.day')}
            onPress={() => void shareTrips(search)}
          />
        </>
      }
      footer={
        picks.ids.length > 0 && (
          <CompareBar
            picks={picks}
            label={t('search.compare.open', { count: picks.ids.length })}
            onOpen={() => openComparison(picks.ids, search)}
          />
        )
      }
      onRefresh={reloadScreen}
    >
      <Stack gap="sm" style={styles.wide}>
        <Header search={search} />
        {search.credit && <Banner message={t('search.difference.credit', { amount: format.money(search.credit) })} />}
        <DayStrip query={search} onChoose={chooseDay} />
        <QueryView query={results}>
          {() => (
            <Stack gap="lg">
              {!hasSeats && (
                <Alternatives
                  search={search}
                  isFull={trips.length > 0}
                  onChooseDay={chooseDay}
                  onEdit={edit}
                  BookConnection={BookConnection}
                />
              )}
              {!hasSeats && otherWay}
              {trips.length > 0 && (
                <TripList
                  trips={trips}
                  search={search}
                  view={view}
                  onViewChange={setView}
                  picks={picks}
                  onChoose={({ id }) => openSeats(id, search)}
                />
              )}
              {hasSeats && otherWay}
            </Stack>
          )}
        </QueryView>
      </Stack>
      {isEditing && <EditSearchSheet search={search} onSearch={onChange} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ wide: { marginHorizontal: -space.sm } });
