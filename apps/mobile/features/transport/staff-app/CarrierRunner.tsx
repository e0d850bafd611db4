import { useEffect, type ReactNode } from 'react';
import { useOnline } from '@/lib/api/online';
import { downloadManifests } from '../boarding/manifests';
import { preloadQrDecoder } from '../boarding/qr-decoder';
import { sendScans } from '../boarding/scan-queue';
import { resumeDriving } from '../drive/drive-mode';
import { sendPositions } from '../drive/position-buffer';

const SEND_EVERY_MS = 15_000;
const DOWNLOAD_EVERY_MS = 10 * 60_000;

/** Runs whenever the network comes back, and then at intervals. A turn that fails is made up for by the next. */
function useWhileOnline(work: () => Promise<unknown>, everyMs: number): void {
  const isOnline = useOnline();
  useEffect(() => {
    if (!isOnline) return;
    const run = (): void => void work().catch(() => undefined);
    run();
    const timer = setInterval(run, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isOnline, work]);
}

/** Keeps a staff phone ready to lose its network, and sends what it did without one. */
export function CarrierRunner(): ReactNode {
  useWhileOnline(sendScans, SEND_EVERY_MS);
  useWhileOnline(sendPositions, SEND_EVERY_MS);
  useWhileOnline(downloadManifests, DOWNLOAD_EVERY_MS);
  useWhileOnline(preloadQrDecoder, DOWNLOAD_EVERY_MS);
  useEffect(() => void resumeDriving(), []);
  return null;
}
