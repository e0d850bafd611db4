import type { CarrierTrip } from '@intercity/core/contract/transport/timetable';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useCarrierTrip } from './queries';

/** Loads the route's trip for a form. The child draws the whole screen. */
export function WithCarrierTrip({ children }: { children: (trip: CarrierTrip) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCarrierTrip(id);
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
