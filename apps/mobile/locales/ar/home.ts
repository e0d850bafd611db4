import type { home as english } from '../en/home';
import type { Arabic } from '../types';

export const home: Arabic<typeof english> = {
  greeting: 'مرحبًا',
  mode: 'السفر أو التأجير',
  travel: 'سفر',
  rent: 'تأجير',
  notifications: 'الإشعارات',
  pointsWorth: 'تساوي خصم {{amount}} على مقعد أو تأجير',
  pointsHint: 'اكسب نقطة عن كل 100 أوقية تدفعها',
};
