import type { PromotionTexts } from '@intercity/core/contract/identity/notifications';
import type { Notice } from './notice';

export const promotion: Notice<PromotionTexts> = {
  key: 'promotion',
  kind: 'promo',
  text: { fr: (texts) => texts.fr, ar: (texts) => texts.ar, en: (texts) => texts.en },
};
