import fc from 'fast-check';
import { expect, it } from 'vitest';
import { withCorner } from './pickup-zone';
import { placeOnRoute, pointAtKm } from './road-progress';
import { roadBetween } from '../roads';
import { plusMinutes } from '../time';
import { inNewOuguiya, isUnusualFare } from './timetable';
import { TOWNS } from '../towns';
import { positionState } from './tracking';
import { sortOutPositions } from './trail';

const SEEDED = { seed: 7 };
const NOON = '2027-03-10T12:00:00.000Z';
const townPairs = fc.shuffledSubarray(
  TOWNS.map(({ id }) => id),
  { minLength: 2, maxLength: 2 },
);

it('a point on any road is found again at its own distance from the start', () => {
  fc.assert(
    fc.property(townPairs, fc.nat(100), ([from = '', to = ''], percent) => {
      const km = (roadBetween(from, to).km * percent) / 100;
      expect(placeOnRoute([from, to], pointAtKm([from, to], km)).km).toBeCloseTo(km, 1);
    }),
    SEEDED,
  );
});

it('on any road, a usual fare passes and the same fare in old ouguiya is doubted', () => {
  fc.assert(
    fc.property(townPairs, fc.integer({ min: 10, max: 30 }), ([from = '', to = ''], tenthsPerKm) => {
      const fare = 50 + Math.round((roadBetween(from, to).km * tenthsPerKm) / 10);
      expect([isUnusualFare(String(fare), from, to), isUnusualFare(String(fare * 10), from, to)]).toEqual([
        false,
        true,
      ]);
      expect(inNewOuguiya(String(fare * 10))).toBe(String(fare));
    }),
    SEEDED,
  );
});

it('the corners of a round zone, tapped in any order, end up each beside its neighbours', () => {
  const corners = Array.from({ length: 8 }, (_, step) => ({
    lat: 18 + Math.sin((step * Math.PI) / 4) / 20,
    lng: -16 + Math.cos((step * Math.PI) / 4) / 20,
  }));
  fc.assert(
    fc.property(fc.shuffledSubarray(corners, { minLength: 8 }), (taps) => {
      const steps = taps.reduce<typeof corners>(withCorner, []).map((corner) => corners.indexOf(corner));
      for (const [index, step] of steps.entries())
        expect([1, 7]).toContain(Math.abs(step - Number(steps.at(index - 1))));
    }),
    SEEDED,
  );
});

it.each([
  [2, 'live'],
  [2.01, 'delayed'],
  [15, 'delayed'],
  [15.01, 'hidden'],
])('a position %d minutes old is %s', (minutes, state) => {
  expect(positionState(NOON, plusMinutes(NOON, minutes))).toBe(state);
});

it('of a drive along any road with stray positions among its own, just its own are kept', () => {
  const strays = fc.array(fc.record({ after: fc.nat(38), north: fc.constantFrom(-18, -3, 3, 40) }), { maxLength: 9 });
  fc.assert(
    fc.property(townPairs, fc.nat(130), strays, ([from = '', to = ''], speedKmh, wrong) => {
      const at = (minutes: number) => ({
        ...pointAtKm([from, to], Math.min(roadBetween(from, to).km, (speedKmh * minutes) / 60)),
        speedKmh,
        recordedAt: plusMinutes(NOON, minutes),
      });
      const drive = Array.from({ length: 40 }, (_, minutes) => at(minutes));
      const jumps = wrong.map(({ after, north }) => ({ ...at(after + 0.5), lat: at(after).lat + north }));
      expect(sortOutPositions({}, [...jumps, ...drive]).kept).toEqual(drive);
    }),
    SEEDED,
  );
});

it('on a road taken there and back, a coach is on its way there until it has left the stop at the end', () => {
  const route = ['nouakchott', 'aleg', 'boutilimit'];
  const { km } = roadBetween('nouakchott', 'aleg');
  const point = pointAtKm(route, km - 20);
  expect(placeOnRoute(route, point).km).toBeCloseTo(km - 20);
  expect(placeOnRoute(route, point, km).km).toBeCloseTo(km + 20);
});
