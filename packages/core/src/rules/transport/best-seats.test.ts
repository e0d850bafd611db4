import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bestSeatsTogether } from './best-seats';
import { cabinOf } from './cabin';
import { LAYOUT_TEMPLATES } from './layout-templates';
import { seatCodes } from './seats';

const coach = seatCodes(LAYOUT_TEMPLATES.coach41);

it('a party gets exactly as many seats as it needs, all free, or none', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(coach), fc.integer({ min: 1, max: 9 }), (free, count) => {
      const seats = bestSeatsTogether(free, count);
      expect(new Set(seats).size).toBe(free.length < count ? 0 : count);
      expect(free).toEqual(expect.arrayContaining(seats));
    }),
    { seed: 7 },
  );
});

it('a pair sits side by side at the back rather than apart at the front', () => {
  expect(bestSeatsTogether(['2A', '3A', '4B', '4D', '10D', '10E'], 2)).toEqual(['10D', '10E']);
});

it('for part of the way, the suggested seats leave as many as can be free from end to end', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(coach), fc.integer({ min: 1, max: 9 }), (soldElsewhere, count) => {
      const untouched = bestSeatsTogether(coach, count, soldElsewhere).filter((seat) => !soldElsewhere.includes(seat));
      expect(untouched).toHaveLength(Math.max(count - soldElsewhere.length, 0));
    }),
    { seed: 7, numRuns: 40 },
  );
  expect(bestSeatsTogether(coach, 2, ['2A', '8D', '8E'])).toEqual(['8D', '8E']);
  expect(bestSeatsTogether(coach, 2, ['8D'])).toEqual(['8D', '8E']);
});

it('the driver, the door and the aisle are found in the templates', () => {
  expect(cabinOf(LAYOUT_TEMPLATES.coach41)).toEqual({ driverCell: '1A', doorCell: '1E', aisleColumns: [2] });
  expect(cabinOf(LAYOUT_TEMPLATES.minibus14)).toEqual({ driverCell: '1A', doorCell: '2D', aisleColumns: [2] });
  expect(cabinOf({ rows: 4, cols: 4, blocked: [] })).toEqual({ driverCell: null, doorCell: null, aisleColumns: [] });
});
