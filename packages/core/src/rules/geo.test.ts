import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isInsideZone, straightKm } from './geo';

const at = (lat: number, lng: number) => ({ lat: 18 + lat / 100, lng: -16 + lng / 100 });
const L_SHAPE = [at(0, 0), at(0, 8), at(4, 8), at(4, 4), at(8, 4), at(8, 0)];

it('a zone with a hollow holds the same points, from whichever corner and way round it is drawn', () => {
  const step = fc.integer({ min: -2, max: 10 }).map((whole) => whole + 0.5);
  fc.assert(
    fc.property(step, step, fc.nat(5), fc.boolean(), (lat, lng, first, backwards) => {
      const zone = [...L_SHAPE.slice(first), ...L_SHAPE.slice(0, first)];
      const isInside = Math.min(lat, lng) > 0 && Math.max(lat, lng) < 8 && Math.min(lat, lng) < 4;
      return isInsideZone(at(lat, lng), backwards ? zone.reverse() : zone) === isInside;
    }),
  );
});

it('a point level with a corner is not counted twice', () => {
  expect([at(4, 2), at(4, -1)].map((point) => isInsideZone(point, L_SHAPE))).toEqual([true, false]);
});

it('a degree of latitude is 111 km, and no detour is shorter than the straight line', () => {
  expect(straightKm(at(0, 0), at(100, 0))).toBeCloseTo(111.2, 1);
  const point = fc.tuple(fc.nat(900), fc.nat(1100)).map(([lat, lng]) => at(lat, lng));
  fc.assert(
    fc.property(
      point,
      point,
      point,
      (from, via, to) => straightKm(from, to) <= straightKm(from, via) + straightKm(via, to) + 1e-6,
    ),
  );
});
