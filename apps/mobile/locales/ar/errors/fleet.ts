import type { fleetErrors } from '@intercity/core/contract/errors/fleet';

export const fleetErrorTexts: Record<keyof typeof fleetErrors, string> = {
  vehicle_unavailable: 'هذه المركبة غير متاحة في جزء من هذه الفترة. اختر تواريخ أخرى.',
  vehicle_has_rentals: 'لهذه المركبة حجوزات قادمة، فلا يمكن تغيير مدينتها الآن.',
  not_a_photo: 'هذا الملف ليس صورة صالحة. اختر صورة بصيغة JPEG أو PNG أو WebP.',
  heic_not_supported: 'لا يمكن قراءة صور HEIC. احفظ الصورة بصيغة JPEG ثم أعد المحاولة.',
  photo_too_many_pixels: 'تتجاوز هذه الصورة 64 ميغابكسل. اختر صورة أصغر.',
  unknown_photo: 'تعذّر العثور على إحدى الصور. احذفها ثم أضفها من جديد.',
};
