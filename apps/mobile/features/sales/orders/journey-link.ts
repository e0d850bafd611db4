import { idInput } from '@intercity/core/contract/common/fields';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import { useLocalSearchParams } from 'expo-router';

/** The route's `from`, for a request's body. A mangled link still lets the traveller buy. */
export function useJourneyLink(): JourneyLink {
  const { from } = useLocalSearchParams<{ from?: string }>();
  return { fromOrderId: idInput.safeParse(from).data };
}
