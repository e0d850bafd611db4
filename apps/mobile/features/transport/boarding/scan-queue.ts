import {
  getManifest,
  MAX_SCANS_PER_SYNC,
  syncScans,
  type ScanResult,
} from '@intercity/core/contract/transport/boarding';
import type { LocalBoarding, Presented } from '@intercity/core/rules/transport/offline-boarding';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { invalidate } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { useSession } from '@/lib/session/store';
import { createStored } from '@/lib/stored';
import { whenRestored } from '../staff/stored-work';
import { KEPT_DAYS, unboardLocally } from './manifests';

/** A ticket that this phone let on board. */
export interface PhoneScan extends LocalBoarding {
  id: string;
  /** Only this carrier's staff can send it. */
  carrierId: string;
  presented: Presented;
  seats: string[];
  revision: number;
  /** The server's answer to this revision; null until it is sent. */
  answer: ScanResult | null;
}

/** Not tied to a session, so that signing out loses no scan. It holds no names. */
export const useScanQueue = createStored<{ scans: PhoneScan[] }>('scans', { scans: [] });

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
