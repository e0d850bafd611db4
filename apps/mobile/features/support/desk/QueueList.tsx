import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';
import type { ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { reloadScreen } from '@/lib/api/cache';
import { useT } from '@/lib/i18n/language';

type Props<Item extends { id: string }> = Omit<ComponentProps<typeof PagedList<Item>>, 'empty'> & {
  queue: 'threads' | 'payments' | 'refunds' | 'deletions';
  filter?: ReactNode;
};

export function QueueList<Item extends { id: string }>({ queue, filter, ...list }: Props<Item>): ReactNode {
  const t = useT();
  return (
    <Screen title={t(`support.queue.${queue}`)} subtitle={t(`support.queue.${queue}Hint`)} onRefresh={reloadScreen}>
      {filter}
      <PagedList {...list} empty={<Empty icon={CircleCheck} tone="success" title={t('support.queue.empty')} />} />
    </Screen>
  );
}
