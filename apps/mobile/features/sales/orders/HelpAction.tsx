import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useT } from '@/lib/i18n/language';

/** Starts a thread about an order or a payment. */
export function HelpAction({ flat, ...about }: { orderId?: string; paymentId?: string; flat?: boolean }): ReactNode {
  const t = useT();
  return (
    <Row
      flat={flat}
      icon={LifeBuoy}
      title={t('support.needHelp')}
      subtitle={t('support.hours')}
      onPress={() => router.push({ pathname: '/traveller/threads/new', params: about })}
    />
  );
}
