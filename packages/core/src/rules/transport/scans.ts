import type { Scan, ScanResult } from '../../contract/transport/boarding';
import type { Instant } from '../time';

export interface SeatScan {
  seats: readonly string[];
  scannedAt: Instant;
}

/** What the server, or a phone's manifest, knows of a ticket. */
export interface KnownTicket {
  bookingId: string;
  tripId: string;
  seats: readonly string[];
  isCancelled: boolean;
  /** Its other scans. */
  scans: readonly SeatScan[];
}

export type Verdict = Omit<ScanResult, 'id'>;

/** When a seat was scanned, earliest first: its boarding, and then the duplicates. */
export function scanTimesOf(seat: string, scans: readonly SeatScan[]): Instant[] {
  return scans
    .filter(({ seats }) => seats.includes(seat))
    .map(({ scannedAt }) => scannedAt)
    .sort();
}

/** A scan boards those of its seats that no earlier scan boarded. The verdict's seats are those that it is about. */
export function judgeScan(ticket: KnownTicket | null, scan: Pick<Scan, 'tripId' | 'seats' | 'scannedAt'>): Verdict {
  if (!ticket) return { result: 'invalid' };
  if (ticket.tripId !== scan.tripId) return { result: 'wrong_trip' };
  if (ticket.isCancelled) return { result: 'cancelled' };
  const asked = ticket.seats.filter((seat) => scan.seats?.includes(seat) ?? true);
  if (asked.length === 0) return { result: 'invalid' };

  const { bookingId } = ticket;
  const earlier = ticket.scans.filter(({ scannedAt }) => scannedAt <= scan.scannedAt);
  const waiting = asked.filter((seat) => scanTimesOf(seat, earlier).length === 0);
  if (waiting.length > 0) return { result: 'boarded', bookingId, seats: waiting, boardedAt: scan.scannedAt };
  const [boardedAt] = asked.flatMap((seat) => scanTimesOf(seat, earlier)).sort();
  return { result: 'already_boarded', bookingId, seats: asked, boardedAt };
}
