import type { supportErrors } from '@intercity/core/contract/support/errors';

export const supportErrorTexts: Record<keyof typeof supportErrors, string> = {
  not_reviewable: 'يمكنك التقييم بعد إتمام الرحلة أو إعادة المركبة.',
  already_reviewed: 'سبق أن قيّمت هذا الحجز.',
  reference_used: 'هذا المرجع مسجَّل من قبل. راجع كشف الحساب.',
  own_money: 'هذا حجزك أو محفظتك. اطلب ذلك من موظف آخر.',
  unread_message: 'وصلت رسالة جديدة للتو، فبقيت المحادثة مفتوحة.',
  refund_claimed: 'يتولى موظف آخر تحويل هذا المبلغ، فلا ترسله.',
  orders_unsettled: 'لا تزال لهذا الحساب حجوزات أو دفعات أو مبالغ مستردة معلّقة. سوِّها أولًا.',
};
