import type { CounterSale } from '@intercity/core/contract/transport/counter';
import { cashBackFor } from '@intercity/core/rules/transport/counter';
import { useState, type ReactNode } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { hasCode } from '@/lib/api/api-error';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { toggled } from '../staff/toggled';
import { CashSheet } from './CashSheet';
import { useSale, useVoiding } from './queries';

interface Props {
  saleId: string;
  /** With the sale as it is now, if any of it was voided. */
  onClose: (voided?: CounterSale) => void;
}

export function VoidSaleSheet({ saleId, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const voiding = useVoiding();
  // After a lost answer the sale stays as it was shown, so that the next tap repeats the same void.
  const query = useSale(saleId, voiding.isIdle || hasCode(voiding.error, 'refund_changed'));
  const [staying, setStaying] = useState<string[]>([]);
  const seats = query.data?.seats.filter((seat) => !staying.includes(seat)) ?? [];
  const close = (): void => onClose(voiding.data);
  const confirm = (): void => {
    if (query.data)
      voiding.mutate({ params: { id: saleId }, body: { seats, expectedRefundMRU: cashBackFor(query.data, seats) } });
  };
  return (
    <CashSheet
      title={t('counter.void')}
      write={voiding}
      confirm={{ variant: 'danger', label: t('counter.voidConfirm'), disabled: seats.length === 0, onPress: confirm }}
      onClose={close}
    >
      <QueryView query={query}>
        {(sale) => (
          <>
            {sale.passengers.length > 1 &&
              sale.passengers.map(({ seat, name, fareMRU }) => (
                <Checkbox
                  key={seat}
                  label={[format.code(seat), name].filter(Boolean).join(' · ')}
                  hint={format.money(fareMRU)}
                  value={seats.includes(seat)}
                  onChange={() => setStaying(toggled(staying, seat))}
                />
              ))}
            <Text variant="strong">
              {t('counter.voidMessage', {
                seats: format.seats(seats),
                amount: format.money(cashBackFor(sale, seats)),
              })}
            </Text>
          </>
        )}
      </QueryView>
    </CashSheet>
  );
}
