import type { TrackRecord } from '../../contract/transport/carriers';

export const RECORD_DAYS = 90;
export const ON_TIME_MINUTES = 15;
export const MIN_RECORDED_TRIPS = 10;

export interface TripTally {
  /** Trips that left or were cancelled. */
  trips: number;
  departures: number;
  onTime: number;
  cancelled: number;
}

/** Rounding never turns "almost always" into "always", nor "rarely" into "never". */
function percent(part: number, whole: number): number | null {
  if (whole < MIN_RECORDED_TRIPS) return null;
  const rounded = Math.round((100 * part) / whole);
  return part === 0 || part === whole ? rounded : Math.min(Math.max(rounded, 1), 99);
}

export function trackRecordOf({ trips, departures, onTime, cancelled }: TripTally): TrackRecord {
  return { trips, departures, onTimePercent: percent(onTime, departures), cancelledPercent: percent(cancelled, trips) };
}
