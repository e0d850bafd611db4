import type { NextLeg } from '@intercity/core/contract/journeys/journeys';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Notice } from '../../identity';
import { saySubject } from '../../sales';

export const nextLegUpset: Notice<{ subject: OrderSubject; problem: NonNullable<NextLeg['problem']> }> = {
  key: 'next_leg_upset',
  kind: 'trip',
  text: {
    fr: ({ subject, problem }) => ({
      title: {
        cancelled: 'Votre correspondance est annulée',
        missed: 'Vous manqueriez votre correspondance',
        full: 'Votre correspondance est complète',
        moved: 'Votre correspondance change d’horaire',
      }[problem],
      body: `Vous n’avez pas encore de billet ${saySubject(subject, 'fr')}. Voyez les autres départs en correspondance.`,
    }),
    ar: ({ subject, problem }) => ({
      title: {
        cancelled: 'أُلغيت رحلتك الثانية',
        missed: 'ستفوتك رحلتك الثانية',
        full: 'امتلأت رحلتك الثانية',
        moved: 'تغيّر موعد رحلتك الثانية',
      }[problem],
      body: `ليست لديك بعدُ تذكرة ${saySubject(subject, 'ar')}. اطّلع على الرحلات الأخرى التي تلحق بها.`,
    }),
    en: ({ subject, problem }) => ({
      title: {
        cancelled: 'Your second trip is cancelled',
        missed: 'You would miss your second trip',
        full: 'Your second trip is full',
        moved: 'Your second trip has a new time',
      }[problem],
      body: `You have no ticket yet for ${saySubject(subject, 'en')}. See the other trips that connect.`,
    }),
  },
};
