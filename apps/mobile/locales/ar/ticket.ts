import type { ticket as english } from '../en/ticket';
import type { Arabic } from '../types';

export const ticket: Arabic<typeof english> = {};
