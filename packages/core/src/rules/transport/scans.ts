import type { ScanResult } from '../../contract/transport/boarding';
import type { Instant } from '../time';
import type { Seated } from './ticket-token';

/** A scan, or the undoing of a boarding, for some of a booking's passengers. */
export interface DoorRecord {
  tickets: readonly number[];
  scannedAt: Instant;
  isUndo: boolean;
}

/** What the server, or a phone, knows of a booking. */
export interface KnownBooking {
  bookingId: string;
  tripId: string;
  /** Those who are still to travel, in their present seats. */
  party: readonly Seated[];
  /** Its other records. */
  records: readonly DoorRecord[];
}

export type Verdict = Omit<ScanResult, 'id'>;

export interface Boarding {
  boardedAt: Instant | null;
  duplicateScans: Instant[];
  undoneAt: Instant | null;
}

/** A passenger is aboard by the earliest of their scans since the last undoing. */
export function boardingOf(number: number, records: readonly DoorRecord[]): Boarding {
  const timesOf = (isUndo: boolean): Instant[] =>
    records
      .filter((record) => record.isUndo === isUndo && record.tickets.includes(number))
      .map(({ scannedAt }) => scannedAt)
      .sort();
  const undoneAt = timesOf(true).pop() ?? null;
  const [boardedAt = null, ...duplicateScans] = timesOf(false).filter((time) => time > (undoneAt ?? ''));
  return { boardedAt, duplicateScans, undoneAt };
}

/** A phone's clock is believed only between the sale and now. Otherwise the scan counts from when it is received. */
export function believedTime(scannedAt: Instant, soldAt: Instant, now: Instant): Instant {
  return soldAt <= scannedAt && scannedAt <= now ? scannedAt : now;
}

/**
 * Whom a scan means by these seats. `seatings` run from the oldest to the present one, which has no end. The one that
 * stood at the scan is tried first, then those before it, since a phone may lag behind, and then those after.
 */
export function ticketsInSeats(
  seats: readonly string[],
  scannedAt: Instant,
  seatings: readonly { party: readonly Seated[]; endedAt: Instant | null }[],
): number[] {
  const stood = seatings.findIndex(({ endedAt }) => endedAt === null || scannedAt < endedAt);
  return [...seatings.slice(0, stood + 1).reverse(), ...seatings.slice(stood + 1)]
    .map(({ party }) => party.flatMap(({ number, seat }) => (seats.includes(seat) ? number : [])))
    .reduce((best, found) => (found.length > best.length ? found : best), []);
}

/**
 * A scan boards those of its passengers who are still to travel and were not aboard; by default it is for all of them.
 * The verdict names those that it is about, in their present seats.
 */
export function judgeScan(
  booking: KnownBooking | null,
  scan: Partial<DoorRecord> & { tripId: string; scannedAt: Instant },
): Verdict {
  if (!booking) return { result: 'invalid' };
  if (booking.tripId !== scan.tripId) return { result: 'wrong_trip' };
  if (booking.party.length > 0 && scan.tickets?.length === 0) return { result: 'invalid' };
  const asked = booking.party.filter(({ number }) => scan.tickets?.includes(number) ?? true);
  if (asked.length === 0) return { result: 'cancelled' };

  const about = (party: readonly Seated[]): Omit<Verdict, 'result'> => ({
    bookingId: booking.bookingId,
    seats: party.map(({ seat }) => seat),
    tickets: party.map(({ number }) => number),
  });
  if (scan.isUndo) return { result: 'undone', ...about(asked), undoneAt: scan.scannedAt };
  const earlier = booking.records.filter(({ scannedAt }) => scannedAt <= scan.scannedAt);
  const waiting = asked.filter(({ number }) => !boardingOf(number, earlier).boardedAt);
  if (waiting.length > 0) return { result: 'boarded', ...about(waiting), boardedAt: scan.scannedAt };
  const [boardedAt] = asked.flatMap(({ number }) => boardingOf(number, earlier).boardedAt ?? []).sort();
  return { result: 'already_boarded', ...about(asked), boardedAt };
}
