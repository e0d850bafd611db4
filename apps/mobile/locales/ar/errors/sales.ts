import type { salesErrors } from '@intercity/core/contract/sales/errors';

export const salesErrorTexts: Record<keyof typeof salesErrors, string> = {
  payment_in_progress: 'هناك عملية دفع جارية. انتظر نتيجتها قبل أي تعديل.',
  already_paid: 'تم الدفع من قبل، ولم يُخصم منك شيء مرة أخرى.',
  not_payable: 'هذا الطلب لا ينتظر الدفع.',
  price_changed: 'تغيّر المجموع. راجعه ثم ادفع.',
  not_cancellable: 'لم يعد الإلغاء ممكنًا.',
  refund_changed: 'تغيّر المبلغ المسترد ولم يُلغَ شيء. راجع المبلغ الجديد.',
  hold_expired: 'انتهت مهلة الدفع وأُلغي الحجز المؤقت.',
  wallet_not_offered: 'هذه المحفظة غير متاحة. اختر محفظة أخرى.',
  refund_exceeds_payment: 'لا يمكن أن يتجاوز المسترد المبلغ المدفوع.',
  not_changeable: 'لم يعد تغيير هذا الحجز ممكنًا، فالتغيير متاح ما دام الإلغاء مجانيًا.',
  payment_due: 'لهذا التغيير فارق يجب دفعه.',
  nothing_to_pay: 'لا يوجد مبلغ للدفع. أكّد التغيير.',
};
