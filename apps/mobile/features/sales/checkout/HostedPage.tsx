import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Payment } from '@intercity/core/contract/sales/payments';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { openOutside } from '@/components/open-outside';
import { shareText } from '@/components/share';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { paymentRequest } from './payment-request';
import { useAbandonPayment } from './queries';

interface Props {
  checkout: Checkout;
  payment: Payment;
  url: string;
  isOverdue: boolean;
}

/** What can be done while a wallet waits on its own page. We cannot see that page, so leaving it comes with a warning. */
export function HostedPage({ checkout, payment, url, isOverdue }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isLeaving, setLeaving] = useState(false);
  const abandon = useAbandonPayment();
  const wallet = t(`checkout.wallet.${payment.wallet}`);
  const request = paymentRequest(
    { ...checkout, expiresAt: payment.expiresAt },
    { id: payment.wallet, asksFor: 'page', url },
    t,
    format,
  );
  return (
    <>
      {!isOverdue && (
        <>
          <Button icon={ExternalLink} label={t('checkout.page.open', { wallet })} onPress={() => openOutside(url)} />
          <Button
            variant="secondary"
            icon={Share2}
            label={t('checkout.other.sendPage')}
            onPress={() => void shareText(request)}
          />
        </>
      )}
      {checkout.expiresAt && (
        <Button variant="link" label={t('checkout.page.leave')} onPress={() => setLeaving(true)} />
      )}
      <ConfirmSheet
        danger
        visible={isLeaving}
        title={t('checkout.page.leaveTitle', { wallet })}
        message={t('checkout.page.mayHavePaid')}
        confirmLabel={t('checkout.page.notPaid')}
        cancelLabel={t('checkout.page.keepWaiting')}
        busy={abandon.isPending}
        error={abandon.error}
        onConfirm={() => abandon.mutate({ params: { id: payment.id } })}
        onClose={() => setLeaving(false)}
      />
    </>
  );
}
