import { searchVehicles } from '@intercity/core/contract/rental/search';
import type { Period } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import { prefetchPages } from '@/lib/api/hooks';

interface Wanted extends Period {
  city: string;
  type?: string;
  minSeats?: number;
  /** The order that this rental continues. */
  from?: string;
}

export function openVehicles({ from, minSeats, ...wanted }: Wanted): void {
  const search = { ...wanted, ...(minSeats && { minSeats: String(minSeats) }) };
  prefetchPages(searchVehicles, { query: { ...search, sort: 'total' } });
  router.push({ pathname: '/traveller/vehicles', params: { ...search, ...(from && { from }) } });
}
