import { getSeatMap, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { getCarrier } from '@intercity/core/contract/transport/carriers';
import {
  compareTrips,
  getAlternatives,
  listDayFares,
  searchTrips,
  suggestRoutes,
} from '@intercity/core/contract/transport/search';
import { delayTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { dayOf, instantAt, minutesBetween, plusDays } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { payOrder, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';
import { setSuspended } from '../../identity/organizations/organizations.service';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const TOWNS = ['nouakchott', 'boutilimit', 'aleg', 'kiffa', 'nema'];
const TO_NEMA = {
  destCity: 'nema',
  durationMin: 960,
  fareMRU: 1200,
  stops: [
    { city: 'boutilimit', afterMin: 120, fareMRU: 200 },
    { city: 'aleg', afterMin: 240, fareMRU: 300, place: 'Marché', placeAr: 'السوق' },
    { city: 'kiffa', afterMin: 540, fareMRU: 800 },
  ],
};
const PICKUP = { pickupZone: [...NOUAKCHOTT_PICKUP_ZONE], pickupFeeMRU: 100 };

// Each test has its own fortnight.
let firstDay = dayOf(api.context.now());
beforeEach(() => void (firstDay = plusDays(firstDay, 14)));
const day = (ahead = 0) => plusDays(firstDay, ahead);
const at = (time: string, ahead = 0) => instantAt(day(ahead), time);
const publish = (departAt: string, changes = {}) => publishTrip(carrier, { ...TO_NEMA, departAt, ...changes });
const ask = (call, origin: string, dest: string, more = {}) =>
  api.anonymous.call(call, { query: { origin, dest, date: day(), ...more } });
const search = async (origin: string, dest: string, more = {}) => (await ask(searchTrips, origin, dest, more)).items;
const delay = ({ id }, minutes: number, staff = carrier) =>
  staff.call(delayTrip, { params: { id }, body: { minutes } });

it('gives the day, times, fare and place of the passenger’s own stops, after midnight too', async () => {
  const fares = [{ origin: 'aleg', dest: 'kiffa', fareMRU: 550 }];
  const { id } = await publish(at('22:00'), { ...PICKUP, fares, luggageKg: 25 });
  const fromAleg = {
    ...{ id, departAt: at('02:00', 1), arriveAt: at('14:00', 1), durationMin: 720, fareMRU: '900', stopCount: 1 },
    ...{ departurePoint: 'Marché', departurePointAr: 'السوق', luggageKg: 25, pickupFeeMRU: null },
  };

  expect(await search('aleg', 'nema')).toEqual([]);
  expect(await search('aleg', 'nema', { date: day(1) })).toMatchObject([fromAleg]);
  expect(await search('aleg', 'kiffa', { date: day(1) })).toMatchObject([{ fareMRU: '550', stopCount: 0 }]);
  expect(await search('kiffa', 'aleg', { date: day(1) })).toEqual([]);
  expect(await search('nouakchott', 'aleg')).toMatchObject([
    { departurePoint: 'Carrefour Madrid', pickupFeeMRU: '100' },
  ]);
  expect((await ask(compareTrips, 'aleg', 'nema', { ids: id })).items).toMatchObject([{ ...fromAleg, via: ['kiffa'] }]);

  const nextDay = { date: day(1), lowestFareMRU: '900' };
  expect((await ask(listDayFares, 'aleg', 'nema')).items.filter(({ lowestFareMRU }) => lowestFareMRU)).toEqual([
    nextDay,
  ]);
  expect((await ask(getAlternatives, 'aleg', 'nema')).days).toEqual([nextDay]);
  expect((await ask(suggestRoutes, 'aleg', 'nema', { searched: 'aleg:nema' })).recent).toMatchObject([nextDay]);
  const page = await api.anonymous.call(getCarrier, {
    params: { id: carrier.orgId },
    query: { origin: 'aleg', dest: 'nema' },
  });
  expect(page.routes).toMatchObject([
    { originCity: 'aleg', nextDepartAt: at('02:00', 1), lowestFareMRU: '900' },
    { originCity: 'nouakchott', via: ['boutilimit', 'aleg', 'kiffa'], lowestFareMRU: '1200' },
  ]);
});

it('totals children at each carrier’s child fare, as the checkout does, and sorts by that total', async () => {
  const flat = await publish(at('07:00'), { fareMRU: 1100 });
  const family = await publish(at('08:00'), { fareMRU: '1235.50', childPercent: 50 });
  const party = { pax: 3, children: 2, infants: 1, sort: 'price' };

  expect(await search('aleg', 'nema', { pax: 3, sort: 'price' })).toMatchObject([
    { id: flat.id },
    { totalMRU: '2807' },
  ]);
  expect(await search('aleg', 'nema', party)).toMatchObject([
    { id: family.id, totalMRU: '1872' },
    { totalMRU: '2400' },
  ]);
  const traveller = await api.traveller();
  const { bookingId } = await traveller.call(holdSeats, {
    body: { tripId: family.id, seats: ['2A', '2B', '3A'], origin: 'aleg', dest: 'nema', children: 2, infants: 1 },
  });
  expect((await traveller.call(priceBooking, { body: { bookingId } })).totalMRU).toBe('1872');
});

it('offers no detour to a town that a coach drives to, and changes where two roads meet', async () => {
  const towards = { destCity: 'nouakchott', stops: [] };
  await publish(at('07:00'), { ...towards, originCity: 'aleg', durationMin: 240 });
  await publish(at('06:00'), {
    ...towards,
    originCity: 'boghe',
    durationMin: 300,
    stops: [{ city: 'aleg', afterMin: 60, fareMRU: 100 }],
  });
  await publish(at('22:00'));
  expect((await ask(getAlternatives, 'boghe', 'nema')).connections).toMatchObject([
    { first: { destCity: 'aleg' }, second: { departAt: at('02:00', 1) }, totalMRU: '1000' },
  ]);

  await publish(at('15:00'), { stops: [] });
  const { days, connections } = await ask(getAlternatives, 'aleg', 'nema');
  expect(days).toContainEqual({ date: day(1), lowestFareMRU: '900' });
  expect(connections).toEqual([]);
});

it('offers a change only if it holds at the expected times', async () => {
  const first = await publish(at('06:00'), {
    originCity: 'rosso',
    destCity: 'nouakchott',
    durationMin: 180,
    stops: [],
  });
  const second = await publish(at('11:00'));
  const gaps = async () => (await ask(getAlternatives, 'rosso', 'kiffa')).connections.map(({ gapMin }) => gapMin);

  expect(await gaps()).toEqual([120]);
  await delay(first, 45);
  expect(await gaps()).toEqual([]);
  await delay(second, 30);
  expect(await gaps()).toEqual([105]);
});

it('leaves a suspended carrier out of every list, until it is restored', async () => {
  const other = await api.staff('carrier');
  const { id, departAt } = await publishTrip(other, { originCity: 'atar', destCity: 'choum' });
  const date = dayOf(departAt);
  const counts = async () =>
    [
      await search('atar', 'choum', { date }),
      (await ask(compareTrips, 'atar', 'choum', { ids: id })).items,
      (await ask(listDayFares, 'atar', 'choum', { date })).items.filter(({ lowestFareMRU }) => lowestFareMRU),
      (await ask(getAlternatives, 'atar', 'choum')).days,
      (await ask(suggestRoutes, 'atar', 'choum', { date })).popular,
      (await api.anonymous.call(getCarrier, { params: { id: other.orgId }, query: { origin: 'atar', dest: 'choum' } }))
        .routes,
    ].map(({ length }) => length);

  await setSuspended(api.context, other.orgId, true);
  expect(await counts()).toEqual([0, 0, 0, 0, 0, 0]);
  await setSuspended(api.context, other.orgId, false);
  expect(await counts()).toEqual([1, 1, 1, 1, 1, 1]);
});

it('seats left and the seat map agree with a count of every seat on every leg', async () => {
  const SEATS = ['1A', '2A', '3A', '4A'];
  const pairs = TOWNS.flatMap((_, from) => TOWNS.flatMap((_, to) => (from < to ? { from, to } : [])));
  const anySale = fc.record({
    pair: fc.constantFrom(...pairs),
    seats: fc.subarray(SEATS, { minLength: 1, maxLength: 2 }),
    fate: fc.constantFrom('paid', 'paid', 'held', 'lapses'),
  });
  let trips = 0;

  const holdsToTheCount = fc.asyncProperty(fc.array(anySale, { minLength: 3, maxLength: 8 }), async (sales) => {
    const seller = await api.staff('carrier');
    const date = day(trips++);
    const trip = await publishTrip(seller, {
      ...TO_NEMA,
      departAt: instantAt(date, '06:00'),
      layout: { rows: 4, cols: 1 },
    });
    let taken: { seat: string; leg: number; holder?: string }[] = [];
    const freeSeats = ({ from, to }, viewer = 'a visitor') =>
      SEATS.filter(
        (code) => !taken.some(({ seat, leg, holder }) => seat === code && leg >= from && leg < to && holder !== viewer),
      );

    let buyer;
    for (const { pair, seats, fate } of sales) {
      buyer = await api.traveller();
      const body = { tripId: trip.id, seats, origin: TOWNS[pair.from], dest: TOWNS[pair.to] };
      const hold = await buyer.attempt(holdSeats, { body });
      expect(hold.code).toBe(seats.every((seat) => freeSeats(pair).includes(seat)) ? undefined : 'seat_taken');
      if (hold.code) continue;
      for (let leg = pair.from; leg < pair.to; leg++)
        for (const seat of seats) taken.push({ seat, leg, holder: fate === 'paid' ? undefined : buyer.id });
      if (fate === 'paid')
        await payOrder(buyer, await buyer.call(priceBooking, { body: { bookingId: hold.body.bookingId } }));
      if (fate === 'lapses') {
        await api.advance(11, { dueWork: false });
        taken = taken.filter(({ holder }) => !holder);
      }
    }

    for (const pair of pairs) {
      const query = { origin: TOWNS[pair.from], dest: TOWNS[pair.to], date };
      const map = await api.anonymous.call(getSeatMap, { params: { id: trip.id }, query });
      expect(map.seats.filter(({ state }) => state === 'free').map(({ code }) => code)).toEqual(freeSeats(pair));
      for (const viewer of [api.anonymous, buyer])
        expect((await viewer.call(searchTrips, { query })).items).toMatchObject([
          { id: trip.id, seatsLeft: freeSeats(pair, viewer.id).length },
        ]);
    }
  });
  await fc.assert(holdsToTheCount, { seed: 14, numRuns: 12 });
}, 60_000);

it('keeps a later stop on sale while the coach is on its way, until its expected time, past midnight too', async () => {
  const reach = (instant: string) => api.advance(minutesBetween(api.context.now(), instant), { dueWork: false });
  await reach(at('19:20'));
  const staff = await api.staff('carrier');
  const { id } = await publishTrip(staff, { ...TO_NEMA, ...PICKUP, departAt: at('19:30') });
  expect(await search('nouakchott', 'nema')).toMatchObject([{ id, pickupFeeMRU: null }]);

  await delay(await staff.call(setTripStatus, { params: { id }, body: { status: 'en_route' } }), 60, staff);
  const late = [{ id, departAt: at('23:30'), delayMin: 60 }];
  expect(await search('nouakchott', 'nema')).toEqual([]);
  expect(await search('aleg', 'nema')).toMatchObject(late);

  await reach(at('00:10', 1));
  expect(await search('boutilimit', 'nema')).toEqual([]);
  expect(await search('aleg', 'nema', { date: day(1) })).toMatchObject(late);
  await reach(at('00:31', 1));
  expect(await search('aleg', 'nema', { date: day(1) })).toEqual([]);
  expect(await search('kiffa', 'nema', { date: day(1) })).toMatchObject([{ id }]);
});
