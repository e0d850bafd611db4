import { getBooking, getSeatMap } from '@intercity/core/contract/transport/bookings';
import { listPayments } from '@intercity/core/contract/sales/payments';
import {
  cancelTrip,
  delayTrip,
  editTrip,
  getCarrierTrip,
  listCarrierTrips,
  repeatTrip,
  setTripStatus,
} from '@intercity/core/contract/transport/timetable';
import { createTrip, getTrip } from '@intercity/core/contract/transport/trips';
import { dayOf, plusDays, plusMinutes, timeOf } from '@intercity/core/rules/time';
import { weekdayOf } from '@intercity/core/rules/transport/timetable';
import { expect, it } from 'vitest';
import { passengerOn } from '../../../../testing/passengers';
import { bookSeats, buyTicket, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { hire } from '../../../../testing/staff';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

const noticesOf = async (userId: string) =>
  (await api.context.db.many<{ key: string }>(`SELECT key FROM notifications WHERE user_id = $1`, [userId])).map(
    ({ key }) => key,
  );
const timesOf = (tripId: string) =>
  api.context.db.one<{ departedAt: string | null }>(`SELECT departed_at, arrived_at FROM trips WHERE id = $1`, [
    tripId,
  ]);

it('a trip is published once for each key', async () => {
  const staff = await api.staff('carrier');
  const { originCity, destCity, departAt, durationMin, fareMRU, layout } = await publishTrip(carrier);
  const request = {
    body: { originCity, destCity, departAt, durationMin, fareMRU, layout },
    headers: { 'idempotency-key': 'trip' },
  };
  const [first, second] = await Promise.all([staff.call(createTrip, request), staff.call(createTrip, request)]);
  expect(second).toEqual(first);
  expect((await staff.call(listCarrierTrips, { query: {} })).items).toHaveLength(1);
});

it('an edit changes no sold price, and removes no sold town', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const params = { id: trip.id };
  expect(await carrier.call(editTrip, { params, body: { destCity: 'Atar' } })).toMatchObject({ destCity: 'atar' });
  const ticket = await buyTicket(traveller, trip.id, ['9A']);

  expect((await carrier.call(editTrip, { params, body: { fareMRU: '٩٠٠' } })).fareMRU).toBe('900');
  expect((await traveller.call(getBooking, { params: { id: ticket.id } })).totalMRU).toBe('500');
  expect((await carrier.attempt(editTrip, { params, body: { destCity: 'rosso' } })).code).toBe('towns_locked');
  expect(await noticesOf(traveller.id)).not.toContain('trip_moved');
});

it('a new time is told to the passengers, and cancelling is free once it is over an hour from the sold one', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes: 300 }), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  const moveBy = async (minutes: number) => {
    await carrier.call(editTrip, { params: { id: trip.id }, body: { departAt: plusMinutes(trip.departAt, minutes) } });
    return traveller.call(getBooking, { params: { id: ticket.id } });
  };
  expect(await moveBy(60)).toMatchObject({
    startsAt: plusMinutes(trip.departAt, 60),
    cancellation: { refundMRU: '0' },
  });
  expect(await moveBy(61)).toMatchObject({
    endsAt: plusMinutes(trip.arriveAt, 61),
    soldDepartAt: trip.departAt,
    cancellation: { refundMRU: '500' },
  });
  expect((await noticesOf(traveller.id)).filter((key) => key === 'trip_moved')).toHaveLength(2);
});

it('a hold ends with a departure that is moved before its deadline', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const held = await bookSeats(traveller, trip.id, ['3A']);
  const departAt = plusMinutes(api.context.now(), 4);
  await carrier.call(editTrip, { params: { id: trip.id }, body: { departAt } });
  expect((await traveller.call(getBooking, { params: { id: held.id } })).expiresAt).toBe(departAt);
  expect((await traveller.call(getSeatMap, { params: { id: trip.id } })).hold?.expiresAt).toBe(departAt);
});

it('repeating a trip adds it on the chosen weekdays, and adds nothing the second time', async () => {
  const staff = await api.staff('carrier');
  const trip = await publishTrip(staff, { amenities: ['usb'] });
  const request = { params: { id: trip.id }, body: { weekdays: [1, 5], until: plusDays(dayOf(trip.departAt), 14) } };
  expect(await staff.call(repeatTrip, request)).toEqual({ created: 4 });
  expect(await staff.call(repeatTrip, request)).toEqual({ created: 0 });
  const tooFar = { weekdays: [1], until: plusDays(dayOf(trip.departAt), 181) };
  expect((await staff.attempt(repeatTrip, { ...request, body: tooFar })).code).toBe('invalid_input');

  const first = await staff.call(listCarrierTrips, { query: { limit: 1 } });
  const { items } = await staff.call(listCarrierTrips, { query: { cursor: String(first.nextCursor) } });
  expect(first.items).toMatchObject([{ id: trip.id, seatCount: 41, soldCount: 0 }]);
  expect(items.map(({ departAt }) => weekdayOf(dayOf(departAt))).sort()).toEqual([1, 1, 5, 5]);
  expect(items.every(({ departAt }) => timeOf(departAt) === timeOf(trip.departAt))).toBe(true);
});

it('leaving ends the unpaid holds and records the time, and a trip never goes back', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const held = await bookSeats(traveller, trip.id, ['3A']);
  const params = { id: trip.id };
  const before = api.context.now();
  expect((await carrier.call(setTripStatus, { params, body: { status: 'en_route' } })).status).toBe('en_route');
  expect((await traveller.call(getBooking, { params: { id: held.id } })).status).toBe('expired');
  expect(String((await timesOf(trip.id)).departedAt) >= before).toBe(true);
  expect((await carrier.attempt(setTripStatus, { params, body: { status: 'boarding' } })).code).toBe('wrong_status');
  expect((await carrier.attempt(editTrip, { params, body: { fareMRU: 600 } })).code).toBe('wrong_status');
  await carrier.call(setTripStatus, { params, body: { status: 'arrived' } });
  expect((await carrier.attempt(cancelTrip, { params })).code).toBe('wrong_status');
});

it('a cancelled trip is refunded in full, once, and its travellers are told by SMS too', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes: 90 }), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A', '3B']);
  await carrier.call(cancelTrip, { params: { id: trip.id } });
  await carrier.call(cancelTrip, { params: { id: trip.id } });
  expect(await traveller.call(getBooking, { params: { id: ticket.id } })).toMatchObject({
    status: 'cancelled',
    endedBy: 'provider',
  });
  expect((await traveller.call(listPayments, { query: {} })).items).toMatchObject([
    { status: 'refunded', refunds: [{ amountMRU: '1000' }] },
  ]);
  await expect
    .poll(() => api.sentSms.find(({ to, text }) => to === traveller.phone && text.includes('a annulé')), {
      timeout: 15_000,
    })
    .toBeDefined();
});

it('a breakdown on the way refunds those on board and those who wait, but not those who were set down', async () => {
  const trip = await publishTrip(carrier, WITH_STOPS);
  const params = { id: trip.id };
  const passengers = [
    await passengerOn(api, trip.id, ['3A'], { dest: 'boutilimit' }),
    await passengerOn(api, trip.id, ['3B'], { dest: 'aleg' }),
    await passengerOn(api, trip.id, ['3B'], { origin: 'aleg' }),
  ];
  await carrier.call(setTripStatus, { params, body: { status: 'en_route', leftCity: 'boutilimit' } });
  await carrier.call(cancelTrip, { params, body: { expectedPassengers: 2 } });
  const tickets = await Promise.all(passengers.map((passenger) => passenger.readTicket()));
  expect(tickets.map(({ refundedMRU }) => refundedMRU)).toEqual(['0', '400', '500']);
});

it('staff reach only their own trips, and their changes are audited', async () => {
  const [trip, rival] = [await publishTrip(carrier), await api.staff('carrier')];
  const params = { id: trip.id };
  const replies = [
    await rival.attempt(editTrip, { params, body: { fareMRU: 1 } }),
    await rival.attempt(repeatTrip, { params, body: { weekdays: [1], until: dayOf(trip.departAt) } }),
    await rival.attempt(setTripStatus, { params, body: { status: 'arrived' } }),
    await rival.attempt(cancelTrip, { params }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await rival.call(listCarrierTrips, { query: {} })).items).toEqual([]);

  await carrier.call(editTrip, { params, body: { fareMRU: 600 } });
  expect(
    await api.context.db.many(`SELECT actor_id, action, details FROM audit_log WHERE target_id = $1 ORDER BY id`, [
      trip.id,
    ]),
  ).toMatchObject([
    { action: 'trip.create' },
    { actorId: carrier.id, action: 'trip.edit', details: { fareMRU: { from: '500', to: '600' } } },
  ]);
});

it('a driver sees trips and moves them on, a clerk also delays them, and only a manager changes them', async () => {
  const allowedTo = async (level) => {
    const [member, { id, departAt }] = [await hire(api, carrier, level), await publishTrip(carrier)];
    const tries = {
      see: [getCarrierTrip],
      board: [setTripStatus, { status: 'boarding' }],
      delay: [delayTrip, { minutes: 20 }],
      edit: [editTrip, { fareMRU: 600 }],
      repeat: [repeatTrip, { weekdays: [1], until: dayOf(departAt) }],
      cancel: [cancelTrip],
    };
    const allowed = [];
    for (const [name, [call, body]] of Object.entries(tries))
      if (!(await member.attempt(call, { params: { id }, body })).code) allowed.push(name);
    return allowed.join(' ');
  };
  expect(await allowedTo('driver')).toBe('see board');
  expect(await allowedTo('clerk')).toBe('see board delay');
  expect(await allowedTo('manager')).toBe('see board delay edit repeat cancel');
});

it('a forgotten trip closes by itself, with no departure time made up', async () => {
  const trip = await publishTrip(carrier, { inMinutes: 10, durationMin: 60 });
  const status = async () => (await api.anonymous.call(getTrip, { params: { id: trip.id } })).status;
  await api.advance(429);
  expect(await status()).toBe('scheduled');
  await api.advance(2);
  expect(await status()).toBe('arrived');
  expect(await timesOf(trip.id)).toEqual({ departedAt: null, arrivedAt: null });
});
