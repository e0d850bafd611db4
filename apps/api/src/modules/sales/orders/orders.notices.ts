import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Instant } from '@intercity/core/rules/time';
import { sayWhen, type Notice } from '../../identity';
import { saySubject } from './wording';

export const orderClosed: Notice<{ subject: OrderSubject; startsAt: Instant }> = {
  key: 'order_closed',
  kind: 'support',
  bySms: true,
  text: {
    fr: ({ subject, startsAt }) => ({
      title: 'Réservation annulée',
      body: `L’assistance a annulé votre réservation ${saySubject(subject, 'fr')} du ${sayWhen(startsAt, 'fr')}.`,
    }),
    ar: ({ subject, startsAt }) => ({
      title: 'أُلغي الحجز',
      body: `ألغى فريق الدعم حجزك ${saySubject(subject, 'ar')} ليوم ${sayWhen(startsAt, 'ar')}.`,
    }),
    en: ({ subject, startsAt }) => ({
      title: 'Booking cancelled',
      body: `Support cancelled your booking for ${saySubject(subject, 'en')} on ${sayWhen(startsAt, 'en')}.`,
    }),
  },
};
