import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import { sayAmount, sayWhen, type Notice } from '../../identity';
import { saySubject } from '../../sales';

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

export const passengersClosed: Notice<{ subject: OrderSubject; startsAt: Instant; seats: string }> = {
  key: 'passengers_closed',
  kind: 'support',
  bySms: true,
  text: {
    fr: ({ subject, startsAt, seats }) => ({
      title: 'Places annulées',
      body: `${saySubject(subject, 'fr')} du ${sayWhen(startsAt, 'fr')} : l’assistance a annulé ${seats}. Vos autres places restent valables.`,
    }),
    ar: ({ subject, startsAt, seats }) => ({
      title: 'أُلغيت مقاعد',
      body: `${saySubject(subject, 'ar')} ليوم ${sayWhen(startsAt, 'ar')}: ألغى فريق الدعم ${seats}. تبقى مقاعدك الأخرى صالحة.`,
    }),
    en: ({ subject, startsAt, seats }) => ({
      title: 'Seats cancelled',
      body: `${saySubject(subject, 'en')} on ${sayWhen(startsAt, 'en')}: support cancelled ${seats}. Your other seats are still valid.`,
    }),
  },
};
