import type { support as english } from '../en/support';
import type { French } from '../types';

export const support: French<typeof english> = {};
