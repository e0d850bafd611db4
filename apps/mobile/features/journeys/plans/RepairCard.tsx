import type { Journey } from '@intercity/core/contract/journeys/journeys';
import type { Repair, RepairStep } from '@intercity/core/contract/journeys/offers';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import { expectedStart, isBooking, isLive } from '@intercity/core/rules/journeys/journey';
import { bookedParty } from '@intercity/core/rules/transport/changes';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { checkoutHref, subjectTitle } from '@/features/sales';
import { legOf, openResults } from '@/features/transport';
import { serverNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useHoldLegs, useRepair } from './queries';
import { searchInPlaceOf } from './rebooking';

function Change({ booking, trip, isChange }: RepairStep & { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [departAt, arriveAt] = expectedTimes(trip);
  const fate = isChange ? 'changed' : isLive(booking) ? 'lost' : 'refunded';
  return (
    <Stack gap="none">
      <Inline>
        <Text variant="control" weight="bold" grow>
          {subjectTitle(booking.subject, format)}
        </Text>
        <Button
          small
          variant="link"
          label={t('journey.repair.another')}
          onPress={() => openResults(searchInPlaceOf(booking, serverNow()))}
        />
      </Inline>
      <Text variant="strong" color="action">
        {format.day(departAt)} · {format.timeRange(departAt, arriveAt)}
      </Text>
      <Text variant="label" color="mutedOnTint">
        {format.company(trip.carrier)} · {format.money(trip.totalMRU)}
      </Text>
      <Text variant="label" color="muted" tone={fate === 'lost' ? 'warning' : undefined}>
        {t(`journey.repair.old.${fate}`, { when: format.dayTime(expectedStart(booking)) })}
      </Text>
    </Stack>
  );
}

function Proposal({
  journey: { orders },
  repair,
  hold,
}: {
  journey: Journey;
  repair: Repair;
  hold: ReturnType<typeof useHoldLegs>;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const changes = repair.steps.flatMap((step) =>
    orders
      .filter(isBooking)
      .filter(({ id }) => id === step.bookingId)
      .map((booking) => ({ ...step, booking })),
  );
  const legs = changes.map(({ booking, trip, isChange }) => ({
    ...legOf(booking),
    ...bookedParty(booking),
    tripId: trip.id,
    fromOrderId: booking.id,
    replaces: isChange ? booking.id : null,
  }));
  const shortened = orders
    .filter(({ id }) => repair.shortenedIds.includes(id))
    .map(({ subject }) => subjectTitle(subject, format));
  return (
    <Section title={t('journey.repair.title')}>
      <Card gap="sm">
        {changes.map((change) => (
          <Fragment key={change.bookingId}>
            <Change {...change} />
            <Divider />
          </Fragment>
        ))}
        {shortened.length > 0 && (
          <Banner tone="warning" message={t('journey.repair.shortened', { names: format.list(shortened) })} />
        )}
        {repair.refundMRU !== '0' && (
          <KeyValue label={t('journey.rest.total')} value={format.money(repair.refundMRU)} />
        )}
        <KeyValue strong label={t('journey.repair.due')} value={format.money(repair.dueMRU)} />
        <Button
          label={t('journey.repair.action')}
          busy={hold.isPending}
          disabled={!isOnline || changes.length < repair.steps.length}
          onPress={() => hold.mutate({ body: { legs } })}
        />
        <Text variant="caption" color="muted" align="center">
          {t('journey.repair.safe')}
        </Text>
      </Card>
    </Section>
  );
}

/** The new tickets that make a journey whole, held together by one tap. Without any, the advice lists single trips. */
export function RepairCard({ journey }: { journey: Journey }): ReactNode {
  const repair = useRepair(journey.id).data?.repair;
  const hold = useHoldLegs(({ id }) => router.push(checkoutHref(id)));
  return (
    <>
      {repair && <Proposal journey={journey} repair={repair} hold={hold} />}
      <ErrorBanner error={hold.error} />
    </>
  );
}
