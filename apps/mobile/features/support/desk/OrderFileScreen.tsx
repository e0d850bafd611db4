import { getOrderFile, type OrderEvent, type OrderFile } from '@intercity/core/contract/support/desk';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Inline, Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { RentalHandover } from '@/features/rental';
import { OrderHeading, OrderStatusPill, PriceLines } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import type { TextKey } from '@/locales/translator';
import { ThreadCard } from '../threads/ThreadCard';
import { CustomerRow } from './CustomerRow';
import { PaymentFile } from './PaymentFile';
import { RefundSheet } from './RefundSheet';
import { SheetButton } from './SheetButton';

function EventLine({ event: { at, action, actorName, amountMRU, note } }: { event: OrderEvent }): ReactNode {
  const t = useT();
  const format = useFormat();
  const title = t(`support.event.${action.replace('.', '_')}` as TextKey, {
    defaultValue: t(`company.history.actions.${action}` as TextKey, {
      defaultValue: t('support.event.staff', { action }),
    }),
  });
  return (
    <Stack gap="none">
      <Inline justify="space-between">
        <Text weight="semibold">{title}</Text>
        {amountMRU !== null && <Text weight="semibold">{format.money(amountMRU)}</Text>}
      </Inline>
      {note !== null && (
        <Text variant="label" color="mutedOnTint" userText>
          {note}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {[format.dayTime(at), actorName].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

function OrderDetails({ file }: { file: OrderFile }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Card>
        <OrderHeading order={file} />
        <CustomerRow customer={file.customer ?? file.cashBuyer} />
        {file.code !== null && (
          <KeyValue label={t('support.order.code')} value={format.code(groupTicketCode(file.code))} />
        )}
        {file.endedBy !== null && (
          <KeyValue label={t('support.order.endedBy.label')} value={t(`support.order.endedBy.${file.endedBy}`)} />
        )}
        <PriceLines lines={file.lines} totalMRU={file.totalMRU} />
      </Card>
      {file.kind === 'rental' && <RentalHandover rentalId={file.partOf ?? file.id} />}
      {file.payments.length > 0 && (
        <Section title={t('common.tabs.payments')}>
          {file.payments.map((payment) => (
            <PaymentFile
              key={payment.id}
              payment={payment}
              claims={file.claims}
              action={
                payment.refundableMRU !== '0' &&
                payment.walletPhone !== null && (
                  <SheetButton label={t('support.money.refund')}>
                    {(close) => <RefundSheet file={file} payment={payment} onClose={close} />}
                  </SheetButton>
                )
              }
            />
          ))}
        </Section>
      )}
      {file.threads.length > 0 && (
        <Section title={t('support.queue.threads')}>
          {file.threads.map((thread) => (
            <ThreadCard key={thread.id} thread={thread} forAgent />
          ))}
        </Section>
      )}
      <Section title={t('support.order.history')}>
        <Card>
          {file.history.map((event, index) => (
            <EventLine key={index} event={event} />
          ))}
        </Card>
      </Section>
      {file.closable && (
        <SheetButton danger label={t('support.order.close')}>
          {(close) => <RefundSheet file={file} onClose={close} />}
        </SheetButton>
      )}
    </>
  );
}

export function OrderFileScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getOrderFile, { params: { id } });
  return (
    <Screen
      title={t('support.order.title')}
      action={query.data && <OrderStatusPill status={query.data.status} />}
      onRefresh={reloadScreen}
    >
      <QueryView query={query}>{(file) => <OrderDetails file={file} />}</QueryView>
    </Screen>
  );
}
