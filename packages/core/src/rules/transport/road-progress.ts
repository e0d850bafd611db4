import { straightKm, type Point } from '../geo';
import { roadBetween } from '../roads';
import { townById } from '../towns';

interface Leg {
  from: Point;
  to: Point;
  km: number;
  /** By road, from the end of this leg to the destination. */
  kmAfter: number;
}

/** The towns on the way, as a line to draw. */
export function roadLine(origin: string, destination: string): Point[] {
  return roadBetween(origin, destination)
    .towns.map(townById)
    .map(({ lat, lng }) => ({ lat, lng }));
}

function legsBetween(origin: string, destination: string): Leg[] {
  const { towns, km: totalKm } = roadBetween(origin, destination);
  let kmAfter = totalKm;
  return towns.slice(1).map((to, index) => {
    const from = towns[index] ?? origin;
    const { km } = roadBetween(from, to);
    kmAfter -= km;
    return { from: townById(from), to: townById(to), km, kmAfter };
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

/** The road distance to the destination, from the nearest point of the way there. */
export function roadKmLeft(origin: string, destination: string, point: Point): number {
  const candidates = legsBetween(origin, destination).map((leg) => {
    const share = shareNearest(leg, point);
    return { offKm: straightKm(point, pointOn(leg, share)), kmLeft: leg.kmAfter + leg.km * (1 - share) };
  });
  return candidates.reduce((best, candidate) => (candidate.offKm < best.offKm ? candidate : best)).kmLeft;
}

/** The point of the way that is this far from the destination. */
export function pointWithKmLeft(origin: string, destination: string, kmLeft: number): Point {
  const leg = legsBetween(origin, destination).find(({ kmAfter }) => kmAfter <= kmLeft);
  if (!leg) throw new RangeError(`No point is ${kmLeft} km from ${destination}`);
  return pointOn(leg, Math.max(0, 1 - (kmLeft - leg.kmAfter) / leg.km));
}
