import type { Payment } from '@intercity/core/contract/sales/payments';
import { confirmPayment, grantRefund, rejectPayment } from '@intercity/core/contract/support/desk';
import type { Amount } from '@intercity/core/rules/money';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { PaymentStatusPill, subjectTitle } from '@/features/sales';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { FinalButton, PayoutButton, ReferenceButton, RefundButton } from './DecisionButtons';
import { openOrderFile } from './queues';

type Refund = Payment['refunds'][number];

function RefundLine({ payment, refund }: { payment: Payment; refund: Refund }): ReactNode {
  const t = useT();
  const format = useFormat();
  const amount = format.money(refund.amountMRU);
  if (refund.status === 'paid') return <KeyValue label={t('support.money.paidBack')} value={amount} />;
  const phone = format.phone(payment.walletPhone ?? '');
  return (
    <>
      <KeyValue strong tone="warning" label={t('support.money.owed')} value={amount} />
      <PayoutButton
        id={refund.id}
        message={t('support.money.markPaidHint', { amount, phone, wallet: t(`checkout.wallet.${payment.wallet}`) })}
      />
    </>
  );
}

interface Props {
  payment: Payment;
  /** By default all of the payment's. */
  refunds?: Refund[];
  /** Given in its order's file. In a queue, the card leads to that file instead. */
  refundableMRU?: Amount;
}

/** A payment as an agent needs it, with whatever can be decided about it. */
export function PaymentFile({ payment, refunds = payment.refunds, refundableMRU }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id, walletPhone, providerRef } = payment;
  return (
    <Card gap="sm">
      <Inline justify="space-between" wrap>
        <Text variant="heading">{format.money(payment.amountMRU)}</Text>
        <PaymentStatusPill payment={payment} />
      </Inline>
      <KeyValue
        label={t(`checkout.wallet.${payment.wallet}`)}
        value={walletPhone ? format.phone(walletPhone) : t('support.order.deleted')}
      />
      <KeyValue label={t('checkout.receipt.date')} value={format.dayTime(payment.createdAt)} />
      {providerRef !== null && <KeyValue label={t('checkout.receipt.reference')} value={format.code(providerRef)} />}
      {refundableMRU === undefined && (
        <Row
          flat
          icon={FolderOpen}
          title={subjectTitle(payment.receipt.subject, format)}
          subtitle={t('support.order.open')}
          onPress={() => openOrderFile(payment.targetId)}
        />
      )}
      {refunds.map((refund) => (
        <RefundLine key={refund.id} payment={payment} refund={refund} />
      ))}
      {payment.needsReview && (
        <>
          <Text variant="label" color="muted" selectable>{`${t('support.money.operation')}\n${format.code(id)}`}</Text>
          <ReferenceButton
            call={confirmPayment}
            id={id}
            label={t('support.money.confirm')}
            message={t('support.money.confirmHint', { amount: format.money(payment.amountMRU) })}
          />
          <FinalButton
            call={rejectPayment}
            id={id}
            label={t('support.money.reject')}
            message={t('support.money.rejectHint')}
          />
        </>
      )}
      {refundableMRU !== undefined && refundableMRU !== '0' && walletPhone !== null && (
        <RefundButton
          call={grantRefund}
          id={id}
          refundableMRU={refundableMRU}
          label={t('support.money.refund')}
          message={t('support.money.refundHint')}
        />
      )}
    </Card>
  );
}
