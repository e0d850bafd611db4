import type { ThreadStatus, ThreadSummary } from '@intercity/core/contract/support/threads';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ListCard';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tokens';
import { subjectTitle } from '@/features/sales';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT, type Translate } from '@/lib/i18n/language';

const TONES: Record<ThreadStatus, Tone> = { open: 'warning', answered: 'success', closed: 'neutral' };

export function ThreadStatusPill({ status }: { status: ThreadStatus }): ReactNode {
  const t = useT();
  return <Pill tone={TONES[status]} label={t(`support.status.${status}`)} />;
}

export function threadTopic({ subject }: ThreadSummary, t: Translate, format: Format): string {
  return subject ? subjectTitle(subject, format) : t('support.thread.general');
}

/** For an agent it names the traveller, and opens the agent's screen. */
export function ThreadCard({ thread, forAgent }: { thread: ThreadSummary; forAgent?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const topic = threadTopic(thread, t, format);
  return (
    <ListCard gap="xs" href={`/${forAgent ? 'support' : 'traveller'}/threads/${thread.id}`}>
      <Text variant="strong">{topic}</Text>
      {forAgent && (
        <Text weight="semibold" userText>
          {thread.customer.name}
        </Text>
      )}
      <Text color="mutedOnTint" userText>
        {thread.preview || t('support.thread.photo')}
      </Text>
      <Inline justify="space-between">
        <Text variant="caption" color="muted">
          {format.dayTime(thread.statusSince)}
        </Text>
        <ThreadStatusPill status={thread.status} />
      </Inline>
    </ListCard>
  );
}
