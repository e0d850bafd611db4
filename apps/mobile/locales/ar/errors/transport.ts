import type { transportErrors } from '@intercity/core/contract/transport/errors';

export const transportErrorTexts: Record<keyof typeof transportErrors, string> = {
  towns_locked: 'هناك تذاكر مبيعة أو محجوزة لمدينة تريد حذفها. أبقِ عليها أو ألغِ الرحلة.',
  seat_in_use: 'هذه المركبة لا تتسع للركاب. اختر من يُرد إليهم الثمن.',
  trip_changed: 'تغيّرت هذه الرحلة أو ركابها للتو. لم يُنفَّذ شيء: راجع الجديد ثم أعد المحاولة.',
  series_too_long: 'لا تتجاوز السلسلة 366 رحلة قادمة. اختر يومًا أقرب.',
  cash_already_given: 'سبق رد هذا المبلغ. لا تردّه مرة أخرى.',
  too_many_ticket_sms:
    'يمكن إرسال التذكرة {{perPassenger}} مرات في اليوم، و{{perAccount}} تذكرة في المجموع. أعد المحاولة غدًا أو أرسل رمزها بنفسك.',
  seat_taken: 'حُجز هذا المقعد للتو. اختر مقعدًا آخر.',
  sales_closed: 'انتهى بيع تذاكر هذه الرحلة. اختر رحلة أخرى.',
  too_many_unpaid: 'لديك حجوزات كثيرة غير مدفوعة. ادفع أحدها أو ألغِه أولًا.',
  unknown_seat: 'لا يوجد هذا المقعد في المركبة.',
  outside_pickup_area: 'خارج منطقة الاصطحاب. انقل الدبوس إلى داخل المنطقة المحددة.',
  pickup_closed: 'فات وقت الاصطحاب من المنزل لهذه الرحلة. توجّه إلى نقطة الانطلاق.',
  unknown_stop: 'لم تعد هذه الرحلة تتوقف في هاتين المدينتين. أعد البحث.',
  adult_required: 'يجب أن يرافق شخص بالغ الرضيع أو الطفل المسافر مجانًا.',
};
