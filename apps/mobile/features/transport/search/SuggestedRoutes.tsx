import type { SuggestedRoute } from '@intercity/core/contract/transport/search';
import History from 'lucide-react-native/icons/history';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Strip } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SkeletonCards } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { changePlan, usePlan } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useDayName } from './day-name';
import { openResults } from './links';
import { useSuggestedRoutes } from './queries';
import { rememberRoute, useSearchedRoutes } from './searched-routes';
import { plannedParty, plannedReturn } from './trip-search';

const USUAL_ORIGIN = 'nouakchott';

/** Shortcuts, each to the first day that has room. When they fail to load, the form above does the same job. */
export function SuggestedRoutes(): ReactNode {
  const t = useT();
  const format = useFormat();
  const dayName = useDayName();
  const isOnline = useOnline();
  const plan = usePlan();
  const { origin, day } = plan;
  const party = plannedParty(plan);
  // A search changes both as it leaves this screen, which then need not ask again until it is back in view.
  const searched = useDeferredValue(useSearchedRoutes().join(','));
  const from = useDeferredValue(origin ?? USUAL_ORIGIN);
  const { data, isLoading } = useSuggestedRoutes({
    origin: from,
    date: day,
    pax: party.pax,
    searched,
  });
  if (!data) return isLoading && <SkeletonCards count={1} />;

  const open = ({ originCity, destCity, date }: SuggestedRoute): void => {
    changePlan({ origin: originCity, destination: destCity });
    rememberRoute(originCity, destCity);
    const firstDay = date && date > day ? date : day;
    openResults({
      origin: originCity,
      dest: destCity,
      date: firstDay,
      ...party,
      returnDate: plannedReturn(plan, firstDay),
    });
  };
  const fareOf = ({ lowestFareMRU }: SuggestedRoute): string =>
    lowestFareMRU ? t('search.fromFare', { fare: format.money(lowestFareMRU) }) : '';
  const [firstPopular] = data.popular;

  return (
    <>
      {data.recent.length > 0 && (
        <Section title={t('search.recent')}>
          <Card gap="xs" style={styles.recent}>
            {data.recent.map((route) => (
              <Row
                flat
                key={route.originCity + route.destCity}
                icon={History}
                title={format.route(route.originCity, route.destCity)}
                subtitle={route.date ? `${dayName(route.date)} · ${fareOf(route)}` : t('search.seeOptions')}
                disabled={!isOnline}
                onPress={() => open(route)}
              />
            ))}
          </Card>
        </Section>
      )}
      {firstPopular && (
        <Section title={t('search.popular', { town: format.town(firstPopular.originCity) })}>
          <Strip>
            {data.popular.map((route) => (
              <Touchable key={route.destCity} disabled={!isOnline} onPress={() => open(route)} style={styles.tile}>
                <Text variant="strong">{format.town(route.destCity)}</Text>
                <Text variant="label" color="muted">
                  {dayName(route.date ?? day)}
                </Text>
                <Text variant="label" weight="semibold" color="action">
                  {fareOf(route)}
                </Text>
              </Touchable>
            ))}
          </Strip>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recent: { paddingVertical: space.sm },
  tile: {
    minWidth: 128,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
