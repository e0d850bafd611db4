import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import { stayIn, type Stay } from '@intercity/core/rules/journeys/basket';
import { isLive } from '@intercity/core/rules/journeys/journey';
import { MAX_CHECKOUT_ORDERS } from '@intercity/core/rules/sales/checkout';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { onDemand } from '@/components/on-demand';
import { Row } from '@/components/Row';
import { CancelOrder, OrderHeading } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useJourneyOf } from '../plans/agenda';
import { CANCEL_CALLS } from '../plans/cancel-calls';

const VehicleSheet = onDemand(async () => (await import('./VehicleSheet')).VehicleSheet);

function StayOffer({ checkout, stay }: { checkout: Checkout; stay: Stay }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const [{ city }] = stay.choices;
  const rental = useJourneyOf(stay.afterOrderId)?.orders.find(
    (order) => order.kind === 'rental' && order.city === city && isLive(order),
  );
  if (rental && !isOpen)
    return (
      rental.expiresAt && (
        <Card gap="sm">
          <OrderHeading order={rental} />
          <Banner
            tone="progress"
            title={t('journey.add.notIncluded')}
            message={t(rental.status === 'requested' ? 'journey.add.laterHint' : 'journey.add.accepted')}
          />
          <CancelOrder small call={CANCEL_CALLS.rental} order={rental} />
        </Card>
      )
    );
  return (
    <>
      <Row
        icon={CarFront}
        tone="info"
        title={t('journey.add.title', { town: format.town(city) })}
        subtitle={t('journey.add.hint')}
        disabled={!isOnline}
        onPress={() => setOpen(true)}
      />
      {isOpen && <VehicleSheet checkout={checkout} stay={stay} onClose={() => setOpen(false)} />}
    </>
  );
}

/** In the checkout of a round trip. Nothing is searched until it is tapped. */
export function VehicleOffer({ checkout }: { checkout: Checkout }): ReactNode {
  const { orders } = checkout;
  const stay = stayIn(orders, useNow());
  const hasRoom = orders.length < MAX_CHECKOUT_ORDERS && orders.every(({ kind }) => kind === 'booking');
  return stay && hasRoom && <StayOffer checkout={checkout} stay={stay} />;
}
