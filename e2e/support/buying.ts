import { getBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Locator } from '@playwright/test';
import { buyTicket, publishTrip } from '../../apps/api/testing/purchases';
import { expect, type Account, type Demo, type Visit } from './fixtures';

export const seatsPath = (trip: Pick<Trip, 'id'>, pax = 1): string => `/traveller/trips/${trip.id}/seats?pax=${pax}`;

export function seat({ page }: Visit, code: string): Locator {
  return page.getByRole('checkbox', { name: new RegExp(` ${code}[,،]`) });
}

export function payButton({ page, t }: Visit): Locator {
  return page.getByRole('button', { name: new RegExp(`^${t('checkout.pay', { amount: '' })}\\d`) });
}

export function ticketQr({ page, t }: Visit): Locator {
  return page.getByRole('img', { name: t('ticket.qr') });
}

export async function continueToCheckout(visit: Visit): Promise<void> {
  await visit.page.getByRole('button', { name: visit.t('common.continue') }).click();
  await expect(payButton(visit)).toBeVisible();
}

/** From the checkout to the ticket, with the wallet that it proposes. */
export async function payForTicket(visit: Visit): Promise<void> {
  await payButton(visit).click();
  await expect(ticketQr(visit)).toBeVisible({ timeout: 20_000 });
}

export function button({ page }: Visit, name: string): Locator {
  return page.getByRole('button', { name });
}

/** On the screen in view: those under it stay in the page. */
export function shown({ page }: Visit, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** From the ticket, through "Change or cancel". */
export async function startChange(visit: Visit, option: string): Promise<void> {
  await button(visit, visit.t('ticket.change.title')).click();
  await button(visit, option).click();
}

/** A new traveller, who has earned 300 points on a trip that is months away. */
export async function travellerWithPoints(demo: Demo): Promise<Account> {
  const account = await demo.account();
  const trip = await publishTrip((await demo.account('20000001')).api, { fareMRU: 30_000, inMinutes: 200_000 });
  await buyTicket(account.api, trip.id, ['2A']);
  await demo.advance(1);
  return account;
}

/** The app's own files still load, as they would from the phone. Undo it with `page.unrouteAll()`. */
export async function cutNetwork({ page }: Visit): Promise<void> {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
}

/** Notes each tap and key from now on. Read them with `page.evaluate('inputs')`. */
export function countInputs({ page }: Visit): Promise<void> {
  return page.evaluate(() => {
    const inputs: string[] = [];
    Object.assign(window, { inputs });
    for (const type of ['pointerdown', 'keydown']) document.addEventListener(type, () => inputs.push(type), true);
  });
}

/** Skips the seconds that the demo's wallet takes. */
export async function paidTicket(demo: Demo, { api }: Account, tripId: string, seats: string[]): Promise<Booking> {
  const { id } = await buyTicket(api, tripId, seats);
  await demo.advance(0.2);
  const read = () => api.call(getBooking, { params: { id } });
  await expect.poll(async () => (await read()).status).toBe('confirmed');
  return read();
}
