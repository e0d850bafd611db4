import type { VehicleDetail } from '@intercity/core/contract/rental/search';
import { rentalCharges } from '@intercity/core/rules/rental/price';
import { takesDriver, type Period } from '@intercity/core/rules/rental/rental';
import { priceOrder, type Price } from '@intercity/core/rules/sales/pricing';
import { readTown } from '@intercity/core/rules/towns';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useRoutePeriod } from '../period/period';
import { prefetchVehicle, useVehicle } from './queries';

/** What the traveller wants of any vehicle. It goes from screen to screen in the route's parameters. */
export interface Wish {
  period: Period;
  withDriver: boolean;
  destination?: string;
  /** The order that this rental continues. */
  from?: string;
}

/** What the traveller is about to ask for. */
export interface Choice extends Wish {
  vehicle: VehicleDetail;
}

export function priceOf({ vehicle, period, withDriver }: Choice, points = 0): Price {
  return priceOrder(rentalCharges(vehicle, period, withDriver), points);
}

export function wishParams({ period: { start, end }, withDriver, destination, from }: Wish): Record<string, string> {
  return { start, end, withDriver: String(withDriver), ...(destination && { destination }), ...(from && { from }) };
}

export function useWish(): Wish {
  const params: Partial<Record<keyof Period | 'withDriver' | 'destination' | 'from', string>> = useLocalSearchParams();
  return {
    period: useRoutePeriod(params),
    withDriver: params.withDriver === 'true',
    destination: readTown(String(params.destination)) ?? undefined,
    from: params.from,
  };
}

export function choiceOf(vehicle: VehicleDetail, wish: Wish): Choice {
  return { ...wish, vehicle, withDriver: takesDriver(vehicle, wish.withDriver) };
}

/** The choice that the route's parameters describe, once its vehicle has loaded. */
export function useChoice(): { query: UseQueryResult<VehicleDetail>; choice: Choice | undefined } {
  const wish = useWish();
  const query = useVehicle(useLocalSearchParams<{ id: string }>().id);
  return { query, choice: query.data && choiceOf(query.data, wish) };
}

export function openVehicle(id: string, wish: Wish): void {
  prefetchVehicle(id);
  router.push({ pathname: '/traveller/vehicles/[id]', params: { id, ...wishParams(wish) } });
}
