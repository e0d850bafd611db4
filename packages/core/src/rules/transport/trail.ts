import type { Position } from '../../contract/transport/tracking';
import type { Trip } from '../../contract/transport/trips';
import { straightKm, type Point } from '../geo';
import { MINUTES_PER_HOUR, minutesBetween } from '../time';
import { expectedDeparture } from './stops';
import { locateOnTrip } from './tracking';

/** What one phone's positions have shown so far. */
export interface Trail {
  /** The newest that was believed. */
  last?: Position;
  /** The run of positions that agree with each other, but not with `last`. */
  doubt?: { last: Position; count: number };
  /** The nearest to the origin that the phone has been, by road. */
  rearmostKm?: number;
  hasReachedEnd?: boolean;
}

/** Mauritania, and a margin. */
const REGION = { south: 14, north: 28, west: -18, east: -4 };
const TOP_SPEED_KMH = 200;
const SLACK_KM = 5;
/** Five minutes of them. By then it is the position that they contradict that was wrong. */
const CONVINCING_RUN = 10;
/** The route is straight lines between towns, from which real roads stray. */
const ON_ROUTE_KM = 60;
const DRIVING = { km: 5, kmh: 20 };

/** How far from a town's centre a coach may still be fetching passengers. */
const reachKm = (city: string): number => (city === 'nouakchott' || city === 'nouadhibou' ? 15 : 5);

function isInRegion({ lat, lng }: Point): boolean {
  return lat > REGION.south && lat < REGION.north && lng > REGION.west && lng < REGION.east;
}

function agree(one: Position, other: Position): boolean {
  const hours = Math.abs(minutesBetween(one.recordedAt, other.recordedAt)) / MINUTES_PER_HOUR;
  return straightKm(one, other) <= SLACK_KM + TOP_SPEED_KMH * hours;
}

/** Keeps, oldest first, the positions at which a vehicle could have been. */
export function sortOutPositions(before: Trail, positions: readonly Position[]): { trail: Trail; kept: Position[] } {
  let { last, doubt } = before;
  const kept: Position[] = [];
  const inOrder = positions.filter(isInRegion).sort((one, other) => minutesBetween(other.recordedAt, one.recordedAt));
  for (const position of inOrder) {
    if (last && !agree(last, position)) {
      if (position.recordedAt <= (doubt?.last ?? last).recordedAt) continue;
      doubt = { last: position, count: doubt && agree(doubt.last, position) ? doubt.count + 1 : 1 };
      if (doubt.count < CONVINCING_RUN) continue;
      return sortOutPositions({}, inOrder.slice(inOrder.indexOf(position)));
    }
    kept.push(position);
    if (!last || position.recordedAt >= last.recordedAt) [last, doubt] = [position, undefined];
  }
  return { trail: { ...before, last, doubt }, kept };
}

/**
 * How many stops believed positions show the coach to have left. That cannot be undone, so neither a phone that lies in an
 * office down the road counts, nor a coach that is still driving to its origin.
 */
export function followTrail(
  trip: Trip,
  before: Trail,
  kept: readonly Position[],
): { trail: Trail; stopsPassed: number } {
  const [oldest, newest] = [kept[0], before.last];
  if (!oldest || !newest) return { trail: before, stopsPassed: trip.stopsPassed };
  const { km, offKm, stops } = locateOnTrip(trip, newest);
  const rearmostKm = Math.min(before.rearmostKm ?? km, locateOnTrip(trip, oldest).km, km);
  const hasAdvanced = km - rearmostKm >= DRIVING.km;
  const isUnderWay =
    offKm <= ON_ROUTE_KM &&
    (trip.status === 'en_route'
      ? hasAdvanced || newest.speedKmh >= DRIVING.kmh
      : hasAdvanced && newest.recordedAt >= expectedDeparture(trip));
  const left = isUnderWay ? stops.filter((stop) => km >= stop.km + reachKm(stop.city)).length : 0;
  const isAtEnd = isUnderWay && km >= (stops.at(-1)?.km ?? 0) - reachKm(trip.destCity);
  return {
    trail: { ...before, rearmostKm, hasReachedEnd: before.hasReachedEnd === true || isAtEnd },
    stopsPassed: Math.max(trip.stopsPassed, left),
  };
}
