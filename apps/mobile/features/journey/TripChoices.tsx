import type { TripChoices as Choices } from '@intercity/core/contract/offers';
import type { TripOffer } from '@intercity/core/contract/trip-search';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openResults, openSeats } from '@/features/search/links';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  choices: Choices;
  /** The order that the new booking is made from. */
  from: string;
  noteOf?: (trip: TripOffer) => ReactNode;
}

/** A few trips that open their seat maps, and the way to the whole search. */
export function TripChoices({ choices: { trips, ...search }, from, noteOf }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { pax } = search;
  return (
    <Card gap="sm">
      {trips.length === 0 && <Text color="muted">{t('journey.offers.noTrip')}</Text>}
      {trips.map((trip) => (
        <Fragment key={trip.id}>
          <Touchable onPress={() => openSeats(trip.id, { pax, from })}>
            <Stack gap="xs">
              <Inline>
                <Stack gap="none" grow>
                  <Text variant="control" weight="bold">
                    {format.timeRange(trip.departAt, trip.arriveAt)}
                  </Text>
                  <Text variant="label" color="muted">
                    {format.day(trip.departAt)} · {trip.carrier.name}
                  </Text>
                </Stack>
                <Stack gap="none">
                  <Text variant="control" weight="bold" align="end">
                    {format.money(trip.totalMRU)}
                  </Text>
                  <Text variant="caption" color="muted" align="end">
                    {t('common.seats', { count: pax })}
                  </Text>
                </Stack>
                <Icon of={ChevronRight} color="muted" size={18} mirror />
              </Inline>
              {noteOf?.(trip)}
            </Stack>
          </Touchable>
          <Divider />
        </Fragment>
      ))}
      <Button
        small
        variant="link"
        label={t('journey.offers.allTrips')}
        onPress={() => openResults({ ...search, from })}
      />
    </Card>
  );
}
