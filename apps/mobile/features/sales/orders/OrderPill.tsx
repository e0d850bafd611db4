import type { Order } from '@intercity/core/contract/sales/orders';
import { isOverdue } from '@intercity/core/rules/sales/deadlines';
import { mayHaveLeft } from '@intercity/core/rules/sales/money-state';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { useMoneyState } from '../money/sent-payment';
import { OrderStatusPill } from './OrderStatusPill';

/** Where an order stands for its buyer. Money in doubt matters more than its status. */
export function OrderPill({ order }: { order: Order }): ReactNode {
  const t = useT();
  const now = useNow();
  const state = useMoneyState(order);
  if (mayHaveLeft(state))
    return <Pill tone={state === 'under_way' ? 'progress' : 'warning'} label={t(`checkout.money.${state}`)} />;
  if (order.replacedById) return <Pill tone="info" label={t('ticket.status.changed')} />;
  return <OrderStatusPill status={isOverdue(order, now) ? 'expired' : order.status} />;
}
