import type { carrierErrors } from '@intercity/core/contract/errors/carrier';

export const carrierErrorTexts: Record<keyof typeof carrierErrors, string> = {
  towns_locked: 'The towns cannot change once seats are sold. Cancel this trip and create another.',
  seat_in_use: 'The layout must keep the seats that are sold or held: {{seats}}.',
};
