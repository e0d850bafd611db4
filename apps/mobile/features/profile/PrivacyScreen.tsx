import { getMe } from '@intercity/core/contract/accounts';
import { requestDeletion } from '@intercity/core/contract/deletion';
import Bug from 'lucide-react-native/icons/bug';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { invalidate } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { PendingDeletion } from './PendingDeletion';

const KEPT_DATA = [
  ['account', UserRound],
  ['passengers', IdCard],
  ['payments', Wallet],
  ['location', MapPin],
  ['messages', MessageCircle],
  ['crashes', Bug],
] as const;

export function PrivacyScreen(): ReactNode {
  const t = useT();
  const { deletionRequestedAt } = useUser();
  const [isAsking, setAsking] = useState(false);
  const request = useApiMutation(requestDeletion, { onSuccess: () => invalidate(getMe).then(() => setAsking(false)) });
  return (
    <Screen title={t('profile.privacy.title')}>
      <Card>
        {KEPT_DATA.map(([topic, icon]) => (
          <Row
            key={topic}
            flat
            icon={icon}
            title={t(`profile.privacy.${topic}`)}
            subtitle={t(`profile.privacy.${topic}Why`)}
          />
        ))}
      </Card>
      <Section title={t('profile.deletion.action')}>
        <Text color="mutedOnTint">{t('profile.deletion.what')}</Text>
        {deletionRequestedAt === null ? (
          <Button variant="dangerLink" label={t('profile.deletion.action')} onPress={() => setAsking(true)} />
        ) : (
          <PendingDeletion requestedAt={deletionRequestedAt} />
        )}
      </Section>
      <ConfirmSheet
        visible={isAsking}
        title={t('profile.deletion.action')}
        message={`${t('profile.deletion.what')}\n\n${t('profile.deletion.orders')}`}
        confirmLabel={t('profile.deletion.confirm')}
        danger
        busy={request.isPending}
        error={request.error}
        onConfirm={() => request.mutate({})}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
