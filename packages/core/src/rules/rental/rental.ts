import type { PriceLine } from '../../contract/sales';
import type { Vehicle } from '../../contract/rental/vehicles';
import { priceLine } from '../sales';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, minutesBetween, plusMinutes, type Instant } from '../time';

/** Half open: it includes its start and not its end. */
export interface Period {
  start: Instant;
  end: Instant;
}

export const MAX_RENTAL_DAYS = 90;
export const MAX_OPEN_REQUESTS = 3;
const NOTICE_MINUTES = 2 * MINUTES_PER_HOUR;
const RESPONSE_MINUTES = 2 * MINUTES_PER_HOUR;

/** Any part of a day counts as a day. */
export function rentalDays({ start, end }: Period): number {
  return Math.max(1, Math.ceil(minutesBetween(start, end) / MINUTES_PER_DAY));
}

export function earliestRentalStart(now: Instant): Instant {
  return plusMinutes(now, NOTICE_MINUTES);
}

export type PeriodProblem = 'rental_ends_before_start' | 'rental_starts_too_soon' | 'rental_too_long';

/** The rule that a period breaks, as its error code. */
export function periodProblem(period: Period, now: Instant): PeriodProblem | null {
  if (period.end <= period.start) return 'rental_ends_before_start';
  if (period.start < earliestRentalStart(now)) return 'rental_starts_too_soon';
  return rentalDays(period) > MAX_RENTAL_DAYS ? 'rental_too_long' : null;
}

export function overlaps(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end;
}

export function shiftPeriod({ start, end }: Period, days: number): Period {
  return { start: plusMinutes(start, days * MINUTES_PER_DAY), end: plusMinutes(end, days * MINUTES_PER_DAY) };
}

/** The agency's deadline to answer, and then the traveller's to pay: two hours each, and never past the start. */
export function rentalDeadline(now: Instant, start: Instant): Instant {
  const deadline = plusMinutes(now, RESPONSE_MINUTES);
  return deadline < start ? deadline : start;
}

export function allowsDriverChoice({ driverOption }: Pick<Vehicle, 'driverOption'>, withDriver: boolean): boolean {
  return driverOption !== (withDriver ? 'self' : 'driver');
}

/** The traveller's wish where the vehicle leaves a choice. Without a wish, the cheaper way. */
export function takesDriver({ driverOption }: Pick<Vehicle, 'driverOption'>, wish = false): boolean {
  return driverOption === 'both' ? wish : driverOption === 'driver';
}

export function rentalCharges(
  { dayRateMRU, driverDayRateMRU }: Pick<Vehicle, 'dayRateMRU' | 'driverDayRateMRU'>,
  period: Period,
  withDriver: boolean,
): PriceLine[] {
  const days = rentalDays(period);
  const vehicle = priceLine('days', dayRateMRU, days);
  return withDriver ? [vehicle, priceLine('driver', driverDayRateMRU, days)] : [vehicle];
}

/** "Toyota Hilux" */
export function vehicleTitle({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

/** "Toyota Hilux 2022" */
export function titleWithYear(vehicle: Pick<Vehicle, 'make' | 'model' | 'year'>): string {
  return `${vehicleTitle(vehicle)} ${vehicle.year}`;
}
