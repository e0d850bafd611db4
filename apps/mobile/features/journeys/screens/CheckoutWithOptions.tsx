import type { ReactNode } from 'react';
import { CheckoutScreen, type CheckoutSlots } from '@/features/sales';
import { BookingOptions, keepTicket, RetakeSeats } from '@/features/transport';

const SLOTS: CheckoutSlots = {
  Options: ({ order }) => order.kind === 'booking' && <BookingOptions bookingId={order.id} />,
  Retake: ({ order }) => <RetakeSeats bookingId={order.id} />,
  keepOrder: (order) => (order.kind === 'booking' ? keepTicket(order.id) : Promise.resolve()),
};

export function CheckoutWithOptions(): ReactNode {
  return <CheckoutScreen {...SLOTS} />;
}
