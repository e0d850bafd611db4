import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, getBooking } from '@intercity/core/contract/transport/bookings';
import { moveSeats } from '@intercity/core/contract/transport/changes';
import { judgeOffline, passengersWith } from '@intercity/core/rules/transport/offline-boarding';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const [carrier, traveller] = [await api.staff('carrier'), await api.traveller()];

const SEATS = ['3A', '3B', '3D', '4A', '4B', '4D'];
const anyChange = fc.oneof(
  fc.record({ drop: fc.nat() }),
  fc.record({ reseat: fc.shuffledSubarray(SEATS, { minLength: 3 }) }),
);
const seatsOf = (seating) => seating.filter(Boolean).sort();

/** Each state has the QR and the manifest of its time, and the seat of each of three people: null once cancelled. */
async function history(changes) {
  const trip = await publishTrip(carrier);
  const params = await buyTicket(traveller, trip.id, SEATS.slice(0, 3));
  const stateWith = async (seating) => ({
    seating,
    qrToken: (await traveller.call(getBooking, { params })).qrToken,
    manifest: await carrier.call(getManifest, { params: trip }),
  });
  const states = [await stateWith(params.seats)];
  for (const { drop, reseat } of changes) {
    const { seating } = states.at(-1);
    if (reseat) {
      const moves = seating.flatMap((from, person) => (from ? { from, to: reseat[person] } : []));
      // Moves within the same seats read as a repeat.
      if (moves.every(({ to }) => seating.includes(to))) continue;
      await traveller.call(moveSeats, { params, body: { moves } });
      states.push(await stateWith(seating.map((seat, person) => seat && reseat[person])));
    } else if (seatsOf(seating).length > 0) {
      const dropped = seatsOf(seating)[drop % seatsOf(seating).length];
      await traveller.call(cancelBooking, { params, body: { seats: [dropped] } });
      states.push(await stateWith(seating.map((seat) => (seat === dropped ? null : seat))));
    }
  }
  return states;
}

it('after any changes, the newer of any QR and any manifest says who boards, and the server boards those same people', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyChange, { maxLength: 5 }), fc.nat(), fc.nat(), async (changes, which, absent) => {
      const states = await history(changes);
      const tripId = states[0].manifest.trip.id;
      const scans = [];
      for (const qrToken of new Set(states.map((state) => state.qrToken))) {
        const qrAge = states.findIndex((state) => state.qrToken === qrToken);
        for (const [manifestAge, { manifest }] of states.entries()) {
          const { seating } = states[Math.max(qrAge, manifestAge)];
          const verdict = judgeOffline(manifest, [], { qrToken }, api.context.now());
          const seats = seatsOf(seating);
          expect(verdict).toMatchObject(seats.length > 0 ? { result: 'boarded', seats } : { result: 'cancelled' });
          if (seats.length === 0) continue;

          const isPresent = (_, index) => seats.length === 1 || index !== absent % seats.length;
          const scan = { tripId, scannedAt: verdict.boardedAt, tickets: verdict.tickets.filter(isPresent) };
          const record = { ...scan, bookingId: verdict.bookingId, presented: { qrToken }, isUndo: false };
          const aboard = passengersWith(manifest, [record]).flatMap(({ seat, boardedAt }) => (boardedAt ? seat : []));
          expect(aboard).toEqual(seats.filter(isPresent));
          scans.push({ scan: { ...scan, id: 'scan', qrToken }, people: aboard.map((seat) => seating.indexOf(seat)) });
        }
      }

      const { scan, people } = scans[which % scans.length];
      await carrier.call(syncScans, { body: { scans: [scan] } });
      const { passengers } = await carrier.call(getManifest, { params: { id: tripId } });
      expect(passengers.flatMap(({ seat, boardedAt }) => (boardedAt ? seat : []))).toEqual(
        seatsOf(people.map((person) => states.at(-1).seating[person])),
      );
    }),
    { numRuns: 20, seed: 15 },
  );
}, 120_000);
