import type { home as english } from '../en/home';
import type { French } from '../types';

export const home: French<typeof english> = {
  greeting: 'Bonjour',
  mode: 'Voyager ou louer',
  travel: 'Voyager',
  rent: 'Louer',
  notifications: 'Notifications',
  pointsWorth: 'Soit {{amount}} de remise sur une place ou une location',
  pointsHint: 'Gagnez 1 point par 100 MRU payés',
};
