import { getMe } from '@intercity/core/contract/identity/accounts';
import { getBooking, listBookings } from '@intercity/core/contract/transport/bookings';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { SERVER_TIME_HEADER } from '@intercity/core/contract/system';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import type { Route } from '@playwright/test';
import { bookSeats, publishTrip } from '../apps/api/testing/purchases';
import { continueToCheckout, payButton, payForTicket, seat, seatsPath, ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';

test('acceptance 5 and 10: 300 points take 150 off 500; a refusal allows another wallet; the ticket, receipt and refund follow', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api);
  const visit = await open({ as: '46000301', language: 'ar', path: seatsPath(trip) });
  const { page, t, format, api } = visit;
  await seat(visit, '3A').click();
  await continueToCheckout(visit);
  await expect(page.getByText(format.money(-150))).toBeVisible();
  await page.getByRole('switch').click();
  await expect(payButton(visit)).toContainText(format.money(500));
  await page.getByRole('switch').click();
  await expect(payButton(visit)).toContainText(format.money(350));

  const walletPhone = page.getByRole('textbox', { name: t('checkout.walletPhone') });
  await walletPhone.fill('+33 6 12 34 56 78');
  await payButton(visit).click();
  await expect(page.getByText(t('problems.wallet_not_mauritanian'))).toBeVisible();
  await walletPhone.fill('٣٦ ١٢ ٣٤ ٥٠');
  await payButton(visit).click();
  await expect(page.getByText(t('checkout.failed.refused', { wallet: t('checkout.wallet.bankily') }))).toBeVisible();
  await page.getByRole('radio', { name: t('checkout.wallet.sedad') }).click();
  await walletPhone.fill('36123456');
  await payForTicket(visit);

  await page.getByRole('button', { name: t('booking.passengers.title') }).click();
  await page.getByRole('button', { name: visit.user.name }).click();
  await page.getByRole('textbox', { name: t('booking.passengers.idNumber') }).fill('١٢٣ ٤٥٦');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(format.code('123456'), { exact: true })).toBeVisible();

  await page.getByRole('button', { name: t('ticket.cancel.action') }).click();
  await expect(page.getByRole('dialog')).toContainText(t('ticket.cancel.refund') + format.money(350));
  await page.getByRole('button', { name: t('ticket.cancel.confirm') }).click();
  await expect(page.getByText(t('ticket.refunded', { amount: format.money(350) }))).toBeVisible();
  await expect(ticketQr(visit)).toBeHidden();
  expect((await api.call(getMe)).loyaltyPoints).toBe(300);

  await page.goto('/app/traveller/payments');
  await expect(page.getByRole('button', { name: t('checkout.status.failed') })).toBeVisible();
  await page.getByRole('button', { name: t('checkout.status.refunded') }).click();
  await expect(page.getByText(t('checkout.refund.paid', { amount: format.money(350) }))).toBeVisible();
  await page.goto('/app/traveller/loyalty');
  await expect(page.getByText(t('checkout.loyalty.reason.returned'))).toBeVisible();
});

test('acceptance 7: a pin outside the zone is refused; with location denied, one placed by hand inside it adds the fee', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api, {
    pickupZone: [...NOUAKCHOTT_PICKUP_ZONE],
    pickupFeeMRU: 100,
  });
  const visit = await open({ path: seatsPath(trip), permissions: [] });
  const { page, t, format, api } = visit;
  await seat(visit, '3A').click();
  await continueToCheckout(visit);
  await page.getByRole('button', { name: t('booking.pickup.title') }).click();
  await page.getByRole('button', { name: t('booking.pickup.locate') }).click();
  await expect(page.getByText(t('common.location.denied'))).toBeVisible();

  const map = page.getByRole('img', { name: t('booking.pickup.map') });
  const confirm = page.getByRole('button', { name: t('booking.pickup.confirm', { fee: format.money(100) }) });
  await map.click({ position: { x: 320, y: 20 } });
  await confirm.click();
  await expect(page.getByText(t('errors.outside_pickup_area'))).toBeVisible();
  await map.click();
  await page.getByRole('textbox', { name: t('booking.pickup.note') }).fill('Porte bleue');
  await confirm.click();
  await expect(payButton(visit)).toContainText(format.money(600));
  const [booking] = (await api.call(listBookings, { query: {} })).items;
  expect(booking?.pickupPoint).toMatchObject({
    lat: expect.closeTo(18.075, 2),
    lng: expect.closeTo(-15.94, 2),
    note: 'Porte bleue',
  });
});

test('case 6: with a slow wallet and a lost poll, the reopened app resumes the wait with its countdown, then shows the ticket', async ({
  demo,
  open,
}) => {
  const account = await demo.account();
  const booking = await bookSeats(account.api, (await publishTrip((await demo.account('20000001')).api)).id, ['3A']);
  const visit = await open({ as: account, path: `/traveller/checkout/${booking.id}` });
  const { page, t } = visit;
  const started = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/payments'),
  );
  const firstAnswer = started.then((response) => response.json() as Promise<{ id: string }>);
  // The stand-in answers in 3 s. To play a slower wallet, the app is shown the order and the payment as they were at first.
  let isSlow = true;
  let polls = 0;
  const replay = async (route: Route, json: object) =>
    route.fulfill({ json, headers: { [SERVER_TIME_HEADER]: await demo.now() } });
  await page.route(`/payments/*`, async (route) =>
    !isSlow ? route.continue() : ++polls === 1 ? route.abort() : replay(route, await firstAnswer),
  );
  await page.route(`/orders/${booking.id}`, async (route) =>
    isSlow && polls > 0
      ? replay(route, { ...booking, paymentId: (await firstAnswer).id, paymentUnderWay: true })
      : route.continue(),
  );
  await page.route(
    ({ pathname }) => pathname === '/payments',
    (route) => (route.request().method() === 'GET' ? route.abort() : route.continue()),
  );
  await payButton(visit).click();
  await expect.poll(() => polls).toBeGreaterThan(1);

  await demo.advance(2);
  await page.goto('/app/');
  await expect(page.getByText(t('checkout.waiting.title', { wallet: t('checkout.wallet.bankily') }))).toBeVisible();
  await expect(page.getByRole('timer').last()).toHaveText(/\b7:[2-5]\d/);
  isSlow = false;
  await expect(ticketQr(visit)).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect((await account.api.call(listPayments, { query: {} })).items).toHaveLength(1);
  expect((await account.api.call(getBooking, { params: { id: booking.id } })).status).toBe('confirmed');
});
