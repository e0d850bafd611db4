import type { identityErrors } from '@intercity/core/contract/identity/errors';

export const identityErrorTexts: Record<keyof typeof identityErrors, string> = {
  not_a_photo: 'هذا الملف ليس صورة صالحة. اختر صورة بصيغة JPEG أو PNG أو WebP.',
  heic_not_supported: 'لا يمكن قراءة صور HEIC. احفظ الصورة بصيغة JPEG ثم أعد المحاولة.',
  photo_too_many_pixels: 'تتجاوز هذه الصورة 64 ميغابكسل. اختر صورة أصغر.',
  unknown_photo: 'تعذّر العثور على إحدى الصور. احذفها ثم أضفها من جديد.',
};
