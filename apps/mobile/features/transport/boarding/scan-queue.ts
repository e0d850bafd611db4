import {
  getManifest,
  MAX_SCANS_PER_SYNC,
  scanResult,
  syncScans,
  type Manifest,
} from '@intercity/core/contract/transport/boarding';
import { nextRecordTime, type PhoneRecord } from '@intercity/core/rules/transport/offline-boarding';
import { unverifiedClaims, type Seated } from '@intercity/core/rules/transport/ticket-token';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import * as z from 'zod';
import { invalidate } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { useSession } from '@/lib/session/store';
import { createStored, whenRestored } from '@/lib/stored';
import { uuid } from '@/lib/uuid';
import { KEPT_DAYS } from './manifests';

/** A ticket that this phone let on board, or whose boarding it undid. */
const phoneScan = z.object({
  id: z.string(),
  /** Only this carrier's staff can send it. */
  carrierId: z.string(),
  tripId: z.string(),
  bookingId: z.string(),
  presented: z.union([z.object({ qrToken: z.string() }), z.object({ code: z.string() })]),
  seats: z.array(z.string()),
  /** Release 0.1.0 kept the seats alone. */
  tickets: z.array(z.int()).optional(),
  isUndo: z.boolean().default(false),
  scannedAt: z.string(),
  revision: z.int(),
  /** The server's answer to this revision; null until it is sent. One that cannot be read is asked for again. */
  answer: scanResult.nullable().catch(null),
});
export type PhoneScan = z.output<typeof phoneScan>;

/** Not tied to a session, so that signing out loses no scan. It holds no names. */
export const useScanQueue = createStored('scans', z.object({ scans: z.array(phoneScan) }), { scans: [] });

function changeScans(change: (scans: PhoneScan[]) => PhoneScan[]): void {
  useScanQueue.setState(({ scans }) => ({ scans: change(scans) }));
}

export function wasRefused({ answer }: PhoneScan): boolean {
  return answer !== null && answer.result !== 'boarded' && answer.result !== 'undone';
}

/** The seats that this phone let on and the server did not, such as one that was cancelled after the download. */
export function refusedSeats(scan: PhoneScan): string[] {
  if (wasRefused(scan)) return scan.seats;
  const { seats, tickets = [], answer } = scan;
  return tickets.flatMap((number, index) => (answer?.tickets?.includes(number) === false && seats[index]) || []);
}

function ticketsOf({ tickets, seats, presented, bookingId }: PhoneScan, { passengers }: Manifest): number[] {
  if (tickets) return tickets;
  const claims = 'qrToken' in presented ? unverifiedClaims(presented.qrToken) : null;
  const party: Seated[] = claims?.party ?? passengers.filter((row) => row.bookingId === bookingId);
  return party.flatMap(({ number, seat }) => (seats.includes(seat) ? number : []));
}

/** A trip's records that stand: those that the server has accepted, or has yet to see. */
export function recordsOn(manifest: Manifest, scans = useScanQueue.getState().scans): PhoneRecord[] {
  return scans
    .filter((scan) => scan.tripId === manifest.trip.id && !wasRefused(scan))
    .map((scan) => ({ ...scan, tickets: ticketsOf(scan, manifest) }));
}

/** The server's time replaces the phone's, which it may not have believed. A scan changed meanwhile is sent again. */
function answered(scan: PhoneScan, sentRevision: number | undefined, answer: PhoneScan['answer'] = null): PhoneScan {
  if (!answer) return scan;
  const scannedAt = (answer.result === 'boarded' ? answer.boardedAt : answer.undoneAt) ?? scan.scannedAt;
  return { ...scan, scannedAt, answer: sentRevision === scan.revision ? answer : null };
}

async function sendBatch(): Promise<boolean> {
  await whenRestored(useScanQueue);
  const carrierId = useSession.getState().user?.orgId;
  const batch = useScanQueue
    .getState()
    .scans.filter((scan) => scan.answer === null && scan.carrierId === carrierId)
    .slice(0, MAX_SCANS_PER_SYNC);
  if (batch.length === 0) return false;
  const scans = batch.map(({ carrierId, bookingId, answer, presented, ...scan }) => ({ ...scan, ...presented }));
  const { results } = await api(syncScans, { body: { scans } });
  const oldest = plusDays(dayOf(serverNow()), -KEPT_DAYS);
  changeScans((all) =>
    all
      .filter(({ answer, scannedAt }) => answer === null || scannedAt >= oldest)
      .map((scan) => {
        const index = batch.findIndex(({ id }) => id === scan.id);
        return answered(scan, batch[index]?.revision, results[index]);
      }),
  );
  void invalidate(getManifest);
  return true;
}

let sending: Promise<void> | undefined;

/** Sends until none is left. It never rejects: what fails stays in the queue. */
export function sendScans(): Promise<void> {
  const drain = async (): Promise<void> => ((await sendBatch()) ? drain() : undefined);
  sending ??= drain()
    .catch(() => undefined)
    .finally(() => (sending = undefined));
  return sending;
}

type NewRecord = Pick<PhoneScan, 'bookingId' | 'presented' | 'seats' | 'tickets'>;

/** Gives the new record's id. */
export function queueRecord(
  manifest: Manifest,
  { bookingId, presented, seats, tickets }: NewRecord,
  isUndo = false,
): string {
  const { id: tripId, carrierId } = manifest.trip;
  const scannedAt = nextRecordTime(manifest, recordsOn(manifest), bookingId, serverNow());
  const scan = { id: uuid(), carrierId, tripId, bookingId, presented, seats, tickets, isUndo, scannedAt };
  changeScans((scans) => [...scans, { ...scan, revision: 0, answer: null }]);
  void sendScans();
  return scan.id;
}

export async function undoBoarding(manifest: Manifest, boarded: NewRecord): Promise<void> {
  await whenRestored(useScanQueue);
  queueRecord(manifest, boarded, true);
}

export function changeScanParty(scanId: string, party: Seated[]): void {
  const present = { seats: party.map(({ seat }) => seat), tickets: party.map(({ number }) => number), answer: null };
  changeScans((scans) =>
    scans.map((scan) => (scan.id === scanId ? { ...scan, ...present, revision: scan.revision + 1 } : scan)),
  );
  void sendScans();
}

/** Keeps of a scan only what the server accepted. */
export function dismissRefusal(scanId: string): void {
  const accepted = (scan: PhoneScan): PhoneScan[] =>
    wasRefused(scan) ? [] : [{ ...scan, seats: scan.answer?.seats ?? scan.seats, tickets: scan.answer?.tickets }];
  changeScans((scans) => scans.flatMap((scan) => (scan.id === scanId ? accepted(scan) : scan)));
}
