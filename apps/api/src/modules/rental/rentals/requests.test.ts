import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelRental, listAgencyRentals, listRentals, requestRental } from '@intercity/core/contract/rental/rentals';
import { blockVehicle, editVehicle } from '@intercity/core/contract/rental/vehicles';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { payOrder } from '../../../../testing/purchases';
import { noticesOf } from '../../../../testing/real-wallets';
import { askForVehicle, periodIn, rentalNow, takenPeriods } from '../../../../testing/rentals';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi();
const agency = await api.staff('agency');

async function tryRequest(traveller, vehicle, { inHours, hours, key, ...changes } = {}) {
  const period = await periodIn(traveller, { inHours, hours });
  return traveller.attempt(requestRental, {
    body: { vehicleId: vehicle.id, withDriver: false, ...period, ...changes },
    headers: key ? { 'idempotency-key': key } : {},
  });
}
const days = (first: number, afterLast: number) => {
  const today = dayOf(api.context.now());
  return { start: instantAt(plusDays(today, first)), end: instantAt(plusDays(today, afterLast)) };
};

it('acceptance 8: days 6 to 8 are refused when 5 to 7 are blocked, and the days that only touch them are not', async () => {
  const [vehicle, traveller] = [await publishVehicle(agency), await api.traveller(300)];
  await agency.call(blockVehicle, { params: { id: vehicle.id }, body: days(5, 8) });
  expect(await tryRequest(traveller, vehicle, days(6, 9))).toMatchObject({ status: 409, code: 'vehicle_unavailable' });
  expect((await traveller.call(listRentals, { query: {} })).items).toEqual([]);
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(300);
  for (const beside of [days(3, 5), days(8, 9)])
    expect((await tryRequest(traveller, vehicle, beside)).status).toBe(201);
});

it('acceptance 9: 50 hours at 3,000 MRU with a driver at 1,000 cost 12,000, and the deposit stands apart', async () => {
  const { id } = await publishVehicle(agency);
  expect(await askForVehicle(await api.traveller(), id, { hours: 50, withDriver: true })).toMatchObject({
    status: 'requested',
    days: 3,
    lines: [
      { kind: 'days', amountMRU: '9000' },
      { kind: 'driver', amountMRU: '3000' },
    ],
    totalMRU: '12000',
    discountMRU: '0',
    depositMRU: '10000',
  });
});

it.skipIf(!hasPostgres)('20 simultaneous requests for one vehicle give one rental', async () => {
  const owner = await api.staff('agency');
  const { id: vehicleId } = await publishVehicle(owner);
  const travellers = await Promise.all(Array.from({ length: 20 }, () => api.traveller(100)));
  // The periods differ, and all hold day 10.
  const replies = await Promise.all(
    travellers.map((traveller, index) =>
      traveller.attempt(requestRental, {
        body: { vehicleId, withDriver: false, ...days(10 - (index % 4), 11 + (index % 5)) },
      }),
    ),
  );
  expect(replies.map(({ code = 'rented' }) => code).sort()).toEqual([
    'rented',
    ...Array(19).fill('vehicle_unavailable'),
  ]);
  expect((await owner.call(listAgencyRentals, { query: {} })).items).toHaveLength(1);
  expect(await noticesOf(owner)).toEqual(['rental_requested']);
  const accounts = await Promise.all(travellers.map((traveller) => traveller.call(getMe)));
  expect(accounts.filter(({ loyaltyPoints }) => loyaltyPoints === 100)).toHaveLength(19);
});

it('the database itself refuses two periods of one vehicle that overlap', async () => {
  const { id } = await askForVehicle(await api.traveller(), (await publishVehicle(agency)).id);
  const behindTheApi = api.context.db.run(
    `INSERT INTO vehicle_blocks (vehicle_id, city, starts_at, ends_at)
     SELECT vehicle_id, city, ends_at - interval '1 second', ends_at + interval '1 day' FROM vehicle_blocks WHERE order_id = $1`,
    [id],
  );
  await expect(behindTheApi).rejects.toThrow('one_use_at_a_time');
});

it.each([
  [{ hours: 0 }, 'rental_ends_before_start', 'must end after it starts'],
  [{ hours: -5 }, 'rental_ends_before_start', 'must end after it starts'],
  [{ inHours: 1.99 }, 'rental_starts_too_soon', 'at least 2 hours from now'],
  [{ inHours: -100 }, 'rental_starts_too_soon', 'at least 2 hours from now'],
  [{ hours: 90 * 24 + 0.1 }, 'rental_too_long', '90 days at most'],
])('the period %j is refused with the rule that it breaks', async (timing, code, rule) => {
  expect(await tryRequest(await api.traveller(), await publishVehicle(agency), timing)).toMatchObject({
    status: 422,
    body: { error: { code, message: expect.stringContaining(rule) } },
  });
});

it('a rental may start in just over 2 hours and last 90 days', async () => {
  const timing = { inHours: 2.05, hours: 90 * 24 };
  const rental = await askForVehicle(await api.traveller(), (await publishVehicle(agency)).id, timing);
  expect(rental).toMatchObject({ days: 90, totalMRU: '270000' });
});

it('a driver choice that the vehicle does not offer, and a retired vehicle, are refused', async () => {
  const traveller = await api.traveller();
  const [selfDrive, driven] = [
    await publishVehicle(agency, { driverOption: 'self' }),
    await publishVehicle(agency, { driverOption: 'driver' }),
  ];
  expect((await tryRequest(traveller, selfDrive, { withDriver: true })).code).toBe('driver_not_offered');
  expect((await tryRequest(traveller, driven)).code).toBe('driver_required');
  await agency.call(editVehicle, { params: { id: selfDrive.id }, body: { retired: true } });
  expect((await tryRequest(traveller, selfDrive)).code).toBe('vehicle_unavailable');
});

it('instant booking goes straight to payment, and the agency hears once it is paid', async () => {
  const [owner, traveller] = [await api.staff('agency'), await api.traveller()];
  const rental = await askForVehicle(traveller, (await publishVehicle(owner, { instantBooking: true })).id);
  expect(rental.status).toBe('pending_payment');
  await payOrder(traveller, rental);
  expect((await rentalNow(traveller, rental)).status).toBe('confirmed');
  expect(await noticesOf(owner)).toEqual(['rental_paid']);
});

it('a traveller has three open requests at most, even sent at once, and ending or paying one makes room', async () => {
  const traveller = await api.traveller();
  const vehicles = await Promise.all(Array.from({ length: 6 }, () => publishVehicle(agency, { instantBooking: true })));
  const replies = await Promise.all(vehicles.map((vehicle) => tryRequest(traveller, vehicle)));
  const open = replies.filter(({ code }) => !code).map(({ body }) => body);
  expect(open).toHaveLength(3);
  expect(replies.filter(({ code }) => code === 'too_many_open_rentals')).toHaveLength(3);
  expect((await Promise.all(vehicles.map(({ id }) => takenPeriods(traveller, id)))).flat()).toHaveLength(3);

  await traveller.call(cancelRental, { params: { id: open[0].id }, body: {} });
  await payOrder(traveller, open[1]);
  const later = [];
  for (const vehicle of vehicles.slice(0, 3)) later.push((await tryRequest(traveller, vehicle, days(20, 21))).status);
  expect(later).toEqual([201, 201, 409]);
});

it('a request repeated with its key gives the same rental', async () => {
  const [vehicle, traveller] = [await publishVehicle(agency), await api.traveller()];
  const replies = await Promise.all([1, 2, 3].map(() => tryRequest(traveller, vehicle, { ...days(3, 5), key: 'one' })));
  const { items } = await traveller.call(listRentals, { query: {} });
  expect(items).toHaveLength(1);
  expect(replies.map(({ body }) => body.id)).toEqual(Array(3).fill(items[0].id));
});

it('a request is refused when its total is no longer the one that was shown', async () => {
  const [vehicle, traveller] = [await publishVehicle(agency), await api.traveller()];
  await agency.call(editVehicle, { params: { id: vehicle.id }, body: { dayRateMRU: 3500 } });
  expect(await tryRequest(traveller, vehicle, { expectedTotalMRU: 6000 })).toMatchObject({
    code: 'price_changed',
    details: { totalMRU: '7000' },
  });
  expect(await takenPeriods(traveller, vehicle.id)).toEqual([]);
});
