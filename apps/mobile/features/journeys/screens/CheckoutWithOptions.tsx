import { cancelRental, getRental } from '@intercity/core/contract/rental/rentals';
import type { ReactNode } from 'react';
import { CheckoutScreen, orderHref, type CheckoutSlots } from '@/features/sales';
import { BookingOptions, dropHold, keepTicket, RetakeSeats } from '@/features/transport';
import { cacheAnswer } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { write } from '@/lib/api/write';

async function keepReservation(id: string): Promise<void> {
  const request = { params: { id } };
  cacheAnswer(getRental, request, await api(getRental, request), { keep: true });
}

const SLOTS: CheckoutSlots = {
  Options: ({ order }) => order.kind === 'booking' && <BookingOptions bookingId={order.id} />,
  Retake: RetakeSeats,
  dropOrder: ({ kind, id }) =>
    kind === 'booking' ? dropHold(id) : write(cancelRental, { params: { id }, body: { expectedRefundMRU: '0' } }),
  keepOrder: ({ kind, id }) => (kind === 'booking' ? keepTicket(id) : keepReservation(id)),
  paidHref: orderHref,
};

export function CheckoutWithOptions(): ReactNode {
  return <CheckoutScreen {...SLOTS} />;
}
