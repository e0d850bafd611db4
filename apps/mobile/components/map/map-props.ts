import type { Point } from '@intercity/core/rules/geo';

export interface MapMarker {
  point: Point;
  /** `pin`: a chosen place. `coach`: a vehicle. `dot`: an end of a route, or a corner of a zone. */
  kind: 'pin' | 'coach' | 'dot';
}

export interface MapProps {
  /** What a screen reader says of the map. */
  label: string;
  /** The places that the first view shows. */
  fit: readonly Point[];
  zone?: readonly Point[];
  route?: readonly Point[];
  markers?: readonly MapMarker[];
  onPress?: (point: Point) => void;
  height?: number;
}

export const MAP_HEIGHT = 320;
