import type { Area } from '../area';

export const walletPagesArea: Area = { routes: [] };
