import type { Order } from '@intercity/core/contract/sales/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DeadlineLine } from './DeadlineLine';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { checkoutHref } from './subject';

export function PayButton({ order, small }: { order: Order; small?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  return (
    <Button
      small={small}
      label={t('checkout.pay', { amount: format.money(order.totalMRU) })}
      disabled={!isOnline}
      onPress={() => router.push(checkoutHref(order.id))}
    />
  );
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
