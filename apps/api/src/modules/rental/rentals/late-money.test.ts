import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelRental, extendRental } from '@intercity/core/contract/rental/rentals';
import { editVehicle } from '@intercity/core/contract/rental/vehicles';
import { shiftPeriod } from '@intercity/core/rules/rental/rental';
import { expect, it } from 'vitest';
import { paymentNow, payWith, startRealWalletApi } from '../../../../testing/real-wallets';
import { askForVehicle, rentalNow, takenPeriods } from '../../../../testing/rentals';
import { publishVehicle } from '../../../../testing/vehicles';

const { api, bankily } = await startRealWalletApi();

/** The bank took the money a minute before the deadline, and tells no one until `answer`. */
async function lapsedWhilePaying() {
  const [agency, renter] = [await api.staff('agency'), await api.traveller(300)];
  const vehicle = await publishVehicle(agency, { instantBooking: true });
  const rental = await askForVehicle(renter, vehicle.id, { inHours: 6 });
  await api.advance(119);
  bankily.conduct = { payment: () => ({ drop: 'answer' }), check: () => ({ drop: 'request' }) };
  const payment = await payWith(renter, rental, 'bankily');
  await api.advance(2);
  expect(await takenPeriods(renter, vehicle.id)).toEqual([]);
  return {
    renter,
    rental,
    edit: (body) => agency.call(editVehicle, { params: { id: vehicle.id }, body }),
    answer: async () => {
      bankily.conduct.check = () => ({});
      await api.advance(60);
      return { refunds: (await paymentNow(renter, payment)).refunds, status: (await rentalNow(renter, rental)).status };
    },
  };
}

it('money that comes late confirms a rental whose dates are still free, for good', async () => {
  const { renter, rental, answer } = await lapsedWhilePaying();
  expect(await answer()).toEqual({ status: 'confirmed', refunds: [] });
  await api.advance(150);
  expect(await takenPeriods(renter, rental.vehicleId)).toEqual([{ start: rental.start, end: rental.end }]);
  expect((await renter.call(getMe)).loyaltyPoints).toBe(58);
});

it.each([
  [
    'another took the dates',
    async ({ rental }) => askForVehicle(await api.traveller(), rental.vehicleId, { inHours: 24 }),
  ],
  [
    'its points went to another order',
    ({ renter, rental }) => askForVehicle(renter, rental.vehicleId, { inHours: 200 }),
  ],
  ['the vehicle was retired', ({ edit }) => edit({ retired: true })],
  ['the vehicle moved to another town', ({ edit }) => edit({ city: 'atar' })],
  ['the renter cancelled', ({ renter, rental }) => renter.call(cancelRental, { params: { id: rental.id } })],
  ['its start has passed', () => api.advance(240)],
])('money that comes late for a rental is refunded in full when %s', async (_, meanwhile) => {
  const lapsed = await lapsedWhilePaying();
  await meanwhile(lapsed);
  expect(await lapsed.answer()).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountMRU: '5850', status: 'owed' }],
  });
});

it.each([
  ['lengthens a rental that still stands', () => undefined, { days: 3, refunds: [] }],
  [
    'is refunded once the rental is cancelled',
    (renter, params) => renter.call(cancelRental, { params }),
    { days: 2, refunds: [{ amountMRU: '3000' }] },
  ],
])('money that comes late for an extension %s', async (_, meanwhile, outcome) => {
  const [agency, renter] = [await api.staff('agency'), await api.traveller()];
  const params = await askForVehicle(renter, (await publishVehicle(agency, { instantBooking: true })).id);
  bankily.conduct = { payment: () => ({}), check: () => ({}) };
  await payWith(renter, params, 'bankily');
  const extension = await renter.call(extendRental, {
    params,
    body: { end: shiftPeriod(params, 1).end, usePoints: false },
  });
  await api.advance(119);
  bankily.conduct = { payment: () => ({ drop: 'answer' }), check: () => ({ drop: 'request' }) };
  const payment = await payWith(renter, extension, 'bankily');
  await api.advance(2);
  await meanwhile(renter, params);
  bankily.conduct.check = () => ({});
  await api.advance(60);
  expect({ ...(await rentalNow(renter, params)), ...(await paymentNow(renter, payment)) }).toMatchObject(outcome);
});
