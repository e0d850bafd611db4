import type { Trip } from '../../contract/transport/trips';
import { compareAmounts, shareOf, type Amount } from '../money';
import { roadBetween } from '../roads';
import { dayOf, instantAt, MINUTES_PER_DAY, plusDays, plusMinutes, type Day, type Instant } from '../time';

/** A trip that nobody marked as arrived closes this long after it should have. */
export const FORGOTTEN_AFTER_MINUTES = 6 * 60;
export const MAX_DELAY_MINUTES = 72 * 60;
const MAX_REPEAT_DAYS = 180;
/** Of one series, yet to leave. They can all be changed in one transaction. */
export const MAX_SERIES_TRIPS = 366;

export const TRIP_STEPS = ['scheduled', 'boarding', 'en_route', 'arrived'] as const;

/** Until it leaves, a trip can be edited and sold at the counter, even past its time. */
export function isYetToLeave({ status }: Pick<Trip, 'status'>): boolean {
  return status === 'scheduled' || status === 'boarding';
}

export function isClosed({ status }: Pick<Trip, 'status'>): boolean {
  return status === 'arrived' || status === 'cancelled';
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(instantAt(day)).getUTCDay() || 7;
}

/** Counted from the trip's day, or from today for a past trip. */
export function lastRepeatDay({ departAt }: Pick<Trip, 'departAt'>, today: Day): Day {
  return plusDays(dayOf(departAt) > today ? dayOf(departAt) : today, MAX_REPEAT_DAYS);
}

/** The same time on each chosen weekday after the first departure's day, up to and including `until`. */
export function repeatedDepartures(first: Instant, weekdays: readonly number[], until: Day): Instant[] {
  const departures: Instant[] = [];
  for (let days = 1; plusDays(dayOf(first), days) <= until; days++) {
    const departure = plusMinutes(first, days * MINUTES_PER_DAY);
    if (weekdays.includes(weekdayOf(dayOf(departure)))) departures.push(departure);
  }
  return departures;
}

// About three times what carriers ask, and so well under a fare typed in old ouguiya, which is ten times.
const HIGHEST_USUAL_FARE = { base: 300, perKm: 5 };

export function isUnusualFare(fareMRU: Amount, originCity: string, destCity: string): boolean {
  const highest = HIGHEST_USUAL_FARE.base + HIGHEST_USUAL_FARE.perKm * roadBetween(originCity, destCity).km;
  return compareAmounts(fareMRU, String(highest)) > 0;
}

/** Under two thirds of the road's usual time, as when hours are typed for minutes, or over three times it. */
export function isUnusualDuration(durationMin: number, originCity: string, destCity: string): boolean {
  const { minutes } = roadBetween(originCity, destCity);
  return durationMin < (minutes * 2) / 3 || durationMin > minutes * 3;
}

const OLD_OUGUIYA_PER_NEW = 10;

export function inNewOuguiya(oldAmount: Amount): Amount {
  return shareOf(oldAmount, OLD_OUGUIYA_PER_NEW);
}
