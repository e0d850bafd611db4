import type { tracking as english } from '../en/tracking';
import type { French } from '../types';

export const tracking: French<typeof english> = {};
