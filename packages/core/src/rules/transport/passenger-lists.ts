import type { Passenger } from '../../contract/transport/boarding';
import type { Trip } from '../../contract/transport/trips';
import { foldSpelling } from '../text';
import { allStops, findStretch, tripBetween } from './stops';

export interface StopList {
  boarding: Passenger[];
  leaving: Passenger[];
  /** All who have a seat when the coach sets off again, those who board here included. */
  aboard: Passenger[];
}

export function passengersAt(town: string, trip: Trip, passengers: readonly Passenger[]): StopList {
  const towns = allStops(trip).map(({ city }) => city);
  const here = towns.indexOf(town);
  return {
    boarding: passengers.filter(({ origin }) => origin === town),
    leaving: passengers.filter(({ dest }) => dest === town),
    aboard: passengers.filter(({ origin, dest }) => towns.indexOf(origin) <= here && here < towns.indexOf(dest)),
  };
}

/** The trip between a passenger's own stops. A QR may name a stop that an older manifest lacks. */
export function tripOf({ origin, dest }: Pick<Passenger, 'origin' | 'dest'>, trip: Trip): Trip | null {
  const stretch = findStretch(trip, origin, dest);
  return stretch && tripBetween(trip, stretch);
}

export function countInfants(passengers: readonly Passenger[]): number {
  return passengers.filter(({ infantName }) => infantName !== null).length;
}

/** By name, seat, ticket code or ID number, however it is typed. */
export function findPassengers(passengers: readonly Passenger[], query: string): Passenger[] {
  const typed = foldSpelling(query);
  return passengers.filter(
    ({ seat, name, infantName, bookedBy, code, idNumber }) =>
      foldSpelling(seat).startsWith(typed) ||
      [name, infantName ?? '', bookedBy, code, idNumber ?? ''].some((text) => foldSpelling(text).includes(typed)),
  );
}
