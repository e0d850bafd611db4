import { acceptRental, getRental } from '@intercity/core/contract/rental/rentals';
import {
  blockVehicle,
  createVehicle,
  editVehicle,
  getFleetVehicle,
  listFleet,
  unblockVehicle,
} from '@intercity/core/contract/rental/vehicles';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { payOrder } from '../../../../testing/purchases';
import { askForVehicle } from '../../../../testing/rentals';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';
import { publishVehicle, USUAL_VEHICLE } from '../../../../testing/vehicles';

const api = await startTestApi();
const agency = await api.staff('agency');
const today = dayOf(api.context.now());
const day = (offset: number) => instantAt(plusDays(today, offset));
const block = (id: string, from: number, to: number) =>
  agency.attempt(blockVehicle, { params: { id }, body: { start: day(from), end: day(to) } });

it('reads a vehicle as people type it', async () => {
  const typed = {
    city: 'نواكشوط',
    type: '4X4',
    make: 'تويوتا',
    model: ' landcruiser',
    year: '٢٠٢١',
    dayRateMRU: '۳ ۵۰۰',
  };
  expect(await publishVehicle(agency, typed)).toMatchObject({
    city: 'nouakchott',
    type: '4x4',
    make: 'Toyota',
    model: 'Land Cruiser',
    year: 2021,
    dayRateMRU: '3500',
    photos: [],
    instantBooking: false,
  });
});

it('names each field that is wrong', async () => {
  const body = { ...USUAL_VEHICLE, city: 'Dakar', make: '--', model: ' ', seats: 0 };
  expect((await agency.attempt(createVehicle, { body })).details?.fields).toEqual([
    { path: 'city', code: 'unknown_town' },
    { path: 'make', code: 'invalid' },
    { path: 'model', code: 'required' },
    { path: 'seats', code: 'too_small', limit: 1 },
  ]);
});

it('changes only what an edit names, and audits each action', async () => {
  const vehicle = await publishVehicle(agency, { description: 'Demander le gérant', instantBooking: true });
  const params = { id: vehicle.id };
  expect(await agency.call(editVehicle, { params, body: { dayRateMRU: 3200 } })).toEqual({
    ...vehicle,
    dayRateMRU: '3200',
  });
  const { body } = await block(vehicle.id, 5, 8);
  await agency.call(unblockVehicle, { params: { ...params, blockId: body.id } });

  const log = await api.context.db.many(`SELECT actor_id, action FROM audit_log WHERE target_id = $1 ORDER BY id`, [
    vehicle.id,
  ]);
  expect(log).toEqual(
    ['create', 'edit', 'block', 'unblock'].map((step) => ({ actorId: agency.id, action: `vehicle.${step}` })),
  );
});

it('pages the fleet, and moves a retired vehicle to its own list and back', async () => {
  const own = await api.staff('agency');
  const [first, second] = [await publishVehicle(own), await publishVehicle(own)];
  const idsOf = async (retired: string) =>
    (await own.call(listFleet, { query: { retired } })).items.map(({ id }) => id);
  const page = await own.call(listFleet, { query: { limit: '1' } });
  const next = await own.call(listFleet, { query: { limit: '1', cursor: String(page.nextCursor) } });
  expect([...page.items, ...next.items]).toEqual([second, first]);

  await own.call(editVehicle, { params: { id: first.id }, body: { retired: true } });
  expect([await idsOf('false'), await idsOf('true')]).toEqual([[second.id], [first.id]]);
  await own.call(editVehicle, { params: { id: first.id }, body: { retired: false } });
  expect(await idsOf('true')).toEqual([]);
});

it('keeps one block for a repeat, and two for periods that only touch', async () => {
  const { id } = await publishVehicle(agency);
  const { body: first } = await block(id, 5, 8);
  expect(first).toMatchObject({ vehicleId: id, start: day(5), end: day(8), reason: 'maintenance' });
  expect((await block(id, 5, 8)).body).toEqual(first);
  expect((await block(id, 8, 9)).status).toBe(201);

  await agency.call(unblockVehicle, { params: { id, blockId: first.id } });
  expect((await block(id, 6, 7)).status).toBe(201);
  const { blocks } = await agency.call(getFleetVehicle, { params: { id } });
  expect(blocks.map(({ start }) => start)).toEqual([day(6), day(8)]);
});

it('says why a period cannot be blocked', async () => {
  const { id } = await publishVehicle(agency);
  expect((await block(id, 5, 5)).details?.fields).toEqual([{ path: 'end', code: 'ends_before_start' }]);
  expect((await block(id, -3, -1)).details?.fields).toEqual([{ path: 'end', code: 'in_the_past' }]);
});

it.skipIf(!hasPostgres)('gives one block to 20 simultaneous requests for the same days', async () => {
  const { id } = await publishVehicle(agency);
  const replies = await Promise.all(Array.from({ length: 20 }, (_, index) => block(id, 5, 6 + index)));
  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect((await agency.call(getFleetVehicle, { params: { id } })).blocks).toHaveLength(1);
});

it('stretches a block over the days that are added, and joins the blocks that it meets', async () => {
  const { id } = await publishVehicle(agency);
  const { body: first } = await block(id, 5, 8);
  await block(id, 10, 12);
  await block(id, 7, 11);
  expect((await agency.call(getFleetVehicle, { params: { id } })).blocks).toEqual([{ ...first, end: day(12) }]);
});

it('blocks whole days from the hour when a rental ends, and names a rental that is really in the way', async () => {
  const { id } = await publishVehicle(agency);
  const period = { start: day(9), end: instantAt(plusDays(today, 12), '11:00') };
  const rental = await askForVehicle(await api.traveller(), id, period);
  expect(await block(id, 11, 15)).toMatchObject({
    code: 'vehicle_unavailable',
    details: { conflict: { ...period, rentalId: rental.id } },
  });
  expect((await block(id, 12, 15)).body).toMatchObject({ start: period.end, end: day(15) });
});

it('shows another agency nothing of a vehicle, and lets it change nothing', async () => {
  const vehicle = await publishVehicle(agency);
  const { body: kept } = await block(vehicle.id, 5, 8);
  const rival = await api.staff('agency');
  const params = { id: vehicle.id, blockId: kept.id };
  const replies = [
    await rival.attempt(getFleetVehicle, { params }),
    await rival.attempt(editVehicle, { params, body: { retired: true } }),
    await rival.attempt(blockVehicle, { params, body: { start: day(10), end: day(11) } }),
    await rival.attempt(unblockVehicle, { params }),
    await rival.attempt(unblockVehicle, { params: { id: (await publishVehicle(rival)).id, blockId: kept.id } }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  expect(await agency.call(getFleetVehicle, { params })).toEqual({ ...vehicle, blocks: [kept] });
});

it('charges a rental the prices that it was requested at, though the vehicle was edited and retired since', async () => {
  const { id } = await publishVehicle(agency);
  const renter = await api.traveller();
  const params = { id: (await askForVehicle(renter, id, { hours: 50, withDriver: true })).id };
  const body = { dayRateMRU: 9000, driverDayRateMRU: 5000, depositMRU: 1, retired: true };
  await agency.call(editVehicle, { params: { id }, body });
  const payment = await payOrder(renter, await agency.call(acceptRental, { params }));
  expect(payment.amountMRU).toBe('12000');
  expect(await renter.call(getRental, { params })).toMatchObject({
    status: 'confirmed',
    totalMRU: '12000',
    depositMRU: '10000',
  });
});

it("keeps a request's dates and town until it lapses, even with the timer stopped", async () => {
  const { id } = await publishVehicle(agency);
  const rental = await askForVehicle(await api.traveller(), id);
  const blocks = async () => (await agency.call(getFleetVehicle, { params: { id } })).blocks;
  const move = () => agency.attempt(editVehicle, { params: { id }, body: { city: 'atar' } });
  const [taken] = await blocks();
  expect(taken).toMatchObject({ reason: 'reservation', rentalId: rental.id });
  expect((await agency.attempt(unblockVehicle, { params: { id, blockId: String(taken?.id) } })).status).toBe(404);
  expect((await block(id, 2, 7)).code).toBe('vehicle_unavailable');
  expect((await move()).code).toBe('vehicle_has_rentals');

  await api.advance(121, { dueWork: false });
  expect(await blocks()).toEqual([]);
  expect((await block(id, 2, 7)).status).toBe(201);
  expect((await move()).body.city).toBe('atar');
  expect(await api.context.db.many(`SELECT city FROM vehicle_blocks WHERE vehicle_id = $1`, [id])).toEqual([
    { city: 'atar' },
  ]);
});
