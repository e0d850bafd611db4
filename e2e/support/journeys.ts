import { getBooking, holdSeats, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import type { Order } from '@intercity/core/contract/sales/orders';
import { advanceDemoClock } from '@intercity/core/contract/system';
import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Client } from '../../apps/api/testing/client';
import { payOrder } from '../../apps/api/testing/purchases';
import { continueToCheckout, seat } from './buying';
import { expect, type Account, type Visit } from './fixtures';

const TWO_SEATS = ['3A', '3B'];

async function skipWalletDelay(client: Client): Promise<void> {
  await client.call(advanceDemoClock, { body: { advanceMinutes: 1 } });
}

/** Pays over HTTP. */
export async function settle(traveller: Client, order: Pick<Order, 'id' | 'kind'>): Promise<void> {
  await payOrder(traveller, order);
  await skipWalletDelay(traveller);
}

/** A ticket bought over HTTP. */
export async function ticketForTwo(traveller: Client, trip: Trip, link: JourneyLink = {}): Promise<Booking> {
  const { bookingId } = await traveller.call(holdSeats, { body: { tripId: trip.id, seats: TWO_SEATS, ...link } });
  const booking = await traveller.call(priceBooking, { body: { bookingId: String(bookingId) } });
  await settle(traveller, booking);
  return traveller.call(getBooking, { params: { id: booking.id } });
}

/** From a checkout that asks for this amount to the ticket, the reservation or the journey. */
export async function payAtCheckout({ page, t, format, api }: Visit & Account, amount: number): Promise<void> {
  await expect(page.getByRole('heading', { name: t('checkout.title'), exact: true })).toBeVisible();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'POST' && response.url().endsWith('/payments')),
    page.getByRole('button', { name: t('checkout.pay', { amount: format.money(amount) }) }).click(),
  ]);
  await skipWalletDelay(api);
  await expect(page).toHaveURL(/\/(ticket|rentals|journeys)\//);
}

/** From a seat map to the ticket. */
export async function buyTwoSeats(visit: Visit & Account, amount: number): Promise<void> {
  for (const code of TWO_SEATS) await seat(visit, code).click();
  await continueToCheckout(visit);
  await payAtCheckout(visit, amount);
}
