import { verifyCode } from '@intercity/core/contract/identity/accounts';
import { getManifest } from '@intercity/core/contract/transport/boarding';
import { listBookings } from '@intercity/core/contract/transport/bookings';
import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';
import { getTracking } from '@intercity/core/contract/transport/tracking';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { clientOf } from '../../testing/client';
import { startTestApi } from '../../testing/test-api';
import { transact } from '../kernel/context';
import { demoAccounts } from './common/accounts';
import { demoCarriers } from './carriers';
import { DEMO_CODE } from './environment';
import { demoTracking } from './tracking';

const api = await startTestApi();
await transact(api.context, async (tx) => {
  for (const part of [demoAccounts, demoCarriers, demoTracking]) {
    await part.seed?.(tx);
    await part.topUp?.(tx);
  }
});

async function signIn(phone: string) {
  return clientOf(api.url, (await api.anonymous.call(verifyCode, { body: { phone, code: DEMO_CODE } })).accessToken);
}

async function trackAfter(minutes: number) {
  await api.advance(minutes);
  await demoTracking.tick?.(api.context);
  const traveller = await signIn('46000001');
  const { items } = await traveller.call(listBookings, { query: {} });
  const underWay = items.filter(({ trip }) => trip.status === 'en_route');
  expect(underWay).toHaveLength(1);
  return traveller.call(getTracking, { params: { id: String(underWay[0]?.tripId) } });
}

it.each(['20000001', '20000002'])('the next trip from Nouakchott of %s has passengers and a pick-up', async (phone) => {
  const staff = await signIn(phone);
  const { items } = await staff.call(listCarrierTrips, { query: {} });
  // In the last hour it is too late for a pick-up.
  const soonest = plusMinutes(api.context.now(), 60);
  const next = items.find(({ originCity, departAt }) => originCity === 'nouakchott' && departAt > soonest);
  const { passengers, pickups } = await staff.call(getManifest, { params: { id: String(next?.id) } });
  expect(pickups).toMatchObject([{ district: 'tevragh-zeina' }]);
  expect(passengers.length).toBeGreaterThan(2);
  expect(passengers.every(({ bookedBy }) => bookedBy !== '')).toBe(true);
});

it('the demo’s coach moves by itself, and another is on the road after it arrives and days later', async () => {
  const [first, later] = [await trackAfter(0), await trackAfter(60)];
  expect(later).toMatchObject({ state: 'live', trip: { id: first.trip.id } });
  expect(later.kmLeft).toBeLessThan(Number(first.kmLeft));
  for (const minutes of [7 * 60, 3 * MINUTES_PER_DAY]) {
    const { state, trip } = await trackAfter(minutes);
    expect([state, trip.id === first.trip.id]).toEqual(['live', false]);
  }
});
