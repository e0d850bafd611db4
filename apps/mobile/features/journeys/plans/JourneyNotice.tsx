import { hasSeveralSteps } from '@intercity/core/rules/journeys/journey';
import { journeyAdvice } from '@intercity/core/rules/journeys/journey-advice';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { NeedCard } from './NeedCard';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { useJourneyOf } from './agenda';
import { journeyHref } from './hrefs';
import { JourneyRow } from './JourneyRow';

/** For the top of a ticket or a reservation: a change that concerns this order, or the second leg that follows it. */
export function JourneyNotice({ orderId }: { orderId: string }): ReactNode {
  const journey = useJourneyOf(orderId);
  const t = useT();
  const now = useNow();
  if (!journey) return null;
  const advice = journeyAdvice(journey, now).find(
    ({ booking, effects }) => booking.id === orderId || effects.some(({ order }) => order.id === orderId),
  );
  // A cancelled ticket already says what happened to it.
  if (advice?.cause === 'cancelled' && advice.booking.id === orderId)
    return (
      <Row
        icon={Route}
        tone="warning"
        title={t('journey.advice.open')}
        subtitle={
          advice.effects.length > 0
            ? t('journey.advice.affects', { count: advice.effects.length })
            : t('journey.advice.alternatives')
        }
        onPress={() => router.push(journeyHref(journey.id))}
      />
    );
  if (advice) return <NeedCard urgent={{ need: 'rearrange', journey, advice }} />;
  const leg = journey.nextLeg;
  return leg?.afterOrderId === orderId ? <NeedCard urgent={{ need: 'next_leg', journey, leg }} /> : null;
}

/** The way from an order to its journey, where it has one. */
export function OrderJourneyRow({ orderId }: { orderId: string }): ReactNode {
  const journey = useJourneyOf(orderId);
  return journey && hasSeveralSteps(journey) ? <JourneyRow journey={journey} /> : null;
}
