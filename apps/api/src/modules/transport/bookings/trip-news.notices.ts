import type { Language } from '@intercity/core/contract/common/fields';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Stop } from '@intercity/core/contract/transport/trips';
import { isolate } from '@intercity/core/rules/text';
import type { Instant } from '@intercity/core/rules/time';
import { sayDelayReason } from '@intercity/core/rules/transport/delays';
import { sayWhen, type Notice } from '../../identity';
import { saySubject } from '../../sales';

export interface TripNews {
  subject: OrderSubject;
  startsAt: Instant;
  isFreeToCancel: boolean;
  /** Null for seats that were only held. */
  paidWith: 'wallet' | 'cash' | null;
}

/** What is new on a ticket, apart from its departure. */
export interface TicketNews {
  arriveAt?: Instant;
  /** For a home pick-up. */
  readyAt?: Instant;
  departurePoint?: Pick<Stop, 'place' | 'placeAr'>;
  luggageKg?: number;
  moves?: { from: string; to: string }[];
}

interface DelayNews extends TripNews, TicketNews {
  minutes: number;
  reason: string;
  /** Null once the coach has left the passenger's stop. */
  expectedAt: Instant | null;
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

type Sentences = Record<
  'departure' | 'arrival' | 'ready' | 'place' | 'luggage' | 'reason',
  (fact: string) => string
> & {
  noPlace: string;
  seat(to: string, from: string): string;
};

const SENTENCES: Record<Language, Sentences> = {
  fr: {
    departure: (when) => `Départ prévu le ${when}.`,
    arrival: (when) => `Arrivée prévue le ${when}.`,
    ready: (when) => `Prise en charge à domicile dès le ${when}.`,
    place: (place) => `Nouveau point de départ : ${place}.`,
    noPlace: 'Demandez le nouveau point de départ au transporteur.',
    luggage: (kg) => `Bagages inclus : ${kg} kg.`,
    reason: (reason) => `Motif : ${reason}.`,
    seat: (to, from) => `Place ${to} au lieu de ${from}.`,
  },
  ar: {
    departure: (when) => `الانطلاق المتوقع يوم ${when}.`,
    arrival: (when) => `الوصول المتوقع يوم ${when}.`,
    ready: (when) => `استعد للاصطحاب من المنزل يوم ${when}.`,
    place: (place) => `نقطة الانطلاق الجديدة: ${place}.`,
    noPlace: 'اسأل الناقل عن نقطة الانطلاق الجديدة.',
    luggage: (kg) => `الأمتعة المشمولة: ${kg} كغ.`,
    reason: (reason) => `السبب: ${reason}.`,
    seat: (to, from) => `المقعد ${isolate(to)} بدل ${isolate(from)}.`,
  },
  en: {
    departure: (when) => `Expected departure: ${when}.`,
    arrival: (when) => `Expected arrival: ${when}.`,
    ready: (when) => `Be ready for your home pick-up on ${when}.`,
    place: (place) => `New departure point: ${place}.`,
    noPlace: 'Ask the carrier for the new departure point.',
    luggage: (kg) => `Luggage included: ${kg} kg.`,
    reason: (reason) => `Reason: ${reason}.`,
    seat: (to, from) => `Seat ${to} instead of ${from}.`,
  },
};

function sayDetails(news: TicketNews & Partial<DelayNews>, language: Language): string {
  const { expectedAt, arriveAt, readyAt, departurePoint: point, luggageKg, reason, moves = [] } = news;
  const say = SENTENCES[language];
  const place = point && ((language === 'ar' && point.placeAr) || point.place || point.placeAr);
  const sentences = [
    expectedAt && say.departure(sayWhen(expectedAt, language)),
    point && (place ? say.place(place) : say.noPlace),
    readyAt && say.ready(sayWhen(readyAt, language)),
    arriveAt && say.arrival(sayWhen(arriveAt, language)),
    ...moves.map(({ from, to }) => say.seat(to, from)),
    luggageKg !== undefined && say.luggage(String(luggageKg)),
    reason && say.reason(sayDelayReason(reason, language)),
  ];
  return sentences.map((sentence) => (sentence ? ` ${sentence}` : '')).join('');
}

const arabicCarrier = ({ subject }: TripNews): string => subject.providerAr ?? subject.provider;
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
      body: `ألغت ${arabicCarrier(news)} رحلة ${saySubject(news.subject, 'ar')} يوم ${sayWhen(news.startsAt, 'ar')}.${sayRefund(news, 'ar')}`,
    }),
    en: (news) => ({
      title: 'Trip cancelled',
      body: `${news.subject.provider} has cancelled the ${saySubject(news.subject, 'en')} trip of ${sayWhen(news.startsAt, 'en')}.${sayRefund(news, 'en')}`,
    }),
  },
};

export const tripMoved: Notice<TripNews & TicketNews> = {
  key: 'trip_moved',
  kind: 'trip',
  bySms: true,
  text: {
    fr: (news) => ({
      title: 'Nouvelle heure de départ',
      body: `Votre trajet ${saySubject(news.subject, 'fr')} avec ${news.subject.provider} part désormais le ${sayWhen(news.startsAt, 'fr')}.${sayDetails(news, 'fr')}${sayChoice(news, 'fr')}`,
    }),
    ar: (news) => ({
      title: 'موعد جديد للانطلاق',
      body: `أصبح موعد رحلتك ${saySubject(news.subject, 'ar')} مع ${arabicCarrier(news)} يوم ${sayWhen(news.startsAt, 'ar')}.${sayDetails(news, 'ar')}${sayChoice(news, 'ar')}`,
    }),
    en: (news) => ({
      title: 'New departure time',
      body: `Your ${saySubject(news.subject, 'en')} trip with ${news.subject.provider} now leaves on ${sayWhen(news.startsAt, 'en')}.${sayDetails(news, 'en')}${sayChoice(news, 'en')}`,
    }),
  },
};

export const ticketChanged: Notice<TripNews & TicketNews> = {
  key: 'ticket_changed',
  kind: 'trip',
  bySms: true,
  text: {
    fr: (news) => ({
      title: 'Votre billet a changé',
      body: `${news.subject.provider} a modifié le trajet ${saySubject(news.subject, 'fr')} du ${sayWhen(news.startsAt, 'fr')}.${sayDetails(news, 'fr')}`,
    }),
    ar: (news) => ({
      title: 'تغيّرت تذكرتك',
      body: `عدّلت ${arabicCarrier(news)} رحلة ${saySubject(news.subject, 'ar')} يوم ${sayWhen(news.startsAt, 'ar')}.${sayDetails(news, 'ar')}`,
    }),
    en: (news) => ({
      title: 'Your ticket has changed',
      body: `${news.subject.provider} has changed the ${saySubject(news.subject, 'en')} trip of ${sayWhen(news.startsAt, 'en')}.${sayDetails(news, 'en')}`,
    }),
  },
};

export const tripDelayed: Notice<DelayNews> = {
  key: 'trip_delayed',
  kind: 'trip',
  bySms: true,
  text: {
    fr: (news) => ({
      title: news.minutes > 0 ? 'Trajet retardé' : 'Trajet de nouveau à l’heure',
      body: `Votre trajet ${saySubject(news.subject, 'fr')} avec ${news.subject.provider} ${news.minutes > 0 ? `a ${news.minutes} min de retard` : 'est de nouveau à l’heure'}.${sayDetails(news, 'fr')}${sayChoice(news, 'fr')}`,
    }),
    ar: (news) => ({
      title: news.minutes > 0 ? 'تأخرت الرحلة' : 'عادت الرحلة إلى موعدها',
      body: `رحلتك ${saySubject(news.subject, 'ar')} مع ${arabicCarrier(news)} ${news.minutes > 0 ? `متأخرة ${news.minutes} د` : 'عادت إلى موعدها'}.${sayDetails(news, 'ar')}${sayChoice(news, 'ar')}`,
    }),
    en: (news) => ({
      title: news.minutes > 0 ? 'Trip delayed' : 'Trip on time again',
      body: `Your ${saySubject(news.subject, 'en')} trip with ${news.subject.provider} is ${news.minutes > 0 ? `${news.minutes} min late` : 'on time again'}.${sayDetails(news, 'en')}${sayChoice(news, 'en')}`,
    }),
  },
};

export const seatsWithdrawn: Notice<TripNews & { seats: string[] }> = {
  key: 'seats_withdrawn',
  kind: 'trip',
  bySms: true,
  text: {
    fr: (news) => ({
      title: 'Place annulée',
      body: `${news.subject.provider} fait le trajet ${saySubject(news.subject, 'fr')} du ${sayWhen(news.startsAt, 'fr')} avec un véhicule plus petit, et annule : ${news.seats.join(', ')}.${sayRefund(news, 'fr')}`,
    }),
    ar: (news) => ({
      title: 'أُلغي المقعد',
      body: `تسيّر ${arabicCarrier(news)} رحلة ${saySubject(news.subject, 'ar')} يوم ${sayWhen(news.startsAt, 'ar')} بمركبة أصغر، وألغت: ${news.seats.map(isolate).join('، ')}.${sayRefund(news, 'ar')}`,
    }),
    en: (news) => ({
      title: 'Seat cancelled',
      body: `${news.subject.provider} runs the ${saySubject(news.subject, 'en')} trip of ${sayWhen(news.startsAt, 'en')} with a smaller vehicle, and has cancelled: ${news.seats.join(', ')}.${sayRefund(news, 'en')}`,
    }),
  },
};
