import type { MoneyState, Order } from '@intercity/core/contract/sales/orders';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useT } from '@/lib/i18n/language';
import { useMoneyState } from './sent-payment';

/** Nothing for money that is plainly paid or unpaid. */
export function MoneyBanner({ state }: { state: MoneyState }): ReactNode {
  const t = useT();
  const banners: Partial<Record<MoneyState, ReactNode>> = {
    under_way: <Banner tone="progress" title={t('checkout.money.under_way')} message={t('checkout.money.goesOn')} />,
    unconfirmed: (
      <Banner tone="warning" title={t('checkout.money.cannotConfirm')} message={t('checkout.money.ifDebited')} />
    ),
    refusal_unconfirmed: <Banner tone="warning" message={t('checkout.money.refused')} />,
    refunded: <Banner icon={Undo2} message={t('checkout.money.refunded')} />,
  };
  return banners[state];
}

export function MoneyNotice({ order }: { order: Order }): ReactNode {
  return <MoneyBanner state={useMoneyState(order)} />;
}
