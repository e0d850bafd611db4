import type { OrderSubject } from '@intercity/core/contract/orders';
import { groupTicketCode } from '@intercity/core/rules/ticket-code';
import { isolate } from '@intercity/core/rules/text';
import type { Instant } from '@intercity/core/rules/time';
import type { Notice } from '../notifications/notice';
import { saySubject, sayWhen } from '../notifications/wording';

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
