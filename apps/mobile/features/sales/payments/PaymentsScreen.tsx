import { getPayment, listPayments, type Payment } from '@intercity/core/contract/sales/payments';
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
import { RECENT_PAYMENTS } from '../orders/history';
import { ORDER_ICONS, subjectTitle } from '../orders/subject';
import { cacheAnswer, cachedAnswer, reloadScreen } from '@/lib/api/cache';
import { useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { PaymentStatusPill } from './PaymentStatusPill';

function PaymentCard({ payment }: { payment: Payment }): ReactNode {
  const t = useT();
  const format = useFormat();
  const open = (): void => {
    const params = { id: payment.id };
    if (!cachedAnswer(getPayment, { params })) cacheAnswer(getPayment, { params }, payment, { keep: true });
    router.push({ pathname: '/traveller/receipt/[id]', params });
  };
  return (
    <Card onPress={open}>
      <Inline gap="md">
        <IconTile of={ORDER_ICONS[payment.receipt.subject.kind]} />
        <Stack gap="xs" grow>
          <Text variant="strong">{subjectTitle(payment.receipt.subject, format)}</Text>
          <Text variant="label" color="muted">
            {format.dayTime(payment.createdAt)} · {t(`checkout.wallet.${payment.wallet}`)}
          </Text>
          <Inline justify="space-between" wrap>
            <PaymentStatusPill payment={payment} />
            <Text variant="control" weight="bold">
              {format.money(payment.amountMRU)}
            </Text>
          </Inline>
        </Stack>
      </Inline>
    </Card>
  );
}

export function PaymentsScreen(): ReactNode {
  const t = useT();
  const payments = useApiPages(listPayments, RECENT_PAYMENTS, { keep: true });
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
