import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import { passengersWith } from '@intercity/core/rules/transport/offline-boarding';
import { useT } from '@/lib/i18n/language';
import { recordsOn, useScanQueue } from './scan-queue';

/** The passengers with this phone's scans, sent or not, and their count in words. */
export function usePassengers(manifest: Manifest): { passengers: Passenger[]; tally: string } {
  const t = useT();
  const passengers = passengersWith(manifest, recordsOn(manifest, useScanQueue().scans));
  const boarded = passengers.filter(({ boardedAt }) => boardedAt).length;
  const tally =
    manifest.trip.status === 'cancelled'
      ? t('common.passengers', { count: passengers.length })
      : t('boarding.manifest.tally', { boarded, total: passengers.length });
  return { passengers, tally };
}
