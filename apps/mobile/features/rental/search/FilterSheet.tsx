import type { VehicleResults } from '@intercity/core/contract/rental/search';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Divider, Inline } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useT } from '@/lib/i18n/language';
import { FilterGroup, type Filtering } from './FilterGroup';
import { NameFilters } from './NameFilters';
import { PriceRange } from './PriceRange';
import { TermFilters } from './TermFilters';
import { activeFilters, clearFilters, type RouteSearch } from './route-search';
import { TYPE_ICONS } from '../vehicle/vehicle-icons';

interface Props {
  search: RouteSearch;
  query: UseInfiniteQueryResult<VehicleResults>;
  onClose: () => void;
}

function Filters({ search, ...filtering }: Filtering & { search: RouteSearch }): ReactNode {
  return (
    <>
      <FilterGroup {...filtering} name="type" columns={4} icons={TYPE_ICONS} />
      <FilterGroup {...filtering} name="withDriver" columns={2} />
      <Divider />
      <TermFilters {...filtering} search={search} />
      <Divider />
      <NameFilters {...filtering} />
      <Divider />
      <PriceRange chosen={filtering.chosen} />
      <FilterGroup {...filtering} name="maxPrice" columns={3} />
      <FilterGroup {...filtering} name="maxDeposit" columns={3} />
      <Divider />
      <FilterGroup {...filtering} name="transmission" columns={2} />
      <FilterGroup {...filtering} name="fuel" columns={2} />
      <FilterGroup {...filtering} name="minSeats" columns={6} />
      <FilterGroup {...filtering} name="minYear" columns={4} />
      <Divider />
      <FilterGroup {...filtering} name="insurance" columns={3} />
      <FilterGroup {...filtering} name="minKmPerDay" columns={3} />
      <FilterGroup {...filtering} name="fuelPolicy" columns={3} />
      <FilterGroup {...filtering} name="renterAge" columns={4} />
      <Divider />
      <FilterGroup {...filtering} name="minRating" columns={3} />
      <FilterGroup {...filtering} name="instantBooking" icons={{ true: Zap }} />
      <FilterGroup {...filtering} name="agency" />
    </>
  );
}

/** Each tap filters the list behind at once, so the button only has to close the sheet, and never waits for the count. */
export function FilterSheet({ search, query, onClose }: Props): ReactNode {
  const t = useT();
  const { chosen } = search;
  const count = query.isPlaceholderData ? undefined : query.data?.total;
  const counted = count ? t('rental.filters.show', { count }) : t('rental.filters.none');
  const footer = (
    <Inline gap="lg">
      <Button
        variant="link"
        label={t('rental.filters.clear')}
        disabled={activeFilters(chosen).length === 0}
        onPress={clearFilters}
      />
      <Button grow label={count === undefined ? t('rental.search.submit') : counted} onPress={onClose} />
    </Inline>
  );
  return (
    <Sheet tall visible title={t('rental.filters.title')} footer={footer} onClose={onClose}>
      <QueryView query={query}>{({ facets }) => <Filters search={search} chosen={chosen} facets={facets} />}</QueryView>
    </Sheet>
  );
}
