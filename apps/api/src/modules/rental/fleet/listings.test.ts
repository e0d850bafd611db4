import { rentAtCounter } from '@intercity/core/contract/rental/agency';
import { acceptRental, extendRental, pickUpRental } from '@intercity/core/contract/rental/rentals';
import { getVehicle, searchVehicles } from '@intercity/core/contract/rental/search';
import {
  createVehicle,
  editUsualTerms,
  editVehicle,
  getFleetVehicle,
  getUsualTerms,
  listFleet,
} from '@intercity/core/contract/rental/vehicles';
import { expect, it } from 'vitest';
import { newDeal } from '../../../../testing/rental-deal';
import { askForVehicle, periodIn } from '../../../../testing/rentals';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle, USUAL_VEHICLE } from '../../../../testing/vehicles';

const api = await startTestApi();
const search = async ({ orgId }, filters = {}) =>
  api.anonymous.call(searchVehicles, {
    query: { city: 'nouakchott', agency: orgId, ...(await periodIn(api.anonymous, { inHours: 500 })), ...filters },
  });
const setOnAgency = ({ orgId }, change: string) =>
  api.context.db.run(`UPDATE organizations SET ${change} WHERE id = $1`, [orgId]);

it('a vehicle that is saved again after a lost answer is listed once', async () => {
  const agency = await api.staff('agency');
  const save = () => agency.call(createVehicle, { body: USUAL_VEHICLE, headers: { 'idempotency-key': 'new-vehicle' } });
  expect(await save()).toEqual(await save());
  expect((await agency.call(listFleet, { query: {} })).items).toHaveLength(1);
});

it('a year to come is refused', async () => {
  const agency = await api.staff('agency');
  const { details } = await agency.attempt(createVehicle, { body: { ...USUAL_VEHICLE, year: 2100 } });
  expect(details).toMatchObject({ fields: [{ path: 'year', code: 'too_big' }] });
});

it('a model with a comma in its name is one option, which finds it', async () => {
  const agency = await api.staff('agency');
  const { id } = await publishVehicle(agency, { make: 'Nissan', model: 'Patrol 4,2 D' });
  const { facets } = await search(agency, { make: 'Nissan' });
  expect(facets.model).toMatchObject([{ label: 'Patrol 4,2 D', count: 1 }]);
  for (const model of [facets.model[0].value, 'Patrol 4,2 D', 'Hilux,Patrol 4,2 D'])
    expect((await search(agency, { model })).items).toMatchObject([{ id }]);
});

it('an edit changes only the terms that it names, and null withdraws one', async () => {
  const agency = await api.staff('agency');
  const params = await publishVehicle(agency, { terms: { offRoad: true, kmPerDay: '٢٠٠', minAge: 23 } });
  const { terms } = await agency.call(editVehicle, { params, body: { terms: { offRoad: null, minAge: 21 } } });
  expect(terms).toEqual({ kmPerDay: 200, minAge: 21 });
});

it('usual terms reach the fleet only when asked to, and never replace a vehicle’s own', async () => {
  const agency = await api.staff('agency');
  const params = await publishVehicle(agency, { terms: { offRoad: true } });
  const setUsual = async (terms, applyToFleet?) => {
    await agency.call(editUsualTerms, { body: { terms, applyToFleet } });
    return (await agency.call(getFleetVehicle, { params })).terms;
  };
  expect(await setUsual({ offRoad: false, kmPerDay: 100 })).toEqual({ offRoad: true });
  expect(await setUsual({ minAge: 21 }, true)).toEqual({ offRoad: true, kmPerDay: 100, minAge: 21 });
  expect(await setUsual({ kmPerDay: 150, minAge: null }, true)).toEqual({ offRoad: true, kmPerDay: 150 });
  expect(await agency.call(getUsualTerms)).toEqual({ terms: { offRoad: false, kmPerDay: 150 } });
});

it('an agency’s new Arabic name shows at once on its offers and in its filter', async () => {
  const { agency } = await newDeal(api, 'requested');
  expect((await search(agency)).items).toMatchObject([{ agency: { nameAr: null } }]);
  await setOnAgency(agency, `name_ar = 'الكثبان'`);
  const { items, facets } = await search(agency);
  expect(items).toMatchObject([{ agency: { nameAr: 'الكثبان' } }]);
  expect(facets.agency).toContainEqual(expect.objectContaining({ value: agency.orgId, labelAr: 'الكثبان' }));
});

it('a suspended agency sells nothing, and still hands over what it has sold', async () => {
  const { agency, renter, vehicle, params } = await newDeal(api, 'confirmed', { inHours: 3 });
  const waiting = await askForVehicle(renter, vehicle.id, { inHours: 300 });
  const period = await periodIn(renter);
  expect((await search(agency)).total).toBe(1);
  await setOnAgency(agency, 'suspended_at = now()');
  expect((await search(agency)).total).toBe(0);
  expect((await api.anonymous.call(getVehicle, { params: vehicle })).retired).toBe(true);
  for (const sale of [
    () => askForVehicle(renter, vehicle.id),
    () => renter.call(extendRental, { params, body: { end: period.end } }),
    () => agency.call(acceptRental, { params: waiting }),
    () =>
      agency.call(rentAtCounter, { body: { ...period, vehicleId: vehicle.id, withDriver: false, name: 'Walk-in' } }),
  ])
    await expect(sale()).rejects.toThrow('company_suspended');
  expect((await agency.call(pickUpRental, { params })).status).toBe('active');
  await setOnAgency(agency, 'suspended_at = NULL');
  expect((await search(agency)).total).toBe(1);
});
