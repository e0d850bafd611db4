import type { search as english } from '../en/search';
import type { French } from '../types';

export const search: French<typeof english> = {};
