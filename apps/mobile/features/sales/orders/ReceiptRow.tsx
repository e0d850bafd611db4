import type { Order } from '@intercity/core/contract/sales/orders';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { receiptHref } from './subject';

/** Only money that arrived has a receipt. */
export function receiptIdOf({ moneyState, paymentId }: Order): string | null {
  return moneyState === 'paid' || moneyState === 'refunded' ? paymentId : null;
}

export function ReceiptRow({ order }: { order: Order }): ReactNode {
  const t = useT();
  const format = useFormat();
  const id = receiptIdOf(order);
  if (!id) return null;
  const refund = order.refundedMRU !== '0' && t('checkout.history.refund', { amount: format.money(order.refundedMRU) });
  return (
    <Row
      flat
      icon={ReceiptText}
      title={t('checkout.receipt.title')}
      subtitle={[format.money(order.totalMRU), refund].filter(Boolean).join(' · ')}
      onPress={() => router.push(receiptHref(id))}
    />
  );
}
