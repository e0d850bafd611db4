import Bug from 'lucide-react-native/icons/bug';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { DeleteAccount } from './DeleteAccount';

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
      <Text color="mutedOnTint">{t('profile.deletion.what')}</Text>
      <DeleteAccount />
    </Screen>
  );
}
