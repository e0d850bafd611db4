import type { ticket as english } from '../en/ticket';
import type { French } from '../types';

export const ticket: French<typeof english> = {};
