import { getPayment, type Payment } from '@intercity/core/contract/sales/payments';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { IconTile } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { cachedAnswer, reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { ORDER_ICONS, receiptHref } from '../orders/subject';
import { subjectTitle } from '../orders/wording';
import { PaymentStatusPill } from './PaymentStatusPill';
import { cachePayment, usePayments } from './queries';

function PaymentCard({ payment }: { payment: Payment }): ReactNode {
  const t = useT();
  const format = useFormat();
  const open = (): void => {
    if (!cachedAnswer(getPayment, { params: { id: payment.id } })) cachePayment(payment);
    router.push(receiptHref(payment.id));
  };
  return (
    <Card onPress={open}>
      <Inline gap="md">
        <IconTile of={ORDER_ICONS[payment.receipt.subject.kind]} />
        <Stack gap="xs" grow>
          {payment.parts.map(({ orderId, subject }) => (
            <Text key={orderId} variant="strong">
              {subjectTitle(subject, format)}
            </Text>
          ))}
          <Text variant="label" color="muted">
            {format.dayTime(payment.createdAt)} · {t(`checkout.wallet.${payment.wallet}`)}
          </Text>
          <Inline justify="space-between" wrap>
            <PaymentStatusPill payment={payment} />
            <Text variant="control" weight="bold">
              {format.money(payment.amountMRU)}
            </Text>
          </Inline>
          {payment.refundedMRU !== '0' && (
            <Text variant="label" weight="semibold" tone="info" align="end">
              {t('checkout.history.refund', { amount: format.money(payment.refundedMRU) })}
            </Text>
          )}
        </Stack>
      </Inline>
    </Card>
  );
}

export function PaymentsScreen(): ReactNode {
  const t = useT();
  const payments = usePayments();
  const empty = (
    <Empty
      icon={ReceiptText}
      title={t('checkout.history.none')}
      message={t('checkout.history.noneHint')}
      action={{ label: t('common.goHome'), onPress: () => router.navigate('/traveller') }}
    />
  );
  return (
    <Screen back={false} title={t('common.tabs.payments')} onRefresh={reloadScreen}>
      <PagedList query={payments} empty={empty}>
        {(payment) => <PaymentCard payment={payment} />}
      </PagedList>
    </Screen>
  );
}
