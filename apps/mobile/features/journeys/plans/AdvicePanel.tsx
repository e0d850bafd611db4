import type { Journey } from '@intercity/core/contract/journeys/journeys';
import { listReplacements } from '@intercity/core/contract/journeys/offers';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import { isLive, isSameLeg } from '@intercity/core/rules/journeys/journey';
import { clashes, type Advice } from '@intercity/core/rules/journeys/journey-advice';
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
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { markAdviceRead } from './read-advice';
import { TripChoices } from './TripChoices';
import { adviceTitle } from './wording';
import { CANCEL_CALLS } from './cancel-calls';

interface Props {
  journey: Journey;
  advice: Advice;
}

function Replacements({ journey, advice: { booking } }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const query = useApiQuery(listReplacements, { params: { id: booking.id } });
  const hasOtherSteps = journey.orders.some((order) => isLive(order) && !isSameLeg(journey.orders, order, booking));
  const fitOf = (trip: TripOffer): ReactNode => {
    const names = clashes(journey, booking, trip, now).map(({ order }) => subjectTitle(order.subject, format));
    if (names.length > 0)
      return <Pill tone="warning" label={t('journey.advice.clashes', { names: format.list(names) })} />;
    return hasOtherSteps && <Pill tone="success" label={t('journey.advice.fits')} />;
  };
  return (
    <Section title={t('journey.advice.alternatives')}>
      <QueryView query={query}>
        {(choices) => <TripChoices choices={choices} from={booking.id} noteOf={fitOf} />}
      </QueryView>
    </Section>
  );
}

/** What happened to one trip and to its money, what that upsets, and the other trips that could be taken. */
export function AdvicePanel({ journey, advice }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { cause, booking, effects } = advice;
  const key = adviceKey(advice);
  useEffect(() => markAdviceRead(key), [key]);

  const tone = cause === 'cancelled' ? 'danger' : 'warning';
  const message = t(`journey.advice.why.${cause}`, {
    carrier: booking.trip.carrier.name,
    when: format.dayTime(booking.startsAt),
    was: format.dayTime(booking.soldDepartAt ?? booking.startsAt),
    amount: format.money(booking.refundedMRU),
  });
  const others = journey.orders.filter((order) => isLive(order) && order.id !== booking.id);
  const hasStandIn = others.some((order) => isSameLeg(journey.orders, order, booking));
  return (
    <>
      <Banner tone={tone} title={adviceTitle(advice, t, format)} message={message}>
        {effects.length > 0 && (
          <Text weight="bold" tone={tone}>
            {t('journey.advice.affects', { count: effects.length })}
          </Text>
        )}
        {effects.map(({ order, kind }) => (
          <Text key={order.id} tone={tone}>
            •{' '}
            {t(`journey.advice.effect.${kind}`, {
              name: subjectTitle(order.subject, format),
              when: format.dayTime(kind === 'overrun' ? order.endsAt : order.startsAt),
            })}
          </Text>
        ))}
        {effects.length === 0 && others.length > 0 && (
          <Text weight="bold" tone={tone}>
            {t(hasStandIn ? 'journey.advice.twoTickets' : 'journey.advice.restHolds')}
          </Text>
        )}
      </Banner>
      {hasStandIn ? (
        <CancelOrder call={CANCEL_CALLS.booking} order={booking} />
      ) : (
        <Replacements journey={journey} advice={advice} />
      )}
    </>
  );
}
