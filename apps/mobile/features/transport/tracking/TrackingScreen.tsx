import { getTracking, type Tracking } from '@intercity/core/contract/transport/tracking';
import { roadLine } from '@intercity/core/rules/transport/road-progress';
import { townById } from '@intercity/core/rules/towns';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import { positionState, trackingOpensAt } from '@intercity/core/rules/transport/tracking';
import { useLocalSearchParams } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { MapView } from '@/components/map/MapView';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CallRow } from '@/features/sales';
import { useApiQuery } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { DelayNotice } from '../booking/DelayNotice';
import { useAge } from './use-age';

const POLL_MS = 10_000;
const MAP_HEIGHT = 300;

/** The age is counted here, so that it keeps growing when it is this phone that has no network. */
function Whereabouts({ tracking }: { tracking: Tracking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow(5000);
  const ageOf = useAge();
  const { trip, position, lastSeen, etaAt, boardingEtaAt, route = [], kmLeft = 0, reason = 'no_position' } = tracking;
  if (!lastSeen) {
    const message = t(`tracking.unavailable.${reason}.message`, { when: format.dayTime(trackingOpensAt(trip)) });
    return <Empty icon={Bus} title={t(`tracking.unavailable.${reason}.title`)} message={message} />;
  }
  const state = positionState(lastSeen.at, now);
  const age = ageOf(lastSeen.at, now);
  if (state === 'hidden' || !position || !etaAt) {
    const message = t('tracking.lastSeen', {
      time: format.time(lastSeen.at),
      age,
      town: format.town(lastSeen.nearTown),
    });
    return <Empty icon={MapPinOff} tone="warning" title={t('tracking.hidden')} message={message} />;
  }
  const road = roadLine(route);
  // The destination comes first, and so has the first choice of room for its name.
  const ends = [trip.destCity, trip.originCity].map((town) => ({
    point: townById(town),
    kind: 'dot' as const,
    name: format.town(town),
  }));
  return (
    <>
      {state === 'delayed' && (
        <Banner tone="warning" title={t('tracking.delayed')} message={t('tracking.delayedHint', { age })} />
      )}
      <MapView
        label={t('tracking.map', { town: format.town(trip.destCity) })}
        height={MAP_HEIGHT}
        fit={[...road, position]}
        route={road}
        markers={[...ends, { point: position, kind: 'coach' }]}
      />
      <Card gap="sm">
        <Inline align="flex-start">
          <Stack gap="none" grow>
            <Text color="muted">
              {t('tracking.eta')} · {format.town(trip.destCity)}
            </Text>
            <Text variant="amount">{format.time(etaAt)}</Text>
          </Stack>
          {state === 'live' && <Pill tone="success" icon={Radio} label={t('tracking.live')} />}
        </Inline>
        <Divider />
        {boardingEtaAt && (
          <KeyValue
            label={t('tracking.reaches', { town: format.town(trip.originCity) })}
            value={format.time(boardingEtaAt)}
          />
        )}
        <KeyValue label={t('tracking.planned')} value={format.time(trip.arriveAt)} />
        <KeyValue label={t('tracking.left')} value={t('tracking.km', { km: format.number(kmLeft) })} />
        <KeyValue label={t('tracking.updated')} value={age} />
      </Card>
    </>
  );
}

export function TrackingScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id, bookingId } = useLocalSearchParams<{ id: string; bookingId?: string }>();
  const query = useApiQuery(getTracking, { params: { id }, query: { bookingId } }, { poll: POLL_MS });
  const trip = query.data?.trip;
  return (
    <Screen
      title={t('tracking.title')}
      subtitle={trip && format.route(trip.originCity, trip.destCity)}
      onRefresh={query.refetch}
    >
      {trip && !isClosed(trip) && <DelayNotice trip={trip} />}
      <QueryView query={query}>{(tracking) => <Whereabouts tracking={tracking} />}</QueryView>
      {trip && <CallRow name={format.company(trip.carrier)} phone={trip.carrier.phone} />}
    </Screen>
  );
}
