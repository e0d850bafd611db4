import landmarks from '../data/nouakchott-landmarks.json';
import streets from '../data/nouakchott-streets.json';
import { nearest, straightKm, type Point } from './geo';

export type LandmarkKind =
  | 'quarter'
  | 'junction'
  | 'station'
  | 'health'
  | 'worship'
  | 'embassy'
  | 'fuel'
  | 'bank'
  | 'shop'
  | 'school'
  | 'pharmacy';

export interface Landmark extends Point {
  kind: LandmarkKind;
  fr: string;
  ar: string;
}

export interface Street {
  fr?: string;
  ar?: string;
  highway?: boolean;
  lines: Point[][];
}

/** Nouakchott's, the best known kinds first. */
export const LANDMARKS = landmarks as readonly Landmark[];

export const STREETS: readonly Street[] = streets.map(({ lines, ...street }) => ({
  ...street,
  lines: lines.map((line) => line.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
}));

/** Further than this, a name would send a driver to the wrong place. */
const REACH_KM = { spot: 1, any: 2 };
const SPOTS = LANDMARKS.filter(({ kind }) => kind !== 'quarter');

/** A building or a junction where one is near, since a quarter's middle is nothing that one can see. */
export function nearestLandmark(point: Point): { landmark: Landmark; km: number } | null {
  const within = (reachKm: number, among: readonly Landmark[]): ReturnType<typeof nearestLandmark> => {
    const landmark = nearest(
      point,
      among.filter((each) => straightKm(point, each) <= reachKm),
    );
    return landmark ? { landmark, km: straightKm(point, landmark) } : null;
  };
  return within(REACH_KM.spot, SPOTS) ?? within(REACH_KM.any, LANDMARKS);
}
