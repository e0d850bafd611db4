import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import { getTracking, reportPositions } from '@intercity/core/contract/transport/tracking';
import { minutesBetween, plusMinutes } from '@intercity/core/rules/time';
import { townById } from '@intercity/core/rules/towns';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

const fixAt = (town: string, minutesAgo = 0) => {
  const { lat, lng } = townById(town);
  return { lat, lng, speedKmh: 80, recordedAt: plusMinutes(api.context.now(), -minutesAgo) };
};

async function trackedTrip(inMinutes: number) {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes, durationMin: 470 }), await api.traveller()];
  await buyTicket(traveller, trip.id, ['3A']);
  const params = { id: trip.id };
  return {
    trip,
    track: () => traveller.call(getTracking, { params }),
    report: (...positions: ReturnType<typeof fixAt>[]) =>
      carrier.call(reportPositions, { body: { tripId: trip.id, positions } }),
    setStatus: (status: string) => carrier.call(setTripStatus, { params, body: { status } }),
  };
}

it('acceptance 11: a position is delayed after 3 minutes, and after 16 only the last sighting is left', async () => {
  const { track, report, setStatus } = await trackedTrip(600);
  await setStatus('en_route');
  const fix = fixAt('chami');
  await report(fix);
  expect(await track()).toMatchObject({
    state: 'live',
    position: fix,
    kmLeft: 230,
    etaAt: plusMinutes(fix.recordedAt, 230),
  });
  await api.advance(3);
  expect(await track()).toMatchObject({ state: 'delayed', position: fix });
  await api.advance(13);
  const hidden = await track();
  expect(hidden).toMatchObject({ state: 'hidden', lastSeen: { at: fix.recordedAt, nearTown: 'chami' } });
  expect(hidden.position).toBeUndefined();
});

it('fixes sent late and twice are kept once, and the age counts from the newest, not from its upload', async () => {
  const { trip, track, report } = await trackedTrip(30);
  const buffered = [{ ...fixAt('nouakchott', 5), lat: 18.12 }, fixAt('nouakchott', 9), fixAt('nouakchott', 7)];
  await report(...buffered);
  await report(...buffered);
  const { state, ageSeconds, position } = await track();
  expect({ state, position }).toEqual({ state: 'delayed', position: buffered[0] });
  expect(ageSeconds).toBeGreaterThanOrEqual(300);
  expect(await api.context.db.many(`SELECT 1 FROM vehicle_positions WHERE trip_id = $1`, [trip.id])).toHaveLength(3);
});

it('tracking runs from an hour before departure until arrival, and a fast clock cannot keep it live', async () => {
  const { trip, track, report, setStatus } = await trackedTrip(65);
  expect(await report(fixAt('nouakchott'))).toEqual({ isTracked: false, reason: 'too_early' });
  expect(await track()).toMatchObject({ state: 'unavailable', reason: 'too_early' });
  await api.advance(6);
  expect(await track()).toMatchObject({ state: 'unavailable', reason: 'no_position' });
  await report(fixAt('nouakchott', -120));
  expect(minutesBetween(trip.arriveAt, String((await track()).etaAt))).toBe(0);
  await api.advance(3);
  expect((await track()).state).toBe('delayed');
  await setStatus('arrived');
  expect(await track()).toMatchObject({ state: 'unavailable', reason: 'arrived' });
});

it('only a trip’s ticket holders and carrier can follow it, and only its carrier can report it', async () => {
  const [{ trip }, rival] = [await trackedTrip(30), await api.staff('carrier')];
  expect((await rival.attempt(getTracking, { params: { id: trip.id } })).status).toBe(404);
  expect((await carrier.attempt(getTracking, { params: { id: trip.id } })).status).toBe(200);
  const body = { tripId: trip.id, positions: [fixAt('chami')] };
  expect((await rival.attempt(reportPositions, { body })).status).toBe(404);
});
