import { idInput } from '@intercity/core/contract/common/fields';
import {
  FILTER_NAMES,
  VEHICLE_SORTS,
  vehicleFilters,
  type FacetOption,
  type FilterName,
  type VehicleSort,
} from '@intercity/core/contract/rental/search';
import { readTown } from '@intercity/core/rules/towns';
import { asFilterValue, readMake, readModel } from '@intercity/core/rules/vehicle-names';
import { router, useLocalSearchParams } from 'expo-router';
import { useWish, type Wish } from '../vehicle/choice';
import { usePlannedTown } from './town';

// The search lives in the route's parameters and nowhere else, so Back and links keep it.

export type Chosen = Record<FilterName, string[]>;
type Params = Partial<Record<FilterName | 'city' | 'sort' | 'except', string>>;

export interface RouteSearch extends Wish {
  city: string;
  sort: VehicleSort;
  chosen: Chosen;
  /** A vehicle to leave out. */
  except?: string;
}

const TAKE_SEVERAL: readonly FilterName[] = [
  'type',
  'make',
  'model',
  'transmission',
  'fuel',
  'agency',
  'insurance',
  'fuelPolicy',
];

/** A link's values as the server's options spell them. Those that cannot be read are left out. */
export function readValues(name: FilterName, param: string | string[] = ''): string[] {
  const typed = TAKE_SEVERAL.includes(name) ? String(param).split(/[,\u060c]/) : [String(param)];
  const values = typed.flatMap((value) => {
    const read = String(vehicleFilters.shape[name].safeParse(value).data ?? '');
    if (read === '') return [];
    return asFilterValue(name === 'make' ? readMake(value).name : name === 'model' ? readModel(value).name : read);
  });
  return [...new Set(values)];
}

export function useRouteSearch(): RouteSearch {
  const params: Params = useLocalSearchParams();
  const plannedTown = usePlannedTown();
  return {
    ...useWish(),
    city: readTown(String(params.city)) ?? plannedTown,
    sort: VEHICLE_SORTS.find((sort) => sort === params.sort) ?? 'total',
    chosen: Object.fromEntries(FILTER_NAMES.map((name) => [name, readValues(name, params[name])])) as Chosen,
    except: idInput.safeParse(params.except).data,
  };
}

export function activeFilters(chosen: Chosen): { name: FilterName; value: string }[] {
  return FILTER_NAMES.flatMap((name) => chosen[name].map((value) => ({ name, value })));
}

export function filterParams(chosen: Partial<Chosen>): Params {
  return Object.fromEntries(Object.entries(chosen).map(([name, values]) => [name, values.join() || undefined]));
}

export function setFilters(change: Partial<Chosen>): void {
  router.setParams(filterParams(change));
}

export function clearFilters(): void {
  setFilters(Object.fromEntries(FILTER_NAMES.map((name) => [name, []])));
}

/** Turns one value on or off. A make that goes takes its models along. */
export function toggleFilter(chosen: Chosen, name: FilterName, value: string, models: FacetOption[]): void {
  if (!chosen[name].includes(value))
    return setFilters({ [name]: TAKE_SEVERAL.includes(name) ? [...chosen[name], value] : [value] });
  const orphans = name === 'make' ? models.filter(({ make }) => make === value).map((model) => model.value) : [];
  setFilters({
    model: chosen.model.filter((model) => !orphans.includes(model)),
    [name]: chosen[name].filter((other) => other !== value),
  });
}
