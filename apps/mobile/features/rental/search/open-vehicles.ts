import type { Period } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import { prefetchVehicleSearch } from './queries';

interface Wanted extends Period {
  city: string;
  type?: string;
  minSeats?: number;
  /** The order that this rental continues. */
  from?: string;
}

export function openVehicles({ from, minSeats, ...wanted }: Wanted): void {
  const search = { ...wanted, ...(minSeats && { minSeats: String(minSeats) }) };
  prefetchVehicleSearch({ ...search, sort: 'total' });
  router.push({ pathname: '/traveller/vehicles', params: { ...search, ...(from && { from }) } });
}
