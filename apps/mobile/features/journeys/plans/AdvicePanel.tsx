import type { Journey } from '@intercity/core/contract/journeys/journeys';
import { listReplacements } from '@intercity/core/contract/journeys/offers';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import { clashes } from '@intercity/core/rules/journeys/clashes';
import { hasStandIn, isLive, isSameLeg } from '@intercity/core/rules/journeys/journey';
import type { Advice } from '@intercity/core/rules/journeys/journey-advice';
import { adviceKey } from '@intercity/core/rules/journeys/urgent-needs';
import { useEffect, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Pill } from '@/components/Pill';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { CancelOrder, subjectTitle } from '@/features/sales';
import { useApiQuery } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { markAdviceRead } from './read-advice';
import { searchInPlaceOf } from './rebooking';
import { TripChoices } from './TripChoices';
import { adviceTitle, sayEffect } from './wording';
import { CANCEL_CALLS } from './cancel-calls';

interface Props {
  journey: Journey;
  advice: Advice;
}

/** Other trips for one leg. */
export function Replacements({ journey, booking }: { journey: Journey; booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const query = useApiQuery(listReplacements, { params: { id: booking.id } });
  const flow = searchInPlaceOf(booking, now);
  const hasOtherSteps = journey.orders.some((order) => isLive(order) && !isSameLeg(journey.orders, order, booking));
  const fitOf = (trip: TripOffer): ReactNode => {
    const names = clashes(journey, booking, trip, now).map(({ order }) => subjectTitle(order.subject, format));
    if (names.length > 0)
      return <Pill tone="warning" label={t('journey.advice.clashes', { names: format.list(names) })} />;
    return hasOtherSteps && <Pill tone="success" label={t('journey.advice.fits')} />;
  };
  return (
    <Section title={t('journey.advice.alternatives')}>
      <Text variant="label" color="muted">
        {[
          subjectTitle(booking.subject, format),
          isLive(booking) && t(flow.replaces ? 'journey.advice.inPlace' : 'journey.advice.inAddition'),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <QueryView query={query}>{(choices) => <TripChoices choices={choices} flow={flow} noteOf={fitOf} />}</QueryView>
    </Section>
  );
}

/** What happened to one trip and to its money, and what that upsets. */
export function AdvicePanel({ journey, advice }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { cause, booking, effects } = advice;
  const key = adviceKey(advice);
  useEffect(() => markAdviceRead(key), [key]);

  const tone = cause === 'cancelled' ? 'danger' : 'warning';
  const message = t(`journey.advice.why.${cause}`, {
    carrier: format.company(booking.trip.carrier),
    arrival: format.dayTime(booking.endsAt),
    when: format.dayTime(booking.startsAt),
    was: format.dayTime(booking.soldDepartAt ?? booking.startsAt),
    amount: format.money(booking.refundedMRU),
  });
  const others = journey.orders.filter((order) => isLive(order) && order.id !== booking.id);
  const isDoubled = hasStandIn(journey, booking);
  return (
    <>
      <Banner tone={tone} title={adviceTitle(advice, t, format)} message={message}>
        {effects.length > 0 && (
          <Text weight="bold" tone={tone}>
            {t('journey.advice.affects', { count: effects.length })}
          </Text>
        )}
        {effects.map((effect) => (
          <Text key={effect.order.id} tone={tone}>
            • {sayEffect(effect, t, format)}
          </Text>
        ))}
        {effects.length === 0 && others.length > 0 && (
          <Text weight="bold" tone={tone}>
            {t(isDoubled ? 'journey.advice.twoTickets' : 'journey.advice.restHolds')}
          </Text>
        )}
      </Banner>
      {isDoubled && <CancelOrder call={CANCEL_CALLS.booking} order={booking} />}
    </>
  );
}
