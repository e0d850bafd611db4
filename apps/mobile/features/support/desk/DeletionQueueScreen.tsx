import { completeDeletion, listDeletionRequests, type QueuedDeletion } from '@intercity/core/contract/support/deletion';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { FinalButton } from './DecisionButtons';
import { openOrderFile, QUEUE_POLL_MS } from './queues';
import { QueueList } from './QueueList';

function DeletionCard({ request: { id, customer, dueAt, unsettledOrderIds } }: { request: QueuedDeletion }): ReactNode {
  const t = useT();
  const format = useFormat();
  const phone = format.phone(customer.phone ?? '');
  return (
    <Card gap="sm">
      <Stack gap="none">
        <Text variant="strong" userText>
          {customer.name}
        </Text>
        <Text color="muted">{phone}</Text>
      </Stack>
      <Pill tone="warning" label={t('support.deletion.due', { date: format.date(dueAt) })} />
      {unsettledOrderIds.map((orderId) => (
        <Row
          key={orderId}
          flat
          icon={FolderOpen}
          title={t('support.deletion.settleFirst')}
          onPress={() => openOrderFile(orderId)}
        />
      ))}
      {unsettledOrderIds.length === 0 && (
        <FinalButton
          call={completeDeletion}
          request={{ params: { id: id } }}
          label={t('support.deletion.complete')}
          message={t('support.deletion.completeHint', { name: customer.name || phone })}
        />
      )}
    </Card>
  );
}

export function DeletionQueueScreen(): ReactNode {
  const requests = useApiPages(listDeletionRequests, { query: {} }, { poll: QUEUE_POLL_MS });
  return (
    <QueueList queue="deletions" query={requests}>
      {(request) => <DeletionCard request={request} />}
    </QueueList>
  );
}
