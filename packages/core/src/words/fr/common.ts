import type { commonWords as english } from '../en/common';
import type { French } from '../en/types';

export const commonWords: French<typeof english> = {
  appName: 'Intercity',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  currency: 'MRU',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    both: '{{hours}} h {{minutes}}',
  },
  calendar: {
    weekdays: 'dim.,lun.,mar.,mer.,jeu.,ven.,sam.',
    months: 'janvier,février,mars,avril,mai,juin,juillet,août,septembre,octobre,novembre,décembre',
    shortMonths: 'janv.,févr.,mars,avr.,mai,juin,juil.,août,sept.,oct.,nov.,déc.',
  },
};
