import { getBooking, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { getTrip, type Trip } from '@intercity/core/contract/transport/trips';
import { isInsideZone, type Point } from '@intercity/core/rules/geo';
import { NOUAKCHOTT_DISTRICTS } from '@intercity/core/rules/towns';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Inline } from '@/components/Layout';
import { MapView } from '@/components/map/MapView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DeadlineLine } from '@/features/sales';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { currentPosition } from '@/lib/location';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { cacheBooking } from './cache-booking';

const NOTE_LENGTH = 200;

function PickupForm({ booking, trip, zone }: { booking: Booking; trip: Trip; zone: Point[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const isOnline = useOnline();
  const [pin, setPin] = useState<Point | null>(booking.pickupPoint);
  const [note, setNote] = useState(booking.pickupPoint?.note ?? '');
  const save = useApiMutation(priceBooking, {
    onSuccess(priced) {
      cacheBooking(priced);
      goBack();
    },
  });
  const place = (point: Point): void => {
    setPin(point);
    save.reset();
  };
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess: (where) => where.status === 'found' && place(where.point),
  });
  const districts = NOUAKCHOTT_DISTRICTS.filter((district) => isInsideZone(district, zone));

  const footer = (
    <>
      <ErrorBanner error={save.error} />
      {booking.expiresAt && <DeadlineLine until={booking.expiresAt} />}
      <Button
        label={t('booking.pickup.confirm', { fee: format.money(trip.pickupFeeMRU) })}
        busy={save.isPending}
        disabled={!pin || !isOnline}
        onPress={() =>
          pin && save.mutate({ body: { bookingId: booking.id, pickupPoint: { lat: pin.lat, lng: pin.lng, note } } })
        }
      />
    </>
  );
  return (
    <Screen title={t('booking.pickup.title')} subtitle={t('booking.pickup.hint')} footer={footer}>
      <MapView
        label={t('booking.pickup.map')}
        fit={zone}
        zone={zone}
        markers={pin ? [{ point: pin, kind: 'pin' }] : []}
        onPress={place}
      />
      <Button
        small
        variant="secondary"
        icon={LocateFixed}
        label={t('booking.pickup.locate')}
        busy={locate.isPending}
        onPress={locate.mutate}
      />
      {locate.data && locate.data.status !== 'found' && (
        <Banner tone="warning" message={t(`common.location.${locate.data.status}`)} />
      )}
      <Field
        label={t('booking.pickup.note')}
        placeholder={t('booking.pickup.noteExample')}
        maxLength={NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      {districts.length > 0 && (
        <Section title={t('booking.pickup.districts')}>
          <Inline gap="xs" wrap>
            {districts.map((district) => (
              <Chip
                key={district.id}
                label={language === 'ar' ? district.ar : district.fr}
                selected={pin === district}
                onPress={() => place(district)}
              />
            ))}
          </Inline>
        </Section>
      )}
      {booking.pickupPoint && (
        <Button
          variant="dangerLink"
          label={t('booking.pickup.remove')}
          disabled={save.isPending || !isOnline}
          onPress={() => save.mutate({ body: { bookingId: booking.id, pickupPoint: null } })}
        />
      )}
    </Screen>
  );
}

export function PickupScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const booking = useApiQuery(getBooking, { params: { id } }, { keep: true });
  const trip = useApiQuery(getTrip, { params: { id: booking.data?.tripId ?? '' } }, { enabled: booking.isSuccess });
  if (booking.data && trip.data?.pickupZone)
    return <PickupForm booking={booking.data} trip={trip.data} zone={trip.data.pickupZone} />;
  return (
    <Screen title={t('booking.pickup.title')}>
      <QueryView<unknown> query={booking.data ? trip : booking}>
        {() => <Banner message={t('booking.pickup.none')} />}
      </QueryView>
    </Screen>
  );
}
