import { syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, getBooking, holdSeats } from '@intercity/core/contract/transport/bookings';
import { getCarrier } from '@intercity/core/contract/transport/carriers';
import { delayTrip, editTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { MINUTES_PER_DAY, plusMinutes, timeOf } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { expectSms, passengerOn } from '../../../../testing/passengers';
import { bookSeats, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

const delay = ({ id }, minutes, more = {}) =>
  carrier.attempt(delayTrip, { params: { id }, body: { minutes, ...more } });
const leave = ({ id }, leftCity?) =>
  carrier.call(setTripStatus, { params: { id }, body: { status: 'en_route', leftCity } });
const refundOf = async (passenger) => (await passenger.readTicket()).cancellation?.refundMRU;

it('a delay keeps the published time, and tells each passenger once when to expect the coach at their own stop', async () => {
  const trip = await publishTrip(carrier, { ...WITH_STOPS, inMinutes: 300 });
  const passenger = await passengerOn(api, trip.id, ['3A'], { origin: 'aleg' });
  const { body } = await delay(trip, '٤٥', { reason: 'breakdown' });
  await delay(trip, 45, { reason: 'breakdown' });

  expect(body).toMatchObject({ departAt: trip.departAt, delayMin: 45, delayReason: 'breakdown' });
  const expectedAt = timeOf(plusMinutes(trip.departAt, 230 + 45));
  expect(await passenger.news('trip_delayed')).toEqual([
    expect.stringMatching(`45 min late.*${expectedAt}. Reason: Breakdown.$`),
  ]);
  expect(await passenger.news('trip_delayed', 'ar')).toEqual([expect.stringContaining('عطل في المركبة')]);
  expect(await passenger.readTicket()).toMatchObject({ startsAt: passenger.ticket.startsAt, trip: { delayMin: 45 } });
  await expectSms(api, passenger.phone, `${expectedAt}. Motif : Panne.`);

  expect((await delay(trip, 0, { reason: 'Réparé' })).body).toMatchObject({ delayMin: 0, delayReason: '' });
  expect((await passenger.news('trip_delayed'))[0]).toContain('on time again');
});

it('a delay decided without knowing of a colleague’s is refused, and so is one on a closed trip', async () => {
  const trip = await publishTrip(carrier);
  await delay(trip, 120, { expectedMinutes: 0 });
  expect(await delay(trip, 15, { expectedMinutes: 0 })).toMatchObject({
    code: 'trip_changed',
    details: { delayMin: 120 },
  });
  await carrier.call(setTripStatus, { params: { id: trip.id }, body: { status: 'arrived' } });
  expect((await delay(trip, 15)).code).toBe('wrong_status');
});

it('over an hour, cancelling is free until the coach leaves, even if the delay shrinks and its time passes', async () => {
  const trip = await publishTrip(carrier, { inMinutes: 30 });
  const [leaver, stayer] = [await passengerOn(api, trip.id, ['3A']), await passengerOn(api, trip.id, ['3B'])];
  await delay(trip, 60);
  expect(await refundOf(leaver)).toBe('0');
  await delay(trip, 61);
  expect((await leaver.news('trip_delayed'))[0]).toContain('cancel free');
  await delay(trip, 10);
  await api.advance(200);

  const cancelled = await leaver.call(cancelBooking, { params: { id: leaver.ticket.id }, body: {} });
  expect(cancelled).toMatchObject({ status: 'cancelled', refundedMRU: '500' });
  await leave(trip);
  expect((await stayer.attempt(cancelBooking, { params: { id: stayer.ticket.id }, body: {} })).code).toBe(
    'not_cancellable',
  );
});

it('further down the road it stays free until the coach leaves that stop, and never for someone on board', async () => {
  const trip = await publishTrip(carrier, { ...WITH_STOPS, inMinutes: 30 });
  const aboard = await passengerOn(api, trip.id, ['3A']);
  const near = await passengerOn(api, trip.id, ['3B'], { origin: 'boutilimit' });
  const far = await passengerOn(api, trip.id, ['3D'], { origin: 'aleg' });
  const scan = { id: 'aboard', tripId: trip.id, code: aboard.ticket.code, scannedAt: api.context.now() };
  await carrier.call(syncScans, { body: { scans: [scan] } });
  const refunds = () => Promise.all([aboard, near, far].map(refundOf));

  await delay(trip, 90);
  await api.advance(120);
  await leave(trip);
  expect(await refunds()).toEqual([undefined, '700', '500']);
  await leave(trip, 'Boutilimit');
  await delay(trip, 200);
  expect(await refunds()).toEqual([undefined, undefined, '500']);
  expect(await aboard.news('trip_delayed')).toEqual([
    expect.stringMatching(`Expected arrival: .* ${timeOf(plusMinutes(trip.arriveAt, 200))}.$`),
    expect.not.stringContaining('cancel free'),
  ]);
  // Nobody records that it has left Aleg, so its expected time there stands in.
  await api.advance(30 + 230 + 200 - 120);
  expect(await refundOf(far)).toBeUndefined();
});

it('sales, holds and the trip’s own closing follow the expected time', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes: 4, durationMin: 60 }), await api.traveller()];
  const held = await bookSeats(traveller, trip.id, ['3A']);
  expect(held.expiresAt).toBe(trip.departAt);
  await delay(trip, 480);
  expect((await traveller.call(getBooking, { params: { id: held.id } })).expiresAt).toBe(
    plusMinutes(held.createdAt, 10),
  );

  await api.advance(470);
  const late = await passengerOn(api, trip.id, ['3A']);
  expect(late.ticket).toMatchObject({ status: 'confirmed', endsAt: plusMinutes(trip.arriveAt, 480) });
  await api.advance(15);
  expect((await traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: ['3B'] } })).code).toBe('sales_closed');
  expect((await api.anonymous.call(getTrip, { params: { id: trip.id } })).status).toBe('scheduled');
});

it('the reminder comes two hours before the coach is expected at the passenger’s stop', async () => {
  const trip = await publishTrip(carrier, { ...WITH_STOPS, inMinutes: 70 });
  const passenger = await passengerOn(api, trip.id, ['3A'], { origin: 'boutilimit' });
  await delay(trip, 180);
  await api.advance(250);
  expect(await passenger.news('departure_reminder')).toEqual([]);
  await api.advance(11);
  await api.advance(1);
  expect(await passenger.news('departure_reminder')).toEqual([
    expect.stringContaining(timeOf(plusMinutes(trip.departAt, 310))),
  ]);
});

it('a new time takes the place of a delay', async () => {
  const trip = await publishTrip(carrier, { inMinutes: 100 });
  const passenger = await passengerOn(api, trip.id, ['3A']);
  await delay(trip, 30, { reason: 'road' });
  const departAt = plusMinutes(trip.departAt, 45);
  await carrier.call(editTrip, { params: { id: trip.id }, body: { departAt } });
  expect(await passenger.readTicket()).toMatchObject({
    endsAt: plusMinutes(trip.arriveAt, 45),
    trip: { departAt, delayMin: 0, delayReason: '' },
  });
});

it('neither a delay nor an edit in the last day makes a late trip punctual, though an earlier edit does', async () => {
  const staff = await api.staff('carrier');
  const trips = [];
  for (let count = 0; count < 10; count++) trips.push(await publishTrip(staff, { inMinutes: MINUTES_PER_DAY + 60 }));
  const putBack = ({ id, departAt }, minutes) =>
    staff.call(editTrip, { params: { id }, body: { departAt: plusMinutes(departAt, minutes) } });
  for (const trip of trips.slice(0, 3)) await putBack(trip, 120);
  await api.advance(MINUTES_PER_DAY);
  for (const trip of trips.slice(3, 6)) await putBack(trip, 120);
  // Sending a trip far away and bringing it back is no way round.
  await putBack(trips[6], 5 * MINUTES_PER_DAY);
  await putBack(trips[6], 120);
  for (const { id } of trips.slice(7)) await staff.call(delayTrip, { params: { id }, body: { minutes: 120 } });

  await api.advance(181);
  for (const { id } of trips) await staff.call(setTripStatus, { params: { id }, body: { status: 'en_route' } });
  const { record } = await api.anonymous.call(getCarrier, { params: { id: staff.orgId } });
  expect(record).toMatchObject({ departures: 10, onTimePercent: 30 });
});
