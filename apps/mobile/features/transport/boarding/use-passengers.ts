import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import { passengersWith } from '@intercity/core/rules/transport/offline-boarding';
import { useT } from '@/lib/i18n/language';
import { boardingsOf, useScanQueue } from './scan-queue';

/** The passengers with this phone's scans, sent or not, and their count in words. */
export function usePassengers(manifest: Manifest): { passengers: Passenger[]; tally: string } {
  const t = useT();
  const passengers = passengersWith(manifest, boardingsOf(useScanQueue().scans));
  const boarded = passengers.filter(({ boardedAt }) => boardedAt).length;
  return { passengers, tally: t('carrier.manifest.tally', { boarded, total: passengers.length }) };
}
