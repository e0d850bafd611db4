import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tokens';
import { useT } from '@/lib/i18n/language';

const TONES: Record<OrderStatus, Tone> = {
  requested: 'info',
  pending_payment: 'warning',
  confirmed: 'success',
  used: 'progress',
  active: 'progress',
  returned: 'neutral',
  expired: 'neutral',
  declined: 'danger',
  cancelled: 'danger',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  const t = useT();
  return <Pill tone={TONES[status]} label={t(`ticket.status.${status}`)} />;
}
