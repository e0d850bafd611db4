import type { AnyOrder } from '@intercity/core/contract/journeys/journeys';
import type { ReactNode } from 'react';
import { ArrangeRow } from '../plans/ArrangeRow';
import { OrderJourneyRow } from '../plans/JourneyNotice';
import { OrderOffers } from '../plans/OrderOffers';

export function RelatedToOrder({ order }: { order: AnyOrder }): ReactNode {
  return (
    <>
      <OrderJourneyRow orderId={order.id} />
      <OrderOffers order={order} />
      <ArrangeRow orderId={order.id} />
    </>
  );
}
