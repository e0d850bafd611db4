import { getBooking, holdSeats, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { RequestOf } from '@intercity/core/contract/common/call';
import { openCheckout, type Checkout } from '@intercity/core/contract/sales/checkouts';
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

/** Nouakchott to Kiffa, by way of Boutilimit and Aleg. */
export const WITH_STOPS = {
  destCity: 'kiffa',
  durationMin: 540,
  fareMRU: 900,
  stops: [
    { city: 'boutilimit', afterMin: 130, fareMRU: 200 },
    { city: 'aleg', afterMin: 230, fareMRU: 400 },
  ],
} satisfies TripChanges;

type HoldChanges = Partial<RequestOf<typeof holdSeats>['body']>;

export async function bookSeats(
  traveller: Client,
  tripId: string,
  seats: string[],
  hold?: HoldChanges,
): Promise<Booking> {
  const { bookingId } = await traveller.call(holdSeats, { body: { tripId, seats, ...hold } });
  return traveller.call(priceBooking, { body: { bookingId: String(bookingId) } });
}

/** An order, or a checkout of several. */
export interface Payable {
  id: string;
  kind: Payment['targetType'];
}

export async function checkOut(
  traveller: Client,
  orders: Pick<Order, 'id' | 'kind'>[],
  usePoints?: boolean,
): Promise<Checkout & Payable> {
  const items = orders.map(({ id, kind }) => ({ targetType: kind, targetId: id }));
  return { ...(await traveller.call(openCheckout, { body: { items, usePoints } })), kind: 'checkout' };
}

export function payOrder(traveller: Client, order: Payable, walletPhone = '36123456'): Promise<Payment> {
  return traveller.call(startPayment, {
    body: { targetType: order.kind, targetId: order.id, wallet: 'bankily', walletPhone },
  });
}

/** A confirmed booking, where the wallet answers at once. */
export async function buyTicket(
  traveller: Client,
  tripId: string,
  seats: string[],
  hold?: HoldChanges,
): Promise<Booking> {
  const booking = await bookSeats(traveller, tripId, seats, hold);
  await payOrder(traveller, booking);
  return traveller.call(getBooking, { params: { id: booking.id } });
}
