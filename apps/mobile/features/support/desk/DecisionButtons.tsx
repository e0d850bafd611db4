import { completeDeletion } from '@intercity/core/contract/support/deletion';
import {
  claimRefund,
  closeOrder,
  confirmPayment,
  grantRefund,
  payOutRefund,
  rejectPayment,
} from '@intercity/core/contract/support/desk';
import type { Amount } from '@intercity/core/rules/money';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { AFTER_DECISION } from './queues';

interface Decision {
  label: string;
  message: string;
}

/** A button that opens its sheet. The sheet is mounted anew each time, so that it starts from the present figures. */
function SheetButton({
  label,
  danger,
  children,
}: {
  label: string;
  danger?: boolean;
  children: (close: () => void) => ReactNode;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button small variant={danger ? 'dangerLink' : 'secondary'} label={label} onPress={() => setOpen(true)} />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}

function useSaved(onClose: () => void): () => void {
  const t = useT();
  return () => {
    toast(t('common.saved'));
    onClose();
  };
}

interface ReferenceProps extends Decision {
  call: typeof payOutRefund | typeof confirmPayment;
  id: string;
}

function ReferenceSheet({ label, message, call, id, onClose }: ReferenceProps & { onClose: () => void }): ReactNode {
  const t = useT();
  const decide = useApiMutation(call, { ...AFTER_DECISION, onSuccess: useSaved(onClose) });
  const { control, submit, busy, error } = useCheckedForm({
    schema: call.body,
    defaultValues: { reference: '' },
    errorFields: { reference_used: 'reference' },
    onSubmit: (body) => decide.mutateAsync({ params: { id }, body }),
  });
  return (
    <ConfirmSheet
      visible
      title={label}
      message={message}
      confirmLabel={label}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reference"
        label={t('support.money.reference')}
        ltr
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}

/** For a decision that takes the wallet's reference. */
export function ReferenceButton(props: ReferenceProps): ReactNode {
  return <SheetButton label={props.label}>{(close) => <ReferenceSheet {...props} onClose={close} />}</SheetButton>;
}

/** Reserves the refund for this agent before telling them to send it. */
export function PayoutButton({ id, message }: { id: string; message: string }): ReactNode {
  const t = useT();
  const claim = useApiMutation(claimRefund, AFTER_DECISION);
  return (
    <>
      <ErrorBanner error={claim.error} />
      <Button
        small
        variant="secondary"
        label={t('support.money.payOut')}
        busy={claim.isPending}
        onPress={() => claim.mutate({ params: { id } })}
      />
      {claim.isSuccess && (
        <ReferenceSheet
          call={payOutRefund}
          id={id}
          label={t('support.money.markPaid')}
          message={message}
          onClose={claim.reset}
        />
      )}
    </>
  );
}

interface RefundProps extends Decision {
  call: typeof grantRefund | typeof closeOrder;
  id: string;
  refundableMRU: Amount;
  danger?: boolean;
}

function RefundSheet({
  label,
  message,
  call,
  id,
  refundableMRU,
  danger,
  onClose,
}: RefundProps & { onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const decide = useApiMutation(call, { ...AFTER_DECISION, onSuccess: useSaved(onClose) });
  const { control, submit, busy, error } = useCheckedForm({
    schema: call.body,
    defaultValues: { amountMRU: refundableMRU, reason: '' },
    errorFields: { refund_exceeds_payment: 'amountMRU' },
    onSubmit: (body) => decide.mutateAsync({ params: { id }, body }),
  });
  return (
    <ConfirmSheet
      visible
      title={label}
      message={message}
      confirmLabel={label}
      danger={danger}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      {refundableMRU !== '0' && (
        <FormField
          control={control}
          name="amountMRU"
          label={t('support.money.amount')}
          hint={t('support.money.upTo', { amount: format.money(refundableMRU) })}
          suffix={t('common.currency')}
          inputMode="numeric"
        />
      )}
      <FormField control={control} name="reason" label={t('support.money.reason')} />
    </ConfirmSheet>
  );
}

/** For a decision that takes an amount to refund, and a reason. */
export function RefundButton(props: RefundProps): ReactNode {
  return (
    <SheetButton label={props.label} danger={props.danger}>
      {(close) => <RefundSheet {...props} onClose={close} />}
    </SheetButton>
  );
}

interface FinalProps extends Decision {
  call: typeof rejectPayment | typeof completeDeletion;
  id: string;
}

function FinalSheet({ label, message, call, id, onClose }: FinalProps & { onClose: () => void }): ReactNode {
  const decide = useApiMutation(call, { ...AFTER_DECISION, onSuccess: useSaved(onClose) });
  return (
    <ConfirmSheet
      visible
      danger
      title={label}
      message={message}
      confirmLabel={label}
      busy={decide.isPending}
      error={decide.error}
      onConfirm={() => decide.mutate({ params: { id } })}
      onClose={onClose}
    />
  );
}

/** For a decision that takes nothing, and cannot be undone. */
export function FinalButton(props: FinalProps): ReactNode {
  return (
    <SheetButton label={props.label} danger>
      {(close) => <FinalSheet {...props} onClose={close} />}
    </SheetButton>
  );
}
