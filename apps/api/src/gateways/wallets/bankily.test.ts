import { updateMe } from '@intercity/core/contract/identity/accounts';
import { listWallets, startPayment } from '@intercity/core/contract/sales/payments';
import { pino } from 'pino';
import { expect, it } from 'vitest';
import { WRONG_PASSCODE } from '../../../testing/bankily-simulator';
import { bookSeats, publishTrip } from '../../../testing/purchases';
import { bookingNow, paymentNow, payWith, startRealWalletApi } from '../../../testing/real-wallets';

const logged: string[] = [];
const log = pino({ level: 'trace' }, { write: (line) => logged.push(line) });
const { api, bankily } = await startRealWalletApi({}, { log });
const carrier = await api.staff('carrier');

async function unpaidBooking() {
  const traveller = await api.traveller();
  return { traveller, booking: await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']) };
}
const requestsFor = ({ id }: { id: string }) => bankily.paymentRequests.filter(({ operationId }) => operationId === id);

it('offers Bankily with its merchant code, and asks for the passcode', async () => {
  const { traveller, booking } = await unpaidBooking();
  expect((await traveller.call(listWallets)).items[0]).toMatchObject({ asksFor: 'passcode', merchantCode: '012345' });
  const body = { targetType: 'booking', targetId: booking.id, wallet: 'bankily', walletPhone: '36123456' };
  expect((await traveller.attempt(startPayment, { body })).details).toEqual({
    fields: [{ path: 'passcode', code: 'required' }],
  });
  expect((await traveller.attempt(startPayment, { body: { ...body, wallet: 'sedad' } })).code).toBe(
    'wallet_not_offered',
  );
});

it('sends the bank what its specification asks for, and confirms the booking', async () => {
  const { traveller, booking } = await unpaidBooking();
  await traveller.call(updateMe, { body: { language: 'ar' } });
  const payment = await paymentNow(traveller, await payWith(traveller, booking, 'bankily', { passcode: '٠٣٩١' }));
  expect(requestsFor(payment)).toEqual([
    { clientPhone: '36123456', passcode: '0391', operationId: payment.id, amount: '500', language: 'AR' },
  ]);
  expect(payment).toMatchObject({ status: 'succeeded', providerRef: bankily.debits.at(-1)?.reference });
  expect((await bookingNow(traveller, booking)).status).toBe('confirmed');
  expect((await traveller.call(listWallets)).lastUsed).toEqual({ wallet: 'bankily', walletPhone: '+22236123456' });
});

it('a refusal leaves the booking, and its deadline, open to another try', async () => {
  const { traveller, booking } = await unpaidBooking();
  const refused = await payWith(traveller, booking, 'bankily', { passcode: WRONG_PASSCODE });
  expect(refused).toMatchObject({ status: 'failed', failureReason: 'refused', needsReview: false });
  expect(await bookingNow(traveller, booking)).toMatchObject({
    status: 'pending_payment',
    paymentUnderWay: false,
    expiresAt: booking.expiresAt,
  });
  expect((await payWith(traveller, booking, 'bankily')).status).toBe('succeeded');
});

it('keeps one token, and refreshes it when the bank turns it away', async () => {
  const { traveller, booking } = await unpaidBooking();
  await payWith(traveller, booking, 'bankily', { passcode: WRONG_PASSCODE });
  bankily.revokeAccessTokens();
  const payment = await payWith(traveller, booking, 'bankily');
  expect(payment.status).toBe('succeeded');
  expect(requestsFor(payment)).toHaveLength(1);
  expect(bankily.grants).toEqual(['password', 'refresh_token']);
});

it.each([
  ['a lost answer', { drop: 'answer' }],
  ['a gateway’s error page', { answer: { httpStatus: 502, body: '<html>' } }],
  ['a server error that reads like a refusal', { answer: { httpStatus: 500, body: { errorCode: '1' } } }],
  ['an error although the money was taken', { answer: { httpStatus: 200, body: { errorCode: '1' } } }],
] as const)('after %s it checks, never resends, and gives the ticket', async (_, conduct) => {
  const { traveller, booking } = await unpaidBooking();
  bankily.conduct.payment = () => conduct;
  const payment = await payWith(traveller, booking, 'bankily');
  expect(payment.status).not.toBe('failed');
  await api.advance(0.1);
  expect((await bookingNow(traveller, booking)).status).toBe('confirmed');
  expect(requestsFor(payment)).toHaveLength(1);
});

it('a check that may have overtaken the charge does not fail the payment', async () => {
  const { traveller, booking } = await unpaidBooking();
  bankily.conduct.payment = () => ({ drop: 'request' });
  bankily.unknownOperationStatus = 'TF';
  const payment = await payWith(traveller, booking, 'bankily');
  await api.advance(0.1);
  expect((await paymentNow(traveller, payment)).status).toBe('initiated');
  await api.advance(1);
  expect(await paymentNow(traveller, payment)).toMatchObject({ status: 'failed', failureReason: 'refused' });
});

it('never stores or logs a passcode, nor a wallet number in the clear', async () => {
  const { traveller, booking } = await unpaidBooking();
  await payWith(traveller, booking, 'bankily', { passcode: WRONG_PASSCODE, key: 'first' });
  bankily.conduct.payment = () => ({ drop: 'answer' });
  await payWith(traveller, booking, 'bankily', { passcode: '0987', key: 'second' });
  await api.advance(0.1);
  const { db } = api.context;
  const tables = await db.many<{ name: string }>(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);
  const rows = await Promise.all(tables.map(({ name }) => db.many(`SELECT * FROM ${name}`)));
  const everything = JSON.stringify(rows) + logged.join();
  expect(everything).toContain('a call to a wallet failed');
  expect(everything).not.toMatch(/[" ](0987|0000)\b|36123456/);
});

it('a bank that is down fails the payment at once, so that another wallet can be tried', async () => {
  const { traveller, booking } = await unpaidBooking();
  await bankily.stop();
  expect(await payWith(traveller, booking, 'bankily')).toMatchObject({
    status: 'failed',
    failureReason: 'wallet_unreachable',
  });
  expect((await payWith(traveller, booking, 'click')).status).toBe('initiated');
});
