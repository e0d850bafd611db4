import { listCashRefunds } from '@intercity/core/contract/transport/counter';
import type { ListedTrip } from '@intercity/core/contract/transport/timetable';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { dayOf } from '@intercity/core/rules/time';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Bus from 'lucide-react-native/icons/bus';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Empty } from '@/components/Empty';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useDayName } from '../search/day-name';
import { StaffHeader } from '@/features/identity';
import { reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { useUser } from '@/lib/session/user';
import { ScanSyncNotices } from '../boarding/ScanSyncNotices';
import { useDrive } from '../drive/position-buffer';
import { isNarrowed, useCarrierTrips, type TripFilter } from './queries';
import { TripFilters } from './TripFilters';
import { DelayPill, TripStatusPill } from './TripPills';

function TripCard({ trip }: { trip: ListedTrip }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <ListCard gap="xs" href={`/carrier/trips/${trip.id}`}>
      <Inline justify="space-between">
        <Text variant="heading">{format.timeRange(trip.departAt, trip.arriveAt)}</Text>
        <TripStatusPill status={trip.status} />
      </Inline>
      <Text variant="strong">{format.route(trip.originCity, trip.destCity)}</Text>
      <Text color="muted">
        {t('carrier.trips.sold', { sold: trip.soldCount, total: trip.seatCount })} · {format.money(trip.fareMRU)}
      </Text>
      {!isClosed(trip) && <DelayPill delayMin={trip.delayMin} />}
    </ListCard>
  );
}

function TripList({ filter }: { filter: TripFilter }): ReactNode {
  const t = useT();
  const nameOf = useDayName();
  const trips = useCarrierTrips(filter);
  const hint = t(`carrier.trips.noneHint.${isNarrowed(filter) ? 'narrowed' : filter.view}`);
  const empty = <Empty icon={Bus} title={t('carrier.trips.none')} message={hint} />;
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
  const format = useFormat();
  const may = useMay();
  const { employer } = useUser();
  const drive = useDrive();
  const refunds = useApiPages(listCashRefunds, { query: {} }, { enabled: may(listCashRefunds) });
  const [filter, setFilter] = useState<TripFilter>({ view: 'open' });
  return (
    <Screen
      title={employer ? format.company(employer) : t('common.roles.carrier_staff')}
      back={false}
      onRefresh={reloadScreen}
      footer={
        may(createTrip) && (
          <Button icon={Plus} label={t('carrier.form.new')} onPress={() => router.push('/carrier/trips/new')} />
        )
      }
    >
      <StaffHeader />
      <ScanSyncNotices />
      {drive.isSharing && (
        <Banner
          tone="success"
          icon={Navigation}
          title={t('drive.sharing')}
          onPress={() => router.push(`/carrier/trips/${String(drive.tripId)}/drive`)}
        />
      )}
      {Boolean(refunds.data?.items.length) && (
        <Banner
          tone="warning"
          icon={Banknote}
          title={t('counter.refunds.title')}
          onPress={() => router.push('/carrier/refunds')}
        />
      )}
      <TripFilters value={filter} onChange={setFilter} />
      <TripList filter={filter} />
    </Screen>
  );
}
