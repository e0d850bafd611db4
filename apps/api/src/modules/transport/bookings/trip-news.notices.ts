import type { Language } from '@intercity/core/contract/fields';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Instant } from '@intercity/core/rules/time';
import { sayWhen, type Notice } from '../../identity';
import { saySubject } from '../../sales';

export interface TripNews {
  subject: OrderSubject;
  startsAt: Instant;
  isFreeToCancel: boolean;
  /** Null for seats that were only held. */
  paidWith: 'wallet' | 'cash' | null;
}

const REFUNDS: Record<Language, Record<'wallet' | 'cash', string>> = {
  fr: { wallet: ' Votre billet est remboursé en entier.', cash: ' Votre remboursement vous attend au guichet.' },
  ar: { wallet: ' سيُرد إليك ثمن التذكرة كاملًا.', cash: ' استلم ثمن تذكرتك من الشباك.' },
  en: { wallet: ' Your ticket is refunded in full.', cash: ' Collect your refund at the counter.' },
};
const FREE_TO_CANCEL: Record<Language, string> = {
  fr: ' Vous pouvez annuler sans frais.',
  ar: ' يمكنك الإلغاء مجانًا.',
  en: ' You can cancel free of charge.',
};

const sayRefund = ({ paidWith }: TripNews, language: Language): string => (paidWith ? REFUNDS[language][paidWith] : '');
const sayChoice = (news: TripNews, language: Language): string => (news.isFreeToCancel ? FREE_TO_CANCEL[language] : '');

export const tripCancelled: Notice<TripNews> = {
  key: 'trip_cancelled',
  kind: 'trip',
  bySms: true,
  text: {
    fr: (news) => ({
      title: 'Trajet annulé',
      body: `${news.subject.provider} a annulé le trajet ${saySubject(news.subject, 'fr')} du ${sayWhen(news.startsAt, 'fr')}.${sayRefund(news, 'fr')}`,
    }),
    ar: (news) => ({
      title: 'أُلغيت الرحلة',
      body: `ألغت ${news.subject.provider} رحلة ${saySubject(news.subject, 'ar')} يوم ${sayWhen(news.startsAt, 'ar')}.${sayRefund(news, 'ar')}`,
    }),
    en: (news) => ({
      title: 'Trip cancelled',
      body: `${news.subject.provider} has cancelled the ${saySubject(news.subject, 'en')} trip of ${sayWhen(news.startsAt, 'en')}.${sayRefund(news, 'en')}`,
    }),
  },
};

export const tripMoved: Notice<TripNews> = {
  key: 'trip_moved',
  kind: 'trip',
  bySms: true,
  text: {
    fr: (news) => ({
      title: 'Nouvelle heure de départ',
      body: `Votre trajet ${saySubject(news.subject, 'fr')} avec ${news.subject.provider} part désormais le ${sayWhen(news.startsAt, 'fr')}.${sayChoice(news, 'fr')}`,
    }),
    ar: (news) => ({
      title: 'موعد جديد للانطلاق',
      body: `أصبح موعد رحلتك ${saySubject(news.subject, 'ar')} مع ${news.subject.provider} يوم ${sayWhen(news.startsAt, 'ar')}.${sayChoice(news, 'ar')}`,
    }),
    en: (news) => ({
      title: 'New departure time',
      body: `Your ${saySubject(news.subject, 'en')} trip with ${news.subject.provider} now leaves on ${sayWhen(news.startsAt, 'en')}.${sayChoice(news, 'en')}`,
    }),
  },
};
