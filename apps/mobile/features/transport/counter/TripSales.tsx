import type { CashRefund, CounterSale } from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import Banknote from 'lucide-react-native/icons/banknote';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { KeyValue } from '@/components/KeyValue';
import { Inline } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { printHtml } from '@/lib/print';
import { ticketHtml } from './printed-ticket';
import { useTripSales } from './queries';
import { VoidSaleSheet } from './VoidSaleSheet';

function RefundLine({ refund: { seats, amountMRU, paidAt, paidBy } }: { refund: CashRefund }): ReactNode {
  const t = useT();
  const format = useFormat();
  const amount = format.money(amountMRU);
  const state = paidAt
    ? t('counter.givenBack', { amount, name: paidBy?.name || t('counter.someone'), when: format.dayTime(paidAt) })
    : t('counter.stillDue', { amount });
  return <Text tone={paidAt ? 'danger' : 'warning'}>{`${format.seats(seats)} · ${state}`}</Text>;
}

function SaleCard({ sale, trip, onVoid }: { sale: CounterSale; trip: Trip; onVoid: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const facts = [
    format.code(groupTicketCode(sale.code)),
    format.route(sale.originCity, sale.destCity),
    format.seats(sale.seats),
  ];
  return (
    <Card gap="xs">
      <KeyValue strong label={sale.name || t('boarding.manifest.unnamed')} value={format.money(sale.totalMRU)} />
      <Text>{facts.join(' · ')}</Text>
      <Text color="muted">
        {`${t('boarding.manifest.soldBy', { name: sale.soldBy || t('counter.someone') })} · ${format.dayTime(sale.createdAt)}`}
      </Text>
      {sale.refunds.map((refund) => (
        <RefundLine key={refund.id} refund={refund} />
      ))}
      {sale.status === 'sold' && !isClosed(trip) && (
        <Inline wrap>
          <Button
            small
            variant="secondary"
            icon={Printer}
            label={t('counter.print')}
            onPress={() => printHtml(ticketHtml(sale, trip, language))}
          />
          {!sale.isUsed && <Button small variant="dangerLink" label={t('counter.void')} onPress={onVoid} />}
        </Inline>
      )}
    </Card>
  );
}

export function TripSales({ trip }: { trip: Trip }): ReactNode {
  const t = useT();
  const sales = useTripSales(trip.id);
  const [saleToVoid, setSaleToVoid] = useState<string | null>(null);
  return (
    <>
      <PagedList query={sales} empty={<Empty icon={Banknote} title={t('counter.noSales')} />}>
        {(sale) => <SaleCard sale={sale} trip={trip} onVoid={() => setSaleToVoid(sale.id)} />}
      </PagedList>
      {saleToVoid && <VoidSaleSheet saleId={saleToVoid} onClose={() => setSaleToVoid(null)} />}
    </>
  );
}
