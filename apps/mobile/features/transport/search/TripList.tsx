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
import { Empty } from '@/components/Empty';
import { Inline, Stack, Strip } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { openSeats, type Party } from './links';
import { useOnTimePercents } from './Punctuality';
import { TripCard } from './TripCard';
import { TripFilterSheet, useFilterOptions } from './TripFilterSheet';

const CARDS_IN_VIEW = 4;

export interface ListView {
  sort: TripSort;
  filters: TripFilters;
}

interface Props {
  trips: readonly TripOffer[];
  party: Party;
  view: ListView;
  onViewChange: (view: ListView) => void;
  picked: readonly string[];
  onPick: (tripId: string) => void;
}

/** A day's trips, sorted and filtered on the phone. */
export function TripList({ trips, party, view, onViewChange, picked, onPick }: Props): ReactNode {
  const t = useT();
  const [isFiltering, setFiltering] = useState(false);
  // A carrier chosen on another day may not run on this one, where it could not be unticked.
  const carrier = view.filters.carrier.filter((id) => trips.some((trip) => trip.carrier.id === id));
  const filters = { ...view.filters, carrier };
  const setFilters = (changed: TripFilters): void => onViewChange({ ...view, filters: changed });
  const active = useFilterOptions(trips, filters).filter((option) => isChosen(filters, option));
  const shown = sortTrips(filterTrips(trips, filters), view.sort, party.pax);
  // The cards below the fold are drawn just after those in view.
  const drawnCount = useDeferredValue(Infinity, CARDS_IN_VIEW);
  const badges = tripBadges(shown, party.pax);
  const onTimePercents = useOnTimePercents(trips);

  return (
    <Stack gap="sm">
      <Segmented
        label={t('search.sortBy')}
        options={TRIP_SORTS.map((value) => ({ value, label: t(`search.sorts.${value}`) }))}
        value={view.sort}
        onChange={(sort) => onViewChange({ ...view, sort })}
      />
      <Inline>
        <Text aria-live="polite" variant="strong" grow>
          {t('search.trips', { count: shown.length })}
          {active.length > 0 && <Text color="muted"> {t('search.outOf', { total: trips.length })}</Text>}
        </Text>
        <Chip
          icon={SlidersHorizontal}
          label={t('search.filters.title')}
          count={active.length || undefined}
          onPress={() => setFiltering(true)}
        />
      </Inline>
      {active.length > 0 && (
        <Strip>
          {active.map((option) => (
            <Chip
              removable
              key={option.value}
              label={option.label}
              onPress={() => setFilters(toggleFilter(filters, option))}
            />
          ))}
        </Strip>
      )}
      {shown.length === 0 && (
        <Empty
          icon={FunnelX}
          title={t('search.filters.nothing')}
          action={{ label: t('search.filters.clear'), onPress: () => setFilters(NO_TRIP_FILTERS) }}
        />
      )}
      <Stack>
        {shown.slice(0, drawnCount).map((trip) => (
          <TripCard
            key={trip.id}
            trip={trip}
            pax={party.pax}
            badges={badges.get(trip.id)}
            onTimePercent={onTimePercents.get(trip.carrier.id) ?? null}
            comparison={
              trips.length > 1 ? { isPicked: picked.includes(trip.id), toggle: () => onPick(trip.id) } : undefined
            }
            onPress={() => openSeats(trip.id, party)}
          />
        ))}
      </Stack>
      {isFiltering && (
        <TripFilterSheet trips={trips} filters={filters} onChange={setFilters} onClose={() => setFiltering(false)} />
      )}
    </Stack>
  );
}
