import { MAX_RENTAL_DAYS, overlaps, periodProblem, shiftPeriod, type Period } from './rental';
import { dayOf, instantAt, plusDays, timeOf, type Day, type Instant } from '../time';

const DAYS_PER_WEEK = 7;
const SAME_DAY_ENDS = ['18:00', '23:59'];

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

/** `taken` must be in order, as a vehicle's blocks are. */
export function dayAvailability(day: Day, taken: readonly Period[]): 'free' | 'partly' | 'taken' {
  const whole = { start: instantAt(day), end: instantAt(plusDays(day, 1)) };
  const touching = taken.filter((period) => overlaps(period, whole));
  if (touching.length === 0) return 'free';
  const firstFree = touching.reduce(
    (reached, { start, end }) => (start <= reached && reached < end ? end : reached),
    whole.start,
  );
  return firstFree >= whole.end ? 'taken' : 'partly';
}

/** The same length and hours on the nearest days that can be rented, later before earlier. */
export function nearestFreePeriod(wanted: Period, taken: readonly Period[], now: Instant): Period | undefined {
  return Array.from({ length: MAX_RENTAL_DAYS }, (_, index) => [index + 1, -index - 1])
    .flat()
    .map((days) => shiftPeriod(wanted, days))
    .find((period) => !periodProblem(period, now) && !taken.some((block) => overlaps(block, period)));
}

/** The return on a day, at the wished time. On the day of the pick-up, a time that is too early becomes the evening. */
export function returnOn(day: Day, time: string, start: Instant): Instant {
  const ends = [time, ...SAME_DAY_ENDS].map((each) => instantAt(day, each));
  return ends.find((end) => end > start) ?? instantAt(day, time);
}

/** Whole days start once the rental that ends on the first is back, and stop when the one that starts on the last leaves. */
export function fitBetween(wanted: Period, rentals: readonly Period[]): Period {
  const isMidnight = (instant: Instant): boolean => timeOf(instant) === '00:00';
  const [firstDay, lastDay] = [dayOf(wanted.start), plusDays(dayOf(wanted.end), -1)];
  const before = rentals.find(({ start, end }) => start < wanted.start && dayOf(end) === firstDay);
  const after = rentals.find(({ start, end }) => end > wanted.end && dayOf(start) === lastDay);
  const start = before && isMidnight(wanted.start) ? before.end : wanted.start;
  const end = after && isMidnight(wanted.end) && !isMidnight(after.start) ? after.start : wanted.end;
  return start < end ? { start, end } : { start: wanted.start, end: wanted.end };
}
