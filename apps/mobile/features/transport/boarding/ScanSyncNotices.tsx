import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { dismissRefusal, refusedSeats, useScanQueue, wasRefused, type PhoneScan } from './scan-queue';

function Refusal({ scan }: { scan: PhoneScan }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id, answer, isUndo, scannedAt } = scan;
  const refused = refusedSeats(scan);
  // An undoing for someone who has been cancelled since leaves nothing to check.
  if (!answer || refused.length === 0 || (isUndo && answer.result !== 'too_late')) return null;
  const seats = format.seats(refused);
  return (
    <Banner
      tone="danger"
      title={wasRefused(scan) ? t(`boarding.scan.results.${answer.result}`) : undefined}
      message={
        isUndo
          ? `${seats} · ${t('boarding.scan.advice.too_late')}`
          : t('boarding.scan.refusedLater', { seats, time: format.time(scannedAt) })
      }
    >
      <Button small variant="secondary" label={t('common.close')} onPress={() => dismissRefusal(id)} />
    </Banner>
  );
}

interface Props {
  /** Given, this trip's scans that the server refused after the phone let them board are listed too. */
  tripId?: string;
  /** The scan whose result is already on screen. */
  exceptScanId?: string;
}

export function ScanSyncNotices({ tripId, exceptScanId }: Props): ReactNode {
  const t = useT();
  const { orgId } = useUser();
  const scans = useScanQueue().scans.filter(({ carrierId }) => carrierId === orgId);
  const count = scans.filter(({ answer }) => answer === null).length;
  return (
    <>
      {count > 0 && <Banner tone="progress" icon={CloudUpload} title={t('boarding.scan.toSync', { count })} />}
      {scans
        .filter((scan) => scan.tripId === tripId && !(scan.id === exceptScanId && wasRefused(scan)))
        .map((scan) => (
          <Refusal key={scan.id} scan={scan} />
        ))}
    </>
  );
}
