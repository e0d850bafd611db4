import type { Area } from '../area';

export const journeysArea: Area = { routes: [] };
