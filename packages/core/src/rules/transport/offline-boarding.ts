import type { Manifest, Passenger } from '../../contract/transport/boarding';
import { judgeScan, scanTimesOf, type KnownTicket, type SeatScan, type Verdict } from './scans';
import { compareSeats } from './seats';
import { foldSpelling } from '../text';
import { readTicketCode } from './ticket-code';
import { readTicketToken } from './ticket-token';
import type { Instant } from '../time';

/** A boarding that the phone knows of, and that its manifest may not show yet. */
export type LocalBoarding = SeatScan & { bookingId: string; tripId: string };
export type Presented = { qrToken: string } | { code: string };

/** `not_on_list` is a typed code that the manifest lacks: it may have been sold since. */
export type OfflineVerdict = (Verdict | { result: 'not_on_list' }) & { isSoldSinceDownload?: boolean };

/** The manifest's passengers with the phone's own boardings, and a row for each seat sold since the download. */
export function passengersWith(manifest: Manifest, local: readonly LocalBoarding[]): Passenger[] {
  const boardings = local.filter(
    ({ tripId, bookingId }) => tripId === manifest.trip.id && !isCancelled(manifest, bookingId),
  );
  const rows = new Map(manifest.passengers.map((row) => [`${row.bookingId} ${row.seat}`, row]));
  for (const { bookingId, seats } of boardings) {
    const scans = boardings.filter((boarding) => boarding.bookingId === bookingId);
    for (const seat of seats) {
      const blank = { code: '', name: '', idNumber: null, bookedBy: '', cashMRU: null, duplicateScans: [] };
      const row = rows.get(`${bookingId} ${seat}`) ?? { ...blank, seat, bookingId, boardedAt: null };
      rows.set(`${bookingId} ${seat}`, { ...row, boardedAt: row.boardedAt ?? scanTimesOf(seat, scans)[0] ?? null });
    }
  }
  return [...rows.values()].sort((first, second) => compareSeats(first.seat, second.seat));
}

function isCancelled({ trip, cancelled }: Manifest, bookingId: string): boolean {
  return trip.status === 'cancelled' || cancelled.some((ticket) => ticket.bookingId === bookingId);
}

function ticketOfCode(manifest: Manifest, typed: string): Pick<KnownTicket, 'bookingId' | 'tripId' | 'seats'> | null {
  const code = readTicketCode(typed);
  const bookingId = [...manifest.passengers, ...manifest.cancelled].find((row) => row.code === code)?.bookingId;
  if (!bookingId) return null;
  const seats = manifest.passengers.filter((row) => row.bookingId === bookingId).map(({ seat }) => seat);
  return { bookingId, tripId: manifest.trip.id, seats };
}

/** Judges a ticket with no network, as the server would with what this phone knows. */
export function judgeOffline(
  manifest: Manifest,
  local: readonly LocalBoarding[],
  presented: Presented,
  now: Instant,
): OfflineVerdict {
  const claims =
    'code' in presented
      ? ticketOfCode(manifest, presented.code)
      : readTicketToken(presented.qrToken, manifest.ticketPublicKey);
  if (!claims) return { result: 'code' in presented ? 'not_on_list' : 'invalid' };

  const isOfBooking = ({ bookingId }: Passenger): boolean => bookingId === claims.bookingId;
  const scans = passengersWith(manifest, local)
    .filter(isOfBooking)
    .flatMap(({ seat, boardedAt }) => (boardedAt ? [{ seats: [seat], scannedAt: boardedAt }] : []));
  // A boarding that is already known came first, whatever the two phones' clocks say.
  const scannedAt = scans.reduce((latest, scan) => (scan.scannedAt > latest ? scan.scannedAt : latest), now);
  const ticket = { ...claims, scans, isCancelled: isCancelled(manifest, claims.bookingId) };
  const verdict = judgeScan(ticket, { tripId: manifest.trip.id, scannedAt });
  return { ...verdict, isSoldSinceDownload: verdict.result === 'boarded' && !manifest.passengers.some(isOfBooking) };
}

/** By name, seat, ticket code or ID number, however it is typed. */
export function findPassengers(passengers: readonly Passenger[], query: string): Passenger[] {
  const typed = foldSpelling(query);
  return passengers.filter(
    ({ seat, name, bookedBy, code, idNumber }) =>
      foldSpelling(seat).startsWith(typed) ||
      [name, bookedBy, code, idNumber ?? ''].some((text) => foldSpelling(text).includes(typed)),
  );
}
