import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelBooking, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { requestDeletion } from '@intercity/core/contract/support/deletion';
import { setOrderPoints } from '@intercity/core/contract/sales/orders';
import { abandonPayment, listPayments, startPayment } from '@intercity/core/contract/sales/payments';
import {
  confirmPayment,
  getOrderFile,
  listUnsettledPayments,
  payOutRefund,
} from '@intercity/core/contract/support/desk';
import { cancelTrip, delayTrip, editTrip } from '@intercity/core/contract/transport/timetable';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { WRONG_PASSCODE } from '../../../../testing/bankily-simulator';
import { bookSeats, publishTrip } from '../../../../testing/purchases';
import {
  bookingNow,
  busySeats,
  noticesOf,
  paymentNow,
  payWith,
  startRealWalletApi,
} from '../../../../testing/real-wallets';

const { api, bankily } = await startRealWalletApi();
const [carrier, agent] = [await api.staff('carrier'), await api.agent()];

/** The bank has taken the money, but tells no one until `answer`. */
async function unansweredPayment({
  points = 0,
  afterMinutes = 0,
  seats = ['3A'],
  inMinutes = 60 * MINUTES_PER_DAY,
} = {}) {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes }), await api.traveller(points)];
  const booking = await bookSeats(traveller, trip.id, seats);
  await api.advance(afterMinutes);
  bankily.conduct = { payment: () => ({ drop: 'answer' }), check: () => ({ drop: 'request' }) };
  const payment = await payWith(traveller, booking, 'bankily');
  bankily.conduct.payment = () => ({});
  async function answer(minutes = 2) {
    bankily.conduct.check = () => ({});
    await api.advance(minutes);
    return { ...(await paymentNow(traveller, payment)), booking: await bookingNow(traveller, booking) };
  }
  return { trip, traveller, booking, payment, answer };
}

it('late money for a trip that was delayed meanwhile gives a ticket with the delay’s terms', async () => {
  const { trip, answer } = await unansweredPayment({ afterMinutes: 9.8, inMinutes: 100 });
  await api.advance(1);
  await carrier.call(delayTrip, { params: { id: trip.id }, body: { minutes: 90 } });
  expect((await answer()).booking).toMatchObject({
    status: 'confirmed',
    endsAt: plusMinutes(trip.arriveAt, 90),
    cancellation: { refundMRU: '500' },
  });
});

it('money that comes after another bought the seat is refunded once, with a message', async () => {
  const { trip, traveller, answer } = await unansweredPayment({ afterMinutes: 9.8 });
  await api.advance(0.7);
  const other = await api.traveller();
  const theirs = await bookSeats(other, trip.id, ['3A']);
  await payWith(other, theirs, 'bankily');
  await answer(0.5);
  expect(await answer(30)).toMatchObject({
    status: 'succeeded',
    refunds: [{ amountMRU: '500', status: 'owed', reason: 'paid_too_late' }],
    booking: { status: 'expired', qrToken: null },
  });
  expect((await bookingNow(other, theirs)).status).toBe('confirmed');
  expect(await noticesOf(traveller)).toEqual(['refund_owed']);
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(0);
});

it('money that comes late for a seat that is still free gets the ticket, and spends its points', async () => {
  const { trip, traveller, answer } = await unansweredPayment({ afterMinutes: 9.8, points: 300 });
  await api.advance(0.7);
  expect(await busySeats(traveller, trip.id)).toEqual({});
  expect(await answer(0.5)).toMatchObject({ refunds: [], booking: { status: 'confirmed', code: expect.any(String) } });
  expect(await busySeats(traveller, trip.id)).toEqual({ '3A': 'taken' });
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(3);
});

it('across a restart, a silent wallet frees the seats at minute 11 and is still checked', async () => {
  const { trip, traveller, payment, answer } = await unansweredPayment();
  await api.advance(5);
  await api.restart();
  await api.advance(6);
  expect(await busySeats(traveller, trip.id)).toEqual({});
  expect((await paymentNow(traveller, payment)).status).toBe('initiated');
  expect((await answer()).status).toBe('succeeded');
});

it('a success that the server never heard is found after a restart, with no manual step', async () => {
  const { traveller, answer } = await unansweredPayment();
  await api.restart();
  expect((await answer(0.1)).booking.status).toBe('confirmed');
  expect(await noticesOf(traveller)).toEqual(['booking_confirmed']);
});

it('four payments at once, two with one key, make one request, one debit and one row', async () => {
  const traveller = await api.traveller();
  const booking = await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);
  const [requests, debits] = [bankily.paymentRequests.length, bankily.debits.length];
  const payments = await Promise.all(
    ['same', 'same', 'other', undefined].map((key) => payWith(traveller, booking, 'bankily', { key })),
  );
  const { items } = await traveller.call(listPayments, { query: {} });
  expect(items.map(({ id }) => id)).toEqual([...new Set(payments.map(({ id }) => id))]);
  expect([items.length, bankily.paymentRequests.length - requests, bankily.debits.length - debits]).toEqual([1, 1, 1]);
});

it('a repeated key returns its refused payment without a new request, and cannot serve another order', async () => {
  const traveller = await api.traveller();
  const booking = await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);
  const refused = await payWith(traveller, booking, 'bankily', { passcode: WRONG_PASSCODE, key: 'k' });
  expect(await payWith(traveller, booking, 'bankily', { passcode: WRONG_PASSCODE, key: 'k' })).toEqual(refused);
  const another = await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);
  await expect(payWith(traveller, another, 'bankily', { key: 'k' })).rejects.toThrow('idempotency_key_reused');
});

it('a payment is refused for a total other than the one shown, and after the deadline', async () => {
  const traveller = await api.traveller();
  const { id } = await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);
  const body = { targetType: 'booking', targetId: id, wallet: 'click', walletPhone: '36123456', expectedTotalMRU: 350 };
  expect(await traveller.attempt(startPayment, { body })).toMatchObject({
    code: 'price_changed',
    details: { totalMRU: '500' },
  });
  await api.advance(10, { dueWork: false });
  expect(await traveller.attempt(startPayment, { body })).toMatchObject({ status: 410, code: 'hold_expired' });
});

it('seats, pick-up and points are frozen while a payment is under way, but names are not', async () => {
  const { trip, traveller, booking, payment, answer } = await unansweredPayment({ points: 300 });
  const bookingId = booking.id;
  const replies = [
    await traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: ['3B'] } }),
    await traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: [] } }),
    await traveller.attempt(priceBooking, { body: { bookingId, pickupPoint: { lat: 18.08, lng: -15.97 } } }),
    await traveller.attempt(setOrderPoints, { params: { id: bookingId }, body: { usePoints: false } }),
    await traveller.attempt(abandonPayment, { params: { id: payment.id } }),
  ];
  expect(new Set(replies.map(({ code }) => code))).toEqual(new Set(['payment_in_progress']));
  await traveller.call(priceBooking, { body: { bookingId, passengers: [{ seat: '3A', name: 'Aïcha' }] } });
  expect((await answer()).booking).toMatchObject({
    status: 'confirmed',
    totalMRU: '350',
    passengers: [{ name: 'Aïcha' }],
  });
});

it('late money takes all its seats or none', async () => {
  const { trip, traveller, answer } = await unansweredPayment({ seats: ['3A', '3B'] });
  await api.advance(11);
  await bookSeats(await api.traveller(), trip.id, ['3B']);
  expect((await answer()).refunds).toMatchObject([{ amountMRU: '1000' }]);
  expect(await busySeats(traveller, trip.id)).toEqual({ '3B': 'held' });
});

it('late money leaves alone a new hold of the same seat by its own payer, and is refunded', async () => {
  const { trip, traveller, answer } = await unansweredPayment();
  await api.advance(11);
  const retaken = await bookSeats(traveller, trip.id, ['3A']);
  expect((await answer()).refunds).toMatchObject([{ reason: 'paid_too_late' }]);
  expect((await payWith(traveller, retaken, 'bankily')).refunds).toEqual([]);
  expect(await busySeats(traveller, trip.id)).toEqual({ '3A': 'taken' });
});

it('late money is refunded when its points have been spent elsewhere', async () => {
  const { trip, traveller, answer } = await unansweredPayment({ points: 300 });
  await api.advance(11);
  expect((await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A'])).pointsUsed).toBe(300);
  expect((await answer()).refunds).toMatchObject([{ amountMRU: '350', reason: 'paid_too_late' }]);
  expect(await busySeats(traveller, trip.id)).toEqual({});
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(0);
});

it.each([0, 11])('money for a booking that its traveller cancelled at minute %i is refunded', async (minute) => {
  const { traveller, booking, answer } = await unansweredPayment({ points: 300 });
  await api.advance(minute);
  await traveller.call(cancelBooking, { params: { id: booking.id }, body: {} });
  expect(await answer()).toMatchObject({
    refunds: [{ reason: 'traveller_cancelled' }],
    booking: { status: 'cancelled' },
  });
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(300);
});

it('late money is refunded when the trip was cancelled, moved or has left', async () => {
  const cancelled = await unansweredPayment();
  const moved = await unansweredPayment();
  const left = await unansweredPayment({ inMinutes: 12 });
  await carrier.call(cancelTrip, { params: { id: cancelled.trip.id } });
  await api.advance(11);
  await carrier.call(editTrip, {
    params: { id: moved.trip.id },
    body: { departAt: plusMinutes(moved.trip.departAt, 300) },
  });
  const outcomes = [await cancelled.answer(), await moved.answer(), await left.answer()];
  expect(outcomes.map(({ refunds }) => refunds.map(({ reason }) => reason))).toEqual([
    ['provider_cancelled'],
    ['paid_too_late'],
    ['paid_too_late'],
  ]);
});

it('after 24 h of silence a payment fails and goes to support, who can still honour it', async () => {
  const { traveller, booking, payment } = await unansweredPayment();
  await api.advance(MINUTES_PER_DAY - 1);
  expect((await paymentNow(traveller, payment)).status).toBe('initiated');
  await api.advance(1);
  expect((await agent.call(listUnsettledPayments, { query: {} })).items).toMatchObject([
    { id: payment.id, status: 'failed', failureReason: 'no_answer' },
  ]);
  await agent.call(confirmPayment, { params: { id: payment.id }, body: { reference: 'STATEMENT-1' } });
  expect((await bookingNow(traveller, booking)).status).toBe('confirmed');
});

it('a real wallet’s refund is owed across a restart, and reads refunded only once paid out', async () => {
  const { traveller, booking, payment, answer } = await unansweredPayment();
  await answer();
  const cancel = () => traveller.call(cancelBooking, { params: { id: booking.id }, body: {} });
  await Promise.all([cancel(), cancel()]);
  await api.restart();
  const owed = await paymentNow(traveller, payment);
  expect(owed).toMatchObject({ status: 'succeeded', refunds: [{ amountMRU: '500', status: 'owed', reference: null }] });
  const payout = { params: { id: String(owed.refunds[0]?.id) }, body: { reference: 'OUT-1' } };
  await agent.call(payOutRefund, payout);
  await agent.call(payOutRefund, payout);
  expect(await paymentNow(traveller, payment)).toMatchObject({ status: 'refunded', refunds: [{ reference: 'OUT-1' }] });
  expect(await noticesOf(traveller)).toEqual(['booking_confirmed', 'refund_owed', 'refund_paid']);
});

it('a deleted payer’s late money is owed back, and the wallet number lasts only until it is paid', async () => {
  const { traveller, booking, payment } = await unansweredPayment();
  await traveller.call(requestDeletion);
  await api.advance(30 * MINUTES_PER_DAY + 1);
  const file = await agent.call(confirmPayment, { params: { id: payment.id }, body: { reference: 'STATEMENT-2' } });
  expect(file).toMatchObject({
    status: 'expired',
    payments: [{ walletPhone: '+22236123456', refunds: [{ status: 'owed' }] }],
  });
  await agent.call(payOutRefund, {
    params: { id: String(file.payments[0]?.refunds[0]?.id) },
    body: { reference: 'OUT-2' },
  });
  await api.advance(0);
  expect((await agent.call(getOrderFile, { params: { id: booking.id } })).payments).toMatchObject([
    { walletPhone: null },
  ]);
});
