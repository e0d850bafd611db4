import type { Payment } from '@intercity/core/contract/sales/payments';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

export function RefundNotices({ refunds }: Pick<Payment, 'refunds'>): ReactNode {
  const t = useT();
  const format = useFormat();
  return refunds.map(({ id, status, amountMRU, reason, paidAt, reference }) => (
    <Banner
      key={id}
      icon={Undo2}
      tone={status === 'paid' ? 'success' : 'warning'}
      title={t(`checkout.refund.${status}`, { amount: format.money(amountMRU) })}
      message={[
        t(`checkout.refund.reason.${reason}`),
        paidAt && `${format.dayTime(paidAt)} · ${format.code(reference ?? '')}`,
      ]
        .filter(Boolean)
        .join('\n')}
    />
  ));
}
