import { getPayment, type Payment } from '@intercity/core/contract/sales/payments';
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
import { Text } from '@/components/Text';
import { lineLabel, PriceLines } from '../orders/PriceLines';
import { OrderHeading } from '../orders/OrderHeading';
import { orderHref, orderPeriod, subjectTitle } from '../orders/subject';
import { HelpAction } from '../orders/HelpAction';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat, type Format } from '@/lib/format';
import { useT, type Translate } from '@/lib/i18n/language';
import { shareText } from '@/components/share';
import { paymentState, PaymentStatusPill } from './PaymentStatusPill';
import { RefundNotices } from './RefundNotices';

const POLL_MS = 3000;

function factsOf(
  { createdAt, wallet, walletPhone, providerRef }: Payment,
  t: Translate,
  format: Format,
): [label: string, value: string][] {
  const facts: [string, string | null][] = [
    [t('checkout.receipt.date'), format.list([format.date(createdAt), format.time(createdAt)])],
    [t('checkout.receipt.wallet'), t(`checkout.wallet.${wallet}`)],
    [t('checkout.walletPhone'), walletPhone && format.phone(walletPhone)],
    [t('checkout.receipt.reference'), providerRef && format.code(providerRef)],
  ];
  return facts.filter((fact): fact is [string, string] => fact[1] !== null);
}

function receiptText(payment: Payment, t: Translate, format: Format): string {
  const { receipt, refunds } = payment;
  return [
    `Intercity · ${t('checkout.receipt.title')} · ${t(`checkout.status.${paymentState(payment)}`)}`,
    `${subjectTitle(receipt.subject, format)} · ${receipt.subject.provider}`,
    orderPeriod(receipt, format),
    ...receipt.lines.map((line) => `${lineLabel(line, t, format)}: ${format.money(line.amountMRU)}`),
    `${t('common.total')}: ${format.money(payment.amountMRU)}`,
    ...factsOf(payment, t, format).map((fact) => fact.join(': ')),
    ...refunds.map(({ status, amountMRU }) => t(`checkout.refund.${status}`, { amount: format.money(amountMRU) })),
  ].join('\n');
}

function Receipt({ payment }: { payment: Payment }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { failureReason, needsReview } = payment;
  return (
    <>
      <Stack gap="xs" align="center">
        <Text variant="amount">{format.money(payment.amountMRU)}</Text>
        <PaymentStatusPill payment={payment} />
      </Stack>
      {needsReview && <Banner tone="warning" message={t('checkout.waiting.review')} />}
      {failureReason && !needsReview && <Banner tone="neutral" message={t('checkout.ended.nothingTaken')} />}
      <RefundNotices refunds={payment.refunds} />
      <Card
        gap="lg"
        onPress={() =>
          router.push(
            orderHref({ kind: payment.receipt.subject.kind, id: payment.parts[0]?.orderId ?? payment.targetId }),
          )
        }
      >
        <OrderHeading order={payment.receipt} />
        <PriceLines lines={payment.receipt.lines} totalMRU={payment.amountMRU} />
      </Card>
      <Card gap="sm">
        {factsOf(payment, t, format).map(([label, value]) => (
          <KeyValue key={label} label={label} value={value} />
        ))}
      </Card>
      <HelpAction paymentId={payment.id} />
    </>
  );
}

export function ReceiptScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(
    getPayment,
    { params: { id } },
    { keep: true, poll: (payment) => payment?.status === 'initiated' && POLL_MS },
  );
  const { data } = query;
  const share = data && (
    <IconButton icon={Share2} label={t('common.share')} onPress={() => void shareText(receiptText(data, t, format))} />
  );
  return (
    <Screen title={t('checkout.receipt.title')} action={share} onRefresh={query.refetch}>
      <QueryView query={query}>{(payment) => <Receipt payment={payment} />}</QueryView>
    </Screen>
  );
}
