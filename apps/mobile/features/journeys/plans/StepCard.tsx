import type { Booking } from '@intercity/core/contract/transport/bookings';
import type { AnyOrder, NextLeg } from '@intercity/core/contract/journeys/journeys';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import { isLive } from '@intercity/core/rules/journeys/journey';
import type { Effect } from '@intercity/core/rules/journeys/clashes';
import { lineAmount } from '@intercity/core/rules/money';
import { dayOf, type Instant } from '@intercity/core/rules/time';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { orderHref, OrderPill, sellerName, subjectTitle } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { nextLegHref } from './hrefs';
import { useForgetNextLeg } from './queries';

type Leg = Pick<Booking['trip'], 'originCity' | 'destCity' | 'departAt' | 'arriveAt'>;

type End = readonly [at: Instant, place: string];

function Times({ from, to, isOff }: { from: End; to: End; isOff: boolean }): ReactNode {
  const format = useFormat();
  const color = isOff ? 'muted' : 'ink';
  return (
    <Stack gap="xs">
      {[from, to].map(([at, place]) => (
        <Inline key={at} gap="md" align="baseline">
          <Text variant="heading" color={color} style={[styles.time, isOff && styles.struck]}>
            {format.time(at)}
          </Text>
          <Inline grow wrap align="baseline" style={styles.place}>
            <Text variant="control" color={color}>
              {place}
            </Text>
            {dayOf(at) !== dayOf(from[0]) && (
              <Text variant="label" color="muted">
                {format.dayMonth(at)}
              </Text>
            )}
          </Inline>
        </Inline>
      ))}
    </Stack>
  );
}

function LegTimes({ leg, isOff }: { leg: Leg; isOff: boolean }): ReactNode {
  const { town } = useFormat();
  return <Times from={[leg.departAt, town(leg.originCity)]} to={[leg.arriveAt, town(leg.destCity)]} isOff={isOff} />;
}

function BookingStep({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { trip, soldDepartAt } = booking;
  const [departAt, arriveAt] = expectedTimes(trip);
  const wasAt = soldDepartAt ?? (trip.delayMin > 0 ? trip.departAt : null);
  return (
    <>
      <LegTimes leg={{ ...trip, departAt, arriveAt }} isOff={!isLive(booking)} />
      <Text variant="label" color="muted">
        {format.company(trip.carrier)} · {format.seats(booking.seats)}
      </Text>
      {wasAt && isLive(booking) && (
        <Pill tone="warning" label={t('journey.movedFrom', { when: format.dayTime(wasAt) })} />
      )}
    </>
  );
}

function RentalStep({ rental }: { rental: Rental }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Inline gap="md">
        <Stack gap="none" grow>
          <Text variant="control" weight="bold" color={isLive(rental) ? 'ink' : 'muted'}>
            {subjectTitle(rental.subject, format)}
          </Text>
          <Text variant="label" color="muted">
            {t('common.days', { count: rental.days })} ·{' '}
            {t(rental.withDriver ? 'rental.withDriver' : 'rental.withoutDriver')}
          </Text>
        </Stack>
        <Photo id={rental.vehicle.photos[0]} style={styles.photo} />
      </Inline>
      <Times
        from={[rental.start, t('journey.collect')]}
        to={[rental.end, t('journey.giveBack')]}
        isOff={!isLive(rental)}
      />
      <Text variant="label" color="muted">
        {sellerName(rental.subject, format)} · {format.town(rental.city)}
      </Text>
    </>
  );
}

export function StepCard({ order, effect }: { order: AnyOrder; effect: Effect | undefined }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isRefunded = order.refundedMRU !== '0' && !isLive(order);
  return (
    <Card gap="sm" onPress={() => router.push(orderHref(order))}>
      {order.kind === 'booking' ? <BookingStep booking={order} /> : <RentalStep rental={order} />}
      {effect && <Pill tone="warning" icon={TriangleAlert} label={t(`journey.effect.${effect.kind}`)} />}
      <Divider />
      <Inline justify="space-between" wrap>
        <OrderPill order={order} />
        <Text variant={isRefunded ? 'label' : 'strong'} color={isRefunded ? 'muted' : 'ink'}>
          {isRefunded ? t('journey.refund', { amount: format.money(order.refundedMRU) }) : format.money(order.totalMRU)}
        </Text>
      </Inline>
    </Card>
  );
}

export function NextLegCard({ leg }: { leg: NextLeg }): ReactNode {
  const t = useT();
  const format = useFormat();
  const forget = useForgetNextLeg();
  const isBookable = leg.isOnSale && (leg.problem ?? 'moved') === 'moved';
  return (
    <Card gap="sm" style={styles.unbooked}>
      <LegTimes leg={leg} isOff={!isBookable} />
      <Text variant="label" color="muted">
        {format.company({ name: leg.carrierName, nameAr: leg.carrierNameAr })} ·{' '}
        {format.money(lineAmount(leg.fareMRU, leg.pax))}
      </Text>
      <Pill tone="warning" label={t(`journey.nextLeg.${leg.problem ?? 'unbooked'}`)} />
      {isBookable && <Button small label={t('journey.nextLeg.action')} onPress={() => router.push(nextLegHref(leg))} />}
      <ErrorBanner error={forget.error} />
      <Button
        small
        variant="link"
        label={t('journey.nextLeg.forget')}
        busy={forget.isPending}
        onPress={() => forget.mutate({ params: { id: leg.afterOrderId } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  place: { rowGap: space.none },
  struck: { textDecorationLine: 'line-through' },
  photo: { width: 84, height: 56, borderRadius: radius.small },
  unbooked: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
});
