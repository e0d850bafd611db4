import type { CounterSale } from '@intercity/core/contract/transport/counter';
import { refundsDue, sumOfRefunds } from '@intercity/core/rules/transport/counter';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';
import { CashSheet } from './CashSheet';
import { useCashRefunding, useCashRefunds } from './queries';

function RefundSheet({ sale, onClose }: { sale: CounterSale; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const paying = useCashRefunding();
  const dueMRU = sumOfRefunds(refundsDue(sale));
  const pay = (): void => paying.mutate({ params: { id: sale.id }, body: { expectedRefundMRU: dueMRU } });
  return (
    <CashSheet
      title={t('counter.refunds.pay')}
      write={paying}
      confirm={{ label: t('counter.refunds.paid'), onPress: pay }}
      onClose={onClose}
    >
      <Text>
        {t('counter.refunds.payMessage', {
          amount: format.money(dueMRU),
          name: sale.name || t('boarding.manifest.unnamed'),
        })}
      </Text>
    </CashSheet>
  );
}

export function CashRefundsScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const refunds = useCashRefunds();
  const [chosen, setChosen] = useState<CounterSale | null>(null);
  const empty = <Empty icon={Banknote} title={t('counter.refunds.none')} message={t('counter.refunds.noneHint')} />;
  return (
    <Screen title={t('counter.refunds.title')} onRefresh={reloadScreen}>
      <PagedList query={refunds} empty={empty}>
        {(sale) => (
          <Card gap="sm">
            <Inline>
              <Text variant="strong" grow>
                {sale.name || t('boarding.manifest.unnamed')}
              </Text>
              <Text variant="heading">{format.money(sumOfRefunds(refundsDue(sale)))}</Text>
            </Inline>
            <Text color="muted">{tripLine(sale, format)}</Text>
            <Text color="muted">
              {[
                format.code(groupTicketCode(sale.code)),
                format.seats([...new Set(refundsDue(sale).flatMap(({ seats }) => seats))]),
                sale.phone && format.phone(sale.phone),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Button small variant="secondary" label={t('counter.refunds.pay')} onPress={() => setChosen(sale)} />
          </Card>
        )}
      </PagedList>
      {chosen && <RefundSheet sale={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
