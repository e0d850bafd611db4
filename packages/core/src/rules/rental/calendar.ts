import { MAX_RENTAL_DAYS, overlaps, periodProblem, shiftPeriod, type Period } from './rental';
import { instantAt, plusDays, type Day, type Instant } from '../time';

const DAYS_PER_WEEK = 7;

export function firstOfMonth(day: Day, monthsLater = 0): Day {
  const date = new Date(instantAt(day));
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater)).toISOString().slice(0, 10);
}

/** The weeks, from Monday, that hold a day's month. They start and end with days of the months beside it. */
export function weeksOfMonth(day: Day): Day[][] {
  const first = firstOfMonth(day);
  const sinceMonday = (new Date(instantAt(first)).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const mondays = Array.from({ length: 6 }, (_, week) => plusDays(first, week * DAYS_PER_WEEK - sinceMonday));
  return mondays
    .filter((monday) => monday < firstOfMonth(day, 1))
    .map((monday) => Array.from({ length: DAYS_PER_WEEK }, (_, index) => plusDays(monday, index)));
}

/** `taken` must be in order and not overlap, as a vehicle's blocks are. */
export function dayAvailability(day: Day, taken: readonly Period[]): 'free' | 'partly' | 'taken' {
  const whole = { start: instantAt(day), end: instantAt(plusDays(day, 1)) };
  const touching = taken.filter((period) => overlaps(period, whole));
  if (touching.length === 0) return 'free';
  const firstFree = touching.reduce((reached, { start, end }) => (start <= reached ? end : reached), whole.start);
  return firstFree >= whole.end ? 'taken' : 'partly';
}

/** The same length and hours on the nearest days that can be rented, later before earlier. */
export function nearestFreePeriod(wanted: Period, taken: readonly Period[], now: Instant): Period | undefined {
  return Array.from({ length: MAX_RENTAL_DAYS }, (_, index) => [index + 1, -index - 1])
    .flat()
    .map((days) => shiftPeriod(wanted, days))
    .find((period) => !periodProblem(period, now) && !taken.some((block) => overlaps(block, period)));
}
