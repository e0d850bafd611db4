import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useT } from '@/lib/i18n/language';
import { MoneyBanner } from '../money/MoneyNotice';
import { checkoutHref } from '../orders/subject';
import { useFollowedCheckout } from './followed-checkout';

/** For a screen that the payer went back to while waiting. It moves on to the ticket by itself. */
export function FollowPayment({ checkoutId }: { checkoutId: string }): ReactNode {
  const t = useT();
  const { data, isPaid } = useFollowedCheckout(checkoutId);
  if (isPaid) return <Redirect href={`/traveller/checkout/${checkoutId}`} />;
  return (
    <>
      {data && <MoneyBanner state={data.moneyState} />}
      <Button label={t('checkout.money.follow')} onPress={() => router.push(checkoutHref(checkoutId))} />
    </>
  );
}
