import { listCashRefunds } from '@intercity/core/contract/counter';
import { listCarrierTrips, type ListedTrip } from '@intercity/core/contract/timetable';
import { dayOf, plusDays, type Day } from '@intercity/core/rules/time';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { RoleSwitch } from '@/features/shell/RoleSwitch';
import { reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { ScanSyncNotices } from '../boarding/ScanSyncNotices';
import { useDrive } from '../drive/position-buffer';
import { TripStatusPill } from './TripStatusPill';

function TripCard({ trip }: { trip: ListedTrip }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card gap="xs" onPress={() => router.push(`/carrier/trips/${trip.id}`)}>
      <Inline justify="space-between">
        <Text variant="heading">{format.timeRange(trip.departAt, trip.arriveAt)}</Text>
        <TripStatusPill status={trip.status} />
      </Inline>
      <Text variant="strong">{format.route(trip.originCity, trip.destCity)}</Text>
      <Text color="muted">
        {t('carrier.trips.sold', { sold: trip.soldCount, total: trip.seatCount })} · {format.money(trip.fareMRU)}
      </Text>
    </Card>
  );
}

function TripList({ view }: { view: 'open' | 'closed' }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const trips = useApiPages(listCarrierTrips, { query: { view } }, { keep: view === 'open' });
  const nameOf = (day: Day): string =>
    ({ [today]: t('common.today'), [plusDays(today, 1)]: t('common.tomorrow') })[day] ?? format.day(day);
  const empty = <Empty icon={Bus} title={t('carrier.trips.none')} message={t(`carrier.trips.noneHint.${view}`)} />;
  return (
    <PagedList query={trips} empty={empty}>
      {(trip) => {
        const day = dayOf(trip.departAt);
        const isFirstOfDay = trips.data?.items.find(({ departAt }) => dayOf(departAt) === day) === trip;
        const card = <TripCard trip={trip} />;
        return isFirstOfDay ? <Section title={nameOf(day)}>{card}</Section> : card;
      }}
    </PagedList>
  );
}

export function CarrierHomeScreen(): ReactNode {
  const t = useT();
  const { orgName } = useUser();
  const drive = useDrive();
  const refunds = useApiPages(listCashRefunds, { query: {} });
  const [view, setView] = useState<'open' | 'closed'>('open');
  return (
    <Screen
      title={orgName ?? t('common.roles.carrier_staff')}
      back={false}
      onRefresh={reloadScreen}
      footer={<Button icon={Plus} label={t('carrier.form.new')} onPress={() => router.push('/carrier/trips/new')} />}
    >
      <RoleSwitch />
      <ScanSyncNotices />
      {drive.isSharing && (
        <Banner
          tone="success"
          icon={Navigation}
          title={t('carrier.drive.sharing')}
          onPress={() => router.push(`/carrier/trips/${String(drive.tripId)}/drive`)}
        />
      )}
      {Boolean(refunds.data?.items.length) && (
        <Banner
          tone="warning"
          icon={Banknote}
          title={t('carrier.refunds.title')}
          onPress={() => router.push('/carrier/refunds')}
        />
      )}
      <Segmented
        label={t('carrier.trips.title')}
        value={view}
        onChange={setView}
        options={[
          { value: 'open', label: t('carrier.trips.open') },
          { value: 'closed', label: t('carrier.trips.closed') },
        ]}
      />
      <TripList view={view} />
    </Screen>
  );
}
