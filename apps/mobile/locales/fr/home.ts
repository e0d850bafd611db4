import type { home as english } from '../en/home';
import type { French } from '../en/types';

export const home: French<typeof english> = {
  greeting: 'Bonjour',
  eveningGreeting: 'Bonsoir',
  mode: 'Voyager ou louer',
  travel: 'Voyager',
  rent: 'Louer',
  notifications: 'Notifications',
  pointsWorth: 'Soit {{amount}} de remise sur une place ou une location',
  pointsHint: 'Gagnez 1 point par 100 MRU payés',
  seeAll: 'Tout voir',
  now: {
    pay: {
      booking: 'Vos places sont retenues',
      rental: 'Votre location est acceptée',
    },
    board: 'Départ dans {{duration}}',
    boardNow: 'C’est l’heure d’embarquer',
    aboard: 'Vous êtes à bord',
    track: 'En route',
    arrives: 'Arrivée prévue à {{time}}',
    ticket: 'Voir le billet',
    collect: 'À retirer le {{when}}',
    return: 'À rendre le {{when}}',
    reservation: 'Voir la réservation',
    rearrange: 'Votre voyage a changé',
    next_leg: 'Encore un billet à prendre',
  },
};
