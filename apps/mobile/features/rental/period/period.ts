import { instantInput } from '@intercity/core/contract/common/fields';
import { returnOn } from '@intercity/core/rules/rental/calendar';
import { earliestRentalStart, type Period } from '@intercity/core/rules/rental/rental';
import {
  dayOf,
  instantAt,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  minutesBetween,
  plusDays,
  plusMinutes,
  timeOf,
  type Instant,
} from '@intercity/core/rules/time';
import { create } from 'zustand';
import { changePlan, usePlan } from '@/features/sales';
import { useNow } from '@/lib/clock';
import type { Format } from '@/lib/i18n/format';

const USUAL_START = '09:00';
const USUAL_SAME_DAY_END = '18:00';
const USUAL_DAYS = 2;
/** So that a suggested start is still valid by the time that the request is sent. */
const MINUTES_TO_CHOOSE = 30;

/** The first whole hour that a request can comfortably start at. */
export function firstUsableStart(now: Instant): Instant {
  const later = plusMinutes(earliestRentalStart(now), MINUTES_TO_CHOOSE + MINUTES_PER_HOUR - 1);
  return instantAt(dayOf(later), `${timeOf(later).slice(0, 2)}:00`);
}

/** The times of day that were set on Home. One that was never touched keeps following the day. */
const useChosenTimes = create<Partial<Period>>(() => ({}));

/** Keeps what changed from the period that Home showed. */
export function planPeriod(shown: Period, { start, end }: Period): void {
  if (timeOf(start) !== timeOf(shown.start)) useChosenTimes.setState({ start: timeOf(start) });
  if (timeOf(end) !== timeOf(shown.end)) useChosenTimes.setState({ end: timeOf(end) });
  changePlan({ day: dayOf(start), returnDay: dayOf(end) });
}

/** The days of Home's plan, at the chosen times or else at usual ones. */
export function usePlannedPeriod(): Period {
  const times = useChosenTimes();
  const { day, returnDay } = usePlan();
  const soonest = firstUsableStart(useNow());
  const usual = instantAt(day, USUAL_START);
  const start = times.start ? instantAt(day, times.start) : usual > soonest ? usual : soonest;
  const lastDay = returnDay ?? plusDays(dayOf(start), USUAL_DAYS);
  const endTime = times.end ?? (lastDay === dayOf(start) ? USUAL_SAME_DAY_END : timeOf(start));
  return { start, end: instantAt(lastDay, endTime) };
}

/** A route's period. A link without a readable one gets the plan's. */
export function useRoutePeriod(params: Partial<Period>): Period {
  const planned = usePlannedPeriod();
  const [start, end] = [instantInput.safeParse(params.start).data, instantInput.safeParse(params.end).data];
  return start && end ? { start, end } : planned;
}

/** A start that passes the end takes the end along by as many days, at its own time. */
export function withStart(period: Period, start: Instant): Period {
  if (start < period.end) return { start, end: period.end };
  const nights = minutesBetween(instantAt(dayOf(period.start)), instantAt(dayOf(period.end))) / MINUTES_PER_DAY;
  return { start, end: returnOn(plusDays(dayOf(start), Math.max(nights, 0)), timeOf(period.end), start) };
}

/** "10 mars 09:00 – 12 mars 09:00" */
export function shortPeriod({ start, end }: Period, format: Format): string {
  return [start, end].map((instant) => `${format.dayMonth(instant)}\u00a0${format.time(instant)}`).join(' – ');
}
