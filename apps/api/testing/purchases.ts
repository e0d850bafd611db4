import { getBooking, holdSeats, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { RequestOf } from '@intercity/core/contract/call';
import type { Order } from '@intercity/core/contract/sales/orders';
import { startPayment, type Payment } from '@intercity/core/contract/sales/payments';
import { getHealth } from '@intercity/core/contract/system';
import { createTrip, type Trip } from '@intercity/core/contract/transport/trips';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import type { Client } from './client';

type TripChanges = Partial<RequestOf<typeof createTrip>['body']> & { inMinutes?: number };

/** By default a coach from Nouakchott to Nouadhibou in three days, at 500 MRU. */
export async function publishTrip(
  carrier: Client,
  { inMinutes = 3 * MINUTES_PER_DAY, ...changes }: TripChanges = {},
): Promise<Trip> {
  const { now } = await carrier.call(getHealth);
  const usual = {
    originCity: 'nouakchott',
    destCity: 'nouadhibou',
    durationMin: 390,
    fareMRU: 500,
    layout: LAYOUT_TEMPLATES.coach41,
  };
  return carrier.call(createTrip, { body: { ...usual, departAt: plusMinutes(now, inMinutes), ...changes } });
}

export async function bookSeats(traveller: Client, tripId: string, seats: string[]): Promise<Booking> {
  const { bookingId } = await traveller.call(holdSeats, { body: { tripId, seats } });
  return traveller.call(priceBooking, { body: { bookingId: String(bookingId) } });
}

export function payOrder(
  traveller: Client,
  order: Pick<Order, 'id' | 'kind'>,
  walletPhone = '36123456',
): Promise<Payment> {
  return traveller.call(startPayment, {
    body: { targetType: order.kind, targetId: order.id, wallet: 'bankily', walletPhone },
  });
}

/** A confirmed booking, where the wallet answers at once. */
export async function buyTicket(traveller: Client, tripId: string, seats: string[]): Promise<Booking> {
  const booking = await bookSeats(traveller, tripId, seats);
  await payOrder(traveller, booking);
  return traveller.call(getBooking, { params: { id: booking.id } });
}
