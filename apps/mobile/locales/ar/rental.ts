import type { rental as english } from '../en/rental';
import type { Arabic } from '../types';

export const rental: Arabic<typeof english> = {};
