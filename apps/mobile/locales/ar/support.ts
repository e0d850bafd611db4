import type { support as english } from '../en/support';
import type { Arabic } from '../types';

export const support: Arabic<typeof english> = {};
