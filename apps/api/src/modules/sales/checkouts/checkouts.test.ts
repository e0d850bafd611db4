import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelRental } from '@intercity/core/contract/rental/rentals';
import { getCheckout, openCheckout, setCheckoutPoints } from '@intercity/core/contract/sales/checkouts';
import { abandonPayment, startPayment } from '@intercity/core/contract/sales/payments';
import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { afterEach, expect, it } from 'vitest';
import { auditMoney } from '../../../../testing/money-audit';
import { bookSeats, checkOut, publishTrip } from '../../../../testing/purchases';
import { busySeats, paymentNow, payWith, startRealWalletApi } from '../../../../testing/real-wallets';
import { askForVehicle } from '../../../../testing/rentals';
import { hasPostgres } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const { api, bankily, click, openPage } = await startRealWalletApi();
const [carrier, rival, agency] = [await api.staff('carrier'), await api.staff('carrier'), await api.staff('agency')];

afterEach(async () => {
  const evidence = { now: api.context.now(), debits: [...bankily.debits, ...click.debits], lateCancelledIds: [] };
  expect(await auditMoney(api.context.db, evidence)).toEqual([]);
});

const outAndBack = async () => [
  await publishTrip(carrier),
  await publishTrip(rival, { originCity: 'nouadhibou', destCity: 'nouakchott', fareMRU: 700, inMinutes: 9000 }),
];
const holdEach = async (traveller, trips, seat = '3A') => {
  const bookings = [];
  for (const trip of trips) bookings.push(await bookSeats(traveller, trip.id, [seat]));
  return bookings;
};
const statusesOf = async (traveller, checkout) =>
  (await traveller.call(getCheckout, { params: checkout })).orders.map(({ status }) => status);

it('two tickets and a vehicle take one debit, and cancelling the vehicle refunds exactly its share', async () => {
  const traveller = await api.traveller(1000);
  const bookings = await holdEach(traveller, await outAndBack());
  const vehicle = await publishVehicle(agency, { instantBooking: true, dayRateMRU: 1900 });
  const rental = await askForVehicle(traveller, vehicle.id, { inHours: 80 });
  const checkout = await checkOut(traveller, [...bookings, rental]);
  expect(checkout).toMatchObject({ totalMRU: '4500', discountMRU: '500', expiresAt: bookings[0].expiresAt });
  expect(checkout.orders.map(({ totalMRU }) => totalMRU)).toEqual(['450', '3420', '630']);

  const debits = bankily.debits.length;
  const payment = await payWith(traveller, checkout, 'bankily');
  expect(bankily.debits.slice(debits)).toMatchObject([{ amountMRU: '4500' }]);
  expect(payment.parts.map(({ amountMRU }) => amountMRU)).toEqual(['450', '3420', '630']);
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(45);

  await traveller.call(cancelRental, { params: rental, body: {} });
  expect(await statusesOf(traveller, checkout)).toEqual(['confirmed', 'cancelled', 'confirmed']);
  expect((await paymentNow(traveller, payment)).refunds).toMatchObject([{ amountMRU: '3420' }]);
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(760 + 10);
});

it('points are capped at 30% of the whole, and the switch turns them off for every order', async () => {
  const traveller = await api.traveller(5000);
  const checkout = await checkOut(traveller, await holdEach(traveller, await outAndBack()));
  expect(checkout).toMatchObject({ discountMRU: '360', pointsUsed: 720 });
  const without = await traveller.call(setCheckoutPoints, { params: checkout, body: { usePoints: false } });
  expect([without.totalMRU, (await traveller.call(getMe)).loyaltyPoints]).toEqual(['1200', 5000]);
});

it('a request that awaits its agency cannot join a checkout', async () => {
  const traveller = await api.traveller();
  const request = await askForVehicle(traveller, (await publishVehicle(agency)).id);
  const body = { items: [{ targetType: 'rental', targetId: request.id }] };
  expect((await traveller.attempt(openCheckout, { body })).code).toBe('not_payable');
});

it.each([
  ['retakes both seats if both are free', false, ['confirmed', 'confirmed'], '0'],
  ['is refunded in full if one seat has gone', true, ['expired', 'expired'], '1200'],
])('late money %s', async (_, isOneTaken, statuses, refundedMRU) => {
  const [traveller, trips] = [await api.traveller(), await outAndBack()];
  const checkout = await checkOut(traveller, await holdEach(traveller, trips));
  const payment = await payWith(traveller, checkout, 'click');
  const page = await openPage(payment);
  await api.advance(11);
  if (isOneTaken) await bookSeats(await api.traveller(), trips[1].id, ['3A']);
  await page.submit();
  expect(await statusesOf(traveller, checkout)).toEqual(statuses);
  expect(await paymentNow(traveller, payment)).toMatchObject({ refundedMRU });
  expect(await busySeats(traveller, trips[0].id)).toEqual(isOneTaken ? {} : { '3A': 'taken' });
});

it.each(['alone', 'in the checkout'])(
  'an order paid %s first has its other payment refunded in full',
  async (first) => {
    const traveller = await api.traveller();
    const bookings = await holdEach(traveller, await outAndBack());
    const checkout = await checkOut(traveller, bookings);
    const [sooner, later] = first === 'alone' ? [bookings[0], checkout] : [checkout, bookings[0]];
    const left = await payWith(traveller, later, 'click');
    const page = await openPage(left);
    const body = {
      targetType: sooner.kind,
      targetId: sooner.id,
      wallet: 'bankily',
      walletPhone: '36123456',
      passcode: '7391',
    };
    const meanwhile = await traveller.attempt(startPayment, { body });
    expect(meanwhile.details?.paymentId ?? meanwhile.body.id).toBe(left.id);

    await traveller.call(abandonPayment, { params: left });
    await traveller.call(startPayment, { body });
    await page.submit();
    expect((await paymentNow(traveller, left)).refunds).toMatchObject([
      { amountMRU: left.amountMRU, reason: 'paid_twice' },
    ]);
    expect(await statusesOf(traveller, checkout)).toEqual([
      'confirmed',
      first === 'alone' ? 'pending_payment' : 'confirmed',
    ]);
  },
);

it('a checkout one of whose trips is cancelled during its payment confirms nothing', async () => {
  const [traveller, trips] = [await api.traveller(), await outAndBack()];
  const checkout = await checkOut(traveller, await holdEach(traveller, trips));
  const payment = await payWith(traveller, checkout, 'click');
  const page = await openPage(payment);
  await rival.call(cancelTrip, { params: trips[1] });
  await page.submit();
  expect(await statusesOf(traveller, checkout)).toEqual(['pending_payment', 'cancelled']);
  expect((await paymentNow(traveller, payment)).refundedMRU).toBe('1200');
});

it.skipIf(!hasPostgres)(
  'checkouts that take the same two trips in opposite orders never deadlock or confirm in part',
  async () => {
    const trips = await outAndBack();
    const seats = [2, 3, 4, 5, 6, 7, 8, 9].flatMap((row) => [`${row}A`, `${row}B`]);
    const deadlocks = () =>
      api.context.db.one(`SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()`);
    const before = await deadlocks();
    const outcomes = await Promise.all(
      seats.map(async (seat, index) => {
        const traveller = await api.traveller(100);
        const bookings = await holdEach(traveller, index % 2 ? trips : trips.toReversed(), seat);
        const checkout = await checkOut(traveller, bookings);
        const body = {
          targetType: 'checkout',
          targetId: checkout.id,
          wallet: 'bankily',
          walletPhone: traveller.phone,
          passcode: '7391',
        };
        await traveller.call(startPayment, { body });
        await expect.poll(() => statusesOf(traveller, checkout), { timeout: 30_000 }).toContain('confirmed');
        const statuses = await statusesOf(traveller, checkout);
        await Promise.all(bookings.map((booking) => traveller.call(cancelBooking, { params: booking, body: {} })));
        return statuses;
      }),
    );
    expect(outcomes).toEqual(seats.map(() => ['confirmed', 'confirmed']));
    expect(await deadlocks()).toEqual(before);
  },
);
