import { cancelRental, getRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { CancelOrder, HelpAction, PayOrder, ReviewAction, type OrderSlots } from '@/features/sales';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { AgencyCard } from '../search/AgencyCard';
import { RentalPrice } from '../search/RentalPrice';
import { RentalProgress } from './RentalProgress';
import { RentalSummary } from './RentalSummary';

const WAITING_POLL_MS = 5000;
const POLL_MS = 30_000;

function Reservation({ rental, Notice, Related }: OrderSlots<Rental> & { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { vehicle, city, withDriver, driverName, paymentId } = rental;
  return (
    <>
      <Notice orderId={rental.id} />
      <RentalProgress rental={rental} />
      <ReviewAction order={rental} />
      <RentalSummary vehicle={vehicle} city={city} withDriver={withDriver} period={rental} />
      <AgencyCard agency={vehicle.agency} city={city}>
        {withDriver && rental.endedBy === null && (
          <Row
            flat
            icon={UserRound}
            title={driverName ?? t('rental.reservation.driverToCome')}
            subtitle={driverName ? t('rental.reservation.driver') : undefined}
          />
        )}
      </AgencyCard>
      <RentalPrice price={rental} period={rental} depositMRU={rental.depositMRU} />
      <Card gap="sm">
        {paymentId && (
          <Row
            flat
            icon={ReceiptText}
            title={t('checkout.receipt.title')}
            subtitle={format.money(rental.totalMRU)}
            onPress={() => router.push({ pathname: '/traveller/receipt/[id]', params: { id: paymentId } })}
          />
        )}
        <HelpAction flat orderId={rental.id} />
      </Card>
      <Related order={rental} />
      <CancelOrder call={cancelRental} order={rental} />
    </>
  );
}

function FindAnother({ rental: { id, city, start, end, withDriver } }: { rental: Rental }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const params = { city, start, end, withDriver: String(withDriver), from: id };
  return (
    <Button
      label={t('rental.reservation.findAnother')}
      disabled={!isOnline}
      onPress={() => router.push({ pathname: '/traveller/vehicles', params })}
    />
  );
}

export function RentalScreen(slots: OrderSlots<Rental>): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(
    getRental,
    { params: { id } },
    { keep: true, poll: (answer) => (answer?.expiresAt ? WAITING_POLL_MS : POLL_MS) },
  );
  const rental = query.data;
  const nextStep =
    rental?.status === 'pending_payment' ? (
      <PayOrder order={rental} />
    ) : (
      rental?.endedBy && <FindAnother rental={rental} />
    );
  return (
    <Screen title={t('rental.reservation.title')} footer={nextStep} onRefresh={query.refetch}>
      <QueryView query={query}>{(loaded) => <Reservation rental={loaded} {...slots} />}</QueryView>
    </Screen>
  );
}
