import type { ListedOrder } from '@intercity/core/contract/journeys/journeys';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Divider, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { OrderHeading, subjectTitle } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useJoinOrders, useSeparateOrder } from './queries';

function Other({ order, other }: Record<'order' | 'other', ListedOrder>): ReactNode {
  const t = useT();
  const format = useFormat();
  const [join, separate] = [useJoinOrders(), useSeparateOrder()];
  const isJoined = order.journeyId !== null && order.journeyId === other.journeyId;
  const { isPending, error } = isJoined ? separate : join;
  const toggle = (): void =>
    isJoined
      ? separate.mutate({ params: { id: other.id } })
      : join.mutate({ params: { id: order.id }, body: { orderId: other.id } });
  return (
    <Stack role="group" aria-label={subjectTitle(other.subject, format)} gap="sm">
      <Divider />
      <OrderHeading order={other} />
      <ErrorBanner error={error} />
      <Button
        small
        variant={isJoined ? 'secondary' : 'primary'}
        label={t(isJoined ? 'journey.arrange.separate' : 'journey.arrange.join')}
        busy={isPending}
        onPress={toggle}
      />
    </Stack>
  );
}

interface Props {
  order: ListedOrder;
  others: ListedOrder[];
  onClose: () => void;
}

export function ArrangeSheet({ order, others, onClose }: Props): ReactNode {
  const t = useT();
  return (
    <Sheet visible title={t('journey.arrange.title')} onClose={onClose}>
      <Text color="mutedOnTint">{t('journey.arrange.hint')}</Text>
      <OrderHeading order={order} />
      {others.map((other) => (
        <Other key={other.id} order={order} other={other} />
      ))}
    </Sheet>
  );
}
