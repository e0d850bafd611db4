import outline from '../data/outline.json';
import type { Point } from './geo';

const toPoint = ([lng = 0, lat = 0]: number[]): Point => ({ lat, lng });

export const MAURITANIA_OUTLINE: readonly Point[] = outline.map(toPoint);

/** Rough, and reaching inland along Mauritania's coast: it is drawn under the outline. */
export const ATLANTIC: readonly Point[] = [
  [-40, 5],
  [-13.2, 8.5],
  [-16.75, 12.4],
  [-16.8, 14],
  [-17.5, 14.75],
  [-16.9, 15.2],
  [-16.53, 15.8],
  [-16.4, 16.3],
  [-15.5, 17],
  [-15.5, 21.3],
  [-16.97, 21.3],
  [-17.06, 20.78],
  [-17.1, 20.9],
  [-16.95, 21.8],
  [-16, 23.7],
  [-14.5, 26.1],
  [-13.2, 27.7],
  [-9.8, 30],
  [-40, 36],
].map(toPoint);
