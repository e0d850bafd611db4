import type { TripChoices as Choices } from '@intercity/core/contract/journeys/offers';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { openResults, openSeats, type Flow } from '@/features/transport';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  choices: Choices;
  /** The order that the new booking is made from, or takes the place of. */
  flow: Flow;
  noteOf?: (trip: TripOffer) => ReactNode;
}

/** A few trips that open their seat maps, and the way to the whole search. */
export function TripChoices({ choices: { trips, ...search }, flow, noteOf }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { pax } = search;
  const arrivalOf = (trip: TripOffer): string => {
    const [departAt, arriveAt] = expectedTimes(trip);
    return dayOf(arriveAt) === dayOf(departAt)
      ? format.time(arriveAt)
      : `${format.weekday(arriveAt)} ${format.time(arriveAt)}`;
  };
  return (
    <Card gap="sm" style={styles.card}>
      {trips.length === 0 && <Text color="muted">{t('journey.offers.noTrip')}</Text>}
      {trips.map((trip) => (
        <Fragment key={trip.id}>
          <Touchable onPress={() => openSeats(trip.id, { ...flow, ...search })}>
            <Inline>
              <Stack gap="xs" grow>
                <Stack gap="none">
                  <Inline wrap justify="space-between" style={styles.line}>
                    <Text variant="strong" weight="bold">
                      {format.dayTime(expectedTimes(trip)[0])}
                    </Text>
                    <Text variant="strong" weight="bold" color="action">
                      {format.money(trip.totalMRU)}
                    </Text>
                  </Inline>
                  <Inline wrap justify="space-between" style={styles.line}>
                    <Text variant="label" color="muted">
                      {t('journey.offers.arrives', { time: arrivalOf(trip) })} · {format.company(trip.carrier)}
                    </Text>
                    <Text variant="label" color="muted">
                      {t('common.seats', { count: pax })}
                    </Text>
                  </Inline>
                </Stack>
                {noteOf?.(trip)}
              </Stack>
              <Icon of={ChevronRight} color="muted" size={18} mirror />
            </Inline>
          </Touchable>
          <Divider />
        </Fragment>
      ))}
      <Button
        small
        variant="link"
        label={t('journey.offers.allTrips')}
        onPress={() => openResults({ ...flow, ...search })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.sm }, line: { rowGap: space.none } });
