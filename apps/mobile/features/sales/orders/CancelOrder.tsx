import type { Call } from '@intercity/core/contract/call';
import type { byId } from '@intercity/core/contract/fields';
import type { cancellationBody, Order } from '@intercity/core/contract/sales/orders';
import { refundAt } from '@intercity/core/rules/sales/cancellation';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { KeyValue } from '@/components/KeyValue';
import { toast } from '@/components/Toast';
import { reloadScreen } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { OrderHeading } from './OrderHeading';

interface Props {
  order: Order;
  /** The call that cancels this kind of order. */
  call: Omit<Call, 'query'> & { params: typeof byId; body: typeof cancellationBody };
  small?: boolean;
}

/** Cancels either kind of order, after showing the refund. The server refuses if the refund is by then another. */
export function CancelOrder({ order, call, small }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const cancel = useApiMutation(call, {
    async onSuccess() {
      await reloadScreen();
      setOpen(false);
      toast(t('ticket.cancel.done'));
    },
    onError: reloadScreen,
  });
  if (!order.cancellation) return null;

  const { freeUntil } = order.cancellation;
  const isPaid = order.expiresAt === null;
  const refundMRU = refundAt(order.cancellation, now);
  return (
    <>
      <Button
        variant="dangerLink"
        small={small}
        label={t(small ? 'common.cancel' : 'ticket.cancel.action')}
        disabled={!isOnline}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        danger
        visible={isOpen}
        title={t('ticket.cancel.title')}
        message={isPaid ? undefined : t(order.paymentUnderWay ? 'ticket.cancel.paying' : 'ticket.cancel.unpaid')}
        confirmLabel={t('ticket.cancel.confirm')}
        cancelLabel={t('ticket.cancel.keep')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate({ params: { id: order.id }, body: { expectedRefundMRU: refundMRU } })}
        onClose={() => setOpen(false)}
      >
        <OrderHeading order={order} />
        {isPaid && (
          <>
            <KeyValue label={t('ticket.cancel.paid')} value={format.money(order.totalMRU)} />
            <KeyValue strong label={t('ticket.cancel.refund')} value={format.money(refundMRU)} />
            <Banner
              tone={now < freeUntil ? 'success' : 'warning'}
              message={t(now < freeUntil ? 'ticket.cancel.free' : 'ticket.cancel.late', {
                when: format.dayTime(freeUntil),
              })}
            />
          </>
        )}
      </ConfirmSheet>
    </>
  );
}
