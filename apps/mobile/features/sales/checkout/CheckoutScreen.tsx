import { getOrder, type Order } from '@intercity/core/contract/sales/orders';
import { getPayment, listWallets, type Payment } from '@intercity/core/contract/sales/payments';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { QueryView, type Loadable } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SkeletonCards } from '@/components/Skeleton';
import { orderHref } from '../orders/subject';
import { invalidate, reloadScreen } from '@/lib/api/cache';
import type { CheckoutSlots } from './checkout-slots';
import { useApiQuery } from '@/lib/api/hooks';
import { useSecondsLeft } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { OrderEnded } from './OrderEnded';
import { PaymentForm } from './PaymentForm';
import { PaymentWait } from './PaymentWait';
import { forgetPayment } from './pending-payment';

const ORDER_POLL_MS = 5000;
const PAYMENT_POLL_MS = 1000;

/** The order has nothing to pay here: it is paid, or still waits for the agency. */
function belongsElsewhere(order: Order): boolean {
  return order.endedBy === null && order.status !== 'pending_payment';
}

/** Money that came too late, or twice, succeeds too, but with a refund. */
function hasConfirmed(payment: Payment | undefined): boolean {
  return payment?.status === 'succeeded' && payment.refunds.length === 0;
}

/** The seat map and the search are left behind, so that Back from the ticket leads Home. */
async function openOrder(
  { id, kind }: Pick<Order, 'id' | 'kind'>,
  keepOrder: CheckoutSlots['keepOrder'],
): Promise<void> {
  // The ticket is stored before it is shown, so that a network lost now cannot take it away.
  await keepOrder({ id, kind }).catch(() => undefined);
  forgetPayment(id);
  router.dismissTo('/traveller');
  router.push(orderHref({ id, kind }));
  void reloadScreen();
}

function Loading({ query, children }: { query: Loadable<unknown>; children?: ReactNode }): ReactNode {
  const t = useT();
  return (
    <Screen title={t('checkout.title')}>
      <QueryView query={query}>{() => children ?? <SkeletonCards />}</QueryView>
    </Screen>
  );
}

/** Polls the order's latest payment, and moves on to the ticket or the reservation once it is paid. */
function useFollowedPayment(order: Order, keepOrder: CheckoutSlots['keepOrder']): Loadable<Payment> {
  const { id, kind, paymentId } = order;
  const isInView = useIsFocused();
  const query = useApiQuery(
    getPayment,
    { params: { id: paymentId ?? '' } },
    {
      enabled: paymentId !== null,
      keep: paymentId !== null,
      poll: (payment) =>
        (payment?.status ?? 'initiated') === 'initiated' && (payment?.abandoned ? ORDER_POLL_MS : PAYMENT_POLL_MS),
    },
  );
  const status = query.data?.status;
  const isPaid = hasConfirmed(query.data);
  const isDone = isPaid || belongsElsewhere(order);
  useEffect(() => {
    if (isDone && isInView) void openOrder({ id, kind }, keepOrder);
  }, [id, isDone, isInView, keepOrder, kind]);
  useEffect(() => {
    if (status === undefined || status === 'initiated' || isPaid) return;
    forgetPayment(id);
    void invalidate(getOrder);
  }, [id, isPaid, status]);
  return query;
}

function Checkout({ order, ...slots }: CheckoutSlots & { order: Order }): ReactNode {
  const t = useT();
  const wallets = useApiQuery(listWallets, {});
  const paymentQuery = useFollowedPayment(order, slots.keepOrder);
  const hasTime = useSecondsLeft(order.expiresAt) > 0;
  const payment = paymentQuery.data;

  if (order.paymentId && !payment) return <Loading query={paymentQuery} />;
  const isUnderWay = payment?.status === 'initiated' ? !payment.abandoned : hasConfirmed(payment);
  if (payment && isUnderWay) return <PaymentWait order={order} payment={payment} />;
  if (belongsElsewhere(order)) return <Loading query={wallets} />;
  if (!order.expiresAt || !hasTime) return <OrderEnded {...slots} order={order} payment={payment} />;
  const firstOffer = wallets.data?.items[0];
  if (!wallets.data || !firstOffer)
    return (
      <Loading query={wallets}>
        <Banner tone="warning" message={t('checkout.noWallet')} />
      </Loading>
    );
  return (
    <PaymentForm
      {...slots}
      order={order}
      deadline={order.expiresAt}
      wallets={wallets.data}
      firstOffer={firstOffer}
      earlier={payment}
    />
  );
}

/** The one checkout, for a booking or a rental. All its state is the server's, so reopening it resumes it. */
export function CheckoutScreen(slots: CheckoutSlots): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useApiQuery(getOrder, { params: { id } }, { poll: ORDER_POLL_MS });
  return order.data ? <Checkout key={id} order={order.data} {...slots} /> : <Loading query={order} />;
}
