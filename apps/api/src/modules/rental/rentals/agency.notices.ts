import { BY_SMS, notice } from './rental-notice';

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
  withdrawnUnpaid: notice('rental_withdrawn_unpaid', {
    fr: ['Demande retirée', (w) => `Le client a retiré sa demande : ${w.rental}. Rien n’a été payé.`],
    ar: ['سُحب الطلب', (w) => `سحب المستأجر طلبه: ${w.rental}. لم يُدفع أي مبلغ.`],
    en: ['Request withdrawn', (w) => `The renter withdrew the request: ${w.rental}. Nothing was paid.`],
  }),
  cancelledLate: notice('rental_cancelled_late', {
    fr: [
      'Annulation tardive',
      (w) => `Annulation tardive : ${w.rental}. Montant conservé : ${w.amount}. Les dates sont libres.`,
    ],
    ar: ['إلغاء متأخر', (w) => `إلغاء متأخر: ${w.rental}. المبلغ المحتفَظ به: ${w.amount}. أصبحت التواريخ متاحة.`],
    en: [
      'Late cancellation',
      (w) => `Cancelled late: ${w.rental}. Amount kept: ${w.amount}. The dates are free again.`,
    ],
  }),
  lapsed: notice('rental_lapsed', {
    fr: [
      'Location non payée',
      (w) => `Le client n’a pas payé à temps : ${w.rental}. Les dates sont de nouveau libres.`,
    ],
    ar: ['لم يُدفع الإيجار', (w) => `لم يدفع المستأجر في الوقت المحدد: ${w.rental}. أصبحت التواريخ متاحة من جديد.`],
    en: ['Rental not paid', (w) => `The renter did not pay in time: ${w.rental}. The dates are free again.`],
  }),
  closedWhileOut: notice(
    'rental_closed_while_out',
    {
      fr: [
        'Location close par l’assistance',
        (w) =>
          `L’assistance a clos la location : ${w.rental}. Le véhicule reste sorti jusqu’à ce que vous marquiez son retour.`,
      ],
      ar: [
        'أغلق الدعم الحجز',
        (w) => `أغلق فريق الدعم الحجز: ${w.rental}. تبقى المركبة خارج الوكالة حتى تسجّل إرجاعها.`,
      ],
      en: [
        'Support closed a rental',
        (w) => `Support closed the rental: ${w.rental}. The vehicle is out until you mark its return.`,
      ],
    },
    BY_SMS,
  ),
  overdue: notice(
    'rental_overdue_at_agency',
    {
      fr: [
        'Véhicule en retard',
        (w) => `${w.vehicle} devait rentrer le ${w.end}. Appelez le client, ou marquez son retour.`,
      ],
      ar: ['تأخر إرجاع مركبة', (w) => `كان موعد إرجاع ${w.vehicle} يوم ${w.end}. اتصل بالمستأجر أو سجّل إرجاعها.`],
      en: ['Vehicle overdue', (w) => `${w.vehicle} was due back on ${w.end}. Call the renter, or mark its return.`],
    },
    BY_SMS,
  ),
  extensionRequested: notice(
    'rental_extension_requested',
    {
      fr: [
        'Demande de prolongation',
        (w) => `Prolongation demandée : ${w.vehicle}, jusqu’au ${w.end}. Répondez avant le ${w.deadline}.`,
      ],
      ar: ['طلب تمديد', (w) => `طلب تمديد: ${w.vehicle}، حتى ${w.end}. يُرجى الرد قبل ${w.deadline}.`],
      en: [
        'Extension requested',
        (w) => `Extension request: ${w.vehicle}, until ${w.end}. Answer before ${w.deadline}.`,
      ],
    },
    BY_SMS,
  ),
  extended: notice(
    'rental_extended_at_agency',
    {
      fr: ['Location prolongée', (w) => `${w.vehicle} rentre désormais le ${w.end}.`],
      ar: ['تم تمديد الإيجار', (w) => `أصبح موعد إرجاع ${w.vehicle} يوم ${w.end}.`],
      en: ['Rental extended', (w) => `${w.vehicle} is now due back on ${w.end}.`],
    },
    BY_SMS,
  ),
  notExtended: notice('rental_not_extended_at_agency', {
    fr: ['Prolongation abandonnée', (w) => `La prolongation n’a pas abouti : ${w.vehicle} rentre le ${w.start}.`],
    ar: ['لم يتم التمديد', (w) => `لم يتم التمديد: موعد إرجاع ${w.vehicle} يوم ${w.start}.`],
    en: ['Extension dropped', (w) => `The extension fell through: ${w.vehicle} is due back on ${w.start}.`],
  }),
};
