import type { Area } from '../area';

export const rentalsArea: Area = { routes: [] };
