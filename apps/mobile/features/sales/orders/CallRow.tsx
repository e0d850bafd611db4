import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { openOutside } from '@/components/open-outside';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

export function CallRow({ name, phone, flat }: { name: string; phone: string; flat?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      flat={flat}
      icon={Phone}
      title={t('ticket.call', { name })}
      subtitle={format.phone(phone)}
      onPress={() => openOutside(`tel:${phone}`)}
    />
  );
}
