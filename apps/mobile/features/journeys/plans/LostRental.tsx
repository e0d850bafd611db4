import type { Rental } from '@intercity/core/contract/rental/rentals';
import { useEffect, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { sellerName, subjectTitle } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { markAdviceRead } from './read-advice';

export function LostRental({ rental: { id, subject, refundedMRU } }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  useEffect(() => markAdviceRead(id), [id]);
  return (
    <Banner
      tone="danger"
      title={t('journey.lostRental.title', { name: subjectTitle(subject, format) })}
      message={t(refundedMRU === '0' ? 'journey.lostRental.declined' : 'journey.lostRental.cancelled', {
        agency: sellerName(subject, format),
        amount: format.money(refundedMRU),
      })}
    />
  );
}
