import type { User } from '@intercity/core/contract/identity/accounts';
import { pointsWorth } from '@intercity/core/rules/sales/loyalty';
import { timeOf } from '@intercity/core/rules/time';
import { DAY_PARTS } from '@intercity/core/rules/transport/trip-filters';
import { router } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { Inline, Stack } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { changePlan, usePlan, useResumedPayment } from '@/features/sales';
import { NotificationBell, TravellerHeader, VisitorHeader } from '@/features/identity';
import { UpcomingOrders } from '../agenda/UpcomingOrders';
import { VehicleSearchForm } from '@/features/rental';
import { TripSearchForm } from '@/features/transport';
import { reloadScreen } from '@/lib/api/cache';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUserIfAny } from '@/lib/session/user';
import { NeededNow } from './NeededNow';

function AccountHeader({ user: { name } }: { user: User }): ReactNode {
  const t = useT();
  useResumedPayment();
  const isEvening = timeOf(useNow()) >= DAY_PARTS.evening[0];
  return (
    <>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="label" color="muted">
            {t(isEvening ? 'home.eveningGreeting' : 'home.greeting')}
          </Text>
          <Text role="heading" variant="title" userText>
            {name}
          </Text>
        </Stack>
        <NotificationBell />
      </Inline>
      <TravellerHeader />
      <NeededNow />
    </>
  );
}

function PointsRow({ user: { loyaltyPoints } }: { user: User }): ReactNode {
  const t = useT();
  const format = useFormat();
  const worth = pointsWorth(loyaltyPoints);
  return (
    <Row
      icon={Gift}
      tone="success"
      title={t('common.points', { count: loyaltyPoints })}
      subtitle={worth === '0' ? t('home.pointsHint') : t('home.pointsWorth', { amount: format.money(worth) })}
      onPress={() => router.push('/traveller/loyalty')}
    />
  );
}

export function HomeScreen(): ReactNode {
  const t = useT();
  const user = useUserIfAny();
  const { mode } = usePlan();
  return (
    <Screen back={false} onRefresh={reloadScreen}>
      {user ? <AccountHeader user={user} /> : <VisitorHeader />}
      <Segmented
        label={t('home.mode')}
        options={[
          { value: 'travel', label: t('home.travel'), icon: Bus },
          { value: 'rent', label: t('home.rent'), icon: CarFront },
        ]}
        value={mode}
        onChange={(chosen) => changePlan({ mode: chosen })}
      />
      {mode === 'travel' ? <TripSearchForm /> : <VehicleSearchForm />}
      {user && <PointsRow user={user} />}
      {user && <UpcomingOrders />}
    </Screen>
  );
}
