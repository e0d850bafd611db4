import { gzipSync } from 'node:zlib';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import {
  compareTrips,
  getAlternatives,
  listDayFares,
  searchTrips,
  suggestRoutes,
} from '@intercity/core/contract/transport/search';
import { dayOf, instantAt, plusDays, plusMinutes } from '@intercity/core/rules/time';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const day = (ahead: number) => plusDays(dayOf(api.context.now()), ahead);
const seats = (count: number) => ({ rows: count, cols: 1, blocked: [] });

function publish(originCity: string, destCity: string, ahead: number, time: string, changes = {}) {
  return publishTrip(carrier, { originCity, destCity, departAt: instantAt(day(ahead), time), ...changes });
}

it('sorts as asked, totals the party, and puts trips without room last', async () => {
  const small = await publish('atar', 'choum', 2, '06:00', { fareMRU: 90, durationMin: 60, layout: seats(2) });
  const dear = await publish('atar', 'choum', 2, '07:00', { fareMRU: 1000, durationMin: 80 });
  const cheap = await publish('atar', 'choum', 2, '23:30', { fareMRU: '200.50', durationMin: 90 });
  const search = async (sort: string, pax: number) =>
    (await api.anonymous.call(searchTrips, { query: { origin: 'أطار', dest: 'Choûm', date: day(2), pax, sort } }))
      .items;

  expect(await search('price', 1)).toMatchObject([small, cheap, dear].map(({ id }) => ({ id })));
  expect(await search('duration', 3)).toMatchObject([dear, cheap, small].map(({ id }) => ({ id })));
  expect((await search('price', 3))[0]).toMatchObject({ totalMRU: '602', arriveAt: instantAt(day(3), '01:00') });
});

it('held seats count for their holder alone, until the hold lapses', async () => {
  const trip = await publish('atar', 'ouadane', 2, '07:00', { layout: seats(5) });
  const holder = await api.traveller();
  await holder.call(holdSeats, { body: { tripId: trip.id, seats: ['1A', '2A', '3A', '4A', '5A'] } });
  const query = { origin: 'atar', dest: 'ouadane', date: day(2), pax: 5 };

  expect((await holder.call(searchTrips, { query })).items[0]?.seatsLeft).toBe(5);
  expect((await holder.call(listDayFares, { query })).items[0]?.lowestFareMRU).toBe('500');
  expect((await api.anonymous.call(searchTrips, { query })).items[0]?.seatsLeft).toBe(0);
  await api.advance(11, { dueWork: false });
  expect((await api.anonymous.call(searchTrips, { query })).items[0]?.seatsLeft).toBe(5);
});

it('departed and cancelled trips are gone from the results and the comparison', async () => {
  const towns = { originCity: 'atar', destCity: 'akjoujt' };
  const leaving = await publishTrip(carrier, { ...towns, inMinutes: 5 });
  const cancelled = await publishTrip(carrier, { ...towns, inMinutes: 20 });
  const kept = await publishTrip(carrier, { ...towns, inMinutes: 30 });
  await carrier.call(cancelTrip, { params: { id: cancelled.id } });
  await api.advance(6, { dueWork: false });

  for (const { id, departAt } of [leaving, cancelled]) {
    const { items } = await api.anonymous.call(searchTrips, {
      query: { origin: 'atar', dest: 'akjoujt', date: dayOf(departAt) },
    });
    expect(items.map((trip) => trip.id)).not.toContain(id);
  }
  const { items } = await api.anonymous.call(compareTrips, {
    query: { ids: [leaving.id, cancelled.id, kept.id].join() },
  });
  expect(items).toMatchObject([{ id: kept.id, record: { onTimePercent: null } }]);
});

it('the day strip and the nearest days agree with a naive reading of the timetable', async () => {
  const anyTrip = fc.record({
    ahead: fc.integer({ min: 2, max: 20 }),
    time: fc.constantFrom('00:00', '12:00', '23:59'),
    fareMRU: fc.constantFrom(90, 500, 1000, 1200),
    room: fc.integer({ min: 1, max: 6 }),
  });
  const trips = fc.sample(anyTrip, { seed: 4, numRuns: 30 });
  for (const { ahead, time, fareMRU, room } of trips)
    await publish('rosso', 'boghe', ahead, time, { fareMRU, layout: seats(room) });

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 25 }), fc.integer({ min: 1, max: 7 }), async (start, pax) => {
      const open = trips.filter(({ room }) => room >= pax);
      const fareOn = (ahead: number) => {
        const fares = open.filter((trip) => trip.ahead === ahead).map(({ fareMRU }) => fareMRU);
        return { date: day(ahead), lowestFareMRU: fares.length > 0 ? String(Math.min(...fares)) : null };
      };
      const nearest = [...new Set(open.map(({ ahead }) => ahead))]
        .filter((ahead) => ahead !== start)
        .sort((first, second) => Math.abs(first - start) - Math.abs(second - start) || second - first)
        .slice(0, 3)
        .sort((first, second) => first - second);
      const query = { origin: 'rosso', dest: 'boghe', date: day(start), pax };

      const strip = await api.anonymous.call(listDayFares, { query });
      expect(strip.items).toEqual([0, 1, 2, 3, 4, 5, 6].map((offset) => fareOn(start + offset)));
      expect((await api.anonymous.call(getAlternatives, { query })).days).toEqual(nearest.map(fareOn));
    }),
    { seed: 4, numRuns: 25 },
  );
});

it('offers a change with a safe gap and room on both legs, also from the next day', async () => {
  const first = await publish('nouadhibou', 'nouakchott', 3, '07:00', { durationMin: 360, fareMRU: 700 });
  await publish('nouakchott', 'kiffa', 3, '14:29');
  await publish('nouakchott', 'kiffa', 3, '15:00', { layout: seats(1) });
  const second = await publish('nouakchott', 'kiffa', 3, '16:00', { fareMRU: 800 });
  await publish('nouakchott', 'kiffa', 3, '20:00', { fareMRU: 800 });

  for (const date of [day(3), day(2)])
    expect(
      await api.anonymous.call(getAlternatives, { query: { origin: 'NDB', dest: 'kiffa', date, pax: 2 } }),
    ).toMatchObject({
      days: [],
      connections: [{ first: { id: first.id }, second: { id: second.id }, gapMin: 180, totalMRU: '3000' }],
    });
});

it('suggests searched and booked routes, each on its first day with room', async () => {
  const traveller = await api.traveller();
  const soldOut = await publish('nema', 'oualata', 2, '07:00', { layout: seats(1) });
  await publish('nema', 'oualata', 4, '07:00', { fareMRU: 300 });
  await publish('nema', 'timbedra', 1, '07:00');
  await buyTicket(traveller, soldOut.id, ['1A']);

  expect(
    await traveller.call(suggestRoutes, { query: { origin: 'nema', date: day(0), searched: 'mbout:chami' } }),
  ).toEqual({
    recent: [
      { originCity: 'mbout', destCity: 'chami', date: null, lowestFareMRU: null },
      { originCity: 'nema', destCity: 'oualata', date: day(4), lowestFareMRU: '300' },
    ],
    popular: [{ originCity: 'nema', destCity: 'timbedra', date: day(1), lowestFareMRU: '500' }],
  });
  expect((await api.anonymous.call(suggestRoutes, { query: { origin: 'nema', date: day(0) } })).recent).toEqual([]);
});

it('thirty trips cost one query, and under 5 KB compressed', async () => {
  const carriers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => api.staff('carrier')));
  for (let index = 0; index < 30; index++)
    await publishTrip(carriers[index % carriers.length] ?? carrier, {
      destCity: 'aleg',
      departAt: plusMinutes(instantAt(day(5)), index * 47),
      durationMin: 200 + index,
      fareMRU: 300 + index * 7,
      amenities: ['usb', 'luggage'],
    });
  const spies = (['many', 'maybe', 'one', 'run'] as const).map((method) => vi.spyOn(api.context.db, method));
  const answer = await api.anonymous.call(searchTrips, { query: { origin: 'nouakchott', dest: 'aleg', date: day(5) } });

  expect(answer.items).toHaveLength(30);
  expect(spies.flatMap((spy) => spy.mock.calls)).toHaveLength(1);
  expect(gzipSync(JSON.stringify(answer)).length).toBeLessThan(5000);
  vi.restoreAllMocks();
});

it.each([{ dest: 'atlantis' }, { date: '2027-02-30' }, { pax: 10 }, { sort: 'colour' }])(
  'refuses %o',
  async (change) => {
    const query = { origin: 'atar', dest: 'choum', date: day(1), ...change };
    expect(await api.anonymous.attempt(searchTrips, { query })).toMatchObject({
      code: 'invalid_input',
      details: { fields: [{ path: Object.keys(change)[0] }] },
    });
  },
);
