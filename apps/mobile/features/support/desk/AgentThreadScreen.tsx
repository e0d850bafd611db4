import { getQueueCounts } from '@intercity/core/contract/support/desk';
import {
  answerThread,
  closeThread,
  getQueuedThread,
  listQueuedThreads,
  type Thread,
} from '@intercity/core/contract/support/threads';
import { useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { Conversation } from '../threads/Conversation';
import { MessageForm } from '../threads/MessageForm';
import { CustomerRow } from './CustomerRow';
import { openOrderFile } from './queues';
import { THREAD_POLL_MS } from '../threads/queries';

export function AgentThreadScreen(): ReactNode {
  const t = useT();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const query = useApiQuery(getQueuedThread, { params }, { poll: THREAD_POLL_MS });
  const afterChange = {
    invalidates: [listQueuedThreads, getQueueCounts],
    updates: (thread: Thread) => cacheAnswer(getQueuedThread, { params }, thread),
  };
  const answer = useApiMutation(answerThread, afterChange);
  const close = useApiMutation(closeThread, { ...afterChange, onError: () => query.refetch() });
  const about = ({ customer, orderId }: Thread): ReactNode => (
    <Card gap="sm">
      <CustomerRow customer={customer} />
      {orderId !== null && (
        <Row flat icon={FolderOpen} title={t('support.order.open')} onPress={() => openOrderFile(orderId)} />
      )}
    </Card>
  );
  const form = (
    <MessageForm
      forAgent
      draftName={`reply ${params.id}`}
      onSend={({ text }) => answer.mutateAsync({ params, body: { text } })}
    />
  );
  return (
    <Conversation query={query} form={form} forAgent about={about}>
      {({ status, messages }) => (
        <>
          <ErrorBanner error={close.error} />
          {status !== 'closed' && (
            <Button
              variant="secondary"
              label={t('support.queue.closeThread')}
              busy={close.isPending}
              onPress={() => close.mutate({ params, body: { expectedMessages: messages.length } })}
            />
          )}
        </>
      )}
    </Conversation>
  );
}
