import { voidCounterSale, type CounterSale } from '@intercity/core/contract/transport/counter';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { TRIP_VIEWS } from '../staff/trip-views';

export type SaleToVoid = Pick<CounterSale, 'id' | 'seats' | 'totalMRU'>;

interface Props {
  sale: SaleToVoid;
  onClose: () => void;
  onVoided?: () => void;
}

export function VoidSaleSheet({ sale, onClose, onVoided }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const voiding = useApiMutation(voidCounterSale, {
    invalidates: TRIP_VIEWS,
    onSuccess: () => {
      toast(t('carrier.counter.voided'));
      onClose();
      onVoided?.();
    },
  });
  return (
    <ConfirmSheet
      visible
      danger
      title={t('carrier.counter.void')}
      message={t('carrier.counter.voidMessage', {
        seats: format.seats(sale.seats),
        amount: format.money(sale.totalMRU),
      })}
      confirmLabel={t('carrier.counter.voidConfirm')}
      busy={voiding.isPending}
      error={voiding.error}
      onConfirm={() => voiding.mutate({ params: { id: sale.id } })}
      onClose={onClose}
    />
  );
}
