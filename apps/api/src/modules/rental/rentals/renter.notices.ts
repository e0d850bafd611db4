import { BY_SMS, notice } from './rental-notice';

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
  noShow: notice(
    'rental_no_show',
    {
      fr: [
        'Véhicule non retiré',
        (w) =>
          `${w.agency} a clos la location, le véhicule n’ayant pas été retiré : ${w.rental}. Montant non remboursé : ${w.amount}.`,
      ],
      ar: [
        'لم تُستلم المركبة',
        (w) => `أغلقت ${w.agency} الحجز لعدم استلام المركبة: ${w.rental}. المبلغ غير المسترد: ${w.amount}.`,
      ],
      en: [
        'Vehicle not collected',
        (w) =>
          `${w.agency} closed the rental, as the vehicle was not collected: ${w.rental}. Not refunded: ${w.amount}.`,
      ],
    },
    BY_SMS,
  ),
  overdue: notice(
    'rental_overdue',
    {
      fr: [
        'Retour en retard',
        (w) => `${w.vehicle} était à rendre le ${w.end}. Rendez le véhicule à ${w.agency}, ou prolongez la location.`,
      ],
      ar: [
        'تأخر الإرجاع',
        (w) => `كان موعد إرجاع ${w.vehicle} يوم ${w.end}. أعد المركبة إلى ${w.agency} أو مدّد الإيجار.`,
      ],
      en: [
        'Return overdue',
        (w) => `${w.vehicle} was due back on ${w.end}. Return it to ${w.agency}, or extend the rental.`,
      ],
    },
    BY_SMS,
  ),
  extras: notice('rental_extras', {
    fr: ['Suppléments au retour', (w) => `${w.vehicle} : ${w.amount} de suppléments, qui se règlent chez ${w.agency}.`],
    ar: ['رسوم إضافية عند الإرجاع', (w) => `${w.vehicle}: رسوم إضافية قدرها ${w.amount}، تُسوّى لدى ${w.agency}.`],
    en: ['Extras at the return', (w) => `${w.vehicle}: ${w.amount} of extras, settled at ${w.agency}.`],
  }),
  extensionAccepted: notice(
    'rental_extension_accepted',
    {
      fr: [
        'Prolongation acceptée',
        (w) => `${w.agency} accepte de prolonger jusqu’au ${w.end}. Payez avant le ${w.deadline}.`,
      ],
      ar: ['تم قبول التمديد', (w) => `قبلت ${w.agency} التمديد حتى ${w.end}. ادفع قبل ${w.deadline}.`],
      en: ['Extension accepted', (w) => `${w.agency} agreed to extend until ${w.end}. Pay before ${w.deadline}.`],
    },
    BY_SMS,
  ),
  extended: notice('rental_extended', {
    fr: ['Location prolongée', (w) => `${w.vehicle} : à rendre le ${w.end}.`],
    ar: ['تم تمديد الإيجار', (w) => `${w.vehicle}: موعد الإرجاع يوم ${w.end}.`],
    en: ['Rental extended', (w) => `${w.vehicle}: return it by ${w.end}.`],
  }),
  notExtended: notice(
    'rental_not_extended',
    {
      fr: [
        'Location non prolongée',
        (w) => `La location n’a pas été prolongée : ${w.vehicle} reste à rendre le ${w.start}.`,
      ],
      ar: ['لم يتم التمديد', (w) => `لم يُمدَّد الإيجار: يبقى موعد إرجاع ${w.vehicle} يوم ${w.start}.`],
      en: ['Rental not extended', (w) => `The rental was not extended: ${w.vehicle} is still due back on ${w.start}.`],
    },
    BY_SMS,
  ),
};
