import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import { lateHourPrice } from '@intercity/core/rules/rental/extras';
import { isOut, isReturnOverdue } from '@intercity/core/rules/rental/steps';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Countdown } from '@/components/Countdown';
import { Hero } from '@/components/Hero';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius } from '@/components/tokens';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { unitPrice } from '../terms/term-words';
import { RentalEnding } from './RentalEnding';

/** Each step, with the status that a rental has once the step is done. */
const STEPS = [
  { name: 'sent', status: 'requested' },
  { name: 'accepted', status: 'pending_payment' },
  { name: 'paid', status: 'confirmed' },
  { name: 'collected', status: 'active' },
  { name: 'returned', status: 'returned' },
] as const satisfies { name: string; status: OrderStatus }[];

/** The vehicle is overdue, or still out after its rental was closed. */
function BringItBack({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const amount = unitPrice(lateHourPrice(rental.vehicle, rental.withDriver), t, format);
  if (!isReturnOverdue(rental, useNow()))
    return rental.ending && <Banner tone="warning" message={t('rental.reservation.stillOut')} />;
  const message = t('rental.reservation.overdueHint', { when: format.dayTime(rental.end), amount });
  return <Banner tone="danger" title={t('rental.reservation.overdue')} message={message} />;
}

function Steps({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const reached = STEPS.findIndex(({ status }) => status === rental.status);
  const step = STEPS[reached];
  if (!step) return <RentalEnding side="renter" rental={rental} />;
  const when = format.dayTime(step.status === 'active' ? rental.end : rental.start);
  return (
    <Hero>
      <Stack gap="xs">
        <Text role="status" variant="title" color="surface">
          {t(`rental.reservation.${step.status}`)}
        </Text>
        <Text color="mutedOnInk">{t(`rental.reservation.${step.status}Hint`, { when })}</Text>
        {step.status === 'requested' && rental.expiresAt && (
          <Countdown
            color="surface"
            until={rental.expiresAt}
            label={(time) => t('rental.reservation.answerWithin', { time })}
          />
        )}
      </Stack>
      <Inline
        accessible
        role="img"
        gap="xs"
        align="flex-start"
        aria-label={t('rental.reservation.progress', {
          number: reached + 1,
          total: STEPS.length,
          step: t(`rental.reservation.steps.${step.name}`),
        })}
      >
        {STEPS.map(({ name }, index) => (
          <Stack key={name} gap="xs" style={styles.step}>
            <View style={[styles.bar, index <= reached && styles.done]} />
            <Text variant="caption" color={index <= reached ? 'surface' : 'mutedOnInk'} maxFontSizeMultiplier={1}>
              {t(`rental.reservation.steps.${name}`)}
            </Text>
          </Stack>
        ))}
      </Inline>
    </Hero>
  );
}

/** Where a rental stands, and what comes next. */
export function RentalProgress({ rental }: { rental: Rental }): ReactNode {
  return (
    <>
      {isOut(rental) && <BringItBack rental={rental} />}
      <Steps rental={rental} />
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.mutedOnTint },
  done: { backgroundColor: colors.accent },
});
