import type { Vehicle } from '../../contract/rental/vehicles';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, minutesBetween, plusMinutes, type Instant } from '../time';

/** Half open: it includes its start and not its end. */
export interface Period {
  start: Instant;
  end: Instant;
}

export const MAX_RENTAL_DAYS = 90;
export const MAX_OPEN_REQUESTS = 3;
const NOTICE_MINUTES = 2 * MINUTES_PER_HOUR;
export const RESPONSE_MINUTES = 2 * MINUTES_PER_HOUR;

/** Any part of a day counts as a day. */
export function rentalDays({ start, end }: Period): number {
  return Math.max(1, Math.ceil(minutesBetween(start, end) / MINUTES_PER_DAY));
}

export function earliestRentalStart(now: Instant): Instant {
  return plusMinutes(now, NOTICE_MINUTES);
}

export type PeriodProblem = 'rental_ends_before_start' | 'rental_starts_too_soon' | 'rental_too_long';

/** For a walk-in or an extension, which need no notice. */
export function lengthProblem(period: Period): PeriodProblem | null {
  if (period.end <= period.start) return 'rental_ends_before_start';
  return rentalDays(period) > MAX_RENTAL_DAYS ? 'rental_too_long' : null;
}

/** The rule that a period breaks, as its error code. */
export function periodProblem(period: Period, now: Instant): PeriodProblem | null {
  return lengthProblem(period) ?? (period.start < earliestRentalStart(now) ? 'rental_starts_too_soon' : null);
}

export function overlaps(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end;
}

export function shiftPeriod({ start, end }: Period, days: number): Period {
  return { start: plusMinutes(start, days * MINUTES_PER_DAY), end: plusMinutes(end, days * MINUTES_PER_DAY) };
}

/** The agency's deadline to answer, and then the traveller's to pay: two hours each, and never past the start, or an extension's end. */
export function rentalDeadline(now: Instant, { start, end }: Period, isExtension = false): Instant {
  const deadline = plusMinutes(now, RESPONSE_MINUTES);
  const limit = isExtension ? end : start;
  return deadline < limit ? deadline : limit;
}

/** A vehicle that is overdue cannot be rented before this time. */
export function overdueUntil(now: Instant): Instant {
  return plusMinutes(now, MINUTES_PER_DAY);
}

export function allowsDriverChoice({ driverOption }: Pick<Vehicle, 'driverOption'>, withDriver: boolean): boolean {
  return driverOption !== (withDriver ? 'self' : 'driver');
}

/** The traveller's wish where the vehicle leaves a choice. Without a wish, the cheaper way. */
export function takesDriver({ driverOption }: Pick<Vehicle, 'driverOption'>, wish = false): boolean {
  return driverOption === 'both' ? wish : driverOption === 'driver';
}

/** "Toyota Hilux" */
export function vehicleTitle({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

/** "Toyota Hilux 2022" */
export function titleWithYear(vehicle: Pick<Vehicle, 'make' | 'model' | 'year'>): string {
  return `${vehicleTitle(vehicle)} ${vehicle.year}`;
}
