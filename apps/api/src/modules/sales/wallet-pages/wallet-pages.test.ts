import { updateMe } from '@intercity/core/contract/identity/accounts';
import { cancelBooking, holdSeats } from '@intercity/core/contract/transport/bookings';
import { abandonPayment, listPayments } from '@intercity/core/contract/sales/payments';
import { confirmPayment, listUnsettledPayments, rejectPayment } from '@intercity/core/contract/support/desk';
import { expect, it } from 'vitest';
import { bookSeats, publishTrip } from '../../../../testing/purchases';
import { bookingNow, noticesOf, paymentNow, payWith, startRealWalletApi } from '../../../../testing/real-wallets';

const { api, click, masrvi, openPage } = await startRealWalletApi();
const unlisted = await startRealWalletApi({ CLICK_NOTIFICATION_SOURCES: '192.0.2.0/24' });
const [carrier, agent] = [await api.staff('carrier'), await api.agent()];

async function startPaying(wallet: 'click' | 'masrvi') {
  const traveller = await api.traveller();
  const booking = await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);
  const payment = await payWith(traveller, booking, wallet);
  const params = { id: payment.id };
  return { traveller, booking, payment, params, status: async () => (await bookingNow(traveller, booking)).status };
}
const unsettledIds = async () => (await agent.call(listUnsettledPayments, { query: {} })).items.map(({ id }) => id);
const statusOf = async (url: URL | string | undefined) => (await fetch(String(url))).status;

it('Click’s notification with the right amount confirms the booking, and closes the link', async () => {
  const { traveller, payment, status } = await startPaying('click');
  await (await openPage(payment)).submit();
  const debit = click.debits.at(-1);
  expect(debit).toMatchObject({ paymentId: payment.id, amountMRU: '500' });
  expect(await paymentNow(traveller, payment)).toMatchObject({
    status: 'succeeded',
    providerRef: debit?.reference,
    actionUrl: null,
  });
  expect(await status()).toBe('confirmed');
  expect((await openPage(payment)).status).toBe(410);
});

it('the launch page speaks the payer’s language, and allows no foreign script or frame', async () => {
  const { traveller, payment } = await startPaying('click');
  for (const [language, words] of [
    ['fr', /lang="fr" dir="ltr".*Payer 500 MRU/s],
    ['ar', /lang="ar" dir="rtl".*دفع 500 أوقية/s],
    ['en', /lang="en" dir="ltr".*Pay 500 MRU/s],
  ] as const) {
    await traveller.call(updateMe, { body: { language } });
    expect((await openPage(payment)).html).toMatch(words);
  }
  const { headers } = await fetch(api.url + new URL(String(payment.actionUrl)).pathname);
  expect(headers.get('content-security-policy')).toMatch(
    /default-src 'none'.*script-src 'sha256-[^ ]+';.*ancestors 'none'/,
  );
  expect(headers.get('content-security-policy')).toContain(`form-action ${click.url}`);
});

it('a link without its signature shows nothing, and the browser’s return proves nothing', async () => {
  const { payment, status } = await startPaying('click');
  expect(await statusOf(`${api.url}/pay/${payment.id}/guess`)).toBe(404);
  expect(await statusOf(`${api.url}/pay/no-id/guess`)).toBe(404);
  expect(await statusOf(`${api.url}/pay/back/fr?status=OK&purchaseref=${payment.id}`)).toBe(200);
  expect(await status()).toBe('pending_payment');
});

it('a wallet that opens no session says so, and the same link works once it is back', async () => {
  const { payment } = await startPaying('click');
  click.opensSessions = false;
  expect(await openPage(payment)).toMatchObject({ status: 503, html: expect.stringContaining('Click ne répond pas') });
  click.opensSessions = true;
  expect((await openPage(payment)).status).toBe(200);
});

it('a notification needs the secret path, the payment’s own wallet and a readable status', async () => {
  const { payment, status } = await startPaying('click');
  click.conduct = () => ({ notifications: 0 });
  await (await openPage(payment)).submit();
  const genuine = String(click.notifications.at(-1));
  expect(await statusOf(genuine.replace('a-simulated', 'a-different'))).toBe(404);
  expect(await statusOf(genuine.replace('/click/', '/masrvi/'))).toBe(404);
  expect(await statusOf(genuine.replace('status=OK', 'status=%00'))).toBe(400);
  expect(await status()).toBe('pending_payment');
});

it('a notification from an address that is not listed is refused, whatever its headers claim', async () => {
  const [staff, traveller] = [await unlisted.api.staff('carrier'), await unlisted.api.traveller()];
  const payment = await payWith(traveller, await bookSeats(traveller, (await publishTrip(staff)).id, ['3A']), 'click');
  await (await unlisted.openPage(payment)).submit();
  const headers = { 'x-forwarded-for': '192.0.2.7' };
  expect((await fetch(String(unlisted.click.notifications.at(-1)), { headers })).status).toBe(404);
  expect((await paymentNow(traveller, payment)).status).toBe('initiated');
});

it.each([{ amount: '100' }, { currency: '952' }])(
  'a form changed to %o goes to support, not to a ticket',
  async (change) => {
    const { traveller, payment, params, status } = await startPaying('click');
    await (await openPage(payment)).submit(change);
    expect(await status()).toBe('pending_payment');
    expect(await unsettledIds()).toContain(payment.id);
    await agent.call(rejectPayment, { params });
    expect(await statusOf(click.notifications.at(-1))).toBe(200);
    expect(await paymentNow(traveller, payment)).toMatchObject({ status: 'failed', needsReview: false });
  },
);

it('Masrvi’s notification names no amount, so support confirms it, and a later refusal does not hide it', async () => {
  const { traveller, payment, params, status } = await startPaying('masrvi');
  const [first, second] = [await openPage(payment), await openPage(payment)];
  await first.submit();
  const notification = masrvi.notifications.at(-1);
  masrvi.conduct = () => ({ refuses: true });
  await second.submit();
  expect(await paymentNow(traveller, payment)).toMatchObject({
    needsReview: true,
    providerRef: masrvi.debits.at(-1)?.reference,
  });
  await agent.call(confirmPayment, { params, body: { reference: 'STATEMENT-17' } });
  await statusOf(notification);
  expect(await status()).toBe('confirmed');
  expect((await traveller.call(listPayments, { query: {} })).items).toMatchObject([{ needsReview: false }]);
});

it('a refusal frees the order, and a success on the same page afterwards is still honoured', async () => {
  const { traveller, payment, status } = await startPaying('click');
  const [first, second] = [await openPage(payment), await openPage(payment)];
  click.conduct = () => ({ refuses: true });
  await first.submit();
  expect((await paymentNow(traveller, payment)).failureReason).toBe('refused');
  click.conduct = () => ({});
  await second.submit();
  expect(await status()).toBe('confirmed');
});

it('a payment that gets no notification reaches support, who can still give the ticket', async () => {
  const { traveller, booking, payment, params, status } = await startPaying('click');
  click.conduct = () => ({ notifications: 0 });
  await (await openPage(payment)).submit();
  await api.advance(14);
  expect(await unsettledIds()).not.toContain(payment.id);
  await api.advance(3);
  expect(await unsettledIds()).toContain(payment.id);
  expect(await bookingNow(traveller, booking)).toMatchObject({ status: 'expired', paymentUnderWay: false });
  await agent.call(confirmPayment, { params, body: { reference: String(click.debits.at(-1)?.reference) } });
  expect(await status()).toBe('confirmed');
});

it('a notification that comes twice after a restart makes one confirmed booking', async () => {
  const { traveller, payment, status } = await startPaying('click');
  click.conduct = () => ({ notifications: 0 });
  await (await openPage(payment)).submit();
  await api.restart();
  const notification = click.notifications.at(-1);
  expect(await Promise.all([statusOf(notification), statusOf(notification)])).toEqual([200, 200]);
  expect(await status()).toBe('confirmed');
  expect((await traveller.call(listPayments, { query: {} })).items).toMatchObject([
    { status: 'succeeded', refunds: [] },
  ]);
  expect(await noticesOf(traveller)).toEqual(['booking_confirmed']);
});

it('a page that is paid twice gives one ticket and owes the second debit back', async () => {
  const { traveller, payment } = await startPaying('click');
  click.conduct = () => ({ notifications: 2 });
  for (const page of [await openPage(payment), await openPage(payment)]) await page.submit();
  expect((await traveller.call(listPayments, { query: {} })).items).toMatchObject([
    { providerRef: click.debits.at(-1)?.reference, refunds: [{ amountMRU: '500', reason: 'paid_twice' }] },
    { id: payment.id, refunds: [] },
  ]);
});

it('an abandoned page that is paid after another wallet is refunded', async () => {
  const { traveller, booking, payment, params } = await startPaying('click');
  const page = await openPage(payment);
  expect(await traveller.call(abandonPayment, { params })).toMatchObject({ abandoned: true, actionUrl: null });
  expect((await openPage(payment)).status).toBe(410);
  const second = await payWith(traveller, booking, 'bankily');
  await page.submit();
  expect((await paymentNow(traveller, payment)).refunds).toMatchObject([{ amountMRU: '500', reason: 'paid_twice' }]);
  expect(await bookingNow(traveller, booking)).toMatchObject({
    status: 'confirmed',
    paymentId: second.id,
    refundedMRU: '0',
  });
});

it('an abandoned page that is paid first gives the ticket, and the second wallet is refunded', async () => {
  const { traveller, booking, payment, params } = await startPaying('masrvi');
  const page = await openPage(payment);
  await traveller.call(abandonPayment, { params });
  const second = await payWith(traveller, booking, 'click');
  const secondPage = await openPage(second);
  await page.submit();
  await agent.call(confirmPayment, { params, body: { reference: 'STATEMENT-18' } });
  await secondPage.submit();
  expect(await bookingNow(traveller, booking)).toMatchObject({ status: 'confirmed', paymentId: payment.id });
  expect((await paymentNow(traveller, second)).refunds).toMatchObject([{ reason: 'paid_twice' }]);
});

it('an abandoned page never pays for seats that were changed since', async () => {
  const { traveller, booking, payment, params, status } = await startPaying('click');
  const page = await openPage(payment);
  await traveller.call(abandonPayment, { params });
  await traveller.call(holdSeats, { body: { tripId: booking.tripId, seats: ['3A', '3B'] } });
  await page.submit();
  expect((await paymentNow(traveller, payment)).refunds).toMatchObject([{ amountMRU: '500', reason: 'order_changed' }]);
  expect(await status()).toBe('pending_payment');
});

it('the link closes with its countdown, and with a cancelled booking', async () => {
  const [cancelled, slow] = [await startPaying('click'), await startPaying('click')];
  await cancelled.traveller.call(cancelBooking, { params: { id: cancelled.booking.id }, body: {} });
  expect((await openPage(cancelled.payment)).status).toBe(410);
  await api.advance(10, { dueWork: false });
  expect((await openPage(slow.payment)).status).toBe(410);
});
