import { getBooking, namePassengers } from '@intercity/core/contract/transport/bookings';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { bookSeats, buyTicket, publishTrip } from '../apps/api/testing/purchases';
import { payButton, payForTicket } from './support/buying';
import { expect, test } from './support/fixtures';

test('a past companion is suggested, a relative is asked for Bankily’s passcode, and the ticket and receipt are shared', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api);
  const account = await demo.account();
  const earlier = await buyTicket(account.api, trip.id, ['2A']);
  await demo.advance(1);
  await account.api.call(namePassengers, {
    params: earlier,
    body: { passengers: [{ seat: '2A', name: 'Test Compagnon' }] },
  });
  const booking = await bookSeats(account.api, trip.id, ['3A']);

  const visit = await open({ as: account, language: 'ar', permissions: ['clipboard-read', 'clipboard-write'] });
  const { page, t, format } = visit;
  const button = (name: string) => page.getByRole('button', { name });
  // The demo's wallets ask for nothing, so this is production's offer.
  const items = [{ id: 'bankily', asksFor: 'passcode', merchantCode: '012345', confirmsItself: true }];
  await page.route('**/wallets', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), items } });
  });
  await page.goto(`/app/traveller/checkout/${booking.id}`);
  await button(t('booking.passengers.title')).click();
  await button('Test Compagnon').click();
  await button(t('common.save')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(page.getByText(t('checkout.passcode.merchant', { code: format.code('012345') }))).toBeVisible();
  const copied = expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));
  await page.getByRole('checkbox', { name: t('checkout.other.title') }).click();
  await button(t('checkout.other.send')).click();
  for (const words of [format.money(booking.totalMRU), '012345', format.time(booking.expiresAt!)])
    await copied.toContain(words);
  await page.getByRole('textbox', { name: t('checkout.other.phone') }).fill('36 98 76 54');
  await payButton(visit).click();
  const passcode = page.getByLabel(t('checkout.passcode.label', { digits: 4 }));
  await expect(passcode).toHaveAttribute('aria-invalid', 'true');
  await expect(passcode).toBeInViewport();
  await passcode.fill('٤٣٢١');
  const paying = page.waitForRequest((request) => request.method() === 'POST' && request.url().endsWith('/payments'));
  await payForTicket(visit);
  expect((await paying).postDataJSON()).toMatchObject({
    wallet: 'bankily',
    walletPhone: '+22236987654',
    passcode: '4321',
  });

  const { code } = await account.api.call(getBooking, { params: booking });
  await button(t('common.share')).click();
  await copied.toContain(groupTicketCode(code!));
  await copied.toContain('Test Compagnon');
  await button(t('checkout.receipt.title')).click();
  await expect(page.getByRole('heading', { name: t('checkout.receipt.title') })).toBeVisible();
  await button(t('common.share')).click();
  await copied.toContain(format.money(booking.totalMRU));
});
