import { getManifest, MAX_SCANS_PER_SYNC, syncScans } from '@intercity/core/contract/transport/boarding';
import type { LocalBoarding } from '@intercity/core/rules/transport/offline-boarding';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import * as z from 'zod';
import { invalidate } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { useSession } from '@/lib/session/store';
import { createStored } from '@/lib/stored';
import { whenRestored } from '../staff/stored-work';
import { KEPT_DAYS, unboardLocally } from './manifests';

/** A ticket that this phone let on board. */
const phoneScan = z.object({
  id: z.string(),
  /** Only this carrier's staff can send it. */
  carrierId: z.string(),
  tripId: z.string(),
  bookingId: z.string(),
  presented: z.union([z.object({ qrToken: z.string() }), z.object({ code: z.string() })]),
  seats: z.array(z.string()),
  scannedAt: z.string(),
  revision: z.int(),
  /** The server's answer to this revision; null until it is sent. One that cannot be read is asked for again. */
  answer: syncScans.response.shape.results.element.nullable().catch(null),
});
export type PhoneScan = z.output<typeof phoneScan>;

/** Not tied to a session, so that signing out loses no scan. It holds no names. */
export const useScanQueue = createStored('scans', z.object({ scans: z.array(phoneScan) }), { scans: [] });

function changeScans(change: (scans: PhoneScan[]) => PhoneScan[]): void {
  useScanQueue.setState(({ scans }) => ({ scans: change(scans) }));
}

/** The scans that stand: those that the server has accepted, or has yet to see. */
export function boardingsOf(scans: readonly PhoneScan[]): LocalBoarding[] {
  return scans.filter(({ answer }) => answer === null || answer.result === 'boarded');
}

async function sendBatch(): Promise<boolean> {
  await whenRestored(useScanQueue);
  const carrierId = useSession.getState().user?.orgId;
  const batch = useScanQueue
    .getState()
    .scans.filter((scan) => scan.answer === null && scan.carrierId === carrierId)
    .slice(0, MAX_SCANS_PER_SYNC);
  if (batch.length === 0) return false;
  const scans = batch.map(({ id, tripId, presented, seats, scannedAt, revision }) => ({
    id,
    tripId,
    ...presented,
    seats,
    scannedAt,
    revision,
  }));
  const { results } = await api(syncScans, { body: { scans } });
  const oldest = plusDays(dayOf(serverNow()), -KEPT_DAYS);
  changeScans((all) =>
    all
      .filter(({ answer, scannedAt }) => answer === null || scannedAt >= oldest)
      .map((scan) => {
        // One that was changed while it was on its way is sent again.
        const index = batch.findIndex(({ id, revision }) => id === scan.id && revision === scan.revision);
        return { ...scan, answer: results[index] ?? scan.answer };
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

export function queueScan(scan: Omit<PhoneScan, 'revision' | 'answer'>): void {
  changeScans((scans) => [...scans, { ...scan, revision: 0, answer: null }]);
  void sendScans();
}

export function changeScanSeats(scan: PhoneScan, seats: string[]): void {
  const absent = scan.seats.filter((seat) => !seats.includes(seat));
  unboardLocally(scan.tripId, scan.bookingId, absent);
  changeScans((scans) =>
    scans.map((each) => (each.id === scan.id ? { ...each, seats, revision: each.revision + 1, answer: null } : each)),
  );
  void sendScans();
}

export function forgetScan(scanId: string): void {
  changeScans((scans) => scans.filter(({ id }) => id !== scanId));
}
