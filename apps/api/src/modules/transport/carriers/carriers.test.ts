import { getCarrier, listCarrierReviews, listTrackRecords } from '@intercity/core/contract/transport/carriers';
import { cancelTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { dayOf, MINUTES_PER_DAY, plusDays } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';
import { transact } from '../../../kernel/context';
import { demoCarriers } from '../../../demo/carriers';

const api = await startTestApi();

it('computes punctuality from recorded departures, from the tenth, and forgets them after 90 days', async () => {
  const carrier = await api.staff('carrier');
  const record = async () => (await api.anonymous.call(getCarrier, { params: { id: carrier.orgId } })).record;
  const leave = async (minutesLate: number) => {
    const { id } = await publishTrip(carrier, { inMinutes: 1 });
    await api.advance(1 + minutesLate, { dueWork: false });
    await carrier.call(setTripStatus, { params: { id }, body: { status: 'en_route' } });
  };
  for (const minutesLate of [0, 0, 0, 1, 5, 10, 14, 16, 60]) await leave(minutesLate);
  expect(await record()).toEqual({ trips: 9, departures: 9, onTimePercent: null, cancelledPercent: null });

  await publishTrip(carrier, { inMinutes: 2 });
  await carrier.call(cancelTrip, { params: { id: (await publishTrip(carrier, { inMinutes: 3 })).id } });
  await leave(5);
  expect(await record()).toEqual({ trips: 11, departures: 10, onTimePercent: 80, cancelledPercent: 9 });
  const carriers = [carrier.orgId, (await api.staff('carrier')).orgId].join();
  expect((await api.anonymous.call(listTrackRecords, { query: { carriers } })).items).toEqual([
    { carrierId: carrier.orgId, ...(await record()) },
  ]);

  await api.advance(90 * MINUTES_PER_DAY, { dueWork: false });
  expect(await record()).toMatchObject({ trips: 0, onTimePercent: null });
});

it('lists the busiest route first, with a fare that its next day of service really has', async () => {
  const carrier = await api.staff('carrier');
  await publishTrip(carrier, { destCity: 'aleg', fareMRU: 300 });
  await publishTrip(carrier, { destCity: 'rosso', fareMRU: 400 });
  await publishTrip(carrier, { destCity: 'rosso', fareMRU: 350 });
  await publishTrip(carrier, { destCity: 'rosso', fareMRU: 100, inMinutes: 9 * MINUTES_PER_DAY });
  expect((await api.anonymous.call(getCarrier, { params: { id: carrier.orgId } })).routes).toMatchObject([
    { destCity: 'rosso', lowestFareMRU: '350' },
    { destCity: 'aleg', lowestFareMRU: '300' },
  ]);
});

it('an agency has no carrier page', async () => {
  const params = { id: (await api.staff('agency')).orgId };
  expect((await api.anonymous.attempt(getCarrier, { params })).status).toBe(404);
  expect((await api.anonymous.attempt(listCarrierReviews, { params, query: {} })).status).toBe(404);
});

it('the demo keeps 30 days of trips without duplicates, from carriers whose pages add up', async () => {
  const topUp = () => transact(api.context, async (tx) => demoCarriers.topUp?.(tx));
  const inThirtyDays = async () => {
    const date = plusDays(dayOf(api.context.now()), 30);
    return (await api.anonymous.call(searchTrips, { query: { origin: 'nouakchott', dest: 'nouadhibou', date } })).items;
  };
  await transact(api.context, async (tx) => demoCarriers.seed?.(tx));
  await topUp();
  const trips = await inThirtyDays();
  await topUp();
  expect(await inThirtyDays()).toEqual(trips);

  const ids = [...new Set(trips.map(({ carrier }) => carrier.id))];
  const pages = await Promise.all(ids.map((id) => api.anonymous.call(getCarrier, { params: { id } })));
  expect(pages.length).toBeGreaterThanOrEqual(3);
  expect(pages.filter(({ record }) => record.onTimePercent === null)).toHaveLength(1);
  for (const { starCounts, ratingCount } of pages)
    expect(starCounts.reduce((sum, count) => sum + count)).toBe(ratingCount);

  await api.advance(3 * MINUTES_PER_DAY, { dueWork: false });
  await topUp();
  expect(await inThirtyDays()).toHaveLength(trips.length);
}, 60_000);
