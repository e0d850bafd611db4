import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { reloadScreen } from '@/lib/api/cache';
import { useT } from '@/lib/i18n/language';
import { ThreadCard } from './ThreadCard';
import { useThreads } from './queries';

export function ThreadsScreen(): ReactNode {
  const t = useT();
  const threads = useThreads();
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
