import { listUnsettledPayments } from '@intercity/core/contract/support/desk';
import type { ReactNode } from 'react';
import { useApiPages } from '@/lib/api/hooks';
import { PaymentFile } from './PaymentFile';
import { QUEUE_POLL_MS } from './queues';
import { QueueList } from './QueueList';

export function PaymentQueueScreen(): ReactNode {
  const payments = useApiPages(listUnsettledPayments, { query: {} }, { poll: QUEUE_POLL_MS });
  return (
    <QueueList queue="payments" query={payments}>
      {(payment) => <PaymentFile payment={payment} />}
    </QueueList>
  );
}
