import type { home as english } from '../en/home';
import type { Arabic } from '../en/types';

export const home: Arabic<typeof english> = {
  greeting: 'مرحبًا',
  eveningGreeting: 'مساء الخير',
  mode: 'السفر أو التأجير',
  travel: 'سفر',
  rent: 'تأجير',
  notifications: 'الإشعارات',
  pointsWorth: 'تساوي خصم {{amount}} على مقعد أو تأجير',
  pointsHint: 'اكسب نقطة عن كل 100 أوقية تدفعها',
  seeAll: 'عرض الكل',
  now: {
    pay: {
      booking: 'مقاعدك محجوزة مؤقتًا',
      rental: 'قُبل طلب التأجير',
    },
    board: 'المغادرة بعد {{duration}}',
    boardNow: 'حان وقت الصعود',
    aboard: 'أنت على متن الحافلة',
    track: 'في الطريق',
    arrives: 'الوصول المقرر {{time}}',
    ticket: 'اعرض التذكرة',
    collect: 'الاستلام يوم {{when}}',
    return: 'الإرجاع يوم {{when}}',
    reservation: 'اعرض الحجز',
    rearrange: 'طرأ تغيير على سفرك',
    next_leg: 'بقيت تذكرة واحدة',
  },
};
