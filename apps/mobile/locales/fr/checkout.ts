import type { checkout as english } from '../en/checkout';
import type { French } from '../types';

export const checkout: French<typeof english> = {};
