import { straightKm, type Point } from '../geo';
import { NOUAKCHOTT_PICKUP_ZONE, townById } from '../towns';

const TOWN_RADIUS_DEGREES = 0.04;

/** Nouakchott's built-up area, or a square around another town's centre. */
export function usualZone(townId: string): Point[] {
  if (townId === 'nouakchott') return [...NOUAKCHOTT_PICKUP_ZONE];
  const { lat, lng } = townById(townId);
  return [
    { north: 1, east: -1 },
    { north: 1, east: 1 },
    { north: -1, east: 1 },
    { north: -1, east: -1 },
  ].map(({ north, east }) => ({ lat: lat + north * TOWN_RADIUS_DEGREES, lng: lng + east * TOWN_RADIUS_DEGREES }));
}

/** The corner joins the side that it lengthens least, so corners can be tapped in any order. */
export function withCorner(zone: readonly Point[], corner: Point): Point[] {
  const detours = zone.map((from, index) => {
    const to = zone[(index + 1) % zone.length] ?? from;
    return straightKm(from, corner) + straightKm(corner, to) - straightKm(from, to);
  });
  const place = detours.indexOf(Math.min(...detours)) + 1;
  return [...zone.slice(0, place), corner, ...zone.slice(place)];
}
