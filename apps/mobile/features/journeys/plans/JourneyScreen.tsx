import { getJourney, type Journey } from '@intercity/core/contract/journeys/journeys';
import { isLive, journeyTotals } from '@intercity/core/rules/journeys/journey';
import { journeyAdvice, lostRentals } from '@intercity/core/rules/journeys/journey-advice';
import { orderToComplete } from '@intercity/core/rules/journeys/journey-gaps';
import { openLegs } from '@intercity/core/rules/journeys/repair';
import { router, useLocalSearchParams } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { Hero } from '@/components/Hero';
import { Inline, Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { PayOrder } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useApiQuery } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { AdvicePanel, Replacements } from './AdvicePanel';
import { CancelTheRest } from './CancelTheRest';
import { LostRental } from './LostRental';
import { OrderOffers } from './OrderOffers';
import { RepairCard } from './RepairCard';
import { Timeline } from './Timeline';
import { journeySummary, journeyTitle } from './wording';

const POLL_MS = 15_000;

function Overview({ journey }: { journey: Journey }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { totalMRU, toPayMRU, refundedMRU } = journeyTotals(journey);
  const notes = [
    toPayMRU !== '0' && t('journey.toPay', { amount: format.money(toPayMRU) }),
    refundedMRU !== '0' && t('journey.afterRefund', { amount: format.money(refundedMRU) }),
    journey.nextLeg && t('journey.nextLeg.notCounted'),
  ].filter((note) => typeof note === 'string');
  return (
    <Hero lead={journeySummary(journey, t, format)} title={journeyTitle(journey, t, format)}>
      <Stack gap="none">
        <Inline justify="space-between" align="baseline" wrap>
          <Text color="mutedOnInk">{t('journey.total')}</Text>
          <Text variant="title" color="surface">
            {format.money(totalMRU)}
          </Text>
        </Inline>
        {notes.map((note) => (
          <Text key={note} variant="label" color="mutedOnInk" align="end">
            {note}
          </Text>
        ))}
      </Stack>
    </Hero>
  );
}

function Steps({ journey }: { journey: Journey }): ReactNode {
  const t = useT();
  const now = useNow();
  const advice = journeyAdvice(journey, now);
  const upset = advice.flatMap(({ booking, effects }) => [
    booking,
    ...effects.flatMap(({ order, kind }) => (kind === 'stranded' ? [] : order)),
  ]);
  const isBroken = advice.some(({ cause, effects }) => cause === 'cancelled' || effects.length > 0);
  const offered = orderToComplete(journey);
  return (
    <>
      <Overview journey={journey} />
      {lostRentals(journey, now).map((rental) => (
        <LostRental key={rental.id} rental={rental} />
      ))}
      {advice.map((piece) => (
        <AdvicePanel key={piece.booking.id} journey={journey} advice={piece} />
      ))}
      {isBroken && <RepairCard journey={journey} />}
      {openLegs(journey, now)
        .filter((leg) => upset.includes(leg))
        .map((leg) => (
          <Replacements key={leg.id} journey={journey} booking={leg} />
        ))}
      {advice.length > 0 && <CancelTheRest orders={journey.orders.filter(isLive)} />}
      <Section title={t('journey.timeline')}>
        <Timeline journey={journey} effects={advice.flatMap(({ effects }) => effects)} />
      </Section>
      {!isBroken && offered && <OrderOffers order={offered} />}
    </>
  );
}

export function JourneyScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getJourney, { params: { id } }, { keep: true, poll: POLL_MS, follows: ['orders'] });
  const unpaid = query.data?.orders.find(({ status }) => status === 'pending_payment');
  const empty = (
    <Empty
      icon={Route}
      title={t('journey.empty')}
      action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/traveller') }}
    />
  );
  return (
    <Screen title={t('journey.title')} footer={unpaid && <PayOrder order={unpaid} />} onRefresh={reloadScreen}>
      <QueryView query={query} empty={empty} isEmpty={({ orders }) => orders.length === 0}>
        {(journey) => <Steps journey={journey} />}
      </QueryView>
    </Screen>
  );
}
