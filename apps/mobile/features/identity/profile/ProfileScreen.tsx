import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { chooseLanguage } from '../onboarding/choose-language';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { signOut } from '@/lib/account/lifecycle';
import { useUser } from '@/lib/session/user';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales/translator';
import { AlertToggles } from './AlertToggles';
import { EmployerRow } from './EmployerRow';
import { NameSheet } from './NameSheet';

export function ProfileScreen({ deletion }: { deletion: ReactNode }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { name, phone, loyaltyPoints } = useUser();
  const [sheet, setSheet] = useState<'name' | 'signOut' | null>(null);
  return (
    <Screen title={t('common.tabs.profile')} back={false} onRefresh={reloadScreen}>
      <Card>
        <Inline gap="md">
          <IconTile of={UserRound} tone="success" size={48} />
          <Stack gap="none" grow>
            <Text variant="heading" userText>
              {name}
            </Text>
            <Text color="muted">{format.phone(phone)}</Text>
          </Stack>
          <IconButton icon={Pencil} variant="tint" label={t('profile.editName')} onPress={() => setSheet('name')} />
        </Inline>
      </Card>
      <Section title={t('profile.language')}>
        <Segmented
          label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={(chosen) => void chooseLanguage(chosen)}
        />
      </Section>
      <Section title={t('home.notifications')}>
        <AlertToggles />
      </Section>
      <Stack gap="sm">
        <Row
          icon={Gift}
          title={t('profile.loyalty')}
          subtitle={t('common.points', { count: loyaltyPoints })}
          onPress={() => router.push('/traveller/loyalty')}
        />
        <EmployerRow />
        <Row
          icon={Smartphone}
          title={t('profile.phones.title')}
          subtitle={t('profile.phones.hint')}
          onPress={() => router.push('/traveller/phones')}
        />
        <Row
          icon={ShieldCheck}
          title={t('profile.privacy.title')}
          subtitle={t('profile.privacy.hint')}
          onPress={() => router.push('/traveller/privacy')}
        />
      </Stack>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('profile.signOut.action')}
        onPress={() => setSheet('signOut')}
      />
      {deletion}
      {sheet === 'name' && <NameSheet onClose={() => setSheet(null)} />}
      <ConfirmSheet
        visible={sheet === 'signOut'}
        title={t('profile.signOut.action')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.action')}
        danger
        onConfirm={() => void signOut()}
        onClose={() => setSheet(null)}
      />
    </Screen>
  );
}
