import type { alerts as english } from '../en/alerts';
import type { French } from '../en/types';

export const alerts: French<typeof english> = {
  off: 'Les notifications sont désactivées sur ce téléphone',
  offHint: 'Activez-les pour recevoir un rappel avant chaque départ.',
  noApp: 'Aucune application de cet appareil ne peut l’ouvrir.',
  late: 'Les rappels peuvent arriver en retard',
  lateHint: 'Autorisez « Alarmes et rappels » pour les recevoir à l’heure.',
};
