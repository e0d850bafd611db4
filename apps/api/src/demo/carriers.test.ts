import { getVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { listDayFares, searchTrips } from '@intercity/core/contract/transport/search';
import { roadBetween } from '@intercity/core/rules/roads';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { itineraryProblem } from '@intercity/core/rules/transport/itinerary';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { transact } from '../kernel/context';
import { SELECT_TRIPS } from '../modules/transport/trips/trips.service';
import { demoCarriers } from './carriers';

const api = await startTestApi();
await transact(api.context, async (tx) => {
  await demoCarriers.seed?.(tx);
  await demoCarriers.topUp?.(tx);
});
const day = (ahead: number) => plusDays(dayOf(api.context.now()), ahead);
const trips = await api.context.db.many(`${SELECT_TRIPS} WHERE t.status = 'scheduled'`);
const ARABIC = /^[\p{Script=Arabic}\p{M}، ]+$/u;

it('sells all 55 pairs of towns from Nouakchott to Néma, each way, on every day of four weeks', async () => {
  const { towns } = roadBetween('nouakchott', 'nema');
  const routes = towns.flatMap((origin) => towns.flatMap((dest) => (origin === dest ? [] : { origin, dest })));
  expect(routes).toHaveLength(110);
  for (const route of routes) {
    const weeks = await Promise.all(
      [1, 8, 15, 22].map((ahead) =>
        api.anonymous.call(listDayFares, { query: { ...route, date: day(ahead), pax: 9 } }),
      ),
    );
    const daysOnSale = weeks.flatMap(({ items }) => items).filter(({ lowestFareMRU }) => lowestFareMRU).length;
    expect({ ...route, daysOnSale }).toEqual({ ...route, daysOnSale: 28 });
  }
}, 60_000);

it('has three carriers or more from Nouakchott to Nouadhibou each day, and stops on the other roads', async () => {
  const carriersOn = async (origin: string, dest: string, date: string) => {
    const { items } = await api.anonymous.call(searchTrips, { query: { origin, dest, date } });
    return new Set(items.map(({ carrier }) => carrier.id)).size;
  };
  for (let ahead = 1; ahead < 30; ahead++)
    expect(await carriersOn('nouakchott', 'nouadhibou', day(ahead))).toBeGreaterThanOrEqual(3);
  for (const route of ['chami nouadhibou', 'akjoujt choum', 'boghe mbout', 'moudjeria aleg'])
    expect(await carriersOn(...route.split(' '), day(2)), route).toBeGreaterThan(0);
});

it('publishes only trips that a carrier could, with every name and place in Arabic too', () => {
  expect(trips.filter((trip) => itineraryProblem(trip))).toEqual([]);
  const names = trips.flatMap(({ carrier, departurePointAr, stops }) => [
    carrier.nameAr,
    departurePointAr,
    ...stops.map(({ placeAr }) => placeAr),
  ]);
  expect(names.length).toBeGreaterThan(1000);
  expect(names.filter((name) => !ARABIC.test(name))).toEqual([]);
});

it('serves the logos of the carriers that have one', async () => {
  const logos = new Set(trips.flatMap(({ carrier }) => carrier.logo ?? []));
  expect(logos.size).toBe(5);
  for (const id of logos) {
    const file = await api.anonymous.call(getVehiclePhoto, { params: { id }, query: { size: 'small' } });
    expect(await sharp(file).metadata()).toMatchObject({ format: 'webp', width: 160 });
  }
});
