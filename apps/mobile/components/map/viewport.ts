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
const MARGIN = 1.25;
const ROOM_FOR_ZOOM_BUTTONS = 64;
const MIN_SPAN_DEGREES = 0.12;

export function boundsOf(points: readonly Point[]): { centre: Point; latSpan: number; lngSpan: number } {
  const range = (values: number[]): [middle: number, span: number] => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max((most - least) * MARGIN, MIN_SPAN_DEGREES)];
  };
  const [lat, latSpan] = range(points.map((point) => point.lat));
  const [lng, lngSpan] = range(points.map((point) => point.lng));
  return { centre: { lat, lng }, latSpan, lngSpan };
}

export function cameraFitting(points: readonly Point[], { width, height }: Size): Camera {
  const { centre, latSpan, lngSpan } = boundsOf(points);
  return {
    centre,
    pixelsPerDegree: Math.min(height / latSpan, Math.max(width - ROOM_FOR_ZOOM_BUTTONS, 1) / (lngSpan * SQUEEZE)),
  };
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
