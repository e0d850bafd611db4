import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { getBooking, getSeatMap, holdSeats } from '@intercity/core/contract/transport/bookings';
import { listCashRefunds, sellAtCounter } from '@intercity/core/contract/transport/counter';
import { editTrip, previewTripEdit } from '@intercity/core/contract/transport/timetable';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { expect, it } from 'vitest';
import { expectSms, passengerOn } from '../../../../testing/passengers';
import { bookSeats, payOrder, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

const MINIBUS = LAYOUT_TEMPLATES.minibus14;
const TWO_SEATS = { rows: 1, cols: 2, blocked: [] };
const preview = ({ id }, body) => carrier.call(previewTripEdit, { params: { id }, body });
const edit = ({ id }, body) => carrier.attempt(editTrip, { params: { id }, body });

it('a swap does what its preview showed: only those whose seat is gone move, get a new QR and are told', async () => {
  const trip = await publishTrip(carrier);
  const [kept, couple] = [await passengerOn(api, trip.id, ['3A']), await passengerOn(api, trip.id, ['4A', '4E'])];
  const effects = await preview(trip, { layout: MINIBUS });
  expect(effects).toMatchObject({
    ...{ tripCount: 1, passengerCount: 3, toldCount: 2, missingSeats: 0 },
    moves: [{ bookingId: couple.ticket.id, seat: '4E', to: '4B' }],
  });
  expect(await couple.readTicket()).toEqual(couple.ticket);

  const { body } = await edit(trip, { layout: MINIBUS, expectedFingerprint: effects.fingerprint });
  expect(body).toMatchObject({ layout: MINIBUS, vehicleKind: 'minibus' });
  const moved = await couple.readTicket();
  expect(moved).toMatchObject({ seats: ['4A', '4B'], subject: { seats: ['4A', '4B'] }, code: couple.ticket.code });
  expect(moved.qrToken).not.toBe(couple.ticket.qrToken);
  expect(await couple.news('ticket_changed')).toEqual([expect.stringMatching(/\. Seat 4B instead of 4E\.$/)]);
  expect(await kept.readTicket()).toMatchObject({ seats: ['3A'], qrToken: kept.ticket.qrToken });
  expect(await kept.news('ticket_changed')).toEqual([]);

  const scan = { id: 'old', tripId: trip.id, qrToken: couple.ticket.qrToken, scannedAt: api.context.now() };
  const { results } = await carrier.call(syncScans, { body: { scans: [scan] } });
  expect(results).toMatchObject([{ result: 'boarded', seats: ['4A', '4B'] }]);
});

it('a swap is refused if it would now move someone whom its preview did not show', async () => {
  const trip = await publishTrip(carrier);
  const { fingerprint } = await preview(trip, { layout: MINIBUS });
  const newcomer = await passengerOn(api, trip.id, ['9A']);
  expect((await edit(trip, { layout: MINIBUS, expectedFingerprint: fingerprint })).code).toBe('trip_changed');
  expect((await newcomer.readTicket()).seats).toEqual(['9A']);
});

it('passengers on different stretches share the seats of a vehicle that could not hold them all at once', async () => {
  const trip = await publishTrip(carrier, WITH_STOPS);
  const passengers = [
    await passengerOn(api, trip.id, ['5A']),
    await passengerOn(api, trip.id, ['6A'], { dest: 'aleg' }),
    await passengerOn(api, trip.id, ['7A'], { origin: 'aleg' }),
  ];
  expect((await edit(trip, { layout: TWO_SEATS })).status).toBe(200);
  const tickets = await Promise.all(passengers.map((passenger) => passenger.readTicket()));
  expect(tickets.flatMap(({ seats }) => seats)).toEqual(['1A', '1B', '1B']);
});

it('a vehicle that is too small is refused until staff have chosen enough passengers to refund', async () => {
  const trip = await publishTrip(carrier, { inMinutes: 100 });
  const family = await passengerOn(api, trip.id, ['5A', '5B', '5D']);
  const buyer = { seats: ['6A'], name: 'Client fictif', phone: '36000071' };
  const sale = await carrier.call(sellAtCounter, { params: { id: trip.id }, body: buyer });
  const { refundable, missingSeats } = await preview(trip, { layout: TWO_SEATS });
  expect(missingSeats).toBe(2);
  expect(refundable).toMatchObject([
    { name: buyer.name, refundMRU: '500' },
    { seat: '5D' },
    { seat: '5B' },
    { seat: '5A' },
  ]);
  expect(await edit(trip, { layout: TWO_SEATS, refund: refundable.slice(0, 1) })).toMatchObject({
    ...{ status: 409, code: 'seat_in_use' },
    details: { missingSeats: 1 },
  });
  expect((await carrier.call(listCashRefunds, { query: {} })).items).toEqual([]);

  for (let sent = 0; sent < 2; sent++)
    expect((await edit(trip, { layout: TWO_SEATS, refund: refundable.slice(0, 2) })).status).toBe(200);
  expect(await family.readTicket()).toMatchObject({ status: 'confirmed', seats: ['1A', '1B'], refundedMRU: '500' });
  expect(await family.news('seats_withdrawn')).toEqual([expect.stringContaining('cancelled: 5D.')]);
  expect((await carrier.call(listCashRefunds, { query: {} })).items).toMatchObject([{ id: sale.id }]);
  await expectSms(api, '+22236000071', 'annule : 6A. Votre remboursement vous attend au guichet');
});

it('a swap refunds no one for whom there is room, and no passenger of another trip', async () => {
  const [trip, rivals] = [await publishTrip(carrier), await publishTrip(await api.staff('carrier'))];
  const passengers = [await passengerOn(api, trip.id, ['3A']), await passengerOn(api, rivals.id, ['3A'])];
  const refund = passengers.map(({ ticket }) => ({ bookingId: ticket.id, seat: '3A' }));
  expect((await edit(trip, { layout: MINIBUS, refund })).status).toBe(200);
  for (const passenger of passengers)
    expect(await passenger.readTicket()).toMatchObject({ status: 'confirmed', refundedMRU: '0' });
});

it('a hold is reseated and can still be paid, or gives way to those who have paid', async () => {
  const trip = await publishTrip(carrier);
  const [first, second] = [await api.traveller(), await api.traveller()];
  const [kept, dropped] = [await bookSeats(first, trip.id, ['8A']), await bookSeats(second, trip.id, ['8B'])];
  await passengerOn(api, trip.id, ['9A']);
  expect((await edit(trip, { layout: TWO_SEATS })).status).toBe(200);

  await payOrder(first, kept);
  expect(await first.call(getBooking, { params: { id: kept.id } })).toMatchObject({
    status: 'confirmed',
    seats: ['1B'],
  });
  expect(await second.call(getBooking, { params: { id: dropped.id } })).toMatchObject({
    status: 'cancelled',
    endedBy: 'provider',
  });
});

it.skipIf(!hasPostgres)('a swap among buyers leaves no one in a seat that the vehicle lacks', async () => {
  const trip = await publishTrip(carrier);
  await passengerOn(api, trip.id, ['11A', '11B']);
  const asked = seatCodes(trip.layout).slice(12, 22);
  const buyers = await Promise.all(asked.map(() => api.traveller()));
  const hold = (buyer) =>
    buyer.attempt(holdSeats, { body: { tripId: trip.id, seats: [asked[buyers.indexOf(buyer)]] } });
  const [early, swap, late] = await Promise.all([
    Promise.all(buyers.slice(0, 5).map(hold)),
    edit(trip, { layout: MINIBUS }),
    Promise.all(buyers.slice(5).map(hold)),
  ]);

  const refusals = [...early, ...late].flatMap(({ code }) => code ?? []);
  expect([swap.status, refusals.filter((code) => code !== 'unknown_seat')]).toEqual([200, []]);
  const { seats } = await api.anonymous.call(getSeatMap, { params: { id: trip.id } });
  expect(seats.filter(({ state }) => state === 'held')).toHaveLength(asked.length - refusals.length);
  expect((await carrier.call(getManifest, { params: { id: trip.id } })).passengerCount).toBe(2);
});
