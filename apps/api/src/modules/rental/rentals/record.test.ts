import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { acceptRental, assignDriver, cancelRental } from '@intercity/core/contract/rental/rentals';
import { getVehicle } from '@intercity/core/contract/rental/search';
import { editVehicle } from '@intercity/core/contract/rental/vehicles';
import { expect, it } from 'vitest';
import { PHOTO } from '../../../../testing/every-call/scene';
import { noticesOf } from '../../../../testing/real-wallets';
import { newDeal } from '../../../../testing/rental-deal';
import { askForVehicle, rentalNow } from '../../../../testing/rentals';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi();

it('a reservation keeps the vehicle and the terms that were bought, whatever the listing becomes', async () => {
  const bought = { model: 'Fortuner', seats: 7, description: 'Seven seats', terms: { offRoad: true } };
  const { agency, vehicle, state } = await newDeal(api, 'confirmed', { vehicle: bought });
  const body = { make: 'Kia', model: 'Picanto', type: 'car', seats: 4, description: '', terms: { offRoad: false } };
  await agency.call(editVehicle, { params: vehicle, body });
  expect((await state()).vehicle).toMatchObject({ ...bought, make: 'Toyota', type: '4x4' });
});

it('a photo that is removed from a vehicle no longer opens, unless a rental holds it', async () => {
  const agency = await api.staff('agency');
  const [held, other] = [
    await agency.call(uploadVehiclePhoto, { file: PHOTO }),
    await agency.call(uploadVehiclePhoto, { file: PHOTO }),
  ];
  const params = await publishVehicle(agency, { photos: [held.id] });
  await askForVehicle(await api.traveller(), params.id);
  for (const photos of [[other.id], []]) await agency.call(editVehicle, { params, body: { photos } });
  expect((await api.anonymous.attempt(getVehiclePhoto, { params: other })).status).toBe(404);
  await api.advance(25 * 60);
  expect((await api.anonymous.attempt(getVehiclePhoto, { params: held })).status).toBe(200);
});

it('the renter sees the plate and the driver’s phone, and a visitor does not see the plate', async () => {
  const { agency, vehicle, params, state } = await newDeal(api, 'confirmed', {
    withDriver: true,
    vehicle: { plate: '١٢٣٤ aa 00' },
  });
  await agency.call(assignDriver, { params, body: { driverName: 'Driver', driverPhone: '36 12 34 56' } });
  expect(await state()).toMatchObject({ vehicle: { plate: '1234 AA 00' }, driverPhone: '+22236123456' });
  expect(await api.anonymous.call(getVehicle, { params: vehicle })).not.toHaveProperty('plate');
});

it('the agency sees the destination and the note, and must itself accept a destination that its terms forbid', async () => {
  const vehicle = { instantBooking: true, terms: { outOfTown: false } };
  const { agency, rental } = await newDeal(api, 'requested', { vehicle, destination: 'أطار', note: ' For a wedding ' });
  expect(await rentalNow(agency, rental)).toMatchObject({
    status: 'requested',
    destination: 'atar',
    note: 'For a wedding',
  });
  expect((await newDeal(api, 'requested', { vehicle })).rental.status).toBe('pending_payment');
});

it.each([
  [6, ['7203', '6000'], '13203'],
  [10, ['12005', '10000', '-1201'], '20804'],
  [30, ['36015', '30000', '-9004'], '57011'],
])(
  '%d days at 1200.5 have lines that add up, with the discount off the vehicle alone',
  async (days, amounts, totalMRU) => {
    const vehicle = { dayRateMRU: '1200.5', weekPercent: 10, monthPercent: 25 };
    const { rental } = await newDeal(api, 'requested', { vehicle, hours: days * 24, withDriver: true });
    expect(rental).toMatchObject({ lines: amounts.map((amountMRU) => ({ amountMRU })), totalMRU, discountMRU: '0' });
  },
);

it('points are capped on the price after the length discount', async () => {
  const { rental } = await newDeal(api, 'requested', { vehicle: { weekPercent: 50 }, hours: 10 * 24, points: 50_000 });
  expect(rental).toMatchObject({ discountMRU: '4500', totalMRU: '10500' });
});

const cancel = ({ renter, params }) => renter.call(cancelRental, { params });
const letLapse = ({ agency, params }) => agency.call(acceptRental, { params }).then(() => api.advance(121));

it.each([
  ['cancelled_late', '3440', 'confirmed', cancel, 'rental_cancelled_late'],
  ['withdrawn', '0', 'requested', cancel, 'rental_withdrawn_unpaid'],
  ['lapsed', '0', 'requested', letLapse, 'rental_lapsed'],
])(
  'both sides read a rental as %s with %s MRU kept, and the agency is told',
  async (ending, keptMRU, status, end, notice) => {
    const deal = await newDeal(api, status, { inHours: 5, vehicle: { dayRateMRU: 1720 } });
    await end(deal);
    for (const side of [deal.renter, deal.agency])
      expect(await rentalNow(side, deal.rental)).toMatchObject({ status: 'cancelled', ending, keptMRU });
    expect(await noticesOf(deal.agency)).toContain(notice);
  },
);

it('an account that renews a 28-day request without ever paying is refused, and the vehicle is free for others', async () => {
  const month = { hours: 28 * 24 };
  const { renter, vehicle } = await newDeal(api, 'requested', { ...month, vehicle: { instantBooking: true } });
  await api.advance(121);
  await askForVehicle(renter, vehicle.id, month);
  await api.advance(121);
  await expect(askForVehicle(renter, vehicle.id, month)).rejects.toThrow('rate_limited');
  expect((await askForVehicle(await api.traveller(), vehicle.id, month)).status).toBe('pending_payment');
});
