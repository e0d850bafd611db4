import type { OrderSubject } from '@intercity/core/contract/orders';
import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import type { Notice } from '../notifications/notice';
import { sayAmount, saySubject, sayWhen } from '../notifications/wording';

export const supportReplied: Notice<{ preview: string }> = {
  key: 'support_replied',
  kind: 'support',
  text: {
    fr: ({ preview }) => ({ title: 'L’assistance vous a répondu', body: preview }),
    ar: ({ preview }) => ({ title: 'ردّ عليك فريق الدعم', body: preview }),
    en: ({ preview }) => ({ title: 'Support has replied', body: preview }),
  },
};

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

export const paymentRejected: Notice<{ subject: OrderSubject; amountMRU: Amount }> = {
  key: 'payment_rejected',
  kind: 'support',
  text: {
    fr: ({ subject, amountMRU }) => ({
      title: 'Paiement non reçu',
      body: `${saySubject(subject, 'fr')} : nous n’avons pas reçu ${sayAmount(amountMRU, 'fr')}. Si votre portefeuille a été débité, écrivez-nous.`,
    }),
    ar: ({ subject, amountMRU }) => ({
      title: 'لم يصل الدفع',
      body: `${saySubject(subject, 'ar')}: لم نستلم مبلغ ${sayAmount(amountMRU, 'ar')}. إن خُصم من محفظتك فراسلنا.`,
    }),
    en: ({ subject, amountMRU }) => ({
      title: 'Payment not received',
      body: `${saySubject(subject, 'en')}: we did not receive ${sayAmount(amountMRU, 'en')}. If your wallet was debited, write to us.`,
    }),
  },
};
