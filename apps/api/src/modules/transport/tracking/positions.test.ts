import { getBooking, holdSeats } from '@intercity/core/contract/transport/bookings';
import { delayTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { getTracking, reportPositions } from '@intercity/core/contract/transport/tracking';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { minutesBetween, plusMinutes } from '@intercity/core/rules/time';
import { kmAtEach, pointAtKm } from '@intercity/core/rules/transport/road-progress';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { hire } from '../../../../testing/staff';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const ROUTE = ['nouakchott', 'boutilimit', 'aleg', 'kiffa'];
const [, BOUTILIMIT_KM, ALEG_KM, KIFFA_KM] = kmAtEach(ROUTE);

const fixAt = (km: number, speedKmh = 80) => ({ ...pointAtKm(ROUTE, km), speedKmh, recordedAt: api.context.now() });
const minutesUntil = (instant?: string) => Math.round(minutesBetween(api.context.now(), String(instant)));

async function coach(changes: object = WITH_STOPS) {
  const trip = await publishTrip(carrier, { inMinutes: 30, ...changes });
  const params = { id: trip.id };
  return {
    trip,
    params,
    read: () => carrier.call(getTrip, { params }),
    track: (user = carrier, query = {}) => user.call(getTracking, { params, query }),
    report: (position: object, phone = carrier, takeOver = false) =>
      phone.call(reportPositions, { body: { tripId: trip.id, positions: [position], takeOver } }),
    async leave(afterMinutes = 30) {
      await api.advance(afterMinutes);
      await carrier.call(setTripStatus, { params, body: { status: 'en_route' } });
    },
  };
}

it('a position at 0,0 or 300 km from the last moves neither the coach nor its ETA, and passes no stop', async () => {
  const { leave, report, track, read } = await coach();
  await leave();
  expect(await report({ ...fixAt(0), lat: 0, lng: 0 })).toEqual({ isTracked: true, reason: 'impossible' });
  expect(await report(fixAt(20))).toEqual({ isTracked: true });
  const { position, etaAt } = await track();
  await api.advance(0.5);
  expect(await report(fixAt(330))).toEqual({ isTracked: true, reason: 'impossible' });
  expect(await track()).toMatchObject({ position, etaAt });
  expect((await read()).stopsPassed).toBe(1);
  expect(await report(fixAt(21))).toEqual({ isTracked: true });
});

it('a wrong first position gives way to five minutes of others that agree', async () => {
  const { leave, report, track, read } = await coach();
  await leave();
  await report(fixAt(KIFFA_KM, 0));
  for (let km = 1; km <= 10; km++) {
    await api.advance(0.5);
    await report(fixAt(km));
  }
  expect((await track()).kmLeft).toBe(KIFFA_KM - 10);
  expect((await read()).stopsPassed).toBe(1);
});

it('a second phone is heard only once it takes over, and then the first is told', async () => {
  const [{ leave, report, track }, second] = [await coach(), await hire(api, carrier, 'driver')];
  await leave();
  await report(fixAt(60));
  expect(await report(fixAt(10), second)).toEqual({ isTracked: false, reason: 'other_phone' });
  expect((await track()).kmLeft).toBe(KIFFA_KM - 60);
  await api.advance(0.5);
  expect(await report(fixAt(10), second, true)).toEqual({ isTracked: true });
  expect(await report(fixAt(61))).toEqual({ isTracked: false, reason: 'other_phone' });
  expect((await track()).kmLeft).toBe(KIFFA_KM - 10);

  await api.advance(3);
  expect(await report(fixAt(14))).toEqual({ isTracked: true });
});

it('a 3-hour trip that leaves 7 hours late and breaks down for 10 is tracked until it arrives, and then closes', async () => {
  const { leave, report, track, read } = await coach({ destCity: 'aleg', durationMin: 180 });
  await leave(30 + 7 * 60);
  for (const km of [...Array<number>(10).fill(80), 170, ALEG_KM]) {
    await api.advance(60);
    expect(await report(fixAt(km))).toEqual({ isTracked: true });
    expect((await track()).state).toBe('live');
  }
  for (let hour = 1; hour <= 7; hour++) {
    await api.advance(60);
    await report(fixAt(ALEG_KM - 30 * hour));
  }
  expect((await read()).status).toBe('arrived');
});

it('a delay does not interrupt sharing, and moves the ETA but not the published time', async () => {
  const { trip, params, report, track } = await coach();
  await carrier.call(delayTrip, { params, body: { minutes: 90 } });
  expect(await report(fixAt(0, 0))).toEqual({ isTracked: true });
  expect(await track()).toMatchObject({
    etaAt: plusMinutes(trip.arriveAt, 90),
    trip: { arriveAt: trip.arriveAt, delayMin: 90 },
  });
});

it('a passenger’s tracking opens an hour before their own stop, counts to their destination, and ends beyond it', async () => {
  const [{ trip, leave, report, track }, traveller] = [await coach(), await api.traveller()];
  await buyTicket(traveller, trip.id, ['3A'], { origin: 'boutilimit', dest: 'aleg' });
  await leave();
  await api.advance(65);
  await report(fixAt(BOUTILIMIT_KM / 2));
  expect(await track(traveller)).toMatchObject({ reason: 'too_early', trip: { originCity: 'boutilimit' } });
  await api.advance(6);
  await report(fixAt(BOUTILIMIT_KM / 2));
  const { etaAt, boardingEtaAt, kmLeft, route } = await track(traveller);
  expect([minutesUntil(boardingEtaAt), minutesUntil(etaAt)]).toEqual([65, 165]);
  expect([kmLeft, route]).toEqual([Math.round(ALEG_KM - BOUTILIMIT_KM / 2), ROUTE.slice(0, 3)]);

  await api.advance(180);
  await report(fixAt(ALEG_KM + 10));
  expect(await track(traveller)).toMatchObject({ state: 'unavailable', reason: 'arrived' });
  expect((await track()).state).toBe('live');
});

it('of one traveller’s two tickets, each is tracked to its own stop', async () => {
  const [{ trip, track }, traveller] = [await coach(), await api.traveller()];
  for (const [seat, dest] of Object.entries({ '3A': 'aleg', '3B': 'kiffa' })) {
    const { id: bookingId } = await buyTicket(traveller, trip.id, [seat], { dest });
    expect((await track(traveller, { bookingId })).trip.destCity).toBe(dest);
  }
});

it('a stop stays on sale while the coach stands there, and closes with its holds once the coach is beyond it', async () => {
  const [{ trip, leave, report }, traveller] = [await coach(), await api.traveller()];
  await leave();
  await api.advance(100);
  await report(fixAt(BOUTILIMIT_KM + 1));
  const held = await bookSeats(traveller, trip.id, ['3A'], { origin: 'boutilimit' });
  await api.advance(5);
  await report(fixAt(BOUTILIMIT_KM + 8));
  expect((await traveller.call(getBooking, { params: { id: held.id } })).status).toBe('expired');
  const holdFrom = (origin: string) =>
    traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: ['4A'], origin } });
  expect((await holdFrom('boutilimit')).status).toBe(409);
  expect((await holdFrom('aleg')).status).toBeLessThan(300);
});

it('a coach on its way to the origin has left nothing, and one that drives off unannounced has left when it did', async () => {
  const { trip, report, read } = await coach();
  for (const km of [70, 40, 20, 0]) {
    await api.advance(20);
    await report(fixAt(km));
  }
  expect(await read()).toMatchObject({ status: 'scheduled', stopsPassed: 0 });
  await api.advance(26);
  await report(fixAt(BOUTILIMIT_KM / 5));
  expect(await read()).toMatchObject({ status: 'en_route', stopsPassed: 1 });
  const { departedAt } = await api.context.db.one(`SELECT departed_at FROM trips WHERE id = $1`, [trip.id]);
  expect(minutesUntil(departedAt)).toBe(-26);
});
