import { getVehicle, type VehicleDetail } from '@intercity/core/contract/rental/search';
import { priceOrder, type Price } from '@intercity/core/rules/sales/pricing';
import { rentalCharges, takesDriver, type Period } from '@intercity/core/rules/rental/rental';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery } from '@/lib/api/hooks';
import { useRoutePeriod } from './period';

/** What the traveller is about to ask for. */
export interface Choice {
  vehicle: VehicleDetail;
  period: Period;
  withDriver: boolean;
  /** The order that this rental continues. */
  from?: string;
}

export function priceOf({ vehicle, period, withDriver }: Choice, points = 0): Price {
  return priceOrder(rentalCharges(vehicle, period, withDriver), points);
}

type Params = { id: string; start?: string; end?: string; withDriver?: string; from?: string };

/** The choice that the route's parameters describe, once its vehicle has loaded. */
export function useChoice(): { query: UseQueryResult<VehicleDetail>; choice: Choice | undefined } {
  const { id, withDriver, from, ...dates } = useLocalSearchParams<Params>();
  const period = useRoutePeriod(dates);
  const query = useApiQuery(getVehicle, { params: { id } });
  const vehicle = query.data;
  return {
    query,
    choice: vehicle && { vehicle, period, withDriver: takesDriver(vehicle, withDriver === 'true'), from },
  };
}
