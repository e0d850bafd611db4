import type { journey as english } from '../en/journey';
import type { French } from '../types';

export const journey: French<typeof english> = {};
