import type { Order } from '@intercity/core/contract/sales/orders';
import { mayHaveLeft } from '@intercity/core/rules/sales/money-state';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useMoneyState } from '../money/sent-payment';
import { DeadlineLine } from '../orders/DeadlineLine';
import { goToCheckout } from './queries';

/** The way to an unpaid order's checkout. It never asks for money that may have left already. */
export function PayButton({ order, small, grow }: { order: Order; small?: boolean; grow?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const state = useMoneyState(order);
  const button = { small, grow, onPress: () => goToCheckout(order) };
  if (mayHaveLeft(state)) return <Button {...button} variant="secondary" label={t('checkout.money.follow')} />;
  // The total of several orders is known only to their checkout.
  const hasOwnPrice = order.checkoutId === order.id && order.dueMRU !== '0';
  const label = hasOwnPrice ? t('checkout.pay', { amount: format.money(order.dueMRU) }) : t('checkout.finish');
  return <Button {...button} label={label} disabled={!isOnline} />;
}

/** For a screen's footer: an unpaid order's deadline, and the way to its checkout. */
export function PayOrder({ order }: { order: Order }): ReactNode {
  return (
    <>
      {order.expiresAt && <DeadlineLine until={order.expiresAt} />}
      <PayButton order={order} />
    </>
  );
}
