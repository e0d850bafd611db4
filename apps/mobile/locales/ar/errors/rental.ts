import type { rentalErrors } from '@intercity/core/contract/rental/errors';

export const rentalErrorTexts: Record<keyof typeof rentalErrors, string> = {
  too_many_open_rentals: 'لديك 3 طلبات تأجير معلّقة. ادفع أحدها أو ألغِه من «حجوزاتي»، ثم أعد المحاولة.',
  rental_ends_before_start: 'يجب أن يكون موعد الإرجاع بعد موعد الاستلام.',
  rental_starts_too_soon: 'يجب أن يكون الاستلام بعد ساعتين من الآن على الأقل.',
  rental_too_long: 'مدة الإيجار 90 يومًا على الأكثر.',
  driver_not_offered: 'هذه المركبة لا تؤجَّر مع سائق.',
  driver_required: 'هذه المركبة لا تؤجَّر إلا مع سائق.',
  rental_without_driver: 'هذا الحجز من دون سائق.',
  vehicle_unavailable: 'هذه المركبة غير متاحة في جزء من هذه الفترة. اختر تواريخ أخرى.',
  vehicle_has_rentals: 'لهذه المركبة حجوزات قادمة، فلا يمكن تغيير مدينتها الآن.',
};
