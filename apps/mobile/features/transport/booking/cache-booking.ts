import { getBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { getOrder } from '@intercity/core/contract/sales/orders';
import { cacheAnswer } from '@/lib/api/cache';

/** A write's answer is the whole booking, so the next screen needs no request of its own. */
export function cacheBooking(booking: Booking): void {
  const request = { params: { id: booking.id } };
  cacheAnswer(getOrder, request, booking);
  cacheAnswer(getBooking, request, booking, { keep: true });
}
