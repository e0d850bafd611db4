import type { Language } from '@intercity/core/contract/common/fields';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { StretchInput } from '@intercity/core/contract/transport/trips';
import { expect } from 'vitest';
import { buyTicket } from './purchases';
import type { TestApi, TestUser } from './test-api';

export interface Passenger extends TestUser {
  /** As it was bought. */
  ticket: Booking;
  readTicket(): Promise<Booking>;
  /** The texts of their notifications with this key, newest first. */
  news(key: string, lang?: Language): Promise<string[]>;
}

/** A new traveller, with a paid booking on the trip. */
export async function passengerOn(
  api: TestApi,
  tripId: string,
  seats: string[],
  stretch?: StretchInput,
): Promise<Passenger> {
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, tripId, seats, stretch);
  return {
    ...traveller,
    ticket,
    readTicket: () => traveller.call(getBooking, { params: { id: ticket.id } }),
    async news(key, lang = 'en') {
      const { items } = await traveller.call(listNotifications, { query: { lang } });
      return items.flatMap((item) => (item.key === key ? item.body : []));
    },
  };
}

/** Waits for the queue to send this number a message with these words. */
export async function expectSms(api: TestApi, phone: string, words: string): Promise<void> {
  const sent = (): string[] => api.sentSms.flatMap(({ to, text }) => (to === phone ? text : []));
  await expect.poll(sent, { timeout: 30_000 }).toContainEqual(expect.stringContaining(words));
}
