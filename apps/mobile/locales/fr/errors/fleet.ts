import type { fleetErrors } from '@intercity/core/contract/errors/fleet';

export const fleetErrorTexts: Record<keyof typeof fleetErrors, string> = {};
