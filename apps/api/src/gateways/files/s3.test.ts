import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildCommand } from '../../../testing/command';
import { hasPrograms } from '../../../testing/programs';
import { startSeaweedFs } from '../../../testing/seaweedfs';
import { samplePhoto } from '../../../testing/support';
import { startTestApi } from '../../../testing/test-api';
import { configuredBucket } from './configured-bucket';
import type { FileStore } from './file-store';

let bucket: FileStore | undefined;
const api = await startTestApi(({ photoFiles }) => ({ photoFiles: bucket ?? photoFiles }));
const agency = await api.staff('agency');
const intercity = buildCommand();

const upload = async () => agency.call(uploadVehiclePhoto, { file: await samplePhoto() });
const open = (params: { id: string }) => api.anonymous.attempt(getVehiclePhoto, { params, query: {} });
const inFolder = () => readdirSync(join(api.dataDir, 'photos'));

it('half a bucket’s settings are refused by name, and a bucket needs no folder', async () => {
  const { output } = await intercity.run({ S3_URL: 'http://127.0.0.1/photos' }, 'serve');
  expect(output.match(/S3_\w+|DATA_DIR/g)).toEqual(['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']);
});

describe.skipIf(!hasPrograms('weed'))('with SeaweedFS for a bucket', () => {
  let store;
  beforeAll(async () => void (store = await startSeaweedFs()));
  afterAll(() => store.stop());
  const move = (changes = {}) =>
    intercity.run({ DATA_DIR: api.dataDir, ...store.settings, ...changes }, 'photos', 'move');

  it('a folder’s photos are moved and open as before, and a wrong secret loses none', async () => {
    const photo = await upload();
    const before = (await open(photo)).body;
    expect(await move({ S3_SECRET_ACCESS_KEY: 'wrong' })).toEqual({
      exitCode: 1,
      output: 'The photo store answered 403 (SignatureDoesNotMatch).',
    });
    expect(inFolder()).toHaveLength(2);

    expect(await move()).toEqual({ exitCode: 0, output: 'Moved 2 files to the bucket.' });
    expect(inFolder()).toEqual([]);
    bucket = configuredBucket(store.settings);
    await api.restart();
    expect((await open(photo)).body).toEqual(before);
  });

  it('an upload goes to the bucket, and leaves it when nothing uses it', async () => {
    const photo = await upload();
    expect([(await open(photo)).status, inFolder()]).toEqual([200, []]);
    expect(await bucket!.read(`${photo.id}-small.webp`)).toBeDefined();
    await api.advance(24 * 60);
    expect(await bucket!.read(`${photo.id}-small.webp`)).toBeUndefined();
  });

  it('a mistyped bucket is an outage, and not a missing photo', async () => {
    const mistyped = configuredBucket({ ...store.settings, S3_URL: `${store.settings.S3_URL}s` })!;
    await expect(mistyped.read('any.webp')).rejects.toThrow('NoSuchBucket');
  });

  it('photos get 503 while the store is down', async () => {
    const photo = await upload();
    await store.stop();
    expect((await open(photo)).code).toBe('unavailable');
    await expect(upload()).rejects.toThrow('503');
  });
});
