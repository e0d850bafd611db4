import type { alerts as english } from '../en/alerts';
import type { French } from '../types';

export const alerts: French<typeof english> = {
  off: 'Les notifications sont désactivées sur ce téléphone',
  offHint: 'Activez-les pour recevoir un rappel avant chaque départ.',
  late: 'Les rappels peuvent arriver en retard',
  lateHint: 'Autorisez « Alarmes et rappels » pour les recevoir à l’heure.',
};
