import { cancelRental, getRental } from '@intercity/core/contract/rental/rentals';
import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import type { ReactNode } from 'react';
import { CheckoutScreen, orderHref, type CheckoutSlots } from '@/features/sales';
import { BookingOptions, dropHold, keepTicket, RetakeSeats } from '@/features/transport';
import { cacheAnswer } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { write } from '@/lib/api/write';
import { SeatsRow } from '../buying/SeatsRow';
import { VehicleOffer } from '../buying/VehicleOffer';
import { knownJourneyOf, refreshAgenda } from '../plans/agenda';
import { journeyHref } from '../plans/hrefs';

async function keepReservation(id: string): Promise<void> {
  const request = { params: { id } };
  cacheAnswer(getRental, request, await api(getRental, request), { keep: true });
}

function Options({ order, checkout }: { order: Order; checkout: Checkout }): ReactNode {
  const allIds = checkout.orders.flatMap(({ id, kind }) => (kind === 'booking' ? id : []));
  if (order.kind !== 'booking') return null;
  return (
    <>
      <BookingOptions bookingId={order.id} allIds={allIds} />
      {allIds.length > 1 && <SeatsRow bookingId={order.id} />}
    </>
  );
}

const SLOTS: CheckoutSlots = {
  Options,
  Offer: VehicleOffer,
  Retake: RetakeSeats,
  dropOrder: ({ kind, id }) =>
    kind === 'booking' ? dropHold(id) : write(cancelRental, { params: { id }, body: { expectedRefundMRU: '0' } }),
  keepOrder: ({ kind, id, checkoutId }) =>
    Promise.allSettled([
      kind === 'booking' ? keepTicket(id) : keepReservation(id),
      checkoutId !== id && refreshAgenda(0),
    ]),
  paidHref(first, { orders }) {
    const journey = orders.length > 1 && knownJourneyOf(first.id);
    return journey ? journeyHref(journey.id) : orderHref(first);
  },
};

export function CheckoutWithOptions(): ReactNode {
  return <CheckoutScreen {...SLOTS} />;
}
