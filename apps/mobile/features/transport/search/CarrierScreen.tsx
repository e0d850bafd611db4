import type { CarrierPage } from '@intercity/core/contract/transport/carriers';
import { dayOf } from '@intercity/core/rules/time';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { CallRow, CommentCard } from '@/features/sales';
import { reloadScreen } from '@/lib/api/cache';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { RatingBreakdown, RecordFigures } from './CarrierFigures';
import { useDayName } from './day-name';
import { openResults } from './links';
import { useCarrier, useCarrierReviews } from './queries';
import { readTravellers, type Travellers } from './trip-search';

const ROUTES_AT_FIRST = 4;

function Reviews({ carrierId }: { carrierId: string }): ReactNode {
  const t = useT();
  const reviews = useCarrierReviews(carrierId);
  return (
    <PagedList query={reviews} empty={<Text color="muted">{t('search.carrier.noComments')}</Text>}>
      {(comment) => <CommentCard comment={comment} />}
    </PagedList>
  );
}

interface Props {
  carrier: CarrierPage;
  travellers: Travellers;
}

function Routes({ carrier: { routes }, travellers }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const dayName = useDayName();
  const [isWhole, setWhole] = useState(routes.length <= ROUTES_AT_FIRST);
  if (routes.length === 0) return <Text color="muted">{t('search.carrier.noRoutes')}</Text>;
  return (
    <Card gap="sm">
      {routes
        .slice(0, isWhole ? undefined : ROUTES_AT_FIRST)
        .map(({ originCity, destCity, via, nextDepartAt, lowestFareMRU }) => (
          <Row
            flat
            key={originCity + destCity}
            title={format.route(originCity, destCity)}
            subtitle={[
              `${dayName(dayOf(nextDepartAt))} ${format.time(nextDepartAt)} · ${t('search.fromFare', { fare: format.money(lowestFareMRU) })}`,
              ...(via.length > 0 ? [t('search.carrier.via', { towns: format.list(via.map(format.town)) })] : []),
            ].join('\n')}
            onPress={() =>
              openResults({ ...travellers, origin: originCity, dest: destCity, date: dayOf(nextDepartAt) })
            }
          />
        ))}
      {!isWhole && <Button variant="link" small label={t('search.carrier.allRoutes')} onPress={() => setWhole(true)} />}
    </Card>
  );
}

function Carrier({ carrier, travellers }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Hero>
        <Inline gap="md">
          <Logo of={carrier} size={56} />
          <Stack gap="none" grow>
            <Text role="heading" variant="title" color="surface">
              {format.company(carrier)}
            </Text>
            <Text variant="label" color="mutedOnInk">
              {t('search.carrier.basedIn', { town: format.town(carrier.city) })}
            </Text>
          </Stack>
        </Inline>
        <RecordFigures record={carrier.record} />
      </Hero>
      <Section title={t('search.carrier.reviews')}>
        {carrier.ratingCount > 0 && <RatingBreakdown carrier={carrier} />}
        <Reviews carrierId={carrier.id} />
      </Section>
      <Section title={t('search.carrier.routes')}>
        <Routes carrier={carrier} travellers={travellers} />
      </Section>
      <Section title={t('search.carrier.offices')}>
        <Card gap="sm">
          <CallRow flat name={format.company(carrier)} phone={carrier.phone} />
          {carrier.offices.map(({ city, address }) => (
            <Row
              flat
              key={city + address}
              icon={MapPin}
              title={format.town(city)}
              subtitle={format.place(carrier, address)}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

export function CarrierScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const travellers = readTravellers(params);
  const query = useCarrier(params.id, travellers);
  return (
    <Screen onRefresh={reloadScreen}>
      <QueryView query={query}>{(carrier) => <Carrier carrier={carrier} travellers={travellers} />}</QueryView>
    </Screen>
  );
}
