import { updateMe } from '@intercity/core/contract/identity/accounts';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import { passengersAt } from '@intercity/core/rules/transport/passenger-lists';
import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { getSeatMap, holdSeats } from '@intercity/core/contract/transport/bookings';
import {
  claimSeat,
  listCashRefunds,
  listSeatClaims,
  listTripSales,
  releaseSeatClaim,
  payCashRefund,
  sellAtCounter,
  voidCounterSale,
} from '@intercity/core/contract/transport/counter';
import { cancelTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { expect, it } from 'vitest';
import { bookSeats, payOrder, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { hire } from '../../../../testing/staff';
import { startTestApi } from '../../../../testing/test-api';
import { transact } from '../../../kernel/context';
import { eraseCounterBuyer, eraseCounterPassengers } from './counter.service';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const clerk = await hire(api, carrier, 'clerk');
await clerk.call(updateMe, { body: { name: 'Guichetière fictive' } });
const sell = (tripId: string, seats: string[], phone?: string) =>
  carrier.call(sellAtCounter, { params: { id: tripId }, body: { seats, name: 'Client fictif', phone } });

it('a counter sale takes its seats from the shared inventory, once per key, and voiding frees them', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const request = {
    params: { id: trip.id },
    body: { seats: ['3a', '3B'], name: ' Client  fictif ', phone: ' ' },
    headers: { 'idempotency-key': 'sale-1' },
  };
  const sale = await carrier.call(sellAtCounter, request);
  expect(sale).toMatchObject({ seats: ['3A', '3B'], name: 'Client fictif', phone: null, totalMRU: '1000' });
  expect(await carrier.call(sellAtCounter, request)).toEqual(sale);
  expect((await carrier.call(getManifest, { params: request.params })).passengers).toMatchObject([
    { seat: '3A', name: 'Client fictif' },
    { seat: '3B', name: '', bookedBy: 'Client fictif' },
  ]);

  const hold = () => traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: ['3A'] } });
  expect((await hold()).code).toBe('seat_taken');
  const rival = await api.staff('carrier');
  expect((await rival.attempt(voidCounterSale, { params: { id: sale.id } })).status).toBe(404);
  expect((await carrier.call(voidCounterSale, { params: { id: sale.id } })).status).toBe('refunded');
  expect((await hold()).status).toBe(201);
  expect((await carrier.attempt(sellAtCounter, { ...request, headers: {} })).code).toBe('seat_taken');
});

it('a sale is refused at another price than the buyer was told, and cannot be voided once boarded', async () => {
  const trip = await publishTrip(carrier);
  const body = { seats: ['3A'], name: 'Client fictif', expectedTotalMRU: 400 };
  expect((await carrier.attempt(sellAtCounter, { params: { id: trip.id }, body })).code).toBe('price_changed');
  const { id, code } = await sell(trip.id, ['3A']);
  await carrier.call(syncScans, {
    body: { scans: [{ id: 'a', tripId: trip.id, code, scannedAt: api.context.now() }] },
  });
  expect((await carrier.attempt(voidCounterSale, { params: { id } })).code).toBe('not_cancellable');
});

it('a cancelled trip’s cash is listed until it is given back, once, and its buyer gets an SMS', async () => {
  const trip = await publishTrip(carrier);
  const sale = await sell(trip.id, ['3A'], '٣٦١٢٣٤٥٦');
  await carrier.call(cancelTrip, { params: { id: trip.id } });
  const due = async () => (await carrier.call(listCashRefunds, { query: {} })).items;
  expect(await due()).toMatchObject([{ ...sale, status: 'refund_due', refunds: [{ amountMRU: '500', paidAt: null }] }]);
  await expect
    .poll(() => api.sentSms.flatMap(({ to, text }) => (to === '+22236123456' ? text : [])).join(), { timeout: 15_000 })
    .toMatch(/Nouakchott - Nouadhibou.*guichet/);
  await carrier.call(payCashRefund, { params: { id: sale.id } });
  expect(await due()).toEqual([]);
  expect(await carrier.call(payCashRefund, { params: sale })).toMatchObject({ status: 'refunded', giveBackMRU: '500' });
  expect((await clerk.attempt(payCashRefund, { params: sale })).code).toBe('cash_already_given');
});

it('deleting an account erases the counter sales made to its number', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const sale = await sell(trip.id, ['3A'], traveller.phone);
  await transact(api.context, async (tx) => {
    await eraseCounterPassengers(tx, traveller.id, traveller.phone);
    await eraseCounterBuyer(tx, { settledIds: [sale.id] });
  });
  expect((await carrier.call(getManifest, { params: { id: trip.id } })).passengers).toMatchObject([
    { name: '', bookedBy: '' },
  ]);
});

it('the counter sells between two stops, with a child and an infant, and each stop lists who boards and leaves', async () => {
  const trip = await publishTrip(carrier, { ...WITH_STOPS, childPercent: 50 });
  await clerk.call(sellAtCounter, { params: trip, body: { seats: ['3A'], name: 'Client fictif', dest: 'aleg' } });
  await carrier.call(setTripStatus, { params: trip, body: { status: 'en_route' } });
  const passengers = [
    { seat: '3A', idNumber: '١٢٣ 456', infantName: 'Bébé fictif' },
    { seat: '3B', name: 'Enfant fictif', kind: 'child' },
  ];
  const body = { seats: ['3A', '3B'], name: 'Mère fictive', origin: 'aleg', dest: 'kiffa', passengers };
  expect((await clerk.attempt(sellAtCounter, { params: trip, body: { ...body, origin: undefined } })).code).toBe(
    'sales_closed',
  );
  const sale = await clerk.call(sellAtCounter, { params: trip, body });
  expect(sale).toMatchObject({ originCity: 'aleg', destCity: 'kiffa', totalMRU: '750' });

  const manifest = await carrier.call(getManifest, { params: trip });
  const family = [
    { name: 'Mère fictive', idNumber: '123456', infantName: 'Bébé fictif', soldBy: 'Guichetière fictive' },
    { name: 'Enfant fictif', kind: 'child' },
  ];
  expect(passengersAt('aleg', trip, manifest.passengers)).toMatchObject({
    boarding: family,
    leaving: [{ name: 'Client fictif' }],
    aboard: family,
  });
  expect(passengersAt('kiffa', trip, manifest.passengers)).toMatchObject({ boarding: [], leaving: family, aboard: [] });
});

it('some passengers are voided; the same clerk is told the amount again, and anyone else who gave it back', async () => {
  const trip = await publishTrip(carrier);
  const params = await sell(trip.id, ['3A', '3B', '3D']);
  const one = { params, body: { seats: ['3B'] } };
  const voided = await clerk.call(voidCounterSale, one);
  expect(voided).toMatchObject({ status: 'sold', seats: ['3A', '3D'], giveBackMRU: '500' });
  expect(voided.qrToken).not.toBe(params.qrToken);
  expect(await clerk.call(voidCounterSale, one)).toEqual(voided);
  expect((await carrier.attempt(voidCounterSale, one)).body.error).toMatchObject({
    code: 'cash_already_given',
    details: { by: 'Guichetière fictive', at: voided.refunds[0].paidAt, amountMRU: '500' },
  });

  const stale = { params, body: { seats: params.seats, expectedRefundMRU: 1500 } };
  expect((await carrier.attempt(voidCounterSale, stale)).code).toBe('refund_changed');
  for (let tap = 0; tap < 2; tap++)
    expect(await carrier.call(voidCounterSale, { params })).toMatchObject({ status: 'refunded', giveBackMRU: '1000' });
  expect((await clerk.call(listTripSales, { params: trip })).items[0].refunds).toMatchObject([
    { seats: ['3B'], paidBy: { id: clerk.id } },
    { seats: ['3A', '3D'], paidBy: { id: carrier.id } },
  ]);
});

it('someone who missed the coach can be voided until it arrives, and not after', async () => {
  const trip = await publishTrip(carrier);
  const [first, second] = [await sell(trip.id, ['3A']), await sell(trip.id, ['3B'])];
  await carrier.call(setTripStatus, { params: trip, body: { status: 'en_route' } });
  expect((await clerk.call(voidCounterSale, { params: first })).giveBackMRU).toBe('500');
  await carrier.call(setTripStatus, { params: trip, body: { status: 'arrived' } });
  expect((await clerk.attempt(voidCounterSale, { params: second })).code).toBe('not_cancellable');
});

it('a claimed seat passes to the counter when its hold ends unpaid, and no one online can take it first', async () => {
  const [trip, squatter, payer] = [await publishTrip(carrier), await api.traveller(), await api.traveller()];
  const hold = (seats) => squatter.attempt(holdSeats, { body: { tripId: trip.id, seats } });
  const claims = async () => (await clerk.call(listSeatClaims, { params: trip })).items;
  const shown = async (seat) =>
    (await squatter.call(getSeatMap, { params: trip })).seats.find(({ code }) => code === seat);
  const { expiresAt } = (await hold(['3A', '3B', '3D'])).body;
  const honest = await bookSeats(payer, trip.id, ['4A']);
  for (const seat of ['3A', '3B', '3D', '4A']) await clerk.call(claimSeat, { params: trip, body: { seat } });

  expect([await shown('3A'), (await hold(['3A', '3B', '3D', '3E'])).status]).toMatchObject([{ mine: true }, 201]);
  expect((await payOrder(payer, honest)).status).toBe('succeeded');
  expect(await claims()).toMatchObject(['3A', '3B', '3D'].map((seat) => ({ seat, heldUntil: expiresAt })));

  await api.advance(11, { dueWork: false });
  const query = { origin: trip.originCity, dest: trip.destCity, date: dayOf(trip.departAt) };
  const offer = (await api.anonymous.call(searchTrips, { query })).items.find(({ id }) => id === trip.id);
  expect([offer.seatsLeft, await shown('3A')]).toMatchObject([41 - 4, { state: 'held', mine: false }]);
  expect([(await hold(['3A'])).code, (await claims())[0].heldUntil]).toEqual(['seat_taken', null]);
  await sell(trip.id, ['3A']);
  await clerk.call(releaseSeatClaim, { params: { id: trip.id, seat: '3B' } });
  expect([(await shown('3B')).state, await claims()]).toMatchObject(['free', [{ seat: '3D' }]]);
  await api.advance(10, { dueWork: false });
  expect((await hold(['3D'])).status).toBe(201);
});

it('a driver reads the manifest and scans but sells nothing, and a suspended carrier’s tickets still board', async () => {
  const company = await api.staff('carrier');
  const [trip, driver] = [await publishTrip(company), await hire(api, company, 'driver')];
  const sale = (seat) => ({ params: trip, body: { seats: [seat], name: 'Client fictif' } });
  const { id, code } = await company.call(sellAtCounter, sale('3A'));
  expect((await driver.attempt(sellAtCounter, sale('3B'))).status).toBe(403);
  expect((await driver.attempt(voidCounterSale, { params: { id } })).status).toBe(403);
  await api.context.db.run(`UPDATE organizations SET suspended_at = $2 WHERE id = $1`, [
    company.orgId,
    api.context.now(),
  ]);
  expect((await company.attempt(sellAtCounter, sale('3B'))).code).toBe('company_suspended');
  await driver.call(syncScans, { body: { scans: [{ id: 'a', tripId: trip.id, code, scannedAt: api.context.now() }] } });
  expect((await driver.call(getManifest, { params: trip })).boardedCount).toBe(1);
});
