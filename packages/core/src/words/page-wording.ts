import type { Language } from '../contract/common/fields';
import { commonWords as arCommon } from './ar/common';
import { tripWords as arTrips } from './ar/trips';
import { commonWords as enCommon } from './en/common';
import { tripWords as enTrips } from './en/trips';
import { createFormat } from './formats';
import { commonWords as frCommon } from './fr/common';
import { tripWords as frTrips } from './fr/trips';
import type { Wording } from './trip-facts';
import { createInstance } from 'i18next';

const i18n = createInstance();
void i18n.init({
  resources: {
    ar: { translation: { common: arCommon, search: arTrips } },
    fr: { translation: { common: frCommon, search: frTrips } },
    en: { translation: { common: enCommon, search: enTrips } },
  },
  initAsync: false,
  // The page's template escapes them.
  interpolation: { escapeValue: false },
});

export type PageWording = Wording & { lang: Language };

/** The app's words and formats, for the pages that the server makes. */
export function wordingIn(lang: Language): PageWording {
  const t: Wording['t'] = (key, values) => i18n.t(key, { ...values, lng: lang });
  return { lang, t, format: createFormat(lang, t) };
}
