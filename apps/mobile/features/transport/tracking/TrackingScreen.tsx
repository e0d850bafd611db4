import { getTracking, type Tracking } from '@intercity/core/contract/transport/tracking';
import { roadLine } from '@intercity/core/rules/transport/road-progress';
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
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useAge } from './use-age';

const POLL_MS = 10_000;
const MAP_HEIGHT = 300;

/** The age is counted here, so that it keeps growing when it is this phone that has no network. */
function Whereabouts({ tracking }: { tracking: Tracking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow(5000);
  const ageOf = useAge();
  const { trip, position, lastSeen, etaAt, kmLeft = 0, reason = 'no_position' } = tracking;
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
  const road = roadLine(trip.originCity, trip.destCity);
  const ends = road.filter((_, index) => index === 0 || index === road.length - 1);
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
        markers={[...ends.map((point) => ({ point, kind: 'dot' as const })), { point: position, kind: 'coach' }]}
      />
      <Card gap="sm">
        <Inline align="flex-start">
          <Stack gap="none" grow>
            <Text color="muted">{t('tracking.eta')}</Text>
            <Text variant="amount">{format.time(etaAt)}</Text>
          </Stack>
          {state === 'live' && <Pill tone="success" icon={Radio} label={t('tracking.live')} />}
        </Inline>
        <Divider />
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
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getTracking, { params: { id } }, { poll: POLL_MS });
  const trip = query.data?.trip;
  return (
    <Screen
      title={t('tracking.title')}
      subtitle={trip && format.route(trip.originCity, trip.destCity)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(tracking) => <Whereabouts tracking={tracking} />}</QueryView>
      {trip && <CallRow name={trip.carrier.name} phone={trip.carrier.phone} />}
    </Screen>
  );
}
