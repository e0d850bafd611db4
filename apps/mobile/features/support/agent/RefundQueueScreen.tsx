import { listOwedRefunds } from '@intercity/core/contract/support';
import type { ReactNode } from 'react';
import { useApiPages } from '@/lib/api/hooks';
import { PaymentFile } from './PaymentFile';
import { QueueList } from './QueueList';

export function RefundQueueScreen(): ReactNode {
  const refunds = useApiPages(listOwedRefunds, { query: {} });
  return (
    <QueueList queue="refunds" query={refunds}>
      {(refund) => <PaymentFile payment={refund.payment} refunds={[refund]} />}
    </QueueList>
  );
}
