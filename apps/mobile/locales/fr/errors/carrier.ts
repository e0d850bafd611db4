import type { carrierErrors } from '@intercity/core/contract/errors/carrier';

export const carrierErrorTexts: Record<keyof typeof carrierErrors, string> = {
  towns_locked: 'Les villes ne changent plus une fois des places vendues. Annulez ce trajet et créez-en un autre.',
  seat_in_use: 'Le plan doit garder les places vendues ou retenues : {{seats}}.',
};
