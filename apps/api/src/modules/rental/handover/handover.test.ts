import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { getHandoverPhoto, uploadHandoverPhoto } from '@intercity/core/contract/rental/handover';
import { pickUpRental, returnRental } from '@intercity/core/contract/rental/rentals';
import { editVehicle } from '@intercity/core/contract/rental/vehicles';
import { completeDeletion, requestDeletion } from '@intercity/core/contract/support/deletion';
import { plusMinutes } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { PHOTO } from '../../../../testing/every-call/scene';
import { newDeal } from '../../../../testing/rental-deal';
import { rentalNow } from '../../../../testing/rentals';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const TERMS = { kmPerDay: 200, extraKmMRU: '7.5', fuelPolicy: 'same_level', fuelEighthMRU: 400 };

async function collected(terms: object, body = { odometerKm: '١٠ ٠٠٠', fuelEighths: 6 }) {
  const deal = await newDeal(api, 'confirmed', { inHours: 3, vehicle: { terms } });
  await deal.agency.call(pickUpRental, { params: deal.params, body });
  return deal;
}

it('the return charges kilometres, fuel and late hours by the terms that the rental was made with', async () => {
  const { agency, vehicle, params, state } = await collected(TERMS);
  await agency.call(editVehicle, { params: vehicle, body: { terms: { kmPerDay: 50, extraKmMRU: 100 } } });
  await api.advance(53 * 60 + 30);
  await agency.call(returnRental, { params, body: { odometerKm: 10_501, fuelEighths: 4, note: 'Scratched door' } });
  expect(await state()).toMatchObject({
    ...{ totalMRU: '6000', extrasMRU: '1808' },
    pickedUp: { odometerKm: 10_000, fuelEighths: 6 },
    returned: { note: 'Scratched door' },
    extras: [
      { kind: 'km', quantity: 101, amountMRU: '758' },
      { kind: 'fuel', quantity: 2, amountMRU: '800' },
      { kind: 'late', quantity: 2, amountMRU: '250' },
    ],
  });
});

it.each([
  ['no term is stated', {}, []],
  ['kilometres are unlimited and fuel is included', { ...TERMS, kmPerDay: 0, fuelPolicy: 'included' }, []],
  ['the limit has no price', { kmPerDay: 200 }, [{ kind: 'km', quantity: 600, amountMRU: null }]],
])('nothing is charged when %s', async (_, terms, extras) => {
  const { agency, params } = await collected(terms);
  expect(await agency.call(returnRental, { params, body: { odometerKm: 11_000, fuelEighths: 1 } })).toMatchObject({
    extras,
    extrasMRU: '0',
  });
});

it('an odometer that went back is refused, and a return that is marked late charges from its real time', async () => {
  const { agency, rental, params } = await collected(TERMS);
  await api.advance(80 * 60);
  expect((await agency.attempt(returnRental, { params, body: { odometerKm: 9999 } })).details).toEqual({
    fields: [{ path: 'odometerKm', code: 'too_small', limit: 10_000 }],
  });
  expect(await agency.call(returnRental, { params, body: { at: plusMinutes(rental.end, 59) } })).toMatchObject({
    extrasMRU: '0',
  });
});

it.each([uploadHandoverPhoto, uploadVehiclePhoto])(
  'a handover’s photo from $path opens only for the renter, the agency and support',
  async (upload) => {
    const { agency, renter, params } = await newDeal(api, 'confirmed', { inHours: 3 });
    const { id } = await agency.call(upload, { file: PHOTO });
    await agency.call(pickUpRental, { params, body: { photos: [id] } });
    await api.advance(25 * 60);
    const readers = [
      renter,
      agency,
      await api.agent(),
      await api.traveller(),
      await api.staff('agency'),
      api.anonymous,
    ];
    const replies = await Promise.all(
      readers.map((reader) => reader.attempt(getHandoverPhoto, { params: { ...params, photoId: id } })),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404, 404, 401]);
    expect((await api.anonymous.attempt(getVehiclePhoto, { params: { id } })).status).toBe(404);
  },
);

it('deleting the renter’s account erases the notes, the destination and the photos, and keeps the readings', async () => {
  const { agency, renter, params } = await newDeal(api, 'confirmed', {
    inHours: 3,
    destination: 'atar',
    note: 'Ask for me',
  });
  const photo = await agency.call(uploadHandoverPhoto, { file: PHOTO });
  const body = { odometerKm: 100, photos: [photo.id], note: 'Licence seen' };
  for (const step of [pickUpRental, returnRental]) await agency.call(step, { params, body });
  await renter.call(requestDeletion);
  await (await api.agent()).call(completeDeletion, { params: renter });
  await api.advance(25 * 60);
  const blank = { odometerKm: 100, photos: [], note: '' };
  expect(await rentalNow(agency, params)).toMatchObject({
    destination: null,
    note: '',
    pickedUp: blank,
    returned: blank,
  });
  expect(await api.context.photoFiles.read(`${photo.id}-small.webp`)).toBeFalsy();
});
