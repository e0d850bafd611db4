import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import { sayAmount, sayWhen, type Notice } from '../identity';
import { saySubject } from '../sales';

export const supportReplied: Notice<{ preview: string }> = {
  key: 'support_replied',
  kind: 'support',
  text: {
    fr: ({ preview }) => ({ title: 'L’assistance vous a répondu', body: preview }),
    ar: ({ preview }) => ({ title: 'ردّ عليك فريق الدعم', body: preview }),
    en: ({ preview }) => ({ title: 'Support has replied', body: preview }),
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
