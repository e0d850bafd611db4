import type { alerts as english } from '../en/alerts';
import type { Arabic } from '../en/types';

export const alerts: Arabic<typeof english> = {
  off: 'الإشعارات متوقفة في هذا الهاتف',
  offHint: 'فعّلها ليصلك تذكير قبل كل انطلاق.',
  noApp: 'لا يوجد في هذا الجهاز تطبيق يمكنه فتحه.',
  late: 'قد تصل التذكيرات متأخرة',
  lateHint: 'اسمح بـ«المنبّهات والتذكيرات» لتصلك في وقتها.',
};
