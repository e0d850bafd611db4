import { getMe } from '@intercity/core/contract/identity/accounts';
import { searchVehicles } from '@intercity/core/contract/rental/search';
import { syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { operate } from '../../testing/operator';
import { bookSeats, publishTrip } from '../../testing/purchases';
import { bookingNow, paymentNow, payWith, startRealWalletApi } from '../../testing/real-wallets';
import { askForVehicle, periodIn } from '../../testing/rentals';
import { publishVehicle } from '../../testing/vehicles';
import { suspension } from './organizations';

const { api, openPage } = await startRealWalletApi();
const REFUSED = 'company_suspended';

it('a suspended carrier sells nothing until it is resumed, and its tickets board and refund as before', async () => {
  const carrier = await api.staff('carrier');
  const trip = await publishTrip(carrier);
  const [boarder, canceller, holder] = [await api.traveller(), await api.traveller(), await api.traveller()];
  const kept = await bookSeats(boarder, trip.id, ['5A']);
  const dropped = await bookSeats(canceller, trip.id, ['2A']);
  const unpaid = await bookSeats(holder, trip.id, ['3A']);
  await payWith(boarder, kept, 'bankily');
  await payWith(canceller, dropped, 'bankily');
  const query = { origin: trip.originCity, dest: trip.destCity, date: dayOf(trip.departAt), pax: 1 };
  const isListed = async () =>
    (await api.anonymous.call(searchTrips, { query })).items.some(({ id }) => id === trip.id);
  expect(await isListed()).toBe(true);

  await operate(api, suspension(true), carrier.orgId);
  expect(await isListed()).toBe(false);
  expect((await carrier.call(getMe)).employer?.isSuspended).toBe(true);
  await expect(bookSeats(boarder, trip.id, ['4A'])).rejects.toThrow(REFUSED);
  await expect(carrier.call(sellAtCounter, { params: trip, body: { name: 'Buyer', seats: ['4A'] } })).rejects.toThrow(
    REFUSED,
  );
  await expect(payWith(holder, unpaid, 'bankily')).rejects.toThrow(REFUSED);

  const { qrToken } = await bookingNow(boarder, kept);
  const scans = [{ id: kept.id, tripId: trip.id, qrToken, scannedAt: api.context.now() }];
  expect((await carrier.call(syncScans, { body: { scans } })).results).toMatchObject([{ result: 'boarded' }]);
  expect((await canceller.call(cancelBooking, { params: dropped, body: {} })).refundedMRU).toBe(dropped.totalMRU);

  await operate(api, suspension(false), carrier.orgId);
  expect(await isListed()).toBe(true);
  expect((await payWith(holder, unpaid, 'bankily')).status).toBe('succeeded');
});

it('refunds money that reaches a suspended carrier after the deadline', async () => {
  const [carrier, traveller] = [await api.staff('carrier'), await api.traveller()];
  const booking = await bookSeats(traveller, (await publishTrip(carrier)).id, ['5A']);
  const payment = await payWith(traveller, booking, 'click');
  const page = await openPage(payment);
  await api.advance(11);
  await operate(api, suspension(true), carrier.orgId);
  await page.submit();
  await api.advance(15);
  expect((await paymentNow(traveller, payment)).refunds).toMatchObject([{ amountMRU: booking.totalMRU }]);
  expect((await bookingNow(traveller, booking)).status).toBe('expired');
});

it('a suspended agency’s vehicles are neither found nor requested', async () => {
  const [agency, traveller] = [await api.staff('agency'), await api.traveller()];
  const { id, city } = await publishVehicle(agency);
  const query = { city, ...(await periodIn(traveller)) };
  const search = () => api.anonymous.call(searchVehicles, { query });
  expect((await search()).total).toBe(1);
  await operate(api, suspension(true), agency.orgId);
  expect(await search()).toMatchObject({ total: 0, items: [] });
  await expect(askForVehicle(traveller, id)).rejects.toThrow(REFUSED);
  await operate(api, suspension(false), agency.orgId);
  expect((await search()).total).toBe(1);
});
