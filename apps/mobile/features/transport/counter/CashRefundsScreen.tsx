import { listCashRefunds, payCashRefund, type CounterSale } from '@intercity/core/contract/transport/counter';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Empty } from '@/components/Empty';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useApiMutation, useApiPages } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';

function RefundSheet({ sale, onClose }: { sale: CounterSale; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const paying = useApiMutation(payCashRefund, { invalidates: [listCashRefunds], onSuccess: onClose });
  return (
    <ConfirmSheet
      visible
      title={t('carrier.refunds.pay')}
      message={t('carrier.refunds.payMessage', { amount: format.money(sale.totalMRU), name: sale.name })}
      confirmLabel={t('carrier.refunds.paid')}
      busy={paying.isPending}
      error={paying.error}
      onConfirm={() => paying.mutate({ params: { id: sale.id } })}
      onClose={onClose}
    />
  );
}

export function CashRefundsScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const refunds = useApiPages(listCashRefunds, { query: {} });
  const [chosen, setChosen] = useState<CounterSale | null>(null);
  const empty = <Empty icon={Banknote} title={t('carrier.refunds.none')} message={t('carrier.refunds.noneHint')} />;
  return (
    <Screen title={t('carrier.refunds.title')} onRefresh={reloadScreen}>
      <PagedList query={refunds} empty={empty}>
        {(sale) => (
          <Card gap="sm">
            <Inline>
              <Text variant="strong" grow>
                {sale.name || t('carrier.manifest.unnamed')}
              </Text>
              <Text variant="heading">{format.money(sale.totalMRU)}</Text>
            </Inline>
            <Text color="muted">{tripLine(sale, format)}</Text>
            <Text color="muted">
              {[
                format.code(groupTicketCode(sale.code)),
                format.seats(sale.seats),
                sale.phone && format.phone(sale.phone),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Button small variant="secondary" label={t('carrier.refunds.pay')} onPress={() => setChosen(sale)} />
          </Card>
        )}
      </PagedList>
      {chosen && <RefundSheet sale={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
