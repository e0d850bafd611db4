import type { Journey, ListedOrder } from '@intercity/core/contract/journeys/journeys';
import { Fragment, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { JourneyRow } from '../plans/JourneyRow';

interface Props {
  orders: ListedOrder[];
  journeys: Journey[];
  mostCards?: number;
  children: (order: ListedOrder) => ReactNode;
}

const groupOf = ({ id, journeyId }: ListedOrder): string => journeyId ?? id;

/** A card for each order. Those of a journey share one, which stands where the earliest would. */
export function OrderGroups({ orders, journeys, mostCards, children }: Props): ReactNode {
  return [...new Set(orders.map(groupOf))].slice(0, mostCards).map((group) => {
    const members = orders.filter((order) => groupOf(order) === group);
    const journey = journeys.find(({ id }) => id === members[0]?.journeyId);
    return (
      <Card key={group} gap="sm">
        {journey && <JourneyRow flat journey={journey} />}
        {members.map((order) => (
          <Fragment key={order.id}>
            {journey && <Divider />}
            {children(order)}
          </Fragment>
        ))}
      </Card>
    );
  });
}
