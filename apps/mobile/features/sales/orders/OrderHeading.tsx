import type { Order } from '@intercity/core/contract/sales/orders';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { ORDER_ICONS, orderPeriod, subjectTitle } from './subject';

/** What, when and with whom, for either kind of order. */
export function OrderHeading({ order }: { order: Pick<Order, 'subject' | 'startsAt' | 'endsAt'> }): ReactNode {
  const format = useFormat();
  const { subject } = order;
  return (
    <Inline gap="md">
      <IconTile of={ORDER_ICONS[subject.kind]} tone="success" />
      <Stack gap="none" grow>
        <Text variant="control" weight="bold">
          {subjectTitle(subject, format)}
        </Text>
        <Text variant="label" color="mutedOnTint">
          {orderPeriod(order, format)}
        </Text>
        <Text variant="label" color="muted">
          {subject.kind === 'booking' ? format.seats(subject.seats) : format.town(subject.city)} · {subject.provider}
        </Text>
      </Stack>
    </Inline>
  );
}
