import type { rentalErrors } from '@intercity/core/contract/errors/rental';

export const rentalErrorTexts: Record<keyof typeof rentalErrors, string> = {};
