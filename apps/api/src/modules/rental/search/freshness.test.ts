import { cancelRental } from '@intercity/core/contract/rental/rentals';
import { searchVehicles } from '@intercity/core/contract/rental/search';
import { blockVehicle, editVehicle, unblockVehicle } from '@intercity/core/contract/rental/vehicles';
import { afterAll, expect, it, vi } from 'vitest';
import { clientOf } from '../../../../testing/client';
import { askForVehicle, periodIn, rentVehicle } from '../../../../testing/rentals';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi();
const agency = await api.staff('agency');
const period = await periodIn(agency);

// With modules of its own, it shares only the database and the clock with the first, as another process would.
vi.resetModules();
const { startServer } = await import('../../../server/server');
const { DatabaseUnavailable } = await import('../../../db/sql');
const other = await startServer(
  { ...api.context, db: { ...api.context.db, close: () => Promise.resolve() } },
  { host: '127.0.0.1', port: 0, timer: false },
);
afterAll(other.stop);

const offersIn = async (city: string) =>
  (await clientOf(other.url).call(searchVehicles, { query: { city, ...period } })).items;

it('a vehicle listed, edited, reviewed, moved or retired through one server shows at once in another’s search', async () => {
  expect(await offersIn('atar')).toEqual([]);
  const { id } = await publishVehicle(agency, { city: 'atar' });
  const edit = (body) => agency.call(editVehicle, { params: { id }, body });
  expect(await offersIn('atar')).toMatchObject([{ id, totalMRU: '6000' }]);

  await edit({ dayRateMRU: 2000 });
  expect(await offersIn('atar')).toMatchObject([{ totalMRU: '4000' }]);
  await api.context.db.run(
    `INSERT INTO reviews (target_type, target_id, organization_id, stars, created_at) VALUES ('vehicle', $1, $2, 4, now())`,
    [id, agency.orgId],
  );
  expect(await offersIn('atar')).toMatchObject([{ ratingAvg: 4 }]);
  await api.context.db.run(`UPDATE organizations SET name = 'Renamed' WHERE id = $1`, [agency.orgId]);
  expect(await offersIn('atar')).toMatchObject([{ agency: { name: 'Renamed' } }]);

  await edit({ city: 'choum' });
  expect([await offersIn('atar'), await offersIn('choum')]).toMatchObject([[], [{ id }]]);
  await edit({ retired: true });
  expect(await offersIn('choum')).toEqual([]);
});

it('dates blocked, requested, paid, freed or lapsed through one server show at once in another’s search', async () => {
  const { id } = await publishVehicle(agency, { city: 'rosso' });
  const traveller = await api.traveller();
  const isFree = async (city = 'rosso') => (await offersIn(city)).length === 1;
  expect(await isFree()).toBe(true);

  const block = await agency.call(blockVehicle, { params: { id }, body: period });
  expect(await isFree()).toBe(false);
  await agency.call(unblockVehicle, { params: { id, blockId: block.id } });
  expect(await isFree()).toBe(true);

  await askForVehicle(traveller, id, period);
  expect(await isFree()).toBe(false);
  await api.advance(121, { dueWork: false });
  expect(await isFree()).toBe(true);

  const rental = await rentVehicle(traveller, agency, id, period);
  await api.advance(121, { dueWork: false });
  expect(await isFree()).toBe(false);
  await traveller.call(cancelRental, { params: rental, body: {} });
  expect(await isFree()).toBe(true);

  await agency.call(blockVehicle, { params: { id }, body: period });
  await agency.call(editVehicle, { params: { id }, body: { city: 'kiffa' } });
  expect(await isFree('kiffa')).toBe(false);
});

it('a reload that an outage cut short is made again by the next search', async () => {
  const cheap = await publishVehicle(agency, { city: 'nema', dayRateMRU: 1000 });
  expect(await offersIn('nema')).toHaveLength(1);
  const dear = await publishVehicle(agency, { city: 'nema' });
  vi.spyOn(other.context.db, 'many').mockRejectedValueOnce(new DatabaseUnavailable());

  await expect(offersIn('nema')).rejects.toThrow('503');
  expect(await offersIn('nema')).toMatchObject([{ id: cheap.id }, { id: dear.id }]);
  await agency.call(editVehicle, { params: dear, body: { dayRateMRU: 900 } });
  expect(await offersIn('nema')).toMatchObject([{ id: dear.id }, { id: cheap.id }]);
});
