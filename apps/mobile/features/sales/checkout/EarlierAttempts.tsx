import type { MoneyState } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useT } from '@/lib/i18n/language';
import { MoneyBanner } from '../money/MoneyNotice';

/** Before paying again: why the latest attempt failed, and what all of them may have cost. */
export function EarlierAttempts({ state, latest }: { state: MoneyState; latest: Payment | undefined }): ReactNode {
  const t = useT();
  const failure =
    latest?.failureReason &&
    t(`checkout.failed.${latest.failureReason}`, { wallet: t(`checkout.wallet.${latest.wallet}`) });
  if (state === 'unconfirmed')
    return <Banner tone="warning" message={[failure, t('checkout.page.mayHavePaid')].filter(Boolean).join(' ')} />;
  if (state === 'unpaid' && failure)
    return <Banner tone="danger" message={`${failure} ${t('checkout.ended.nothingTaken')}`} />;
  return <MoneyBanner state={state} />;
}
