import type { AnyOrder } from '@intercity/core/contract/journeys/journeys';
import { getOffers } from '@intercity/core/contract/journeys/offers';
import { isLive } from '@intercity/core/rules/journeys/journey';
import type { ReactNode } from 'react';
import { Section } from '@/components/Section';
import { usePlan } from '@/features/sales';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { TripChoices } from './TripChoices';
import { VehicleChoices } from './VehicleChoices';

/** What would complete an order's journey. They are extras: offline, or after a failure, the screen goes without. */
export function OrderOffers({ order }: { order: AnyOrder }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { origin, partySize } = usePlan();
  const isWanted = useOnline() && isLive(order) && (order.kind === 'rental' || order.code !== null);
  const query = order.kind === 'rental' ? { home: origin ?? undefined, pax: partySize } : {};
  const offers = useApiQuery(
    getOffers,
    { params: { id: order.id }, query },
    { enabled: isWanted, follows: ['orders'] },
  ).data;
  if (!isWanted || !offers) return null;
  const { vehicles, shorterVehicles } = offers;
  return (
    <>
      <VehicleChoices choices={[vehicles, shorterVehicles].filter((choices) => choices !== null)} from={order.id} />
      {(['there', 'onward', 'back'] as const).map((way) => {
        const choices = offers[way];
        return (
          choices && (
            <Section
              key={way}
              title={t(`journey.offers.${way}`, { route: format.route(choices.origin, choices.dest) })}
            >
              <TripChoices choices={choices} flow={{ from: order.id }} />
            </Section>
          )
        );
      })}
    </>
  );
}
