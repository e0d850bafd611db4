import { listOwedRefunds } from '@intercity/core/contract/support/desk';
import type { ReactNode } from 'react';
import { useApiPages } from '@/lib/api/hooks';
import { PaymentFile } from './PaymentFile';
import { QUEUE_POLL_MS } from './queues';
import { QueueList } from './QueueList';

export function RefundQueueScreen(): ReactNode {
  const refunds = useApiPages(listOwedRefunds, { query: {} }, { poll: QUEUE_POLL_MS });
  return (
    <QueueList queue="refunds" query={refunds}>
      {(refund) => (
        <PaymentFile payment={refund.payment} refunds={[refund]} claims={refund.claim ? [refund.claim] : []} />
      )}
    </QueueList>
  );
}
