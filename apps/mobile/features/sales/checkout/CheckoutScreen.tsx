import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { QueryView, type Loadable } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SkeletonCards } from '@/components/Skeleton';
import { markStale, reloadStale } from '@/lib/api/changes';
import { useSecondsLeft } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { MoneyBanner } from '../money/MoneyNotice';
import { forgetPayment, useSentPayment } from '../money/sent-payment';
import { addToHistory } from '../payments/queries';
import type { CheckoutSlots } from './checkout-slots';
import { CheckoutEnded } from './CheckoutEnded';
import { ConfirmChange } from './ConfirmChange';
import { useFollowedCheckout, type FollowedCheckout } from './followed-checkout';
import { PaymentForm } from './PaymentForm';
import { PaymentWait } from './PaymentWait';
import { useWallets } from './queries';

/** The seat map and the search are left behind, so that Back from the ticket leads Home. */
async function leave(
  checkout: Checkout,
  payment: Payment | undefined,
  { keepOrder, paidHref }: CheckoutSlots,
): Promise<void> {
  const knownSince = Date.now();
  // Tickets are stored before they are shown, so that a network lost now cannot take them away.
  await Promise.allSettled(checkout.orders.map(keepOrder));
  const [first] = checkout.orders;
  router.dismissTo('/traveller');
  if (first) router.push(paidHref(first, checkout));
  forgetPayment(checkout.id);
  const isHistoryKept = addToHistory(payment, checkout.orders);
  markStale({ changes: ['orders', 'payments', 'points'] }, knownSince);
  void reloadStale({ changes: isHistoryKept ? ['orders', 'points'] : ['orders', 'payments', 'points'] });
}

function Loading({ query, children }: { query: Loadable<unknown>; children?: ReactNode }): ReactNode {
  const t = useT();
  return (
    <Screen compact title={t('checkout.title')}>
      {children}
      <QueryView query={query}>{() => <SkeletonCards />}</QueryView>
    </Screen>
  );
}

interface Props {
  checkout: Checkout;
  followed: FollowedCheckout;
  slots: CheckoutSlots;
}

function CheckoutStep({ checkout, followed, slots }: Props): ReactNode {
  const t = useT();
  const wallets = useWallets();
  const isInView = useIsFocused();
  const hasTime = useSecondsLeft(checkout.expiresAt) > 0;
  const { payment, isPaid, isUnanswered } = followed;
  const isDone = isPaid || checkout.orders.every(({ status }) => status === 'requested');
  const moveOn = useEffectEvent(() => void leave(checkout, payment, slots));
  useEffect(() => {
    if (isDone && isInView) moveOn();
  }, [isDone, isInView]);

  if (checkout.moneyState === 'under_way') return <PaymentWait checkout={checkout} payment={payment} />;
  if (isDone) return <Loading query={followed} />;
  if (!hasTime) return <CheckoutEnded checkout={checkout} payment={payment} Retake={slots.Retake} />;
  if (checkout.dueMRU === '0') return <ConfirmChange checkout={checkout} slots={slots} />;
  const firstOffer = wallets.data?.items[0];
  if (!wallets.data || !firstOffer)
    return (
      <Screen compact title={t('checkout.title')}>
        <MoneyBanner state={checkout.moneyState} />
        <QueryView query={wallets}>{() => <Banner tone="warning" message={t('checkout.noWallet')} />}</QueryView>
      </Screen>
    );
  return (
    <PaymentForm
      checkout={checkout}
      slots={slots}
      wallets={wallets.data}
      firstOffer={firstOffer}
      earlier={payment}
      isUnanswered={isUnanswered}
    />
  );
}

/** The one checkout, for up to five bookings and rentals. Its state is the server's, so reopening it resumes it. */
export function CheckoutScreen(slots: CheckoutSlots): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const followed = useFollowedCheckout(id);
  // An earlier release noted its payment without the orders.
  const mayBePaid = useSentPayment()?.orderId === id && Boolean(followed.error);
  if (!followed.data) return <Loading query={followed}>{mayBePaid && <MoneyBanner state="unconfirmed" />}</Loading>;
  return <CheckoutStep checkout={followed.data} followed={followed} slots={slots} />;
}
