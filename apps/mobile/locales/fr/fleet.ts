import type { fleet as english } from '../en/fleet';
import type { French } from '../types';

export const fleet: French<typeof english> = {};
