import type { journey as english } from '../en/journey';
import type { Arabic } from '../types';

export const journey: Arabic<typeof english> = {};
