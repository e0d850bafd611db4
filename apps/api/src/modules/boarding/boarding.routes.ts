import type { Area } from '../area';

export const boardingArea: Area = { routes: [] };
