import { getAgencyDay } from '@intercity/core/contract/rental/agency';
import {
  cancelRental,
  markNoShow,
  pickUpRental,
  returnRental,
  undoPickUp,
} from '@intercity/core/contract/rental/rentals';
import { searchVehicles } from '@intercity/core/contract/rental/search';
import { editVehicle } from '@intercity/core/contract/rental/vehicles';
import { closeOrder } from '@intercity/core/contract/support/desk';
import { expect, it } from 'vitest';
import { noticesOf } from '../../../../testing/real-wallets';
import { newDeal } from '../../../../testing/rental-deal';
import { askForVehicle, periodIn, rentVehicle } from '../../../../testing/rentals';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();

async function collected() {
  const deal = await newDeal(api, 'confirmed', { inHours: 3, hours: 24 });
  await deal.agency.call(pickUpRental, { params: deal.params });
  return deal;
}

async function offers({ city, agencyId: agency }, inHours: number) {
  const period = await periodIn(api.anonymous, { inHours, hours: 4 });
  return (await api.anonymous.call(searchVehicles, { query: { city, agency, ...period } })).items;
}

it('an overdue vehicle is unavailable for 24 hours and needs an answer after them, even with the timer stopped', async () => {
  const { agency, vehicle, params } = await collected();
  await agency.call(editVehicle, { params: vehicle, body: { instantBooking: true } });
  await api.advance(48 * 60, { dueWork: false });
  const next = await api.traveller();
  expect(await offers(vehicle, 23)).toEqual([]);
  await expect(askForVehicle(next, vehicle.id, { inHours: 23 })).rejects.toThrow('vehicle_unavailable');
  expect(await offers(vehicle, 25)).toMatchObject([{ instantBooking: false }]);
  expect((await askForVehicle(next, vehicle.id, { inHours: 25 })).status).toBe('requested');
  await agency.call(returnRental, { params });
  expect(await offers(vehicle, 3)).toMatchObject([{ instantBooking: true }]);
});

it('the agency and the late renter are told once that a vehicle is overdue', async () => {
  const { agency, renter, params } = await collected();
  await api.advance(28 * 60);
  await api.advance(60);
  for (const side of [agency, renter])
    expect((await noticesOf(side)).filter((key) => key.startsWith('rental_overdue'))).toHaveLength(1);
  expect(await agency.call(getAgencyDay)).toMatchObject({ overdue: [params], returns: [], pickups: [] });
});

it('a pick-up opens 24 hours before the start and closes at the end', async () => {
  const { agency, params, state } = await newDeal(api, 'confirmed', { inHours: 25, hours: 5 });
  expect(await agency.attempt(pickUpRental, { params })).toMatchObject({ status: 409, code: 'pickup_too_early' });
  expect((await state()).cancellation).toMatchObject({ refundMRU: '3000' });
  await api.advance(30 * 60);
  expect(await agency.attempt(pickUpRental, { params })).toMatchObject({ status: 409, code: 'pickup_too_late' });
});

it('a vehicle is with one renter at a time, and the one who waits for it is no no-show', async () => {
  const { agency, vehicle, params: first } = await newDeal(api, 'confirmed', { inHours: 3, hours: 2 });
  const params = await rentVehicle(await api.traveller(), agency, vehicle.id, { inHours: 6 });
  expect((await agency.attempt(pickUpRental, { params })).code).toBe('vehicle_promised');
  await agency.call(pickUpRental, { params: first });
  await api.advance(7 * 60);
  expect(await agency.attempt(pickUpRental, { params })).toMatchObject({
    code: 'vehicle_still_out',
    details: { rentalId: first.id },
  });
  expect((await agency.attempt(markNoShow, { params })).code).toBe('vehicle_still_out');
  await agency.call(returnRental, { params: first });
  expect((await agency.call(pickUpRental, { params })).status).toBe('active');
});

it('a mistaken pick-up is undone, and the rental can be cancelled again', async () => {
  const { agency, rental, params, state } = await collected();
  await agency.call(undoPickUp, { params });
  expect(await state()).toMatchObject({
    status: 'confirmed',
    pickedUp: null,
    taken: [{ start: rental.start, end: rental.end }],
  });
  expect(await agency.call(cancelRental, { params })).toMatchObject({ refundedMRU: '3000' });
});

it('a vehicle whose rental support has closed stays out until its return is marked', async () => {
  const { agency, vehicle, params } = await collected();
  await (await api.agent()).call(closeOrder, { params, body: { reason: 'Dispute' } });
  expect(await offers(vehicle, 3)).toEqual([]);
  expect(await noticesOf(agency)).toContain('rental_closed_while_out');
  await api.advance(72 * 60);
  expect(await offers(vehicle, 3)).toEqual([]);
  expect(await agency.call(returnRental, { params })).toMatchObject({ status: 'cancelled', ending: 'closed' });
  expect(await offers(vehicle, 3)).toHaveLength(1);
});

it('a paid vehicle that is never collected is closed as a no-show, with no refund', async () => {
  const { agency, renter, params, state } = await newDeal(api, 'confirmed', { inHours: 3 });
  expect((await agency.attempt(markNoShow, { params })).code).toBe('no_show_too_early');
  await api.advance(4 * 60);
  expect((await agency.call(getAgencyDay)).pickups).toMatchObject([params]);
  await agency.call(markNoShow, { params });
  expect(await state()).toMatchObject({
    status: 'cancelled',
    ending: 'no_show',
    keptMRU: '6000',
    refunds: [],
    taken: [],
  });
  expect(await noticesOf(renter)).toContain('rental_no_show');
  expect((await agency.call(getAgencyDay)).pickups).toEqual([]);
});
