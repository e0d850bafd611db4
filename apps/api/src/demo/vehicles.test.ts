import { getVehiclePhoto } from '@intercity/core/contract/identity/photos';
import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { transact } from '../kernel/context';
import { SELECT_VEHICLES } from '../modules/rental/fleet/fleet.service';
import { demoPhotos } from './pictures/sample-photos';
import { demoVehicles } from './vehicles';

const api = await startTestApi();
for (const part of [demoVehicles, demoPhotos]) await transact(api.context, async (tx) => part.seed?.(tx));
const vehicles = await api.context.db.many<Vehicle>(SELECT_VEHICLES);

it('offers 80 or more vehicles, most of them instantly, and every type with a driver in the main towns', () => {
  expect(vehicles.length).toBeGreaterThanOrEqual(80);
  expect(vehicles.filter(({ instantBooking }) => instantBooking).length).toBeGreaterThan(vehicles.length / 2);
  for (const town of ['nouakchott', 'nouadhibou', 'atar', 'kiffa', 'rosso']) {
    const driven = vehicles.filter(({ city, driverOption }) => city === town && driverOption !== 'self');
    expect(driven.map(({ type }) => type)).toEqual(expect.arrayContaining(['4x4', 'van', 'bus']));
  }
});

it('has a rated 4x4 in Nouakchott at 3,000 MRU with a driver at 1,000', () => {
  const wanted = { city: 'nouakchott', type: '4x4', dayRateMRU: '3000', driverDayRateMRU: '1000', ratingCount: 9 };
  expect(vehicles).toContainEqual(expect.objectContaining(wanted));
});

it('serves each view of a vehicle as a picture of its own', async () => {
  const pictures = await Promise.all(
    (vehicles[0]?.photos ?? []).map((id) =>
      api.anonymous.call(getVehiclePhoto, { params: { id }, query: { size: 'small' } }),
    ),
  );
  const files = pictures as unknown as Buffer[];
  expect(new Set(files.map((file) => file.toString('base64'))).size).toBe(3);
  expect(await sharp(files[0]).metadata()).toMatchObject({ format: 'webp', width: 720, height: 480 });
});
