import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import { compareAmounts } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Countdown } from '@/components/Countdown';
import { Hero } from '@/components/Hero';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius } from '@/components/tokens';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

/** Each step, with the status that a rental has once the step is done. */
const STEPS = [
  { name: 'sent', status: 'requested' },
  { name: 'accepted', status: 'pending_payment' },
  { name: 'paid', status: 'confirmed' },
  { name: 'collected', status: 'active' },
  { name: 'returned', status: 'returned' },
] as const satisfies { name: string; status: OrderStatus }[];

function Ended({ rental: { status, endedBy, paymentId, refundedMRU } }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const refusal = endedBy === 'deadline' ? 'unanswered' : 'declined';
  const cause = status === 'declined' ? refusal : (endedBy ?? 'support');
  const money =
    compareAmounts(refundedMRU, '0') > 0
      ? t('rental.reservation.refunded', { amount: format.money(refundedMRU) })
      : t(paymentId ? 'rental.reservation.seeReceipt' : 'rental.reservation.nothingCharged');
  return (
    <Banner
      tone={cause === 'traveller' ? 'neutral' : 'danger'}
      title={t(`rental.reservation.ended.${cause}`)}
      message={money}
    />
  );
}

/** Where a rental stands, and what comes next. */
export function RentalProgress({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  const reached = STEPS.findIndex(({ status }) => status === rental.status);
  const step = STEPS[reached];
  if (!step) return <Ended rental={rental} />;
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

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.mutedOnTint },
  done: { backgroundColor: colors.accent },
});
