import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, getBooking, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { moveSeats } from '@intercity/core/contract/transport/changes';
import { payCashRefund, sellAtCounter, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { cancelTrip, editTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import type { RequestOf } from '@intercity/core/contract/common/call';
import { judgeOffline } from '@intercity/core/rules/transport/offline-boarding';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { dayOf, instantAt, MINUTES_PER_DAY, plusDays, plusMinutes } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

type SentScan = RequestOf<typeof syncScans>['body']['scans'][number];
/** On the day after the sale, which `twoDaysPass` puts in the past. */
const at = (ticket: Booking, time: string) => instantAt(plusDays(dayOf(ticket.createdAt), 1), time);
const twoDaysPass = () => api.advance(2 * MINUTES_PER_DAY);
const scanOf = (ticket: Booking, time: string, changes: Partial<SentScan> = {}): SentScan => ({
  id: `scan-${time}`,
  tripId: ticket.tripId,
  qrToken: String(ticket.qrToken),
  scannedAt: at(ticket, time),
  ...changes,
});
const sync = async (...scans: SentScan[]) => (await carrier.call(syncScans, { body: { scans } })).results;
const manifestOf = (tripId: string) => carrier.call(getManifest, { params: { id: tripId } });

it('acceptance 6: a second scan reads "already boarded" with the first time, and the ticket is used', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  await twoDaysPass();
  const typed = { qrToken: undefined, code: ` ${groupTicketCode(String(ticket.code)).toLowerCase()}` };
  expect(await sync(scanOf(ticket, '07:01'))).toMatchObject([{ result: 'boarded' }]);
  expect(await sync(scanOf(ticket, '07:02', typed))).toMatchObject([
    { id: 'scan-07:02', result: 'already_boarded', boardedAt: at(ticket, '07:01') },
  ]);
  expect(await traveller.call(getBooking, { params: { id: ticket.id } })).toMatchObject({
    status: 'used',
    cancellation: null,
  });
});

it('with bookings of 5, 2 and 1, the 2 cancelled and 3 of the 5 on board, the manifest reads 3 of 6', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const five = await buyTicket(traveller, trip.id, ['2A', '2B', '2D', '2E', '10A']);
  const two = await buyTicket(traveller, trip.id, ['4A', '4B']);
  await buyTicket(traveller, trip.id, ['5A']);
  await traveller.call(cancelBooking, { params: { id: two.id }, body: {} });
  await twoDaysPass();

  await sync(scanOf(five, '07:01'));
  await sync(scanOf(five, '07:01', { seats: ['2A', '2B', '2D'], revision: 1 }));
  await sync(scanOf(five, '07:01'));
  expect(await manifestOf(trip.id)).toMatchObject({ boardedCount: 3, passengerCount: 6 });

  expect(await sync(scanOf(five, '07:20'))).toMatchObject([{ result: 'boarded', seats: ['2E', '10A'] }]);
  const { passengers } = await manifestOf(trip.id);
  expect(passengers.map(({ seat }) => seat)).toEqual(['2A', '2B', '2D', '2E', '5A', '10A']);
  expect(passengers.flatMap(({ duplicateScans }) => duplicateScans)).toEqual([]);
});

it('of two offline scans, each sent twice and the later first, the earlier boards and the other is flagged', async () => {
  const trip = await publishTrip(carrier);
  const ticket = await buyTicket(await api.traveller(), trip.id, ['3A']);
  await twoDaysPass();
  for (const time of ['07:03', '07:03', '07:01', '07:01']) await sync(scanOf(ticket, time));
  expect((await manifestOf(trip.id)).passengers).toMatchObject([
    { boardedAt: at(ticket, '07:01'), duplicateScans: [at(ticket, '07:03')] },
  ]);
  expect((await sync(scanOf(ticket, '07:03'), scanOf(ticket, '07:01'))).map(({ result }) => result)).toEqual([
    'already_boarded',
    'boarded',
  ]);
});

it('the server and an offline phone refuse the same tickets, and a ticket sold since the download boards', async () => {
  const [trip, other, traveller] = [await publishTrip(carrier), await publishTrip(carrier), await api.traveller()];
  const cancelled = await buyTicket(traveller, trip.id, ['3A']);
  await traveller.call(cancelBooking, { params: { id: cancelled.id }, body: {} });
  const manifest = await manifestOf(trip.id);
  const late = await buyTicket(traveller, trip.id, ['3A']);
  const tokens = {
    cancelled: cancelled.qrToken,
    wrong_trip: (await buyTicket(traveller, other.id, ['3A'])).qrToken,
    invalid: late.qrToken?.replace('_3A.', '_3B.'),
    boarded: late.qrToken,
  };
  const offline = (presented: Parameters<typeof judgeOffline>[2]) =>
    judgeOffline(manifest, [], presented, api.context.now());
  for (const [result, token] of Object.entries(tokens)) {
    expect(offline({ qrToken: String(token) })).toMatchObject({ result });
    expect(await sync(scanOf(late, '07:00', { qrToken: String(token) }))).toMatchObject([{ result }]);
  }
  expect(offline({ qrToken: String(late.qrToken) }).isSoldSinceDownload).toBe(true);
  expect(offline({ code: String(late.code) }).result).toBe('not_on_list');
  expect(await sync(scanOf(late, '07:05', { qrToken: undefined, code: 'A\u0000' }))).toMatchObject([
    { result: 'invalid' },
  ]);
});

it('a manifest gives each pick-up its district and phone, and only to the trip’s own carrier', async () => {
  const trip = await publishTrip(carrier, { pickupZone: [...NOUAKCHOTT_PICKUP_ZONE] });
  const [traveller, rival] = [await api.traveller(), await api.staff('carrier')];
  const booking = await bookSeats(traveller, trip.id, ['3A']);
  const pickupPoint = { lat: 18.099, lng: -15.957, note: 'Portail bleu' };
  const passengers = [{ seat: '3A', name: 'Passagère fictive', idNumber: '123' }];
  await traveller.call(priceBooking, { body: { bookingId: booking.id, pickupPoint, passengers } });
  expect((await manifestOf(trip.id)).passengers).toEqual([]);
  await payOrder(traveller, booking);
  expect(await manifestOf(trip.id)).toMatchObject({
    passengers,
    pickups: [{ ...pickupPoint, district: 'ksar', phone: traveller.phone }],
  });

  const scans = [scanOf(await traveller.call(getBooking, { params: { id: booking.id } }), '07:00')];
  expect((await rival.attempt(getManifest, { params: { id: trip.id } })).status).toBe(404);
  expect((await traveller.attempt(getManifest, { params: { id: trip.id } })).status).toBe(403);
  expect((await rival.call(syncScans, { body: { scans } })).results).toEqual([{ id: 'scan-07:00', result: 'invalid' }]);
  expect((await manifestOf(trip.id)).boardedCount).toBe(0);
});

it('an old QR boards only those still valid, in their new seats, and a new QR outranks an old manifest', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const old = await buyTicket(traveller, trip.id, ['3A', '3B', '3D']);
  const oldManifest = await manifestOf(trip.id);
  await traveller.call(cancelBooking, { params: old, body: { seats: ['3A'] } });
  const changed = await traveller.call(moveSeats, { params: old, body: { moves: [{ from: '3B', to: '7A' }] } });
  const valid = { result: 'boarded', seats: ['3D', '7A'] };
  const offline = (manifest, { qrToken }) => judgeOffline(manifest, [], { qrToken }, api.context.now());
  expect(offline(await manifestOf(trip.id), old)).toMatchObject({
    ...valid,
    changes: [
      { from: '3A', to: null },
      { from: '3B', to: '7A' },
    ],
  });
  expect(offline(oldManifest, changed)).toMatchObject({ ...valid, changes: [] });
  expect(await sync(scanOf(old, '07:00'))).toMatchObject([valid]);
});

it.each(['qrToken', 'code'])(
  'a scan of a seat by %s, synced after a reseating, boards whoever had that seat',
  async (by) => {
    const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
    const ticket = await buyTicket(traveller, trip.id, ['3A', '3B']);
    await twoDaysPass();
    const moves = [
      { from: '3A', to: '3B' },
      { from: '3B', to: '7A' },
    ];
    await traveller.call(moveSeats, { params: ticket, body: { moves } });
    const scan = scanOf(ticket, '07:00', { qrToken: undefined, [by]: ticket[by], seats: ['3B'] });
    expect(await sync(scan)).toMatchObject([{ result: 'boarded', seats: ['7A'] }]);
    expect((await manifestOf(trip.id)).passengers).toMatchObject([
      { seat: '3B', boardedAt: null },
      { seat: '7A', boardedAt: scan.scannedAt },
    ]);
    expect(await sync({ ...scan, id: 'after', scannedAt: api.context.now() })).toMatchObject([
      { result: 'boarded', seats: ['3B'] },
    ]);
  },
);

it.each(['2001', '2099'])('a scan dated %s boards, at a time between the sale and now', async (year) => {
  const ticket = await buyTicket(await api.traveller(), (await publishTrip(carrier)).id, ['3A']);
  const scan = scanOf(ticket, '07:00', { scannedAt: `${year}-01-01T07:00:00Z` });
  const [answer] = await sync(scan);
  const times = [ticket.createdAt, answer.boardedAt, api.context.now()];
  expect([answer.result, times]).toEqual(['boarded', times.toSorted()]);
  expect(await sync(scan)).toEqual([answer]);
  expect(await sync({ ...scan, id: 'second' })).toMatchObject([
    { result: 'already_boarded', boardedAt: answer.boardedAt },
  ]);
});

it('an undone boarding stays undone when an older scan syncs late, and the ticket boards again', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A', '3B']);
  const status = async () => (await traveller.call(getBooking, { params: ticket })).status;
  await twoDaysPass();
  await sync(scanOf(ticket, '07:00'), scanOf(ticket, '07:04', { isUndo: true, seats: ['3B'] }));
  expect([await status(), (await manifestOf(trip.id)).boardedCount]).toEqual(['used', 1]);
  expect(await sync(scanOf(ticket, '07:05', { isUndo: true }))).toMatchObject([{ result: 'undone' }]);
  await sync(scanOf(ticket, '07:02'));
  expect([await status(), (await manifestOf(trip.id)).boardedCount]).toEqual(['confirmed', 0]);
  expect(await sync(scanOf(ticket, '07:10'))).toMatchObject([{ result: 'boarded', seats: ['3A', '3B'] }]);
  expect((await manifestOf(trip.id)).passengers[0]).toMatchObject({
    boardedAt: at(ticket, '07:10'),
    duplicateScans: [],
  });
});

it('undoing a boarding after departure reopens no void or refund, and counts only if done before arrival', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  const sale = await carrier.call(sellAtCounter, { params: trip, body: { seats: ['4A'], name: 'Client fictif' } });
  await twoDaysPass();
  await sync(scanOf(ticket, '07:00'), scanOf(sale, '07:00'));
  await carrier.call(setTripStatus, { params: trip, body: { status: 'en_route' } });
  await sync(scanOf(ticket, '07:30', { isUndo: true }), scanOf(sale, '07:30', { isUndo: true }));
  expect((await manifestOf(trip.id)).boardedCount).toBe(0);
  expect((await carrier.attempt(voidCounterSale, { params: sale })).code).toBe('not_cancellable');
  expect((await traveller.attempt(cancelBooking, { params: ticket })).code).toBe('not_cancellable');

  await sync(scanOf(ticket, '08:00'));
  await carrier.call(setTripStatus, { params: trip, body: { status: 'arrived' } });
  expect(await sync(scanOf(ticket, '10:00', { isUndo: true, scannedAt: api.context.now() }))).toMatchObject([
    { result: 'too_late' },
  ]);
  expect(await sync(scanOf(ticket, '09:00', { isUndo: true }))).toMatchObject([{ result: 'undone' }]);
});

it('a cancelled trip lists the passengers that it had, and none of them boards', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const sell = (seats) => carrier.call(sellAtCounter, { params: trip, body: { seats, name: 'Client fictif' } });
  const ticket = await buyTicket(traveller, trip.id, ['3A', '3B']);
  const refunded = await sell(['4A', '4B']);
  await traveller.call(cancelBooking, { params: await buyTicket(traveller, trip.id, ['5A']) });
  await carrier.call(voidCounterSale, { params: await sell(['6A']) });
  await carrier.call(cancelTrip, { params: trip });
  await carrier.call(payCashRefund, { params: refunded });
  const manifest = await manifestOf(trip.id);
  expect(manifest.passengers.map(({ seat }) => seat)).toEqual(['3A', '3B', '4A', '4B']);
  expect(judgeOffline(manifest, [], { code: ticket.code }, api.context.now()).result).toBe('cancelled');
});

it('a scan made offline before the trip was put off by a day leaves its passenger expected', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  await twoDaysPass();
  await carrier.call(editTrip, { params: trip, body: { departAt: plusMinutes(trip.departAt, MINUTES_PER_DAY) } });
  await sync(scanOf(ticket, '07:00'));
  expect(await traveller.call(getBooking, { params: ticket })).toMatchObject({
    status: 'confirmed',
    cancellation: { refundMRU: '500' },
  });
  expect(await sync(scanOf(ticket, '08:00', { scannedAt: api.context.now() }))).toMatchObject([{ result: 'boarded' }]);
});

it('someone scanned offline and then reseated in another vehicle is on board in the new seat', async () => {
  const trip = await publishTrip(carrier);
  const ticket = await buyTicket(await api.traveller(), trip.id, ['10A']);
  await twoDaysPass();
  await carrier.call(editTrip, { params: trip, body: { layout: { rows: 1, cols: 1 } } });
  expect(await sync(scanOf(ticket, '07:00', { seats: ['10A'] }))).toMatchObject([{ result: 'boarded', seats: ['1A'] }]);
});
