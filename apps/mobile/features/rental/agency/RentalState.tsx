import type { Rental } from '@intercity/core/contract/rental/rentals';
import { isOut, isReturnOverdue, stepObstacle } from '@intercity/core/rules/rental/steps';
import type { ReactNode } from 'react';
import { Countdown } from '@/components/Countdown';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { OrderStatusPill } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';

export function needsDriver({ status, withDriver, driverName, partOf }: Rental): boolean {
  return status === 'confirmed' && withDriver && driverName === null && partOf === null;
}

/** Its status, and whatever needs the agency's attention. */
export function RentalState({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const now = useNow();
  const { status, expiresAt, ending } = rental;
  const waitsFor = status === 'requested' ? 'answerWithin' : 'paysWithin';
  return (
    <Inline wrap>
      {ending ? <Pill label={t(`fleet.ended.${ending}`)} /> : <OrderStatusPill status={status} />}
      {rental.partOf !== null && <Pill tone="progress" label={t('fleet.rental.extension')} />}
      {rental.userId === null && <Pill label={t('fleet.rental.cash')} />}
      {needsDriver(rental) && <Pill tone="warning" label={t('fleet.rental.needsDriver')} />}
      {!stepObstacle('no_show', rental, now) && <Pill tone="warning" label={t('fleet.rental.uncollected')} />}
      {ending && isOut(rental) && <Pill tone="warning" label={t('fleet.rental.stillOut')} />}
      {isReturnOverdue(rental, now) && <Pill tone="danger" label={t('fleet.rental.late')} />}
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
