import type { Point } from '@intercity/core/rules/geo';

export interface MapMarker {
  point: Point;
  /** `pin`: a chosen place. `coach`: a vehicle. `dot`: a stop of a route, or a corner of a zone. */
  kind: 'pin' | 'coach' | 'dot';
  /** Written beside it, before any of the map's own names. */
  name?: string;
}

export interface MapProps {
  /** What a screen reader says of the map. */
  label: string;
  /** The places that the first view shows. */
  fit: readonly Point[];
  /** Whenever it changes, the map closes in on it, unless its streets are in view already. */
  focus?: Point;
  zone?: readonly Point[];
  route?: readonly Point[];
  markers?: readonly MapMarker[];
  onPress?: (point: Point) => void;
  height?: number;
}

export const MAP_HEIGHT = 320;
