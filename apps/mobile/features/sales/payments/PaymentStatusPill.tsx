import type { Payment } from '@intercity/core/contract/sales/payments';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { useT } from '@/lib/i18n/language';

const TONES = {
  initiated: 'progress',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'info',
  in_review: 'warning',
  refund_owed: 'warning',
  part_refunded: 'info',
} as const;

export function paymentState({
  status,
  needsReview,
  refunds,
}: Pick<Payment, 'status' | 'needsReview' | 'refunds'>): keyof typeof TONES {
  if (needsReview) return 'in_review';
  if (status !== 'succeeded' || refunds.length === 0) return status;
  return refunds.some((refund) => refund.status === 'owed') ? 'refund_owed' : 'part_refunded';
}

export function PaymentStatusPill({
  payment,
}: {
  payment: Pick<Payment, 'status' | 'needsReview' | 'refunds'>;
}): ReactNode {
  const t = useT();
  const state = paymentState(payment);
  return <Pill tone={TONES[state]} label={t(`checkout.status.${state}`)} />;
}
