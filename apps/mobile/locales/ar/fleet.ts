import type { fleet as english } from '../en/fleet';
import type { Arabic } from '../types';

export const fleet: Arabic<typeof english> = {};
