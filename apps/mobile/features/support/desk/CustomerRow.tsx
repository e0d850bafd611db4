import type { Customer } from '@intercity/core/contract/support/threads';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { CallRow } from '@/features/sales';
import { useT } from '@/lib/i18n/language';

export function CustomerRow({ customer }: { customer: Omit<Customer, 'id'> | null }): ReactNode {
  const t = useT();
  if (customer?.phone) return <CallRow flat name={customer.name} phone={customer.phone} />;
  return <Row flat icon={UserRound} title={customer?.name || t('support.order.deleted')} />;
}
