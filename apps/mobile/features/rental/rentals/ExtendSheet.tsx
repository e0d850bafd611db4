import type { Rental } from '@intercity/core/contract/rental/rentals';
import { extensionCharges } from '@intercity/core/rules/rental/price';
import { rentalDays, shiftPeriod } from '@intercity/core/rules/rental/rental';
import { newEndProblem } from '@intercity/core/rules/rental/steps';
import { priceOrder } from '@intercity/core/rules/sales/pricing';
import { dayOf } from '@intercity/core/rules/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { checkoutHref, PointsToggle, PriceLines } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { InstantFields } from '../period/PeriodFields';
import { useVehicle } from '../vehicle/queries';
import { useExtendRental } from './queries';

/** Mount it to open it. The renter asks; for a walk-in, the agency takes the cash. */
export function ExtendSheet({ rental, onClose }: { rental: Rental; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const isCash = rental.userId === null;
  const { loyaltyPoints } = useUser();
  const points = isCash ? 0 : loyaltyPoints;
  const [usePoints, setUsePoints] = useState(true);
  const [end, setEnd] = useState(shiftPeriod(rental, rentalDays({ start: rental.end, end: now })).end);
  const price = priceOrder(extensionCharges(rental, end), usePoints ? points : 0);
  const nextTaken = useVehicle(rental.vehicleId).data?.unavailable.find(({ start }) => start >= rental.end)?.start;
  const problem = newEndProblem(rental, end);
  const extend = useExtendRental(({ id, status }) => {
    onClose();
    if (status === 'pending_payment') router.push(checkoutHref(id));
    else toast(t(status === 'requested' ? 'rental.extend.sent' : 'rental.extend.done'));
  });
  // After a lost answer, the time may be taken by this very extension, which asking again then finds.
  const isTaken = nextTaken !== undefined && nextTaken < end && extend.variables?.body.end !== end;
  const obstacle =
    (problem && t(`errors.${problem}`)) ||
    (end <= now && t('problems.in_the_past')) ||
    (isTaken &&
      t(nextTaken === rental.end ? 'rental.extend.takenNext' : 'rental.extend.freeUntil', {
        when: format.dayTime(nextTaken),
      }));

  const footer = (
    <>
      <ErrorBanner error={extend.error} />
      <Button
        label={isCash ? t('fleet.walkIn.take', { amount: format.money(price.totalMRU) }) : t('rental.extend.ask')}
        busy={extend.isPending}
        disabled={Boolean(obstacle)}
        onPress={() =>
          extend.mutate({ params: { id: rental.id }, body: { end, usePoints, expectedTotalMRU: price.totalMRU } })
        }
      />
    </>
  );
  return (
    <Sheet visible title={t('rental.extend.title')} footer={footer} onClose={onClose}>
      <Text color="mutedOnTint">{t('rental.extend.hint', { when: format.dayTime(rental.end) })}</Text>
      <InstantFields name="return" min={dayOf(rental.end)} value={end} onChange={setEnd} />
      {obstacle ? (
        <Banner tone="danger" message={obstacle} />
      ) : price.totalMRU === '0' ? (
        <Banner tone="success" message={t('rental.extend.free')} />
      ) : (
        <>
          <PointsToggle points={points} pointsUsed={price.pointsUsed} value={usePoints} onChange={setUsePoints} />
          <PriceLines lines={price.lines} totalMRU={price.totalMRU} />
          <Text variant="label" color="muted">
            {t('rental.extend.refund')}
          </Text>
        </>
      )}
    </Sheet>
  );
}
