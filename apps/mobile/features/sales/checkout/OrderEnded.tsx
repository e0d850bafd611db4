import { getBooking, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import type { Order } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { cacheBooking } from '@/features/transport';
import { OrderHeading } from '../orders/OrderHeading';
import { OrderStatusPill } from '../orders/OrderStatusPill';
import { RefundNotices } from '../payments/RefundNotices';
import { api } from '@/lib/api/client';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';

/** Holds an expired booking's seats again, with its names and its pick-up. */
function RetakeSeats({ bookingId }: { bookingId: string }): ReactNode {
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

/** Says why an order can no longer be paid, and what became of any money. */
export function OrderEnded({ order, payment }: { order: Order; payment: Payment | undefined }): ReactNode {
  const t = useT();
  const ranOut = (order.endedBy ?? 'deadline') === 'deadline';
  const canRetake = ranOut && order.kind === 'booking';
  const money =
    payment?.needsReview || payment?.status === 'initiated'
      ? t('checkout.waiting.late')
      : t('checkout.ended.nothingTaken');
  const footer = canRetake ? (
    <RetakeSeats bookingId={order.id} />
  ) : (
    <Button label={t('common.goHome')} onPress={() => router.dismissTo('/traveller')} />
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      <Empty
        icon={TimerOff}
        tone="warning"
        title={t(ranOut ? 'checkout.ended.ranOut' : 'checkout.ended.closed')}
        message={payment?.refunds.length ? undefined : money}
      />
      {payment && <RefundNotices refunds={payment.refunds} />}
      <Card>
        <OrderHeading order={order} />
        <OrderStatusPill status={order.endedBy ? order.status : 'expired'} />
      </Card>
    </Screen>
  );
}
