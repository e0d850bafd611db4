import type { Payment } from '@intercity/core/contract/sales/payments';
import { claimRefund, payOutRefund, releaseRefund, type RefundClaim } from '@intercity/core/contract/support/desk';
import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { KeyValue } from '@/components/KeyValue';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useUser } from '@/lib/session/user';
import { FinalButton, ReferenceButton } from './DecisionButtons';
import { useDecision } from './queues';

interface Props {
  payment: Payment;
  refund: Payment['refunds'][number];
  claim?: RefundClaim;
}

/** Only the agent who has taken a refund is told to send it. */
function NextStep({ payment, refund: { id, amountMRU }, claim }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const agentId = useUser().id;
  const take = useDecision(claimRefund);
  const params = { id };
  if (!claim) {
    return (
      <>
        <ErrorBanner error={take.error} />
        <Button
          small
          variant="secondary"
          label={t('support.money.payOut')}
          busy={take.isPending}
          onPress={() => take.mutate({ params, body: {} })}
        />
      </>
    );
  }
  if (claim.agentId !== agentId) {
    const holder = {
      name: format.code(claim.agentName ?? t('support.order.deleted')),
      time: format.dayTime(claim.takenAt),
    };
    return (
      <>
        <Banner tone="warning" message={t('support.money.taken', holder)} />
        <FinalButton
          call={claimRefund}
          request={{ params, body: { takeOverFrom: claim.agentId } }}
          label={t('support.money.takeOver')}
          message={t('support.money.takeOverHint', holder)}
        />
      </>
    );
  }
  const transfer = {
    amount: format.money(amountMRU),
    phone: format.phone(payment.walletPhone ?? ''),
    wallet: t(`checkout.wallet.${payment.wallet}`),
  };
  return (
    <>
      <Banner tone="progress" message={t('support.money.markPaidHint', transfer)} />
      <ReferenceButton call={payOutRefund} id={id} label={t('support.money.markPaid')} />
      <FinalButton
        call={releaseRefund}
        request={{ params }}
        label={t('support.money.giveUp')}
        message={t('support.money.giveUpHint')}
      />
    </>
  );
}

export function Payout(props: Props): ReactNode {
  const t = useT();
  const { id, amountMRU, status } = props.refund;
  const amount = useFormat().money(amountMRU);
  const wasMine = props.claim?.takenFrom === useUser().id;
  return (
    <>
      {status === 'paid' ? (
        <KeyValue label={t('support.money.paidBack')} value={amount} />
      ) : (
        <KeyValue strong tone="warning" label={t('support.money.owed')} value={amount} />
      )}
      {status === 'owed' && props.payment.wallet !== 'cash' && <NextStep {...props} />}
      {wasMine && <ReferenceButton call={payOutRefund} id={id} label={t('support.money.hadSent')} />}
    </>
  );
}
