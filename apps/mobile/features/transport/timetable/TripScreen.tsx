import type { Manifest } from '@intercity/core/contract/transport/boarding';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { isClosed, isYetToLeave } from '@intercity/core/rules/transport/timetable';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { ScanSyncNotices } from '../boarding/ScanSyncNotices';
import { usePassengers } from '../boarding/use-passengers';
import { WithManifest } from '../staff/WithManifest';
import { RepeatSheet } from './RepeatSheet';
import { CancelSheet, StepSheet, type TripStep } from './TripSheets';
import { TripStatusPill } from './TripStatusPill';

const NEXT_STEPS: Partial<Record<Trip['status'], TripStep>> = {
  scheduled: 'boarding',
  boarding: 'en_route',
  en_route: 'arrived',
};

function Summary({ manifest: { trip, passengerCount } }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const sold = t('carrier.trips.sold', { sold: passengerCount, total: seatCodes(trip.layout).length });
  return (
    <Card gap="xs">
      <Inline justify="space-between">
        <Text variant="title">{format.timeRange(trip.departAt, trip.arriveAt)}</Text>
        <TripStatusPill status={trip.status} />
      </Inline>
      {Boolean(trip.departurePoint) && <Text userText>{trip.departurePoint}</Text>}
      <Text color="muted">{`${sold} · ${format.money(trip.fareMRU)}`}</Text>
    </Card>
  );
}

function TripMenu({ manifest }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { trip } = manifest;
  const { tally } = usePassengers(manifest);
  const [sheet, setSheet] = useState<TripStep | 'repeat' | 'cancel' | null>(null);
  const close = (): void => setSheet(null);
  const open = (screen: 'scan' | 'manifest' | 'sell' | 'drive' | 'edit') => (): void =>
    router.push(`/carrier/trips/${trip.id}/${screen}`);
  const step = NEXT_STEPS[trip.status];
  const [isOpen, canChange] = [!isClosed(trip), isYetToLeave(trip)];
  return (
    <Screen
      title={format.route(trip.originCity, trip.destCity)}
      subtitle={format.day(trip.departAt)}
      onRefresh={reloadScreen}
      footer={
        step && <Button label={t(`carrier.steps.${step}.action`)} disabled={!isOnline} onPress={() => setSheet(step)} />
      }
    >
      <Summary manifest={manifest} />
      <ScanSyncNotices tripId={trip.id} />
      <Card gap="xs">
        {isOpen && <Row flat icon={ScanLine} title={t('carrier.scan.title')} onPress={open('scan')} />}
        <Row flat icon={Users} title={t('carrier.manifest.title')} subtitle={tally} onPress={open('manifest')} />
        {canChange && (
          <Row flat icon={Banknote} title={t('carrier.counter.title')} disabled={!isOnline} onPress={open('sell')} />
        )}
        {isOpen && <Row flat icon={Navigation} title={t('drive.title')} onPress={open('drive')} />}
      </Card>
      <Card gap="xs">
        {canChange && (
          <Row flat icon={Pencil} title={t('carrier.form.edit')} disabled={!isOnline} onPress={open('edit')} />
        )}
        <Row
          flat
          icon={Repeat}
          title={t('carrier.repeat.title')}
          disabled={!isOnline}
          onPress={() => setSheet('repeat')}
        />
      </Card>
      {isOpen && (
        <Button
          variant="dangerLink"
          label={t('carrier.cancel.title')}
          disabled={!isOnline}
          onPress={() => setSheet('cancel')}
        />
      )}
      {sheet === 'repeat' && <RepeatSheet trip={trip} onClose={close} />}
      {sheet === 'cancel' && <CancelSheet trip={trip} onClose={close} />}
      {step && sheet === step && <StepSheet trip={trip} step={step} onClose={close} />}
    </Screen>
  );
}

export function TripScreen(): ReactNode {
  return <WithManifest>{(manifest) => <TripMenu manifest={manifest} />}</WithManifest>;
}
