import { getPartyVehicle } from '@intercity/core/contract/journeys/offers';
import { delayTrip } from '@intercity/core/contract/transport/timetable';
import { dayOf } from '@intercity/core/rules/time';
import { describe, expect, it } from 'vitest';
import { buy, ids, offersOf, startJourneyScene } from '../../../../testing/journeys';
import { askForVehicle } from '../../../../testing/rentals';
import { publishVehicle } from '../../../../testing/vehicles';

const { advanceTo, agency, api, at, carrier, now, trip } = await startJourneyScene();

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
      expect(await offersOf(traveller, order)).toEqual({
        vehicles: null,
        shorterVehicles: null,
        there: null,
        onward: null,
        back: null,
      });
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

  it('a stay of 24 hours and a half is offered for one day as well as for two', async () => {
    const traveller = await api.traveller();
    const out = await buy(traveller, await trip('nouakchott', 'atar', at(3, '07:00')));
    await buy(traveller, await trip('atar', 'nouakchott', at(4, '14:00')), { fromOrderId: out.id });
    await publishVehicle(agency, { city: 'atar' });
    expect(await offersOf(traveller, out)).toMatchObject({
      vehicles: { start: at(3, '13:00'), end: at(4, '13:30') },
      shorterVehicles: { start: at(3, '13:00'), end: at(4, '13:00'), types: [{ fromDayMRU: '3000' }] },
    });
  });

  it('a trip is offered by the times at which it is expected, and not by those published', async () => {
    const traveller = await api.traveller();
    const [inTime, delayed] = [
      await trip('nouakchott', 'kaedi', at(1, '04:00')),
      await trip('nouakchott', 'kaedi', at(1, '05:00')),
    ];
    await carrier.call(delayTrip, { params: { id: delayed.id }, body: { minutes: 90 } });
    const vehicle = await publishVehicle(agency, { city: 'kaedi' });
    const rental = await askForVehicle(traveller, vehicle.id, { start: at(1, '12:00'), end: at(2, '12:00') });
    expect(ids((await offersOf(traveller, rental)).there?.trips ?? [])).toEqual([inTime.id]);
  });

  it('a party’s vehicle may leave town, and its price covers every day and kilometre until it is back', async () => {
    const city = 'nouadhibou';
    const van = (dayRateMRU: number, terms: object) => publishVehicle(agency, { city, seats: 9, dayRateMRU, terms });
    await van(500, { outOfTown: false });
    await van(600, {});
    await van(700, { outOfTown: true, kmPerDay: 10 });
    const metered = await van(2000, { outOfTown: true, kmPerDay: 200, extraKmMRU: 10 });
    const unlimited = await van(3000, { outOfTown: true, kmPerDay: 0 });
    const query = { origin: city, dest: 'nouakchott', date: dayOf(at(3, '08:00')), pax: 4 };
    const ask = async (more = {}) =>
      (await api.anonymous.call(getPartyVehicle, { query: { ...query, ...more } })).offer;
    expect(await ask()).toMatchObject({
      vehicleId: unlimited.id,
      end: at(5, '08:00'),
      totalMRU: '8000',
      perPersonMRU: '2000',
    });
    // Four days include 800 of the 940 km.
    expect(await ask({ returnDate: dayOf(at(6, '08:00')) })).toMatchObject({
      vehicleId: metered.id,
      end: at(7, '08:00'),
      extraKmMRU: '1400',
      totalMRU: '13400',
      perPersonMRU: '3350',
    });
  });
});
