import type { AnyOrder } from '@intercity/core/contract/journeys/journeys';
import type { ReactNode } from 'react';
import { OrderJourneyRow } from '../plans/JourneyNotice';
import { OrderOffers } from '../plans/OrderOffers';

export function RelatedToOrder({ order }: { order: AnyOrder }): ReactNode {
  return (
    <>
      <OrderJourneyRow orderId={order.id} />
      <OrderOffers order={order} />
    </>
  );
}
