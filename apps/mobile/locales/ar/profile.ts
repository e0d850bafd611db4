import type { profile as english } from '../en/profile';
import type { Arabic } from '../types';

export const profile: Arabic<typeof english> = {};
