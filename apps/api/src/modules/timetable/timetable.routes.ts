import type { Area } from '../area';

export const timetableArea: Area = { routes: [] };
