import type { Area } from '../area';

export const fleetArea: Area = { routes: [] };
