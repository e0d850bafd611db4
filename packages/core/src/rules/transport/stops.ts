import type { Stop, Trip } from '../../contract/transport/trips';
import { subtractAmount, type Amount } from '../money';
import { plusMinutes, type Instant } from '../time';
import { isClosed } from './timetable';

export const MAX_STOPS = 20;

/** A part of a trip, by the numbers of its two stops. The origin is 0. */
export interface Stretch {
  fromStop: number;
  toStop: number;
}

type Itinerary = Pick<Trip, 'originCity' | 'destCity' | 'durationMin' | 'fareMRU' | 'stops'> &
  Partial<Pick<Trip, 'departurePoint' | 'departurePointAr'>>;

/** From the origin to the destination, both included. */
export function allStops(trip: Itinerary): Stop[] {
  const { departurePoint: place = '', departurePointAr: placeAr = '' } = trip;
  return [
    { city: trip.originCity, afterMin: 0, fareMRU: '0', place, placeAr },
    ...trip.stops,
    { city: trip.destCity, afterMin: trip.durationMin, fareMRU: trip.fareMRU, place: '', placeAr: '' },
  ];
}

/** By default the whole way. Null unless the trip calls at both towns, in this order. */
export function findStretch(
  trip: Pick<Trip, 'originCity' | 'destCity' | 'stops'>,
  origin = trip.originCity,
  dest = trip.destCity,
): Stretch | null {
  const towns = [trip.originCity, ...trip.stops.map(({ city }) => city), trip.destCity];
  const [fromStop, toStop] = [towns.indexOf(origin), towns.indexOf(dest)];
  return fromStop >= 0 && fromStop < toStop ? { fromStop, toStop } : null;
}

export function allStretches(trip: Itinerary): (Stretch & { from: Stop; to: Stop })[] {
  const stops = allStops(trip);
  return stops.flatMap((from, fromStop) =>
    stops.flatMap((to, toStop) => (fromStop < toStop ? [{ fromStop, toStop, from, to }] : [])),
  );
}

export function fareBetween({ fares }: Pick<Trip, 'fares'>, from: Stop, to: Stop): Amount {
  const own = fares.find(({ origin, dest }) => origin === from.city && dest === to.city);
  return own?.fareMRU ?? subtractAmount(to.fareMRU, from.fareMRU);
}

export function stopsPassedSince({ stopsPassed }: Pick<Trip, 'stopsPassed'>, stop: number): number {
  return Math.max(0, stopsPassed - stop);
}

/** The trip as a passenger between two stops knows it: their stops are its departure and its arrival. */
export function tripBetween(trip: Trip, { fromStop, toStop }: Stretch): Trip {
  const stops = allStops(trip);
  const [from, to] = [stops[fromStop], stops[toStop]];
  if (!from || !to) throw new RangeError(`Trip ${trip.id} has no stop ${toStop}`);
  return {
    ...trip,
    originCity: from.city,
    destCity: to.city,
    departAt: plusMinutes(trip.departAt, from.afterMin),
    arriveAt: plusMinutes(trip.departAt, to.afterMin),
    durationMin: to.afterMin - from.afterMin,
    fareMRU: fareBetween(trip, from, to),
    departurePoint: from.place,
    departurePointAr: from.placeAr,
    pickupZone: fromStop === 0 ? trip.pickupZone : null,
    stops: stops
      .slice(fromStop + 1, toStop)
      .map((stop) => ({ ...stop, afterMin: stop.afterMin - from.afterMin, fareMRU: fareBetween(trip, from, stop) })),
    stopsPassed: stopsPassedSince(trip, fromStop),
    status: trip.stopsPassed > toStop ? 'arrived' : trip.status,
  };
}

export function expectedDeparture({ departAt, delayMin }: Pick<Trip, 'departAt' | 'delayMin'>): Instant {
  return plusMinutes(departAt, delayMin);
}

export function expectedArrival({ arriveAt, delayMin }: Pick<Trip, 'arriveAt' | 'delayMin'>): Instant {
  return plusMinutes(arriveAt, delayMin);
}

type Progress = Pick<Trip, 'status' | 'stopsPassed'>;

/** Whether the coach has yet to leave the first stop of a trip, or of a part of one. */
export function isYetToBoard(trip: Progress): boolean {
  return !isClosed(trip) && trip.stopsPassed === 0;
}

/** When online sales close. Null once the coach has left, which closes them whatever the time. */
export function salesCloseAt(trip: Progress & Pick<Trip, 'departAt' | 'delayMin'>): Instant | null {
  return isYetToBoard(trip) ? expectedDeparture(trip) : null;
}

export function isOnSale(trip: Progress & Pick<Trip, 'departAt' | 'delayMin'>, now: Instant): boolean {
  return (salesCloseAt(trip) ?? now) > now;
}
