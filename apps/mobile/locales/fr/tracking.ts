import type { tracking as english } from '../en/tracking';
import type { French } from '../en/types';

export const tracking: French<typeof english> = {
  title: 'Suivi en direct',
  live: 'En direct',
  delayed: 'Position retardée',
  delayedHint: 'Le véhicule est peut-être hors réseau. Voici où il était {{age}}.',
  hidden: 'Pas de position récente',
  lastSeen: 'Vu pour la dernière fois à {{time}}, {{age}}. Ville la plus proche : {{town}}.',
  eta: 'Arrivée estimée',
  reaches: 'Passage estimé à {{town}}',
  lateArrival: 'Arrivée prévue à {{expected}}, au lieu de {{published}}.',
  planned: 'Horaire annoncé',
  left: 'Route restante',
  km: '{{km}} km',
  updated: 'Mise à jour',
  justNow: 'à l’instant',
  ago: 'il y a {{duration}}',
  map: 'Le véhicule en route vers {{town}}',
  unavailable: {
    too_early: {
      title: 'Le suivi n’a pas commencé',
      message: 'Il s’ouvre une heure avant le départ : {{when}}.',
    },
    no_position: {
      title: 'Pas encore de position',
      message: 'La carte s’affichera dès que le chauffeur partagera sa position.',
    },
    arrived: {
      title: 'Ce trajet est terminé',
      message: 'Le suivi s’arrête à l’arrivée.',
    },
    cancelled: {
      title: 'Ce trajet est annulé',
      message: 'Votre billet indique son remboursement.',
    },
  },
};
