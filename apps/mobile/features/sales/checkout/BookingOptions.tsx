import { getBooking } from '@intercity/core/contract/transport/bookings';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { PassengersRow } from '@/features/transport';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

const TRIP_FRESH_MS = 10 * 60_000;

/** What only a booking has at the checkout: its passengers' names and a home pick-up. */
export function BookingOptions({ bookingId }: { bookingId: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const booking = useApiQuery(getBooking, { params: { id: bookingId } }, { keep: true }).data;
  const trip = useApiQuery(
    getTrip,
    { params: { id: booking?.tripId ?? '' } },
    { enabled: Boolean(booking), staleTime: TRIP_FRESH_MS },
  ).data;
  if (!booking) return null;
  const { pickupPoint } = booking;
  return (
    <>
      <PassengersRow key={booking.seats.join()} flat booking={booking} />
      {trip?.pickupZone && (
        <Row
          flat
          icon={House}
          tone={pickupPoint ? 'success' : undefined}
          title={t('booking.pickup.title')}
          subtitle={
            pickupPoint
              ? pickupPoint.note || t('booking.pickup.added')
              : t('booking.pickup.offer', { fee: format.money(trip.pickupFeeMRU) })
          }
          onPress={() => router.push({ pathname: '/traveller/pickup/[id]', params: { id: bookingId } })}
        />
      )}
    </>
  );
}
