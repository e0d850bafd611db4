import { router } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useT } from '@/lib/i18n/language';
import { askToSignIn } from '@/lib/session/sign-in-request';
import { useUserIfAny } from '@/lib/session/user';
import { Questions } from './Questions';
import { ThreadCard } from './ThreadCard';
import { useThreads } from './queries';

function OwnThreads(): ReactNode {
  const t = useT();
  return (
    <PagedList query={useThreads()} empty={<Text color="muted">{t('support.noneHint')}</Text>}>
      {(thread) => <ThreadCard thread={thread} />}
    </PagedList>
  );
}

export function ThreadsScreen(): ReactNode {
  const t = useT();
  const isSignedIn = useUserIfAny() !== null;
  return (
    <Screen
      back={false}
      title={t('common.tabs.help')}
      subtitle={t('support.hours')}
      onRefresh={reloadScreen}
      footer={
        <Button
          icon={SquarePen}
          label={t(isSignedIn ? 'support.ask' : 'onboarding.visitor.help')}
          onPress={isSignedIn ? () => router.push('/traveller/threads/new') : askToSignIn}
        />
      }
    >
      {isSignedIn && <OwnThreads />}
      <Questions />
    </Screen>
  );
}
