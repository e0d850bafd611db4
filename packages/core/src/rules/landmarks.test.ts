import { expect, it } from 'vitest';
import { LANDMARKS, nearestLandmark, STREETS } from './landmarks';
import { townById } from './towns';

it('names the junction that a pin is 200 m from', () => {
  const madrid = LANDMARKS.find(({ fr }) => fr === 'Carrefour Madrid');
  expect(nearestLandmark({ lat: Number(madrid?.lat) + 0.0018, lng: Number(madrid?.lng) })).toEqual({
    landmark: madrid,
    km: expect.closeTo(0.2, 2),
  });
});

it('prefers a building to the middle of a quarter, and names the quarter where there is none', () => {
  expect(nearestLandmark({ lat: 18.109, lng: -15.994 })?.landmark.fr).toBe('École internationale');
  expect(nearestLandmark({ lat: 18.03, lng: -15.925 })?.landmark.fr).toBe('Tarhil');
});

it('names nothing in another town', () => {
  expect(nearestLandmark(townById('nouadhibou'))).toBeNull();
});

it('has each name in both scripts', () => {
  const named = [...LANDMARKS, ...STREETS].filter(({ fr, ar }) => fr ?? ar);
  const arabic = /[\u0621-\u064a]/;
  expect(named.filter(({ fr = '', ar = '' }) => fr === '' || arabic.test(fr) || !arabic.test(ar))).toEqual([]);
});
