import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Href } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';

export const ORDER_ICONS = { booking: Bus, rental: CarFront };

/** An order's own screen: its ticket or its reservation. */
export function orderHref({ kind, id }: { kind: OrderSubject['kind']; id: string }): Href {
  return { pathname: kind === 'booking' ? '/traveller/ticket/[id]' : '/traveller/rentals/[id]', params: { id } };
}

export function checkoutHref(id: string): Href {
  return { pathname: '/traveller/checkout/[id]', params: { id } };
}

export function receiptHref(id: string): Href {
  return { pathname: '/traveller/receipt/[id]', params: { id } };
}

export function trackingHref({ id, tripId }: { id: string; tripId: string }): Href {
  return { pathname: '/traveller/trips/[id]/tracking', params: { id: tripId, bookingId: id } };
}
