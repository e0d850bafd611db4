import type { Language } from '@intercity/core/contract/common/fields';
import type { Amount } from '@intercity/core/rules/money';
import { timeOf, type Instant } from '@intercity/core/rules/time';
import type { NoticeText } from './notice';

const LOCALES: Record<Language, string> = { fr: 'fr-MR', ar: 'ar-MR-u-nu-latn', en: 'en-GB' };
const AT: Record<Language, string> = { fr: 'à', ar: 'الساعة', en: 'at' };

/** "10 mars à 07:00" */
export function sayWhen(instant: Instant, language: Language): string {
  const day = new Date(instant).toLocaleDateString(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return `${day} ${AT[language]} ${timeOf(instant)}`;
}

export function sayAmount(amount: Amount, language: Language): string {
  return `${amount} ${language === 'ar' ? 'أوقية' : 'MRU'}`;
}

/** A curly apostrophe or a long dash is outside the SMS alphabet, and would more than double the messages sent. */
export function asSms({ body }: NoticeText): string {
  return `Intercity: ${body.replaceAll('’', "'").replaceAll('–', '-')}`;
}
