import type { Area } from '../area';

export const reviewsArea: Area = { routes: [] };
