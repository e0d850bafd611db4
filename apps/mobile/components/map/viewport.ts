import type { Point } from '@intercity/core/rules/geo';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Camera {
  centre: Point;
  pixelsPerDegree: number;
}

/** A degree of longitude against one of latitude, at the country's middle. */
const SQUEEZE = Math.cos((19.5 * Math.PI) / 180);
const MIN_SPAN_DEGREES = 0.014;
export const METRES_PER_DEGREE = 111_195;

/** In pixels for a degree: how far the map zooms, from where each kind of detail shows, and the view of a pin. */
export const SCALE = { least: 20, town: 500, quarters: 2500, landmarks: 5000, closeUp: 10_000, most: 80_000 };

export function boundsOf(points: readonly Point[]): { centre: Point; latSpan: number; lngSpan: number } {
  const range = (values: number[]): [middle: number, span: number] => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max(most - least, MIN_SPAN_DEGREES)];
  };
  const [lat, latSpan] = range(points.map((point) => point.lat));
  const [lng, lngSpan] = range(points.map((point) => point.lng));
  return { centre: { lat, lng }, latSpan, lngSpan };
}

const withinLimits = (pixelsPerDegree: number): number => Math.min(SCALE.most, Math.max(SCALE.least, pixelsPerDegree));

/** `margin` is left free on each side. */
export function cameraFitting(points: readonly Point[], { width, height }: Size, margin: Pixel): Camera {
  const { centre, latSpan, lngSpan } = boundsOf(points);
  const across = Math.max(width - 2 * margin.x, 1) / (lngSpan * SQUEEZE);
  return { centre, pixelsPerDegree: Math.min((height - 2 * margin.y) / latSpan, across) };
}

/** A step of a drag or a pinch: what was at `from` is now at `to`, and `factor` times as large. */
export interface Move {
  from: Pixel;
  to: Pixel;
  factor: number;
}

export function afterMove(camera: Camera, { from, to, factor }: Move, size: Size): Camera {
  const held = { centre: toPoint(from, camera, size), pixelsPerDegree: withinLimits(camera.pixelsPerDegree * factor) };
  return { ...held, centre: toPoint({ x: size.width - to.x, y: size.height - to.y }, held, size) };
}

export function isInView({ x, y }: Pixel, { width, height }: Size, margin = 0): boolean {
  return x >= margin && y >= margin && x <= width - margin && y <= height - margin;
}

export function toPixel({ lat, lng }: Point, { centre, pixelsPerDegree }: Camera, { width, height }: Size): Pixel {
  return {
    x: width / 2 + (lng - centre.lng) * SQUEEZE * pixelsPerDegree,
    y: height / 2 - (lat - centre.lat) * pixelsPerDegree,
  };
}

export function toPoint({ x, y }: Pixel, { centre, pixelsPerDegree }: Camera, { width, height }: Size): Point {
  return {
    lat: centre.lat - (y - height / 2) / pixelsPerDegree,
    lng: centre.lng + (x - width / 2) / (SQUEEZE * pixelsPerDegree),
  };
}
