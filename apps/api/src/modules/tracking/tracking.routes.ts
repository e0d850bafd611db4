import type { Area } from '../area';

export const trackingArea: Area = { routes: [] };
