import { listStaffActions } from '@intercity/core/contract/sales/history';
import {
  cancelTrip,
  editTrip,
  getCarrierTrip,
  listCarrierTrips,
  previewTripEdit,
  repeatTrip,
} from '@intercity/core/contract/transport/timetable';
import { dayOf, daysApart, instantAt, plusDays, plusMinutes, timeOf } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { passengerOn } from '../../../../testing/passengers';
import { publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const FIRST_DAY = plusDays(dayOf(api.context.now()), 3);

/** A new carrier's daily trip at 07:00, on five days. */
async function dailySeries(fields = {}) {
  const staff = await api.staff('carrier');
  const first = await publishTrip(staff, { ...WITH_STOPS, departAt: instantAt(FIRST_DAY, '07:00'), ...fields });
  const list = async (query = {}) => (await staff.call(listCarrierTrips, { query: { view: 'all', ...query } })).items;
  const send = (call, { id }, body) => staff.attempt(call, { params: { id }, body });
  const repeat = (trip, days) => send(repeatTrip, trip, { weekdays: EVERY_DAY, until: plusDays(FIRST_DAY, days) });
  await repeat(first, 4);
  return { staff, first, list, send, repeat, trips: await list() };
}

const timetable = (trips) => trips.map(({ departAt }) => `${daysApart(FIRST_DAY, departAt)} ${timeOf(departAt)}`);

it('each copy has the stops, fares, places, child fare and luggage of the first', async () => {
  const fares = [{ origin: 'boutilimit', dest: 'aleg', fareMRU: '250' }];
  const fields = { fares, childPercent: 50, luggageKg: 25, departurePoint: 'Ksar', departurePointAr: 'لكصر' };
  const { first, send, trips } = await dailySeries(fields);
  expect((await send(getCarrierTrip, trips[4])).body).toMatchObject({ ...fields, stops: first.stops });
  const { ticket } = await passengerOn(api, trips[4].id, ['3A'], { origin: 'boutilimit', dest: 'aleg' });
  expect(ticket).toMatchObject({ totalMRU: '250', startsAt: plusMinutes(trips[4].departAt, 130) });
});

it('extending a series adds only new days: a cancelled one stays cancelled, and a moved one runs once', async () => {
  const { list, send, repeat, trips } = await dailySeries();
  await send(cancelTrip, trips[2]);
  await send(editTrip, trips[3], { departAt: plusMinutes(trips[3].departAt, 30) });
  expect((await repeat(trips[1], 6)).body).toEqual({ created: 2 });
  expect(timetable(await list({ view: 'open' }))).toEqual([
    '0 07:00',
    '1 07:00',
    '3 07:30',
    '4 07:00',
    '5 07:00',
    '6 07:00',
  ]);
});

it.skipIf(!hasPostgres)('two managers who extend one series at once add each day once', async () => {
  const { list, repeat, trips } = await dailySeries();
  await Promise.all(trips.map((trip) => repeat(trip, 9)));
  expect(await list()).toHaveLength(10);
});

it('a series cannot grow past a year of trips', async () => {
  const { list, repeat, trips } = await dailySeries({ stops: [] });
  const onDay = async (days) => (await list({ from: plusDays(FIRST_DAY, days) }))[0];
  await repeat(trips[0], 180);
  await repeat(await onDay(180), 360);
  expect((await repeat(await onDay(360), 366)).code).toBe('series_too_long');
  expect((await repeat(await onDay(360), 365)).body).toEqual({ created: 5 });
});

it('an edit of a trip and those that follow is counted first, spares the earlier ones, and names its author on each', async () => {
  const { staff, list, send, trips } = await dailySeries();
  const [earlier, later] = [
    await passengerOn(api, trips[0].id, ['3A']),
    await passengerOn(api, trips[4].id, ['3A', '3B']),
  ];
  await send(cancelTrip, trips[2]);
  const edit = { following: true, fareMRU: 950, departAt: plusMinutes(trips[1].departAt, 90) };
  expect((await send(previewTripEdit, trips[1], edit)).body).toMatchObject({
    tripCount: 3,
    passengerCount: 2,
    toldCount: 2,
    freedCount: 2,
  });

  await send(editTrip, trips[1], edit);
  expect(timetable(await list())).toEqual(['0 07:00', '1 08:30', '2 07:00', '3 08:30', '4 08:30']);
  expect((await list()).map(({ fareMRU }) => fareMRU)).toEqual(['900', '950', '900', '950', '950']);
  expect([await earlier.news('trip_moved'), await later.news('trip_moved')]).toEqual([
    [],
    [expect.stringContaining('08:30')],
  ]);
  expect((await send(listStaffActions, trips[4])).body.items).toMatchObject([{ action: 'trip.edit', by: staff.phone }]);
});

it('a series that moves to the next day is extended from its new last day', async () => {
  const { list, send, repeat, trips } = await dailySeries();
  await send(editTrip, trips[3], { following: true, departAt: instantAt(plusDays(FIRST_DAY, 4), '01:00') });
  await repeat(trips[3], 6);
  expect(timetable(await list()).slice(2)).toEqual(['2 07:00', '4 01:00', '5 01:00', '6 01:00']);
});

it('a series edit that one trip’s tickets forbid changes no trip, and names that one', async () => {
  const { first, send, trips } = await dailySeries();
  await passengerOn(api, trips[3].id, ['3A'], { origin: 'aleg' });
  expect(await send(editTrip, first, { following: true, stops: [] })).toMatchObject({
    code: 'towns_locked',
    details: { originCity: 'aleg', departAt: plusMinutes(trips[3].departAt, 230) },
  });
  expect((await send(getCarrierTrip, first)).body.stops).toEqual(first.stops);
});

it('cancelling a trip and those that follow refunds them all, unless there are more passengers than were shown', async () => {
  const { list, send, trips } = await dailySeries();
  const passenger = await passengerOn(api, trips[3].id, ['3A', '3B']);
  expect((await send(getCarrierTrip, trips[2])).body).toMatchObject({
    passengerCount: 0,
    following: { tripCount: 2, passengerCount: 2, lastDay: plusDays(FIRST_DAY, 4) },
  });
  const newcomer = await passengerOn(api, trips[4].id, ['3A']);
  const cancel = (expectedPassengers) =>
    send(cancelTrip, trips[2], { following: true, expectedTrips: 3, expectedPassengers });
  expect(await cancel(2)).toMatchObject({ code: 'trip_changed', details: { passengerCount: 3 } });

  expect([(await cancel(3)).status, (await cancel(3)).status]).toEqual([200, 200]);
  expect(timetable(await list({ view: 'open' }))).toEqual(['0 07:00', '1 07:00']);
  expect([(await passenger.readTicket()).refundedMRU, (await newcomer.readTicket()).refundedMRU]).toEqual([
    '1800',
    '900',
  ]);
});

it('trips are found by their day, and by any two of their towns in order', async () => {
  const { staff, list, trips } = await dailySeries();
  const day = plusDays(FIRST_DAY, 2);
  const other = await publishTrip(staff, { departAt: instantAt(day, '23:59') });
  const found = async (query) => (await list({ from: day, until: day, ...query })).map(({ id }) => id);
  expect(await found({})).toEqual([trips[2].id, other.id]);
  expect(await found({ dest: 'نواذيبو' })).toEqual([other.id]);
  expect(await found({ origin: 'Boutilimit', dest: 'aleg' })).toEqual([trips[2].id]);
  expect(await found({ origin: 'aleg', dest: 'boutilimit' })).toEqual([]);
  expect(await found({ origin: 'kiffa' })).toEqual([]);
});
