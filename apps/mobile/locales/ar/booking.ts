import type { booking as english } from '../en/booking';
import type { Arabic } from '../types';

export const booking: Arabic<typeof english> = {};
