import type { Order } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { OrderHeading } from '../orders/OrderHeading';
import { OrderStatusPill } from '../orders/OrderStatusPill';
import { RefundNotices } from '../payments/RefundNotices';
import { useT } from '@/lib/i18n/language';
import type { CheckoutSlots } from './checkout-slots';

/** Says why an order can no longer be paid, and what became of any money. */
export function OrderEnded({
  order,
  payment,
  Retake,
}: Pick<CheckoutSlots, 'Retake'> & { order: Order; payment: Payment | undefined }): ReactNode {
  const t = useT();
  const ranOut = (order.endedBy ?? 'deadline') === 'deadline';
  const canRetake = ranOut && order.kind === 'booking';
  const money =
    payment?.needsReview || payment?.status === 'initiated'
      ? t('checkout.waiting.late')
      : t('checkout.ended.nothingTaken');
  const footer = canRetake ? (
    <Retake order={order} />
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
