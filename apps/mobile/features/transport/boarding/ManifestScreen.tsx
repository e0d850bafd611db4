import type { Manifest } from '@intercity/core/contract/transport/boarding';
import { listTripSales } from '@intercity/core/contract/transport/counter';
import { allStops } from '@intercity/core/rules/transport/stops';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { shareText } from '@/components/share';
import { useMay } from '@/lib/session/may';
import { TripSales } from '../counter/TripSales';
import { StopField } from '../staff/StopField';
import { tripLine } from '../staff/trip-line';
import { WithManifest } from '../staff/WithManifest';
import { checkpointHtml, checkpointText } from './checkpoint-list';
import { ManifestAge } from './ManifestAge';
import { PassengerList } from './PassengerList';
import { PickupList } from './PickupList';
import { printHtml } from '@/lib/print';
import { ScanSyncNotices } from './ScanSyncNotices';
import { usePassengers } from './use-passengers';

type View = 'passengers' | 'pickups' | 'sales';

function ManifestView({ manifest }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const may = useMay();
  const [chosenView, setView] = useState<View>('passengers');
  const [town, setTown] = useState<string>();
  const { passengers, tally } = usePassengers(manifest);
  const { trip, pickups } = manifest;
  const views: { value: View; label: string }[] = [{ value: 'passengers', label: t('boarding.manifest.bySeat') }];
  if (pickups.length > 0)
    views.push({ value: 'pickups', label: t('boarding.manifest.pickups', { total: pickups.length }) });
  if (may(listTripSales)) views.push({ value: 'sales', label: t('boarding.manifest.counter') });
  const view = views.find(({ value }) => value === chosenView)?.value ?? 'passengers';
  const scan = (): void => router.push(`/carrier/trips/${trip.id}/scan`);
  return (
    <Screen
      title={t('boarding.manifest.title')}
      subtitle={tripLine(trip, format)}
      onRefresh={reloadScreen}
      footer={!isClosed(trip) && <Button icon={ScanLine} label={t('boarding.scan.title')} onPress={scan} />}
    >
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading">{tally}</Text>
          <ManifestAge generatedAt={manifest.generatedAt} />
        </Stack>
        <IconButton
          icon={Share2}
          label={t('boarding.list.share')}
          onPress={() => void shareText(checkpointText({ trip, passengers, town }, language))}
        />
        <IconButton
          icon={Printer}
          label={t('boarding.list.print')}
          onPress={() => printHtml(checkpointHtml({ trip, passengers, town }, language))}
        />
      </Inline>
      <ScanSyncNotices tripId={trip.id} />
      {trip.status === 'cancelled' && <Banner tone="warning" message={t('boarding.manifest.tripCancelled')} />}
      {views.length > 1 && (
        <Segmented label={t('boarding.manifest.title')} value={view} onChange={setView} options={views} />
      )}
      {view === 'pickups' && <PickupList manifest={manifest} />}
      {view === 'sales' && <TripSales trip={trip} />}
      {view === 'passengers' && trip.stops.length > 0 && (
        <StopField
          label={t('boarding.manifest.stop')}
          trip={trip}
          stops={allStops(trip)}
          none={t('boarding.manifest.wholeTrip')}
          value={town}
          onChange={setTown}
        />
      )}
      {view === 'passengers' && <PassengerList manifest={manifest} passengers={passengers} town={town} />}
    </Screen>
  );
}

export function ManifestScreen(): ReactNode {
  return <WithManifest>{(manifest) => <ManifestView manifest={manifest} />}</WithManifest>;
}
