import { bookSeats, publishTrip } from '../apps/api/testing/purchases';
import { payButton, ticketQr } from './support/buying';
import { expect } from './support/fixtures';
import { test } from './support/real-wallets';

test('Click’s own page takes the money, and the app then shows the ticket', async ({ demo, open, wallets }) => {
  const account = await demo.account();
  const booking = await bookSeats(account.api, (await publishTrip((await demo.account('20000001')).api)).id, ['3A']);
  const visit = await open({ as: account, path: `/traveller/checkout/${booking.id}` });
  const { page, t } = visit;
  await page.getByRole('radio', { name: 'Click' }).click();
  await payButton(visit).click();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: t('checkout.page.open', { wallet: 'Click' }) }).click();
  const walletPage = await opened;
  await walletPage.waitForURL('**/pay/back/*');
  await walletPage.close();
  await expect(ticketQr(visit)).toBeVisible();
  expect(wallets.click.debits).toMatchObject([{ amountMRU: '500' }]);
});
