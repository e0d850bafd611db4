import type { Manifest, Passenger } from '../../contract/transport/boarding';
import { plusMinutes, type Instant } from '../time';
import { boardingOf, judgeScan, type DoorRecord, type Verdict } from './scans';
import { compareSeats } from './seats';
import { readTicketCode } from './ticket-code';
import { readTicketToken, unverifiedClaims, type TicketClaims } from './ticket-token';

export type Presented = { qrToken: string } | { code: string };

/** What this phone recorded, which its manifest may not show yet. A QR in it has been verified. */
export type PhoneRecord = DoorRecord & { bookingId: string; tripId: string; presented: Presented };

/** `not_on_list` is a typed code that the manifest lacks: it may have been sold since. */
export type OfflineVerdict = Omit<Verdict, 'result'> & {
  result: Verdict['result'] | 'not_on_list';
  isSoldSinceDownload?: boolean;
  /** Where an outdated QR differs from the booking as it is now. A passenger who was cancelled goes `to` no seat. */
  changes?: { from: string; to: string | null }[];
};

const ONE_MS_IN_MINUTES = 1 / 60_000;

const UNLISTED = {
  ...{ code: '', name: '', idNumber: null, infantName: null, bookedBy: '', cashMRU: null, soldBy: null },
  ...{ boardedAt: null, undoneAt: null },
  kind: 'adult' as const,
};

/** A booking's passengers by the newer of a QR and the rows known so far. */
function byNewer(rows: Passenger[], claims: TicketClaims | null, { trip }: Manifest): Passenger[] {
  if (!claims || claims.version <= (rows[0]?.version ?? 0)) return rows;
  const { bookingId, version, origin = trip.originCity, dest = trip.destCity } = claims;
  return claims.party.map((seated) => ({
    ...(rows.find(({ number }) => number === seated.number) ?? { ...UNLISTED, duplicateScans: [] }),
    ...{ ...seated, bookingId, version, origin, dest },
  }));
}

/** The manifest's records and the phone's. The phone knows best whom its own scans stand for. */
function recordsOf(rows: Passenger[], own: readonly PhoneRecord[]): DoorRecord[] {
  const listed = rows.flatMap(({ number, boardedAt, duplicateScans, undoneAt }) =>
    [undoneAt, boardedAt, ...duplicateScans].flatMap((scannedAt) =>
      scannedAt ? { tickets: [number], scannedAt, isUndo: scannedAt === undoneAt } : [],
    ),
  );
  return [...listed.filter(({ scannedAt }) => !own.some((record) => record.scannedAt === scannedAt)), ...own];
}

function knownOf(
  manifest: Manifest,
  local: readonly PhoneRecord[],
  bookingId: string,
): { rows: Passenger[]; records: DoorRecord[] } {
  const own = local.filter((record) => record.bookingId === bookingId);
  const listed = manifest.passengers.filter((row) => row.bookingId === bookingId);
  const rows = own.reduce(
    (known, { presented }) =>
      'qrToken' in presented ? byNewer(known, unverifiedClaims(presented.qrToken), manifest) : known,
    listed,
  );
  return { rows, records: recordsOf(listed, own) };
}

function isCancelled({ trip, cancelled }: Manifest, bookingId: string): boolean {
  return trip.status === 'cancelled' || cancelled.some((booking) => booking.bookingId === bookingId);
}

/** The manifest's passengers, with what this phone has recorded and what newer QR codes have told it. */
export function passengersWith(manifest: Manifest, local: readonly PhoneRecord[]): Passenger[] {
  const own = local.filter(({ tripId, bookingId }) => tripId === manifest.trip.id && !isCancelled(manifest, bookingId));
  const touched = new Set(own.map(({ bookingId }) => bookingId));
  const updated = [...touched].flatMap((bookingId) => {
    const { rows, records } = knownOf(manifest, own, bookingId);
    return rows.map((row) => ({ ...row, ...boardingOf(row.number, records) }));
  });
  return [...manifest.passengers.filter(({ bookingId }) => !touched.has(bookingId)), ...updated].sort((one, other) =>
    compareSeats(one.seat, other.seat),
  );
}

/** The time of a booking's next record. What is already known came first, whatever the phones' clocks say. */
export function nextRecordTime(
  manifest: Manifest,
  local: readonly PhoneRecord[],
  bookingId: string,
  now: Instant,
): Instant {
  return knownOf(manifest, local, bookingId).records.reduce(
    (time, { scannedAt }) => (scannedAt < time ? time : plusMinutes(scannedAt, ONE_MS_IN_MINUTES)),
    now,
  );
}

function bookingOfCode({ passengers, cancelled }: Manifest, typed: string): string | undefined {
  const code = readTicketCode(typed);
  return [...passengers, ...cancelled].find((row) => row.code === code)?.bookingId;
}

/** Judges a ticket with no network, as the server would with what this phone knows. */
export function judgeOffline(
  manifest: Manifest,
  local: readonly PhoneRecord[],
  presented: Presented,
  now: Instant,
): OfflineVerdict {
  const claims = 'qrToken' in presented ? readTicketToken(presented.qrToken, manifest.ticketPublicKey) : null;
  const bookingId = 'code' in presented ? bookingOfCode(manifest, presented.code) : claims?.bookingId;
  if (!bookingId) return { result: 'code' in presented ? 'not_on_list' : 'invalid' };

  const { rows, records } = knownOf(manifest, local, bookingId);
  const party = isCancelled(manifest, bookingId) ? [] : byNewer(rows, claims, manifest);
  const verdict = judgeScan(
    { bookingId, tripId: claims?.tripId ?? manifest.trip.id, party, records },
    { tripId: manifest.trip.id, scannedAt: nextRecordTime(manifest, local, bookingId, now) },
  );
  if (!verdict.tickets) return verdict;
  const changes = (claims?.party ?? []).flatMap(({ number, seat: from }) => {
    const to = party.find((row) => row.number === number)?.seat ?? null;
    return to === from ? [] : { from, to };
  });
  const isListed = manifest.passengers.some((row) => row.bookingId === bookingId);
  return { ...verdict, changes, isSoldSinceDownload: verdict.result === 'boarded' && !isListed };
}
