import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Href } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import type { Format } from '@/lib/format';

export const ORDER_ICONS = { booking: Bus, rental: CarFront };

/** "Nouakchott → Atar", or the vehicle's name. */
export function subjectTitle(subject: OrderSubject, format: Format): string {
  return subject.kind === 'booking' ? format.route(subject.originCity, subject.destCity) : subject.vehicle;
}

export function orderPeriod(
  { subject, startsAt, endsAt }: { subject: OrderSubject; startsAt: string; endsAt: string },
  format: Format,
): string {
  return subject.kind === 'booking'
    ? `${format.day(startsAt)} · ${format.timeRange(startsAt, endsAt)}`
    : `${format.dayTime(startsAt)} – ${format.dayTime(endsAt)}`;
}

/** An order's own screen: its ticket or its reservation. */
export function orderHref({ kind, id }: { kind: OrderSubject['kind']; id: string }): Href {
  return { pathname: kind === 'booking' ? '/traveller/ticket/[id]' : '/traveller/rentals/[id]', params: { id } };
}

export function checkoutHref(id: string): Href {
  return { pathname: '/traveller/checkout/[id]', params: { id } };
}

export function trackingHref(tripId: string): Href {
  return { pathname: '/traveller/trips/[id]/tracking', params: { id: tripId } };
}
