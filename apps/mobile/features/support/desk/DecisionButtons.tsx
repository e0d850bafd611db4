import type { Call, RequestOf } from '@intercity/core/contract/common/call';
import { transfer } from '@intercity/core/contract/sales/transfers';
import type { confirmPayment, payOutRefund } from '@intercity/core/contract/support/desk';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { subjectTitle } from '@/features/sales';
import { hasCode } from '@/lib/api/api-error';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useDecision } from './queues';
import { SheetButton } from './SheetButton';

interface Decision {
  label: string;
  message?: string;
}

function EarlierTransfer({ error }: { error: unknown }): ReactNode {
  const t = useT();
  const format = useFormat();
  const earlier = hasCode(error, 'reference_used') && transfer.safeParse(error.details).data;
  if (!earlier) return null;
  const { amountMRU, subject, paidAt } = earlier;
  const facts = {
    amount: format.money(amountMRU),
    subject: subjectTitle(subject, format),
    time: format.dayTime(paidAt),
  };
  return <Banner tone="warning" message={t('support.money.referenceOf', facts)} />;
}

interface ReferenceProps extends Decision {
  call: typeof payOutRefund | typeof confirmPayment;
  id: string;
}

function ReferenceSheet({ label, message, call, id, onClose }: ReferenceProps & { onClose: () => void }): ReactNode {
  const t = useT();
  const decide = useDecision(call, onClose);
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
      <EarlierTransfer error={decide.error} />
    </ConfirmSheet>
  );
}

/** For a decision that takes the wallet's reference. */
export function ReferenceButton(props: ReferenceProps): ReactNode {
  return <SheetButton label={props.label}>{(close) => <ReferenceSheet {...props} onClose={close} />}</SheetButton>;
}

interface FinalProps<C extends Call> extends Decision {
  call: C;
  request: RequestOf<C>;
}

function FinalSheet<C extends Call>({
  label,
  message,
  call,
  request,
  onClose,
}: FinalProps<C> & { onClose: () => void }): ReactNode {
  const decide = useDecision(call, onClose);
  return (
    <ConfirmSheet
      visible
      danger
      title={label}
      message={message}
      confirmLabel={label}
      busy={decide.isPending}
      error={decide.error}
      onConfirm={() => decide.mutate(request)}
      onClose={onClose}
    />
  );
}

/** For a decision that takes nothing but a second thought. */
export function FinalButton<C extends Call>(props: FinalProps<C>): ReactNode {
  return (
    <SheetButton label={props.label} danger>
      {(close) => <FinalSheet {...props} onClose={close} />}
    </SheetButton>
  );
}
