import { getQueueCounts } from '@intercity/core/contract/support/desk';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StaffHeader } from '@/features/identity';
import { reloadScreen } from '@/lib/api/cache';
import { useApiQuery } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { QUEUE_POLL_MS } from './queues';

const QUEUES = [
  ['threads', MessageCircle],
  ['payments', SearchCheck],
  ['refunds', HandCoins],
  ['deletions', UserRoundX],
] as const;

export function QueueScreen(): ReactNode {
  const t = useT();
  const query = useApiQuery(getQueueCounts, {}, { poll: QUEUE_POLL_MS });
  return (
    <Screen title={t('support.queue.title')} back={false} onRefresh={reloadScreen}>
      <StaffHeader />
      <QueryView query={query}>
        {(counts) => (
          <Stack gap="sm">
            {QUEUES.map(([queue, icon]) => (
              <Row
                key={queue}
                icon={icon}
                title={t(`support.queue.${queue}`)}
                subtitle={t(`support.queue.${queue}Hint`)}
                trailing={<Pill tone={counts[queue] > 0 ? 'warning' : 'neutral'} label={String(counts[queue])} />}
                onPress={() => router.push(`/support/${queue}`)}
              />
            ))}
          </Stack>
        )}
      </QueryView>
      <Section title={t('support.queue.tools')}>
        <Row
          icon={Search}
          title={t('support.lookup.title')}
          subtitle={t('support.lookup.label')}
          onPress={() => router.push('/support/lookup')}
        />
        <Row
          icon={Smartphone}
          title={t('profile.move.title')}
          subtitle={t('profile.move.hint')}
          onPress={() => router.push('/support/new-number')}
        />
        <Row
          icon={Megaphone}
          title={t('support.promotion.title')}
          subtitle={t('support.promotion.hint')}
          onPress={() => router.push('/support/promotion')}
        />
      </Section>
    </Screen>
  );
}
