import { getRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { titleWithYear, vehicleTitle } from '@intercity/core/rules/rental/rental';
import { router, useLocalSearchParams } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { CallRow, PriceLines } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { DriverSheet } from './DriverSheet';
import { isOpen, RentalState } from './RentalState';
import { RentalSteps } from './RentalSteps';

const POLL_MS = 10_000;

function Driver({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const [isNaming, setNaming] = useState(false);
  const { driverName } = rental;
  if (!isOpen(rental))
    return driverName !== null && <Row icon={UserRound} title={driverName} subtitle={t('fleet.field.driverOption')} />;
  return (
    <>
      <Row
        icon={UserRound}
        tone={driverName === null ? 'warning' : undefined}
        title={driverName ?? t('fleet.rental.assignDriver')}
        subtitle={driverName === null ? undefined : t('fleet.rental.changeDriver')}
        onPress={() => setNaming(true)}
      />
      {isNaming && <DriverSheet rental={rental} onClose={() => setNaming(false)} />}
    </>
  );
}

function Details({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { renter, endedBy } = rental;
  return (
    <>
      <RentalState rental={rental} />
      {endedBy !== null && <Banner tone="neutral" message={t(`fleet.rental.endedBy.${endedBy}`)} />}
      <Card gap="sm">
        <KeyValue label={t('fleet.rental.start')} value={format.dayTime(rental.start)} />
        <KeyValue label={t('fleet.rental.end')} value={format.dayTime(rental.end)} />
        <KeyValue label={t('fleet.field.city')} value={format.town(rental.city)} />
        <KeyValue label={t('fleet.field.depositMRU')} value={format.money(rental.depositMRU)} />
      </Card>
      <Row
        icon={CarFront}
        title={format.code(titleWithYear(rental.vehicle))}
        onPress={() => router.push(`/agency/vehicles/${rental.vehicleId}`)}
      />
      {renter.phone !== null && <CallRow name={renter.name || t('fleet.rental.unnamed')} phone={renter.phone} />}
      {rental.withDriver && <Driver rental={rental} />}
      <Card gap="sm">
        <PriceLines lines={rental.lines} totalMRU={rental.totalMRU} />
        {rental.refundedMRU !== '0' && (
          <KeyValue label={t('fleet.rental.refunded')} value={format.money(rental.refundedMRU)} />
        )}
      </Card>
    </>
  );
}

export function AgencyRentalScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(
    getRental,
    { params: { id } },
    { poll: (rental) => rental !== undefined && isOpen(rental) && POLL_MS },
  );
  const { data } = query;
  return (
    <Screen
      title={data && vehicleTitle(data.vehicle)}
      onRefresh={reloadScreen}
      footer={data && isOpen(data) && <RentalSteps rental={data} />}
    >
      <QueryView query={query}>{(rental) => <Details rental={rental} />}</QueryView>
    </Screen>
  );
}
