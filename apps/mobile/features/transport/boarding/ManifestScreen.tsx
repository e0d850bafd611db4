import type { Manifest } from '@intercity/core/contract/transport/boarding';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { shareText } from '@/components/share';
import { tripLine } from '../staff/trip-line';
import { WithManifest } from '../staff/WithManifest';
import { checkpointHtml, checkpointText } from './checkpoint-list';
import { ManifestAge } from './ManifestAge';
import { PassengerList } from './PassengerList';
import { PickupList } from './PickupList';
import { printHtml } from '@/lib/print';
import { ScanSyncNotices } from './ScanSyncNotices';
import { usePassengers } from './use-passengers';

function ManifestView({ manifest }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [view, setView] = useState<'passengers' | 'pickups'>('passengers');
  const { passengers, tally } = usePassengers(manifest);
  const { trip, pickups } = manifest;
  const scan = (): void => router.push(`/carrier/trips/${trip.id}/scan`);
  return (
    <Screen
      title={t('carrier.manifest.title')}
      subtitle={tripLine(trip, format)}
      onRefresh={reloadScreen}
      footer={!isClosed(trip) && <Button icon={ScanLine} label={t('carrier.scan.title')} onPress={scan} />}
    >
      <Inline>
        <Stack gap="none" grow>
          <Text variant="heading">{tally}</Text>
          <ManifestAge generatedAt={manifest.generatedAt} />
        </Stack>
        <IconButton
          icon={Share2}
          label={t('carrier.list.share')}
          onPress={() => void shareText(checkpointText(trip, passengers, language))}
        />
        <IconButton
          icon={Printer}
          label={t('carrier.list.print')}
          onPress={() => printHtml(checkpointHtml(trip, passengers, language))}
        />
      </Inline>
      <ScanSyncNotices tripId={trip.id} />
      {pickups.length > 0 && (
        <Segmented
          label={t('carrier.manifest.title')}
          value={view}
          onChange={setView}
          options={[
            { value: 'passengers', label: t('carrier.manifest.bySeat') },
            { value: 'pickups', label: t('carrier.manifest.pickups', { total: pickups.length }) },
          ]}
        />
      )}
      {view === 'pickups' && pickups.length > 0 ? (
        <PickupList manifest={manifest} />
      ) : (
        <PassengerList passengers={passengers} />
      )}
    </Screen>
  );
}

export function ManifestScreen(): ReactNode {
  return <WithManifest>{(manifest) => <ManifestView manifest={manifest} />}</WithManifest>;
}
