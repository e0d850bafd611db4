import type { AnyOrder } from '@intercity/core/contract/journeys/journeys';
import { refundAt } from '@intercity/core/rules/sales/cancellation';
import { sumAmounts, type Amount } from '@intercity/core/rules/money';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { subjectTitle } from '@/features/sales';
import { announce } from '@/lib/api/changes';
import { write } from '@/lib/api/write';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { CANCEL_CALLS } from './cancel-calls';

interface Refund {
  order: AnyOrder;
  refundMRU: Amount;
  freeUntil: string;
}

function RefundLines({ refunds }: { refunds: Refund[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const termsOf = ({ order, refundMRU, freeUntil }: Refund): string => {
    if (order.expiresAt) return t('journey.rest.unpaid');
    return t(refundMRU === '0' ? 'journey.rest.late' : 'journey.rest.free', {
      when: format.dayTime(freeUntil),
      amount: format.money(order.totalMRU),
    });
  };
  return (
    <>
      {refunds.map((refund) => (
        <Stack key={refund.order.id} gap="none">
          <Inline gap="lg" align="flex-start">
            <Text variant="strong" grow>
              {subjectTitle(refund.order.subject, format)}
            </Text>
            <Text variant="strong">{format.money(refund.refundMRU)}</Text>
          </Inline>
          <Text variant="label" color="muted">
            {termsOf(refund)}
          </Text>
        </Stack>
      ))}
      <Divider />
      <KeyValue
        strong
        label={t('journey.rest.total')}
        value={format.money(sumAmounts(refunds.map(({ refundMRU }) => refundMRU)))}
      />
    </>
  );
}

/** Cancels each order in turn with the refund that was shown. After a refusal, those that are left are shown afresh. */
export function CancelTheRest({ orders }: { orders: AnyOrder[] }): ReactNode {
  const t = useT();
  const now = useNow();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);
  const refunds = orders.flatMap((order): Refund[] => {
    const terms = order.cancellation;
    return terms && order.startsAt > now
      ? [{ order, refundMRU: refundAt(terms, now), freeUntil: terms.freeUntil }]
      : [];
  });
  const cancel = useMutation({
    async mutationFn() {
      for (const { order, refundMRU } of refunds)
        await write(CANCEL_CALLS[order.kind], { params: { id: order.id }, body: { expectedRefundMRU: refundMRU } });
    },
    onSuccess() {
      setOpen(false);
      toast(t('journey.rest.done'));
    },
    onSettled: () => announce('orders', 'payments', 'points'),
  });
  if (refunds.length === 0) return null;
  const label = t('journey.rest.action', { count: refunds.length });
  return (
    <Section title={t(refunds.length > 1 ? 'journey.rest.title' : 'journey.rest.only')}>
      <Card>
        <RefundLines refunds={refunds} />
        <Button variant="dangerLink" label={label} disabled={!isOnline} onPress={() => setOpen(true)} />
      </Card>
      <ConfirmSheet
        danger
        visible={isOpen}
        title={label}
        message={t('journey.rest.warning')}
        confirmLabel={t('ticket.cancel.confirm')}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={cancel.mutate}
        onClose={() => setOpen(false)}
      >
        <RefundLines refunds={refunds} />
      </ConfirmSheet>
    </Section>
  );
}
