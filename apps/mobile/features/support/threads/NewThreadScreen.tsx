import { getOrder } from '@intercity/core/contract/sales/orders';
import { getPayment } from '@intercity/core/contract/sales/payments';
import { getThread, listThreads, openThread } from '@intercity/core/contract/support/threads';
import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { OrderHeading } from '@/features/sales';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { MessageForm } from './MessageForm';

export function NewThreadScreen(): ReactNode {
  const t = useT();
  const { orderId, paymentId } = useLocalSearchParams<{ orderId?: string; paymentId?: string }>();
  const order = useApiQuery(getOrder, { params: { id: orderId ?? '' } }, { enabled: Boolean(orderId) });
  const payment = useApiQuery(getPayment, { params: { id: paymentId ?? '' } }, { enabled: Boolean(paymentId) });
  const about = payment.data?.receipt ?? order.data;
  const start = useApiMutation(openThread, {
    invalidates: [listThreads],
    onSuccess: (thread) => {
      const params = { id: thread.id };
      cacheAnswer(getThread, { params }, thread, { keep: true });
      router.replace({ pathname: '/traveller/threads/[id]', params });
    },
  });
  const form = (
    <MessageForm
      draftName={`new thread ${orderId} ${paymentId}`}
      onSend={(message) =>
        start.mutateAsync({ body: { ...message, orderId: orderId || undefined, paymentId: paymentId || undefined } })
      }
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
