import type { Language } from '@intercity/core/contract/common/fields';
import { createInstance } from 'i18next';
import { BUNDLED_CATALOGS, fetchCatalog } from './catalogs';
import type { en } from './en/all';
import type { KeyOf } from './en/types';

export { LANGUAGE_NAMES, LANGUAGES } from '@intercity/core/words/languages';

export type TextKey = KeyOf<typeof en>;
export type Translate = (key: TextKey, values?: Record<string, unknown>) => string;

const NAMESPACE = 'translation';
const i18n = createInstance();
void i18n.init({
  resources: {},
  nsSeparator: false,
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

for (const [language, catalog] of Object.entries(BUNDLED_CATALOGS))
  i18n.addResourceBundle(language, NAMESPACE, catalog);

const loaded = new Set<Language>();

/** Await it before showing anything but the choice of language. */
export async function loadLanguage(language: Language): Promise<void> {
  if (loaded.has(language)) return;
  i18n.addResourceBundle(language, NAMESPACE, await fetchCatalog(language));
  loaded.add(language);
}

function fixedTo(lng: Language): Translate {
  return (key, values = {}) =>
    i18n.t(key, { lng, replace: values, count: values.count as number, defaultValue: values.defaultValue as string });
}

const TRANSLATORS = { ar: fixedTo('ar'), fr: fixedTo('fr'), en: fixedTo('en') };

export function translator(language: Language): Translate {
  return TRANSLATORS[language];
}
