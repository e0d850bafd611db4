import type { carrierErrors } from '@intercity/core/contract/errors/carrier';

export const carrierErrorTexts: Record<keyof typeof carrierErrors, string> = {};
