import { bookSeats, publishTrip } from '../apps/api/testing/purchases';
import { payButton, ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';

test('a purchase downloads neither the history nor unseen photos, and its receipt is listed with no network', async ({
  demo,
  open,
}) => {
  const account = await demo.account();
  const trip = await publishTrip((await demo.account('20000001')).api, {
    originCity: 'guerou',
    destCity: 'nouakchott',
  });
  const booking = await bookSeats(account.api, trip.id, ['3A']);
  const visit = await open({ as: account, path: `/traveller/checkout/${booking.id}` });
  const { page, t, format } = visit;
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('"/payments"')));
  const reads: string[] = [];
  page.on('request', (request) => request.method() === 'GET' && reads.push(new URL(request.url()).pathname));

  await payButton(visit).click();
  await expect(ticketQr(visit)).toBeVisible();
  const tile = page.getByRole('button', { name: t('rental.type.car') });
  await expect(tile).toBeVisible();
  expect(reads).not.toContain('/payments');
  await expect(tile.locator('img')).toHaveCount(0);
  await tile.scrollIntoViewIfNeeded();
  await expect(tile.locator('img')).toBeVisible();

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page
    .getByRole('button', { name: t('common.back') })
    .first()
    .click();
  await page.getByRole('tab', { name: t('common.tabs.payments') }).click();
  await page.getByRole('button', { name: format.route('guerou', 'nouakchott') }).click();
  await expect(page.getByRole('heading', { name: t('checkout.receipt.title') })).toBeVisible();
  await expect(page.getByText(format.phone(account.user.phone))).toBeVisible();
});
