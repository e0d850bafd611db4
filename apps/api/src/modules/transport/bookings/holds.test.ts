import {
  getBooking,
  getSeatMap,
  holdSeats,
  namePassengers,
  priceBooking,
} from '@intercity/core/contract/transport/bookings';
import { getManifest } from '@intercity/core/contract/transport/boarding';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { editTrip } from '@intercity/core/contract/transport/timetable';
import { dayOf, minutesBetween } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import type { Client } from '../../../../testing/client';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../../../../testing/purchases';
import { bookingNow, busySeats } from '../../../../testing/real-wallets';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

const hold = (traveller: Client, tripId: string, seats: string[]) =>
  traveller.attempt(holdSeats, { body: { tripId, seats } });
const NINE_SEATS = ['2A', '2B', '3A', '3B', '4A', '4B', '5A', '5B', '6A'];
const ZONE = [
  { lat: 18, lng: -16 },
  { lat: 18.2, lng: -16 },
  { lat: 18.2, lng: -15.9 },
  { lat: 18, lng: -15.9 },
];

it.skipIf(!hasPostgres)('[3A,3B] against [3B,3A] has one winner and no split hold', async () => {
  const trip = await publishTrip(carrier);
  const [first, second] = [await api.traveller(), await api.traveller()];
  for (let round = 0; round < 10; round++) {
    const replies = await Promise.all([hold(first, trip.id, ['3A', '3B']), hold(second, trip.id, ['3B', '3A'])]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    const winner = replies[0].status === 201 ? first : second;
    const { seats } = await winner.call(getSeatMap, { params: { id: trip.id } });
    expect(seats.filter(({ mine }) => mine).map(({ code }) => code)).toEqual(['3A', '3B']);
    await hold(winner, trip.id, []);
  }
});

it('a refused change of seats keeps the seats and the price already held', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const booking = await bookSeats(traveller, trip.id, ['3A']);
  await hold(await api.traveller(), trip.id, ['4B']);
  expect(await hold(traveller, trip.id, ['4A', '4B'])).toMatchObject({
    code: 'seat_taken',
    details: { seats: ['4B'] },
  });
  expect(await hold(traveller, trip.id, ['4A', '4C'])).toMatchObject({
    code: 'unknown_seat',
    details: { seats: ['4C'] },
  });
  expect(await bookingNow(traveller, booking)).toEqual(booking);
  expect(await busySeats(traveller, trip.id)).toEqual({ '3A': 'held', '4B': 'held' });
});

it('acceptance 4: changing seats keeps the deadline and the fare, and at minute 10 all is free', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const booking = await bookSeats(traveller, trip.id, ['3A']);
  expect(minutesBetween(booking.createdAt, String(booking.expiresAt))).toBe(10);
  await carrier.call(editTrip, { params: { id: trip.id }, body: { fareMRU: 900 } });
  await api.advance(9);
  await hold(traveller, trip.id, ['5A', '5B']);
  expect(await bookingNow(traveller, booking)).toMatchObject({ expiresAt: booking.expiresAt, totalMRU: '1000' });
  await api.advance(1);
  expect((await bookingNow(traveller, booking)).status).toBe('expired');
  expect(await busySeats(traveller, trip.id)).toEqual({});
  expect(await traveller.attempt(priceBooking, { body: { bookingId: booking.id } })).toMatchObject({ status: 410 });
});

it('dropping the last seat removes the booking, unless it ever had a payment', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const dropped = await bookSeats(traveller, trip.id, ['3A']);
  await hold(traveller, trip.id, []);
  expect((await traveller.attempt(getBooking, { params: { id: dropped.id } })).status).toBe(404);
  const refused = await bookSeats(traveller, trip.id, ['3A']);
  await payOrder(traveller, refused, '36123450');
  await hold(traveller, trip.id, []);
  expect((await bookingNow(traveller, refused)).status).toBe('cancelled');
});

it('an unchanged poll costs a 304, until a seat is held or its hold lapses', async () => {
  const [trip, viewer] = [await publishTrip(carrier), await api.traveller()];
  let tag = '';
  async function poll() {
    const { status, headers } = await viewer.attempt(getSeatMap, {
      params: { id: trip.id },
      headers: { 'if-none-match': tag },
    });
    tag = String(headers.get('etag'));
    return status;
  }
  expect([await poll(), await poll()]).toEqual([200, 304]);
  await hold(await api.traveller(), trip.id, ['3A']);
  expect([await poll(), await poll()]).toEqual([200, 304]);
  await api.advance(10, { dueWork: false });
  expect([await poll(), await poll()]).toEqual([200, 304]);
});

it('the last five seats, once held, keep the trip listed for their holder alone', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { layout: { rows: 1, cols: 5 } }), await api.traveller()];
  await hold(traveller, trip.id, ['1A', '1B', '1C', '1D', '1E']);
  async function seatsLeftFor(viewer: Client) {
    const query = { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf(trip.departAt), pax: 5 };
    return (await viewer.call(searchTrips, { query })).items.find(({ id }) => id === trip.id)?.seatsLeft ?? 0;
  }
  expect([await seatsLeftFor(traveller), await seatsLeftFor(api.anonymous)]).toEqual([5, 0]);
  const { seats } = await traveller.call(getSeatMap, { params: { id: trip.id } });
  expect(seats.filter(({ mine }) => mine)).toHaveLength(5);
});

it('a name corrected on a full coach is accepted and on the manifest, until departure', async () => {
  const trip = await publishTrip(carrier, { layout: { rows: 1, cols: 2 }, inMinutes: 30 });
  const traveller = await api.traveller();
  const params = { id: (await buyTicket(traveller, trip.id, ['1A', '1B'])).id };
  await traveller.call(namePassengers, {
    params,
    body: { passengers: [{ seat: '1B', name: 'Mariem', idNumber: 'b ١٢٣' }] },
  });
  const correction = { params, body: { passengers: [{ seat: '1B', name: 'مريم بنت أحمد' }] } };
  await traveller.call(namePassengers, correction);
  expect((await carrier.call(getManifest, { params: { id: trip.id } })).passengers).toMatchObject([
    { seat: '1A', name: '' },
    { seat: '1B', name: 'مريم بنت أحمد', idNumber: 'B123' },
  ]);
  await api.advance(30);
  expect((await traveller.attempt(namePassengers, correction)).code).toBe('wrong_status');
});

it('acceptance 7: a pin outside the zone is refused, and one inside adds one fee for the booking', async () => {
  const [trip, traveller] = [
    await publishTrip(carrier, { pickupZone: ZONE, pickupFeeMRU: 100 }),
    await api.traveller(),
  ];
  const booking = await bookSeats(traveller, trip.id, ['3A', '3B']);
  const pin = (pickupPoint: { lat: number; lng: number } | null) =>
    traveller.attempt(priceBooking, { body: { bookingId: booking.id, pickupPoint } });
  expect(await pin({ lat: 18.3, lng: -15.95 })).toMatchObject({ status: 422, code: 'outside_pickup_area' });
  expect(await bookingNow(traveller, booking)).toEqual(booking);
  expect((await pin({ lat: 18.1, lng: -15.95 })).body.totalMRU).toBe('1100');
  expect((await pin(null)).body).toMatchObject({ totalMRU: '1000', pickupPoint: null });
});

it('a hold ends at departure, when sales close', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes: 4 }), await api.traveller()];
  expect((await hold(traveller, trip.id, ['3A'])).body.expiresAt).toBe(trip.departAt);
  await api.advance(4);
  expect((await hold(traveller, trip.id, ['3A'])).code).toBe('sales_closed');
});

it('a traveller gets four unpaid bookings, even when asking for six at once', async () => {
  const traveller = await api.traveller();
  const trips = await Promise.all(Array.from({ length: 6 }, () => publishTrip(carrier)));
  const replies = await Promise.all(trips.map(({ id }) => hold(traveller, id, ['3A'])));
  expect(replies.flatMap(({ code }) => code ?? [])).toEqual(['too_many_unpaid', 'too_many_unpaid']);
});

it.each([
  ['let lapse', 10, 3],
  ['dropped before their end', 6, 4],
])('holds that are %s again and again are refused for a while', async (_, minutes, allowed) => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  for (let count = 0; count < allowed; count++) {
    expect((await hold(traveller, trip.id, NINE_SEATS)).status).toBe(201);
    await api.advance(minutes, { dueWork: false });
    if (minutes < 10) await hold(traveller, trip.id, []);
    await api.advance(3, { dueWork: false });
  }
  const refusal = await hold(traveller, (await publishTrip(carrier)).id, ['3A']);
  expect(refusal.code).toBe('rate_limited');
  await api.advance(Number(refusal.headers.get('retry-after')) / 60);
  expect((await hold(traveller, trip.id, ['3A'])).status).toBe(201);
});

it('a ninth try at paying one booking is refused', async () => {
  const traveller = await api.traveller();
  const booking = await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']);
  for (let count = 0; count < 8; count++)
    expect((await payOrder(traveller, booking, '36123450')).status).toBe('failed');
  await expect(payOrder(traveller, booking)).rejects.toThrow('rate_limited');
});
