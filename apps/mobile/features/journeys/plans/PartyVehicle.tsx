import { getPartyVehicle } from '@intercity/core/contract/journeys/offers';
import { searchTrips, type TripOffer } from '@intercity/core/contract/transport/search';
import { compareAmounts, shareOf, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { rentalDays } from '@intercity/core/rules/rental/rental';
import { roadBetween } from '@intercity/core/rules/roads';
import { MINUTES_PER_HOUR } from '@intercity/core/rules/time';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import { router } from 'expo-router';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type Glyph } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import type { TripSearch } from '@/features/transport';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

const LARGE_PARTY = 4;

interface Props {
  search: TripSearch;
  trips: readonly TripOffer[];
}

const lowestTotal = (trips: readonly TripOffer[], pax: number): Amount | undefined =>
  trips.flatMap((trip) => (hasRoom(trip, pax) ? trip.totalMRU : [])).sort(compareAmounts)[0];

function Price({ icon, label, lines }: { icon: Glyph; label: string; lines: string[] }): ReactNode {
  const [main, ...notes] = lines;
  return (
    <Stack role="group" aria-label={label} gap="none" style={styles.price}>
      <Inline gap="xs">
        <Icon of={icon} color="mutedOnTint" size={16} />
        <Text variant="label" weight="semibold" color="mutedOnTint">
          {label}
        </Text>
      </Inline>
      <Text variant="heading">{main}</Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" color="mutedOnTint">
          {note}
        </Text>
      ))}
    </Stack>
  );
}

/** For a large party, or when no trip has room: the cheapest vehicle with a driver, beside the cheapest seats. */
export function PartyVehicle({ search, trips }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { origin, dest, date, pax, children, from } = search;
  const returnDate = search.returnDate && (search.returnDate > date ? search.returnDate : date);
  const seatsOut = lowestTotal(trips, pax);
  const isWanted = pax >= LARGE_PARTY || !seatsOut;
  const offer = useApiQuery(getPartyVehicle, { query: { origin, dest, date, returnDate, pax } }, { enabled: isWanted })
    .data?.offer;
  const wayBack = { origin: dest, dest: origin, date: returnDate ?? date, pax, children };
  const tripsBack = useApiQuery(searchTrips, { query: wayBack }, { enabled: Boolean(offer && returnDate) }).data?.items;
  if (!isWanted || !offer || (returnDate && !tripsBack)) return null;

  const { vehicleId: id, start, end } = offer;
  const road = roadBetween(origin, dest);
  const perPerson = (amount: string): string[] =>
    pax > 1 ? [t('journey.party.perPerson', { amount: format.money(amount) })] : [];
  const seatsBack = returnDate ? lowestTotal(tripsBack ?? [], pax) : '0';
  const fares = seatsOut && seatsBack && sumAmounts([seatsOut, seatsBack]);
  const seats = fares
    ? [
        format.money(fares),
        t(returnDate ? 'journey.party.bothWays' : 'journey.party.oneWay'),
        ...perPerson(shareOf(fares, pax)),
      ]
    : [t('journey.party.noSeats'), t('journey.party.thatDay')];
  return (
    <Section title={t('journey.party.title')}>
      <Card>
        <Inline gap="md">
          <Photo id={offer.photo ?? undefined} style={styles.photo} />
          <Stack gap="none" grow>
            <Text variant="control" weight="bold">
              {offer.title}
            </Text>
            <Text variant="label" color="muted">
              {t('common.seats', { count: offer.seats })} ·{' '}
              {format.company({ name: offer.agencyName, nameAr: offer.agencyNameAr })}
            </Text>
          </Stack>
        </Inline>
        <Inline align="stretch" wrap>
          <Price icon={Bus} label={t('common.seats', { count: pax })} lines={seats} />
          <Price
            icon={CarFront}
            label={t('rental.withDriver')}
            lines={[
              format.money(offer.totalMRU),
              t('common.days', { count: rentalDays(offer) }),
              ...perPerson(offer.perPersonMRU),
            ]}
          />
        </Inline>
        <Text variant="label" color="muted">
          {t('journey.party.covers', {
            start: format.dayTime(start),
            end: format.dayTime(end),
            town: format.town(origin),
          })}
          {offer.extraKmMRU !== '0' && ` ${t('journey.party.extraKm', { amount: format.money(offer.extraKmMRU) })}`}
        </Text>
        <Text variant="label" weight="semibold" color="mutedOnTint">
          {t('journey.party.road', {
            town: format.town(dest),
            km: format.number(road.km),
            duration: format.duration(Math.ceil(road.minutes / MINUTES_PER_HOUR) * MINUTES_PER_HOUR),
          })}
        </Text>
        <Button
          small
          variant="secondary"
          label={t('journey.party.open')}
          onPress={() =>
            router.push({
              pathname: '/traveller/vehicles/[id]',
              params: { id, start, end, withDriver: 'true', destination: dest, from },
            })
          }
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: 84, height: 56, borderRadius: radius.small },
  price: {
    flexGrow: 1,
    minWidth: '44%',
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
});
