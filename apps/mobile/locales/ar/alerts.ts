import type { alerts as english } from '../en/alerts';
import type { Arabic } from '../types';

export const alerts: Arabic<typeof english> = {
  off: 'الإشعارات متوقفة في هذا الهاتف',
  offHint: 'فعّلها ليصلك تذكير قبل كل انطلاق.',
  late: 'قد تصل التذكيرات متأخرة',
  lateHint: 'اسمح بـ«المنبّهات والتذكيرات» لتصلك في وقتها.',
};
