import type { CounterSale } from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { cashBackFor } from '@intercity/core/rules/transport/counter';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { printHtml } from '@/lib/print';
import { shareText } from '@/components/share';
import { tripLine } from '../staff/trip-line';
import { ticketHtml } from './printed-ticket';
import { VoidSaleSheet } from './VoidSaleSheet';

interface Props {
  sale: CounterSale;
  trip: Trip;
  /** With what is left of the sale, or with null to start the next. */
  onChange: (sale: CounterSale | null) => void;
}

export function SoldTicket({ sale, trip, onChange }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isVoiding, setVoiding] = useState(false);
  const language = useLanguage();
  const actions = useRef<View>(null);
  // The form that had the keyboard's focus is gone. The next Tab reaches Print.
  useEffect(() => actions.current?.focus(), []);
  const [line, seats, code] = [
    tripLine(sale, format),
    format.seats(sale.seats),
    format.code(groupTicketCode(sale.code)),
  ];
  const share = (): void => void shareText(t('counter.shareText', { trip: line, seats, code }));
  const closeVoid = (left = sale): void => {
    setVoiding(false);
    onChange(left.status === 'sold' ? left : null);
  };
  return (
    <Screen
      title={t('counter.title')}
      subtitle={line}
      footer={
        <>
          <View ref={actions} tabIndex={-1}>
            <Button
              variant="secondary"
              icon={Printer}
              label={t('counter.print')}
              onPress={() => printHtml(ticketHtml(sale, trip, language))}
            />
          </View>
          <Button label={t('counter.next')} onPress={() => onChange(null)} />
        </>
      }
    >
      <Banner
        tone="success"
        title={t('counter.sold')}
        message={sale.phone ? t('counter.sms.sent', { phone: format.phone(sale.phone) }) : t('counter.giveCode')}
      />
      <Card>
        <Stack gap="none">
          <Text color="muted" align="center">
            {t('boarding.scan.code')}
          </Text>
          <Text selectable variant="amount" align="center">
            {code}
          </Text>
        </Stack>
        <Divider />
        <KeyValue label={t('boarding.list.name')} value={sale.name} />
        <KeyValue label={t('common.seats', { count: sale.seats.length })} value={seats} />
        <KeyValue strong label={t('counter.cash')} value={format.money(cashBackFor(sale, sale.seats))} />
      </Card>
      <Button variant="secondary" icon={Share2} label={t('common.share')} onPress={share} />
      <Button variant="dangerLink" label={t('counter.void')} onPress={() => setVoiding(true)} />
      {isVoiding && <VoidSaleSheet saleId={sale.id} onClose={closeVoid} />}
    </Screen>
  );
}
