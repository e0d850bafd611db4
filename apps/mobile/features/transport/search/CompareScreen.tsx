import { compareTrips, type ComparedTrip } from '@intercity/core/contract/transport/search';
import { bestOn } from '@intercity/core/rules/transport/trip-comparison';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, radius, space, tones } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { CarrierMark } from './CarrierMark';
import { useComparisonRows } from './comparison-rows';
import { openCarrier, openSeats, type Party } from './links';

interface Props {
  trips: ComparedTrip[];
  party: Party;
}

function Heads({ trips }: Pick<Props, 'trips'>): ReactNode {
  const format = useFormat();
  return (
    <Inline gap="xs" align="stretch" style={styles.heads}>
      {trips.map(({ id, carrier, departAt }) => (
        <Touchable key={id} role="link" onPress={() => openCarrier(carrier.id)} style={styles.head}>
          <Inline gap="xs" wrap justify="center">
            <CarrierMark name={carrier.name} />
            <Text variant="strong" color="surface">
              {format.time(departAt)}
            </Text>
          </Inline>
          <Text variant="label" weight="semibold" color="surface" align="center" numberOfLines={2}>
            {carrier.name}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

/** Each row's name stands above its values, which leaves three readable columns on a narrow phone. */
function Table({ trips, party }: Props): ReactNode {
  const t = useT();
  const rows = useComparisonRows(party.pax);
  return (
    <View style={styles.table}>
      <Heads trips={trips} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.rows}>
        {rows.map(({ label, criterion, cell }) => {
          const best = criterion ? bestOn(criterion, trips, party.pax) : [];
          return (
            <Stack key={label} role="group" aria-label={label} gap="xs">
              <Text variant="caption" weight="semibold" color="muted" style={styles.label}>
                {label}
              </Text>
              <Inline gap="xs" align="stretch">
                {trips.map((trip) => (
                  <View key={trip.id} style={[styles.cell, best.includes(trip.id) && styles.best]}>
                    {cell(trip)}
                    {best.includes(trip.id) && (
                      <View
                        accessible
                        role="img"
                        aria-label={t('common.compare.best', { name: trip.carrier.name })}
                        style={styles.tick}
                      >
                        <Icon of={CircleCheck} tone="success" size={16} />
                      </View>
                    )}
                  </View>
                ))}
              </Inline>
            </Stack>
          );
        })}
        <Text variant="caption" color="muted" style={styles.label}>
          {t('common.compare.legend')} {t('search.compare.ratingRule')} {t('search.record.method')}
        </Text>
      </ScrollView>
    </View>
  );
}

function BookButtons({ trips, party }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  return (
    <Inline gap="xs" align="stretch">
      {trips.map((trip) => (
        <Stack key={trip.id} role="group" aria-label={`${trip.carrier.name} ${format.time(trip.departAt)}`} grow>
          <Button
            small
            label={t(hasRoom(trip, party.pax) ? 'search.compare.book' : 'search.trip.full')}
            disabled={!isOnline || !hasRoom(trip, party.pax)}
            onPress={() => openSeats(trip.id, party)}
          />
        </Stack>
      ))}
    </Inline>
  );
}

export function CompareScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { from, ...params } = useLocalSearchParams<{ from?: string }>();
  // A mangled link names no trip.
  const { ids = [], pax = 1 } = compareTrips.query.safeParse(params).data ?? {};
  const query = useApiQuery(compareTrips, { query: { ids: ids.join(), pax } }, { enabled: ids.length > 0 });
  const party = { pax, from };
  const trips = query.data?.items ?? [];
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
      scroll={false}
      title={t('search.compare.title')}
      subtitle={first && `${format.route(first.originCity, first.destCity)} · ${format.day(first.departAt)}`}
      footer={first && <BookButtons trips={trips} party={party} />}
    >
      {first && trips.length < new Set(ids).size && <Banner tone="warning" message={t('search.compare.someGone')} />}
      {ids.length === 0 ? (
        empty
      ) : (
        <QueryView query={query} empty={empty}>
          {() => <Table trips={trips} party={party} />}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    marginHorizontal: -space.sm,
    backgroundColor: colors.surface,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  heads: { padding: space.sm, borderRadius: radius.card, backgroundColor: colors.ink },
  head: { flex: 1, justifyContent: 'flex-start', gap: space.xs, paddingVertical: space.xs },
  rows: { gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.md },
  label: { paddingHorizontal: space.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    backgroundColor: colors.canvas,
  },
  best: { backgroundColor: tones.success.background },
  tick: { position: 'absolute', top: -6, end: 0, borderRadius: radius.pill, backgroundColor: colors.surface },
});
