import type { Booking } from '@intercity/core/contract/transport/bookings';
import { pickupTime } from '@intercity/core/rules/transport/home-pickup';
import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { PassengersRow } from './PassengersRow';
import { haveSamePassengers } from './same-passengers';
import { legOf, useBooking, useTrip } from './queries';

function PickupRow({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { id, pickupPoint } = booking;
  const trip = useTrip(legOf(booking)).data;
  const open = (): void => router.push({ pathname: '/traveller/pickup/[id]', params: { id } });
  if (pickupPoint) {
    const ready = t('booking.pickup.added', { time: format.time(pickupPoint.readyAt) });
    const subtitle = [ready, pickupPoint.note].filter(Boolean).join(' · ');
    return (
      <Row flat icon={House} tone="success" title={t('booking.pickup.title')} subtitle={subtitle} onPress={open} />
    );
  }
  if (!trip?.pickupZone) return null;
  const readyAt = pickupTime(trip);
  if (readyAt <= now) return null;
  const fee = trip.pickupFeeMRU === '0' ? t('checkout.free') : format.money(trip.pickupFeeMRU);
  const subtitle = t('booking.pickup.offer', { fee, time: format.time(readyAt) });
  return <Row flat icon={House} title={t('booking.pickup.title')} subtitle={subtitle} onPress={open} />;
}

/** A pick-up carries over to a change only inside the new trip's zone, and must not go without a word. */
function LostPickup({ replacedId }: { replacedId: string }): ReactNode {
  const t = useT();
  return useBooking(replacedId).data?.pickupPoint && <Banner tone="warning" message={t('booking.pickup.notCarried')} />;
}

interface Props {
  bookingId: string;
  /** The checkout's bookings in order, this one included. */
  allIds: string[];
}

/** What only a booking has at the checkout: its passengers, named once for all the legs that they share, and a home pick-up. */
export function BookingOptions({ bookingId, allIds: [firstId = bookingId, ...laterIds] }: Props): ReactNode {
  const booking = useBooking(bookingId).data;
  const first = useBooking(firstId).data;
  if (!booking || !first) return null;
  return (
    <>
      {bookingId === firstId ? (
        <PassengersRow booking={booking} laterIds={laterIds} />
      ) : (
        !haveSamePassengers(booking, first) && <PassengersRow booking={booking} />
      )}
      {booking.replacesId && !booking.pickupPoint && <LostPickup replacedId={booking.replacesId} />}
      <PickupRow booking={booking} />
    </>
  );
}
