import type { commonWords as english } from '../en/common';
import type { Arabic } from '../en/types';

export const commonWords: Arabic<typeof english> = {
  appName: 'إنترسيتي',
  today: 'اليوم',
  tomorrow: 'غدًا',
  currency: 'أوقية',
  duration: {
    minutes: '{{minutes}} د',
    hours: '{{hours}} س',
    both: '{{hours}} س {{minutes}} د',
  },
  calendar: {
    weekdays: 'الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت',
    months: 'يناير,فبراير,مارس,إبريل,مايو,يونيو,يوليو,أغشت,شتمبر,أكتوبر,نوفمبر,دجمبر',
    shortMonths: 'يناير,فبراير,مارس,إبريل,مايو,يونيو,يوليو,أغشت,شتمبر,أكتوبر,نوفمبر,دجمبر',
  },
};
