import { getAgencyDay, rentAtCounter } from '@intercity/core/contract/rental/agency';
import { cancelRental, extendRental, pickUpRental, recordCashBack } from '@intercity/core/contract/rental/rentals';
import { getFleetCalendar } from '@intercity/core/contract/rental/vehicles';
import { closeOrder } from '@intercity/core/contract/support/desk';
import { dayOf, plusMinutes } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { askForVehicle } from '../../../../testing/rentals';
import { hire } from '../../../../testing/staff';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const api = await startTestApi();

async function walkIn() {
  const manager = await api.staff('agency');
  const [clerk, vehicle] = [await hire(api, manager, 'clerk'), await publishVehicle(manager)];
  const end = plusMinutes(api.context.now(), 47 * 60);
  const body = { vehicleId: vehicle.id, end, withDriver: false, name: ' Walk  In ', phone: '٣٦ ١٢ ٣٤ ٥٦' };
  const rental = await clerk.call(rentAtCounter, { body });
  const till = async () =>
    (
      await api.context.db.one(
        `SELECT sum(CASE 'till' WHEN to_account THEN amount_mru WHEN from_account THEN -amount_mru END) AS cash
         FROM ledger_entries WHERE organization_id = $1`,
        [manager.orgId],
      )
    ).cash;
  const params = { id: rental.id };
  const addDay = () => clerk.call(extendRental, { params, body: { end: plusMinutes(end, 24 * 60) } });
  return { clerk, vehicle, body, rental, params, till, addDay };
}

it('a walk-in starts at once, is paid in cash, and takes the vehicle from the same calendar', async () => {
  const { clerk, vehicle, body, rental, params, till } = await walkIn();
  expect(rental).toMatchObject({
    status: 'confirmed',
    userId: null,
    totalMRU: '6000',
    renter: { name: 'Walk In', phone: '+22236123456' },
  });
  expect(await till()).toBe('6000');
  await expect(askForVehicle(await api.traveller(), vehicle.id, { inHours: 5 })).rejects.toThrow('vehicle_unavailable');
  expect((await clerk.attempt(rentAtCounter, { body })).code).toBe('vehicle_unavailable');
  const calendar = await clerk.call(getFleetCalendar, { query: { from: dayOf(rental.start) } });
  expect(calendar.items).toMatchObject([{ id: vehicle.id, blocks: [{ rentalId: rental.id, end: body.end }] }]);
  expect((await clerk.call(getAgencyDay)).pickups).toMatchObject([params]);
  expect((await clerk.call(pickUpRental, { params })).status).toBe('active');
});

it('a walk-in is extended for cash, and a cancellation gives all of it back', async () => {
  const { clerk, params, till, addDay } = await walkIn();
  expect(await addDay()).toMatchObject({ status: 'confirmed', totalMRU: '3000' });
  await addDay();
  expect(await till()).toBe('9000');
  expect(await clerk.call(cancelRental, { params })).toMatchObject({ keptMRU: '0', cashBackMRU: '0' });
  expect(await till()).toBe('0');
});

it('cash that support grants back stays in the agency’s day until it is recorded as given', async () => {
  const { clerk, params, till, addDay } = await walkIn();
  await addDay();
  await (await api.agent()).call(closeOrder, { params, body: { reason: 'The vehicle would not start' } });
  expect((await clerk.call(getAgencyDay)).cashBack).toMatchObject([{ ...params, cashBackMRU: '9000' }]);
  await clerk.call(recordCashBack, { params });
  expect((await clerk.call(getAgencyDay)).cashBack).toEqual([]);
  expect(await till()).toBe('0');
});
