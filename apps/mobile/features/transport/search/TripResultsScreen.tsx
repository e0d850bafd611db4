import { tripQuery } from '@intercity/core/contract/transport/search';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { useToday } from '@/lib/clock';
import { readTravellers } from './trip-search';
import { TripResults, type ResultsSlots } from './TripResults';
import { TripSearchForm } from './TripSearchForm';

/** A link without a date, or with a past one, searches today. One that names no route shows the form. */
export function TripResultsScreen(slots: ResultsSlots): ReactNode {
  const today = useToday();
  const params = useLocalSearchParams<Record<string, string>>();
  const { data: query } = tripQuery.safeParse({ origin: params.origin, dest: params.dest, date: params.date ?? today });
  if (!query || query.origin === query.dest)
    return (
      <Screen>
        <TripSearchForm />
      </Screen>
    );
  const search = { ...query, date: query.date > today ? query.date : today, ...readTravellers(params) };
  return (
    <TripResults
      key={query.origin + query.dest}
      {...slots}
      search={search}
      onChange={(change) => router.setParams(change)}
    />
  );
}
