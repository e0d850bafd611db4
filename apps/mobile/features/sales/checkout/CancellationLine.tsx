import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { subjectTitle } from '../orders/wording';

/** Stands by the button that commits the buyer, where it cannot be scrolled away. */
export function CancellationLine({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const orders = checkout.orders.filter(({ partOf }) => partOf === null);
  const late = orders.filter(({ startsAt }) => now >= freeCancellationEnds(startsAt));
  const terms = (): string => {
    if (!orders[0]) return t('checkout.withItsRental');
    if (late.length === 0)
      return t('checkout.freeUntil', { when: format.dayTime(freeCancellationEnds(orders[0].startsAt)) });
    if (late.length === orders.length) return t('checkout.noRefund');
    return t('checkout.noRefundFor', { names: format.list(late.map(({ subject }) => subjectTitle(subject, format))) });
  };
  return (
    <Text
      variant="caption"
      align="center"
      {...(late.length > 0 ? { tone: 'warning', weight: 'bold' } : { color: 'muted' })}
    >
      {terms()}
    </Text>
  );
}
