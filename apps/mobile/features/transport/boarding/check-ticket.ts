import { syncScans, type Manifest } from '@intercity/core/contract/transport/boarding';
import { judgeOffline, type OfflineVerdict, type Presented } from '@intercity/core/rules/transport/offline-boarding';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { useConnection } from '@/lib/api/online';
import { uuid } from '@/lib/uuid';
import { whenRestored } from '@/lib/stored';
import { downloadManifest } from './manifests';
import { queueRecord, recordsOn, useScanQueue } from './scan-queue';

/** `scanId` names the queued scan of a ticket that boarded. */
export type TicketCheck = OfflineVerdict & { scanId?: string };

export function judgeOnPhone(manifest: Manifest, presented: Presented): OfflineVerdict {
  return judgeOffline(manifest, recordsOn(manifest), presented, serverNow());
}

function checkOnPhone(manifest: Manifest, presented: Presented): TicketCheck {
  const verdict = judgeOnPhone(manifest, presented);
  if (verdict.result !== 'boarded') return verdict;
  const { bookingId = '', seats = [], tickets } = verdict;
  return { ...verdict, scanId: queueRecord(manifest, { bookingId, presented, seats, tickets }) };
}

/** The code may have been sold since the download; if not, only the server can tell another trip's from a wrong one. */
async function checkWithServer(tripId: string, presented: Presented): Promise<TicketCheck> {
  const check = checkOnPhone(await downloadManifest(tripId), presented);
  if (check.result !== 'not_on_list') return check;
  const scans = [{ id: uuid(), tripId, ...presented, scannedAt: serverNow() }];
  return (await api(syncScans, { body: { scans } })).results[0] ?? check;
}

/** Answers from the manifest at once, so that a weak network never holds up the queue at the door. */
export async function checkTicket(manifest: Manifest, presented: Presented): Promise<TicketCheck> {
  await whenRestored(useScanQueue);
  const check = checkOnPhone(manifest, presented);
  if (check.result !== 'not_on_list' || !useConnection.getState().isOnline) return check;
  return checkWithServer(manifest.trip.id, presented).catch(() => check);
}
