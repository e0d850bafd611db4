import type { Payment } from '@intercity/core/contract/sales/payments';
import { confirmPayment, rejectPayment, type RefundClaim } from '@intercity/core/contract/support/desk';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { PaymentStatusPill, subjectTitle } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { FinalButton, ReferenceButton } from './DecisionButtons';
import { Payout } from './Payout';
import { openOrderFile } from './queues';

interface Props {
  payment: Payment;
  /** By default all of the payment's. */
  refunds?: Payment['refunds'];
  claims?: RefundClaim[];
  /** Given in an order's file. In a queue, the card leads to its orders' files instead. */
  action?: ReactNode;
}

/** A payment as an agent needs it, with whatever can be decided about it. */
export function PaymentFile({ payment, refunds = payment.refunds, claims, action }: Props): ReactNode {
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
        value={
          walletPhone
            ? format.phone(walletPhone)
            : t(`support.order.${payment.wallet === 'cash' ? 'counterSale' : 'deleted'}`)
        }
      />
      <KeyValue label={t('checkout.receipt.date')} value={format.dayTime(payment.createdAt)} />
      {providerRef !== null && <KeyValue label={t('checkout.receipt.reference')} value={format.code(providerRef)} />}
      {action === undefined &&
        payment.parts.map(({ orderId, subject }) => (
          <Row
            key={orderId}
            flat
            icon={FolderOpen}
            title={subjectTitle(subject, format)}
            subtitle={t('support.order.open')}
            onPress={() => openOrderFile(orderId)}
          />
        ))}
      {refunds.map((refund) => (
        <Payout
          key={refund.id}
          payment={payment}
          refund={refund}
          claim={claims?.find(({ refundId }) => refundId === refund.id)}
        />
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
            request={{ params: { id } }}
            label={t('support.money.reject')}
            message={t('support.money.rejectHint')}
          />
        </>
      )}
      {action}
    </Card>
  );
}
