import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TOWNS } from '../towns';
import { itineraryProblem } from './itinerary';
import { minutesUntilTime, proposeStops } from './stop-proposals';
import { isUnusualDuration } from './timetable';

it('the towns on the road get round shares of the trip’s time and fare', () => {
  expect(
    proposeStops({ originCity: 'nouakchott', destCity: 'magta-lahjar', durationMin: 360, fareMRU: '700' }),
  ).toEqual([
    { city: 'boutilimit', afterMin: 150, fareMRU: '290' },
    { city: 'aleg', afterMin: 250, fareMRU: '490' },
  ]);
});

it('whatever the towns, the duration and the fare, the proposed stops can be published as they are', () => {
  const towns = fc.shuffledSubarray(
    TOWNS.map(({ id }) => id),
    { minLength: 2, maxLength: 2 },
  );
  const cents = fc.oneof(fc.integer({ min: 100, max: 5000 }), fc.integer({ min: 100, max: 500_000 }));
  fc.assert(
    fc.property(towns, fc.integer({ min: 1, max: 4320 }), cents, ([originCity, destCity], durationMin, fare) => {
      const trip = { originCity, destCity, durationMin, fareMRU: (fare / 100).toFixed(2) };
      expect(itineraryProblem({ ...trip, stops: proposeStops(trip) })).toBeNull();
    }),
    { seed: 14, numRuns: 500 },
  );
});

it('a duration is doubted when it is far from the road’s', () => {
  const doubted = [6, 200, 330, 400, 720, 4000].filter((minutes) =>
    isUnusualDuration(minutes, 'nouakchott', 'nouadhibou'),
  );
  expect(doubted).toEqual([6, 200, 4000]);
});

it('a stop’s time of day is read across midnight, and on a long trip’s second day', () => {
  const departAt = '2027-03-10T22:00:00.000Z';
  const minutes = [
    ['23:30', 60],
    ['01:15', 60],
    ['23:30', 1500],
  ].map(([time, near]) => minutesUntilTime(departAt, time, near));
  expect(minutes).toEqual([90, 195, 1530]);
});
