import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { hasRunOut, isPayable } from '@intercity/core/rules/sales/deadlines';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { MoneyBanner } from '../money/MoneyNotice';
import { HelpAction } from '../orders/HelpAction';
import { OrderHeading } from '../orders/OrderHeading';
import { OrderPill } from '../orders/OrderPill';
import { RefundNotices } from '../payments/RefundNotices';
import type { CheckoutSlots } from './checkout-slots';
import { gatherCheckout, showCheckout } from './queries';

function PayTheRest({ orders, isSecond }: { orders: Order[]; isSecond: boolean }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const gather = useMutation({ mutationFn: () => gatherCheckout(orders), onSuccess: showCheckout });
  return (
    <>
      <ErrorBanner error={gather.error} />
      <Button
        variant={isSecond ? 'secondary' : 'primary'}
        label={t('checkout.ended.payTheRest')}
        busy={gather.isPending}
        disabled={!isOnline}
        onPress={gather.mutate}
      />
    </>
  );
}

interface Props extends Pick<CheckoutSlots, 'Retake'> {
  checkout: Checkout;
  payment: Payment | undefined;
}

/** Says why a checkout can no longer be paid, and what became of any money. */
export function CheckoutEnded({ checkout, payment, Retake }: Props): ReactNode {
  const t = useT();
  const now = useNow(1000);
  const { orders, moneyState, expiresAt } = checkout;
  // The countdown shows 0:00 up to a second early.
  const endedAt = expiresAt && expiresAt > now ? expiresAt : now;
  const lapsed = orders.filter((order) => hasRunOut(order, endedAt));
  const rest = orders.filter((order) => isPayable(order, endedAt));
  const lapsedBookings = lapsed.filter(({ kind }) => kind === 'booking');
  const canRetake = lapsedBookings.length > 0;
  // A countdown that ended on the phone alone proves nothing: only the server knows every attempt.
  const tookNothing = moneyState === 'unpaid' && expiresAt === null && orders.every(({ keptMRU }) => keptMRU === '0');

  const footer =
    moneyState !== 'unconfirmed' && (canRetake || rest.length > 0) ? (
      <>
        {canRetake && <Retake lapsed={lapsedBookings} rest={rest} />}
        {rest.length > 0 && <PayTheRest orders={rest} isSecond={canRetake} />}
      </>
    ) : (
      <Button label={t('common.goHome')} onPress={() => router.dismissTo('/traveller')} />
    );
  return (
    <Screen compact title={t('checkout.title')} footer={footer}>
      <Empty
        icon={TimerOff}
        tone="warning"
        title={t(`checkout.ended.${lapsed.length > 0 ? 'ranOut' : rest.length > 0 ? 'partly' : 'closed'}`)}
        message={tookNothing ? t('checkout.ended.nothingTaken') : undefined}
      />
      {!(moneyState === 'refunded' && payment?.refunds.length) && <MoneyBanner state={moneyState} />}
      {payment && <RefundNotices refunds={payment.refunds} />}
      {orders.map((order) => (
        <Card key={order.id}>
          <OrderHeading order={order} />
          <OrderPill order={order} />
        </Card>
      ))}
      {moneyState !== 'unpaid' && <HelpAction orderId={orders[0]?.id} />}
    </Screen>
  );
}
