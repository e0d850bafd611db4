import type { supportErrors } from '@intercity/core/contract/support/errors';

export const supportErrorTexts: Record<keyof typeof supportErrors, string> = {
  not_reviewable: 'يمكنك التقييم بعد إتمام الرحلة أو إعادة المركبة.',
  already_reviewed: 'سبق أن قيّمت هذا الحجز.',
  reference_used: 'استُخدم هذا المرجع لتأكيد دفعة أخرى. راجع كشف الحساب.',
  refund_claimed: 'يتولى موظف آخر تحويل هذا المبلغ، فلا ترسله.',
  orders_unsettled: 'لا تزال لهذا الحساب حجوزات أو دفعات أو مبالغ مستردة معلّقة. سوِّها أولًا.',
};
