import type { journey as english } from '../en/journey';
import type { Arabic } from '../types';

export const journey: Arabic<typeof english> = {
  "title": "مسار سفرك",
  "short": "المسار",
  "named": "مسار {{towns}}",
  "arrow": "←",
  "steps_zero": "لا مراحل",
  "steps_one": "مرحلة واحدة",
  "steps_two": "مرحلتان",
  "steps_few": "{{count}} مراحل",
  "steps_many": "{{count}} مرحلة",
  "steps_other": "{{count}} مرحلة",
  "timeline": "مرحلة بمرحلة",
  "total": "إجمالي السفر",
  "toPay": "منها {{amount}} لم تُدفع بعد",
  "afterRefund": "بعد استرداد {{amount}}",
  "refund": "الاسترداد: {{amount}}",
  "wait": "{{duration}} في {{town}}",
  "moved": "تغيّر الموعد",
  "movedFrom": "كان الموعد {{when}}",
  "withDriver": "مع سائق",
  "selfDrive": "بدون سائق",
  "rentalTimes": "من {{time}} إلى {{until}}",
  "track": "تتبّع",
  "empty": "لا حجوزات في هذا المسار",
  "effect": {
    "stranded": "لم تعد هناك رحلة توصلك",
    "missed": "ستصل بعد الموعد",
    "overrun": "ينتهي متأخرًا عن موعد المغادرة"
  },
  "nextLeg": {
    "action": "احجز التذكرة الثانية",
    "unbooked": "لم تُحجز بعد",
    "offSale": "لم تعد معروضة: اختر رحلة أخرى",
    "notCounted": "دون التذكرة الثانية"
  },
  "advice": {
    "cancelled": "أُلغيت رحلة {{route}}",
    "moved": "تغيّر موعد رحلة {{route}}",
    "replaced": "رحلة {{route}} لا تناسب بقية السفر",
    "why": {
      "cancelled": "ألغت {{carrier}} مغادرة {{when}}. يُردّ إليك مبلغ {{amount}}، وتجد حالته في الإيصال.",
      "moved": "تغادر {{carrier}} الآن يوم {{when}} بدلًا من {{was}}. تذكرتك ما زالت صالحة.",
      "replaced": "تغادر رحلتك الجديدة مع {{carrier}} يوم {{when}}."
    },
    "affects_zero": "لا يؤثر ذلك على حجز آخر",
    "affects_one": "يؤثر ذلك على حجز آخر",
    "affects_two": "يؤثر ذلك على حجزين آخرين",
    "affects_few": "يؤثر ذلك على {{count}} حجوزات أخرى",
    "affects_many": "يؤثر ذلك على {{count}} حجزًا آخر",
    "affects_other": "يؤثر ذلك على {{count}} حجز آخر",
    "effect": {
      "stranded": "{{name}}، {{when}}",
      "missed": "{{name}}، {{when}}: ستصل بعد الموعد",
      "overrun": "{{name}}، حتى {{when}}: متأخر عن هذه المغادرة"
    },
    "restHolds": "حجوزاتك الأخرى لم تتأثر.",
    "twoTickets": "لديك حجز آخر على هذا الخط. ألغِ هذا الحجز إن لم تعد بحاجة إليه.",
    "open": "اعرض الخيارات",
    "alternatives": "اختر رحلة أخرى",
    "fits": "تناسب بقية سفرك",
    "clashes": "تتعارض مع {{names}}"
  },
  "rest": {
    "title": "أو ألغِ ما تبقّى",
    "free": "الإلغاء مجاني حتى {{when}}",
    "late": "انتهت مهلة الإلغاء المجاني: لا يُردّ مبلغ {{amount}} المدفوع",
    "unpaid": "غير مدفوع: بلا رسوم",
    "total": "ستسترد",
    "action_zero": "إلغاء الحجوزات",
    "action_one": "إلغاء هذا الحجز",
    "action_two": "إلغاء الحجزين",
    "action_few": "إلغاء {{count}} حجوزات",
    "action_many": "إلغاء {{count}} حجزًا",
    "action_other": "إلغاء {{count}} حجز",
    "warning": "لا يمكن التراجع عن ذلك. تُردّ المبالغ إلى المحافظ التي دفعت.",
    "done": "أُلغي ما تبقّى من السفر."
  },
  "offers": {
    "vehicles": "مركبة في {{town}}",
    "freeFrom": "متاحة من {{start}} إلى {{end}}",
    "free_zero": "غير متاحة",
    "free_one": "واحدة متاحة",
    "free_two": "اثنتان متاحتان",
    "free_few": "{{count}} متاحة",
    "free_many": "{{count}} متاحة",
    "free_other": "{{count}} متاحة",
    "fromPerDay": "من {{amount}} لليوم",
    "getThere": "الذهاب: {{route}}",
    "comeBack": "العودة: {{route}}",
    "noTrip": "لا رحلة مباشرة فيها مقاعد في هذه الفترة.",
    "allTrips": "أيام ورحلات أخرى"
  },
  "party": {
    "title": "مقاعد أم مركبة خاصة؟",
    "oneWay": "ذهاب فقط",
    "perDay": "لليوم",
    "perPerson": "{{amount}} للفرد",
    "noSeats": "غير متوفرة",
    "covers": "يشمل السعر المركبة وسائقها لمدة 24 ساعة ابتداءً من {{start}}، انطلاقًا من {{town}} وعودةً إليها. السفر الأطول يتطلب أيامًا أكثر. لا يشمل الوقود ولا مبلغ الضمان.",
    "open": "اعرض هذه المركبة"
  },
  "list": {
    "title": "حجوزاتي",
    "upcoming": "القادمة",
    "past": "السابقة",
    "kind": {
      "all": "الكل",
      "booking": "الرحلات",
      "rental": "التأجير"
    },
    "again": "احجز مجددًا",
    "none": {
      "upcoming": "لا حجوزات قادمة",
      "past": "لا حجوزات سابقة",
      "hint": "تجد هنا تذاكرك وحجوزات التأجير، وتُفتح دون شبكة."
    },
    "find": {
      "booking": "ابحث عن رحلة",
      "rental": "ابحث عن مركبة"
    }
  }
};
