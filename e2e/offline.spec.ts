import { getBooking } from '@intercity/core/contract/transport/bookings';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { bookSeats, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';

test('acceptance 12: the next of 12 tickets and its receipt, never opened before, open with no network, even once the session has expired', async ({
  demo,
  open,
}) => {
  const account = await demo.account();
  const carrier = await demo.account('20000001');
  async function buy(inDays: number) {
    const trip = await publishTrip(carrier.api, {
      originCity: 'aleg',
      destCity: 'boghe',
      inMinutes: inDays * MINUTES_PER_DAY,
    });
    const paid = await payOrder(account.api, await bookSeats(account.api, trip.id, ['3A']));
    await demo.advance(1);
    return paid;
  }
  const payment = await buy(3);
  for (let later = 1; later < 12; later++) await buy(3 + later);
  const id = payment.targetId;
  const { code } = await account.api.call(getBooking, { params: { id } });

  const visit = await open({ as: account, serviceWorkers: 'allow' });
  const { page, t, format } = visit;
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.waitForFunction(
    (paymentId) => Object.keys(localStorage).some((key) => key.includes(paymentId)),
    payment.id,
  );
  await page.context().setOffline(true);
  // Where a home screen's icon leads.
  await page.goto('/app/');
  await page
    .getByRole('button', { name: format.route('aleg', 'boghe') })
    .first()
    .click();
  await expect(ticketQr(visit)).toBeVisible();
  await expect(page.getByText(groupTicketCode(code ?? ''))).toBeVisible();
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await page.getByRole('button', { name: t('ticket.change.title') }).click();
  await expect(page.getByRole('button', { name: t('ticket.cancel.action') })).toBeDisabled();
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('checkout.receipt.title') }).click();
  await expect(page.getByText(format.phone('+22236123456'))).toBeVisible();

  // A SIM with no credit: the phone is connected, and nothing answers.
  await page.context().route(
    (url) => !url.pathname.startsWith('/app'),
    () => undefined,
  );
  await page.context().setOffline(false);
  await page.goto(`/app/traveller/ticket/${id}`);
  await expect(ticketQr(visit)).toBeVisible();
  await expect(page.getByText(t('common.offline'))).toBeHidden();
  await expect(page.getByText(t('common.offline'))).toBeVisible({ timeout: 30_000 });

  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(() =>
    localStorage.setItem('intercity.tokens', '{"accessToken":"expired","refreshToken":"expired"}'),
  );
  await page.reload();
  await expect(page.getByText(t('onboarding.expired'))).toBeVisible();
  await page.context().setOffline(true);
  await page.reload();
  await expect(ticketQr(visit)).toBeVisible();
});
