import type { checkout as english } from '../en/checkout';
import type { Arabic } from '../types';

export const checkout: Arabic<typeof english> = {};
