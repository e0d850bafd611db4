import { MAX_NOTE_LENGTH, type Rental } from '@intercity/core/contract/rental/rentals';
import { isMauritanian } from '@intercity/core/rules/phone';
import { isAcceptedAtOnce } from '@intercity/core/rules/rental/destination';
import { rentalDays } from '@intercity/core/rules/rental/rental';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import { router } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { checkoutHref, orderHref, PointsToggle, useJourneyLink } from '@/features/sales';
import { hasCode } from '@/lib/api/api-error';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/api/online';
import { useUserIfAny } from '@/lib/session/user';
import { DestinationField, OutingNote } from '../terms/Destination';
import { priceOf, useChoice, type Choice } from '../vehicle/choice';
import { RentalPrice } from '../vehicle/RentalPrice';
import { useRequestRental } from './queries';
import { RentalSummary } from './RentalSummary';

/** The search is left behind, so that Back leads Home and never to a second request. */
function openRequested(rental: Rental): void {
  router.dismissTo('/traveller');
  router.push(rental.status === 'pending_payment' ? checkoutHref(rental.checkoutId) : orderHref(rental));
}

/** A visitor's number is not known yet, and may be a foreign one too. */
function WalletWarning(): ReactNode {
  const t = useT();
  const user = useUserIfAny();
  if (user && isMauritanian(user.phone)) return null;
  return (
    <Banner
      icon={Wallet}
      tone={user ? 'warning' : 'neutral'}
      title={t('rental.request.needsWallet')}
      message={t('rental.request.needsWalletHint')}
    />
  );
}

function Terms({ vehicle, period, destination }: Choice): ReactNode {
  const t = useT();
  const format = useFormat();
  const freeUntil = freeCancellationEnds(period.start);
  const isFree = useNow() < freeUntil;
  return (
    <>
      {isAcceptedAtOnce(vehicle, destination) ? (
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
  const user = useUserIfAny();
  const loyaltyPoints = user?.loyaltyPoints ?? 0;
  const { fromOrderId } = useJourneyLink();
  // A visitor is shown the price without points, and finds their switch at the checkout.
  const [usePoints, setUsePoints] = useState(user !== null);
  const [note, setNote] = useState('');
  const { vehicle, period, withDriver, destination } = choice;
  const price = priceOf(choice, usePoints ? loyaltyPoints : 0);
  const request = useRequestRental(openRequested);
  const send = (): void =>
    request.mutate({
      body: {
        vehicleId: vehicle.id,
        ...period,
        withDriver,
        destination,
        note,
        usePoints,
        expectedTotalMRU: price.totalMRU,
        fromOrderId,
      },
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
          label={t(isAcceptedAtOnce(vehicle, destination) ? 'rental.request.book' : 'rental.request.send')}
          busy={request.isPending}
          disabled={!isOnline}
          onPress={send}
        />
      )}
    </>
  );
  return (
    <Screen title={t('rental.request.title')} footer={footer}>
      <WalletWarning />
      <RentalSummary vehicle={vehicle} city={vehicle.city} withDriver={withDriver} period={period} />
      <RentalPrice price={price} period={period} depositMRU={vehicle.depositMRU}>
        <PointsToggle points={loyaltyPoints} pointsUsed={price.pointsUsed} value={usePoints} onChange={setUsePoints} />
      </RentalPrice>
      <Terms {...choice} />
      <DestinationField
        city={vehicle.city}
        value={destination}
        onChange={(town) => router.setParams({ destination: town })}
      />
      <OutingNote {...vehicle} destination={destination} days={rentalDays(period)} />
      <Field
        multiline
        label={t('rental.request.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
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
