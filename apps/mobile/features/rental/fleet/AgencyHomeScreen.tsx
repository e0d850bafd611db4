import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { NotificationBell, RoleSwitch } from '@/features/identity';
import { reloadScreen } from '@/lib/api/cache';
import { useT } from '@/lib/i18n/language';
import { Inbox } from './Inbox';

export function AgencyHomeScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.roles.agency_staff')} back={false} action={<NotificationBell />} onRefresh={reloadScreen}>
      <RoleSwitch />
      <Row
        icon={CarFront}
        title={t('fleet.title')}
        subtitle={t('fleet.subtitle')}
        onPress={() => router.push('/agency/vehicles')}
      />
      <Inbox />
    </Screen>
  );
}
