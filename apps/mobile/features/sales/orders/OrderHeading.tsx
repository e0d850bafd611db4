import type { ReactNode } from 'react';
import { IconTile } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { ORDER_ICONS } from './subject';
import { orderPeriod, subjectDetail, subjectTitle, type OrderSummary } from './wording';

/** What, when and with whom, for either kind of order. */
export function OrderHeading({ order, action }: { order: OrderSummary; action?: ReactNode }): ReactNode {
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
          {subjectDetail(subject, format)}
        </Text>
      </Stack>
      {action}
    </Inline>
  );
}
