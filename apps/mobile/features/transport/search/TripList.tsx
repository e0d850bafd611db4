import { TRIP_SORTS, type TripOffer, type TripSort } from '@intercity/core/contract/transport/search';
import {
  filterTrips,
  isChosen,
  NO_TRIP_FILTERS,
  toggleFilter,
  type TripFilters,
} from '@intercity/core/rules/transport/trip-filters';
import { sortTrips, tripBadges } from '@intercity/core/rules/transport/trip-ranking';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import type { ComparePicks } from '@/components/ComparePicks';
import { Empty } from '@/components/Empty';
import { IconButton } from '@/components/IconButton';
import { Inline, Stack } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { useOnTimePercents } from './queries';
import type { TripSearch } from './trip-search';
import { TripCard } from './TripCard';
import { TripDetailsSheet } from './TripDetailsSheet';
import { TripFilterSheet, useFilterOptions } from './TripFilterSheet';

const CARDS_IN_VIEW = 4;

export interface ListView {
  sort: TripSort;
  filters: TripFilters;
}

interface Props {
  trips: readonly TripOffer[];
  search: TripSearch;
  view: ListView;
  onViewChange: (view: ListView) => void;
  picks: ComparePicks;
  onChoose: (trip: TripOffer) => void;
}

/** A day's trips, sorted and filtered on the phone. */
export function TripList({ trips, search, view, onViewChange, picks, onChoose }: Props): ReactNode {
  const t = useT();
  const [isFiltering, setFiltering] = useState(false);
  const [detailedId, setDetailedId] = useState<string | null>(null);
  const detailed = trips.find(({ id }) => id === detailedId);
  // A carrier chosen on another day may not run on this one, where it could not be unticked.
  const carrier = view.filters.carrier.filter((id) => trips.some((trip) => trip.carrier.id === id));
  const filters = { ...view.filters, carrier };
  const setFilters = (changed: TripFilters): void => onViewChange({ ...view, filters: changed });
  const active = useFilterOptions(trips, filters).filter((option) => isChosen(filters, option));
  const shown = sortTrips(filterTrips(trips, filters), view.sort, search.pax);
  // The cards below the fold are drawn just after those in view.
  const drawnCount = useDeferredValue(Infinity, CARDS_IN_VIEW);
  const badges = tripBadges(shown, search.pax);
  const onTimePercents = useOnTimePercents(trips);

  return (
    <Stack gap="sm">
      <Inline>
        <Stack grow>
          <Segmented
            label={t('search.sortBy')}
            options={TRIP_SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
            value={view.sort}
            onChange={(sort) => onViewChange({ ...view, sort })}
          />
        </Stack>
        <IconButton
          icon={SlidersHorizontal}
          label={t('search.filters.title')}
          badge={active.length}
          onPress={() => setFiltering(true)}
        />
      </Inline>
      {active.length > 0 && (
        <Inline wrap style={{ rowGap: 0 }}>
          <Text aria-live="polite" variant="strong">
            {t('search.trips', { count: shown.length })}
            <Text color="muted"> {t('search.outOf', { total: trips.length })}</Text>
          </Text>
          {active.map((option) => (
            <Chip
              removable
              key={option.value}
              label={option.label}
              onPress={() => setFilters(toggleFilter(filters, option))}
            />
          ))}
        </Inline>
      )}
      {shown.length === 0 && (
        <Empty
          icon={FunnelX}
          title={t('search.filters.nothing')}
          action={{ label: t('search.filters.clear'), onPress: () => setFilters(NO_TRIP_FILTERS) }}
        />
      )}
      <Stack gap="sm">
        {shown.slice(0, drawnCount).map((trip) => (
          <TripCard
            key={trip.id}
            trip={trip}
            search={search}
            badges={badges.get(trip.id)}
            onTimePercent={onTimePercents.get(trip.carrier.id) ?? null}
            picks={trips.length > 1 ? picks : undefined}
            onChoose={() => onChoose(trip)}
            onDetails={() => setDetailedId(trip.id)}
          />
        ))}
      </Stack>
      {detailed && (
        <TripDetailsSheet
          trip={detailed}
          travellers={search}
          onChoose={() => onChoose(detailed)}
          onClose={() => setDetailedId(null)}
        />
      )}
      {isFiltering && (
        <TripFilterSheet trips={trips} filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Stack>
  );
}
