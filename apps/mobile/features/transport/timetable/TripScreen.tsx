import type { Manifest } from '@intercity/core/contract/transport/boarding';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { cancelTrip, delayTrip, editTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { sayDelayReason } from '@intercity/core/rules/transport/delays';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { expectedArrival, expectedDeparture } from '@intercity/core/rules/transport/stops';
import { isClosed, isYetToLeave } from '@intercity/core/rules/transport/timetable';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { StaffHistory } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useMay } from '@/lib/session/may';
import { ScanSyncNotices } from '../boarding/ScanSyncNotices';
import { usePassengers } from '../boarding/use-passengers';
import { StopTimeline } from '../search/StopTimeline';
import { WithManifest } from '../staff/WithManifest';
import { CancelSheet } from './CancelSheet';
import { DelayChoices } from './DelayChoices';
import { RepeatSheet } from './RepeatSheet';
import { StepSheet, StopLeftSheet, townsAhead, type TripStep } from './StepSheets';
import { TripStatusPill } from './TripPills';

const NEXT_STEPS: Partial<Record<Trip['status'], TripStep>> = {
  scheduled: 'boarding',
  boarding: 'en_route',
  en_route: 'arrived',
};

function Summary({ manifest: { trip, passengers } }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const place = format.stopPlace(trip.departurePoint, trip.departurePointAr);
  const soldSeats = new Set(passengers.map(({ seat }) => seat));
  const sold = t('carrier.trips.sold', { sold: soldSeats.size, total: seatCodes(trip.layout).length });
  return (
    <Card gap="xs">
      <Inline justify="space-between">
        <Text variant="title">{format.timeRange(trip.departAt, trip.arriveAt)}</Text>
        <TripStatusPill status={trip.status} />
      </Inline>
      {Boolean(place) && <Text userText>{place}</Text>}
      <Text color="muted">{`${sold} · ${format.money(trip.fareMRU)}`}</Text>
    </Card>
  );
}

function Delay({ trip }: { trip: Trip }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const times = t('carrier.delay.expected', {
    times: format.timeRange(expectedDeparture(trip), expectedArrival(trip)),
  });
  return (
    <Banner
      tone="warning"
      title={t('carrier.delay.late', { duration: format.duration(trip.delayMin) })}
      message={[times, sayDelayReason(trip.delayReason, language)].filter(Boolean).join('\n')}
    />
  );
}

function TripMenu({ manifest }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const may = useMay();
  const { trip } = manifest;
  const { tally } = usePassengers(manifest);
  const [sheet, setSheet] = useState<TripStep | 'stop' | 'repeat' | 'cancel' | null>(null);
  const close = (): void => setSheet(null);
  const open = (screen: 'scan' | 'manifest' | 'sell' | 'drive' | 'edit' | 'vehicle') => (): void =>
    router.push(`/carrier/trips/${trip.id}/${screen}`);
  const step = NEXT_STEPS[trip.status];
  const [isOpen, canChange] = [!isClosed(trip), isYetToLeave(trip)];
  const hasStopsAhead = townsAhead(trip).length > 0;
  const footer = step && (
    <>
      {hasStopsAhead && (
        <Button
          variant="secondary"
          label={t('carrier.steps.stop.action')}
          disabled={!isOnline}
          onPress={() => setSheet('stop')}
        />
      )}
      <Button label={t(`carrier.steps.${step}.action`)} disabled={!isOnline} onPress={() => setSheet(step)} />
    </>
  );
  return (
    <Screen
      title={format.route(trip.originCity, trip.destCity)}
      subtitle={format.day(trip.departAt)}
      onRefresh={reloadScreen}
      footer={footer}
    >
      <Summary manifest={manifest} />
      {isOpen && trip.delayMin > 0 && <Delay trip={trip} />}
      <ScanSyncNotices tripId={trip.id} />
      <Card gap="xs">
        {isOpen && <Row flat icon={ScanLine} title={t('boarding.scan.title')} onPress={open('scan')} />}
        <Row flat icon={Users} title={t('boarding.manifest.title')} subtitle={tally} onPress={open('manifest')} />
        {(canChange || hasStopsAhead) && may(sellAtCounter) && (
          <Row flat icon={Banknote} title={t('counter.title')} disabled={!isOnline} onPress={open('sell')} />
        )}
        {isOpen && <Row flat icon={Navigation} title={t('drive.title')} onPress={open('drive')} />}
      </Card>
      {isOpen && may(delayTrip) && <DelayChoices trip={trip} />}
      {may(editTrip) && (
        <Card gap="xs">
          {canChange && (
            <>
              <Row flat icon={Pencil} title={t('carrier.form.edit')} disabled={!isOnline} onPress={open('edit')} />
              <Row flat icon={Bus} title={t('carrier.swap.title')} disabled={!isOnline} onPress={open('vehicle')} />
            </>
          )}
          <Row
            flat
            icon={Repeat}
            title={t('carrier.repeat.title')}
            disabled={!isOnline}
            onPress={() => setSheet('repeat')}
          />
        </Card>
      )}
      {trip.stops.length > 0 && (
        <Section title={t('carrier.stops.title')}>
          <Card>
            <StopTimeline trip={trip} />
          </Card>
        </Section>
      )}
      <StaffHistory id={trip.id} />
      {isOpen && may(cancelTrip) && (
        <Button
          variant="dangerLink"
          label={t('carrier.cancel.title')}
          disabled={!isOnline}
          onPress={() => setSheet('cancel')}
        />
      )}
      {sheet === 'repeat' && <RepeatSheet trip={trip} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet trip={trip} onClose={close} />}
      {sheet === 'stop' && hasStopsAhead && <StopLeftSheet trip={trip} onClose={close} />}
      {step && sheet === step && <StepSheet trip={trip} step={step} onClose={close} />}
    </Screen>
  );
}

export function TripScreen(): ReactNode {
  return <WithManifest>{(manifest) => <TripMenu manifest={manifest} />}</WithManifest>;
}
