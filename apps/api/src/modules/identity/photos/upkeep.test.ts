import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { editVehicle } from '@intercity/core/contract/rental/vehicles';
import { getThreadPhoto, openThread, uploadThreadPhoto } from '@intercity/core/contract/support/threads';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it, vi } from 'vitest';
import { rentVehicle } from '../../../../testing/rentals';
import { samplePhoto } from '../../../../testing/support';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const beforeWrite = vi.fn(() => Promise.resolve());
const api = await startTestApi(({ photoFiles }) => ({
  photoFiles: { ...photoFiles, write: (...file) => beforeWrite().then(() => photoFiles.write(...file)) },
}));
const agency = await api.staff('agency');
const file = await samplePhoto();

const newPhoto = async () => (await agency.call(uploadVehiclePhoto, { file })).id;
const statusOf = async (id: string) => (await api.anonymous.attempt(getVehiclePhoto, { params: { id } })).status;
const isStored = (id: string) => readdirSync(join(api.dataDir, 'photos')).join().includes(id);

it('a photo that is taken off a vehicle stops opening, unless a rental’s record holds it', async () => {
  const [rented, removed] = [await newPhoto(), await newPhoto()];
  const { id } = await publishVehicle(agency, { photos: [rented] });
  await rentVehicle(await api.traveller(), agency, id);
  for (const photos of [[removed], []]) await agency.call(editVehicle, { params: { id }, body: { photos } });
  expect([await statusOf(rented), await statusOf(removed)]).toEqual([200, 404]);

  await api.advance(MINUTES_PER_DAY);
  expect([await statusOf(rented), isStored(removed)]).toEqual([200, false]);
});

it('a user has 30 photos a day, and those never attached go after a day', async () => {
  const user = await api.traveller();
  const ids: string[] = [];
  while (ids.length < 30) ids.push((await user.call(uploadThreadPhoto, { file })).id);
  expect(await user.attempt(uploadThreadPhoto, { file })).toMatchObject({ status: 429, details: { photosADay: 30 } });
  await user.call(openThread, { body: { text: 'Mon reçu', photoId: ids[0] } });

  await api.advance(MINUTES_PER_DAY - 10);
  expect(ids.filter(isStored)).toEqual(ids);
  await api.advance(10);
  expect(ids.filter(isStored)).toEqual([ids[0]]);
  expect((await user.attempt(getThreadPhoto, { params: { id: ids[0]! } })).status).toBe(200);
  expect((await user.attempt(uploadThreadPhoto, { file })).status).toBe(201);
});

it('an album is encoded one photo at a time, what cannot wait is refused at once, and others pass it', async () => {
  const other = await api.traveller();
  let resume!: () => void;
  beforeWrite.mockClear().mockReturnValue(new Promise((resolve) => (resume = resolve)));
  const answers: (number | string)[] = [];
  const album = Array.from({ length: 26 }, () =>
    agency.attempt(uploadVehiclePhoto, { file }).then(({ status }) => answers.push(status)),
  );
  // The first photo's two sizes are being written.
  await expect.poll(() => [answers, beforeWrite.mock.calls.length], { timeout: 15_000 }).toEqual([[503, 503], 2]);

  const passing = other.call(uploadThreadPhoto, { file }).then(() => answers.push('other'));
  resume();
  await Promise.all([...album, passing]);
  expect(answers.filter((status) => status === 201)).toHaveLength(24);
  expect(answers.at(-1)).not.toBe('other');
});

it('every column that is named for photos keeps them from being deleted', async () => {
  const forgotten = await api.context.db.many(
    `SELECT table_name, column_name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name ~ 'photo|logo'
       AND NOT EXISTS (SELECT FROM pg_trigger WHERE tgrelid::regclass::text = table_name AND tgname = 'keeps_' || column_name)`,
  );
  expect(forgotten).toEqual([]);
});
