import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rentalDays } from './rental';
import { dayAvailability, nearestFreePeriod, weeksOfMonth } from './calendar';
import { plusDays, plusMinutes } from '../time';

const FIRST_DAY = '2027-03-01';
const hour = (count: number) => plusMinutes(`${FIRST_DAY}T00:00:00.000Z`, count * 60);
const hours = (from: number, to: number) => ({ start: hour(from), end: hour(to) });
const range = (from: number, length: number) => Array.from({ length }, (_, index) => from + index);

/** Blocks in order, some of them touching, with each hour that they hold. */
const calendars = fc
  .array(fc.tuple(fc.oneof(fc.constant(0), fc.nat(90)), fc.integer({ min: 1, max: 60 })), { maxLength: 6 })
  .map((stretches) => {
    let reached = 0;
    const spans = stretches.map(([gap, length]) => [reached + gap, (reached += gap + length)]);
    return {
      blocks: spans.map(([from, to]) => hours(from, to)),
      busy: new Set(spans.flatMap(([from, to]) => range(from, to - from))),
    };
  });

it.each([
  [1, 1],
  [24, 1],
  [24.01, 2],
  [50, 3],
  [72, 3],
])('charges %d hours as %d days', (length, days) => {
  expect(rentalDays(hours(9, 9 + length))).toBe(days);
});

it('marks a day by how many of its hours are taken', () => {
  fc.assert(
    fc.property(calendars, fc.nat(8), ({ blocks, busy }, day) => {
      const count = range(day * 24, 24).filter((each) => busy.has(each)).length;
      expect(dayAvailability(plusDays(FIRST_DAY, day), blocks)).toBe({ 0: 'free', 24: 'taken' }[count] ?? 'partly');
    }),
  );
});

it('proposes the nearest days on which every hour is free and far enough ahead', () => {
  fc.assert(
    fc.property(calendars, fc.nat(300), fc.integer({ min: 1, max: 80 }), ({ blocks, busy }, start, length) => {
      const [nearest] = range(-50, 100)
        .map((days) => start + days * 24)
        .filter((from) => from !== start && from >= 2 && !range(from, length).some((each) => busy.has(each)))
        .sort((first, second) => Math.abs(first - start) - Math.abs(second - start) || second - first);
      expect(nearestFreePeriod(hours(start, start + length), blocks, hour(0))).toEqual(
        hours(nearest, nearest + length),
      );
    }),
  );
});

it('lays a month out in whole weeks from Monday, with no week to spare', () => {
  fc.assert(
    fc.property(fc.nat(3000), (offset) => {
      const day = plusDays(FIRST_DAY, offset);
      const weeks = weeksOfMonth(day);
      const isInMonth = (other: string) => other.startsWith(day.slice(0, 7));
      const days = weeks.flat();
      expect(new Date(days[0]).getUTCDay()).toBe(1);
      expect(days).toEqual(range(0, weeks.length * 7).map((index) => plusDays(days[0], index)));
      expect(weeks.every((week) => week.some(isInMonth))).toBe(true);
      expect([plusDays(days[0], -1), plusDays(days[0], days.length)].some(isInMonth)).toBe(false);
    }),
  );
});
