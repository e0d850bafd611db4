import type { TripOffer } from '../../contract/transport/search';
import { compareAmounts, type Amount } from '../money';
import { timeOf, type Instant } from '../time';
import { expectedTimes, hasFeature, type Feature } from './offers';

/** Each runs from its first time up to its second. */
export const DAY_PARTS = {
  early: ['00:00', '08:00'],
  morning: ['08:00', '12:00'],
  afternoon: ['12:00', '18:00'],
  evening: ['18:00', '24:00'],
} as const;
export type DayPart = keyof typeof DAY_PARTS;

export interface TripFilters {
  dayPart: DayPart[];
  carrier: string[];
  /** A ceiling on the fare: one at most. */
  maxFare: Amount[];
  vehicleKind: TripOffer['vehicleKind'][];
  feature: (Feature | 'nonStop')[];
}
export type FilterGroup = keyof TripFilters;
export type FilterOption = { [Group in FilterGroup]: { group: Group; value: TripFilters[Group][number] } }[FilterGroup];

export const NO_TRIP_FILTERS: TripFilters = { dayPart: [], carrier: [], maxFare: [], vehicleKind: [], feature: [] };

function isInDayPart(instant: Instant, part: DayPart): boolean {
  const [from, until] = DAY_PARTS[part];
  return timeOf(instant) >= from && timeOf(instant) < until;
}

function anyOf<Value>(chosen: readonly Value[], fits: (value: Value) => boolean): boolean {
  return chosen.length === 0 || chosen.some(fits);
}

/** A trip needs every chosen feature, and one of the choices in each other group. */
export function filterTrips<Offer extends TripOffer>(trips: readonly Offer[], filters: TripFilters): Offer[] {
  return trips.filter(
    (trip) =>
      anyOf(filters.dayPart, (part) => isInDayPart(expectedTimes(trip)[0], part)) &&
      anyOf(filters.carrier, (id) => id === trip.carrier.id) &&
      anyOf(filters.maxFare, (ceiling) => compareAmounts(trip.fareMRU, ceiling) <= 0) &&
      anyOf(filters.vehicleKind, (kind) => kind === trip.vehicleKind) &&
      filters.feature.every((feature) => (feature === 'nonStop' ? trip.stopCount === 0 : hasFeature(trip, feature))),
  );
}

export function isChosen(filters: TripFilters, { group, value }: FilterOption): boolean {
  return filters[group].some((chosen) => chosen === value);
}

export function toggleFilter(filters: TripFilters, option: FilterOption): TripFilters {
  const { group, value } = option;
  const others = group === 'maxFare' ? [] : filters[group].filter((chosen) => chosen !== value);
  return { ...filters, [group]: isChosen(filters, option) ? others : [...others, value] };
}

export function chosenFilters(filters: TripFilters): FilterOption[] {
  return Object.entries(filters).flatMap(([group, values]: [string, string[]]) =>
    values.map((value) => ({ group, value }) as FilterOption),
  );
}

/** The trips that an option stands for, under the other groups' choices. */
export function countWith(trips: readonly TripOffer[], filters: TripFilters, { group, value }: FilterOption): number {
  const kept = group === 'feature' ? filters.feature : [];
  return filterTrips(trips, { ...filters, [group]: [...kept, value] }).length;
}

const MOST_CEILINGS = 5;

/** Fares of these trips to offer as ceilings, evenly spread. The dearest would filter nothing. */
export function fareCeilings(trips: readonly TripOffer[]): Amount[] {
  const fares = [...new Set(trips.map(({ fareMRU }) => fareMRU))].sort(compareAmounts).slice(0, -1);
  const step = Math.ceil(fares.length / MOST_CEILINGS);
  return fares.filter((_, index) => index % step === 0);
}
