import {
  cancelBooking,
  getBooking,
  holdSeats,
  priceBooking,
  type Booking,
} from '@intercity/core/contract/transport/bookings';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import { getAgenda, getJourney, listOrders, type Journey } from '@intercity/core/contract/journeys/journeys';
import { getOffers, getPartyVehicle, listReplacements } from '@intercity/core/contract/journeys/offers';
import { pickUpRental, returnRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { cancelTrip, editTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { journeyTotals, journeyTowns } from '@intercity/core/rules/journeys/journey';
import { journeyAdvice } from '@intercity/core/rules/journeys/journey-advice';
import { adviceKey, mostPressing } from '@intercity/core/rules/journeys/urgent-needs';
import { dayOf, instantAt, minutesBetween, plusDays, plusMinutes } from '@intercity/core/rules/time';
import { describe, expect, it } from 'vitest';
import { bookSeats, payOrder, publishTrip } from '../../../testing/purchases';
import { askForVehicle, rentVehicle } from '../../../testing/rentals';
import { startTestApi, type TestUser } from '../../../testing/test-api';
import { publishVehicle } from '../../../testing/vehicles';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const agency = await api.staff('agency');

const now = (): string => api.context.now();
const at = (inDays: number, time: string): string => instantAt(plusDays(dayOf(now()), inDays), time);
const advanceTo = (instant: string): Promise<void> => api.advance(Math.ceil(minutesBetween(now(), instant)));
const ids = (items: { id: string }[]): string[] => items.map(({ id }) => id);

/** Six hours, at 500 MRU a seat. */
const trip = (originCity: string, destCity: string, departAt: string, changes = {}): Promise<Trip> =>
  publishTrip(carrier, { originCity, destCity, departAt, durationMin: 360, ...changes });

async function buy(
  traveller: TestUser,
  { id: tripId }: Trip,
  link: JourneyLink = {},
  seats = ['3A', '3B'],
): Promise<Booking> {
  const { bookingId } = await traveller.call(holdSeats, { body: { tripId, seats, ...link } });
  const booking = await traveller.call(priceBooking, { body: { bookingId: String(bookingId), usePoints: false } });
  await payOrder(traveller, booking);
  return traveller.call(getBooking, { params: { id: booking.id } });
}

const journeyOf = (traveller: TestUser, { id }: { id: string }): Promise<Journey> =>
  traveller.call(getJourney, { params: { id } });
const offersOf = (traveller: TestUser, { id }: { id: string }, query = {}) =>
  traveller.call(getOffers, { params: { id }, query });
const adviceOf = async (traveller: TestUser, order: { id: string }) =>
  journeyAdvice(await journeyOf(traveller, order), now()).map(({ cause, booking, effects }) => ({
    cause,
    about: booking.id,
    effects: effects.map(({ order: { id }, kind }) => [id, kind]),
  }));
const needOf = async (traveller: TestUser, read: string[] = []) =>
  mostPressing(await traveller.call(getAgenda), now(), read)?.need;

/** Out on day 3 from 07:00 to 13:00, a vehicle from 13:00 for a day, and back on day 4 at 15:00. */
async function roundTrip(city: string): Promise<{ traveller: TestUser; out: Booking; rental: Rental; back: Booking }> {
  const traveller = await api.traveller();
  const out = await buy(traveller, await trip('nouakchott', city, at(3, '07:00')));
  const vehicle = await publishVehicle(agency, { city });
  const period = { start: at(3, '13:00'), end: at(4, '13:00') };
  const rental = await rentVehicle(traveller, agency, vehicle.id, { ...period, usePoints: false, fromOrderId: out.id });
  const back = await buy(traveller, await trip(city, 'nouakchott', at(4, '15:00')), { fromOrderId: rental.id });
  return { traveller, out, rental, back };
}

describe('journeys', () => {
  it('orders made from one another form one timeline with one total, which no one else can read or join', async () => {
    const { traveller, out, rental, back } = await roundTrip('atar');
    const journey = await journeyOf(traveller, back);
    expect(ids(journey.orders)).toEqual([out.id, rental.id, back.id]);
    expect(journeyTowns(journey)).toEqual(['nouakchott', 'atar', 'nouakchott']);
    expect(journeyTotals(journey)).toEqual({ totalMRU: '5000', toPayMRU: '0', refundedMRU: '0' });
    expect((await traveller.call(getAgenda)).journeys).toEqual([journey]);

    const stranger = await api.traveller();
    for (const call of [getJourney, getOffers, listReplacements])
      expect((await stranger.attempt(call, { params: { id: out.id } })).status).toBe(404);
    const own = await buy(stranger, await trip('atar', 'choum', at(5, '08:00')), { fromOrderId: out.id });
    expect(await journeyOf(stranger, own)).toMatchObject({ id: own.id, orders: [{ id: own.id }] });
    expect(await journeyOf(traveller, out)).toEqual(journey);
  });

  it('a paid first leg leads to the second, also after its hold was retaken, and stops once that is booked', async () => {
    const traveller = await api.traveller();
    const first = await trip('nouadhibou', 'nouakchott', at(3, '07:00'));
    const second = await trip('nouakchott', 'kiffa', at(3, '16:00'));
    const lapsed = await traveller.call(holdSeats, {
      body: { tripId: first.id, seats: ['3A'], thenTripId: second.id },
    });
    await api.advance(11);
    const leg = await buy(traveller, first, { fromOrderId: String(lapsed.bookingId) });
    const journey = await journeyOf(traveller, leg);
    expect(journey).toMatchObject({ orders: [{ id: leg.id }], nextLeg: { id: second.id, pax: 2, isOnSale: true } });
    expect(await needOf(traveller)).toBe('next_leg');
    expect(await offersOf(traveller, leg)).toEqual({ vehicles: null, there: null, back: null });

    const onward = await buy(traveller, second, { fromOrderId: leg.id });
    expect(await journeyOf(traveller, journey)).toMatchObject({
      orders: [{ id: leg.id }, { id: onward.id }],
      nextLeg: null,
    });
    expect((await offersOf(traveller, onward)).back).toMatchObject({ origin: 'kiffa', dest: 'nouadhibou' });
  });

  it('a second leg that does not leave from where the first arrives is left out', async () => {
    const traveller = await api.traveller();
    const elsewhere = await trip('rosso', 'aleg', at(4, '07:00'));
    const booking = await buy(traveller, await trip('nouakchott', 'boghe', at(3, '07:00')), {
      thenTripId: elsewhere.id,
    });
    expect(await traveller.call(getAgenda)).toMatchObject({
      upcoming: [{ id: booking.id, journeyId: null }],
      journeys: [],
    });
  });
});

describe('advice', () => {
  it('a cancelled trip strands what follows, ranks the trips that fit first, and is settled by one of them', async () => {
    const { traveller, out, rental, back } = await roundTrip('zouerat');
    const tooLate = await trip('nouakchott', 'zouerat', at(3, '08:00'));
    const inTime = await trip('nouakchott', 'zouerat', at(2, '22:00'));
    await trip('nouakchott', 'zouerat', at(3, '06:00'), { layout: { rows: 1, cols: 1 } });
    await carrier.call(cancelTrip, { params: { id: out.tripId } });

    expect(await adviceOf(traveller, back)).toEqual([
      {
        cause: 'cancelled',
        about: out.id,
        effects: [
          [rental.id, 'stranded'],
          [back.id, 'stranded'],
        ],
      },
    ]);
    expect(journeyTotals(await journeyOf(traveller, out))).toMatchObject({ totalMRU: '4000', refundedMRU: '1000' });
    expect(await needOf(traveller)).toBe('rearrange');
    expect(ids((await traveller.call(listReplacements, { params: { id: out.id } })).trips)).toEqual([
      inTime.id,
      tooLate.id,
    ]);

    const late = await buy(traveller, tooLate, { fromOrderId: out.id });
    expect(await adviceOf(traveller, out)).toEqual([
      { cause: 'replaced', about: late.id, effects: [[rental.id, 'missed']] },
    ]);
    await traveller.call(cancelBooking, { params: { id: late.id }, body: {} });
    await buy(traveller, inTime, { fromOrderId: out.id });
    expect(await adviceOf(traveller, out)).toEqual([]);
  });

  it('a moved trip names only the orders that it now misses or cuts short', async () => {
    const { traveller, out, rental, back } = await roundTrip('tidjikja');
    const move = (booking: Booking, departAt: string) =>
      carrier.call(editTrip, { params: { id: booking.tripId }, body: { departAt } });
    await move(out, at(3, '06:00'));
    expect(await adviceOf(traveller, out)).toEqual([{ cause: 'moved', about: out.id, effects: [] }]);
    const read = journeyAdvice(await journeyOf(traveller, out), now()).map(adviceKey);
    expect([await needOf(traveller), await needOf(traveller, read)]).toEqual(['rearrange', undefined]);

    await move(out, at(3, '14:00'));
    await move(back, at(4, '09:00'));
    expect(await adviceOf(traveller, out)).toEqual([
      { cause: 'moved', about: out.id, effects: [[rental.id, 'missed']] },
      { cause: 'moved', about: back.id, effects: [[rental.id, 'overrun']] },
    ]);
  });

  it('a single ticket whose trip is cancelled gets advice too', async () => {
    const traveller = await api.traveller();
    const booking = await buy(traveller, await trip('nouakchott', 'kaedi', at(3, '07:00')));
    await carrier.call(cancelTrip, { params: { id: booking.tripId } });
    expect(await traveller.call(getAgenda)).toMatchObject({ upcoming: [], journeys: [{ id: booking.id }] });
    expect(await needOf(traveller)).toBe('rearrange');
  });
});

describe('offers', () => {
  it('a ticket offers the vehicles that are free on arrival and hold the party, and then the trips after the rental', async () => {
    const traveller = await api.traveller();
    const city = 'chinguetti';
    const seats = ['3A', '3B', '4A', '4B', '5A'];
    const out = await buy(traveller, await trip('nouakchott', city, at(3, '07:10')), {}, seats);
    const [early, late] = [
      await trip(city, 'nouakchott', at(4, '08:00')),
      await trip(city, 'nouakchott', at(5, '08:00')),
    ];
    const free = await publishVehicle(agency, { city });
    await publishVehicle(agency, { city, dayRateMRU: 4000 });
    await publishVehicle(agency, { city, type: 'car', seats: 4, dayRateMRU: 1000 });
    const taken = await publishVehicle(agency, { city, dayRateMRU: 2000 });
    await askForVehicle(await api.traveller(), taken.id, { start: at(4, '10:00'), end: at(5, '10:00') });

    const period = { start: at(3, '13:30'), end: at(4, '13:30') };
    const offers = await offersOf(traveller, out);
    expect(offers.vehicles).toEqual({
      city,
      ...period,
      minSeats: 5,
      types: [{ type: '4x4', count: 2, fromDayMRU: '3000', photo: null }],
    });
    expect(offers.back).toMatchObject({ pax: 5, trips: [{ id: early.id, totalMRU: '2500' }, { id: late.id }] });

    await askForVehicle(traveller, free.id, { ...period, fromOrderId: out.id });
    expect(await offersOf(traveller, out)).toMatchObject({ vehicles: null, back: { trips: [{ id: late.id }] } });
    const back = await buy(traveller, late, { fromOrderId: out.id });
    for (const order of [out, back])
      expect(await offersOf(traveller, order)).toEqual({ vehicles: null, there: null, back: null });
  });

  it('a rental in another town offers the trips that arrive before its start and leave after its end', async () => {
    const traveller = await api.traveller();
    const city = 'nema';
    const [dayBefore, inTime] = [await trip('kiffa', city, at(2, '07:00')), await trip('kiffa', city, at(3, '06:00'))];
    await trip('kiffa', city, at(3, '06:01'));
    await trip(city, 'kiffa', at(4, '11:00'));
    const after = await trip(city, 'kiffa', at(4, '13:00'));
    const vehicle = await publishVehicle(agency, { city });
    const rental = await askForVehicle(traveller, vehicle.id, { start: at(3, '12:00'), end: at(4, '12:00') });

    const { there, back } = await offersOf(traveller, rental, { home: 'kiffa' });
    expect([ids(there?.trips ?? []), ids(back?.trips ?? [])]).toEqual([[inTime.id, dayBefore.id], [after.id]]);
    expect(await offersOf(traveller, rental, { home: city })).toMatchObject({ there: null, back: null });
    await buy(traveller, after, { fromOrderId: rental.id });
    expect(await offersOf(traveller, rental)).toMatchObject({ there: { origin: 'kiffa', pax: 2 }, back: null });
  });

  it('a party is offered the cheapest vehicle with a driver that also seats the driver', async () => {
    const city = 'selibaby';
    await publishVehicle(agency, { city, seats: 5, dayRateMRU: 1000 });
    await publishVehicle(agency, { city, seats: 9, dayRateMRU: 1000, driverOption: 'self' });
    const van = await publishVehicle(agency, { city, seats: 9, dayRateMRU: 3001 });
    await publishVehicle(agency, { city, seats: 9, dayRateMRU: 5000 });
    const ask = (pax: number) =>
      api.anonymous.call(getPartyVehicle, { query: { origin: city, date: dayOf(at(3, '08:00')), pax } });
    expect((await ask(5)).offer).toMatchObject({ vehicleId: van.id, perDayMRU: '4001', perPersonMRU: '800' });
    expect((await ask(9)).offer).toBeNull();
  });

  it('late in the evening that vehicle is for the next morning, and not for the middle of the night', async () => {
    await publishVehicle(agency, { city: 'bassikounou' });
    await advanceTo(at(1, '22:00'));
    const { offer } = await api.anonymous.call(getPartyVehicle, {
      query: { origin: 'bassikounou', date: dayOf(now()) },
    });
    expect(offer?.start).toBe(at(1, '08:00'));
  });
});

describe('one list of orders', () => {
  it('pages both kinds by date, and expired holds do not bury them', async () => {
    const { traveller, out, rental, back } = await roundTrip('akjoujt');
    const list = async (query: object) => ids((await traveller.call(listOrders, { query })).items);
    const first = await traveller.call(listOrders, { query: { limit: 2 } });
    expect(first.items).toMatchObject([
      { id: out.id, journeyId: out.id },
      { id: rental.id, journeyId: out.id },
    ]);
    expect(await list({ cursor: String(first.nextCursor) })).toEqual([back.id]);
    expect(await list({ kind: 'rental' })).toEqual([rental.id]);

    await traveller.call(cancelBooking, { params: { id: back.id }, body: {} });
    const later = await trip('nouakchott', 'akjoujt', at(9, '07:00'));
    const holds: string[] = [];
    for (const seat of ['3A', '4A', '5A']) {
      holds.push((await bookSeats(traveller, later.id, [seat])).id);
      await api.advance(11, { dueWork: false });
    }
    expect(await list({ when: 'past' })).toEqual([holds[2], back.id]);
    await api.advance(24 * 60);
    expect(await list({ when: 'past' })).toEqual([back.id]);
  });

  it('Home follows a journey from paying to returning the vehicle, and a late coach stays upcoming', async () => {
    const { traveller, out, rental, back } = await roundTrip('aleg');
    const upcoming = async () => ids((await traveller.call(getAgenda)).upcoming);
    expect(await needOf(traveller)).toBeUndefined();
    await bookSeats(traveller, back.tripId, ['6A']);
    expect(await needOf(traveller)).toBe('pay');
    await advanceTo(plusMinutes(out.startsAt, -45));
    expect(await needOf(traveller)).toBe('board');
    await carrier.call(setTripStatus, { params: { id: out.tripId }, body: { status: 'en_route' } });
    expect(await needOf(traveller)).toBe('track');
    await advanceTo(plusMinutes(out.endsAt, 60));
    expect(await upcoming()).toEqual([out.id, rental.id, back.id]);
    await carrier.call(setTripStatus, { params: { id: out.tripId }, body: { status: 'arrived' } });
    expect(await needOf(traveller)).toBe('collect');
    await agency.call(pickUpRental, { params: { id: rental.id } });
    await advanceTo(plusMinutes(rental.end, -60));
    expect(await needOf(traveller)).toBe('return');
    await advanceTo(plusMinutes(back.endsAt, 1));
    expect(await upcoming()).toEqual([rental.id]);
    await agency.call(returnRental, { params: { id: rental.id } });
    expect(ids((await traveller.call(listOrders, { query: { when: 'past' } })).items)).toEqual([
      back.id,
      rental.id,
      out.id,
    ]);
  });
});
