import { priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { getTrip, type Trip } from '@intercity/core/contract/transport/trips';
import { isInsideZone, type Point } from '@intercity/core/rules/geo';
import { NOUAKCHOTT_DISTRICTS } from '@intercity/core/rules/towns';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Stack, Strip } from '@/components/Layout';
import { MapView } from '@/components/map/MapView';
import { useNearestLandmark } from '@/components/map/wording';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DeadlineLine } from '@/features/sales';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { currentPosition } from '@/lib/location';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/api/online';
import { REVISED, useBooking } from './queries';

const NOTE_LENGTH = 200;
const LEAST_MAP_HEIGHT = 280;
/** The title, the districts, the note and the footer. */
const ROOM_AROUND_MAP = 390;

function PickupForm({ booking, trip, zone }: { booking: Booking; trip: Trip; zone: Point[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const isOnline = useOnline();
  const [pin, setPin] = useState<Point | null>(booking.pickupPoint);
  const [note, setNote] = useState(booking.pickupPoint?.note ?? '');
  const [focus, setFocus] = useState(pin ?? undefined);
  // Read once: in a browser, the keyboard would shrink the map under the note as it is typed.
  const [windowHeight] = useState(() => Dimensions.get('window').height);
  const isInside = pin !== null && isInsideZone(pin, zone);
  const nearby = useNearestLandmark(isInside ? pin : null);
  const save = useApiMutation(priceBooking, { ...REVISED, onSuccess: goBack });
  const show = (point: Point): void => {
    if (isInsideZone(point, zone)) setFocus(point);
  };
  const place = (point: Point): void => {
    setPin(point);
    show(point);
    save.reset();
    locate.reset();
  };
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess(where): void {
      if (where.status === 'found') (where.isPrecise ? place : show)(where.point);
    },
  });
  const districts = NOUAKCHOTT_DISTRICTS.filter((district) => isInsideZone(district, zone));

  const footer = (
    <>
      {pin && !isInside && !save.error && <Banner tone="danger" message={t('errors.outside_pickup_area')} />}
      <ErrorBanner error={save.error} />
      {booking.expiresAt && <DeadlineLine until={booking.expiresAt} />}
      <Button
        label={t(trip.pickupFeeMRU === '0' ? 'booking.pickup.confirmFree' : 'booking.pickup.confirm', {
          fee: format.money(trip.pickupFeeMRU),
        })}
        busy={save.isPending}
        disabled={!pin || !isOnline}
        onPress={() =>
          pin && save.mutate({ body: { bookingId: booking.id, pickupPoint: { lat: pin.lat, lng: pin.lng, note } } })
        }
      />
    </>
  );
  return (
    <Screen
      compact
      title={t('booking.pickup.title')}
      subtitle={t(isInside ? 'map.adjust' : 'booking.pickup.hint')}
      footer={footer}
    >
      <Stack gap="xs">
        <Strip>
          <Chip
            icon={LocateFixed}
            label={t('booking.pickup.locate')}
            disabled={locate.isPending}
            onPress={() => locate.mutate()}
          />
          {districts.map((district) => (
            <Chip
              key={district.id}
              label={language === 'ar' ? district.ar : district.fr}
              selected={pin === district}
              onPress={() => place(district)}
            />
          ))}
        </Strip>
        {locate.data && (
          <Banner
            tone="warning"
            message={t(locate.data.status === 'found' ? 'map.approximate' : `common.location.${locate.data.status}`)}
          />
        )}
        <MapView
          label={[t('booking.pickup.map'), nearby].filter(Boolean).join('. ')}
          height={Math.max(LEAST_MAP_HEIGHT, windowHeight - ROOM_AROUND_MAP)}
          fit={zone}
          focus={focus}
          zone={zone}
          markers={pin ? [{ point: pin, kind: 'pin', name: nearby }] : []}
          onPress={place}
        />
      </Stack>
      <Field
        label={t('booking.pickup.note')}
        placeholder={t('booking.pickup.noteExample')}
        hint={isInside ? (nearby ? t('map.toldToDriver', { nearby }) : t('map.noLandmark')) : undefined}
        maxLength={NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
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
  const booking = useBooking(id);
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
