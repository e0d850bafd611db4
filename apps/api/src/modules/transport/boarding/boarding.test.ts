import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, getBooking, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { RequestOf } from '@intercity/core/contract/call';
import { judgeOffline } from '@intercity/core/rules/transport/offline-boarding';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { dayOf, instantAt } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

type SentScan = RequestOf<typeof syncScans>['body']['scans'][number];
const at = (ticket: Booking, time: string) => instantAt(dayOf(ticket.startsAt), time);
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

it('case 11: with bookings of 5, 2 and 1, the 2 cancelled and 3 of the 5 on board, the manifest reads 3 of 6', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const five = await buyTicket(traveller, trip.id, ['2A', '2B', '2D', '2E', '10A']);
  const two = await buyTicket(traveller, trip.id, ['4A', '4B']);
  await buyTicket(traveller, trip.id, ['5A']);
  await traveller.call(cancelBooking, { params: { id: two.id }, body: {} });

  await sync(scanOf(five, '07:01'));
  await sync(scanOf(five, '07:01', { seats: ['2A', '2B', '2D'], revision: 1 }));
  await sync(scanOf(five, '07:01'));
  expect(await manifestOf(trip.id)).toMatchObject({ boardedCount: 3, passengerCount: 6 });

  expect(await sync(scanOf(five, '07:20'))).toMatchObject([{ result: 'boarded', seats: ['2E', '10A'] }]);
  const { passengers } = await manifestOf(trip.id);
  expect(passengers.map(({ seat }) => seat)).toEqual(['2A', '2B', '2D', '2E', '5A', '10A']);
  expect(passengers.flatMap(({ duplicateScans }) => duplicateScans)).toEqual([]);
});

it('case 13: of two offline scans, each sent twice and the later first, the earlier boards and the other is flagged', async () => {
  const trip = await publishTrip(carrier);
  const ticket = await buyTicket(await api.traveller(), trip.id, ['3A']);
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
    invalid: late.qrToken?.replace('.3A.', '.3B.'),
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
