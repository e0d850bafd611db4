import { straightKm, type Point } from '../geo';
import { roadBetween } from '../roads';
import { townById } from '../towns';

// In this file a route is the towns that a trip calls at, joined by the quickest roads.

interface Leg {
  from: Point;
  to: Point;
  km: number;
  /** By road, from the route's first town to the start of this leg. */
  kmBefore: number;
}

function townsOn(route: readonly string[]): string[] {
  return route.flatMap((town, index) => roadBetween(route[index - 1] ?? town, town).towns.slice(index === 0 ? 0 : 1));
}

/** The towns on the way, as a line to draw. */
export function roadLine(route: readonly string[]): Point[] {
  return townsOn(route)
    .map(townById)
    .map(({ lat, lng }) => ({ lat, lng }));
}

/** How far along the route each of its towns is. */
export function kmAtEach(route: readonly string[]): number[] {
  let km = 0;
  return route.map((town, index) => (km += roadBetween(route[index - 1] ?? town, town).km));
}

function legsOf(route: readonly string[]): Leg[] {
  const towns = townsOn(route);
  const marks = kmAtEach(towns);
  return towns.slice(1).map((to, index) => {
    const [kmBefore = 0, kmAtEnd = 0] = marks.slice(index);
    return { from: townById(towns[index] ?? to), to: townById(to), km: kmAtEnd - kmBefore, kmBefore };
  });
}

function pointOn({ from, to }: Leg, share: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** How far along the leg, from 0 to 1, its nearest point is. A leg is short enough to treat as flat. */
function shareNearest({ from, to }: Leg, point: Point): number {
  const squeeze = Math.cos((from.lat * Math.PI) / 180) ** 2;
  const [north, east] = [to.lat - from.lat, to.lng - from.lng];
  const along = (point.lat - from.lat) * north + (point.lng - from.lng) * east * squeeze;
  return Math.min(1, Math.max(0, along / (north ** 2 + east ** 2 * squeeze)));
}

const SAME_ROAD_KM = 0.01;

/**
 * How far along the route its nearest point is, and how far off it the point lies. Where a detour takes one road there
 * and back, it is the first passage that ends beyond `fromKm`.
 */
export function placeOnRoute(route: readonly string[], point: Point, fromKm = 0): { km: number; offKm: number } {
  return legsOf(route)
    .filter(({ kmBefore, km }) => kmBefore + km > fromKm)
    .map((leg) => {
      const share = shareNearest(leg, point);
      return { offKm: straightKm(point, pointOn(leg, share)), km: leg.kmBefore + leg.km * share };
    })
    .reduce((best, next) => (next.offKm < best.offKm - SAME_ROAD_KM ? next : best), { km: fromKm, offKm: Infinity });
}

export function pointAtKm(route: readonly string[], km: number): Point {
  const leg = legsOf(route).find((each) => km <= each.kmBefore + each.km);
  if (!leg) throw new RangeError(`The route is shorter than ${km} km`);
  return pointOn(leg, (km - leg.kmBefore) / leg.km);
}
