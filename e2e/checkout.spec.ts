import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelBooking, getBooking, listBookings, priceBooking } from '@intercity/core/contract/transport/bookings';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { SERVER_TIME_HEADER } from '@intercity/core/contract/system';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { pickupTime } from '@intercity/core/rules/transport/home-pickup';
import type { Route } from '@playwright/test';
import { bookSeats, checkOut, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { askForVehicle, rentalNow } from '../apps/api/testing/rentals';
import { publishVehicle } from '../apps/api/testing/vehicles';
import {
  button,
  continueToCheckout,
  payButton,
  payForTicket,
  seat,
  seatsPath,
  shown,
  startChange,
  ticketQr,
  travellerWithPoints,
} from './support/buying';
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
  await page.getByRole('textbox', { name: t('booking.passengers.idNumber') }).fill('١٢٣ ٤٥٦');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(format.code('123456'), { exact: true })).toBeVisible();

  await startChange(visit, t('ticket.cancel.action'));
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

test('with a slow wallet and a lost poll, the reopened app resumes the wait with its countdown, then shows the ticket', async ({
  demo,
  open,
}) => {
  const account = await demo.account();
  const booking = await bookSeats(account.api, (await publishTrip((await demo.account('20000001')).api)).id, ['3A']);
  const visit = await open({ as: account, path: `/traveller/checkout/${booking.id}` });
  const { page, t } = visit;
  await expect(payButton(visit)).toBeEnabled();
  const started = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/payments'),
  );
  const firstAnswer = started.then((response) => response.json() as Promise<{ id: string }>);
  // The stand-in answers in 3 s. To play a slower wallet, the app is shown the payment as it was at first.
  let isSlow = true;
  let polls = 0;
  const replay = async (route: Route, json: object) =>
    route.fulfill({ json, headers: { [SERVER_TIME_HEADER]: await demo.now() } });
  await page.route(`/payments/*`, async (route) =>
    !isSlow ? route.continue() : ++polls === 1 ? route.abort() : replay(route, await firstAnswer),
  );
  await page.route('/checkouts/*', (route) => (isSlow ? route.abort() : route.continue()));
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

const PICKUP = { pickupZone: [...NOUAKCHOTT_PICKUP_ZONE], pickupFeeMRU: 0 };

test('a name, an ID, a pick-up and the points switch outlive a swap of seats and an expired hold', async ({
  demo,
  open,
}) => {
  const account = await travellerWithPoints(demo);
  const trip = await publishTrip((await demo.account('20000001')).api, { ...PICKUP, fareMRU: 835.5 });
  const visit = await open({ as: account, path: seatsPath(trip) });
  const { page, t, format, api } = visit;
  const latest = async () => (await api.call(listBookings, { query: {} })).items[0]!;
  await seat(visit, '7A').click();
  await continueToCheckout(visit);

  await expect(button(visit, t('booking.passengers.title'))).toContainText(account.user.name);
  await button(visit, t('booking.passengers.title')).click();
  await page.getByRole('textbox', { name: t('booking.passengers.name') }).fill('Test Passagère');
  await page.getByRole('textbox', { name: t('booking.passengers.idNumber') }).fill('ab 123');
  await button(visit, t('common.close')).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const offer = t('booking.pickup.offer', { fee: t('checkout.free'), time: format.time(pickupTime(trip)) });
  await button(visit, offer).click();
  await page.getByRole('checkbox', { name: 'Ksar' }).click();
  await page.getByRole('button', { name: t('booking.pickup.confirmFree'), exact: true }).click();

  let letThrough = () => {};
  const slowNetwork = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('/checkouts/*', (route) => slowNetwork.then(() => route.continue()));
  await page.getByRole('switch').click();
  await expect(payButton(visit)).toBeDisabled();
  letThrough();
  await expect(payButton(visit)).toContainText(format.money(836));
  const { expiresAt } = await latest();

  const kept = {
    passengers: [{ name: 'Test Passagère', idNumber: 'AB123' }],
    pickupPoint: { note: '' },
    pointsUsed: 0,
  };
  await button(visit, t('common.back')).click();
  await seat(visit, '7A').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await seat(visit, '7B').click();
  await continueToCheckout(visit);
  expect(await latest()).toMatchObject({ ...kept, seats: ['7B'], expiresAt });

  const { id: expiredId } = await latest();
  await demo.advance(11);
  await page.reload();
  await expect(shown(visit, t('checkout.ended.nothingTaken'))).toBeVisible();
  await button(visit, t('checkout.ended.otherSeats')).click();
  for (const code of ['8A', '8B']) await seat(visit, code).click();
  await continueToCheckout(visit);
  expect(await latest()).toMatchObject({ ...kept, passengers: [...kept.passengers, {}], seats: ['8A', '8B'] });
  // Twice 836 would not make 1,671.
  await expect(payButton(visit)).toContainText(format.money(1671));
  await expect(shown(visit, format.money(836))).toHaveCount(0);

  await page.goto(`/app/traveller/ticket/${expiredId}`);
  await expect(shown(visit, t('ticket.endedBy.deadline'))).toBeVisible();
  await expect(shown(visit, t('ticket.beReady', { time: format.time(pickupTime(trip)) }))).toHaveCount(0);
  await expect(button(visit, t('checkout.receipt.title'))).toHaveCount(0);
});

test('ten minutes before departure, no pick-up is offered and "No refund" stands by Pay', async ({ demo, open }) => {
  const account = await demo.account();
  const trip = await publishTrip((await demo.account('20000001')).api, { ...PICKUP, inMinutes: 10 });
  const visit = await open({ as: account, path: seatsPath(trip), viewport: { width: 360, height: 640 } });
  const { page, t } = visit;
  await seat(visit, '3A').click();
  await continueToCheckout(visit);
  await expect(button(visit, t('booking.passengers.title'))).toBeVisible();
  await expect(button(visit, t('booking.pickup.title'))).toHaveCount(0);
  await expect(shown(visit, t('checkout.noRefund'))).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox', { name: t('checkout.walletPhone') }).clear();
  await expect(shown(visit, 'Bankily ·')).toHaveCount(0);
});

test('a cancel sheet left open past the free period turns, all at once, to no refund and points lost', async ({
  demo,
  open,
}) => {
  const account = await travellerWithPoints(demo);
  const trip = await publishTrip((await demo.account('20000001')).api, { ...PICKUP, inMinutes: 24 * 60 + 10 });
  const booking = await bookSeats(account.api, trip.id, ['3A']);
  await account.api.call(priceBooking, { body: { bookingId: booking.id, pickupPoint: { lat: 18.075, lng: -15.94 } } });
  await payOrder(account.api, booking);
  await demo.advance(1);
  const visit = await open({ as: account, path: `/traveller/ticket/${booking.id}` });
  const { page, t, format } = visit;
  const beReady = shown(visit, t('ticket.beReady', { time: format.time(pickupTime(trip)) }));
  await expect(beReady).toBeVisible();
  await startChange(visit, t('ticket.cancel.action'));
  const sheet = page.getByRole('dialog');
  const points = t('common.points', { count: 300 });
  await expect(sheet).toContainText(t('checkout.points.back') + points + t('ticket.cancel.refund') + format.money(350));

  await demo.advance(10);
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  const when = format.dayTime(freeCancellationEnds(trip.departAt));
  await expect(sheet).toContainText(
    t('checkout.points.lost') +
      points +
      t('ticket.cancel.refund') +
      format.money(0) +
      t('ticket.cancel.late', { when }),
  );
  await button(visit, t('ticket.cancel.keep')).click();
  await button(visit, t('ticket.change.title')).click();
  await expect(sheet).toContainText(t('ticket.change.trip') + t('ticket.whyNot.late', { when }));
  await button(visit, t('ticket.cancel.action')).click();
  await button(visit, t('ticket.cancel.confirm')).click();
  await expect(shown(visit, t('ticket.notRefunded'))).toBeVisible();
  await expect(beReady).toHaveCount(0);
});

test('a checkout of three is retaken and loses an item, and the rest get one payment, one receipt and one invoice', async ({
  demo,
  open,
}) => {
  const account = await travellerWithPoints(demo);
  const carrier = (await demo.account('20000001')).api;
  const out = await bookSeats(account.api, (await publishTrip(carrier)).id, ['3A', '3B']);
  const wayBack = await publishTrip(carrier, { originCity: 'nouadhibou', destCity: 'nouakchott', inMinutes: 9000 });
  const back = await bookSeats(account.api, wayBack.id, ['4A']);
  const vehicle = await publishVehicle((await demo.account('30000001')).api, {
    instantBooking: true,
    dayRateMRU: 1000,
  });
  const rental = await askForVehicle(account.api, vehicle.id, { inHours: 80 });
  const { id } = await checkOut(account.api, [out, rental, back]);
  await demo.advance(11);
  const visit = await open({ as: account, language: 'ar', path: `/traveller/checkout/${id}` });
  const { page, t, format, api } = visit;
  await button(visit, t('booking.retakeAll')).click();
  await expect(payButton(visit)).toContainText(format.money(3350));
  await expect(page.getByRole('timer')).toHaveCount(1);
  await page.getByRole('textbox', { name: t('checkout.walletPhone') }).fill('36987654');
  await button(visit, t('common.remove', { name: format.route('nouadhibou', 'nouakchott') })).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('checkout.remove.confirm') })
    .click();
  await expect(payButton(visit)).toContainText(format.money(2850));
  await payButton(visit).click();
  await expect(page).not.toHaveURL(/checkout/);

  const [payment] = (await api.call(listPayments, { query: {} })).items;
  expect(payment).toMatchObject({ walletPhone: '+22236987654', parts: [{ amountMRU: '950' }, { amountMRU: '1900' }] });
  expect((await rentalNow(api, rental)).status).toBe('confirmed');
  const { items } = await api.call(listBookings, { query: {} });
  expect(items.filter(({ tripId }) => tripId === wayBack.id)).toMatchObject([{ id: back.id, status: 'expired' }]);

  await api.call(cancelBooking, { params: { id: payment!.parts[0]!.orderId }, body: { seats: ['3B'] } });
  await page.goto('/app/traveller/payments');
  await button(visit, t('checkout.history.refund', { amount: format.money(475) })).click();
  const subtotal = (amount: number) => t('checkout.line.subtotal') + format.money(amount);
  await expect(button(visit, format.company(out.trip.carrier))).toContainText(subtotal(950));
  await expect(button(visit, vehicle.model)).toContainText(subtotal(1900));

  const company = '<img src=x> & </td><b>Fils';
  await button(visit, t('checkout.invoice.title')).click();
  await page.getByRole('textbox', { name: t('checkout.invoice.company') }).fill(company);
  await page.getByRole('textbox', { name: t('checkout.invoice.taxNumber') }).fill('٠٠١٢ ٣٤٥٦');
  await button(visit, t('checkout.invoice.print')).click();
  const invoice = page.frameLocator('iframe').locator('body');
  for (const words of [company, '00123456', String(payment!.number).padStart(6, '0'), format.money(2375)])
    await expect(invoice).toContainText(words);
  await expect(invoice.locator('img, b')).toHaveCount(0);
});
