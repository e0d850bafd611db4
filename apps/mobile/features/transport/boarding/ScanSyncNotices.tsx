import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { forgetScan, useScanQueue, wasRefused } from './scan-queue';

interface Props {
  /** Given, this trip's scans that the server refused after the phone let them board are listed too. */
  tripId?: string;
  /** The scan whose result is already on screen. */
  exceptScanId?: string;
}

export function ScanSyncNotices({ tripId, exceptScanId }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { orgId } = useUser();
  const scans = useScanQueue().scans.filter(({ carrierId }) => carrierId === orgId);
  const count = scans.filter(({ answer }) => answer === null).length;
  return (
    <>
      {count > 0 && <Banner tone="progress" icon={CloudUpload} title={t('boarding.scan.toSync', { count })} />}
      {scans
        .filter((scan) => scan.tripId === tripId && scan.id !== exceptScanId && wasRefused(scan))
        .map(
          ({ id, seats, scannedAt, isUndo, answer }) =>
            answer && (
              <Banner
                key={id}
                tone="danger"
                title={t(`boarding.scan.results.${isUndo ? 'too_late' : answer.result}`)}
                message={
                  isUndo
                    ? `${format.seats(seats)} · ${t(`boarding.scan.advice.${answer.result === 'too_late' ? 'too_late' : 'cancelled'}`)}`
                    : t('boarding.scan.refusedLater', { seats: format.seats(seats), time: format.time(scannedAt) })
                }
              >
                <Button small variant="secondary" label={t('common.close')} onPress={() => forgetScan(id)} />
              </Banner>
            ),
        )}
    </>
  );
}
