import type { tracking as english } from '../en/tracking';
import type { Arabic } from '../en/types';

export const tracking: Arabic<typeof english> = {
  title: 'التتبع المباشر',
  live: 'مباشر',
  delayed: 'الموقع متأخر',
  delayedHint: 'قد تكون المركبة خارج تغطية الشبكة. هذا موقعها {{age}}.',
  hidden: 'لا يوجد موقع حديث',
  lastSeen: 'شوهدت آخر مرة الساعة {{time}}، {{age}}. أقرب مدينة: {{town}}.',
  eta: 'الوصول المتوقع',
  reaches: 'المرور المتوقع في {{town}}',
  lateArrival: 'الوصول متوقع الساعة {{expected}} بدل {{published}}.',
  planned: 'الوصول المقرر',
  left: 'المسافة المتبقية',
  km: '{{km}} كم',
  updated: 'آخر تحديث',
  justNow: 'الآن',
  ago: 'قبل {{duration}}',
  map: 'المركبة في طريقها إلى {{town}}',
  unavailable: {
    too_early: {
      title: 'لم يبدأ التتبع بعد',
      message: 'يبدأ قبل الانطلاق بساعة: {{when}}.',
    },
    no_position: {
      title: 'لا يوجد موقع بعد',
      message: 'تظهر الخريطة فور مشاركة السائق لموقعه.',
    },
    arrived: {
      title: 'انتهت هذه الرحلة',
      message: 'يتوقف التتبع عند الوصول.',
    },
    cancelled: {
      title: 'أُلغيت هذه الرحلة',
      message: 'تجد تفاصيل الاسترداد في تذكرتك.',
    },
  },
};
