import type { bookingErrors } from '@intercity/core/contract/errors/booking';

export const bookingErrorTexts: Record<keyof typeof bookingErrors, string> = {
  seat_taken: 'حُجز هذا المقعد للتو. اختر مقعدًا آخر.',
  sales_closed: 'انتهى بيع تذاكر هذه الرحلة. اختر رحلة أخرى.',
  too_many_unpaid: 'لديك حجوزات كثيرة غير مدفوعة. ادفع أحدها أو ألغِه أولًا.',
  payment_in_progress: 'هناك عملية دفع جارية. انتظر نتيجتها قبل أي تعديل.',
  already_paid: 'تم الدفع من قبل، ولم يُخصم منك شيء مرة أخرى.',
  not_payable: 'هذا الطلب لا ينتظر الدفع. لم يُخصم منك شيء.',
  price_changed: 'تغيّر المجموع ولم يُخصم منك شيء. راجعه ثم أعد المحاولة.',
  not_cancellable: 'لم يعد الإلغاء ممكنًا.',
  refund_changed: 'تغيّر المبلغ المسترد ولم يُلغَ شيء. راجع المبلغ الجديد.',
  hold_expired: 'انتهت مهلة الدفع وأُلغي الحجز المؤقت.',
  unknown_seat: 'لا يوجد هذا المقعد في المركبة.',
  outside_pickup_area: 'خارج منطقة الاصطحاب. انقل الدبوس إلى داخل المنطقة المحددة.',
  wallet_not_offered: 'هذه المحفظة غير متاحة. اختر محفظة أخرى.',
  refund_exceeds_payment: 'لا يمكن أن يتجاوز المسترد المبلغ المدفوع.',
};
