import type { Session } from '@intercity/core/contract/identity/sessions';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useRevokeSession, useSessions } from './queries';

function SignOutSheet({ session, onClose }: { session: Session; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const revoke = useRevokeSession();
  return (
    <ConfirmSheet
      visible
      danger
      title={session.device || t('profile.phones.unnamed')}
      message={t('profile.phones.signOutHint', { date: format.date(session.createdAt) })}
      confirmLabel={t('profile.phones.signOut')}
      busy={revoke.isPending}
      error={revoke.error}
      onConfirm={() => revoke.mutate({ params: { id: session.id } }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function PhonesScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const [opened, setOpened] = useState<Session>();
  return (
    <Screen title={t('profile.phones.title')} subtitle={t('profile.phones.subtitle')} onRefresh={reloadScreen}>
      <PagedList query={useSessions()} empty={null}>
        {(session) => (
          <Row
            icon={Smartphone}
            title={session.device || t('profile.phones.unnamed')}
            {...(session.current
              ? { tone: 'success', subtitle: t('profile.phones.current') }
              : {
                  subtitle: t('profile.phones.lastUsed', { when: format.dayTime(session.lastUsedAt) }),
                  onPress: () => setOpened(session),
                })}
          />
        )}
      </PagedList>
      <Text color="mutedOnTint">{t('profile.phones.lostNumber')}</Text>
      {opened && <SignOutSheet session={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
