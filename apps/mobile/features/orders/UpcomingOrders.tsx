import type { Agenda, Journey, ListedOrder } from '@intercity/core/contract/journeys';
import { isUpcoming } from '@intercity/core/rules/journey';
import type { Instant } from '@intercity/core/rules/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { Section } from '@/components/Section';
import { useAgenda } from '@/features/journey/agenda';
import { JourneyRow } from '@/features/journey/JourneyRow';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { OrderRow } from './OrderRow';

const MOST_SHOWN = 3;

interface Group {
  id: string;
  journey: Journey | undefined;
  orders: ListedOrder[];
}

/** A journey's orders stand together, where its earliest one would. */
function groupsOf({ upcoming, journeys }: Agenda, now: Instant): Group[] {
  const orders = upcoming.filter((order) => isUpcoming(order, now));
  const groupId = ({ id, journeyId }: ListedOrder): string => journeyId ?? id;
  return [...new Set(orders.map(groupId))].map((id) => ({
    id,
    journey: journeys.find((journey) => orders.some(({ journeyId }) => journeyId === id && journey.id === id)),
    orders: orders.filter((order) => groupId(order) === id),
  }));
}

/** For Home, where the search must not wait for it: nothing shows until there is something to show. */
export function UpcomingOrders(): ReactNode {
  const t = useT();
  const agenda = useAgenda().data;
  const now = useNow();
  const groups = agenda ? groupsOf(agenda, now) : [];
  if (groups.length === 0) return null;
  const seeAll = (
    <Button small variant="link" label={t('home.seeAll')} onPress={() => router.navigate('/traveller/bookings')} />
  );
  return (
    <Section title={t('journey.list.upcoming')} action={seeAll}>
      {groups.slice(0, MOST_SHOWN).map(({ id, journey, orders }) => (
        <Card key={id}>
          {journey && (
            <>
              <JourneyRow flat journey={journey} />
              <Divider />
            </>
          )}
          {orders.map((order) => (
            <OrderRow key={order.id} order={order} />
          ))}
        </Card>
      ))}
    </Section>
  );
}
