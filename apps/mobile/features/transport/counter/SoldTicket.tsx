import type { CounterSale } from '@intercity/core/contract/transport/counter';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { shareText } from '@/components/share';
import { tripLine } from '../staff/trip-line';
import { VoidSaleSheet } from './VoidSaleSheet';

export function SoldTicket({ sale, onNext }: { sale: CounterSale; onNext: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isVoiding, setVoiding] = useState(false);
  const [trip, seats, code] = [
    tripLine(sale, format),
    format.seats(sale.seats),
    format.code(groupTicketCode(sale.code)),
  ];
  const share = (): void => void shareText(t('carrier.counter.shareText', { trip, seats, code }));
  return (
    <Screen
      title={t('carrier.counter.title')}
      subtitle={trip}
      footer={<Button label={t('carrier.counter.next')} onPress={onNext} />}
    >
      <Banner tone="success" title={t('carrier.counter.sold')} message={t('carrier.counter.giveCode')} />
      <Card>
        <Stack gap="none">
          <Text color="muted" align="center">
            {t('carrier.scan.code')}
          </Text>
          <Text selectable variant="amount" align="center">
            {code}
          </Text>
        </Stack>
        <Divider />
        <KeyValue label={t('carrier.list.name')} value={sale.name} />
        <KeyValue label={t('common.seats', { count: sale.seats.length })} value={seats} />
        <KeyValue strong label={t('carrier.counter.cash')} value={format.money(sale.totalMRU)} />
      </Card>
      <Button variant="secondary" icon={Share2} label={t('common.share')} onPress={share} />
      <Button variant="dangerLink" label={t('carrier.counter.void')} onPress={() => setVoiding(true)} />
      {isVoiding && <VoidSaleSheet sale={sale} onClose={() => setVoiding(false)} onVoided={onNext} />}
    </Screen>
  );
}
