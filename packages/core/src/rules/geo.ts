export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function straightKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** A point is inside when a line drawn east from it crosses the border an odd number of times. */
export function isInsideZone(point: Point, zone: readonly Point[]): boolean {
  const crossings = zone.filter((from, index) => {
    const to = zone[(index + 1) % zone.length] ?? from;
    if (from.lat > point.lat === to.lat > point.lat) return false;
    return point.lng < from.lng + ((point.lat - from.lat) * (to.lng - from.lng)) / (to.lat - from.lat);
  });
  return crossings.length % 2 === 1;
}

export function nearest<Place extends Point>(point: Point, places: readonly Place[]): Place | undefined {
  return [...places].sort((first, second) => straightKm(point, first) - straightKm(point, second))[0];
}
