import type { Call } from '@intercity/core/contract/common/call';
import type { byId } from '@intercity/core/contract/common/fields';
import type { cancellationBody, Order } from '@intercity/core/contract/sales/orders';
import { refundAt } from '@intercity/core/rules/sales/cancellation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useMoneyState } from '../money/sent-payment';
import { OrderHeading } from './OrderHeading';
import { RefundTerms } from './RefundTerms';

interface Props {
  order: Order;
  /** The call that cancels this kind of order. */
  call: Omit<Call, 'query'> & { params: typeof byId; body: typeof cancellationBody };
}

/** Cancels either kind of order, after showing the refund. The server refuses if the refund is by then another. */
export function CancelSheet({ order, call, onClose }: Props & { onClose: () => void }): ReactNode {
  const t = useT();
  const now = useNow(1000);
  const money = useMoneyState(order);
  const cancel = useApiMutation(call, {
    changes: ['orders', 'payments', 'points'],
    onSuccess() {
      onClose();
      toast(t('ticket.cancel.done'));
    },
  });
  if (!order.cancellation) return null;

  const { freeUntil, points } = order.cancellation;
  const refundMRU = refundAt(order.cancellation, now);
  return (
    <ConfirmSheet
      danger
      visible
      title={t('ticket.cancel.title')}
      message={money === 'paid' ? undefined : t(money === 'unpaid' ? 'ticket.cancel.unpaid' : 'ticket.cancel.paying')}
      confirmLabel={t('ticket.cancel.confirm')}
      cancelLabel={t('ticket.cancel.keep')}
      busy={cancel.isPending}
      error={cancel.error}
      onConfirm={() => cancel.mutate({ params: { id: order.id }, body: { expectedRefundMRU: refundMRU } })}
      onClose={onClose}
    >
      <OrderHeading order={order} />
      {money === 'paid' && (
        <RefundTerms
          paid={{ amountMRU: order.keptMRU, points }}
          refundMRU={refundMRU}
          startsAt={order.startsAt}
          freeUntil={freeUntil}
        />
      )}
    </ConfirmSheet>
  );
}

export function CancelOrder({ small, ...sheet }: Props & { small?: boolean }): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  if (!sheet.order.cancellation) return null;
  return (
    <>
      <Button
        variant="dangerLink"
        small={small}
        label={t(small ? 'common.cancel' : 'ticket.cancel.action')}
        disabled={!isOnline}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CancelSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
