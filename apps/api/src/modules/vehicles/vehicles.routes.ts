import type { Area } from '../area';

export const vehiclesArea: Area = { routes: [] };
