import type { commonErrors } from '@intercity/core/contract/common/errors';

export const commonErrorTexts: Record<keyof typeof commonErrors | 'network', string> = {
  network: 'لا رد من الخادم. تحقق من اتصالك وأعد المحاولة.',
  invalid_input: 'بعض البيانات غير صحيحة. راجعها وأعد المحاولة.',
  malformed_request: 'تعذّرت قراءة الطلب. أعد المحاولة.',
  unauthenticated: 'سجّل الدخول للمتابعة.',
  wrong_code: 'الرمز خاطئ أو منتهي الصلاحية. تحقق منه أو اطلب رمزًا جديدًا.',
  session_ended: 'انتهت جلستك. سجّل الدخول من جديد، فتذاكرك محفوظة.',
  forbidden: 'حسابك غير مخوّل بهذا الإجراء.',
  https_required: 'لا يقبل هذا الخادم إلا الاتصالات الآمنة (HTTPS).',
  not_found: 'لم نعثر على المطلوب. ربما تم حذفه.',
  idempotency_key_reused: 'سبق إرسال هذا الطلب ببيانات أخرى. تحقق من النتيجة قبل إعادة المحاولة.',
  already_done: 'تم هذا من قبل. حدّث الصفحة لرؤية النتيجة.',
  wrong_status: 'تغيّرت الحالة، ولم يعد هذا الإجراء ممكنًا.',
  too_large: 'الحجم أكبر من أن يُرسل.',
  phone_locked: 'أدخلت رموزًا خاطئة كثيرة. هذا الرقم مقفل لمدة 15 دقيقة.',
  rate_limited: 'محاولات كثيرة. انتظر قليلًا ثم أعد المحاولة.',
  internal: 'حدث خطأ من جهتنا. أعد المحاولة.',
  unavailable: 'الخدمة متوقفة مؤقتًا. أعد المحاولة بعد قليل.',
};
