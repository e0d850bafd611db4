import type { rental as english } from '../en/rental';
import type { French } from '../types';

export const rental: French<typeof english> = {};
