import type { Payment } from '@intercity/core/contract/sales/payments';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { refundLines } from './receipt';

export function RefundNotices({ refunds }: Pick<Payment, 'refunds'>): ReactNode {
  const t = useT();
  const format = useFormat();
  return refunds.map((refund) => {
    const [title, ...details] = refundLines(refund, t, format);
    const tone = refund.status === 'paid' ? 'success' : 'warning';
    return <Banner key={refund.id} icon={Undo2} tone={tone} title={title} message={details.join('\n')} />;
  });
}
