import type { PromotionTexts } from '@intercity/core/contract/notifications';
import type { OrderSubject } from '@intercity/core/contract/orders';
import { REMINDER_KEY } from '@intercity/core/rules/reminders';
import type { Instant } from '@intercity/core/rules/time';
import type { Notice } from './notice';
import { saySubject, sayWhen } from './wording';

export const promotion: Notice<PromotionTexts> = {
  key: 'promotion',
  kind: 'promo',
  text: { fr: (texts) => texts.fr, ar: (texts) => texts.ar, en: (texts) => texts.en },
};

export const departureReminder: Notice<{ subject: OrderSubject; startsAt: Instant }> = {
  key: REMINDER_KEY,
  kind: 'trip',
  text: {
    fr: ({ subject, startsAt }) => ({
      title: 'Votre départ approche',
      body: `${saySubject(subject, 'fr')}, le ${sayWhen(startsAt, 'fr')}, avec ${subject.provider}.`,
    }),
    ar: ({ subject, startsAt }) => ({
      title: 'اقترب موعد رحلتك',
      body: `${saySubject(subject, 'ar')}، يوم ${sayWhen(startsAt, 'ar')}، مع ${subject.provider}.`,
    }),
    en: ({ subject, startsAt }) => ({
      title: 'Your trip leaves soon',
      body: `${saySubject(subject, 'en')}, on ${sayWhen(startsAt, 'en')}, with ${subject.provider}.`,
    }),
  },
};
