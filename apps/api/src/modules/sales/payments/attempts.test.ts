import { startPayment } from '@intercity/core/contract/sales/payments';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { WRONG_PASSCODE } from '../../../../testing/bankily-simulator';
import { bookSeats, publishTrip } from '../../../../testing/purchases';
import { bookingNow, paymentNow, payWith, startRealWalletApi } from '../../../../testing/real-wallets';

const { api, bankily } = await startRealWalletApi();
const carrier = await api.staff('carrier');
const newBooking = async (traveller) => bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);

/** The bank does what it does with the money, then answers with an error, and its look-up has no status. */
async function payUnclearly(passcode?: string) {
  const traveller = await api.traveller();
  const booking = await newBooking(traveller);
  const error = () => ({ answer: { httpStatus: 200, body: { errorCode: '1', errorMessage: 'Erreur' } } });
  bankily.conduct = { payment: error, check: error };
  const payment = await payWith(traveller, booking, 'bankily', { passcode });
  bankily.conduct.payment = () => ({});
  expect(payment).toMatchObject({ status: 'failed', stillChecked: true });
  expect((await bookingNow(traveller, booking)).moneyState).toBe('refusal_unconfirmed');
  return { traveller, booking, payment };
}

it('a debit behind a bank’s unclear error is found later, and confirms the order', async () => {
  const { traveller, booking, payment } = await payUnclearly();
  bankily.conduct.check = () => ({});
  await api.advance(1);
  expect((await paymentNow(traveller, payment)).status).toBe('succeeded');
  expect((await bookingNow(traveller, booking)).status).toBe('confirmed');
});

it('after an unclear error the payer can pay again at once, and the first debit is refunded when found', async () => {
  const { traveller, booking, payment } = await payUnclearly();
  expect((await payWith(traveller, booking, 'bankily')).status).toBe('succeeded');
  bankily.conduct.check = () => ({});
  await api.advance(1);
  expect((await paymentNow(traveller, payment)).refunds).toMatchObject([{ amountMRU: '500', reason: 'paid_twice' }]);
});

it('an unclear error with no debit behind it is checked for a day, and then stands as a refusal', async () => {
  const { traveller, booking, payment } = await payUnclearly(WRONG_PASSCODE);
  await api.advance(MINUTES_PER_DAY - 1);
  expect((await paymentNow(traveller, payment)).stillChecked).toBe(true);
  await api.advance(2);
  expect(await paymentNow(traveller, payment)).toMatchObject({
    status: 'failed',
    stillChecked: false,
    needsReview: false,
  });
  expect((await bookingNow(traveller, booking)).moneyState).toBe('unpaid');
});

/** One try on a new hold, which is then dropped. Gives the refusal's code, or the payment's status. */
async function tryWallet(traveller, walletPhone: string, passcode = WRONG_PASSCODE) {
  const { id: targetId, tripId } = await newBooking(traveller);
  const { code, body } = await traveller.attempt(startPayment, {
    body: { targetType: 'booking', targetId, wallet: 'bankily', walletPhone, passcode },
  });
  await traveller.call(holdSeats, { body: { tripId, seats: [] } });
  return code ?? body.status;
}

it('one account gets eight tries, whichever holds and wallets it names', async () => {
  const traveller = await api.traveller();
  const outcomes = [];
  for (let count = 0; count < 9; count++) outcomes.push(await tryWallet(traveller, `3700000${count}`));
  expect(outcomes).toEqual([...Array(8).fill('failed'), 'rate_limited']);
});

it('strangers together get eight guesses at a wallet, and cannot lock out an account that has paid from it', async () => {
  const owner = await api.traveller();
  expect(await tryWallet(owner, '38000001', '7391')).toBe('succeeded');
  const requests = bankily.paymentRequests.length;
  for (let count = 0; count < 12; count++)
    await tryWallet(await api.traveller(), count % 2 ? '38000001' : '+222 ٣٨ 00 00 01');
  expect(bankily.paymentRequests.length - requests).toBe(8);
  expect(await tryWallet(owner, '38000001', '7391')).toBe('succeeded');
});
