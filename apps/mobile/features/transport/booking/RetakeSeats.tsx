import type { Order } from '@intercity/core/contract/sales/orders';
import { bookedParty } from '@intercity/core/rules/transport/changes';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { gatherCheckout, showCheckout } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { paramsOf } from '../search/trip-search';
import { legOf, retakeSeats, useBooking } from './queries';

function OtherSeats({ bookingId }: { bookingId: string }): ReactNode {
  const t = useT();
  const expired = useBooking(bookingId).data;
  if (!expired) return null;
  const flow = { from: bookingId, replaces: expired.replacesId ?? undefined };
  const params = { id: expired.tripId, ...paramsOf({ ...legOf(expired), ...bookedParty(expired), ...flow }) };
  return (
    <Button
      variant="secondary"
      label={t('checkout.ended.otherSeats')}
      onPress={() => router.dismissTo({ pathname: '/traveller/trips/[id]/seats', params })}
    />
  );
}

/** Holds the seats of a checkout's expired bookings again, and puts them with what it still holds. */
export function RetakeSeats({ lapsed, rest }: { lapsed: Order[]; rest: Order[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const retake = useMutation({
    async mutationFn() {
      const { orders } = await retakeSeats(lapsed);
      return gatherCheckout([...orders, ...rest]);
    },
    onSuccess: showCheckout,
  });
  const seats = lapsed.flatMap(({ subject }) => (subject.kind === 'booking' ? subject.seats : []));
  const only = lapsed.length === 1 ? lapsed[0] : undefined;
  return (
    <>
      <ErrorBanner error={retake.error} />
      <Button
        label={only ? t('booking.retake', { seats: format.seats(seats) }) : t('booking.retakeAll')}
        busy={retake.isPending}
        disabled={!isOnline}
        onPress={retake.mutate}
      />
      {only && <OtherSeats bookingId={only.id} />}
    </>
  );
}
