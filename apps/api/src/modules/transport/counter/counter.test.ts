import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import {
  listCashRefunds,
  payCashRefund,
  sellAtCounter,
  voidCounterSale,
} from '@intercity/core/contract/transport/counter';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { expect, it } from 'vitest';
import { publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';
import { transact } from '../../../context';
import { eraseCounterBuyer } from './counter.service';

const api = await startTestApi();
const carrier = await api.staff('carrier');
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
  expect(await due()).toEqual([{ ...sale, status: 'refund_due' }]);
  await expect
    .poll(() => api.sentSms.find(({ to }) => to === '+22236123456')?.text, { timeout: 15_000 })
    .toMatch(/Nouakchott - Nouadhibou.*guichet/);
  await carrier.call(payCashRefund, { params: { id: sale.id } });
  expect(await due()).toEqual([]);
  expect((await carrier.attempt(payCashRefund, { params: { id: sale.id } })).code).toBe('wrong_status');
});

it('deleting an account erases the counter sales made to its number', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  await sell(trip.id, ['3A'], traveller.phone);
  await transact(api.context, (tx) => eraseCounterBuyer(tx, traveller.id, traveller.phone));
  expect((await carrier.call(getManifest, { params: { id: trip.id } })).passengers).toMatchObject([
    { name: '', bookedBy: '' },
  ]);
});
