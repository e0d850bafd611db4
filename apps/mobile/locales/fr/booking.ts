import type { booking as english } from '../en/booking';
import type { French } from '../types';

export const booking: French<typeof english> = {};
