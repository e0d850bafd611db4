import { getOrder } from '@intercity/core/contract/sales/orders';
import { getPayment } from '@intercity/core/contract/sales/payments';
import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { OrderHeading } from '@/features/sales';
import { useApiQuery } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { MessageForm } from './MessageForm';
import { useOpenThread } from './queries';

export function NewThreadScreen(): ReactNode {
  const t = useT();
  const { orderId, paymentId } = useLocalSearchParams<{ orderId?: string; paymentId?: string }>();
  const order = useApiQuery(getOrder, { params: { id: orderId ?? '' } }, { enabled: Boolean(orderId) });
  const payment = useApiQuery(getPayment, { params: { id: paymentId ?? '' } }, { enabled: Boolean(paymentId) });
  const about = payment.data?.receipt ?? order.data;
  const start = useOpenThread();
  const form = (
    <MessageForm
      draftName={`new thread ${orderId} ${paymentId}`}
      onSend={async (message) => {
        const body = { ...message, orderId: orderId || undefined, paymentId: paymentId || undefined };
        const { id } = await start.mutateAsync({ body });
        router.replace({ pathname: '/traveller/threads/[id]', params: { id } });
      }}
    />
  );
  return (
    <Screen title={t('support.ask')} subtitle={t('support.hours')} footer={form}>
      {about && (
        <Card>
          <OrderHeading order={about} />
        </Card>
      )}
      <Empty icon={MessageCircle} title={t('support.thread.tellUs')} message={t('support.thread.noSecrets')} />
    </Screen>
  );
}
