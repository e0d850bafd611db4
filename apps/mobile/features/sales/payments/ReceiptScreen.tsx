import type { Payment } from '@intercity/core/contract/sales/payments';
import { moneyStateOf } from '@intercity/core/rules/sales/money-state';
import { router, useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { KeyValue } from '@/components/KeyValue';
import { Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { shareText } from '@/components/share';
import { Text } from '@/components/Text';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT, type Translate } from '@/lib/i18n/language';
import { MoneyBanner } from '../money/MoneyNotice';
import { HelpAction } from '../orders/HelpAction';
import { OrderHeading } from '../orders/OrderHeading';
import { orderHref } from '../orders/subject';
import { InvoiceRow } from './InvoiceRow';
import { paymentState, PaymentStatusPill } from './PaymentStatusPill';
import { usePayment } from './queries';
import { paymentEntries, receiptBlocks, receiptOrders, totalEntries, type Entry } from './receipt';
import { RefundNotices } from './RefundNotices';

function receiptText(payment: Payment, t: Translate, format: Format): string {
  const title = [t('common.appName'), t('checkout.receipt.title'), t(`checkout.status.${paymentState(payment)}`)];
  const blocks = receiptBlocks(payment, t, format).map(({ heading, entries }) =>
    [...heading, ...entries.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
  );
  return [title.join(' · '), ...blocks].join('\n\n');
}

function Entries({ entries }: { entries: Entry[] }): ReactNode {
  return (
    <Stack gap="sm">
      {entries.map((entry) => (
        <KeyValue key={entry.label} {...entry} />
      ))}
    </Stack>
  );
}

/** What became of an attempt whose money has not arrived. */
function Outcome({ payment }: { payment: Payment }): ReactNode {
  const t = useT();
  if (payment.needsReview) return <Banner tone="warning" message={t('checkout.waiting.review')} />;
  if (payment.status === 'succeeded' || payment.status === 'refunded') return null;
  const state = moneyStateOf([payment]);
  if (state === 'unpaid') return <Banner tone="neutral" message={t('checkout.receipt.tookNothing')} />;
  return <MoneyBanner state={state} />;
}

function Receipt({ payment }: { payment: Payment }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Stack gap="xs" align="center">
        <Text variant="amount">{format.money(payment.amountMRU)}</Text>
        <PaymentStatusPill payment={payment} />
      </Stack>
      <Outcome payment={payment} />
      <RefundNotices refunds={payment.refunds} />
      {receiptOrders(payment, t, format).map((part) => (
        <Card
          key={part.orderId}
          gap="lg"
          onPress={() => router.push(orderHref({ kind: part.subject.kind, id: part.orderId }))}
        >
          <OrderHeading order={part} />
          <Entries entries={part.entries} />
        </Card>
      ))}
      <Card>
        <Entries entries={[...totalEntries(payment, t, format), ...paymentEntries(payment, t, format)]} />
      </Card>
      {payment.number !== null && <InvoiceRow payment={payment} number={payment.number} />}
      <HelpAction paymentId={payment.id} />
    </>
  );
}

export function ReceiptScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const query = usePayment(useLocalSearchParams<{ id: string }>().id);
  const { data } = query;
  const share = data && (
    <IconButton
      icon={Share2}
      variant="plain"
      label={t('common.share')}
      onPress={() => void shareText(receiptText(data, t, format))}
    />
  );
  return (
    <Screen compact title={t('checkout.receipt.title')} action={share} onRefresh={query.refetch}>
      <QueryView query={query}>{(payment) => <Receipt payment={payment} />}</QueryView>
    </Screen>
  );
}
