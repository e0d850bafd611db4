import { listQueuedThreads, THREAD_STATUSES, type ThreadStatus } from '@intercity/core/contract/support/threads';
import { useState, type ReactNode } from 'react';
import { Segmented } from '@/components/Segmented';
import { useApiPages } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { ThreadCard } from '../threads/ThreadCard';
import { QUEUE_POLL_MS } from './queues';
import { QueueList } from './QueueList';

export function ThreadQueueScreen(): ReactNode {
  const t = useT();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const threads = useApiPages(listQueuedThreads, { query: { status } }, { poll: QUEUE_POLL_MS });
  const options = THREAD_STATUSES.map((value) => ({ value, label: t(`support.status.${value}`) }));
  return (
    <QueueList
      queue="threads"
      query={threads}
      filter={<Segmented label={t('support.queue.threads')} options={options} value={status} onChange={setStatus} />}
    >
      {(thread) => <ThreadCard thread={thread} forAgent />}
    </QueueList>
  );
}
