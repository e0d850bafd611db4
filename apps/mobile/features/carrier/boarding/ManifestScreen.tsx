import type { Manifest, Passenger } from '@intercity/core/contract/boarding';
import { findPassengers } from '@intercity/core/rules/offline-boarding';
import { isClosed } from '@intercity/core/rules/timetable';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { Fragment, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { shareText } from '@/lib/share';
import { VoidSaleSheet, type SaleToVoid } from '../counter/VoidSaleSheet';
import { tripLine, WithManifest } from '../WithManifest';
import { checkpointHtml, checkpointText } from './checkpoint-list';
import { ManifestAge } from './ManifestAge';
import { PassengerRow } from './PassengerRow';
import { PickupList } from './PickupList';
import { printHtml } from './print';
import { ScanSyncNotices } from './ScanSyncNotices';
import { usePassengers } from './use-passengers';

/** A counter sale is voided whole, from its first seat, while none of it has boarded. */
function voidableSale(passenger: Passenger, passengers: Passenger[]): SaleToVoid | null {
  const rows = passengers.filter(({ bookingId }) => bookingId === passenger.bookingId);
  if (passenger.cashMRU === null || rows[0] !== passenger || rows.some(({ boardedAt }) => boardedAt)) return null;
  return { id: passenger.bookingId, totalMRU: passenger.cashMRU, seats: rows.map(({ seat }) => seat) };
}

function PassengerList({ passengers }: { passengers: Passenger[] }): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const [toVoid, setToVoid] = useState<SaleToVoid | null>(null);
  const found = findPassengers(passengers, query);
  if (passengers.length === 0)
    return <Empty icon={Users} title={t('carrier.manifest.none')} message={t('carrier.manifest.noneHint')} />;
  return (
    <>
      <Field icon={Search} label={t('carrier.manifest.search')} value={query} onChangeText={setQuery} />
      {found.length === 0 ? (
        <Empty icon={Search} title={t('carrier.manifest.noMatch')} message={t('carrier.manifest.noMatchHint')} />
      ) : (
        <Card>
          <Stack role="list">
            {found.map((passenger, index) => {
              const sale = voidableSale(passenger, passengers);
              return (
                <Fragment key={`${passenger.bookingId} ${passenger.seat}`}>
                  {index > 0 && <Divider />}
                  <PassengerRow passenger={passenger} onVoid={sale ? () => setToVoid(sale) : undefined} />
                </Fragment>
              );
            })}
          </Stack>
        </Card>
      )}
      {toVoid && <VoidSaleSheet sale={toVoid} onClose={() => setToVoid(null)} />}
    </>
  );
}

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
