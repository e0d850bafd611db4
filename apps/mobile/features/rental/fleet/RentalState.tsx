import type { Rental } from '@intercity/core/contract/rental/rentals';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/Countdown';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { OrderStatusPill } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';

const REFRESH_MS = 30_000;

export function isOpen({ endedBy, status }: Rental): boolean {
  return endedBy === null && status !== 'returned';
}

/** Its status, and whatever needs the agency's attention. */
export function RentalState({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const now = useNow(REFRESH_MS);
  const { status, expiresAt, withDriver, driverName, end } = rental;
  const waitsFor = status === 'requested' ? 'answerWithin' : 'paysWithin';
  return (
    <Inline wrap>
      <OrderStatusPill status={status} />
      {status === 'confirmed' && withDriver && driverName === null && (
        <Pill tone="warning" label={t('fleet.rental.needsDriver')} />
      )}
      {status === 'active' && end < now && <Pill tone="danger" label={t('fleet.rental.late')} />}
      {expiresAt !== null && (
        <Countdown
          variant="label"
          tone="warning"
          until={expiresAt}
          label={(time) => t(`fleet.rental.${waitsFor}`, { time })}
        />
      )}
    </Inline>
  );
}
