import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Locator } from '@playwright/test';
import { expect, type Visit } from './fixtures';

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
