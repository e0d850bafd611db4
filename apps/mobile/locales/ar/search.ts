import type { search as english } from '../en/search';
import type { Arabic } from '../types';

export const search: Arabic<typeof english> = {};
