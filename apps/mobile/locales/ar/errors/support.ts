import type { supportErrors } from '@intercity/core/contract/errors/support';

export const supportErrorTexts: Record<keyof typeof supportErrors, string> = {};
