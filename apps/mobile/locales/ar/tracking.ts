import type { tracking as english } from '../en/tracking';
import type { Arabic } from '../types';

export const tracking: Arabic<typeof english> = {};
