import type { Language } from '@intercity/core/contract/fields';
import type { OrderSubject } from '@intercity/core/contract/sales/orders';
import type { Instant } from '@intercity/core/rules/time';
import { sayWhen, type Notice } from '../../identity';
import { saySubject } from '../../sales';

/** Nothing here names a person: the agency's notifications outlive the renter's account. */
export interface RentalFacts {
  subject: OrderSubject;
  startsAt: Instant;
  /** The deadline to answer or to pay. */
  expiresAt: Instant | null;
}

interface Words {
  /** "Toyota Hilux, le 10 mars à 09:00" */
  rental: string;
  agency: string;
  deadline: string;
}

const ON: Record<Language, string> = { fr: ', le', ar: '، يوم', en: ', on' };

function notice(
  key: string,
  wording: Record<Language, [title: string, body: (words: Words) => string]>,
  delivery: { bySms?: true } = {},
): Notice<RentalFacts> {
  const text =
    (language: Language) =>
    ({ subject, startsAt, expiresAt }: RentalFacts) => ({
      title: wording[language][0],
      body: wording[language][1]({
        rental: `${saySubject(subject, language)}${ON[language]} ${sayWhen(startsAt, language)}`,
        agency: subject.provider,
        deadline: sayWhen(expiresAt ?? startsAt, language),
      }),
    });
  return { key, kind: 'rental', ...delivery, text: { fr: text('fr'), ar: text('ar'), en: text('en') } };
}

const BY_SMS = { bySms: true } as const;

export const toAgency = {
  requested: notice(
    'rental_requested',
    {
      fr: ['Nouvelle demande', (w) => `Demande de location : ${w.rental}. Répondez avant le ${w.deadline}.`],
      ar: ['طلب تأجير جديد', (w) => `طلب تأجير: ${w.rental}. يُرجى الرد قبل ${w.deadline}.`],
      en: ['New request', (w) => `Rental request: ${w.rental}. Answer before ${w.deadline}.`],
    },
    BY_SMS,
  ),
  paid: notice(
    'rental_paid',
    {
      fr: ['Location payée', (w) => `Location payée : ${w.rental}. Préparez le véhicule.`],
      ar: ['تم دفع الإيجار', (w) => `تم دفع الإيجار: ${w.rental}. جهّز المركبة.`],
      en: ['Rental paid', (w) => `Rental paid: ${w.rental}. Get the vehicle ready.`],
    },
    BY_SMS,
  ),
  withdrawn: notice('rental_withdrawn', {
    fr: ['Location annulée', (w) => `Location annulée : ${w.rental}. Les dates sont de nouveau libres.`],
    ar: ['أُلغي الحجز', (w) => `أُلغي الحجز: ${w.rental}. أصبحت التواريخ متاحة من جديد.`],
    en: ['Rental cancelled', (w) => `Rental cancelled: ${w.rental}. The dates are free again.`],
  }),
};

export const toRenter = {
  accepted: notice(
    'rental_accepted',
    {
      fr: ['Demande acceptée', (w) => `${w.agency} a accepté : ${w.rental}. Payez avant le ${w.deadline}.`],
      ar: ['تم قبول طلبك', (w) => `قبلت ${w.agency} طلبك: ${w.rental}. ادفع قبل ${w.deadline}.`],
      en: ['Request accepted', (w) => `${w.agency} accepted: ${w.rental}. Pay before ${w.deadline}.`],
    },
    BY_SMS,
  ),
  declined: notice(
    'rental_declined',
    {
      fr: ['Demande refusée', (w) => `${w.agency} a refusé : ${w.rental}. Rien n’a été débité.`],
      ar: ['رُفض طلبك', (w) => `رفضت ${w.agency} طلبك: ${w.rental}. لم يُخصم أي مبلغ.`],
      en: ['Request declined', (w) => `${w.agency} declined: ${w.rental}. Nothing was charged.`],
    },
    BY_SMS,
  ),
  unanswered: notice(
    'rental_unanswered',
    {
      fr: ['Demande sans réponse', (w) => `${w.agency} n’a pas répondu à temps : ${w.rental}. Rien n’a été débité.`],
      ar: ['لم يصل رد على طلبك', (w) => `لم تردّ ${w.agency} في الوقت المحدد: ${w.rental}. لم يُخصم أي مبلغ.`],
      en: ['No answer', (w) => `${w.agency} did not answer in time: ${w.rental}. Nothing was charged.`],
    },
    BY_SMS,
  ),
  unpaid: notice('rental_unpaid', {
    fr: ['Délai de paiement dépassé', (w) => `Location annulée faute de paiement à temps : ${w.rental}.`],
    ar: ['انتهت مهلة الدفع', (w) => `أُلغي الحجز لعدم وصول الدفع في الوقت المحدد: ${w.rental}.`],
    en: ['Time to pay ran out', (w) => `Rental cancelled, as no payment came in time: ${w.rental}.`],
  }),
  confirmed: notice('rental_confirmed', {
    fr: ['Location confirmée', (w) => `${w.rental}, chez ${w.agency}.`],
    ar: ['تم تأكيد الحجز', (w) => `${w.rental}، لدى ${w.agency}.`],
    en: ['Rental confirmed', (w) => `${w.rental}, at ${w.agency}.`],
  }),
  cancelled: notice(
    'rental_cancelled',
    {
      fr: ['Location annulée', (w) => `${w.agency} a annulé : ${w.rental}. Tout paiement est remboursé en entier.`],
      ar: ['أُلغي الحجز', (w) => `ألغت ${w.agency} الحجز: ${w.rental}. يُعاد أي مبلغ مدفوع كاملًا.`],
      en: ['Rental cancelled', (w) => `${w.agency} cancelled: ${w.rental}. Any payment is refunded in full.`],
    },
    BY_SMS,
  ),
  driverNamed: notice('rental_driver_named', {
    fr: ['Votre chauffeur est désigné', (w) => `${w.rental}. Son nom figure sur votre réservation.`],
    ar: ['تم تعيين سائقك', (w) => `${w.rental}. تجد اسمه في حجزك.`],
    en: ['Your driver is assigned', (w) => `${w.rental}. The name is on your reservation.`],
  }),
  returned: notice('rental_returned', {
    fr: ['Véhicule rendu', (w) => `Comment s’est passée votre location chez ${w.agency} ? Donnez votre avis.`],
    ar: ['تمت إعادة المركبة', (w) => `كيف كانت تجربتك مع ${w.agency}؟ شاركنا رأيك.`],
    en: ['Vehicle returned', (w) => `How was your rental with ${w.agency}? Leave a review.`],
  }),
};
