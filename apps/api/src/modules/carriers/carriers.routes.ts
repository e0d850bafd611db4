import type { Area } from '../area';

export const carriersArea: Area = { routes: [] };
