import type { RequestOf } from '@intercity/core/contract/common/call';
import { searchVehicles } from '@intercity/core/contract/rental/search';
import { prefetchPages, useApiPages, type Paged } from '@/lib/api/hooks';

type Query = RequestOf<typeof searchVehicles>['query'];

export function useVehicleSearch(query: Query, enabled: boolean): Paged<typeof searchVehicles> {
  return useApiPages(searchVehicles, { query }, { enabled, keepPrevious: true, follows: ['orders'] });
}

export function prefetchVehicleSearch(query: Query): void {
  prefetchPages(searchVehicles, { query });
}
