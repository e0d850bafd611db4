import type { profile as english } from '../en/profile';
import type { French } from '../types';

export const profile: French<typeof english> = {};
