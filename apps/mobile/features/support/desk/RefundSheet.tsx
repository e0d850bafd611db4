import { closeOrder, grantRefund, type OrderFile } from '@intercity/core/contract/support/desk';
import type { Amount } from '@intercity/core/rules/money';
import { paidFor } from '@intercity/core/rules/transport/fares';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Checkbox } from '@/components/Checkbox';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useDecision } from './queues';

interface Props {
  file: OrderFile;
  /** The payment to refund. Without one, the sheet cancels the order or some of its passengers. */
  payment?: OrderFile['payments'][number];
  onClose: () => void;
}

export function RefundSheet({ file, payment, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [refund, close] = [useDecision(grantRefund, onClose), useDecision(closeOrder, onClose)];
  const [staying, setStaying] = useState<string[]>([]);
  const [isKept, setKept] = useState(false);
  const mostMRU = payment?.refundableMRU ?? file.keptMRU;
  const without = (seats: string[]): OrderFile['passengers'] =>
    file.passengers.filter(({ seat }) => !seats.includes(seat));
  // A ticket that is refunded in full would otherwise still board.
  const emptiesOrder = (amountMRU?: Amount): boolean => file.closable && amountMRU === file.keptMRU;
  const { control, submit, busy, error, setValue } = useCheckedForm({
    schema: closeOrder.body,
    defaultValues: { amountMRU: mostMRU, reason: '' },
    toInput: (values) => ({
      ...values,
      seats: staying.length > 0 ? without(staying).map(({ seat }) => seat) : undefined,
    }),
    errorFields: { refund_exceeds_payment: 'amountMRU' },
    onSubmit: (body) =>
      payment && (isKept || !emptiesOrder(body.amountMRU))
        ? refund.mutateAsync({ params: { id: payment.id }, body: { ...body, orderId: file.id } })
        : close.mutateAsync({ params: { id: file.id }, body }),
  });
  const typedMRU = closeOrder.body.shape.amountMRU.safeParse(useWatch({ control, name: 'amountMRU' })).data;
  const asksToCancel = payment !== undefined && emptiesOrder(typedMRU);
  const cancels = !payment || (asksToCancel && !isKept);
  const keep = (seats: string[]): void => {
    setStaying(seats);
    setValue('amountMRU', seats.length > 0 ? paidFor(without(seats), mostMRU).amountMRU : mostMRU);
  };
  const title = t(payment ? 'support.money.refund' : 'support.order.close');
  return (
    <ConfirmSheet
      visible
      title={title}
      message={t(cancels ? 'support.order.closeHint' : 'support.money.refundHint')}
      confirmLabel={staying.length > 0 ? t('support.order.closeSome') : title}
      danger={cancels}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      {!payment &&
        file.passengers.length > 1 &&
        file.passengers.map(({ seat, name }) => (
          <Checkbox
            key={seat}
            label={format.code(seat)}
            hint={name}
            value={!staying.includes(seat)}
            onChange={(leaves) => keep(leaves ? staying.filter((other) => other !== seat) : [...staying, seat])}
          />
        ))}
      {mostMRU !== '0' && (
        <FormField
          control={control}
          name="amountMRU"
          label={t('support.money.amount')}
          hint={t('support.money.upTo', { amount: format.money(mostMRU) })}
          suffix={t('common.currency')}
          inputMode="numeric"
        />
      )}
      {asksToCancel && (
        <Checkbox label={t('support.money.cancelToo')} value={!isKept} onChange={(isOn) => setKept(!isOn)} />
      )}
      <FormField control={control} name="reason" label={t('support.money.reason')} />
    </ConfirmSheet>
  );
}
