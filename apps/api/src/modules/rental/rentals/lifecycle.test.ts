import {
  acceptRental,
  assignDriver,
  cancelRental,
  declineRental,
  getRental,
  listAgencyRentals,
  pickUpRental,
  returnRental,
} from '@intercity/core/contract/rental/rentals';
import { blockVehicle } from '@intercity/core/contract/rental/vehicles';
import { describe, expect, it } from 'vitest';
import { payOrder } from '../../../../testing/purchases';
import { noticesOf } from '../../../../testing/real-wallets';
import { newDeal } from '../../../../testing/rental-deal';
import { askForVehicle, periodIn } from '../../../../testing/rentals';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();

const given = newDeal.bind(null, api);
const smsTo = ({ phone }) => api.sentSms.filter(({ to }) => to === phone).map(({ text }) => text);

it('a rental goes from request to return, and each side hears of each step', async () => {
  const { agency, renter, rental, params, state } = await given('requested', { withDriver: true, inHours: 5 });
  expect((await state()).taken).toEqual([{ start: rental.start, end: rental.end }]);
  await expect(payOrder(renter, rental)).rejects.toThrow('409');
  await payOrder(renter, await agency.call(acceptRental, { params }));
  await agency.call(assignDriver, { params, body: { driverName: '  Test   Chauffeur ' } });
  expect(await state()).toMatchObject({ status: 'confirmed', driverName: 'Test Chauffeur', points: 80 });
  expect((await agency.call(pickUpRental, { params })).status).toBe('active');
  await agency.call(returnRental, { params });
  expect(await state()).toMatchObject({ status: 'returned', taken: [] });

  expect(await noticesOf(agency)).toEqual(['rental_paid', 'rental_requested']);
  expect(await noticesOf(renter)).toEqual([
    'rental_accepted',
    'rental_confirmed',
    'rental_driver_named',
    'rental_returned',
  ]);
  await expect
    .poll(() => [smsTo(agency).join(), smsTo(renter).join()], { timeout: 15_000 })
    .toEqual([expect.stringContaining('Demande de location'), expect.stringContaining('a accepté')]);
});

it('a step out of turn is refused, and a repeated one changes nothing', async () => {
  const { agency, renter, params } = await given('requested');
  for (const call of [pickUpRental, returnRental])
    expect(await agency.attempt(call, { params })).toMatchObject({ code: 'wrong_status' });
  const { expiresAt } = await agency.call(acceptRental, { params });
  await api.advance(5);
  expect(await agency.call(acceptRental, { params })).toMatchObject({ expiresAt });
  expect((await agency.attempt(declineRental, { params })).code).toBe('wrong_status');
  expect((await agency.attempt(assignDriver, { params, body: { driverName: 'A' } })).code).toBe(
    'rental_without_driver',
  );
  expect(await noticesOf(renter)).toEqual(['rental_accepted']);
});

it.skipIf(!hasPostgres)('of an acceptance and a refusal sent at once, only one stands', async () => {
  const { agency, renter, params, state } = await given('requested');
  const replies = await Promise.all([acceptRental, declineRental].map((call) => agency.attempt(call, { params })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { status, taken } = await state();
  expect(taken).toHaveLength(status === 'declined' ? 0 : 1);
  expect(await noticesOf(renter)).toHaveLength(1);
});

it('a vehicle that is picked up early is no longer offered for the hours in between', async () => {
  const { agency, rental, params, state } = await given('confirmed', { inHours: 20 });
  const workshop = await periodIn(agency, { inHours: 3, hours: 2 });
  await agency.call(blockVehicle, { params: { id: rental.vehicleId }, body: workshop });
  await agency.call(pickUpRental, { params });
  expect((await state()).taken).toEqual([workshop, { start: workshop.end, end: rental.end }]);
});

it('no other traveller or agency finds a rental', async () => {
  const { params, state } = await given('requested');
  const [stranger, rival] = [await api.traveller(), await api.staff('agency')];
  for (const caller of [stranger, rival])
    for (const call of [getRental, cancelRental]) expect((await caller.attempt(call, { params })).status).toBe(404);
  for (const call of [acceptRental, declineRental]) expect((await rival.attempt(call, { params })).status).toBe(404);
  expect((await rival.call(listAgencyRentals, { query: {} })).items).toEqual([]);
  expect((await state()).status).toBe('requested');
});

it('the inbox names the renter, and pages by start with no repeat', async () => {
  const { agency, renter, rental } = await given('requested', { inHours: 200 });
  const last = await askForVehicle(renter, rental.vehicleId, { inHours: 300 });
  const first = await askForVehicle(renter, rental.vehicleId, { inHours: 100 });
  const query = { status: 'requested', sort: 'start', limit: 2 };
  const page = await agency.call(listAgencyRentals, { query });
  const next = await agency.call(listAgencyRentals, { query: { ...query, cursor: page.nextCursor } });
  expect([...page.items, ...next.items]).toMatchObject(
    [first, rental, last].map(({ id }) => ({ id, renter: { phone: renter.phone } })),
  );
});

describe.each([
  ['running', true],
  ['stopped', false],
])('with the timer %s', (_, dueWork) => {
  it('a request with no answer in 2 hours is declined, and frees its dates and points', async () => {
    const { agency, renter, rental, params, state } = await given('requested', { points: 300 });
    await api.advance(119, { dueWork });
    expect(await state()).toMatchObject({ status: 'requested', points: 0 });
    await api.advance(1, { dueWork });
    const inbox = async (status) => (await agency.call(listAgencyRentals, { query: { status } })).items;
    expect([await inbox('requested'), await inbox('declined')]).toMatchObject([[], [params]]);
    expect((await agency.attempt(acceptRental, { params })).code).toBe('wrong_status');
    expect(await state()).toMatchObject({ status: 'declined', endedBy: 'deadline', taken: [], points: 300 });
    await askForVehicle(await api.traveller(), rental.vehicleId);
    expect(await noticesOf(renter)).toEqual(['rental_unanswered']);
  });

  it('an accepted rental has 2 hours from its acceptance to be paid, and is then cancelled', async () => {
    const { agency, renter, rental, params, state } = await given('requested');
    await api.advance(100, { dueWork });
    await agency.call(acceptRental, { params });
    await api.advance(119, { dueWork });
    expect(await state()).toMatchObject({ status: 'pending_payment', taken: [{ start: rental.start }] });
    await api.advance(1, { dueWork });
    await expect(payOrder(renter, rental)).rejects.toThrow('410');
    expect(await state()).toMatchObject({ status: 'cancelled', endedBy: 'deadline', taken: [] });
    await askForVehicle(await api.traveller(), rental.vehicleId);
    expect(await noticesOf(renter)).toContain('rental_unpaid');
  });
});

it('the time to pay never runs past the start', async () => {
  const { agency, rental, params } = await given('requested', { inHours: 2.5 });
  await api.advance(110);
  expect((await agency.call(acceptRental, { params })).expiresAt).toBe(rental.start);
});

it('a paid rental keeps its dates past both deadlines', async () => {
  const { rental, state } = await given('confirmed');
  await api.advance(300);
  expect(await state()).toMatchObject({ status: 'confirmed', taken: [{ start: rental.start }] });
});

it('a declined request gives its points back', async () => {
  const { agency, renter, rental, params, state } = await given('requested', { points: 5000 });
  expect(rental).toMatchObject({ discountMRU: '1800', totalMRU: '4200' });
  expect((await state()).points).toBe(1400);
  await agency.call(declineRental, { params });
  expect(await state()).toMatchObject({ status: 'declined', endedBy: 'provider', taken: [], points: 5000 });
  expect(await noticesOf(renter)).toEqual(['rental_declined']);
});

it('cancelling more than 24 hours ahead gives back the money and the points, once', async () => {
  const { agency, renter, params, state } = await given('confirmed', { points: 300, inHours: 24.1 });
  expect(await state()).toMatchObject({ points: 58, cancellation: { refundMRU: '5850' } });
  await Promise.all([1, 2].map(() => renter.call(cancelRental, { params })));
  expect(await state()).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountMRU: '5850' }],
    points: 300,
    taken: [],
  });
  expect(await noticesOf(agency)).toEqual(['rental_paid', 'rental_requested', 'rental_withdrawn']);
});

it('a later cancellation refunds nothing, and is refused to a renter who was shown a refund', async () => {
  const { renter, params, state } = await given('confirmed', { inHours: 24 });
  const expecting = await renter.attempt(cancelRental, { params, body: { expectedRefundMRU: '6000' } });
  expect(expecting.code).toBe('refund_changed');
  await renter.call(cancelRental, { params });
  expect(await state()).toMatchObject({ status: 'cancelled', refunds: [], taken: [] });
});

it("an agency's cancellation refunds in full, however late", async () => {
  const { agency, renter, params, state } = await given('confirmed', { points: 300, inHours: 3 });
  await api.advance(200);
  await agency.call(cancelRental, { params });
  expect(await state()).toMatchObject({ endedBy: 'provider', refunds: [{ amountMRU: '5850' }], points: 300 });
  expect(await noticesOf(renter)).toContain('rental_cancelled');
});

it('neither side can cancel once the vehicle is picked up', async () => {
  const { agency, renter, params } = await given('confirmed', { inHours: 5 });
  await agency.call(pickUpRental, { params });
  for (const side of [renter, agency])
    expect((await side.attempt(cancelRental, { params })).code).toBe('not_cancellable');
});
