import { cancelRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { isOut, waitingExtension } from '@intercity/core/rules/rental/steps';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import {
  CallRow,
  CancelOrder,
  HelpAction,
  MoneyNotice,
  orderHref,
  PayOrder,
  ReceiptRow,
  ReviewAction,
  type OrderSlots,
} from '@/features/sales';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { HandoverRecord } from '../handover/HandoverRecord';
import { OutingNote } from '../terms/Destination';
import { TermsCard } from '../terms/TermsCard';
import { AgencyCard } from '../vehicle/AgencyCard';
import { wishParams } from '../vehicle/choice';
import { RentalPrice } from '../vehicle/RentalPrice';
import { ExtendAction, LatestExtension, PaidExtensions } from './Extensions';
import { useRental } from './queries';
import { RentalProgress } from './RentalProgress';
import { RentalSummary } from './RentalSummary';

function Driver({ rental: { driverName, driverPhone } }: { rental: Rental }): ReactNode {
  const t = useT();
  if (driverName === null) return <Row flat icon={UserRound} title={t('rental.reservation.driverToCome')} />;
  return (
    <>
      <Row flat icon={UserRound} title={driverName} subtitle={t('rental.reservation.driver')} />
      {driverPhone !== null && <CallRow flat name={driverName} phone={driverPhone} />}
    </>
  );
}

function Reservation({ rental, Notice, Related }: OrderSlots<Rental> & { rental: Rental }): ReactNode {
  const t = useT();
  const { vehicle, city, withDriver } = rental;
  const firstBought = { start: rental.start, end: rental.extensions[0]?.startsAt ?? rental.end };
  return (
    <>
      <Notice orderId={rental.id} />
      <RentalProgress rental={rental} />
      <MoneyNotice order={rental} />
      <LatestExtension rental={rental} />
      {rental.returned && <HandoverRecord rentalId={rental.id} handover={rental} />}
      <ReviewAction order={rental} />
      <RentalSummary vehicle={vehicle} city={city} withDriver={withDriver} period={rental} plate={vehicle.plate}>
        <ExtendAction rental={rental} />
      </RentalSummary>
      <AgencyCard agency={vehicle.agency} city={city}>
        {withDriver && rental.endedBy === null && <Driver rental={rental} />}
      </AgencyCard>
      {isOut(rental) && <HandoverRecord rentalId={rental.id} handover={rental} />}
      <Section title={t('rental.terms.title')}>
        <OutingNote {...rental} terms={vehicle.terms} />
        <TermsCard vehicle={vehicle} withDriver={withDriver} />
      </Section>
      <Section title={t('rental.vehicle.price')}>
        <RentalPrice price={rental} period={firstBought} depositMRU={rental.depositMRU} />
        <PaidExtensions withReceipts rental={rental} />
      </Section>
      <Card gap="sm">
        <ReceiptRow order={rental} />
        <HelpAction flat orderId={rental.id} />
      </Card>
      <Related order={rental} />
      <CancelOrder call={cancelRental} order={rental} />
    </>
  );
}

/** The same search, without a vehicle that its agency would not or could not give. */
function FindAnother({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const { id, city, withDriver, destination, ending } = rental;
  const isRefused = ending === 'declined' || ending === 'unanswered' || ending === 'agency_cancelled';
  const wish = wishParams({ period: rental, withDriver, destination: destination ?? undefined, from: id });
  const params = { city, ...wish, ...(isRefused && { except: rental.vehicleId }) };
  return (
    <Button
      label={t('rental.reservation.findAnother')}
      disabled={!isOnline}
      onPress={() => router.push({ pathname: '/traveller/vehicles', params })}
    />
  );
}

function nextStep(rental: Rental): ReactNode {
  const toPay = [rental, waitingExtension(rental)].find((order) => order?.status === 'pending_payment');
  if (toPay) return <PayOrder order={toPay} />;
  return rental.ending && !isOut(rental) && <FindAnother rental={rental} />;
}

export function RentalScreen(slots: OrderSlots<Rental>): ReactNode {
  const t = useT();
  const query = useRental(useLocalSearchParams<{ id: string }>().id);
  const rental = query.data;
  if (rental?.partOf) return <Redirect href={orderHref({ kind: 'rental', id: rental.partOf })} />;
  return (
    <Screen title={t('rental.reservation.title')} footer={rental && nextStep(rental)} onRefresh={query.refetch}>
      <QueryView query={query}>{(loaded) => <Reservation rental={loaded} {...slots} />}</QueryView>
    </Screen>
  );
}
