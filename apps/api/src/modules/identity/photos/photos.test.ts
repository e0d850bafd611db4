import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { getVehiclePhoto, uploadVehiclePhoto, type PhotoSize } from '@intercity/core/contract/identity/photos';
import { createVehicle, editVehicle } from '@intercity/core/contract/rental/vehicles';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle, USUAL_VEHICLE } from '../../../../testing/vehicles';
import { transact } from '../../../kernel/context';
import { eraseUserPhotos, storePhoto } from './photos.service';

const api = await startTestApi();
const agency = await api.staff('agency');

const plain = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });
const upload = (file: Buffer) => agency.attempt(uploadVehiclePhoto, { file: new Uint8Array(file) });
const fetchPhoto = (id: string, size?: PhotoSize) =>
  api.anonymous.attempt(getVehiclePhoto, { params: { id }, query: { size } });
const bytesOf = async (id: string, size: PhotoSize) => (await fetchPhoto(id, size)).body as unknown as Buffer;
const storedFiles = () => readdir(join(api.dataDir, 'photos'));
const jpeg = await plain(300, 200).jpeg().toBuffer();

it('a sideways JPEG with GPS tags comes back upright and without them', async () => {
  const sideways = await plain(300, 200)
    .composite([{ input: await plain(150, 200, 'blue').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 5/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) as Buffer });

  const { body } = await upload(sideways);
  for (const size of ['large', 'small'] as const) {
    const stored = sharp(await bytesOf(body.id, size));
    const { width, height, exif, xmp, orientation } = await stored.metadata();
    expect([width, height, exif, xmp, orientation]).toEqual([200, 300, undefined, undefined, undefined]);
    const [red = 0, , blue = 0] = await stored.extract({ left: 190, top: 10, width: 1, height: 1 }).raw().toBuffer();
    expect(blue - red).toBeGreaterThan(200);
  }
});

it('HEIC bytes under a JPEG name are refused with the reason', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  expect(await upload(heic)).toMatchObject({ status: 415, code: 'heic_not_supported' });
});

it('keeps a detailed photo large for the gallery and under 25 KB for lists', async () => {
  const coarseNoise = await sharp({
    create: {
      width: 240,
      height: 120,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 90 },
    },
  })
    .png()
    .toBuffer();
  const { body } = await upload(await sharp(coarseNoise).resize(2400, 1200, { kernel: 'nearest' }).jpeg().toBuffer());
  expect(await sharp(await bytesOf(body.id, 'large')).metadata()).toMatchObject({ width: 2048, height: 1024 });
  expect((await bytesOf(body.id, 'small')).length).toBeLessThan(25_000);
  expect((await fetchPhoto(body.id)).headers.get('cache-control')).toContain('immutable');
});

it('refuses whatever is not a whole photo of a sane size, and stores nothing', async () => {
  await upload(jpeg);
  const before = await storedFiles();
  const claimsTooMuch = Buffer.from(jpeg);
  claimsTooMuch.writeUInt32BE(0x2710_2710, claimsTooMuch.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const files: [Buffer, string][] = [
    [Buffer.alloc(0), 'not_a_photo'],
    [Buffer.from('%PDF-1.7'), 'not_a_photo'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_a_photo'],
    [jpeg.subarray(0, 20), 'not_a_photo'],
    [jpeg.subarray(0, jpeg.length - 200), 'not_a_photo'],
    [claimsTooMuch, 'photo_too_many_pixels'],
    [await plain(17_000, 1).png().toBuffer(), 'photo_too_many_pixels'],
    [Buffer.alloc(15 * 1024 * 1024 + 1), 'too_large'],
  ];
  for (const [file, code] of files) expect((await upload(file)).code).toBe(code);
  expect(await storedFiles()).toEqual(before);
});

it.each([true, false])(
  'refuses, by its header alone, a 16-bit PNG that would not fit in memory (interlaced: %s)',
  async (progressive) => {
    const png = await plain(80, 80).toColourspace('rgb16').png({ progressive }).toBuffer();
    expect((await upload(png)).status).toBe(201);
    for (const sizeAt of [16, 20]) png.writeUInt32BE(8000, sizeAt);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect(await upload(png)).toMatchObject({ code: 'photo_too_many_pixels', details: { maxPixels: 8_333_333 } });
  },
);

it("lets a vehicle show only its own agency's uploads", async () => {
  const { id: own } = (await upload(jpeg)).body;
  const vehicle = await publishVehicle(agency, { photos: [own, own.toUpperCase()] });
  expect(vehicle.photos).toEqual([own]);

  const rival = await api.staff('agency');
  expect((await rival.attempt(createVehicle, { body: { ...USUAL_VEHICLE, photos: [own] } })).code).toBe(
    'unknown_photo',
  );
  for (const other of [await storePhoto(api.context, { userId: agency.id }, jpeg), randomUUID()]) {
    const edit = await agency.attempt(editVehicle, { params: { id: vehicle.id }, body: { photos: [own, other] } });
    expect(edit.code).toBe('unknown_photo');
  }
});

it("never serves a user's photo in public, and erases its files with the user", async () => {
  const { id: userId } = await api.traveller();
  const kept = (await upload(jpeg)).body.id;
  const photoId = await storePhoto(api.context, { userId }, jpeg);
  expect((await fetchPhoto(photoId)).status).toBe(404);
  expect((await storedFiles()).join()).toContain(photoId);

  await transact(api.context, (tx) => eraseUserPhotos(tx, userId));
  await api.advance(0);
  expect((await storedFiles()).join()).not.toContain(photoId);
  expect((await fetchPhoto(kept)).status).toBe(200);
});
