import type { drive as english } from '../en/drive';
import type { French } from '../en/types';

export const drive: French<typeof english> = {
  title: 'Mode conduite',
  start: 'Partager la position',
  stop: 'Arrêter le partage',
  off: 'La position n’est pas partagée',
  purpose:
    'La position de ce téléphone est envoyée toutes les 30 secondes jusqu’à l’arrivée. Seuls les voyageurs de ce trajet et votre compagnie la voient.',
  sharing: 'La position est partagée',
  searching: 'Recherche de la position…',
  buffers: 'Sans réseau, les positions sont gardées et envoyées plus tard.',
  lastFix: 'Dernière position',
  unsent: 'En attente d’envoi',
  canLock: 'Vous pouvez verrouiller l’écran. Laissez le téléphone en charge.',
  keepOpen: 'Dans un navigateur, gardez cette page ouverte et l’écran allumé.',
  blocked: 'Le mode conduite ne peut pas démarrer',
  denied:
    'Les voyageurs suivent le véhicule grâce à la position de ce téléphone. Autorisez la localisation pour Intercity dans les réglages, puis réessayez.',
  unavailable: 'Activez la localisation du téléphone, puis réessayez.',
  tooEarly: 'Il s’ouvre une heure avant le départ : {{when}}.',
  over: 'Ce trajet est terminé.',
  otherTrip: 'Ce téléphone partage sa position pour un autre trajet. Démarrer ici y met fin.',
  approximate:
    'Intercity ne reçoit qu’une position approximative, à des kilomètres près. Activez la position exacte dans les réglages, puis réessayez.',
  notSending: 'La position n’est pas envoyée',
  noFix:
    'Le téléphone ne trouve pas de position précise. Vérifiez que la localisation est activée, et placez-le près d’une vitre.',
  doubted: 'Le téléphone donne des positions impossibles. Désactivez sa localisation, puis réactivez-la.',
  putBack: 'Le départ a été repoussé. Le partage reprendra tout seul : {{when}}.',
  otherPhone: 'Un autre téléphone partage la position de ce trajet',
  otherPhoneHint: 'Un seul peut le faire. Si vous prenez le relais, l’autre s’arrête et en est averti.',
  takeOver: 'Prendre le relais',
  taken_over: 'Un autre téléphone a pris le relais : celui-ci ne partage plus sa position.',
  interrupted: 'Le partage s’est arrêté, car la localisation du téléphone n’est plus disponible. Relancez-le.',
};
