import type { identityErrors } from '@intercity/core/contract/identity/errors';

export const identityErrorTexts: Record<keyof typeof identityErrors, string> = {
  statement_too_long: 'هذه الفترة أطول من أن يسعها ملف واحد. اختر فترة أقصر.',
  company_suspended: 'هذه الشركة لا تبيع حاليًا. تبقى التذاكر المبيعة صالحة.',
  name_taken: 'هذا الاسم لشركة أخرى. اختر اسمًا آخر.',
  offices_changed: 'عدّل شخص آخر المكاتب للتو. راجع القائمة ثم أعد المحاولة.',
  already_staff: 'هذا الرقم ضمن فريقك بالفعل.',
  works_elsewhere: 'أنت تعمل مع فريق آخر. غادره أولًا من صفحة حسابك.',
  last_manager: 'لا بد للشركة من مدير. عيّن مديرًا آخر أولًا.',
  too_many_invitations: 'أرسلت 100 دعوة هذا الأسبوع. أعد المحاولة بعد أيام.',
  sms_budget_spent: 'لا يمكننا إرسال رمز إلى هذا الرقم اليوم. استخدم رقمًا آخر أو أعد المحاولة غدًا.',
  not_a_photo: 'هذا الملف ليس صورة صالحة. اختر صورة بصيغة JPEG أو PNG أو WebP.',
  heic_not_supported: 'لا يمكن قراءة صور HEIC. احفظ الصورة بصيغة JPEG ثم أعد المحاولة.',
  photo_too_many_pixels: 'تتجاوز هذه الصورة 64 ميغابكسل. اختر صورة أصغر.',
  unknown_photo: 'تعذّر العثور على إحدى الصور. احذفها ثم أضفها من جديد.',
  no_such_account: 'لا يوجد حساب بالرقم القديم. تحقق منه.',
  number_in_use: 'للرقم الجديد حساب فيه طلبات أو صفة وظيفية. يجب حذف ذلك الحساب أولًا.',
};
