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
  pickup_too_early: 'يبدأ التسليم قبل 24 ساعة من بداية الإيجار.',
  pickup_too_late: 'انتهت مدة هذا الإيجار، فلم يعد تسليم المركبة ممكنًا.',
  vehicle_still_out: 'المركبة مع مستأجر آخر. سجّل إرجاعها أولًا.',
  vehicle_promised: 'لهذه المركبة حجز آخر قبل بداية هذا الإيجار.',
  no_show_too_early: 'لم يبدأ الإيجار بعد، وقد يحضر المستأجر.',
  not_extendable: 'لا يُمدَّد إلا إيجار مدفوع لم ينتهِ بعد.',
  extension_not_later: 'اختر موعد إرجاع بعد الموعد الحالي.',
  extension_waiting: 'يوجد تمديد معلّق. ادفعه أو ألغِه أولًا.',
};
