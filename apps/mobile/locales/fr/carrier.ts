import type { carrier as english } from '../en/carrier';
import type { French } from '../types';

export const carrier: French<typeof english> = {};
