import type { Area } from '../area';

export const deletionArea: Area = { routes: [] };
