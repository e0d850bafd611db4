import type { Language } from '@intercity/core/contract/common/fields';
import { internationalPhone } from '@intercity/core/rules/phone';
import { createFormat, type CommonFormat } from '@intercity/core/words/formats';
import { translator } from './translator';

export interface Format extends CommonFormat {
  phone: (e164: string) => string;
}

function formatOf(language: Language): Format {
  const format = createFormat(language, translator(language));
  return { ...format, phone: (e164) => format.code(internationalPhone(e164).replaceAll(' ', '\u00a0')) };
}

export const FORMATS: Record<Language, Format> = { fr: formatOf('fr'), ar: formatOf('ar'), en: formatOf('en') };
