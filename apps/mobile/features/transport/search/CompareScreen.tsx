import { compareTrips, type ComparedTrip } from '@intercity/core/contract/transport/search';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import { useLocalSearchParams } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SideBySide } from '@/components/SideBySide';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/api/online';
import { useComparisonRows } from './comparison-rows';
import { openCarrier, openSeats } from './links';
import { useComparedTrips } from './queries';
import { readTravellers, type Travellers } from './trip-search';
import { TripDetailsSheet } from './TripDetailsSheet';

function Head({ trip }: { trip: ComparedTrip }): ReactNode {
  const { carrier } = trip;
  const format = useFormat();
  return (
    <>
      <Inline gap="xs" wrap justify="center">
        <Logo of={carrier} size={32} />
        <Text variant="strong" color="surface">
          {format.time(expectedDeparture(trip))}
        </Text>
      </Inline>
      <Text variant="label" weight="semibold" color="surface" align="center" numberOfLines={2}>
        {format.company(carrier)}
      </Text>
    </>
  );
}

function BookButtons({ trips, travellers }: { trips: ComparedTrip[]; travellers: Travellers }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  return (
    <Inline gap="xs" align="stretch">
      {trips.map((trip) => (
        <Stack
          key={trip.id}
          role="group"
          aria-label={`${format.company(trip.carrier)} ${format.time(expectedDeparture(trip))}`}
          grow
        >
          <Button
            small
            label={t(hasRoom(trip, travellers.pax) ? 'search.compare.book' : 'search.trip.full')}
            disabled={!isOnline || !hasRoom(trip, travellers.pax)}
            onPress={() => openSeats(trip.id, travellers)}
          />
        </Stack>
      ))}
    </Inline>
  );
}

export function CompareScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const params = useLocalSearchParams<Record<string, string>>();
  // A mangled link names no trip.
  const { ids = [] } = compareTrips.query.safeParse(params).data ?? {};
  const travellers = readTravellers(params);
  const query = useComparedTrips(ids, travellers);
  const trips = query.data?.items ?? [];
  const [detailed, setDetailed] = useState<ComparedTrip | null>(null);
  const rows = useComparisonRows(trips, travellers, setDetailed);
  const [first] = trips;
  const empty = (
    <Empty
      icon={Columns3}
      title={t('search.compare.allGone')}
      action={{ label: t('search.compare.backToList'), onPress: goBack }}
    />
  );
  return (
    <Screen
      compact
      scroll={false}
      title={t('search.compare.title')}
      subtitle={first && `${format.route(first.originCity, first.destCity)} · ${format.day(first.departAt)}`}
      footer={first && <BookButtons trips={trips} travellers={travellers} />}
    >
      {first && trips.length < new Set(ids).size && <Banner tone="warning" message={t('search.compare.someGone')} />}
      {ids.length === 0 ? (
        empty
      ) : (
        <QueryView query={query} empty={empty}>
          {() => (
            <SideBySide
              items={trips}
              rows={rows}
              nameOf={({ carrier }) => format.company(carrier)}
              head={(trip) => <Head trip={trip} />}
              onOpen={({ carrier }) => openCarrier(carrier.id, travellers)}
              note={`${t('search.compare.ratingRule')} ${t('search.record.method')}`}
            />
          )}
        </QueryView>
      )}
      {detailed && (
        <TripDetailsSheet
          trip={detailed}
          travellers={travellers}
          onChoose={() => openSeats(detailed.id, travellers)}
          onClose={() => setDetailed(null)}
        />
      )}
    </Screen>
  );
}
