import { getBooking, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { api } from '@/lib/api/client';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { cacheBooking } from './cache-booking';

/** Holds an expired booking's seats again, with its names and its pick-up. */
export function RetakeSeats({ bookingId }: { bookingId: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const expired = useApiQuery(getBooking, { params: { id: bookingId } }, { keep: true }).data;
  const retake = useMutation({
    async mutationFn() {
      if (!expired) return;
      const { tripId, seats, passengers, pickupPoint, usePoints } = expired;
      const hold = await api(holdSeats, { body: { tripId, seats, fromOrderId: bookingId } });
      const booking = await api(priceBooking, {
        body: { bookingId: hold.bookingId ?? '', passengers, pickupPoint, usePoints: usePoints ?? true },
      });
      cacheBooking(booking);
      router.replace({ pathname: '/traveller/checkout/[id]', params: { id: booking.id } });
    },
  });
  if (!expired) return null;
  const chooseOthers = (): void =>
    router.dismissTo({
      pathname: '/traveller/trips/[id]/seats',
      params: { id: expired.tripId, pax: expired.seats.length, from: bookingId },
    });
  return (
    <>
      <ErrorBanner error={retake.error} />
      <Button
        label={t('booking.retake', { seats: format.seats(expired.seats) })}
        busy={retake.isPending}
        disabled={!isOnline}
        onPress={retake.mutate}
      />
      <Button variant="secondary" label={t('checkout.ended.otherSeats')} onPress={chooseOthers} />
    </>
  );
}
