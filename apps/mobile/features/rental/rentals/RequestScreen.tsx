import { getRental, requestRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { getVehicle, searchVehicles } from '@intercity/core/contract/rental/search';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { PointsToggle, useJourneyLink } from '@/features/sales';
import { hasCode } from '@/lib/api/api-error';
import { cacheAnswer, invalidate, reloadScreen } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { useUser } from '@/lib/session/user';
import { priceOf, useChoice, type Choice } from '../search/choice';
import { RentalPrice } from '../search/RentalPrice';
import { RentalSummary } from './RentalSummary';

/** The search is left behind, so that Back leads Home and never to a second request. */
function openRequested(rental: Rental): void {
  const params = { id: rental.id };
  cacheAnswer(getRental, { params }, rental, { keep: true });
  router.dismissTo('/traveller');
  router.push({
    pathname: rental.status === 'pending_payment' ? '/traveller/checkout/[id]' : '/traveller/rentals/[id]',
    params,
  });
  void reloadScreen();
}

function Terms({ vehicle, period }: Choice): ReactNode {
  const t = useT();
  const format = useFormat();
  const freeUntil = freeCancellationEnds(period.start, false);
  const isFree = useNow() < freeUntil;
  return (
    <>
      {vehicle.instantBooking ? (
        <Banner icon={Zap} message={t('rental.request.instantTerms')} />
      ) : (
        <Banner tone="progress" message={t('rental.request.requestTerms')} />
      )}
      <Banner
        icon={Undo2}
        tone={isFree ? 'success' : 'warning'}
        message={t(isFree ? 'rental.request.freeUntil' : 'rental.request.noRefund', {
          when: format.dayTime(freeUntil),
        })}
      />
    </>
  );
}

function Request({ choice }: { choice: Choice }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const { loyaltyPoints } = useUser();
  const { fromOrderId } = useJourneyLink();
  const [usePoints, setUsePoints] = useState(true);
  const { vehicle, period, withDriver } = choice;
  const price = priceOf(choice, usePoints ? loyaltyPoints : 0);
  const request = useApiMutation(requestRental, {
    onSuccess: openRequested,
    onError: (error) => (hasCode(error, 'price_changed') ? reloadScreen() : invalidate(searchVehicles, getVehicle)),
  });
  const send = (): void =>
    request.mutate({
      body: { vehicleId: vehicle.id, ...period, withDriver, usePoints, expectedTotalMRU: price.totalMRU, fromOrderId },
    });

  const footer = (
    <>
      <ErrorBanner error={request.error} />
      {hasCode(request.error, 'vehicle_unavailable', 'rental_starts_too_soon') ? (
        <Button label={t('rental.period.change')} onPress={goBack} />
      ) : hasCode(request.error, 'too_many_open_rentals') ? (
        <Button label={t('rental.request.seeBookings')} onPress={() => router.dismissTo('/traveller/bookings')} />
      ) : (
        <Button
          label={t(vehicle.instantBooking ? 'rental.request.book' : 'rental.request.send')}
          busy={request.isPending}
          disabled={!isOnline}
          onPress={send}
        />
      )}
    </>
  );
  return (
    <Screen title={t('rental.request.title')} footer={footer}>
      <RentalSummary vehicle={vehicle} city={vehicle.city} withDriver={withDriver} period={period} />
      <RentalPrice price={price} period={period} depositMRU={vehicle.depositMRU}>
        <PointsToggle points={loyaltyPoints} pointsUsed={price.pointsUsed} value={usePoints} onChange={setUsePoints} />
      </RentalPrice>
      <Terms {...choice} />
    </Screen>
  );
}

/** The total and the terms, before the request is sent. */
export function RequestScreen(): ReactNode {
  const t = useT();
  const { query, choice } = useChoice();
  if (choice) return <Request choice={choice} />;
  return (
    <Screen title={t('rental.request.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
