import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import { REMINDER_KEY } from '@intercity/core/contract/identity/notifications';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { isolate } from '@intercity/core/rules/text';
import type { Instant } from '@intercity/core/rules/time';
import { sayWhen, type Notice } from '../../identity';
import { saySubject } from '../../sales';

export const bookingConfirmed: Notice<{ subject: OrderSubject; startsAt: Instant; code: string }> = {
  key: 'booking_confirmed',
  kind: 'trip',
  text: {
    fr: ({ subject, startsAt, code }) => ({
      title: 'Votre billet est prêt',
      body: `${saySubject(subject, 'fr')}, le ${sayWhen(startsAt, 'fr')}, avec ${subject.provider}. Code ${groupTicketCode(code)}.`,
    }),
    ar: ({ subject, startsAt, code }) => ({
      title: 'تذكرتك جاهزة',
      body: `${saySubject(subject, 'ar')}، يوم ${sayWhen(startsAt, 'ar')}، مع ${subject.provider}. الرمز ${isolate(groupTicketCode(code))}.`,
    }),
    en: ({ subject, startsAt, code }) => ({
      title: 'Your ticket is ready',
      body: `${saySubject(subject, 'en')}, on ${sayWhen(startsAt, 'en')}, with ${subject.provider}. Code ${groupTicketCode(code)}.`,
    }),
  },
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
