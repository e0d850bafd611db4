import type { Thread } from '@intercity/core/contract/support/threads';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { ORDER_ICONS, orderHref } from '@/features/sales';
import { useT } from '@/lib/i18n/language';
import { Conversation } from './Conversation';
import { MessageForm } from './MessageForm';
import { useMarkSeen, useThread, useWriteToSupport } from './queries';

function AboutOrder({ thread: { subject, orderId } }: { thread: Thread }): ReactNode {
  const t = useT();
  if (!subject || orderId === null) return null;
  const { kind, provider } = subject;
  return (
    <Row
      icon={ORDER_ICONS[kind]}
      title={t('ticket.booking')}
      subtitle={provider}
      onPress={() => router.push(orderHref({ kind, id: orderId }))}
    />
  );
}

export function ThreadScreen(): ReactNode {
  const t = useT();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const query = useThread(params.id);
  useMarkSeen(query.data);
  const write = useWriteToSupport();
  const form = <MessageForm draftName={`thread ${params.id}`} onSend={(body) => write.mutateAsync({ params, body })} />;
  return (
    <Conversation query={query} form={form} about={(thread) => <AboutOrder thread={thread} />}>
      {({ status }) => (
        <>
          {status === 'open' && (
            <Banner tone="progress" message={`${t('support.thread.waiting')} ${t('support.hours')}`} />
          )}
          {status === 'closed' && <Banner tone="neutral" message={t('support.thread.reopens')} />}
        </>
      )}
    </Conversation>
  );
}
