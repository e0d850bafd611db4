import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Payment, WalletOffer } from '@intercity/core/contract/sales/payments';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';
import { orderPeriod, subjectTitle } from '../orders/wording';

interface Wallet extends Pick<WalletOffer, 'asksFor'> {
  id: Payment['wallet'];
  merchantCode?: string | null;
  /** Of its hosted page. */
  url?: string;
}

/** All that a relative needs to pay from their own wallet. */
export function paymentRequest(checkout: Checkout, wallet: Wallet, t: Translate, format: Format): string {
  const values = {
    amount: format.money(checkout.dueMRU),
    wallet: t(`checkout.wallet.${wallet.id}`),
    code: wallet.merchantCode,
    url: wallet.url,
  };
  return [
    t('checkout.other.ask', values),
    ...checkout.orders.map((order) => `${subjectTitle(order.subject, format)} · ${orderPeriod(order, format)}`),
    t(`checkout.other.how.${wallet.asksFor}`, values),
    ...(checkout.expiresAt ? [t('checkout.other.deadline', { time: format.time(checkout.expiresAt) })] : []),
  ].join('\n');
}
