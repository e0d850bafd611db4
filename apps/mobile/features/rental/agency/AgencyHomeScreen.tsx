import { listAgencyRentals } from '@intercity/core/contract/rental/rentals';
import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CarFront from 'lucide-react-native/icons/car-front';
import { use, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { IsSectionStart } from '@/components/desk';
import { Empty } from '@/components/Empty';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { NotificationBell, StaffHeader } from '@/features/identity';
import { reloadScreen } from '@/lib/api/cache';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { Inbox } from './Inbox';

/** At a desk, the side navigation has these. */
function Links(): ReactNode {
  const t = useT();
  if (use(IsSectionStart)) return null;
  return (
    <Card gap="xs">
      <Row flat icon={Banknote} title={t('fleet.walkIn.title')} onPress={() => router.push('/agency/walk-in')} />
      <Row
        flat
        icon={CalendarRange}
        title={t('fleet.calendar.title')}
        onPress={() => router.push('/agency/calendar')}
      />
      <Row flat icon={CarFront} title={t('fleet.title')} onPress={() => router.push('/agency/vehicles')} />
    </Card>
  );
}

export function AgencyHomeScreen(): ReactNode {
  const t = useT();
  const may = useMay();
  return (
    <Screen title={t('common.roles.agency_staff')} back={false} action={<NotificationBell />} onRefresh={reloadScreen}>
      <StaffHeader />
      {may(listAgencyRentals) ? (
        <>
          <Links />
          <Inbox />
        </>
      ) : (
        <Empty icon={CarFront} title={t('fleet.noRentalsForDrivers')} message={t('fleet.noRentalsForDriversHint')} />
      )}
    </Screen>
  );
}
