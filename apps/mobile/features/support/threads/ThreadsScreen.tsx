import { listThreads } from '@intercity/core/contract/support/threads';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { ThreadCard } from './ThreadCard';

export function ThreadsScreen(): ReactNode {
  const t = useT();
  const threads = useApiPages(listThreads, { query: {} }, { keep: true });
  return (
    <Screen
      back={false}
      title={t('common.tabs.help')}
      subtitle={t('support.hours')}
      onRefresh={reloadScreen}
      footer={
        <Button icon={SquarePen} label={t('support.ask')} onPress={() => router.push('/traveller/threads/new')} />
      }
    >
      <PagedList
        query={threads}
        empty={<Empty icon={MessageCircle} title={t('support.none')} message={t('support.noneHint')} />}
      >
        {(thread) => <ThreadCard thread={thread} />}
      </PagedList>
    </Screen>
  );
}
