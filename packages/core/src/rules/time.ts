/** An ISO 8601 time in UTC, which is also Nouakchott's time. Two of them compare as strings. */
export type Instant = string;
/** A day in Nouakchott, as YYYY-MM-DD. */
export type Day = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MS_PER_MINUTE = 60_000;

export function plusMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + Math.round(minutes * MS_PER_MINUTE)).toISOString();
}

export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_MINUTE;
}

export function dayOf(instant: Instant): Day {
  return instant.slice(0, 10);
}

/** "07:00" */
export function timeOf(instant: Instant): string {
  return instant.slice(11, 16);
}

export function instantAt(day: Day, time = '00:00'): Instant {
  return `${day}T${time}:00.000Z`;
}

export function plusDays(day: Day, days: number): Day {
  return dayOf(plusMinutes(instantAt(day), days * MINUTES_PER_DAY));
}

/** How many midnights lie between two days or times. Negative when the second is the earlier. */
export function daysApart(from: string, to: string): number {
  return minutesBetween(instantAt(dayOf(from)), instantAt(dayOf(to))) / MINUTES_PER_DAY;
}
