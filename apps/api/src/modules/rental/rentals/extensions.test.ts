import { listOrders } from '@intercity/core/contract/journeys/journeys';
import {
  acceptRental,
  cancelRental,
  declineRental,
  extendRental,
  listRentals,
  markNoShow,
  pickUpRental,
  requestRental,
  returnRental,
} from '@intercity/core/contract/rental/rentals';
import { editVehicle } from '@intercity/core/contract/rental/vehicles';
import { closeOrder } from '@intercity/core/contract/support/desk';
import { plusMinutes } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { payOrder } from '../../../../testing/purchases';
import { noticesOf } from '../../../../testing/real-wallets';
import { newDeal } from '../../../../testing/rental-deal';
import { askForVehicle, rentalNow } from '../../../../testing/rentals';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const agent = await api.agent();

async function paidRental(changes = {}) {
  const deal = await newDeal(api, 'confirmed', changes);
  const { renter, agency, params } = deal;
  const later = (hours: number) => plusMinutes(deal.rental.end, hours * 60);
  const ask = (hours: number, body = {}) =>
    renter.attempt(extendRental, { params, body: { end: later(hours), ...body } });
  async function extend(hours: number, body = {}) {
    const accepted = await agency.call(acceptRental, { params: (await ask(hours, body)).body });
    if (accepted.status === 'pending_payment') await payOrder(renter, accepted);
    return rentalNow(renter, accepted);
  }
  return { ...deal, later, ask, extend };
}

it('an extension costs the whole new period at the first prices, less what was bought, and moves the end once paid', async () => {
  const { agency, renter, vehicle, rental, later, ask, state } = await paidRental({
    hours: 5 * 24,
    withDriver: true,
    vehicle: { weekPercent: 10 },
  });
  await agency.call(editVehicle, { params: vehicle, body: { dayRateMRU: 9000, weekPercent: 0 } });
  const { body: extension } = await ask(72, { usePoints: false });
  expect(extension).toMatchObject({
    ...{
      status: 'requested',
      partOf: rental.id,
      start: rental.end,
      end: later(72),
      totalMRU: '9600',
      depositMRU: '0',
    },
    lines: [{ amountMRU: '9000' }, { amountMRU: '3000' }, { kind: 'length_discount', amountMRU: '-2400' }],
  });
  expect(await state()).toMatchObject({ end: rental.end, taken: [{ end: rental.end }, { end: later(72) }] });

  await payOrder(renter, await agency.call(acceptRental, { params: extension }));
  expect(await state()).toMatchObject({
    end: later(72),
    days: 8,
    keptMRU: '29600',
    taken: [{ start: rental.start, end: later(72) }],
  });
  expect(await noticesOf(agency)).toEqual(
    expect.arrayContaining(['rental_extension_requested', 'rental_extended_at_agency']),
  );
  expect((await renter.call(listRentals, { query: {} })).items).toMatchObject([{ id: rental.id }]);
  expect((await renter.call(listOrders, { query: { when: 'upcoming' } })).items).toMatchObject([{ id: rental.id }]);
});

it('an extension that costs nothing confirms on acceptance, and the next one counts all that was paid', async () => {
  const { later, extend, state } = await paidRental({ hours: 6 * 24, vehicle: { weekPercent: 20 } });
  expect(await extend(24)).toMatchObject({ status: 'confirmed', totalMRU: '0', paymentId: null });
  expect((await state()).end).toBe(later(24));
  await extend(48, { usePoints: false });
  expect(await state()).toMatchObject({ days: 8, keptMRU: String(8 * 2400) });
});

it('a late renter extends with no notice, but needs the agency’s answer even with instant booking', async () => {
  const { agency, vehicle, params, ask, extend } = await paidRental({ inHours: 3, hours: 24 });
  await agency.call(editVehicle, { params: vehicle, body: { instantBooking: true } });
  await agency.call(pickUpRental, { params });
  expect((await ask(5)).body.status).toBe('pending_payment');
  await api.advance(29 * 60);
  expect(await ask(1)).toMatchObject({ code: 'invalid_input' });
  expect((await ask(24)).body.status).toBe('requested');
  await extend(24);
  expect(await agency.call(returnRental, { params })).toMatchObject({
    extrasMRU: '0',
    extensions: [{ status: 'returned' }],
  });
  expect((await ask(48)).code).toBe('not_extendable');
});

it('says why a rental cannot be extended, and gives the same extension to a repeat', async () => {
  const { vehicle, later, ask } = await paidRental();
  await askForVehicle(await api.traveller(), vehicle.id, { start: later(30), end: later(60) });
  expect((await ask(0)).code).toBe('extension_not_later');
  expect((await ask(89 * 24)).code).toBe('rental_too_long');
  expect((await ask(31)).code).toBe('vehicle_unavailable');
  expect((await ask(24, { expectedTotalMRU: 1 })).code).toBe('price_changed');
  expect((await ask(24)).body.id).toBe((await ask(24)).body.id);
  expect((await ask(30)).code).toBe('extension_waiting');
  const unpaid = await newDeal(api, 'requested');
  expect((await unpaid.renter.attempt(extendRental, { params: unpaid.params, body: { end: later(24) } })).code).toBe(
    'not_extendable',
  );
});

it.each([
  ['declined', ({ agency }, params) => agency.call(declineRental, { params })],
  ['withdrawn', ({ renter }, params) => renter.call(cancelRental, { params })],
  ['unanswered', () => api.advance(121, { dueWork: false })],
])('an extension that is %s frees its hours and leaves the rental as it was', async (ending, end) => {
  const deal = await paidRental();
  await end(deal, (await deal.ask(24)).body);
  const before = { end: deal.rental.end };
  expect(await deal.state()).toMatchObject({
    ...before,
    status: 'confirmed',
    taken: [before],
    extensions: [{ ending }],
  });
  expect((await deal.extend(24)).status).toBe('confirmed');
});

it('a paid extension is cancelled only with its rental, and both are then refunded', async () => {
  const { agency, renter, params, extend, state } = await paidRental();
  const extension = await extend(24);
  for (const side of [renter, agency])
    expect((await side.attempt(cancelRental, { params: extension })).code).toBe('not_cancellable');
  // The first payment's 60 points took 30 MRU off the extension.
  expect((await state()).cancellation).toMatchObject({ refundMRU: '8970', points: 60 });
  expect((await renter.attempt(cancelRental, { params, body: { expectedRefundMRU: 6000 } })).code).toBe(
    'refund_changed',
  );
  await renter.call(cancelRental, { params, body: { expectedRefundMRU: 8970 } });
  expect(await state()).toMatchObject({
    keptMRU: '0',
    points: 0,
    taken: [],
    extensions: [{ status: 'cancelled', refundedMRU: '2970' }],
  });
});

it.each([
  ['the renter cancels late', '8970', ({ renter, params }) => renter.call(cancelRental, { params })],
  [
    'the renter never comes',
    '8970',
    ({ agency, params }) => api.advance(240).then(() => agency.call(markNoShow, { params })),
  ],
  ['the agency cancels', '0', ({ agency, params }) => agency.call(cancelRental, { params })],
  ['support refunds it', '0', ({ params }) => agent.call(closeOrder, { params, body: { reason: 'Broken down' } })],
  [
    'support refunds a part',
    '7970',
    ({ params }) => agent.call(closeOrder, { params, body: { reason: 'Gesture', amountMRU: 1000 } }),
  ],
])('when %s, the extension ends with the rental and %s MRU is kept of both', async (_, keptMRU, end) => {
  const deal = await paidRental({ inHours: 3 });
  await deal.extend(24);
  await deal.ask(48);
  await end(deal);
  expect(await deal.state()).toMatchObject({
    keptMRU,
    taken: [],
    extensions: [{ status: 'cancelled' }, { endedBy: expect.any(String) }],
  });
});

it.skipIf(!hasPostgres)('of an extension and a new request for the same hours, sent at once, one wins', async () => {
  for (let round = 0; round < 8; round++) {
    const [{ vehicle, later, ask, state }, rival] = [await paidRental(), await api.traveller()];
    const request = () =>
      rival.attempt(requestRental, {
        body: { vehicleId: vehicle.id, start: later(2), end: later(20), withDriver: false },
      });
    const replies = await Promise.all(round % 2 ? [ask(24), request()] : [request(), ask(24)]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['vehicle_unavailable', undefined]);
    expect((await state()).taken).toHaveLength(2);
  }
});
