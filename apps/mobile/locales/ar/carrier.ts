import type { carrier as english } from '../en/carrier';
import type { Arabic } from '../types';

export const carrier: Arabic<typeof english> = {};
