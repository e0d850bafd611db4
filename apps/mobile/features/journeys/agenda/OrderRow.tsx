import type { AnyOrder } from '@intercity/core/contract/journeys/journeys';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { ORDER_ICONS, orderHref, OrderPill, sellerName, subjectTitle } from '@/features/sales';

/** A calendar's leaf. */
function DayLeaf({ when, isFaded }: { when: string; isFaded: boolean }): ReactNode {
  const [day, ...month] = useFormat().dayMonth(when).split(/\s/);
  return (
    <View style={[styles.leaf, isFaded && styles.faded]}>
      <Text variant="heading" color={isFaded ? 'mutedOnTint' : 'surface'} align="center">
        {day}
      </Text>
      <Text variant="caption" color={isFaded ? 'mutedOnTint' : 'mutedOnInk'} align="center" numberOfLines={1}>
        {month.join(' ')}
      </Text>
    </View>
  );
}

/** An order of either kind in a list, for a card. It opens the ticket or the reservation. */
export function OrderRow({ order, isPast = false }: { order: AnyOrder; isPast?: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { subject, startsAt } = order;
  const [when, what] =
    order.kind === 'booking'
      ? [format.timeRange(startsAt, order.trip.arriveAt), format.seats(order.seats)]
      : [format.time(startsAt), `${t('common.days', { count: order.days })} · ${format.town(order.city)}`];
  return (
    <Touchable onPress={() => router.push(orderHref(order))} style={styles.row}>
      <DayLeaf when={startsAt} isFaded={isPast} />
      <Stack gap="xs" grow>
        <Stack gap="none">
          <Text variant="control" weight="bold">
            {subjectTitle(subject, format)}
          </Text>
          <Text variant="label" color="mutedOnTint">
            {format.weekday(startsAt)} {when} · {what}
          </Text>
        </Stack>
        <Inline wrap>
          <OrderPill order={order} />
          {order.kind === 'booking' && order.trip.delayMin > 0 && !isPast && (
            <Pill
              tone="warning"
              label={t('ticket.delay.expected', { time: format.time(expectedDeparture(order.trip)) })}
            />
          )}
          {order.kind === 'booking' && order.soldDepartAt && !isPast && (
            <Pill tone="warning" label={t('journey.moved')} />
          )}
          <Inline gap="xs" style={styles.provider}>
            <Icon of={ORDER_ICONS[order.kind]} color="muted" size={14} />
            <Text variant="caption" color="muted">
              {sellerName(subject, format)}
            </Text>
          </Inline>
        </Inline>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  leaf: {
    minWidth: 52,
    padding: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
  faded: { backgroundColor: colors.divider },
  provider: { flexShrink: 1 },
});
