import { listUnsettledPayments } from '@intercity/core/contract/support';
import type { ReactNode } from 'react';
import { useApiPages } from '@/lib/api/hooks';
import { PaymentFile } from './PaymentFile';
import { QueueList } from './QueueList';

export function PaymentQueueScreen(): ReactNode {
  const payments = useApiPages(listUnsettledPayments, { query: {} });
  return (
    <QueueList queue="payments" query={payments}>
      {(payment) => <PaymentFile payment={payment} />}
    </QueueList>
  );
}
