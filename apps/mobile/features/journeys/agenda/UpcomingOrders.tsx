import { isUpcoming } from '@intercity/core/rules/journeys/journey';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useAgenda } from '../plans/agenda';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { OrderGroups } from './OrderGroups';
import { OrderRow } from './OrderRow';

const MOST_CARDS = 3;

/** For Home, where the search must not wait for it: nothing shows until there is something to show. */
export function UpcomingOrders(): ReactNode {
  const t = useT();
  const now = useNow();
  const { upcoming = [], journeys = [] } = useAgenda().data ?? {};
  const orders = upcoming.filter((order) => isUpcoming(order, now));
  if (orders.length === 0) return null;
  const seeAll = (
    <Button small variant="link" label={t('home.seeAll')} onPress={() => router.navigate('/traveller/bookings')} />
  );
  return (
    <Section title={t('journey.list.upcoming')} action={seeAll}>
      <OrderGroups orders={orders} journeys={journeys} mostCards={MOST_CARDS}>
        {(order) => <OrderRow order={order} />}
      </OrderGroups>
    </Section>
  );
}
